import { ed25519, x25519 } from "./cheap/curves";
import { simulate } from "./simulate";

jest.mock("@noble/curves/ed25519.js", () => jest.requireActual("./cheap/curves"));
jest.mock("@noble/hashes/scrypt.js", () => jest.requireActual("./cheap/scrypt"));

let mockSabotage = null;
jest.mock("@/services/sync/records/merge", () => {
  const { merge, ...rest } = jest.requireActual("@/services/sync/records/merge");
  return {
    ...rest,
    merge: (...input) => (mockSabotage ? mockSabotage(merge, ...input) : merge(...input)),
  };
});
let mockAccountFault = null;
jest.mock("@/services/account/deletion", () => {
  const real = jest.requireActual("@/services/account/deletion");
  return {
    ...real,
    ...Object.fromEntries(
      ["replaceKeys", "deleteSyncedData"].map((name) => [
        name,
        (engine) => (mockAccountFault?.[name] ?? ((act) => act(engine)))(real[name], engine),
      ]),
    ),
  };
});
jest.mock("@/services/sync/recovery/moveTracker", () => {
  const real = jest.requireActual("@/services/sync/recovery/moveTracker");
  const isBroken = () => mockAccountFault?.neverMerges;
  return {
    moveTracker: (tx, old, id) => real.moveTracker(tx, old, isBroken() ? tx.newId() : id),
    mergeIntoSyncedCopy: async (...input) => !isBroken() && real.mergeIntoSyncedCopy(...input),
  };
});
afterEach(() => {
  mockAccountFault = null;
  mockSabotage = null;
});

const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);

async function firstComplaint(wanted, options) {
  for (let seed = 0; seed < 60; seed++) {
    const said = await simulate(seed, options).then(() => "", String);
    if (said.match(wanted)) return said;
  }
  return "";
}

test.each(SEEDS)("in story %i everyone agrees and no edit is lost", (seed) => simulate(seed));

test("a seed plays the same story, message for message", async () => {
  const [first, other, again] = [await simulate(1), await simulate(2), await simulate(1)];
  expect(again.fingerprint).toBe(first.fingerprint);
  expect(other.fingerprint).not.toBe(first.fingerprint);
});

test.each([
  [
    "forgets the loser of a conflict",
    (merge, ...input) => ({ row: merge(...input).row }),
    "An edit was lost",
  ],
  [
    "never takes another's edit",
    (merge, kind, local, remote, mergeOptions) =>
      kind === "entry" && local && !local.dirty
        ? { row: local }
        : merge(kind, local, remote, mergeOptions),
    "Devices disagree",
  ],
  [
    "lets the relay's copy win over an unsent one",
    (merge, kind, local, remote, mergeOptions) =>
      merge(kind, local && { ...local, version: 0, dirty: false }, remote, mergeOptions),
    /An edit was (lost|undone)/,
  ],
])("a merge that %s is caught", async (_, sabotage, complaint) => {
  mockSabotage = sabotage;
  expect(await firstComplaint(complaint)).toMatch(complaint);
});

test.each([
  ["doubles trackers", { neverMerges: true }, "A tracker is doubled"],
  [
    "deletes before it has downloaded",
    {
      deleteSyncedData: (act, engine) => act(engine, { skipsDownload: true }),
      replaceKeys: (act, engine) => act(engine, { skipsDownload: true }),
    },
    "Deleted before it was downloaded",
  ],
  [
    "reports a success that has not happened",
    { replaceKeys: async () => ({ isOldAccountDeleted: true }) },
    "A deleted account is still there",
  ],
])("an account action that %s is caught", async (_, fault, complaint) => {
  mockAccountFault = fault;
  expect(await firstComplaint(complaint, { changesAccounts: true })).toMatch(complaint);
});

test("the quick curves give the same bytes as the app's", () => {
  const noble = jest.requireActual("@noble/curves/ed25519.js");
  const [secret, other] = [new Uint8Array(32).fill(1), new Uint8Array(32).fill(2)];
  const resultsOf = (curves) =>
    [
      curves.ed25519.getPublicKey(secret),
      curves.ed25519.sign(other, secret),
      curves.x25519.getSharedSecret(secret, curves.x25519.getPublicKey(other)),
    ].map((bytes) => [...bytes]);
  expect(resultsOf({ ed25519, x25519 })).toEqual(resultsOf(noble));
});
