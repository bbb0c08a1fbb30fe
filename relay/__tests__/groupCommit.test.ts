import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { openSqliteStore } from "@/relay/store/sqlite";

let folder;
let store;
let woken;

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), "relay-"));
  woken = [];
  store = await openSqliteStore(folder, (userIds) => woken.push(...userIds));
});
afterEach(async () => {
  await store.close();
  rmSync(folder, { recursive: true });
});

const write = (name, error?) =>
  store.write(async (writer) => {
    await writer.put("endedTokens", [{ tokenHash: name, reason: "signed_out" }]);
    writer.wake([name]);
    if (error) throw error;
    return name;
  });
const stored = async () =>
  (await store.find("endedTokens", { tokenHash: ["a", "b", "c"] })).map((row) => row.tokenHash);

test("of writes that arrive together, a refused one is undone alone", async () => {
  const refused = new Error("refused");
  expect(await Promise.allSettled([write("a"), write("b", refused), write("c")])).toEqual([
    { status: "fulfilled", value: "a" },
    { status: "rejected", reason: refused },
    { status: "fulfilled", value: "c" },
  ]);
  expect(await stored()).toEqual(["a", "c"]);
  expect(woken).toEqual(["a", "c"]);
});

test("a full disk acknowledges none of the writes that share its transaction", async () => {
  const full = Object.assign(new Error("full"), { code: "SQLITE_FULL" });
  const outcomes = await Promise.allSettled([write("a"), write("b", full), write("c")]);
  const failure = { status: "rejected", reason: { code: "disk_full" } };
  expect(outcomes).toMatchObject([failure, failure, failure]);
  expect(await stored()).toEqual([]);
  expect(woken).toEqual([]);
  expect(await write("a")).toBe("a");
});
