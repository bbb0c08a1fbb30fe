// What other apps, and this one in its other languages, call the templates' fields and options.
import { KIND_FIELD_KEY } from "@/constants/model";
import de from "@/locales/de/templates.json";
import en from "@/locales/en/templates.json";
import es from "@/locales/es/templates.json";
import { keyOf } from "@/services/csv/cells/words";
import { TEMPLATES } from "@/services/templates/registry";

type Names = Record<string, string | undefined>;

const KIND_NAMES = ["kind", "event", "activity type"];

const namesOf = (key: string, part: "fields" | "options") => [
  ...[en, es, de].flatMap((words) => (words[part] as Names)[key] ?? []),
  ...Object.values(TEMPLATES).flatMap((template) => template.importHints?.()[part][key] ?? []),
];

export const fieldNames = (key: string): string[] =>
  [...namesOf(key, "fields"), ...(key === KIND_FIELD_KEY ? KIND_NAMES : [])].map(keyOf);
export const optionNames = (value: string): string[] => namesOf(value, "options").map(keyOf);

/** Whether the templates hold a number of that name to stand alone, as a weight does. */
export const isReadingName = (name: string): boolean =>
  Object.values(TEMPLATES)
    .flatMap(({ fields }) => fields)
    .some(({ key, aggregate }) => aggregate === "reading" && fieldNames(key).includes(keyOf(name)));
