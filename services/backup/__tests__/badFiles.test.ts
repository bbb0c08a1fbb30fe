import { strFromU8, strToU8, zipSync } from "fflate";
import { jot } from "@/__tests__/helpers/syncScenes";
import { templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { memoryStore } from "@/scripts/nodeContext";
import { openNodeDriver } from "@/scripts/nodeDriver";
import { dropUnfinishedRestore, resumeRestore } from "@/services/backup/cleanUp";
import { BACKUP_LIMITS } from "@/services/backup/format";
import { restoreBackup } from "@/services/backup/restore";
import { readZip } from "@/services/backup/zipReader";
import { newKey } from "@/services/crypto/cipher";
import { sweepPhotos } from "@/services/photos/sweep";
import {
  backUp,
  contentsOf,
  everythingOn,
  filesIn,
  filledDevice,
  restore,
  sealed,
  sourceOf,
} from "./support";

let source;
let good;
let files;
beforeAll(async () => {
  source = (await filledDevice(250)).ctx;
  good = await backUp(source);
  files = await filesIn(good);
});

async function deviceInUse(facilities) {
  const ctx = await testContext(facilities);
  await jot({ ctx }, await templateTracker(ctx, "baby"), "mine");
  return ctx;
}

const ENTRIES = "records/entries/000001.json";
const json = (name) => JSON.parse(strFromU8(files[name]));
const repacked = (changes) => sealed(good.seed, zipSync({ ...files, ...changes }, { level: 1 }));
const withJson = (name, value) => repacked({ [name]: strToU8(JSON.stringify(value)) });
const cutTo = (length) => ({ ...good, bytes: good.bytes.subarray(0, length) });
const flipped = (at) => ({
  ...good,
  bytes: good.bytes.map((byte, i) => (i === at ? ~byte : byte)),
});
/** The header, the nonce and one whole chunk. */
const firstChunkEnd = () => good.bytes.indexOf("\n", good.bytes.indexOf("---")) + 1 + 16 + 65_552;

test.each([
  ["other words", "wrongWords", () => ({ ...good, seed: newKey() })],
  ["an empty file", "notBackup", () => cutTo(0)],
  ["a CSV", "notBackup", () => ({ ...good, bytes: Buffer.from("a,b\n".repeat(999)) })],
  ["another age file", "notBackup", () => sealed(good.seed, "x".repeat(99))],
  ["another zip", "notBackup", () => sealed(good.seed, zipSync({ "a.txt": strToU8("a") }))],
  [
    "a header that asks for a minute of scrypt",
    "notBackup",
    () => ({
      ...good,
      bytes: Buffer.from(good.bytes.toString("latin1").replace(" 8\n", " 20\n"), "latin1"),
    }),
  ],
  ["a file cut after its header", "damaged", () => cutTo(155)],
  ["a file cut between two chunks", "damaged", () => cutTo(firstChunkEnd())],
  ["a file that lacks its last byte", "damaged", () => cutTo(-1)],
  ["a changed byte in the middle", "damaged", () => flipped(good.bytes.length >> 1)],
  ["a changed byte among the CSVs", "damaged", () => flipped(good.bytes.length - 900)],
  ["broken JSON", "damaged", () => repacked({ [ENTRIES]: strToU8("[{") })],
  ["a tracker with no record", "damaged", () => withJson("records/trackers/000001.json", [])],
  ["a newer format", "newerVersion", () => withJson("backup.json", { format: 2 })],
  [
    "a part that inflates past the limit",
    "tooLarge",
    () => repacked({ [ENTRIES]: new Uint8Array(BACKUP_LIMITS.partBytes + 1) }),
  ],
])("%s is refused as %s, and changes nothing", async (_what, code, makeFile) => {
  const ctx = await deviceInUse();
  const before = await everythingOn(ctx);
  await expect(restore(ctx, await makeFile())).rejects.toMatchObject({ code });
  expect(await everythingOn(ctx)).toEqual(before);
});

test("parts that are each small enough may not inflate past the limit together", async () => {
  async function* zip() {
    yield zipSync({ a: new Uint8Array(600), b: new Uint8Array(600) });
  }
  const parts = readZip(zip(), () => false, { partBytes: 1000, inflatedBytes: 1000 });
  expect((await parts.next()).value.name).toBe("a");
  await expect(parts.next()).rejects.toMatchObject({ code: "tooLarge" });
});

test("a record of the wrong shape is counted and left out, and the rest come back", async () => {
  const [first, ...rest] = json(ENTRIES);
  const { bytes, seed } = await withJson(ENTRIES, [{ ...first, values: 7 }, null, ...rest]);
  const result = await restoreBackup(await testContext(), sourceOf(bytes), seed);
  expect(result).toMatchObject({ unreadable: 2, restored: { entry: 750 } });
});

test("Cancel changes nothing", async () => {
  const ctx = await deviceInUse();
  const before = await everythingOn(ctx);
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.5 && controller.abort();
  await expect(restore(ctx, good, { signal: controller.signal, onProgress })).rejects.toMatchObject(
    { code: "cancelled" },
  );
  expect(await everythingOn(ctx)).toEqual(before);
});

test("a database that fills up at any point changes nothing, and the restore works once there is room", async () => {
  const driver = openNodeDriver();
  const ctx = await deviceInUse({ driver });
  const before = await everythingOn(ctx);
  const [[pages]] = await driver.query("pragma page_count", []);
  let failures = 0;
  for (let room = 0; ; room += 30) {
    await driver.exec(`pragma max_page_count = ${pages + room}`);
    const error = await restore(ctx, good).then(
      () => null,
      (thrown) => thrown,
    );
    if (!error) break;
    failures++;
    expect(error).toMatchObject({ fault: "full" });
    expect(await everythingOn(ctx)).toEqual(before);
  }
  expect(failures).toBeGreaterThan(4);
  expect((await contentsOf(ctx)).entry).toHaveLength(752);
});

test("a restore that is killed at any statement leaves nothing, or all, after the next launch", async () => {
  const outcomes = new Set();
  for (let lastStatement = 5; !outcomes.has("all"); lastStatement += 12) {
    const [driver, secrets, store] = [openNodeDriver(), memoryStore(), memoryStore()];
    const first = await deviceInUse({ driver, secrets, files: store });
    const before = await everythingOn(first);
    let left = Infinity;
    let onKilled;
    const query = (...call) => (left-- > 0 ? driver.query(...call) : new Promise(onKilled));
    const dying = await testContext({ driver: { ...driver, query }, secrets, files: store });
    await new Promise((ended, failed) => {
      [left, onKilled] = [lastStatement, () => ended()];
      restore(dying, good).then(ended, failed);
    });
    await driver.exec("rollback").catch(() => {});

    // A new process remembers nothing of the files that the old one wrote.
    const ctx = await testContext({ driver, secrets, files: memoryStore(store.items) });
    await dropUnfinishedRestore(ctx);
    await sweepPhotos(ctx);
    await resumeRestore(ctx);
    const { entry, photoMeta } = await contentsOf(ctx);
    if (entry.length === 1) expect(await everythingOn(ctx)).toEqual(before);
    else expect([entry.length, photoMeta]).toEqual([752, (await contentsOf(source)).photoMeta]);
    outcomes.add(entry.length === 1 ? "nothing" : "all");
  }
  expect([...outcomes]).toEqual(["nothing", "all"]);
});
