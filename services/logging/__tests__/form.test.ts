import {
  loadTracker,
  log,
  templateTracker,
  testContext,
  valuesOf,
} from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { blankEntry, openEntry, saveEdits } from "@/services/logging/edits";
import { saveEntry } from "@/services/logging/entries";
import { entryOf, formOf, formProblems, repeatOf } from "@/services/logging/form";
import {
  resumedForm,
  withEnd,
  withInputs,
  withPausesCounted,
  withStart,
} from "@/services/logging/span";
import { sourcesFor, suggestionsFor, valuesFromSuggestion } from "@/services/logging/suggestions";
import { pauseTimer, runTimerOn, startTimer, stopTimer } from "@/services/timers/timers";
import { fieldByKey } from "@/services/trackers/fields";
import { updateTracker } from "@/services/trackers/trackers";
import { HOUR, MINUTE, momentAt } from "@/utils/time";

let ctx;
let baby;
const fieldOf = (key) => fieldByKey(baby.fields, key);

function editor(opened, isNew = false) {
  const rules = { fields: baby.fields, opened, isNew, mark: "." };
  const form = formOf(rules);
  const type = (byKey) => {
    const inputs = Object.entries(byKey).map(([key, input]) => [fieldOf(key).id, input]);
    Object.assign(form, withInputs(rules, form, Object.fromEntries(inputs)));
  };
  const setStart = (iso) => Object.assign(form, withStart(rules, form, momentAt(Date.parse(iso))));
  const setEnd = (iso, isTimeOnly) =>
    Object.assign(form, withEnd(rules, form, Date.parse(iso), isTimeOnly));
  const save = () => saveEdits(ctx, baby.id, opened, entryOf(rules, form));
  return {
    rules,
    form,
    type,
    setStart,
    setEnd,
    save,
    problems: () => formProblems(rules, form, ctx.now()),
  };
}
const editorFor = async ({ id }) =>
  editor((await ctx.db.read((session) => openEntry(session, baby.id, id))).opened);
const newEditor = () => editor(blankEntry(ctx.newId(), ctx.now(), {}), true);

beforeEach(async () => {
  ctx = await testContext();
  baby = await templateTracker(ctx, "baby", { system: "us", currency: "$" });
});

test("a number is stored in the base unit and reads back as typed", async () => {
  const { type, save } = newEditor();
  type({ type: "bottle", amount: "4,5" });
  const saved = await save();
  expect(saved.values[fieldOf("amount").id]).toBeCloseTo(133.08, 2);
  expect((await editorFor(saved)).form.inputs[fieldOf("amount").id]).toBe("4.5");
});

test("a number from another unit is shown rounded, and kept exactly unless retyped", async () => {
  const values = { ...valuesOf(baby, { type: "bottle" }), [fieldOf("amount").id]: 60 };
  const { form, save } = await editorFor(await saveEntry(ctx, baby.id, { values }));
  expect(form.inputs[fieldOf("amount").id]).toBe("2.03");
  form.note = "hungry";
  expect(await save()).toMatchObject({ values, note: "hungry" });
});

test("what was typed under another kind is neither checked nor saved", async () => {
  const { type, save, problems } = newEditor();
  type({ type: "bottle", amount: "lots" });
  expect(problems()).toEqual([{ path: `inputs.${fieldOf("amount").id}`, code: "notANumber" }]);
  type({ type: "sleep", milk: "formula", duration: ["1,5", "", "30"] });
  expect(problems()).toEqual([]);
  expect((await save()).values).toEqual(valuesOf(baby, { type: "sleep", duration: 5430 }));
});

test("a double tap on Save makes one entry", async () => {
  const { type, save } = newEditor();
  type({ type: "diaper", diaper: "wet" });
  await Promise.all([save(), save()]);
  expect(await ctx.db.read((session) => listEntries(session, baby))).toHaveLength(1);
});

test("a change that arrives while the editor is open survives its Save", async () => {
  const entry = await log(ctx, baby, { type: "bottle", amount: 3 });
  const { form, save } = await editorFor(entry);
  const values = valuesOf(baby, { type: "bottle", amount: 4 });
  await saveEntry(ctx, baby.id, { id: entry.id, values });
  form.note = "mine";
  expect(await save()).toMatchObject({ values, note: "mine" });
});

