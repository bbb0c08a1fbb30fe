// A template's labels are stored in the language that the tracker was made in. Each device shows
// the untouched ones in its own language, and never writes that back.
import type { Field, TrackerWithFields } from "@/constants/model";
import { optionLabel } from "@/services/trackers/fields";
import {
  isTemplateWord,
  TEMPLATE_WORDS,
  type TemplateWords,
  templateWords,
} from "@/services/trackers/templateWords";
import { foldText } from "@/utils/text";

/** Gives a label's translation, unless the user wrote the label or another one already reads so. */
function translator(part: keyof TemplateWords, language: string, siblings: string[]) {
  return (key: string, label: string): string => {
    const word = templateWords(language)[part][key];
    if (typeof word !== "string" || word === label) return label;
    const isTaken = siblings.some((other) => other !== label && foldText(other) === foldText(word));
    return isTemplateWord(part, key, label) && !isTaken ? word : label;
  };
}

function optionLabelsIn(field: Field, language: string): Field["optionLabels"] {
  const offered = field.options.map((value) => optionLabel(field, value));
  const translate = translator("options", language, offered);
  return Object.fromEntries(
    Object.entries(field.optionLabels).map(([value, label]) => [value, translate(value, label)]),
  );
}

/** The tracker as it is shown. Do not store it. */
export function inLanguage<Shown extends TrackerWithFields>(
  tracker: Shown,
  language: string,
): Shown {
  const labels = tracker.fields.filter(({ archived }) => !archived).map(({ label }) => label);
  const translate = translator("fields", language, labels);
  const fields = tracker.fields.map((field) =>
    field.key === null
      ? field
      : {
          ...field,
          label: translate(field.key, field.label),
          optionLabels: optionLabelsIn(field, language),
        },
  );
  const name = translator("names", language, [])(tracker.templateKey, tracker.name);
  return { ...tracker, name, fields };
}

/** The words of the language that most of a template's stored labels are in. */
export function storedWords(fields: Pick<Field, "key" | "label">[]): TemplateWords {
  const matches = (words: TemplateWords) =>
    fields.filter(({ key, label }) => key !== null && words.fields[key] === label).length;
  return Object.values(TEMPLATE_WORDS).reduce((best, words) =>
    matches(words) > matches(best) ? words : best,
  );
}
