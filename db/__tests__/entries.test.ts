import { log, templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { listEntries, SEARCHED_AT_ONCE, searchEntries } from "@/db/entries";
import { insertEntries } from "@/services/logging/entries";
import { loadHistoryPage } from "@/services/logging/historyPage";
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

describe("a search through more entries than one query tests", () => {
  const also = { sql: "note != ''", params: [] };

  /** Seven to an instant, so that a query ends among equals. Every third has a note. */
  async function longHistory() {
    const ctx = await testContext();
    const baby = await templateTracker(ctx, "baby");
    const values = valuesOf(baby, WET);
    const drafts = Array.from({ length: 2 * SEARCHED_AT_ONCE + 50 }, (_, index) => ({
      values,
      occurredAt: ctx.now() - Math.floor(index / 7),
      note: index % 3 ? "" : String(index),
    }));
    await ctx.db.write((tx) => insertEntries(tx, baby.id, drafts));
    return { ctx, baby };
  }

  test("finds what a single query does", async () => {
    const { ctx, baby } = await longHistory();
    const all = await ctx.db.read((s) => listEntries(s, baby, { also }));
    const notes = (rows) => rows.map(({ note }) => note);
    const search = (page) =>
      ctx.db.read((s) => searchEntries(s, baby, { also, ...page })).then(notes);
    expect(await search({ limit: 9999 })).toEqual(notes(all));
    expect(await search({ limit: 2000, after: all[9] })).toEqual(notes(all.slice(10, 2010)));
  });

  test("does not keep a save waiting", async () => {
    const { ctx, baby } = await longHistory();
    const query = { also: { sql: "note = 'none'", params: [] }, limit: 40 };
    const searching = ctx.db.read((s) => loadHistoryPage(s, baby, query)).then(() => "search");
    expect(await Promise.race([searching, log(ctx, baby, WET).then(() => "save")])).toBe("save");
    await searching;
  });
});
