import { randomUUID } from "node:crypto";
import { once, setMaxListeners } from "node:events";
import http from "node:http";
import { gzipSync } from "node:zlib";
import fc from "fast-check";
import { RUNS } from "@/__tests__/lyingRelay/fuzzing";
import { RELAY_LIMITS } from "@/protocol/limits";
import { ROUTES } from "@/protocol/routes";
import { DATABASES } from "./helpers/databases";
import {
  acceptance,
  createTracker,
  draftInvite,
  follower,
  grantsFor,
  invite,
  newPerson,
  newRecord,
  outcomeOf,
  pause,
  publication,
  registration,
  rotation,
  signUp,
} from "./helpers/people";
import { spawnRelay } from "./helpers/process";

const oddValue = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: "binary" }),
  fc.constantFrom(
    undefined,
    null,
    "",
    "\0",
    "a\0b",
    "\ud800",
    -1,
    0.5,
    2 ** 31,
    1e300,
    [],
    {},
    { above: 0 },
  ),
  fc.constantFrom(
    "A".repeat(5000),
    `${"A".repeat(43)}=`,
    `${"A".repeat(86)}==`,
    "1.9e99.-1",
    "f.1.999999999999999",
  ),
);

/** Puts `value` somewhere inside, at the place that the steps choose. */
function withOddValue(input, [step, ...steps], value) {
  const keys = input && typeof input === "object" ? Object.keys(input) : [];
  if (step === undefined || keys.length === 0) return value;
  const key = keys[step % keys.length];
  const copy = Array.isArray(input) ? [...input] : { ...input };
  return Object.assign(copy, { [key]: withOddValue(input[key], steps, value) });
}

