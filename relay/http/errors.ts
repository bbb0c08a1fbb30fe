import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { RelayError, refusal } from "@/protocol/errors";

/** A library's message can quote the body or a query's values, so only its code is kept. */
export function describeFault(error: unknown) {
  const fault = error instanceof RelayError ? (error.cause ?? error) : error;
  const { name, code, stack } = fault as Partial<FastifyError>;
  const frames = stack?.split("\n").filter((line) => line.startsWith("    at "));
  return { name, code, frames };
}

function toRefusal(error: FastifyError): RelayError {
  if (error instanceof RelayError) return error;
  const { statusCode = 500 } = error;
  if (statusCode === 413) return refusal("too_large", "The body is larger than this route takes");
  if (statusCode === 403 || statusCode === 404) return refusal("not_found", "No such route");
  if (statusCode < 500)
    return refusal("bad_request", `The request is malformed (${error.code ?? statusCode})`);
  return refusal("internal", "The relay failed; its log says where");
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
  const { status, code, message, trackerIds, retryAfterSeconds, order } = toRefusal(error);
  if (status >= 500 && code !== "over_quota" && code !== "busy") {
    request.log.error({ route: request.routeOptions.url, fault: describeFault(error) }, message);
  }
  if (retryAfterSeconds !== null) reply.header("retry-after", retryAfterSeconds);
  reply.code(status).send({
    code,
    message,
    trackerIds: code === "no_access" ? trackerIds : undefined,
    retryAfterSeconds: retryAfterSeconds ?? undefined,
    order: order ?? undefined,
  });
}
