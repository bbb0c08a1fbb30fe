import { edit, entryOn, jot, photosOn } from "@/__tests__/helpers/syncScenes";
import { templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { defineSetting } from "@/db/settings";
import { listReplacedRows } from "@/db/sync/replaced";
import { listTrackers } from "@/db/trackers";
import { setRecoveryKey } from "@/services/account/recovery";
import { readRecoveryKey } from "@/services/account/recoveryKey";
import { writeBackup } from "@/services/backup/write";
import { deleteEntry, eraseTracker } from "@/services/logging/trash";
import { changeChoices, readChoices, scheduleKey } from "@/services/reminders/choices";
import { listRunningTimers, stopTimer } from "@/services/timers/timers";
import { deleteTracker, reorderTrackers } from "@/services/trackers/trackers";
import { backUp, contentsOf, everythingOn, filledDevice, restore, TRICKY_PHOTO } from "./support";

const NOTHING = { tracker: 0, field: 0, entry: 0, photoMeta: 0, timer: 0 };
const preferences = defineSetting("preferences");
const namesOn = async (ctx) => (await ctx.db.read(listTrackers)).map(({ name }) => name);

test("a new device gets everything back, takes the words, and a second restore changes nothing", async () => {
  const { ctx, entry } = await filledDevice(300);
  const chosen = { colorTheme: "moss", appearance: "dark", language: "de" };
  await ctx.db.write(async (tx) => {
    await preferences.set(tx, chosen);
    await tx.query(`update entries set extra = '{"fromLaterRelease":1}' where id = ?`, [entry.id]);
  });
  await reorderTrackers(ctx, (await ctx.db.read(listTrackers)).map(({ id }) => id).reverse());
  const progress = [];
  const backup = await backUp(ctx, { onProgress: (fraction) => progress.push(fraction) });
  expect(progress).toEqual([...new Set(progress)].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(0.99);

  const fresh = await testContext();
  expect(await restore(fresh, backup)).toMatchObject({
    tracker: 3,
    entry: 901,
    photoMeta: 2,
    timer: 1,
  });
  expect(await contentsOf(fresh)).toEqual(await contentsOf(ctx));
  expect(await namesOn(fresh)).toEqual(["Me", "Car", "Baby"]);
  expect((await photosOn({ ctx: fresh }, entry))[0]).toBe(TRICKY_PHOTO);
  expect(await fresh.db.read(preferences.get)).toEqual(chosen);
  expect(await readRecoveryKey(fresh)).toMatchObject({ seed: backup.seed, isConfirmed: true });

  const before = await everythingOn(fresh);
  expect(await restore(fresh, backup)).toEqual(NOTHING);
  expect(await everythingOn(fresh)).toEqual(before);
});

test("what was edited, deleted, stopped or added since the backup stays so", async () => {
  const { ctx, baby, entry } = await filledDevice();
  const doomed = await jot({ ctx }, baby, "doomed");
  const backup = await backUp(ctx);
  await edit({ ctx }, entry, { note: "newer" });
  await deleteEntry(ctx, baby.id, doomed.id);
  await stopTimer(ctx, (await ctx.db.read((session) => listRunningTimers(session, baby.id)))[0]);
  await jot({ ctx }, baby, "added");
  const before = await everythingOn(ctx);
  expect(await restore(ctx, backup)).toEqual(NOTHING);
  expect(await everythingOn(ctx)).toEqual(before);
});

test("of two devices' edits the later wins, and the device's own is kept to compare", async () => {
  const { ctx, baby, entry } = await filledDevice();
  const other = await testContext({ clock: ctx.clock });
  await restore(other, await backUp(ctx));
  await edit({ ctx: other }, entry, { note: "earlier, here" });
  await edit({ ctx }, entry, { note: "later, in the file" });
  await jot({ ctx }, baby, "only in the file");

  expect(await restore(other, await backUp(ctx))).toEqual({ ...NOTHING, entry: 2 });
  expect(await contentsOf(other)).toEqual(await contentsOf(ctx));
  expect(await other.db.read(listReplacedRows)).toMatchObject([
    { content: { note: "earlier, here" } },
  ]);
});

test("an entry that is saved while the restore runs is not overwritten", async () => {
  const { ctx, entry } = await filledDevice();
  const other = await testContext({ clock: ctx.clock });
  await restore(other, await backUp(ctx));
  await edit({ ctx }, entry, { note: "in the file" });
  let saving;
  const onProgress = (fraction) => {
    if (fraction > 0.5) saving ??= edit({ ctx: other }, entry, { note: "typed meanwhile" });
  };
  await restore(other, await backUp(ctx), { onProgress });
  await saving;
  expect((await entryOn({ ctx: other }, entry)).note).toBe("typed meanwhile");
});

test("a tracker in Recently deleted is left there, and one that was erased comes back once", async () => {
  const { ctx, baby } = await filledDevice();
  const backup = await backUp(ctx);
  await deleteTracker(ctx, baby.id);
  expect(await restore(ctx, backup)).toEqual(NOTHING);
  await eraseTracker(ctx, baby.id);
  expect(await restore(ctx, backup)).toMatchObject({ tracker: 1, entry: 41, photoMeta: 2 });
  expect(await restore(ctx, backup)).toEqual(NOTHING);
  expect(await namesOn(ctx)).toEqual(["Car", "Me", "Baby"]);
});

test("a device keeps its own trackers, words and preferences", async () => {
  const { ctx } = await filledDevice(1);
  const choose = (on, colorTheme) =>
    on.db.write((tx) => preferences.set(tx, { colorTheme, appearance: "dark", language: "de" }));
  await choose(ctx, "moss");
  const other = await testContext();
  await templateTracker(other, "baby");
  await choose(other, "iris");
  const { seed } = await backUp(other);
  await restore(other, await backUp(ctx));
  expect(await namesOn(other)).toEqual(["Baby", "Baby", "Car", "Me"]);
  expect((await readRecoveryKey(other)).seed).toEqual(seed);
  expect((await other.db.read(preferences.get)).colorTheme).toBe("iris");
});

test("a photo whose file is gone is counted, and a backup that has it brings it back", async () => {
  const { ctx, entry } = await filledDevice(1);
  const whole = await backUp(ctx);
  await ctx.files.delete((await ctx.files.list())[0]);
  const lacking = await backUp(ctx);
  expect([whole.missingPhotos, lacking.missingPhotos]).toEqual([0, 1]);
  const fresh = await testContext();
  await restore(fresh, lacking);
  expect((await photosOn({ ctx: fresh }, entry))[0]).toBeNull();
  expect(await restore(fresh, whole)).toEqual({ ...NOTHING, photoMeta: 1 });
  expect((await photosOn({ ctx: fresh }, entry))[0]).toBe(TRICKY_PHOTO);
});

test("no backup is made under words that nobody has written down", async () => {
  const ctx = await testContext();
  await setRecoveryKey(ctx);
  await expect(writeBackup(ctx, jest.fn())).rejects.toMatchObject({ code: "noKey" });
});

test("a backup stops when it is cancelled, or when a tracker goes meanwhile", async () => {
  const { ctx, baby } = await filledDevice();
  const controller = new AbortController();
  const cancelled = backUp(ctx, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(cancelled).rejects.toMatchObject({ code: "cancelled" });
  let deleting;
  const onProgress = () => (deleting ??= deleteTracker(ctx, baby.id));
  await expect(backUp(ctx, { onProgress })).rejects.toMatchObject({ code: "changedMeanwhile" });
});

test("reminders return beside those chosen since, also for a tracker that gets another id", async () => {
  const ctx = await testContext();
  const old = await templateTracker(ctx, "baby");
  await changeChoices(ctx, { schedules: { [scheduleKey(old.id, "feed")]: true } });
  const backup = await backUp(ctx);
  await deleteTracker(ctx, old.id);
  await eraseTracker(ctx, old.id);
  await changeChoices(ctx, { schedules: { other: true } });

  await restore(ctx, backup);
  const [restored] = await ctx.db.read(listTrackers);
  expect(restored.id).not.toBe(old.id);
  expect((await ctx.db.read(readChoices)).schedules).toMatchObject({
    [scheduleKey(restored.id, "feed")]: true,
    other: true,
  });
});
