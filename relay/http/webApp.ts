import path from "node:path";
import helmet from "@fastify/helmet";
import staticFiles from "@fastify/static";
import type { FastifyInstance } from "fastify";
import { refusal } from "@/protocol/errors";

const SELF = "'self'";
const NONE = "'none'";

const CONTENT_POLICY = {
  defaultSrc: [NONE],
  // SQLite and the QR decoder are WebAssembly; scripts still cannot eval.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF],
  // react-native-web writes its styles into the page.
  styleSrc: [SELF, "'unsafe-inline'"],
  imgSrc: [SELF, "blob:", "data:"],
  fontSrc: [SELF, "data:"],
  mediaSrc: [SELF, "blob:"],
  manifestSrc: [SELF],
  // The user may choose another relay.
  connectSrc: [SELF, "blob:", "data:", "https:", "http://localhost:*", "http://127.0.0.1:*"],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

/** Serves the exported app. Any other address that a browser navigates to is one of its screens. */
export async function serveWebApp(app: FastifyInstance, { folder }: { folder: string }) {
  await app.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_POLICY },
    frameguard: { action: "deny" },
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook("onRequest", async (_, reply) => {
    reply.header("permissions-policy", "camera=(self), microphone=(), geolocation=()");
  });
  await app.register(staticFiles, {
    root: path.resolve(folder),
    serve: false,
    cacheControl: false,
    // The build compresses them: doing so for each request would let a stranger use up the CPU.
    preCompressed: true,
  });

  app.get<{ Params: { "*": string } }>("/*", (request, reply) => {
    const file = request.params["*"];
    const isFile = path.extname(file) !== "";
    if (!isFile && file !== "" && !request.headers.accept?.includes("text/html")) {
      throw refusal("not_found", "No such route");
    }
    const lifetime = HAS_CONTENT_HASH.test(file)
      ? "public, max-age=31536000, immutable"
      : "no-cache";
    reply.headers({ "cache-control": lifetime, vary: "accept-encoding" });
    return reply.sendFile(isFile ? file : "index.html");
  });
}