describe.each(Object.entries(DATABASES))("a relay with a 256 MB heap on %s", (_, newDatabase) => {
  let database, at, owner, tracker;
  beforeAll(async () => {
    database = await newDatabase();
    at = await spawnRelay({ ...database.environment, RATE_LIMIT: "0" });
    owner = await signUp(at);
    tracker = await createTracker(owner);
  });
  afterAll(async () => {
    await at.stop();
    await database.drop();
  });

  const headersWith = (headers) => ({
    authorization: `Bearer ${owner.token}`,
    "content-type": "application/json",
    ...headers,
  });
  async function send(method, url, body, headers = {}) {
    const signal = AbortSignal.timeout(60_000);
    const answer = await fetch(at.origin + url, {
      method,
      body,
      headers: headersWith(headers),
      signal,
    });
    return { status: answer.status, ...(await answer.json()) };
  }

  test("no odd value in any call makes it fail", async () => {
    const own = await createTracker(owner);
    const { trackerId } = own;
    const [cursor] = (await follower(owner).pull()).cursor;
    const inputs = {
      signIn: { contact: "pat" },
      registerDevice: registration(owner, owner.token, {
        origin: at.origin,
        deviceId: owner.deviceId,
      }),
      publishTracker: publication(own, [], grantsFor([owner])),
      putGrants: { trackerId, generation: 1, grants: grantsFor([owner]) },
      revoke: await rotation(await createTracker(owner)),
      createInvite: draftInvite(own).request,
      acceptInvite: acceptance(await invite(own), newPerson()),
      push: { records: [newRecord(own)], after: null },
      pull: { since: [{ ...cursor, written: cursor.pulled }], limit: 1 },
    };
    const steps = fc.array(fc.nat(), { minLength: 1, maxLength: 3 });
    const statuses = new Set();
    const property = fc.asyncProperty(
      fc.constantFrom(...Object.keys(inputs)),
      steps,
      oddValue,
      async (name, path, value) => {
        const { method, path: route } =
          name === "pull" ? { method: "POST", path: "/records/pull" } : ROUTES[name];
        const url = route.replace(/:(\w+)/, (_, key) => inputs[name][key]);
        const { status } = await send(
          method,
          url,
          JSON.stringify(withOddValue(inputs[name], path, value)),
        );
        statuses.add(status);
        expect(status).toBeLessThan(500);
      },
    );
    await fc.assert(property, { ...RUNS, numRuns: RUNS.numRuns * 20 });
    expect([...statuses]).toEqual(expect.arrayContaining([200, 400]));
  });

  test("any bytes as a body, and any text as a cursor, get a 400 with a reason", async () => {
    const headers = fc.constantFrom(
      {},
      { "content-encoding": "gzip" },
      { "content-encoding": "zstd" },
      { "content-type": "text/xml" },
    );
    const body = fc.oneof(fc.uint8Array({ minLength: 1 }), fc.json());
    const property = fc.asyncProperty(
      body,
      headers,
      fc.string({ minLength: 1 }),
      async (bytes, extra, since) => {
        const refused = { status: 400, code: "bad_request", message: expect.any(String) };
        expect(await send("PUT", "/records", bytes, extra)).toEqual(refused);
        expect(await send("GET", `/records?${new URLSearchParams({ since })}`)).toEqual(refused);
      },
    );
    await fc.assert(property, { ...RUNS, numRuns: RUNS.numRuns * 5 });
  });

  test("a refusal names the field and does not repeat its value", async () => {
    const body = JSON.stringify({ records: [newRecord(tracker, { kind: "planted!" })] });
    const { message } = await send("PUT", "/records", body);
    expect(message).toMatch(/^records\.0\.kind: Expected/);
    expect(message).not.toContain("planted");
  });

  /** Sends the headers of an upload, and holds its body back. */
  function announce(method, url, length, headers = {}) {
    const request = http.request(at.origin + url, {
      method,
      headers: headersWith({ "content-length": length, ...headers }),
    });
    request.on("error", () => undefined).flushHeaders();
    const status = new Promise((resolve) =>
      request.once("response", (answer) => resolve(answer.statusCode)),
    );
    return { status, request };
  }
  const blobUpload = (length, headers = {}) =>
    announce("PUT", `/blobs/${randomUUID()}?trackerId=${tracker.trackerId}&generation=1`, length, {
      "content-type": "application/octet-stream",
      ...headers,
    });

  test("an oversized body, or a stranger's, is refused before it is sent", async () => {
    const { smallBodyBytes, bodyBytes, largeBodyBytes, blobBytes } = RELAY_LIMITS;
    const uploads = [
      announce("POST", "/auth/signin", smallBodyBytes + 1),
      announce("POST", `/trackers/${tracker.trackerId}/revoke`, bodyBytes + 1),
      announce("PUT", "/records", largeBodyBytes + 1),
      blobUpload(blobBytes + 1),
      blobUpload(blobBytes, { authorization: "" }),
    ];
    expect(await Promise.all(uploads.map(({ status }) => status))).toEqual([
      413, 413, 413, 413, 401,
    ]);
    for (const { request } of uploads) request.destroy();
  });

  test("bodies that are small on the wire and huge in memory are refused", async () => {
    const inflating = Buffer.concat(Array(5).fill(gzipSync(Buffer.alloc(10_000_000, " "))));
    expect((await send("PUT", "/records", inflating, { "content-encoding": "gzip" })).status).toBe(
      413,
    );
    for (const records of [
      "[".repeat(1_000_000) + "]".repeat(1_000_000),
      `[${"{},".repeat(1_300_000)}{}]`,
    ]) {
      expect((await send("PUT", "/records", `{"records":${records}}`)).status).toBe(400);
    }
  });

  test("padding in a body is not kept while its call waits", async () => {
    const token = (await signUp(at)).token;
    const padded = gzipSync(`{"since":[],"wait":5,"padding":[${"{},".repeat(1_300_000)}{}]}`);
    const headers = { authorization: `Bearer ${token}`, "content-encoding": "gzip" };
    const pulls = Array.from({ length: 6 }, () => send("POST", "/records/pull", padded, headers));
    expect((await Promise.all(pulls)).map(({ status }) => status)).toEqual(Array(6).fill(200));
  });

  test("one account can hold only so many uploads and waits open", async () => {
    const uploads = Array.from({ length: 17 }, () => blobUpload(RELAY_LIMITS.blobBytes));
    expect(await Promise.race(uploads.map(({ status }) => status))).toBe(503);
    const other = await signUp(at);
    await Promise.all(
      uploads.map(({ request }) => once(request.destroy(), "close").catch(() => {})),
    );
    while ((await outcomeOf(owner.relay.listDevices({}))) !== "ok") await pause(20);

    const controller = new AbortController();
    setMaxListeners(100, controller.signal);
    const waits = Array.from({ length: 61 }, () =>
      outcomeOf(follower(other).pull({ wait: 25 }, controller.signal)),
    );
    expect(await Promise.race(waits)).toBe("rate_limited");
    controller.abort();
  });
});
