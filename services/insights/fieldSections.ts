// The sections that any tracker gets from its fields, a template's included.

import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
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
  entriesAsked,
  type FieldInKind,
  isReading,
  kindLabel,
  kindLook,
  type Scope,
} from "@/services/insights/scope";
import {
  countsOf,
  type Datum,
  dailyAverages,
  dataOf,
  groupBy,
  highestOf,
  lowestOf,
  meanOf,
  plotOf,
  sharesOf,
  totalOf,
} from "@/services/insights/series";
import {
  faceOf,
  kindFieldOf,
  optionLabel,
  ratingRange,
  ratingSteps,
} from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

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

/** `data` is oldest first. */
export function readingsContent(period: Period, field: Field, data: Datum[]): Content {
  const measure = measureOf(field);
  const stat = (value: number | null) => maybeAmount(measure, data.length > 1 ? value : null);
  return {
    figures: known([
      figure("latest", maybeAmount(measure, data.at(-1)?.value ?? null)),
      figure("average", stat(meanOf(data))),
      figure("lowest", stat(lowestOf(data))),
      figure("highest", stat(highestOf(data))),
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
    note: sayCount(`notes.readings.${period.step}`, data.length),
  };
}

/** How often each option, or each text however it was capitalised, was logged. */
export function choiceShares(entries: readonly Logged[], field: Field) {
  const chosen = entries.flatMap(({ values }) => values[field.id] ?? []).map(String);
  const isText = field.type === "text";
  const isKind = field.type === "select" && !field.showWhen;
  const parts = [...groupBy(chosen, isText ? foldText : String).values()].map((group) => {
    const last = group.at(-1) ?? "";
    const look = isKind ? { field, option: last } : undefined;
    return { label: isText ? last : optionLabel(field, last), value: group.length, look };
  });
  return sharesOf(COUNT, parts, { whole: entries.length });
}

function contentOf(
  { tracker, period }: Scope,
  subject: FieldInKind,
  entries: Logged[],
): Content | null {
  const { field, label, kind } = subject;
  const filled = entries.filter(({ values }) => field.id in values).length;
  const empty = emptyNote(field, entries.length, filled);
  if (addsUp(field)) {
    const { figures, chart, note } = totalsContent(
      period,
      label,
      measureOf(field),
      dataOf(entries, field),
    );
    const count: Figure = figure("entries", amountOf(COUNT, entries.length));
    return { figures: [...figures, count], chart, note: sentences(note, empty) };
  }
  if (isReading(field)) {
    const content = readingsContent(period, field, dataOf(entries, field));
    return { ...content, note: sentences(content.note, empty) };
  }
  if (field.type === "boolean") {
    const ticked = entries.filter(({ values }) => values[field.id] === true);
    const content = totalsContent(period, label, COUNT, countsOf(ticked));
    return { ...content, note: sentences(say("notes.yesOnly"), content.note) };
  }
  if (field.type === "datetime") return null;
  const note = sentences(
    sharesNote(entries.length, kindLabel(tracker, kind)),
    field.type === "multiselect" && say("notes.several"),
    empty,
  );
  return { figures: [], chart: choiceShares(entries, field), note };
}

/** A total that belongs to every kind, such as an expense's amount, divided among them. */
function byKindContent({ tracker }: Scope, { field, kind }: FieldInKind, entries: Logged[]) {
  const kindField = kindFieldOf(tracker.fields);
  if (!kindField || kind !== null || !addsUp(field)) return null;
  const parts = [...groupBy(entries, (entry) => entry.kind)].flatMap(([name, group]) => {
    const value = totalOf(dataOf(group, field));
    return value === null
      ? []
      : {
          label: name === null ? say("others") : optionLabel(kindField, name),
          value,
          look: kindLook(tracker, name),
        };
  });
  const title = say("sections.by", { what: field.label, choice: kindField.label });
  return parts.length > 1
    ? { title, chart: sharesOf(measureOf(field), parts), note: say("notes.sharesOfTotal") }
    : null;
}

/** The cards for a field within a kind. None if nothing was logged for it in the period. */
export function fieldSections(
  scope: Scope,
  subject: FieldInKind,
  topic: Section["topic"],
): Section[] {
  const entries = entriesAsked(scope.tracker.fields, scope.entries, subject);
  const content = contentOf(scope, subject, entries);
  if (!content?.chart) return [];
  const look = kindLook(scope.tracker, subject.kind);
  const sections: Section[] = [{ id: subject.id, topic, title: subject.label, look, ...content }];
  const byKind = byKindContent(scope, subject, entries);
  if (byKind?.chart) sections.push({ id: `${subject.id}.byKind`, topic, figures: [], ...byKind });
  return sections;
}
