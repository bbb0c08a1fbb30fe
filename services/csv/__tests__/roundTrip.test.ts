import fc from "fast-check";
import Papa from "papaparse";
import { loadTracker, log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { listEntries } from "@/db/entries";
import { csvFileName, entriesToCsv } from "@/services/csv/export";
import { withUse } from "@/services/csv/plan";
import { insertEntries, saveEntry } from "@/services/logging/entries";
import { toBase } from "@/services/trackers/units";
import { foldText } from "@/utils/text";
import { isoToDay } from "@/utils/time";
import { customTracker, exported, importText, shownEntries, US, withTemplate } from "./support";

const pieces = fc.constantFrom(
  ..."=+-@'\",;|\t\n\r aZ1é€😀",
  "\r\n",
  "[skipped]",
  ', "',
  "2024-01-05",
);
const text = fc.string({ unit: pieces, maxLength: 6 });
const label = fc
  .string({ unit: pieces, minLength: 1, maxLength: 3 })
  .map((name) => name.trim())
  .filter(Boolean);
const optionList = (name) =>
  fc.uniqueArray(name, { minLength: 3, maxLength: 3, selector: foldText });
const instant = fc.integer({ min: -1e12, max: 1.7e12 });
const number = fc
  .tuple(fc.integer({ min: -1e8, max: 1e8 }), fc.nat(9))
  .map(([digits, places]) => digits / 10 ** places);

const settingsOf = ({ label, type, unit, aggregate, max }) => [label, type, unit, aggregate, max];

const KEYS = ["a", "b", "c"];
const VALUES = {
  plain: number,
  measured: number.map((value) => toBase(value, "lb")),
  text,
  select: fc.constantFrom(...KEYS),
  multiselect: fc.shuffledSubarray(KEYS),
  boolean: fc.boolean(),
  duration: fc.nat(366 * 86_400),
  datetime: instant.map((at) => new Date(at).toISOString()),
  rating: fc.integer({ min: 1, max: 5 }),
};
const entry = fc.record({
  occurredAt: instant,
  utcOffset: fc.constantFrom(-720, -210, 0, 60, 345, 840),
  values: fc.record(VALUES, { requiredKeys: [], noNullPrototype: true }),
  note: text,
  skipped: fc.boolean(),
});
const shape = fc.record({
  labels: fc.uniqueArray(
    fc.oneof(label, fc.constantFrom("note", "occurredAt", "End", "Miles", "Price (kg)")),
    {
      minLength: 9,
      maxLength: 9,
      selector: foldText,
    },
  ),
  select: optionList(label),
  multiselect: optionList(label.filter((name) => !name.includes(";"))),
});

function fieldsOf({ labels, ...options }) {
  return Object.keys(VALUES).map((id, index) => ({
    id,
    label: labels[index],
    type: id === "plain" || id === "measured" ? "number" : id,
    unit: id === "measured" ? "lb" : null,
    // The third option was removed.
    options: KEYS.slice(0, 2),
    optionLabels: Object.fromEntries(KEYS.map((key, at) => [key, options[id]?.[at] ?? ""])),
  }));
}

test("every field type comes back exactly, and only once", async () => {
  const ctx = await testContext();
  const stored = async (tracker) =>
    (await ctx.db.read((session) => listEntries(session, tracker))).map(
      ({ occurredAt, utcOffset, values, note, skipped }) => ({
        occurredAt,
        utcOffset,
        values,
        note,
        skipped,
      }),
    );
  await fc.assert(
    fc.asyncProperty(
      shape,
      fc.array(entry, { minLength: 1, maxLength: 6 }),
      async (shape, entries) => {
        const source = await customTracker(ctx, ...fieldsOf(shape));
        const copy = await customTracker(ctx, ...fieldsOf(shape));
        await ctx.db.write((tx) => insertEntries(tx, source.id, entries));
        const { name, text } = await exported(ctx, source.id);
        expect(await importText(text, { ctx, name, into: copy })).toMatchObject({
          open: [],
          skipped: [],
        });
        expect(await stored(copy)).toEqual(await stored(source));
        expect((await importText(text, { ctx, name, into: source })).imported).toBe(0);
      },
    ),
    { seed: 10, numRuns: 150 },
  );
});

test("the file has the label columns, shown units, seconds and each entry's own offset", async () => {
  const ctx = await testContext();
  const tracker = await customTracker(
    ctx,
    { id: "old", label: "Milk", type: "text", archived: true },
    { id: "milk", label: "Milk", type: "number", unit: "fl oz" },
    { id: "nap", label: "Nap", type: "duration" },
    {
      id: "tags",
      label: "note",
      type: "multiselect",
      options: ["a", "b"],
      optionLabels: { a: "Calm" },
    },
  );
  const values = { old: "some", milk: toBase(4, "fl oz"), nap: 5400, tags: ["a", "b"] };
  const occurredAt = Date.parse("2025-03-01T00:30:00+11:00");
  const saved = await saveEntry(ctx, tracker.id, {
    occurredAt,
    utcOffset: 660,
    values,
    note: "Hi, you",
  });
  const text =
    '\uFEFFoccurredAt,Milk (archived),Milk,Nap,note (field),note\r\n2025-03-01T00:30:00+11:00,some,4,5400,Calm;b,"Hi, you"\r\n';
  expect(await exported(ctx, tracker.id)).toEqual({
    name: "Log 2025-03-10 (fl oz) {1t 2n=fl+20oz 3d 4m}.csv",
    text,
  });
  expect(entriesToCsv(tracker.fields, [saved])).toBe(text);
  expect((await importText(text, { ctx, into: tracker })).reasons).toEqual([[2, "duplicate"]]);
});

test.each([
  ["=1+1", "'=1+1"],
  ["'=1+1", "''=1+1"],
  ["@SUM(A1)\nmore", "'@SUM(A1)\nmore"],
  ["-5 today", "'-5 today"],
  ["a;=1+1", "a;'=1+1"],
  ["'tis fine", "'tis fine"],
])("the note %j opens as text and comes back unchanged", async (note, cell) => {
  const ctx = await testContext();
  const tracker = await customTracker(ctx, { id: "n", label: "=A1", type: "number" });
  await saveEntry(ctx, tracker.id, { values: { n: -2 }, note });
  const { text } = await exported(ctx, tracker.id);
  expect(
    Papa.parse(text, { delimiter: "," })
      .data.slice(0, 2)
      .map((row) => row.slice(1)),
  ).toEqual([
    ["'=A1", "note"],
    ["-2", cell],
  ]);
  expect((await importText(text)).entries).toEqual(await shownEntries(ctx, tracker.id));
});

test("an export in ounces keeps its amounts in a tracker that shows millilitres", async () => {
  const { ctx, tracker } = await withTemplate("baby", US);
  await log(ctx, tracker, { type: "bottle", amount: 4 });
  const { name, text } = await exported(ctx, tracker.id);
  const into = await templateTracker(ctx, "baby");
  expect((await importText(text, { ctx, name, into })).column("Amount")).toEqual([118.29411825]);
  const fresh = await importText(text, { ctx, name, into: "baby" });
  expect(fresh.column("Amount")).toEqual([4]);
  expect(
    (await loadTracker(ctx, fresh.trackerId)).fields.find(({ key }) => key === "amount").unit,
  ).toBe("fl oz");
});

test("an export proposes its template, with its units, currency and added fields", async () => {
  const { ctx, tracker } = await withTemplate("car", US);
  const wait = {
    ...tracker.fields[1],
    ...FIELD_DEFAULTS,
    id: "wait",
    label: "Wait",
    type: "duration",
  };
  const fields = [...tracker.fields, wait];
  const entry = await log(ctx, tracker, { type: "fuel", odometer: 100, volume: 9, cost: 30 });
  const text = entriesToCsv(fields, [{ ...entry, values: { ...entry.values, wait: 720 } }]);
  const name = csvFileName({ name: "Van", fields }, ctx.now());
  const copy = await importText(text, { ctx, name, into: "proposed" });
  expect(copy.values).toEqual([{ Type: "Fuel", Odometer: 100, Volume: 9, Cost: 30, Wait: 720 }]);
  const stored = await loadTracker(ctx, copy.trackerId);
  expect(stored).toMatchObject({ name: "Van", templateKey: "car" });
  expect(stored.fields.map(settingsOf)).toEqual(fields.map(settingsOf));
});

test("a tracker that the user built comes back with its types and units", async () => {
  const ctx = await testContext();
  const tracker = await customTracker(
    ctx,
    { id: "a", label: "Practice", type: "duration" },
    { id: "b", label: "Sugar", type: "number", unit: "mg/dL", aggregate: "reading" },
    { id: "c", label: "Tea", type: "number", unit: "fl oz" },
    { id: "d", label: "Pot", type: "number", unit: "L" },
    { id: "e", label: "Focus", type: "rating", min: 0, max: 10 },
    { id: "f", label: "Room", type: "text" },
    { id: "g", label: "Piece", type: "select", options: ["Etude"] },
    { id: "h", label: "Unused", type: "boolean" },
  );
  const values = { a: 720, b: 95, c: toBase(8, "fl oz"), d: 1500, e: 7, f: "12", g: "Etude" };
  await saveEntry(ctx, tracker.id, { values });
  const { name, text } = await exported(ctx, tracker.id);
  const copy = await importText(text, { ctx, name, into: "proposed" });
  expect(copy.entries).toEqual(await shownEntries(ctx, tracker.id));
  const stored = await loadTracker(ctx, copy.trackerId);
  expect(stored.fields.map(settingsOf)).toEqual(tracker.fields.map(settingsOf));
});

test("a skipped dose stays skipped, even when the note is not imported", async () => {
  const { ctx, tracker } = await withTemplate("me");
  await log(ctx, tracker, { type: "medication", medicine: "Iron" }, undefined, {
    skipped: true,
    note: "Felt sick",
  });
  const { text } = await exported(ctx, tracker.id);
  expect(text).toContain("[skipped] Felt sick");
  const adjust = (plan) => withUse(plan, plan.uses.indexOf("note"), "ignore");
  expect((await importText(text, { into: "me", adjust })).entries).toMatchObject([
    { skipped: true, note: "" },
  ]);
});

test("an export is oldest first across its pages, and can be held to a range of days", async () => {
  const ctx = await testContext();
  const tracker = await customTracker(ctx, { id: "n", label: "N", type: "number" });
  const counts = Array.from({ length: 1500 }, (_, n) => n);
  const drafts = counts.map((n) => ({
    occurredAt: Date.UTC(2025, 0, 1 + Math.floor(n / 600), 12),
    values: { n },
  }));
  await ctx.db.write((tx) => insertEntries(tx, tracker.id, drafts));
  const numbers = async (days) =>
    (await importText((await exported(ctx, tracker.id, days)).text)).column("N");
  expect(await numbers()).toEqual(counts);
  expect(await numbers({ from: isoToDay("2025-01-02"), to: isoToDay("2025-01-02") })).toEqual(
    counts.slice(600, 1200),
  );
});
