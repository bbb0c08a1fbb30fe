// The facts that a template asks about what is tracked, such as a birth date or a number plate.
import { FIELD_DEFAULTS, type Field, type TrackerWithFields } from "@/constants/model";
import { numberText } from "@/services/logging/describe";
import { templateOf } from "@/services/templates/registry";
import type { TemplateDetail } from "@/services/templates/template";
import { optionLabel } from "@/services/trackers/fields";
import { templateWords } from "@/services/trackers/templateWords";
import type { Format } from "@/utils/format";

export const detailsOf = (tracker: TrackerWithFields): TemplateDetail[] =>
  templateOf(tracker)?.details ?? [];

/** A detail in the form of a field, so that it is typed, checked and worded as an entry's value is. */
export function detailField(
  tracker: TrackerWithFields,
  { key, type, unit, unitFrom, options = [] }: TemplateDetail,
  language: string,
): Field {
  const words = templateWords(language);
  const source = tracker.fields.find((field) => field.key === unitFrom);
  return {
    ...FIELD_DEFAULTS,
    id: key,
    trackerId: tracker.id,
    sortIndex: 0,
    label: words.fields[key] ?? key,
    type: type === "date" ? "datetime" : type,
    unit: source?.unit ?? unit ?? null,
    money: source?.money ?? null,
    min: type === "number" ? 0 : null,
    options,
    optionLabels: Object.fromEntries(
      options.map((value) => [value, words.options[value] ?? value]),
    ),
  };
}

/** Beyond this many days from 1970, a date cannot be written. */
const MOST_DAYS = 2_000_000;

/** Undefined if it was left empty, or if another device sent something else in its place. */
export function detailValue(
  { details }: Pick<TrackerWithFields, "details">,
  { key, type }: Pick<TemplateDetail, "key" | "type">,
): string | number | undefined {
  const value = details?.[key];
  if (type === "text" || type === "select") return typeof value === "string" ? value : undefined;
  if (typeof value !== "number") return undefined;
  return type === "number" || Math.abs(value) < MOST_DAYS ? value : undefined;
}

/** The details that were filled in, in words and in the template's order. */
export function detailLines(
  tracker: TrackerWithFields,
  { language, format }: { language: string; format: Format },
): { key: string; label: string; text: string }[] {
  return detailsOf(tracker).flatMap((detail) => {
    const value = detailValue(tracker, detail);
    if (value === undefined) return [];
    const field = detailField(tracker, detail, language);
    const line = { key: detail.key, label: field.label };
    if (typeof value === "string") return { ...line, text: optionLabel(field, value) };
    const text = detail.type === "date" ? format.date(value) : numberText({ format }, field, value);
    return { ...line, text };
  });
}
