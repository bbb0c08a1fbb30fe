import { randomUUID } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { inspect } from "node:util";
import { connectRelay } from "@/services/relay/httpClient";

const TOKEN = "planted-token";
const trackerId = randomUUID();

async function answeredBy(respond) {
  const server = http.createServer((_, response) => respond(response)).listen(0, "127.0.0.1");
  await once(server, "listening");
  const relay = connectRelay(`http://127.0.0.1:${server.address().port}`, TOKEN);
  const error = await relay.pull({ since: [] }).catch((reason) => reason);
  server.closeAllConnections();
  server.close();
  return error;
}

const lost = { code: "no_access", message: "", trackerIds: [trackerId] };

test.each([
  ["a proxy's bare 403", 403, "Forbidden"],
  ["a gateway's 502", 502, "<html>"],
  ["a captive portal's page", 200, "<html>"],
  ["a page of the wrong shape", 200, JSON.stringify({ records: [{}] })],
  ["a code under another status", 500, JSON.stringify(lost)],
  ["a redirect", 307, ""],
])("%s is an ordinary error that names no tracker", async (_, status, body) => {
  const error = await answeredBy((response) =>
    response.writeHead(status, { location: "/elsewhere" }).end(body),
  );
  expect(error).toMatchObject({ name: "RelayError", code: "unexpected", status, trackerIds: [] });
});

test("a relay's 403 names its trackers", async () => {
  const error = await answeredBy((response) => response.writeHead(403).end(JSON.stringify(lost)));
  expect(error).toMatchObject({ code: "no_access", trackerIds: [trackerId] });
});

test.each([
  ["before", (response) => response.destroy()],
  ["during", (response) => response.write("{", () => response.destroy())],
])("a line cut %s the answer is unreachable, and the error holds no token", async (_, cut) => {
  const error = await answeredBy(cut);
  expect(error.name).toBe("RelayUnreachable");
  expect(inspect(error, { depth: 9 })).not.toContain(TOKEN);
});
