import { log, templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { listEntries, listPhotoRows } from "@/db/entries";
import { saveEntry } from "@/services/logging/entries";
import { deleteEntry, eraseExpiredTrash, listTrash, restoreEntry } from "@/services/logging/trash";
import { startTimer } from "@/services/timers/timers";
import { fieldByKey } from "@/services/trackers/fields";
import { DAY, HOUR } from "@/utils/time";

const WET = { type: "diaper", diaper: "wet" };
const photo = (id) => ({ id, localPath: `${id}.bin`, width: 4, height: 3 });

let ctx;
let baby;
const history = (filter) => ctx.db.read((session) => listEntries(session, baby, filter));
const refusalOf = (write) => write.catch((error) => error.problems);

beforeEach(async () => {
  ctx = await testContext();
  baby = await templateTracker(ctx, "baby");
});

describe("saving", () => {
  test("required counts only where the field shows", async () => {
    const amount = fieldByKey(baby.fields, "amount");
    expect(await refusalOf(log(ctx, baby, { type: "bottle" }))).toEqual([
      { path: amount.id, code: "required" },
    ]);
    await log(ctx, baby, { type: "pump" });
    await log(ctx, baby, WET);
    expect((await history()).map(({ kind }) => kind)).toEqual(["diaper", "pump"]);
  });

  test.each([
    ["belowMin", { type: "bottle", amount: -1 }, {}],
    ["numberTooLarge", { type: "bottle", amount: Number.NaN }, {}],
    ["invalid", { type: "diaper", diaper: "constructor" }, {}],
    ["notADuration", { type: "sleep", duration: -5 }, {}],
    ["required", { type: "solids", food: "  " }, {}],
    ["tooLong", WET, { note: "x".repeat(2001) }],
    ["future", WET, { occurredAt: Date.parse("2025-03-11T12:00:01+01:00") }],
    ["tooManyPhotos", WET, { photos: [..."abcdefghijk"].map(photo) }],
  ])("refuses with %s and writes nothing", async (code, values, rest) => {
    await expect(log(ctx, baby, values, undefined, rest)).rejects.toThrow(code);
    expect(await history()).toEqual([]);
  });

  test("takes what sits exactly on a limit", async () => {
    const rest = { note: "🍼".repeat(2000), occurredAt: ctx.now() + DAY };
    await log(ctx, baby, { type: "bottle", amount: 0 }, undefined, rest);
    expect(await history()).toHaveLength(1);
  });

  test("an entry in an hour that happens twice does not move when its note changes", async () => {
    const second = { occurredAt: Date.parse("2020-11-01T01:06-06:00"), utcOffset: -360 };
    const { id, values } = await log(ctx, baby, WET, undefined, second);
    await saveEntry(ctx, baby.id, { id, values, note: "changed" });
    expect(await history()).toMatchObject([{ ...second, note: "changed" }]);
  });

  test("offline edits share one version, and updatedAt rises though the clock goes back", async () => {
    const first = await log(ctx, baby, WET);
    ctx.clock.advance(-HOUR);
    const second = await saveEntry(ctx, baby.id, { id: first.id, values: first.values, note: "a" });
    expect(second).toMatchObject({ version: 1, dirty: true, updatedAt: first.updatedAt + 1 });
  });

  test("a viewer can write nothing", async () => {
    const { id } = await log(ctx, baby, WET);
    await ctx.db.write((tx) => tx.query("update trackers set role = 'viewer'", []));
    await expect(log(ctx, baby, WET)).rejects.toThrow("viewOnly");
    await expect(deleteEntry(ctx, baby.id, id)).rejects.toThrow("viewOnly");
    const sleep = valuesOf(baby, { type: "sleep" });
    await expect(startTimer(ctx, baby.id, sleep)).rejects.toThrow("viewOnly");
  });
});

describe("deleting", () => {
  const trashed = async () => (await ctx.db.read(listTrash)).entries;

  test("a restored entry comes back with its photos", async () => {
    const { id } = await log(ctx, baby, WET, undefined, { photos: [photo("a"), photo("b")] });
    await deleteEntry(ctx, baby.id, id);
    expect(await history()).toEqual([]);
    await restoreEntry(ctx, baby.id, id);
    const [{ photoIds }] = await history({ kind: "diaper" });
    const rows = await ctx.db.read((session) => listPhotoRows(session, baby.id, id));
    const live = photoIds.map((photoId) => rows.find((row) => row.id === photoId && !row.deleted));
    expect(live.map(({ localPath }) => localPath)).toEqual(["a.bin", "b.bin"]);
  });

  test("an entry waits 30 days, and then its content is gone", async () => {
    const { id } = await log(ctx, baby, WET, undefined, { note: "secret" });
    await deleteEntry(ctx, baby.id, id);
    ctx.clock.advance(30 * DAY - 1);
    await eraseExpiredTrash(ctx);
    expect(await trashed()).toHaveLength(1);
    ctx.clock.advance(1);
    await eraseExpiredTrash(ctx);
    expect(await trashed()).toEqual([]);
    const rows = await ctx.db.read((session) => session.query("select * from entries", []));
    expect(JSON.stringify(rows)).not.toMatch(/secret|wet/);
  });
});
