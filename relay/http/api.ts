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
import { busy } from "@/relay/busy";
import type { Caller, Facilities } from "@/relay/rules/call";
import { dispatch, identify } from "@/relay/rules/dispatch";
import { acceptsHostAndOrigin, type Settings } from "@/relay/settings";
import { type Claim, createMemoryBudget } from "./memoryBudget";
import { createRateLimits, PHOTO_CALLS } from "./rateLimits";

const { blobBytes, largeBodyBytes, bodyBytes, smallBodyBytes, chainSize } = RELAY_LIMITS;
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

/** The largest answer of each call that does not reserve memory for it as it reads. */
const ANSWER_BYTES: Partial<Record<CallName, number>> = {
  publishTracker: chainSize,
  getTracker: chainSize,
  revoke: chainSize,
  deleteTracker: chainSize,
  acceptInvite: chainSize,
  listBlobs: RELAY_LIMITS.blobsPerPage * 150,
};
const BYTES_PER_CURSOR = 600;
/** Long enough for the largest photo on a slow line, either way. */
export const TRANSFER_TIMEOUT_MS = 10 * 60_000;
/** Storing a larger photo makes several copies of it, so these are stored one at a time. */
const LARGE_PHOTO_BYTES = 1024 * 1024;

const CHUNK_BYTES = 128 * 1024;
const NUMERIC_PARAMETERS = ["wait", "limit", "generation"];

/** Gathers a call's input from the body, the query and the path. The rules validate it. */
function inputOf(name: CallName, request: FastifyRequest) {
  const query = { ...(request.query as Record<string, unknown>) };
  for (const key of NUMERIC_PARAMETERS) if (key in query) query[key] = Number(query[key]);
  if (name === "pull" && request.method === "GET") {
    const { since = "" } = query;
    if ("anyKind" in query) query.anyKind = query.anyKind === "true";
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

/** A body whose inflated length is not declared counts at its limit. One over it is never read. */
function bodyBytesOf({ headers }: FastifyRequest, limit: number) {
  if (headers["content-encoding"] || headers["transfer-encoding"]) return limit;
  const length = Number(headers["content-length"] ?? 0);
  return length > limit ? 0 : length;
}

interface Admitted {
  caller: Caller | null;
  claim: Claim;
  /** What is running for the request. A client that hangs up does not stop it. */
  work: Promise<unknown>;
  closed: Promise<unknown>;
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
    // One compressor exists at a time, and a slow reader holds only the compressed bytes.
    syncThreshold: Number.POSITIVE_INFINITY,
    customTypes: /^application\/json/,
  });
  const claimMemory = createMemoryBudget(settings.MEMORY_MB);
  const admitted = new WeakMap<FastifyRequest, Admitted>();
  let lastLargePhoto: Promise<unknown> = Promise.resolve();

  /** Comes before the body is read. The claim lasts until both the work and the answer have ended. */
  async function admit(
    name: CallName,
    request: FastifyRequest,
    reply: FastifyReply,
    bytes: number,
  ) {
    if (reply.raw.destroyed) throw busy();
    const claim = claimMemory(
      PHOTO_CALLS.includes(name) ? "photo" : name === "pull" ? "bulk" : "small",
    );
    const token = /^Bearer (\S+)$/.exec(request.headers.authorization ?? "")?.[1];
    const closed = new Promise((resolve) => reply.raw.on("close", resolve));
    const state: Admitted = { caller: null, claim, work: Promise.resolve(), closed };
    const deadline = setTimeout(() => reply.raw.destroy(), TRANSFER_TIMEOUT_MS);
    void closed.then(() => {
      clearTimeout(deadline);
      admitted.delete(request);
      state.work.then(claim.release, claim.release);
    });
    admitted.set(request, state);
    state.work = identify(facilities, name, token).then(async (caller) => {
      state.caller = caller;
      if (caller?.device) {
        await limits.byAccount(name, request, caller.device.userId);
        claim.chargeTo(caller.device.userId);
      }
      claim.add(bytes);
    });
    await state.work;
  }

  /** Keeps only the validated input: a padded body can take 100 MB, and a call may wait long. */
  function answer(name: CallName, request: FastifyRequest) {
    const state = admitted.get(request);
    if (!state) throw busy();
    const { caller, claim } = state;
    const input: Record<string, unknown> = inputOf(name, request);
    request.body = undefined;
    if (name === "pull" && Array.isArray(input.since)) {
      claim.set(Math.min(input.since.length, RELAY_LIMITS.trackersPerAccount) * BYTES_PER_CURSOR);
    }
    const call = { name, caller, input, hangUp: state.closed, reserve: claim.add };
    if (Buffer.isBuffer(input.bytes) && input.bytes.length > LARGE_PHOTO_BYTES) {
      state.work = lastLargePhoto.then(() => dispatch(facilities, call));
      lastLargePhoto = state.work.catch(() => undefined);
    } else state.work = dispatch(facilities, call);
    return state.work;
  }

  function serve(scope: FastifyInstance, name: CallName, method: string, url: string) {
    const bodyLimit = BODY_LIMITS[name] ?? bodyBytes;
    scope.route({
      method,
      url,
      bodyLimit,
      exposeHeadRoute: false,
      ...(name === "getBlob" ? { compress: false } : {}),
      async onRequest(request, reply) {
        reply.header("cache-control", "no-store");
        if (!acceptsHostAndOrigin(settings, request.headers)) {
          throw refusal(
            "wrong_origin",
            "With no SIGNUP_CODE or SIGNUP, this relay serves only localhost",
          );
        }
        await limits.byAddress(name, request);
        await admit(
          name,
          request,
          reply,
          bodyBytesOf(request, bodyLimit) + (ANSWER_BYTES[name] ?? 0),
        );
      },
      async handler(request, reply) {
        const output = await answer(name, request);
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
