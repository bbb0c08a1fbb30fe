import axios, { type AxiosResponse } from "axios";
import * as v from "valibot";
import { type ConnectRelay, relayClientFrom } from "@/protocol/client";
import { ERROR_STATUS, ErrorBodySchema, RelayError, RelayUnreachable } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import { type CallName, GENERATION_HEADER, ROUTES } from "@/protocol/routes";
import { toRequest } from "./requests";

type Answer = AxiosResponse<string | ArrayBuffer>;

const unexpected = (status: number) => new RelayError(status, "unexpected", "Not a relay's answer");

function jsonOf({ data, status }: Answer): unknown {
  try {
    return JSON.parse(typeof data === "string" ? data : new TextDecoder().decode(data));
  } catch {
    throw unexpected(status);
  }
}

/** Only a relay's own body gives a code, so a proxy's bare 401 or 403 ends nothing. */
function toRefusal(answer: Answer): RelayError {
  const body = v.safeParse(ErrorBodySchema, jsonOf(answer));
  if (!body.success || ERROR_STATUS[body.output.code] !== answer.status) {
    return unexpected(answer.status);
  }
  const { code, message, trackerIds, retryAfterSeconds, order } = body.output;
  const lostIds = code === "no_access" ? trackerIds : [];
  return new RelayError(answer.status, code, message, lostIds, retryAfterSeconds, order);
}

function toOutput(name: CallName, answer: Answer) {
  if (answer.status !== 200) throw toRefusal(answer);
  const output =
    name === "getBlob"
      ? {
          generation: Number(answer.headers[GENERATION_HEADER]),
          bytes: new Uint8Array(answer.data as ArrayBuffer),
        }
      : jsonOf(answer);
  const result = v.safeParse(ROUTES[name].output, output, { abortEarly: true });
  if (!result.success) throw unexpected(answer.status);
  return result.output;
}

/** The `RelayClient` over HTTP. `origin` is a scheme, host and port, with no path. */
export const connectRelay: ConnectRelay = (origin, token) => {
  const http = axios.create({
    baseURL: origin,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    responseType: "text",
    transformRequest: [],
    transformResponse: [],
    validateStatus: null,
    // Node's http, else fetch. The default on phones and in browsers, XHR, ignores the two limits below.
    adapter: ["http", "fetch"],
    // React Native's Request drops `redirect`. Given this, axios passes it to fetch as well.
    fetchOptions: {},
    proxy: false,
    maxRedirects: 0,
    maxContentLength: 4 * RELAY_LIMITS.blobBytes,
  });

  return relayClientFrom(origin, async (name, input, signal) => {
    const request = await toRequest(name, input);
    const answer: Answer = await http.request({ ...request, signal }).catch((error) => {
      // axios's own error holds the request, token and all.
      throw new RelayUnreachable(axios.isAxiosError(error) ? error.code : undefined);
    });
    return toOutput(name, answer);
  });
};
