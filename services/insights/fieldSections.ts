// The sections that any tracker gets from its fields, a template's included.

import type { Field } from "@/constants/model";
import { choiceCounter } from "@/services/insights/choices";
import { createGroups } from "@/services/insights/groups";
import type { Figure, Phrase, Plot, Section } from "@/services/insights/model";
import { averageNote, emptyNote, sharesNote } from "@/services/insights/notes";
import type { Period } from "@/services/insights/periods";
import {
  amountOf,
  COUNT,
  figure,
  known,
  maybeAmount,
  measureOf,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import {
  addsUp,
  type FieldInKind,
  type Finish,
  isReading,
  kindLabel,
  kindLook,
  type Scope,
} from "@/services/insights/scope";
import {
  type Datum,
  dailyAverages,
  plotOf,
  sharesOf,
  shownNumber,
  totalOf,
} from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";
import {
  faceOf,
  isShown,
  kindFieldOf,
  optionLabel,
  ratingRange,
  ratingSteps,
} from "@/services/trackers/fields";

type Content = Pick<Section, "figures" | "chart" | "note">;

/** Keeps a section that has no chart, with a note that says what to log. */
export const keptWhenEmpty = (section: Section, needs = say("needs.inRange")): Section =>
  section.chart ? section : { ...section, note: needs };

export function totalsContent(
  period: Period,
  label: Phrase,
  measure: Plot["measure"],
  data: Datum[],
) {
  const [perDay = null] = dailyAverages([data], period.today);
  return {
    figures: known([
      figure("total", maybeAmount(measure, totalOf(data))),
      figure("perDay", maybeAmount(measure, perDay)),
    ]),
    chart: plotOf(period, { type: "bars", fold: "total", measure, series: [{ label, data }] }),
    note: averageNote([data], period.today),
  };
}

export function readingsContent(period: Period, field: Field, readings: Tally): Content {
  const { data, count } = readings;
  const measure = measureOf(field);
  const stat = (value: number | null) => maybeAmount(measure, count > 1 ? value : null);
  return {
    figures: known([
      figure("latest", maybeAmount(measure, readings.latest)),
      figure("average", stat(readings.mean)),
      figure("lowest", stat(readings.lowest)),
      figure("highest", stat(readings.highest)),
    ]),
    chart: plotOf(period, {
      type: "line",
      fold: "mean",
      measure,
      series: [{ label: field.label, data }],
      scale: field.type === "rating" ? ratingRange(field) : undefined,
      icons: field.faces
        ? Object.fromEntries(ratingSteps(field).map((step) => [step, faceOf(field, step)?.icon]))
        : undefined,
    }),
    note: sayCount(`notes.readings.${period.step}`, count),
  };
}

/** Gathers a field's values from the entries whose editor asked for it, filled in or not. */
function gatherField(scope: Scope, { field, kind }: FieldInKind) {
  const { fields } = scope.tracker;
  const kindField = kindFieldOf(fields);
  const dependsOnMore = field.showWhen && field.showWhen.fieldId !== kindField?.id;
  const isNumeric = addsUp(field) || isReading(field);
  const isSplitByKind = kindField && kind === null && addsUp(field);
  const gathered = {
    asked: 0,
    filled: 0,
    numbers: new Tally(),
    choices: choiceCounter(field),
    byKind: createGroups<string | null, Tally>(() => new Tally()),
  };
  scope.onEach(kind, (entry) => {
    const value = entry.values[field.id];
    const ofItsKind = isSplitByKind ? gathered.byKind.of(entry.kind) : null;
    if (value === undefined) {
      if (!dependsOnMore || isShown(fields, field, entry.values)) gathered.asked++;
      return;
    }
    gathered.asked++;
    gathered.filled++;
    if (isNumeric) {
      const number = shownNumber(entry, field);
      gathered.numbers.add(entry.day, number);
      ofItsKind?.add(entry.day, number);
    } else if (field.type === "boolean") gathered.numbers.add(entry.day, value === true ? 1 : null);
    else gathered.choices.add(entry);
  });
  return gathered;
}

type Gathered = ReturnType<typeof gatherField>;

function contentOf(
  { tracker, period }: Scope,
  { field, label, kind }: FieldInKind,
  { asked, filled, numbers, choices }: Gathered,
): Content {
  const empty = emptyNote(field, asked, filled);
  if (addsUp(field)) {
    const { figures, chart, note } = totalsContent(period, label, measureOf(field), numbers.data);
    const count: Figure = figure("entries", amountOf(COUNT, asked));
    return { figures: [...figures, count], chart, note: sentences(note, empty) };
  }
  if (isReading(field)) {
    const content = readingsContent(period, field, numbers);
    return { ...content, note: sentences(content.note, empty) };
  }
  if (field.type === "boolean") {
    const content = totalsContent(period, label, COUNT, numbers.data);
    return { ...content, note: sentences(say("notes.yesOnly"), content.note) };
  }
  const note = sentences(
    sharesNote(asked, kindLabel(tracker, kind)),
    field.type === "multiselect" && say("notes.several"),
    empty,
  );
  return { figures: [], chart: choices.shares(asked), note };
}

/** A total that belongs to every kind, such as an expense's amount, divided among them. */
function byKindContent({ tracker }: Scope, field: Field, { byKind }: Gathered) {
  const kindField = kindFieldOf(tracker.fields);
  if (!kindField) return null;
  const parts = [...byKind.all].flatMap(([name, { total: value }]) =>
    value === null
      ? []
      : {
          label: name === null ? say("others") : optionLabel(kindField, name),
          value,
          look: kindLook(tracker, name),
        },
  );
  const title = say("sections.by", { what: field.label, choice: kindField.label });
  return parts.length > 1
    ? { title, chart: sharesOf(measureOf(field), parts), note: say("notes.sharesOfTotal") }
    : null;
}

/** The cards for a field within a kind. None if nothing was logged for it in the period. */
export function fieldSections(scope: Scope, subject: FieldInKind, topic: Section["topic"]): Finish {
  if (subject.field.type === "datetime") return () => [];
  const gathered = gatherField(scope, subject);
  return () => {
    const content = contentOf(scope, subject, gathered);
    if (!content.chart) return [];
    const look = kindLook(scope.tracker, subject.kind);
    const sections: Section[] = [{ id: subject.id, topic, title: subject.label, look, ...content }];
    const byKind = byKindContent(scope, subject.field, gathered);
    if (byKind?.chart) sections.push({ id: `${subject.id}.byKind`, topic, figures: [], ...byKind });
    return sections;
  };
}
