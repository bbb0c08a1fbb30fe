import { log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { isoToDay } from "@/utils/time";

const WET = { type: "diaper", diaper: "wet" };

test("pages hold every entry once, newest first, even when times tie", async () => {
  const ctx = await testContext();
  const baby = await templateTracker(ctx, "baby");
  const ids = [];
  for (const hour of [1, 2, 2, 2, 2, 3, 4]) {
    ids.unshift((await log(ctx, baby, WET, `2025-03-09T0${hour}:00Z`)).id);
  }
  const paged = [];
  for (let page = 0; page < 4; page++) {
    const after = paged.at(-1);
    paged.push(...(await ctx.db.read((s) => listEntries(s, baby, { limit: 2, after }))));
  }
  expect(paged.map(({ id }) => id)).toEqual(ids);
});

test("a date filter goes by each entry's own clock and the tracker's day start", async () => {
  const ctx = await testContext();
  const baby = await templateTracker(ctx, "baby");
  await log(ctx, baby, WET, "2025-01-15T00:30+11:00", { utcOffset: 660, note: "Sydney" });
  await log(ctx, baby, WET, "2025-01-15T23:30-10:00", { utcOffset: -600, note: "Honolulu" });
  await log(ctx, baby, WET, "2025-01-16T02:00+01:00", { note: "night" });
  const days = { from: isoToDay("2025-01-15"), to: isoToDay("2025-01-15") };
  const notes = async (dayStartHour) =>
    (await ctx.db.read((s) => listEntries(s, { ...baby, dayStartHour }, { days }))).map(
      ({ note }) => note,
    );
  expect(await notes(0)).toEqual(["Honolulu", "Sydney"]);
  expect(await notes(3)).toEqual(["Honolulu", "night"]);
});

test.each([
  [{}, "entries_by_time"],
  [{ days: { from: 1, to: 2 }, after: { id: "x", occurredAt: 1 } }, "entries_by_time"],
  [{ kind: "sleep" }, "entries_by_kind"],
  [{ kind: "sleep", days: { from: 1 } }, "entries_by_kind"],
])("history with %j walks an index and sorts nothing", async (filter, index) => {
  const ctx = await testContext();
  let plan = "";
  await ctx.db.read((session) => {
    const query = async (sql, params) => {
      plan = JSON.stringify(await session.query(`explain query plan ${sql}`, params));
      return session.query(sql, params);
    };
    return listEntries({ ...session, query }, { id: "t", dayStartHour: 0 }, filter);
  });
  expect(plan).toContain(index);
  expect(plan).not.toContain("TEMP B-TREE");
});
