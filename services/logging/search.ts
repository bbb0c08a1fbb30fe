import type { Field } from "@/constants/model";
import { UNITS } from "@/constants/units";
import type { Condition } from "@/db/entries";
import {
  allOf,
  anyOf,
  anyTextMatches,
  durationHasPart,
  hasOption,
  hasValue,
  noteMatches,
  numberReadsAs,
  ouncesAre,
  type TextPattern,
  valueIsOneOf,
} from "@/db/search";
import { takesOunces } from "@/services/logging/amounts";
import { showsNo, valueText, type Wording } from "@/services/logging/describe";
import { LAST_SIDE_KEY } from "@/services/timers/sides";
import { optionLabel, ratingSteps } from "@/services/trackers/fields";
import { isConvertible } from "@/services/trackers/units";
import { parseNumber } from "@/utils/numbers";
import { foldText } from "@/utils/text";

const MAX_WORDS = 6;
/** The characters that a history row can show directly beside a number. */
const SIGNS = /[-−$£¥\u20A0-\u20BF]/g;
const DURATION_UNITS = ["hours", "minutes", "seconds"] as const;

const withoutAccents = (text: string) =>
  foldText(text)
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC");

/** Latin, Greek and Cyrillic, by code point. */
const ACCENTED_RANGES = [
  [0xc0, 0x24f],
  [0x386, 0x4ff],
  [0x1e00, 0x1eff],
] as const;
let accentedForms: Map<string, string> | undefined;

/** `é`, `É`, `è` and so on for `e`. */
function accentedFormsOf(letter: string): string {
  if (!accentedForms) {
    accentedForms = new Map();
    for (const [first, last] of ACCENTED_RANGES) {
      for (let code: number = first; code <= last; code++) {
        const form = String.fromCodePoint(code);
        const plain = withoutAccents(form);
        accentedForms.set(plain, (accentedForms.get(plain) ?? "") + form);
      }
    }
  }
  return accentedForms.get(letter) ?? "";
}

function patternOf(word: string): TextPattern {
  const letters = [...word].map((letter) => {
    const upper = letter.toUpperCase();
    const isCased = upper !== letter && [...upper].length === 1;
    if (isCased) return `[${letter}${upper}${accentedFormsOf(letter)}]`;
    return "*?[".includes(letter) ? `[${letter}]` : letter;
  });
  return { word, glob: `*${letters.join("")}*` };
}

const asInJson = (text: string) => JSON.stringify(text).slice(1, -1);

/**
 * The conditions under which a field that is not text, such as a number or a select, displays the
 * word.
 */
function fieldConditions(wording: Wording, field: Field, word: string): Condition[] {
  const { id, label, unit } = field;
  const shows = (text: string) => withoutAccents(text).includes(word);
  const isUnit = (part: (typeof DURATION_UNITS)[number]) =>
    foldText(wording.t(`duration.${part}`, { ns: "common" })) === word;
  const among = (values: (number | boolean)[], textOf: (value: number | boolean) => string) => {
    const found = values.filter((value) => shows(textOf(value)));
    return found.length > 0 ? [valueIsOneOf(id, found)] : [];
  };
  const number = parseNumber(word.replace(SIGNS, ""), wording.format.decimalMark);

  switch (field.type) {
    case "text":
      return [];
    case "select":
    case "multiselect":
      if (field.key === LAST_SIDE_KEY && shows(label)) return [hasValue(id)];
      return [...new Set([...field.options, ...Object.keys(field.optionLabels)])]
        .filter((option) => shows(optionLabel(field, option)))
        .map((option) => hasOption(id, option));
    case "boolean":
      return among(showsNo(field) ? [true, false] : [true], (value) =>
        value ? label : `${label}: ${valueText(wording, field, value)}`,
      );
    case "rating":
      return among(ratingSteps(field), (step) => `${label} ${valueText(wording, field, step)}`);
    case "number": {
      const hasOunces = takesOunces(field, 1);
      if (shows(`${label} ${unit ?? ""}`) || (hasOunces && word === "oz")) return [hasValue(id)];
      if (number === null) return [];
      const whole = numberReadsAs(id, isConvertible(unit) ? UNITS[unit] : { factor: 1 }, number);
      return hasOunces ? [whole, ouncesAre(id, number)] : [whole];
    }
    case "duration":
      if (shows(label) || DURATION_UNITS.some(isUnit)) return [hasValue(id)];
      return number ? [durationHasPart(id, number)] : [];
    case "datetime":
      return shows(label) ? [hasValue(id)] : [];
  }
}

function wordCondition(wording: Wording, fields: readonly Field[], word: string): Condition {
  const textIds = fields.filter(({ type }) => type === "text").map(({ id }) => id);
  const inTexts =
    textIds.length > 0 ? [anyTextMatches(textIds, patternOf(word), patternOf(asInJson(word)))] : [];
  // Grouped by field, since SQLite limits how deep one chain of ORs may go.
  const inOthers = fields
    .map((field) => fieldConditions(wording, field, word))
    .filter((conditions) => conditions.length > 0)
    .map(anyOf);
  return anyOf([noteMatches(patternOf(word)), ...inTexts, ...inOthers]);
}

/** Matches entries whose note or values show every word, whatever its case and accents. */
export function searchCondition(
  wording: Wording,
  fields: readonly Field[],
  text: string,
): Condition | undefined {
  const words = withoutAccents(text)
    .split(" ")
    .filter((word) => word !== "" && word !== "·")
    .slice(0, MAX_WORDS);
  return words.length > 0
    ? allOf(words.map((word) => wordCondition(wording, fields, word)))
    : undefined;
}
