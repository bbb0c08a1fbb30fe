// The facts that a template asks about what is tracked, such as a birth date or a number plate.
import { FIELD_DEFAULTS, type Field, type TrackerWithFields } from "@/constants/model";
import { numberText } from "@/services/logging/describe";
import { detailValue } from "@/services/templates/detailValue";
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
