import type { TFunction } from "i18next";
import type { Amount, Phrase } from "@/services/insights/model";
import { withoutNoise } from "@/services/insights/series";
import { takesOunces } from "@/services/logging/amounts";
import { numberText } from "@/services/logging/describe";
import { toBase } from "@/services/trackers/units";
import type { Format } from "@/utils/format";
import { decimalsOf } from "@/utils/numbers";
import { SECOND } from "@/utils/time";

const MOST_DIGITS = 6;

/** Typed numbers and their sums end within a few decimals. Averages and conversions seldom do. */
const looksTyped = (value: number) => decimalsOf(Number(withoutNoise(value))) <= 4;

export type Word = (phrase: Phrase) => string;

/** Puts phrases into the user's language, numbers and dates. */
export function createWording(t: TFunction<"insights">, format: Format): Word {
  function amount({ kind, value, unit, digits, per, outOf, field }: Amount): string {
    if (kind === "duration") return format.duration(value);
    if (kind === "money" && !per) return format.money(value, unit, digits);
    if (field && !per && (takesOunces(field, value) || looksTyped(value))) {
      return numberText({ format }, field, toBase(Number(withoutNoise(value)), field.unit));
    }
    // A small reading, such as 0.004 g, must not round to nothing.
    const needed = -Math.floor(Math.log10(Math.abs(value)));
    const isSmall = kind === "number" && needed > digits && needed <= MOST_DIGITS;
    const text = format.quantity(value, unit, isSmall ? needed : digits);
    if (outOf !== undefined) return t("outOf", { value: text, most: outOf });
    return per ? `${text}/${per}` : text;
  }

  return function word(phrase): string {
    if (typeof phrase === "string") return phrase;
    if (Array.isArray(phrase)) return phrase.map(word).filter(Boolean).join(" · ");
    if ("value" in phrase) return (phrase.isSigned && phrase.value > 0 ? "+" : "") + amount(phrase);
    if ("secondsAgo" in phrase) return format.relative(0, phrase.secondsAgo * SECOND);
    if ("sentences" in phrase) return phrase.sentences.map(word).join(" ");
    if ("day" in phrase) return format.date(phrase.day);
    if ("wallClock" in phrase) return format.time({ occurredAt: phrase.wallClock, utcOffset: 0 });
    const params = Object.entries(phrase.params ?? {}).map(([name, part]) => [name, word(part)]);
    const translate = t as (key: string, options: object) => string;
    return translate(phrase.key, { ...Object.fromEntries(params), count: phrase.count });
  };
}
