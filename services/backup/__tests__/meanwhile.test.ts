// What can happen between the slices in which a restore applies its entries.
import { testContext } from "@/__tests__/helpers/testContext";
import { hasStaging } from "@/db/backup/staging";
import { countEntries } from "@/db/entries";
import { findTrackerRow, listTrackers } from "@/db/trackers";
import { openNodeDriver } from "@/scripts/nodeDriver";
import { runHousekeeping } from "@/services/housekeeping";
import { emptyTracker } from "@/services/logging/trackerTrash";
import { moveTracker } from "@/services/sync/recovery/moveTracker";
import { backUp, filledDevice, restore } from "./support";

let file;
let lastId;
beforeAll(async () => {
  file = await backUp((await filledDevice(300)).ctx);
  lastId = file.manifest.trackers[2].id;
});

const countAll = async ({ query }) => (await query("select count(*) from entries", []))[0][0];

/** Restores, with `work` as the next transaction after the first slice. */
async function restoreAround(work) {
  const ctx = await testContext();
  let working;
  const onCommit = () => {
    working = ctx.db.write(work);
  };
  const restored = await restore(ctx, file, { onCommit });
  return { ctx, restored, meanwhile: await working };
}

test("a save does not wait for all of the entries", async () => {
  const { restored, meanwhile } = await restoreAround(countAll);
  expect([meanwhile, restored.entry]).toEqual([250, 901]);
});

test("entries follow a tracker that gets a new id", async () => {
  const { ctx } = await restoreAround(async (tx) =>
    moveTracker(tx, await findTrackerRow(tx, lastId), tx.newId()),
  );
  const moved = (await ctx.db.read(listTrackers))[2];
  expect(moved.id).not.toBe(lastId);
  expect(await ctx.db.read((session) => countEntries(session, moved, {}))).toBe(300);
});

test("a tracker that is erased gets no more entries", async () => {
  const { ctx } = await restoreAround(async (tx) => {
    await tx.query("update trackers set deleted = 1 where id = ?", [lastId]);
    await emptyTracker(tx, lastId);
  });
  expect([await ctx.db.read(countAll), await ctx.db.read(hasStaging)]).toEqual([601, false]);
});

test("after a fault of the storage, the next launch brings the rest", async () => {
  const driver = openNodeDriver();
  const ctx = await testContext({ driver });
  const onCommit = () => void driver.exec("pragma query_only = on");
  await expect(restore(ctx, file, { onCommit })).rejects.toMatchObject({ code: "interrupted" });
  await driver.exec("pragma query_only = off");
  await runHousekeeping(ctx);
  expect([await ctx.db.read(countAll), await ctx.db.read(hasStaging)]).toEqual([901, false]);
});
