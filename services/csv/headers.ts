// What the words of a header say about its column, in the app's three languages.
import { isUnitName, unitsNamed } from "@/services/csv/cells/amounts";
import { type TimeUnit, timeUnitNamed } from "@/services/csv/cells/durations";
import { wordsOf } from "@/services/csv/cells/words";

const MEANINGS = {
  when: "date|time|datetime|timestamp|day|when|occurredat|occurred|start|started|begin|datum|zeit|uhrzeit|zeitpunkt|beginn|fecha|hora|inicio",
  date: "date|datetime|timestamp|datum|zeitpunkt|fecha",
  start: "start|started|begin|from|beginn|von|inicio|desde",
  end: "end|ended|stop|finish|until|to|ende|bis|fin|hasta",
  bookkeeping: "added|created|updated|modified|exported|synced|birth|due|next",
  note: "note|notes|comment|comments|remark|remarks|memo|notiz|notizen|bemerkung|kommentar|nota|notas|comentario|comentarios",
  duration: "duration|elapsed|dauer|duracion",
  rate: "per|pro|por|ppg|ppl|unit|unitario|literpreis",
};

const WORDS = new Map(Object.entries(MEANINGS).map(([key, list]) => [key, list.split("|")]));

export const hasWord = (header: string, meaning: keyof typeof MEANINGS): boolean =>
  wordsOf(header).some((word) => WORDS.get(meaning)?.includes(word));

/** Whether a number under it can be a spreadsheet's date: under `Start`, not `Start odometer`. */
export const namesDate = (header: string): boolean =>
  hasWord(header, "date") ||
  wordsOf(header).every((word) => hasWord(word, "when") || hasWord(word, "end"));

/** As `price per gallon` or `€/L`. */
export const isRate = (header: string): boolean =>
  /\/\s*\d*\s*(l|lit\w+|gal\w*|kwh|km|mi|h)\b/i.test(header) || hasWord(header, "rate");

export const BRACKETED = /^(.*\S)\s*[([]([^()[\]]+)[)\]]$/;

/** Words that state a unit as they begin, such as `Kilometerstand` and `Km-Stand`. */
const UNIT_PREFIXES: [RegExp, string][] = [
  [/^(kilomet|km$|kmstand)/, "km"],
  [/^(meilen|millaje)/, "mi"],
];

/** Splits `Weight (kg)`, `weight_kg` and `gallons` into a name and a unit, which may be empty. */
export function splitHeader(header: string): { name: string; unit: string } {
  const [, name, inside = ""] = BRACKETED.exec(header) ?? [];
  if (name && (isUnitName(inside) || timeUnitNamed(inside))) return { name, unit: inside.trim() };
  if (isRate(header)) return { name: header, unit: "" };
  const words = wordsOf(header);
  const endings = [3, 2, 1].map((count) => words.slice(-count).join(" "));
  // Alone, a single letter names a column; and these words end headers in other senses.
  const isUnit = (text: string) =>
    unitsNamed(text).length > 0 && header.length > 1 && !/^(in|of|c|f)$/.test(text);
  const implied = UNIT_PREFIXES.find(([prefix]) => prefix.test(words[0] ?? ""))?.[1];
  return { name: header, unit: endings.find(isUnit) ?? implied ?? "" };
}

export function timeUnitOf(header: string): TimeUnit | undefined {
  const unit = header.length > 1 ? timeUnitNamed(wordsOf(header).at(-1) ?? "") : undefined;
  return unit === "days" && !BRACKETED.test(header) ? undefined : unit;
}
