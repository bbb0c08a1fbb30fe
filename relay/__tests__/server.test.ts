import { once } from "node:events";
import { mkdirSync, mkdtempSync, rmSync, statSync, writeFileSync } from "node:fs";
import http from "node:http";
import { tmpdir } from "node:os";
import path from "node:path";
import { gzipSync } from "node:zlib";
import { DATABASES } from "./helpers/databases";
import {
  acceptance,
  createTracker,
  invite,
  newCode,
  newPerson,
  newPhoto,
  newRecord,
  newRecords,
  outcomeOf,
  registration,
  signIn,
  signUp,
} from "./helpers/people";
import { realRelay } from "./helpers/relays";

let at;
const start = async (environment = {}) => {
  at = await realRelay(DATABASES.SQLite, environment);
};
const get = (url, headers = {}) => fetch(at.url() + url, { headers });
afterEach(() => at.close());

test("the routes answer plain HTTP, compressed when that pays", async () => {
  await start();
  const owner = await signUp(at);
  const records = newRecords(await createTracker(owner), 100);
  const headers = { authorization: `Bearer ${owner.token}`, "content-type": "application/json" };
  await fetch(`${at.url()}/records`, { method: "PUT", headers, body: JSON.stringify({ records }) });
  for (const encoding of ["gzip", "br"]) {
    const page = await get("/records?since=", { ...headers, "accept-encoding": encoding });
    expect(page.headers.get("content-encoding")).toBe(encoding);
    expect(page.headers.get("cache-control")).toBe("no-store");
    expect((await page.json()).records).toEqual(records);
  }
  const health = await get("/health");
  expect([await health.json(), health.headers.get("content-encoding")]).toEqual([
    { status: "ok" },
    null,
  ]);
});

test("a DELETE signs a device out, as the first release asks it", async () => {
  await start();
  const owner = await signUp(at);
  const other = await signUp(at, owner);
  const headers = { authorization: `Bearer ${owner.token}` };
  await fetch(`${at.url()}/devices/${other.deviceId}`, { method: "DELETE", headers });
  expect(await outcomeOf(other.relay.listDevices({}))).toBe("signed_out");
});

test("a proof that was made for another relay is refused", async () => {
  await start();
  const { token, relay } = await signIn(at);
  const passedOn = registration(newPerson(), token, { origin: "https://other.example" });
  expect(await outcomeOf(relay.registerDevice(passedOn))).toBe("wrong_origin");
});

test.each([
  [{}, [200, 401, 401, 401]],
  [{ SIGNUP: "open" }, [200, 200, 200, 200]],
])("with %j, a local page, two others and a proxy get %j", async (environment, expected) => {
  await start(environment);
  const statuses = [];
  for (const visitor of [
    { origin: "http://localhost:8081" },
    { origin: "https://other.example" },
    { origin: "null" },
    { host: "relay.example.org" },
  ]) {
    const headers = { "content-type": "application/json", ...visitor };
    const request = http.request(`${at.url()}/auth/signin`, { method: "POST", headers });
    const [answer] = await once(request.end('{"contact":"pat"}'), "response");
    statuses.push(answer.resume().statusCode);
  }
  expect(statuses).toEqual(expected);
});

test("only the relay's own user can read its database", async () => {
  await start();
  for (const name of ["relay.db", "relay.db-wal"]) {
    expect(statSync(path.join(at.environment.DATA_DIR, name)).mode & 0o077).toBe(0);
  }
});

test("the log holds no contact, token, code, id or content, even at its fullest", async () => {
  await start({ LOG_LEVEL: "debug" });
  const [owner, guest] = [await signUp(at), await signUp(at)];
  const tracker = await createTracker(owner);
  const [record, draft, unknown] = [newRecord(tracker), await invite(tracker), newCode()];
  await guest.relay.acceptInvite(acceptance(draft, guest));
  await owner.relay.push({ records: [record] });
  await outcomeOf(owner.relay.push({ records: [{ ...record, kind: "planted!" }] }));
  await get(`/invites/${unknown}/nowhere`);
  await get(`/invites/${unknown}%`);
  const headers = { "content-type": "application/json" };
  await fetch(`${at.url()}/auth/signin`, { method: "POST", headers, body: "planted" });

  const log = at.lines.join("");
  expect(log).toContain('"route":"/invites/:code/accept"');
  const secrets = [owner.token, draft.code, unknown, tracker.trackerId, record.ciphertext];
  for (const secret of [...secrets, "pat@example.org", "planted"])
    expect(log).not.toContain(secret);
});

