// What must hold after every step.
import { dequal } from "dequal";
import { listEntries } from "@/db/entries";
import { check } from "@/services/logging/__tests__/model/world";
import { detailsOf, wording } from "@/services/logging/__tests__/support";
import { formProblems } from "@/services/logging/form";
import { searchCondition } from "@/services/logging/search";
import { ratingRange } from "@/services/trackers/fields";
import { dimensionOf, toBase } from "@/services/trackers/units";

function means(field, value, meaning) {
  if (field.type === "rating") return dequal({ step: value, ...ratingRange(field) }, meaning);
  if (field.type !== "number") return dequal(value, meaning);
  const { amount, unit } = meaning;
  const isSameKind = dimensionOf(unit)
    ? dimensionOf(unit) === dimensionOf(field.unit)
    : unit === field.unit;
  return isSameKind && Math.abs(value - toBase(amount, unit)) < 1e-6;
}

function checkRow(tracker, row, entry) {
  const text = detailsOf(tracker, row.values);
  const filled = tracker.fields.filter(({ id }) => id in row.values);
  const labels = [filled.map(({ label }) => label).sort(), Object.keys(entry.meanings).sort()];
  check(dequal(...labels), "An entry keeps its values", labels);
  for (const field of filled) {
    const [value, meaning] = [row.values[field.id], entry.meanings[field.label]];
    const { label, unit, min, max } = field;
    const rule =
      field.type === "duration"
        ? "A duration is the time that was meant"
        : "A saved value keeps its meaning";
    check(means(field, value, meaning), rule, { label, unit, min, max, value, meaning });
    if (field.type === "number" && meaning.unit === unit) {
      check(text.includes(`${meaning.amount}`), "A row shows a number as typed", { text, meaning });
    }
    if (field.type === "boolean") {
      check(text.includes(value ? label : `${label}: No`), "A row shows a Yes or No", {
        text,
        value,
      });
    }
  }
  const times = [
    [row.occurredAt, row.endedAt, row.note],
    [entry.start, entry.end, entry.note],
  ];
  check(dequal(...times), "An entry keeps its start, end and note", times);
}

export async function checkRules(world) {
  const { ctx, tracker, dice } = world;
  const list = (also) => ctx.db.read((session) => listEntries(session, tracker, { also }));
  const rows = await list();
  check(rows.length === world.entries.size, "No entry comes or goes unasked", rows.length);
  for (const row of rows) {
    checkRow(tracker, row, world.entries.get(row.id));
    const { rules, form } = await world.openEditor(row.id);
    const problems = formProblems(rules, { ...form, note: "edited" }, ctx.now());
    check(problems.length === 0, "An entry can still be edited", problems);
  }

  const row = dice.pick(rows);
  if (!row) return;
  const word = dice.pick(detailsOf(tracker, row.values).split(" "));
  const found = await list(searchCondition(wording, tracker.fields, word));
  check(
    found.some(({ id }) => id === row.id),
    "Search finds what a row shows",
    word,
  );
}
