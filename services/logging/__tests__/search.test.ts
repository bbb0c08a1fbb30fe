import { log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { customTracker, field, wording } from "@/services/logging/__tests__/support";
import { saveEntry } from "@/services/logging/entries";
import { searchCondition } from "@/services/logging/search";
import { toBase } from "@/services/trackers/units";

const search = (ctx, tracker, text) =>
  ctx.db.read((session) =>
    listEntries(session, tracker, { also: searchCondition(wording, tracker.fields, text) }),
  );

test.each([
  ["müde", ["diaper"]],
  ["WET", ["diaper"]],
  ["carrot", ["solids"]],
  ['"mash"', ["solids"]],
  ["formula 100%", ["bottle"]],
  ["formula müde", []],
  ["*", []],
  ["[a-z]", []],
  ["' or 1=1 --", []],
  ["breastMilk", []],
])("searching for %s finds %j", async (text, kinds) => {
  const ctx = await testContext();
  const baby = await templateTracker(ctx, "baby");
  await log(ctx, baby, { type: "diaper", diaper: "wet" }, undefined, { note: "Sehr MÜDE" });
  await log(ctx, baby, { type: "solids", food: 'Carrot "mash"' });
  await log(ctx, baby, { type: "bottle", amount: 9, milk: "formula" }, undefined, { note: "100%" });
  await log(ctx, baby, { type: "bottle", amount: 9, milk: "breastMilk" });
  const found = await search(ctx, baby, text);
  expect(found.map(({ kind }) => kind)).toEqual(kinds);
});

test.each([
  ["cafe", ["a"]],
  ["CAFÉ", ["a"]],
  ["crème", ["b"]],
  ["decaf", ["b", "a"]],
  ["decaf no", ["b"]],
  ["12,300", ["a"]],
  ["12300 mi", ["a"]],
  ["$4.50", ["b"]],
  ["45", []],
  ["good", ["a"]],
  ["25 min", ["b"]],
  ["26", []],
  ["7 lb 9 oz", ["a"]],
])("searching for %s finds the rows that show it", async (text, ids) => {
  const ctx = await testContext();
  const tracker = await customTracker(ctx, [
    field("Place", "text"),
    field("Decaf", "boolean"),
    field("Far", "number", { unit: "mi" }),
    field("Price", "number", { unit: "$" }),
    field("Taste", "rating", { faces: true }),
    field("Weight", "number", { key: "weight", unit: "lb" }),
    field("Stay", "duration"),
  ]);
  const a = {
    Place: "Café",
    Decaf: true,
    Far: toBase(12300, "mi"),
    Taste: 4,
    Weight: toBase(121, "oz"),
  };
  const b = { Place: "Creme", Decaf: false, Price: 4.5, Taste: 2, Stay: 5100 };
  for (const [id, values] of Object.entries({ a, b })) {
    await saveEntry(ctx, tracker.id, { id, values });
  }
  expect((await search(ctx, tracker, text)).map(({ id }) => id)).toEqual(ids);
});
