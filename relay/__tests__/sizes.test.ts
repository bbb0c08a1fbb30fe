import { gzipSync } from "node:zlib";
import { RELAY_LIMITS } from "@/protocol/limits";
import { DATABASES } from "./helpers/databases";
import {
  createTracker,
  draftInvite,
  follower,
  newCode,
  newPerson,
  newRecord,
  newRecords,
  nextStatement,
  outcomeOf,
  publication,
  registration,
  signIn,
  signUp,
} from "./helpers/people";
import { spawnRelay } from "./helpers/process";

let database, at, owner, tracker;
beforeAll(async () => {
  database = await DATABASES.SQLite();
  at = await spawnRelay({ ...database.environment, RATE_LIMIT: "0" });
  owner = await signUp(at);
  tracker = await createTracker(owner);
});
afterAll(async () => {
  await at.stop();
  await database.drop();
});

/** Base64 comes in fours, so one character past a limit is four. */
const base64 = (length) => "A".repeat(4 * Math.ceil(length / 4));

/** Compressed, since the relay hangs up on a long upload and its answer may then be lost. */
function body(method, url, content) {
  return async (size) => {
    const answer = await fetch(at.origin + url(), {
      method,
      headers: {
        authorization: `Bearer ${owner.token}`,
        "content-type": "application/json",
        "content-encoding": "gzip",
      },
      body: gzipSync(JSON.stringify(content()).padEnd(size)),
    });
    const { code } = await answer.json();
    if (!answer.ok) throw { code };
  };
}

/** Past the size check, a document that was padded after it was signed fails as forged. */
const padded = (signed, size) => ({ ...signed, payload: signed.payload.padEnd(size) });

const ATTEMPTS = {
  smallBodyBytes: [
    "ok",
    "too_large",
    body(
      "POST",
      () => "/auth/signin",
      () => ({ contact: "pat" }),
    ),
  ],
  bodyBytes: [
    "ok",
    "too_large",
    body(
      "PUT",
      () => `/links/${newCode()}`,
      () => ({ parcel: "AAAA" }),
    ),
  ],
  largeBodyBytes: [
    "ok",
    "too_large",
    body(
      "PUT",
      () => "/records",
      () => ({ records: [newRecord(tracker)] }),
    ),
  ],
  recordSize: [
    "ok",
    "too_large",
    async (size) => {
      const records = [newRecord(tracker, { ciphertext: base64(size) })];
      const [refused] = (await owner.relay.push({ records })).refused;
      if (refused) throw { code: refused.reason };
    },
  ],
  batchRecords: [
    "ok",
    "bad_request",
    (count) => owner.relay.push({ records: newRecords(tracker, count) }),
  ],
  contactLength: ["ok", "bad_request", (size) => signIn(at, "a".repeat(size))],
  parcelSize: [
    "ok",
    "bad_request",
    (size) => owner.relay.createLink({ code: newCode(), parcel: base64(size) }),
  ],
  sealedLabelSize: [
    "ok",
    "bad_request",
    async (size) => {
      const { token, relay } = await signIn(at);
      const device = registration(newPerson(), token, { origin: at.origin });
      await relay.registerDevice({ ...device, sealedName: base64(size) });
    },
  ],
  signedPayloadSize: [
    "bad_signature",
    "bad_request",
    (size) => {
      const { request } = draftInvite(tracker);
      return owner.relay.createInvite({ ...request, invite: padded(request.invite, size) });
    },
  ],
  statementSize: [
    "bad_signature",
    "bad_request",
    (size) => {
      const statements = [...tracker.statements, padded(nextStatement(tracker), size)];
      return owner.relay.publishTracker(publication({ ...tracker, statements }));
    },
  ],
  waitSeconds: ["ok", "bad_request", (wait) => follower(owner).pull({ wait })],
};

test.each(Object.entries(ATTEMPTS))(
  "with a 256 MB heap, %s holds at its value and one past it",
  async (name, [atLimit, pastLimit, attempt]) => {
    expect(await outcomeOf(attempt(RELAY_LIMITS[name]))).toBe(atLimit);
    expect(await outcomeOf(attempt(RELAY_LIMITS[name] + 1))).toBe(pastLimit);
  },
);
