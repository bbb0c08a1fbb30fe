import { jot, twoDevices } from "@/__tests__/helpers/syncScenes";
import { templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { KINDS } from "@/db/sync/queue";
import { findTrackerRow } from "@/db/trackers";
import { eraseTracker } from "@/services/logging/trackerTrash";
import { blankContent, contentOf, SHAPES } from "@/services/sync/records/shapes";
import { moveTracker } from "@/services/sync/recovery/moveTracker";
import { deleteTracker } from "@/services/trackers/trackers";

test.each(KINDS)("every synced property of a %s has a blank value", (kind) => {
  expect(Object.keys(blankContent(kind)).sort()).toEqual(Object.keys(SHAPES[kind].checks).sort());
});

test.each([
  [
    "moving",
    (ctx, id) =>
      ctx.db.write(async (tx) => moveTracker(tx, await findTrackerRow(tx, id), tx.newId())),
  ],
  ["erasing", (ctx, id) => deleteTracker(ctx, id).then(() => eraseTracker(ctx, id))],
])("%s a tracker leaves none of its content in the old row", async (_name, act) => {
  const ctx = await testContext();
  const { id } = await templateTracker(ctx, "car");
  await ctx.db.write((tx) =>
    tx.query(
      `update trackers set goals = '[]', details = '{"plate":"B 123"}', extra = '{"a":1}'`,
      [],
    ),
  );
  await act(ctx, id);
  const row = await ctx.db.read((session) => findTrackerRow(session, id));
  expect(contentOf("tracker", row)).toEqual(blankContent("tracker"));
  expect(row.extra).toBeNull();
});

test("a save and its sync run as many queries with 100 trackers as with one", async () => {
  const { a, baby } = await twoDevices();
  async function countQueries() {
    await a.sync();
    // The second run pulls the positions of trackers that the first has published.
    await a.sync();
    const query = jest.spyOn(a.ctx.db.driver, "query");
    await jot(a, baby, "counted");
    await a.sync();
    const count = query.mock.calls.length;
    query.mockRestore();
    return count;
  }
  const withOne = await countQueries();
  for (let made = 1; made < 100; made++) await templateTracker(a.ctx, "me");
  expect(withOne).toBeGreaterThan(10);
  expect(await countQueries()).toBe(withOne);
});
