import { log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { putRows, selectRows } from "@/db/rows";
import { entries } from "@/db/schema/records";

test("a batch is stored in order and as given, even if only its last row differs in a column", async () => {
  const ctx = await testContext();
  const baby = await templateTracker(ctx, "baby");
  const first = await log(ctx, baby, { type: "diaper", diaper: "wet" });
  const alike = [first, ...Array.from({ length: 310 }, () => ({ ...first, id: ctx.newId() }))];
  const id = ctx.newId();
  for (const change of [
    {},
    { note: "1.0" },
    { photoIds: ["a"] },
    { pauses: [] },
    { dirty: false },
  ]) {
    const rows = [...alike, { ...first, id, ...change }];
    await ctx.db.write((tx) => putRows(tx, entries, rows));
    expect(await ctx.db.read((session) => selectRows(session, entries, "order by rowid"))).toEqual(
      rows,
    );
  }
});
