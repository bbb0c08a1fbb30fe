import { constants } from "node:zlib";
import compress from "@fastify/compress";
import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";
import { refusal } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import { splitCursor } from "@/protocol/records";
import {
  CALL_NAMES,
  type CallName,
  type CallOutput,
  COMPRESS_FROM_BYTES,
  DEVICE_PATH,
  GENERATION_HEADER,
  LONG_PULL_PATH,
  ROUTES,
} from "@/protocol/routes";
import type { Caller, Facilities } from "@/relay/rules/call";
import { dispatch, identify } from "@/relay/rules/dispatch";
import { admitsVisitor, type Settings } from "@/relay/settings";
import { createMemoryLimit, createRateLimits } from "./rateLimits";

const { blobBytes, largeBodyBytes, bodyBytes, smallBodyBytes, batchSize, chainSize } = RELAY_LIMITS;
const BODY_LIMITS: Partial<Record<CallName, number>> = {
  signIn: smallBodyBytes,
  signOut: smallBodyBytes,
  registerDevice: smallBodyBytes,
  putBlob: blobBytes,
  push: largeBodyBytes,
  pull: largeBodyBytes,
  publishTracker: largeBodyBytes,
  deleteAccount: largeBodyBytes,
};

/** The memory that a call may hold, where its answer and not its body sets that. */
const FOOTPRINTS: Partial<Record<CallName, number>> = {
  getBlob: blobBytes,
  pull: batchSize,
  getTracker: chainSize,
  revoke: chainSize,
  deleteTracker: chainSize,
  acceptInvite: chainSize,
};

const CHUNK_BYTES = 128 * 1024;
const NUMERIC_PARAMETERS = ["wait", "limit", "generation"];

/** Gathers a call's input from the body, the query and the path. The rules validate it. */
function inputOf(name: CallName, request: FastifyRequest) {
  const query = { ...(request.query as Record<string, unknown>) };
  for (const key of NUMERIC_PARAMETERS) if (key in query) query[key] = Number(query[key]);
  if (name === "pull" && request.method === "GET") {
    const { since = "" } = query;
    return { ...query, since: typeof since === "string" ? splitCursor(since) : null };
  }
  const { body = {} } = request;
  const params = request.params as object;
  if (name === "putBlob") return { ...query, ...params, bytes: body };
  if (typeof body !== "object" || body === null || Array.isArray(body)) {
    throw refusal("bad_request", "body: Expected a JSON object");
  }
  return { ...query, ...body, ...params };
}

function abortedWith(reply: FastifyReply) {
  const controller = new AbortController();
  // A reason of our own spares every pull the cost of a stack trace.
  reply.raw.once("close", () => controller.abort("closed"));
  return controller.signal;
}

export async function serveApi(
  app: FastifyInstance,
  { facilities, settings }: { facilities: Facilities; settings: Settings },
) {
  const limits = await createRateLimits(app, settings.RATE_LIMIT);
  await app.register(compress, {
    encodings: ["br", "gzip"],
    requestEncodings: ["gzip"],
    threshold: COMPRESS_FROM_BYTES,
    // Ciphertext does not shrink, only its JSON and base64: the fastest levels get all of that.
    zlibOptions: { level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES },
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 }, chunkSize: CHUNK_BYTES },
    customTypes: /^application\/json/,
  });
  const reserve = createMemoryLimit();
  const callers = new WeakMap<FastifyRequest, Caller | null>();

  /** Keeps only the validated input: a padded body can take 100 MB, and a call may wait long. */
  function answer(name: CallName, request: FastifyRequest, reply: FastifyReply) {
    const input = inputOf(name, request);
    request.body = undefined;
    const signal = name === "pull" ? abortedWith(reply) : undefined;
    return dispatch(facilities, { name, caller: callers.get(request) ?? null, input, signal });
  }

  function serve(scope: FastifyInstance, name: CallName, method: string, url: string) {
    const bodyLimit = BODY_LIMITS[name] ?? bodyBytes;
    const footprint = FOOTPRINTS[name] ?? bodyLimit;
    scope.route({
      method,
      url,
      bodyLimit,
      exposeHeadRoute: false,
      ...(name === "getBlob" ? { compress: false } : {}),
      async onRequest(request, reply) {
        reply.header("cache-control", "no-store");
        if (!admitsVisitor(settings, request.headers)) {
          throw refusal(
            "wrong_origin",
            "With no SIGNUP_CODE or SIGNUP, this relay serves only localhost",
          );
        }
        await limits.byAddress(name, request);
        const token = /^Bearer (\S+)$/.exec(request.headers.authorization ?? "")?.[1];
        const caller = await identify(facilities, name, token);
        if (caller?.device) {
          await limits.byAccount(name, request, caller.device.userId);
          reserve(caller.device.userId, footprint, reply);
        }
        callers.set(request, caller);
      },
      async handler(request, reply) {
        const output = await answer(name, request, reply);
        if (name !== "getBlob") return output;
        const { generation, bytes } = output as CallOutput<"getBlob">;
        reply.header(GENERATION_HEADER, generation).type("application/octet-stream");
        return bytes;
      },
    });
  }

  app.removeContentTypeParser("text/plain");
  for (const name of CALL_NAMES.filter((call) => call !== "putBlob")) {
    serve(app, name, ROUTES[name].method, ROUTES[name].path);
  }
  serve(app, "pull", "POST", LONG_PULL_PATH);
  serve(app, "removeDevice", "DELETE", DEVICE_PATH);
  await app.register(async (scope) => {
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser("application/octet-stream", { parseAs: "buffer" }, (_, body, done) =>
      done(null, body),
    );
    serve(scope, "putBlob", ROUTES.putBlob.method, ROUTES.putBlob.path);
  });

  app.get("/health", async (_, reply) => {
    await facilities.store.find("accounts", { userId: "" });
    reply.header("cache-control", "no-store");
    return { status: "ok" };
  });
}
