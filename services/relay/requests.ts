import type { AxiosRequestConfig } from "axios";
import { refusal } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import { formatCursor } from "@/protocol/records";
import {
  type CallInput,
  type CallName,
  COMPRESS_FROM_BYTES,
  LONG_PULL_PATH,
  ROUTES,
} from "@/protocol/routes";
import { toGzipBody } from "./gzip";

/** Proxies commonly refuse an address of over 4 KiB. */
const LONGEST_QUERY = 3000;
const TIMEOUT_MS = 20_000;
/** A transfer gets the time that it needs on a line of 256 kbit/s. */
const SLOWEST_BYTES_PER_MS = 32;
const PAGE_TIMEOUT_MS = 60_000;
const BLOB_TIMEOUT_MS = 300_000;

const timeToSend = (bytes: number) => TIMEOUT_MS + Math.round(bytes / SLOWEST_BYTES_PER_MS);

function withBytes(bytes: Uint8Array): AxiosRequestConfig {
  // The relay would hang up in mid-upload, which can look like being offline.
  if (bytes.length > RELAY_LIMITS.blobBytes) throw refusal("too_large", "The photo is too large");
  // axios sends a view's whole buffer.
  const isWhole = bytes.byteLength === bytes.buffer.byteLength;
  const data = (isWhole ? bytes : new Uint8Array(bytes)).buffer;
  const headers = { "Content-Type": "application/octet-stream" };
  return { data, headers, timeout: timeToSend(bytes.length) };
}

async function withJson(body: object): Promise<AxiosRequestConfig> {
  const text = JSON.stringify(body);
  const headers = { "Content-Type": "application/json" };
  const timeout = timeToSend(text.length);
  if (!toGzipBody || text.length < COMPRESS_FROM_BYTES) return { data: text, headers, timeout };
  return {
    data: await toGzipBody(text),
    headers: { ...headers, "Content-Encoding": "gzip" },
    timeout,
  };
}

async function pullRequest(input: CallInput<"pull">): Promise<AxiosRequestConfig> {
  const since = formatCursor(input.since);
  const timeout = PAGE_TIMEOUT_MS;
  if (since.length > LONGEST_QUERY) {
    return { ...(await withJson(input)), method: "POST", url: LONG_PULL_PATH, timeout };
  }
  return { method: "GET", url: ROUTES.pull.path, params: { ...input, since }, timeout };
}

/** Lays a call's input out as path, query and body. */
export async function toRequest(name: CallName, input: object): Promise<AxiosRequestConfig> {
  if (name === "pull") return pullRequest(input as CallInput<"pull">);
  const { method, path } = ROUTES[name];
  const rest: Record<string, unknown> = { ...input };
  const url = path.replace(/:(\w+)/g, (_, key: string) => {
    const value = encodeURIComponent(String(rest[key]));
    delete rest[key];
    return value;
  });

  if (name === "putBlob") {
    const { bytes, ...params } = rest;
    return { method, url, params, ...withBytes(bytes as Uint8Array) };
  }
  if (name === "getBlob") {
    return { method, url, params: rest, responseType: "arraybuffer", timeout: BLOB_TIMEOUT_MS };
  }
  if (method === "GET" || method === "DELETE")
    return { method, url, params: rest, timeout: TIMEOUT_MS };
  return { method, url, ...(await withJson(rest)) };
}
