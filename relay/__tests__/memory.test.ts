import { bundle } from "@/bench/bundle";
import { overload } from "@/bench/relay/overload";
import { startRelay } from "@/bench/relay/processes";
import { createMemoryBudget } from "@/relay/http/memoryBudget";
import { DATABASES } from "./helpers/databases";

const MIB = 1024 * 1024;
const isBusy = expect.objectContaining({ code: "busy", retryAfterSeconds: expect.any(Number) });

/** Opens claims, each for another account, until one is refused. */
function fill(claimMemory, sort, bytes) {
  const claims = [];
  expect(() => {
    for (;;) {
      const claim = claimMemory(sort);
      claims.push(claim);
      claim.chargeTo(`${sort}${claims.length}`);
      claim.add(bytes);
    }
  }).toThrow(isBusy);
  return claims;
}

test("photos leave room for pages, pages for single entries, and all of it comes back", () => {
  const claimMemory = createMemoryBudget(512);
  const fillAll = () => [
    fill(claimMemory, "photo", 15 * MIB),
    fill(claimMemory, "bulk", 2 * MIB),
    fill(claimMemory, "small", 1000),
  ];
  const first = fillAll();
  const counts = first.map((claims) => claims.length);
  expect(Math.min(...counts)).toBeGreaterThan(4);
  for (const claim of first.flat()) claim.release();
  expect(fillAll().map((claims) => claims.length)).toEqual(counts);
});

test("one account's photos leave room for another's, and for its own entries", () => {
  const claimMemory = createMemoryBudget(512);
  const claimFor = (userId, sort, bytes) => () => {
    const claim = claimMemory(sort);
    claim.chargeTo(userId);
    claim.add(bytes);
  };
  for (let count = 0; count < 3; count++) claimFor("ann", "photo", 16 * MIB)();
  expect(claimFor("ann", "photo", 16 * MIB)).toThrow(isBusy);
  expect(claimFor("ann", "small", 1000)).not.toThrow();
  expect(claimFor("bob", "photo", 16 * MIB)).not.toThrow();
});

(process.platform === "linux" ? test : test.skip).each(Object.entries(DATABASES))(
  "on %s, capped at 512 MB, slow photos and full pages are served or told to retry",
  async (_, newDatabase) => {
    const database = await newDatabase();
    const relay = await startRelay(bundle("relay/cli.ts", "cappedRelay"), database);
    try {
      relay.capMemory(512);
      const load = { accounts: 4, photos: 40, pages: 300, stallMs: 600 };
      const results = await overload(relay.origin, load);
      for (const { answers, entry } of Object.values(results)) {
        const { ok, busy: _busy, ...failures } = answers;
        expect([ok > 0, failures, entry]).toEqual([true, {}, "ok"]);
      }
      expect(results.downloads.answers.busy).toBeGreaterThan(0);
    } finally {
      await relay.stop();
      await database.drop();
    }
  },
  180_000,
);
