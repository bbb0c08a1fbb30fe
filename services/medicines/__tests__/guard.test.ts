import { loadTracker, log, templateTracker, valuesOf } from "@/__tests__/helpers/testContext";
import { testWorld } from "@/__tests__/helpers/testWorld";
import { deleteEntry } from "@/services/logging/trash";
import { clashKey, listClashes } from "@/services/medicines/clashes";
import { checkDose } from "@/services/medicines/guard";
import {
  asNeeded,
  daily,
  every,
  interval,
  march,
  medicine,
  setTimes,
} from "@/services/schedules/__tests__/helpers";
import { noteAnswers } from "@/services/schedules/answers";
import { saveSchedule } from "@/services/schedules/save";
import { HOUR, MINUTE } from "@/utils/time";

const MONDAYS = setTimes(["08:00"], { days: { kind: "weekdays", weekdays: [1] } });

test.each([
  ["with no schedule, a minute later", [], ["10T08:00"], "10T08:01", ["repeat"]],
  ["with no schedule, hours later", [], ["10T08:00"], "10T12:00", []],
  ["a minute within the least gap", [asNeeded(6)], ["10T08:00"], "10T13:59", ["tooSoon"]],
  ["back-dated to just before another", [asNeeded(6)], ["10T12:00"], "10T09:00", ["tooSoon"]],
  ["over the limit", [asNeeded(4, 2)], ["10T08:00", "10T14:00"], "11T07:59", ["overLimit"]],
  ["once the first is a day old", [asNeeded(4, 2)], ["10T08:00", "10T14:00"], "11T08:00", []],
  [
    "back-dated into a full day",
    [asNeeded(4, 2)],
    ["10T14:00", "10T20:00"],
    "10T08:00",
    ["overLimit"],
  ],
  ["against both limits", [asNeeded(4, 1)], ["10T08:00"], "10T09:00", ["overLimit", "tooSoon"]],
  [
    "before its owner has decided",
    [{ type: "interval", hours: 6 }],
    ["10T08:00"],
    "10T13:27",
    ["tooSoon"],
  ],
  ["half-way through an interval", [every(8)], ["10T08:00"], "10T12:00", ["tooSoon"]],
  ["when its button shows", [every(8)], ["10T08:00"], "10T15:30", []],
  ["on time in a short interval", [every(0.5)], ["10T08:00"], "10T08:30", []],
  ["a day early in a week", [interval(1, "weeks")], ["10T08:00"], "16T08:00", ["tooSoon"]],
  [
    "for a set time that is taken",
    [daily("08:00", "20:00")],
    ["10T08:00"],
    "10T12:00",
    ["alreadyTaken"],
  ],
  ["for the next set time", [daily("08:00", "20:00")], ["10T08:00"], "10T19:00", []],
  ["on set times an hour apart", [daily("08:00", "09:00")], ["10T08:00"], "10T09:00", []],
  ["soon after a late one", [daily("08:00", "20:00")], ["10T16:30"], "10T17:30", ["repeat"]],
  ["on the day after a weekly one", [MONDAYS], ["10T08:00"], "11T08:00", ["alreadyTaken"]],
  ["as needed between set times", [daily("08:00"), asNeeded(4)], ["10T08:00"], "10T13:00", []],
])("a dose %s", async (_when, rules, earlier, time, reasons) => {
  const me = await medicine("10T07:00", ...rules);
  for (const at of earlier) await me.give(at, { medicine: " syrup" });
  const { conflicts } = await me.check(time);
  expect(conflicts.map(({ reason }) => reason)).toEqual(reasons);
});

test("it names the nearest dose, and neither a skip nor another medicine", async () => {
  const me = await medicine("10T07:00", asNeeded(6));
  await me.give("10T07:00");
  const { id } = await me.give("10T08:00");
  await me.give("10T08:30", {}, { skipped: true });
  await me.give("10T08:40", { medicine: "Syrup forte" });
  expect(await me.check("10T09:00")).toMatchObject({
    name: "Syrup",
    conflicts: [{ other: { id } }],
  });
  expect(await me.check("10T09:00", { skipped: true })).toBeNull();
  expect(await me.check("10T09:00", { values: valuesOf(me.tracker, { type: "mood" }) })).toBeNull();
});

