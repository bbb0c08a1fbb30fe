import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import type strings from "@/locales/en/insights.json";
import type { Amount, Figure, Measure, Phrase, Wording } from "@/services/insights/model";
import { faceOf, isMoney, ratingRange } from "@/services/trackers/fields";
import { SECOND } from "@/utils/time";

export const say = (key: Wording["key"], params?: Wording["params"]): Wording => ({ key, params });

/** A string with a singular and a plural. */
export const sayCount = (
  key: Wording["key"],
  count: number,
  params?: Wording["params"],
): Wording => ({ key, count, params });

/** Those that apply, one after another. */
export const sentences = (...parts: (Phrase | null | undefined | false)[]): Phrase => ({
  sentences: present(parts),
});

export const COUNT: Measure = { kind: "number", unit: null, digits: 1 };
export const PERCENT: Measure = { kind: "number", unit: "%", digits: 1 };
export const DURATION: Measure = { kind: "duration", unit: "s", digits: 0 };

export const amountOf = (measure: Measure, value: number): Amount => ({ ...measure, value });

export const signed = (amount: Amount): Amount => ({ ...amount, isSigned: true });

/** Null stays null, so that an unknown never reads as a zero. */
export const maybeAmount = (measure: Measure, value: number | null): Amount | null =>
  value === null ? null : amountOf(measure, value);

const ONE_DECIMAL = ["ml", "fl oz", "UK fl oz", "°C", "°F", "cm", "mmHg", "bpm", "g", "m"];

export function measureOf(field: Field): Measure {
  if (field.type === "duration") return DURATION;
  if (field.type === "rating") {
    return { kind: "rating", unit: null, digits: 1, outOf: ratingRange(field).max };
  }
  if (isMoney(field)) return { kind: "money", unit: field.unit, digits: 2 };
  const digits = ONE_DECIMAL.includes(field.unit ?? "") ? 1 : 2;
  return { kind: "number", unit: field.unit, digits, field };
}

/** The word for a step of a rating that is drawn as faces. */
export function moodWord(mood: Field, step: number | null): Wording | null {
  const face = step === null ? undefined : faceOf(mood, step);
  return face ? say(`logging:faces.${face.name}`) : null;
}

export const secondsSince = (instant: number, now: number): number =>
  Math.max(0, (now - instant) / SECOND);

export const ago = ({ occurredAt }: Pick<Logged, "occurredAt">, now: number): Phrase => ({
  secondsAgo: secondsSince(occurredAt, now),
});

export type FigureName = keyof typeof strings.figures;

/** A figure whose label is the string named by its id. */
export const figure = (id: FigureName, value: Phrase | null, note?: Phrase): Figure => ({
  id,
  label: say(`figures.${id}`),
  value,
  note,
});

/** Drops what does not apply. */
export const present = <T>(items: (T | null | undefined | false)[]): T[] =>
  items.filter((item): item is T => item !== null && item !== undefined && item !== false);

/** Drops the figures that have neither a value nor anything to say. */
export const known = (figures: (Figure | null | undefined | false)[]): Figure[] =>
  present(figures).filter(({ value, note }) => value !== null || note !== undefined);
