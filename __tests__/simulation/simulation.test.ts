import { ed25519, x25519 } from "./cheap/curves";
import { simulate } from "./simulate";

jest.mock("@noble/curves/ed25519.js", () => jest.requireActual("./cheap/curves"));
jest.mock("@noble/hashes/scrypt.js", () => jest.requireActual("./cheap/scrypt"));

let mockSabotage = null;
jest.mock("@/services/sync/merge", () => {
  const { merge } = jest.requireActual("@/services/sync/merge");
  return {
    merge: (...input) => (mockSabotage ? mockSabotage(merge, ...input) : merge(...input)),
  };
});
afterEach(() => {
  mockSabotage = null;
});

const SEEDS = Array.from({ length: 20 }, (_, seed) => seed);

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
    (merge, kind, local, remote, merger) =>
      kind === "entry" && local && !local.dirty
        ? { row: local }
        : merge(kind, local, remote, merger),
    "Devices disagree",
  ],
  [
    "lets the relay's copy win over an unsent one",
    (merge, kind, local, remote, merger) =>
      merge(kind, local && { ...local, version: 0, dirty: false }, remote, merger),
    /An edit was (lost|undone)/,
  ],
])("a merge that %s is caught", async (_, sabotage, complaint) => {
  mockSabotage = sabotage;
  let said = "";
  for (const seed of SEEDS) {
    said = await simulate(seed).then(() => "", String);
    if (said.match(complaint)) break;
  }
  expect(said).toMatch(complaint);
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
