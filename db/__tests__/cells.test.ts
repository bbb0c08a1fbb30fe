import fc from "fast-check";
import { templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { putRows } from "@/db/rows";
import { fields } from "@/db/schema/records";
import { listFields } from "@/db/trackers";

test("any text and any number come back exactly as they were stored", async () => {
  const ctx = await testContext();
  const tracker = await templateTracker(ctx, "car");
  // SQLite keeps no sign on a zero.
  const bound = fc.option(fc.double({ noNaN: true }).map((value) => value + 0));
  const text = fc.oneof(fc.string({ unit: "binary" }), fc.json());
  const changes = fc.record({ label: text, unit: fc.option(text), min: bound, max: bound });
  const isKept = async (changed) => {
    const row = { ...tracker.fields[0], ...changed };
    await ctx.db.write((tx) => putRows(tx, fields, [row]));
    const [stored] = await ctx.db.read((session) => listFields(session, tracker.id));
    expect(stored).toEqual(row);
  };
  await fc.assert(fc.asyncProperty(changes, isKept), { seed: 7, numRuns: 500 });
});
