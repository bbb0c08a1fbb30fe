import { edit, entryOn, jot, twoDevices } from "@/__tests__/helpers/syncScenes";
import { templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { putRows, selectRows } from "@/db/rows";
import { entries, fields, trackers } from "@/db/schema/records";
import { findTrackerRow } from "@/db/trackers";
import { changeChoices, readChoices, scheduleKey } from "@/services/reminders/choices";
import { moveTracker } from "@/services/sync/recovery/moveTracker";
import { listReplacedVersions } from "@/services/versions/conflicts";

test("a tracker's reminders follow it to a new id", async () => {
  const ctx = await testContext();
  const { id } = await templateTracker(ctx, "baby");
  await changeChoices(ctx, { schedules: { [scheduleKey(id, "feed")]: true } });
  const newId = ctx.newId();

  await ctx.db.write(async (tx) => moveTracker(tx, await findTrackerRow(tx, id), newId));
  expect((await ctx.db.read(readChoices)).schedules).toEqual({
    [scheduleKey(newId, "feed")]: true,
  });
});

test.each([
  ["old", ["in the old copy", "in the new copy"]],
  ["new", ["in the new copy", "in the old copy"]],
])("a device that edits both copies, the %s one first, keeps both edits", async (_, notes) => {
  const { a, baby } = await twoDevices();
  const { ctx } = a;
  const entry = await jot(a, baby, "first");
  await a.sync();
  const copy = { ...entry, trackerId: ctx.newId() };
  const row = await entryOn(a, entry);
  await ctx.db.write(async (tx) => {
    await putRows(tx, trackers, [{ ...(await findTrackerRow(tx, baby.id)), id: copy.trackerId }]);
    const { trackerId } = copy;
    const fieldRows = await selectRows(tx, fields, "where trackerId = ?", [baby.id]);
    await putRows(
      tx,
      fields,
      fieldRows.map((field) => ({ ...field, trackerId })),
    );
    await putRows(tx, entries, [{ ...row, trackerId }]);
  });
  for (const note of notes) await edit(a, note.includes("old") ? entry : copy, { note });

  await ctx.db.write(async (tx) =>
    moveTracker(tx, await findTrackerRow(tx, baby.id), copy.trackerId),
  );
  const replaced = await ctx.db.read(listReplacedVersions);
  expect([...replaced.map(({ content }) => content.note), (await entryOn(a, copy)).note]).toEqual(
    notes,
  );
});
