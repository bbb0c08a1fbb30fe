// The sentences with which a card says what it counts and what it leaves out.
import type { Field } from "@/constants/model";
import type { Phrase } from "@/services/insights/model";
import { say, sayCount, sentences } from "@/services/insights/phrases";
import { averagedDays, type Datum } from "@/services/insights/series";
import type { Day } from "@/utils/time";

/** Which days are in the averages that `dailyAverages` gives for these series. */
export function averageNote(series: readonly Datum[][], today: Day): Phrase {
  const days = averagedDays(series, today);
  if (days.has(today)) return say("notes.onlyToday");
  const hasToday = series.some((data) => data.some(({ day }) => day === today));
  return sentences(sayCount("notes.averagedDays", days.size), hasToday && say("notes.notToday"));
}

/** Null when every entry has a value for the field. */
export const emptyNote = ({ label }: Field, entries: number, filled: number): Phrase | null =>
  entries > filled ? sayCount("notes.withoutValue", entries - filled, { field: label }) : null;

/** What the percentages of a card are of. */
export const sharesNote = (entries: number, kind?: string): Phrase =>
  kind ? sayCount("notes.sharesOfKind", entries, { kind }) : sayCount("notes.shares", entries);