test("an edit is asked about only if it moves the dose or makes it this medicine", async () => {
  const me = await medicine("10T07:00", asNeeded(6));
  await me.give("10T08:00");
  const { id } = await me.give("10T09:00");
  const other = await me.give("10T10:00", { medicine: "Drops" });
  expect(await me.check("10T09:00", { id })).toBeNull();
  expect((await me.check("10T08:30", { id })).conflicts).toHaveLength(1);
  expect((await me.check("10T14:00", { id })).conflicts).toEqual([]);
  expect((await me.check("10T10:00", { id: other.id })).conflicts).toHaveLength(1);
});

test("as-needed limits guard entries that are no template's medicine", async () => {
  const me = await medicine("10T07:00");
  await me.add({ type: "water" }, asNeeded(2));
  const { values } = await log(me.ctx, me.tracker, { type: "water", water: 100 });
  expect(await me.check("10T08:00", { values })).toMatchObject({
    name: "Water",
    conflicts: [{ reason: "tooSoon" }],
  });
});

describe("two people", () => {
  const SYRUP = { type: "medicine", medicine: "Syrup" };

  async function parents(rule) {
    const world = testWorld();
    const [ann, bob] = [await world.person("ann"), await world.person("bob")];
    const baby = await templateTracker(ann.ctx, "baby");
    const match = Object.entries(valuesOf(baby, SYRUP)).map(([fieldId, one]) => ({
      fieldId,
      anyOf: [one],
    }));
    await saveSchedule(ann.ctx, baby.id, { id: "s", label: "", match, values: {}, rule });
    await world.share(ann, baby.id, bob);
    async function clashesOn({ ctx }) {
      const tracker = await loadTracker(ctx, baby.id);
      return ctx.db.read((session) => listClashes(session, tracker));
    }
    const give = ({ ctx }, rest = {}) => log(ctx, baby, SYRUP, undefined, rest);
    return { world, ann, bob, baby, clashesOn, give };
  }

  test("are both told of doses that clash after a sync, until each dismisses it or one is deleted", async () => {
    const { world, ann, bob, baby, clashesOn, give } = await parents(asNeeded(6));
    const first = await give(ann);
    world.clock.advance(40 * MINUTE);
    const second = await give(bob);
    expect(await clashesOn(bob)).toEqual([]);
    await world.sync(ann, bob, ann);
    const clash = {
      dose: { id: second.id },
      conflicts: [{ reason: "tooSoon", other: { id: first.id } }],
    };
    for (const one of [ann, bob]) expect(await clashesOn(one)).toMatchObject([clash]);

    await noteAnswers(ann.ctx, [(await clashesOn(ann))[0].key]);
    expect([await clashesOn(ann), await clashesOn(bob)]).toMatchObject([[], [clash]]);
    await deleteEntry(bob.ctx, baby.id, second.id);
    expect(await clashesOn(bob)).toEqual([]);
  });

  test("who both take the same overdue dose, hours apart, settle only that one and are told", async () => {
    const { world, ann, bob, clashesOn, give } = await parents(daily("13:00", "23:00"));
    const plannedFor = Date.parse(march("10T13:00Z"));
    world.clock.set(march("10T13:00"));
    await give(ann, { plannedFor });
    world.clock.advance(6 * HOUR);
    await give(bob, { plannedFor });
    await world.sync(ann, bob, ann);
    expect(await clashesOn(ann)).toMatchObject([
      { conflicts: [{ reason: "alreadyTaken", wall: plannedFor }] },
    ]);
  });

  test("the one who was asked and logged anyway is not told again", async () => {
    const { world, ann, bob, baby, clashesOn, give } = await parents(asNeeded(6));
    await give(ann);
    await world.sync(ann, bob);
    world.clock.advance(HOUR);
    const draft = { values: valuesOf(baby, SYRUP), occurredAt: world.clock.now() };
    const { conflicts } = await bob.ctx.db.read((session) => checkDose(session, baby.id, draft));
    expect(conflicts).toMatchObject([{ other: { loggedBy: ann.userId } }]);
    await noteAnswers(bob.ctx, [clashKey(draft, conflicts[0])]);
    await give(bob);
    await world.sync(bob, ann);
    expect([await clashesOn(ann), await clashesOn(bob)]).toMatchObject([[{ name: "Syrup" }], []]);
  });
});
