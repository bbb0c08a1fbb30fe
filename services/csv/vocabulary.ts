// What other apps, and this one in its other languages, call the templates' fields and options.
import { KIND_FIELD_KEY } from "@/constants/model";
import csvDe from "@/locales/de/csv.json";
import de from "@/locales/de/templates.json";
import csvEn from "@/locales/en/csv.json";
import en from "@/locales/en/templates.json";
import csvEs from "@/locales/es/csv.json";
import es from "@/locales/es/templates.json";
import { keyOf } from "@/services/csv/cells/words";
import { TEMPLATE_KEYS, TEMPLATES, type TemplateKey } from "@/services/templates/registry";

type Names = Record<string, string | undefined>;

const KIND_NAMES = ["kind", "event", "activity type"];

const namesOf = (key: string, part: "fields" | "options") => [
  ...[en, es, de].flatMap((words) => (words[part] as Names)[key] ?? []),
  ...Object.values(TEMPLATES).flatMap((template) => template.importHints?.()[part][key] ?? []),
];

export const fieldNames = (key: string): string[] =>
  [...namesOf(key, "fields"), ...(key === KIND_FIELD_KEY ? KIND_NAMES : [])].map(keyOf);
export const optionNames = (value: string): string[] =>
  [value, ...namesOf(value, "options")].map(keyOf);

export const isFallback = (key: string, header: string): boolean =>
  Object.values(TEMPLATES).some((template) => template.importHints?.().isFallback?.(key, header));

const ADDED_HEADERS: Record<string, Names[]> = {
  en: [csvEn.added, en.fields],
  es: [csvEs.added, es.fields],
  de: [csvDe.added, de.fields],
};

/** The header of a column that a layout adds for a role or a field key. */
export const addedHeader = (key: string, language: string): string =>
  ADDED_HEADERS[language]?.flatMap((names) => names[key] ?? [])[0] ?? key;

/** Whether a template has a number of that name that is a reading, such as a weight. */
export const isReadingName = (name: string): boolean =>
  Object.values(TEMPLATES)
    .flatMap(({ fields }) => fields)
    .some(({ key, aggregate }) => aggregate === "reading" && fieldNames(key).includes(keyOf(name)));

/** The template that an export came from: most of its fields are headers, in some language. */
export function templateOfExport(headers: string[]): TemplateKey | undefined {
  const present = new Set(headers.map(keyOf));
  const has = (key: string) => fieldNames(key).some((name) => present.has(name));
  return TEMPLATE_KEYS.find((templateKey) => {
    const { fields } = TEMPLATES[templateKey];
    // An earlier release's export lacks the fields that were added since.
    return has(KIND_FIELD_KEY) && fields.filter(({ key }) => has(key)).length * 2 > fields.length;
  });
}
