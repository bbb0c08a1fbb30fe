import { randomUUID } from "node:crypto";
import { RELAY_LIMITS } from "@/protocol/limits";
import { connectRelay } from "@/services/relay/httpClient";

// The axios that Metro gives a phone, on React Native's Request and Response, and Expo's fetch.
jest.mock("axios", () => {
  const { Request, Response, Headers } = jest.requireActual("whatwg-fetch");
  Object.assign(globalThis, { Request, Response, Headers });
  return jest.requireActual("../../../node_modules/axios/dist/browser/axios.cjs");
});

/** After expo/src/winter/fetch/fetch.ts, which reads `redirect` from the options and then the request. */
function answerWith(status, headers, body) {
  const sent = [];
  globalThis.fetch = async (request, options) => {
    sent.push({ request, redirect: options?.redirect ?? request.redirect ?? "follow" });
    return { status, headers: new Headers(headers), text: body, arrayBuffer: body };
  };
  return sent;
}

const relay = () => connectRelay("https://relay.example.org", "token");

test("a redirect is not followed", async () => {
  const sent = answerWith(307, { location: "https://elsewhere.example.org" }, async () => "");
  await expect(relay().pull({ since: [] })).rejects.toMatchObject({ code: "unexpected" });
  expect(sent).toMatchObject([{ redirect: "manual" }]);
});

test("an answer that announces more than the limit is not read", async () => {
  const read = jest.fn();
  answerWith(200, { "content-length": String(5 * RELAY_LIMITS.blobBytes) }, read);
  await expect(relay().pull({ since: [] })).rejects.toMatchObject({ name: "RelayUnreachable" });
  expect(read).not.toHaveBeenCalled();
});

test("a large body does not claim a compression that nothing applies", async () => {
  const sent = answerWith(500, {}, async () => "");
  const since = Array.from({ length: 400 }, () => ({ trackerId: randomUUID(), seq: 1 }));
  await relay()
    .pull({ since })
    .catch(() => {});
  const [{ request }] = sent;
  expect(request.headers.get("content-encoding")).toBeNull();
  expect(JSON.parse(request._bodyInit).since).toHaveLength(400);
});