describe("rate limits", () => {
  const outcomes = async (count, call) => {
    const all = [];
    while (all.length < count) all.push(await outcomeOf(call(all.length)));
    return all;
  };

  test("one account's flood leaves another's requests alone", async () => {
    await start({ RATE_LIMIT: "200" });
    const [noisy, quiet] = [await signUp(at), await signUp(at)];
    expect((await outcomes(201, () => noisy.relay.listDevices({}))).indexOf("rate_limited")).toBe(
      200,
    );
    const refused = await get("/devices", { authorization: `Bearer ${noisy.token}` });
    expect([refused.status, Number(refused.headers.get("retry-after")) > 0]).toEqual([429, true]);
    expect(await outcomeOf(quiet.relay.listDevices({}))).toBe("ok");
  });

  test("photos have a limit of their own, which leaves the records theirs", async () => {
    await start({ RATE_LIMIT: "100" });
    const owner = await signUp(at);
    const { photo } = await newPhoto(await createTracker(owner));
    const upload = () => owner.relay.putBlob({ ...photo, bytes: new Uint8Array(9) });
    expect((await outcomes(101, upload)).indexOf("rate_limited")).toBe(100);
    await expect(upload()).rejects.toMatchObject({ retryAfterSeconds: expect.any(Number) });
    expect(await outcomes(99, () => owner.relay.pull({ since: [] }))).toEqual(Array(99).fill("ok"));
  });

  test("calls that check many signatures get a tenth, and one address five times as many", async () => {
    await start({ RATE_LIMIT: "100" });
    const owner = await signUp(at);
    expect((await outcomes(11, () => createTracker(owner))).indexOf("rate_limited")).toBe(10);
    const strangers = await outcomes(490, (n) => at.connect(at.origin, `t${n}`).listDevices({}));
    expect(strangers.indexOf("rate_limited")).toBe(489);
  });

  test.each([
    ["0", [200, 200, 429, 429]],
    ["1", [200, 200, 429, 200]],
  ])("sign-ins count by address, not contact; with TRUST_PROXY=%s", async (proxies, expected) => {
    await start({ RATE_LIMIT: "100", TRUST_PROXY: proxies });
    const statuses = [];
    for (const [index, from] of ["192.0.2.1", "192.0.2.1", "192.0.2.1", "192.0.2.2"].entries()) {
      const headers = {
        "content-type": "application/json",
        "x-forwarded-for": `192.0.2.${9 + index}, ${from}`,
      };
      const body = JSON.stringify({ contact: `pat${index}` });
      statuses.push(
        (await fetch(`${at.url()}/auth/signin`, { method: "POST", headers, body })).status,
      );
    }
    expect(statuses).toEqual(expected);
  });
});

describe("the web app", () => {
  const root = mkdtempSync(path.join(tmpdir(), "relay-web-"));
  const folder = path.join(root, "web");
  const bundle = `/assets/node_modules/@scope/index-${"0a".repeat(16)}.js`;
  beforeAll(() => {
    mkdirSync(path.dirname(folder + bundle), { recursive: true });
    writeFileSync(folder + bundle, "start();".repeat(1000));
    writeFileSync(`${folder}${bundle}.gz`, gzipSync("start();".repeat(1000)));
    writeFileSync(`${folder}/index.html`, "the app");
    writeFileSync(`${folder}/sw.js`, "");
    writeFileSync(`${root}/outside.txt`, "private");
  });
  beforeEach(() => start({ WEB_DIR: folder }));
  afterAll(() => rmSync(root, { recursive: true }));

  test.each(["/", "/tracker/1/entry?values=%7B%7D", "/account", "/account/link", "/join"])(
    "%s is the app, under a strict policy",
    async (url) => {
      const page = await get(url, { accept: "text/html" });
      expect(await page.text()).toBe("the app");
      expect(page.headers.get("cache-control")).toBe("no-cache");
      expect(page.headers.get("content-security-policy")).toMatch(
        /script-src 'self' 'wasm-unsafe-eval';.*frame-ancestors 'none'/,
      );
    },
  );

  test("only a file that is named by its hash is kept for good", async () => {
    const { headers } = await get(bundle);
    expect(Object.fromEntries(headers)).toMatchObject({
      "cache-control": expect.stringContaining("immutable"),
      "content-encoding": "gzip",
      "content-type": expect.stringContaining("javascript"),
      vary: expect.stringMatching(/accept-encoding/i),
    });
    expect((await get("/sw.js")).headers.get("cache-control")).toBe("no-cache");
  });

  test.each([`/gone-${"0b".repeat(16)}.js`, "/..%2foutside.txt", "/%00.js", "/nothing"])(
    "%s is refused",
    async (url) => {
      const answer = await get(url);
      expect([400, 404]).toContain(answer.status);
      expect(answer.headers.get("cache-control") ?? "").not.toContain("immutable");
    },
  );
});