test("an old entry can be edited after its fields changed, also in an archived one", async () => {
  const entry = await log(ctx, baby, { type: "bottle", amount: 9 });
  const pear = await log(ctx, baby, { type: "solids", food: "Pear" });
  const foodId = fieldOf("food").id;
  const changes = {
    amount: { max: 100, unit: "ml" },
    milk: { required: true },
    food: { archived: true },
  };
  const fields = baby.fields.map((field) => ({ ...field, ...changes[field.key] }));
  await updateTracker(ctx, baby.id, { ...baby, fields });
  baby = await loadTracker(ctx, baby.id);

  const { form, type, save, problems } = await editorFor(entry);
  form.note = "later";
  expect(await save()).toMatchObject({ values: entry.values, note: "later" });
  type({ amount: "101" });
  expect(problems()).toMatchObject([{ code: "outOfRange" }]);

  const archived = await editorFor(pear);
  archived.form.inputs[foodId] = "Plum";
  expect((await archived.save()).values[foodId]).toBe("Plum");
});

test("Log again makes a new entry of what was typed, and leaves the old one", async () => {
  const old = await log(ctx, baby, { type: "bottle", amount: 3 }, "2025-03-01T09:00+01:00", {
    note: "old",
  });
  const { rules, form, type } = await editorFor(old);
  type({ amount: "4" });
  await saveEdits(ctx, baby.id, rules.opened, repeatOf(rules, form, "new", ctx.now()));
  expect(await ctx.db.read((session) => listEntries(session, baby))).toMatchObject([
    { id: "new", occurredAt: ctx.now(), note: "", values: valuesOf(baby, { amount: 4 }) },
    old,
  ]);
});

test("a draft of the first release resumes with its start and duration", () => {
  const { rules, form } = newEditor();
  const inputs = {
    ...form.inputs,
    [fieldOf("type").id]: "sleep",
    [fieldOf("duration").id]: ["2", "", ""],
  };
  const moment = momentAt(ctx.now() - 5 * HOUR);
  const draft = { inputs, moment, isStartSet: true, end: null, note: "half", photos: [] };
  expect(entryOf(rules, resumedForm(rules, draft))).toMatchObject({
    ...moment,
    endedAt: ctx.now() - 3 * HOUR,
    note: "half",
  });
});

test("an earlier medicine is offered once, and brings its dose along", () => {
  const dose = (medicine, amount) =>
    valuesOf(baby, { type: "medicine", medicine, dose: amount, doseUnit: "ml" });
  const recent = [dose("Ibuprofen", 5), dose("ibuprofen ", 2), dose("Vitamin D", 1)];
  const medicine = fieldOf("medicine");
  expect(suggestionsFor(medicine, recent).map(({ value }) => value)).toEqual([
    "Ibuprofen",
    "Vitamin D",
  ]);
  const [match] = suggestionsFor(medicine, recent, "vit");
  const current = valuesOf(baby, { type: "medicine" });
  expect(valuesFromSuggestion(baby.fields, medicine, match, current)).toEqual(
    valuesOf(baby, { medicine: "Vitamin D", dose: 1, doseUnit: "ml" }),
  );
});

test.each([
  ["vitamin d ", [1]],
  ["Paracetamol", []],
  ["", []],
])("the last dose offered for %j is that medicine's own", (name, doses) => {
  const entry = (medicine, dose) => valuesOf(baby, { type: "medicine", medicine, dose });
  const recent = [entry("Ibuprofen", 5), entry("Vitamin D", 1)];
  const current = valuesOf(baby, { type: "medicine", medicine: name });
  const sources = sourcesFor(baby.fields, fieldOf("dose"), recent, current);
  expect(suggestionsFor(fieldOf("dose"), sources).map(({ value }) => value)).toEqual(doses);
});

