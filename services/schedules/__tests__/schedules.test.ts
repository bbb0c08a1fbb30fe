import * as v from "valibot";
import { loadTracker, log, METRIC, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { scheduleSchema } from "@/constants/scheduleSchema";
import { listTrackers } from "@/db/trackers";
import { seedDemo } from "@/dev/demo/seed";
import { saveEntry } from "@/services/logging/entries";
import { medicineSummaries } from "@/services/medicines/summaries";
import { daily, every, scheduling } from "@/services/schedules/__tests__/helpers";
import { dueOnHome, listDue } from "@/services/schedules/due";
import { deleteSchedule, saveSchedule } from "@/services/schedules/save";
import { createTracker } from "@/services/trackers/trackers";
import { HOUR } from "@/utils/time";

const NOON = "2025-03-10T12:00";
const IRON = { type: "medication", medicine: "Iron" };
const setColumn = ({ ctx }, column, value) =>
  ctx.db.write((tx) => tx.query(`update trackers set ${column} = ?`, [value]));

describe("when the tracker changes", () => {
  test("an archived field pauses its schedule until it is restored", async () => {
    const me = await scheduling("me", NOON);
    await me.add(IRON, every(8));
    await me.tap();
    await me.changeField("medicine", { archived: true });
    expect(await me.dueAt()).toBeUndefined();
    await me.changeField("medicine", { archived: false });
    expect((await me.statusAt()).dueAt).toBe(Date.parse("2025-03-10T20:00"));
  });

  test("an archived dose is no longer logged", async () => {
    const me = await scheduling("me", NOON);
    await me.add(IRON, every(8), { dose: 1 });
    await me.tap();
    await me.changeField("dose", { archived: true });
    expect((await me.dueAt()).values).toEqual(valuesOf(me.tracker, IRON));
  });

  test("a removed option still counts in history and is not logged again", async () => {
    const baby = await scheduling("baby", NOON);
    await baby.add({ type: "diaper", diaper: ["wet", "mixed"] }, every(3));
    await log(baby.ctx, baby.tracker, { type: "diaper", diaper: "wet" });
    await baby.changeField("diaper", { options: ["mixed", "dry"] });
    const { status, values } = await baby.dueAt();
    expect(status.dueAt).toBe(Date.parse("2025-03-10T15:00"));
    expect(values[baby.idOf("diaper")]).toBe("mixed");
    await baby.changeField("diaper", { options: ["dry"] });
    expect(await baby.dueAt()).toBeUndefined();
  });

  test("a renamed option renames its schedule", async () => {
    const me = await scheduling("me", NOON);
    await me.add({ type: "mood", feelings: "calm" }, every(8));
    await me.changeField("feelings", { options: ["calm"], optionLabels: { calm: "At ease" } });
    expect((await me.dueAt()).name).toBe("At ease");
  });
});

describe("saving", () => {
  test.each([
    [IRON, every(0), "amount", "outOfRange"],
    [IRON, every(Number.NaN), "amount", "notANumber"],
    [IRON, daily(), "times", "outOfRange"],
    [IRON, daily("08:00", "08:00"), "times", "duplicateTime"],
    [{ type: "nonsense" }, every(8), "match", "invalid"],
  ])("%j with %j is refused", async (match, rule, path, code) => {
    const me = await scheduling("me", NOON);
    await expect(me.add(match, rule)).rejects.toMatchObject({ problems: [{ path, code }] });
    expect((await me.load()).schedules).toEqual([]);
  });

  test.each(["editor", "viewer"])("an %s cannot change schedules", async (role) => {
    const me = await scheduling("me", NOON);
    await me.add(IRON, every(8), {}, "iron");
    await setColumn(me, "role", role);
    await expect(me.add(IRON, every(4))).rejects.toThrow("ownerOnly");
    await expect(deleteSchedule(me.ctx, me.tracker.id, "iron")).rejects.toThrow("ownerOnly");
  });

  test("a new dose or time leaves the dose that is overdue as it was", async () => {
    const me = await scheduling("me", "2025-03-10T07:00");
    await me.add(IRON, daily("08:00"), { dose: 1 }, "iron");
    me.ctx.clock.set(NOON);
    await me.add(IRON, daily("08:00"), { dose: 2 }, "iron");
    expect((await me.statusAt()).state).toBe("overdue");
    await me.add(IRON, daily("09:00"), { dose: 2 }, "iron");
    expect(await me.statusAt()).toEqual({
      state: "overdue",
      dueAt: Date.parse("2025-03-10T08:00"),
    });
    await me.tap();
    expect((await me.statusAt()).dueAt).toBe(Date.parse("2025-03-11T09:00"));
    expect((await me.load()).schedules).toHaveLength(1);
  });

  test("what a later release wrote passes the check, is not shown, and survives an edit", async () => {
    const common = { label: "", match: [], values: {}, since: 0, ring: true };
    const later = [
      { ...common, id: "moon", rule: { type: "lunar", phase: 2 } },
      { ...common, id: "iron", rule: { ...every(8), quietAtNight: true } },
    ];
    expect(v.parse(v.array(scheduleSchema), later)).toEqual(later);
    expect(v.is(scheduleSchema, { ...later[0], rule: every("8") })).toBe(false);

    const me = await scheduling("me", NOON);
    await setColumn(me, "schedules", JSON.stringify(later));
    await me.add(IRON, every(6), {}, "iron");
    expect((await me.dueAt()).name).toBe("Iron");
    const edited = { ring: true, rule: { hours: 6, quietAtNight: true } };
    expect((await me.load()).schedules).toMatchObject([later[0], edited]);
  });
});

test("the largest schedule that passes the check can still be worked out", async () => {
  const me = await scheduling("me", NOON);
  const criterion = { fieldId: me.idOf("medicine"), anyOf: Array(80).fill("a ".repeat(4000)) };
  const match = Array(10).fill(criterion);
  const largest = { id: "s", label: "", match, values: {}, rule: every(8), since: 0 };
  expect(v.is(scheduleSchema, largest)).toBe(true);
  expect(v.is(scheduleSchema, { ...largest, match: [...match, criterion] })).toBe(false);
  await log(me.ctx, me.tracker, IRON);
  await setColumn(me, "schedules", JSON.stringify([largest]));
  expect(await me.readAt(NOON, listDue)).toEqual([]);
});

test("on a custom tracker with no kinds, any entry can count", async () => {
  const ctx = await testContext();
  const fields = [{ ...FIELD_DEFAULTS, id: "cups", label: "Cups", type: "number" }];
  const looks = { name: "Fern", icon: "sprout", color: "#3B8A6B", dayStartHour: 0 };
  const id = await createTracker(ctx, { ...looks, templateKey: "none", fields });
  await saveSchedule(ctx, id, { id: "s", label: "", match: [], values: {}, rule: every(72) });
  await saveEntry(ctx, id, { values: { cups: 2 } });
  const tracker = await loadTracker(ctx, id);
  const [item] = await ctx.db.read((session) => listDue(session, tracker));
  expect(item).toMatchObject({ name: "Fern", status: { dueAt: ctx.now() + 72 * HOUR } });
});

test("with many schedules, Home shows what is due and keeps a row that was just done", async () => {
  const me = await scheduling("me", "2025-03-10T07:00");
  const times = { A: "08:00", B: "08:00", C: "20:00", D: "21:00" };
  for (const medicine in times) await me.add({ ...IRON, medicine }, daily(times[medicine]));
  const namesAt = async (time) =>
    dueOnHome(await me.readAt(time, listDue), me.ctx.now()).map(({ name }) => name);
  await me.tap("2025-03-10T08:00");
  expect(await namesAt("2025-03-10T08:01")).toEqual(["A", "B"]);
  expect(await namesAt("2025-03-10T08:30")).toEqual(["B"]);
});

test("every search of entries seeks a span of time in an index, and by kind where there is one", async () => {
  const ctx = await testContext();
  await seedDemo(ctx, { language: "en", region: METRIC });
  const plans = new Set();
  for (const tracker of await ctx.db.read(listTrackers)) {
    await ctx.db.read(async (session) => {
      const query = async (sql, params) => {
        const steps = await session.query(`explain query plan ${sql}`, params);
        const searches = steps
          .map((step) => step[3])
          .filter((step) => / entries /.test(`${step} `));
        if (!sql.includes("from timers")) for (const step of searches) plans.add(step);
        return session.query(sql, params);
      };
      await listDue({ ...session, query }, tracker);
      await medicineSummaries({ ...session, query }, tracker);
    });
  }
  expect([...plans].sort()).toEqual([
    "SEARCH entries USING INDEX entries_by_kind (trackerId=? AND kind=? AND occurredAt>? AND occurredAt<?)",
    "SEARCH entries USING INDEX entries_by_time (trackerId=? AND occurredAt>? AND occurredAt<?)",
  ]);
});
