import cors from "@fastify/cors";
import Fastify, { LogController } from "fastify";
import { refusal } from "@/protocol/errors";
import { GENERATION_HEADER } from "@/protocol/routes";
import type { Facilities } from "@/relay/rules/call";
import type { Settings } from "@/relay/settings";
import { serveApi, TRANSFER_TIMEOUT_MS } from "./api";
import { sendError } from "./errors";
import { serveWebApp } from "./webApp";

export interface LogStream {
  write(line: string): void;
}

/** A connection that moves nothing for this long is closed, which frees the memory that it holds. */
const SILENCE_TIMEOUT_MS = 60_000;
const CONNECTIONS_PER_MB = 16;

export async function createServer(facilities: Facilities, settings: Settings, log?: LogStream) {
  const app = Fastify({
    // An address can hold a code, so no line has one, nor a header, a body or an error's message.
    logger: {
      level: settings.LOG_LEVEL,
      stream: log,
      base: null,
      redact: { paths: ["req", "res", "err"], remove: true },
    },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUST_PROXY > 0 && ((_, hop) => hop < settings.TRUST_PROXY),
    requestTimeout: TRANSFER_TIMEOUT_MS,
    connectionTimeout: SILENCE_TIMEOUT_MS,
    // While it drains, the relay answers as usual, and no wait is held.
    return503OnClosing: false,
    frameworkErrors: sendError,
  });
  app.server.maxConnections = settings.MEMORY_MB * CONNECTIONS_PER_MB;
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((_, reply) => {
    reply.header("cache-control", "no-store");
    throw refusal("not_found", "No such route");
  });
  app.addHook("onRequest", (_, reply, done) => {
    reply.header("x-content-type-options", "nosniff");
    done();
  });
  if (settings.LOG_LEVEL === "debug") {
    app.addHook("onResponse", async ({ method, routeOptions, log: line }, reply) => {
      const ms = Math.round(reply.elapsedTime);
      line.debug({ method, route: routeOptions.url, status: reply.statusCode, ms }, "request");
    });
  }

  // An app served from anywhere may use this relay. Tokens travel in a header, never a cookie.
  await app.register(cors, {
    origin: "*",
    methods: ["GET", "PUT", "POST", "DELETE"],
    exposedHeaders: [GENERATION_HEADER, "retry-after"],
    maxAge: 86_400,
  });
  await app.register(serveApi, { facilities, settings });
  if (settings.WEB_DIR) await app.register(serveWebApp, { folder: settings.WEB_DIR });
  return app;
}
