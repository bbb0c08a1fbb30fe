import { templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { findTrackerRow } from "@/db/trackers";
import { changeChoices, readChoices, scheduleKey } from "@/services/reminders/choices";
import { moveTracker } from "@/services/sync/recovery/moveTracker";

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
