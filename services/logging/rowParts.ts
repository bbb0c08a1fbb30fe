// What the templates build their rows and day totals from.
import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import type { Phrase } from "@/services/insights/model";
import { maybeAmount, measureOf, say } from "@/services/insights/phrases";
import { entriesOf, type FieldInKind } from "@/services/insights/scope";
import { dataOf, storedNumber, totalOf } from "@/services/insights/series";
import type { Wording } from "@/services/logging/describe";
import type { RowWords, WordedEntry } from "@/services/logging/templateRows";
import { fieldByKey } from "@/services/trackers/fields";
import { type Day, sameZoneAt } from "@/utils/time";

export const numberByKey = (fields: readonly Field[], entry: WordedEntry, key: string) =>
  storedNumber(entry, fieldByKey(fields, key));

export const entriesOn = (day: Day, entries: readonly Logged[]): Logged[] =>
  entries.filter((entry) => entry.day === day);

/** `Slept 1 h 40 min`, `until 14:20` */
export function sleepWords(
  { format, t }: Wording,
  fields: readonly Field[],
  entry: WordedEntry,
): RowWords | undefined {
  const seconds = numberByKey(fields, entry, "duration");
  if (seconds === null) return undefined;
  const { endedAt } = entry;
  return {
    title: t("rows.slept", { duration: format.duration(seconds) }),
    details: endedAt ? [t("rows.until", { time: format.time(sameZoneAt(entry, endedAt)) })] : [],
    covers: ["duration"],
  };
}

/** `Water 1,250 ml`, or null if no entry has the value. */
export function namedTotal(subject: FieldInKind, entries: readonly Logged[]): Phrase | null {
  const { field, label } = subject;
  const value = maybeAmount(measureOf(field), totalOf(dataOf(entriesOf(entries, subject), field)));
  return value && say("logging:totals.named", { label, value });
}
