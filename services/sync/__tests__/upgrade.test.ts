import { log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { findRow } from "@/db/records";
import { entries, fields } from "@/db/schema/records";
import { findTrackerRow } from "@/db/trackers";
import { openNodeDriver } from "@/scripts/nodeDriver";

/** A device whose rows hold `extra`, as an earlier release leaves them, before its next launch. */
async function deviceWithExtra(extraByTable) {
  const driver = openNodeDriver();
  const ctx = await testContext({ driver });
  const tracker = await templateTracker(ctx, "baby");
  const entry = await log(ctx, tracker, { type: "bottle", amount: 90 });
  for (const [table, extra] of Object.entries(extraByTable)) {
    await driver.query(`update ${table} set dirty = 0, extra = ?`, [JSON.stringify(extra)]);
  }
  const read = () =>
    ctx.db.read(async (session) => ({
      tracker: await findTrackerRow(session, tracker.id),
      field: await findRow(session, fields, tracker.id, tracker.fields[0].id),
      entry: await findRow(session, entries, tracker.id, entry.id),
    }));
  const launch = () => testContext({ driver });
  const update = () =>
    driver.query("delete from settings where key = 'upgradedFormat'", []).then(launch);
  return { read, launch, update };
}

test("after an update, properties that it knows move to their columns, and nothing is queued", async () => {
  const pauses = [{ from: 60, to: 90 }];
  const kept = { editedBy: ["device", "user"], weather: "rain" };
  const { read, update } = await deviceWithExtra({
    trackers: { details: { plate: "B 123" } },
    fields: { money: true },
    entries: { pauses, plannedFor: 1_741_600_000_000, ...kept },
  });
  const before = await read();
  await update();
  expect(await read()).toEqual({
    tracker: { ...before.tracker, details: { plate: "B 123" }, extra: null },
    field: { ...before.field, money: true, extra: null },
    entry: { ...before.entry, pauses, plannedFor: 1_741_600_000_000, extra: kept },
  });
});

test("a value of the wrong shape, or of a form that is still unknown, stays in extra", async () => {
  const { read, update } = await deviceWithExtra({
    trackers: { goals: "many" },
    entries: { pauses: [{ from: "noon" }], values: { place: { lat: 1 } } },
  });
  const before = await read();
  await update();
  expect(await read()).toEqual(before);
});

test("an ordinary launch does not look at the rows", async () => {
  const { read, launch } = await deviceWithExtra({ fields: { money: true } });
  await launch();
  expect((await read()).field.extra).toEqual({ money: true });
});