describe("start, end and duration", () => {
  const hoursOf = ({ values }) => values[fieldOf("duration").id] / 3600;

  test("22:00 to 06:00 over the night when the clocks go back is 9 hours, typed in any order", async () => {
    const { type, setStart, setEnd, save, problems } = newEditor();
    type({ type: "sleep" });
    setEnd("2024-10-27T06:00+01:00");
    expect(problems()).toEqual([{ path: "end", code: "endBeforeStart" }]);
    setStart("2024-10-26T22:00+02:00");
    const saved = await save();
    expect([hoursOf(saved), saved.endedAt]).toEqual([9, Date.parse("2024-10-27T06:00+01:00")]);
  });

  test("a duration typed with no time ends now", async () => {
    const { type, save } = newEditor();
    type({ type: "sleep", duration: ["1", "", ""] });
    type({ duration: ["2", "", ""] });
    expect(await save()).toMatchObject({ occurredAt: ctx.now() - 2 * HOUR, endedAt: ctx.now() });
  });

  test("a stored entry keeps its end when it starts earlier, and moves whole to another day", async () => {
    const nap = await log(ctx, baby, { type: "sleep", duration: 3600 }, "2025-03-10T09:00+01:00");
    const earlier = await editorFor(nap);
    earlier.setStart("2025-03-10T08:00+01:00");
    expect(await earlier.save()).toMatchObject({ endedAt: nap.endedAt });
    const moved = await editorFor(nap);
    moved.setStart("2025-03-08T08:00+01:00");
    expect(hoursOf(await moved.save())).toBe(2);
  });

  test("End's time and Start's date give one result in either order", async () => {
    const nap = await log(ctx, baby, { type: "sleep", duration: 3600 }, "2025-03-10T09:00+01:00");
    const [endFirst, startFirst] = [await editorFor(nap), await editorFor(nap)];
    endFirst.setEnd("2025-03-10T10:30+01:00", true);
    endFirst.setStart("2025-03-08T09:00+01:00");
    startFirst.setStart("2025-03-08T09:00+01:00");
    startFirst.setEnd("2025-03-08T10:30+01:00", true);
    const ends = [endFirst.form.end, startFirst.form.end];
    expect(ends).toEqual(Array(2).fill(Date.parse("2025-03-08T10:30+01:00")));
  });

  test("a start after the end is refused, and leaves no trace once it is set back", async () => {
    const nap = await log(
      ctx,
      baby,
      { type: "sleep", duration: 3601 },
      "2025-03-10T09:00:41+01:00",
    );
    const { setStart, problems, save } = await editorFor(nap);
    setStart("2025-03-10T11:00+01:00");
    expect(problems()).toEqual([{ path: "end", code: "endBeforeStart" }]);
    setStart("2025-03-10T09:00+01:00");
    expect(await save()).toEqual(nap);
  });

  /** From 12:00, by minutes: runs, pauses and runs. */
  async function timedSleep(first, pause, second) {
    const timer = await startTimer(ctx, baby.id, valuesOf(baby, { type: "sleep" }));
    ctx.clock.advance(first * MINUTE);
    await pauseTimer(ctx, timer);
    ctx.clock.advance(pause * MINUTE);
    await runTimerOn(ctx, timer, timer.fieldId);
    ctx.clock.advance(second * MINUTE);
    return stopTimer(ctx, timer);
  }

  test.each([
    [10, 10, 10],
    [5, 15, 5],
  ])(
    "%i min, a pause of 30 and %i min, ended after 25, last %i min",
    async (first, second, timed) => {
      const { setEnd, save } = await editorFor(await timedSleep(first, 30, second));
      setEnd("2025-03-10T12:25+01:00");
      const saved = await save();
      expect([hoursOf(saved), saved.pauses]).toEqual([
        timed / 60,
        [{ from: timed * 60, to: 1500 }],
      ]);
    },
  );

  test("a pause stays when a duration is typed, and can be counted after all", async () => {
    const sleep = await timedSleep(10, 30, 10);
    const typed = await editorFor(sleep);
    typed.type({ duration: ["", "25", ""] });
    expect(typed.form.end).toBe(sleep.endedAt + 5 * MINUTE);
    const { rules, form } = await editorFor(sleep);
    const counted = entryOf(rules, withPausesCounted(rules, form, true));
    expect([hoursOf(counted), counted.pauses, counted.endedAt]).toEqual([
      50 / 60,
      null,
      sleep.endedAt,
    ]);
  });
});
