import type { Field, TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged } from "@/db/insights";
import type { Figure, Phrase } from "@/services/insights/model";
import { amountOf, COUNT, measureOf, moodWord, sayCount } from "@/services/insights/phrases";
import { kindLabel } from "@/services/insights/scope";
import { dataOf, groupBy, meanOf } from "@/services/insights/series";
import { faceOf, liveFields, ratingRange } from "@/services/trackers/fields";
import { monthOf } from "@/utils/months";
import type { Day } from "@/utils/time";

export interface MonthDay {
  day: Day;
  summary: Phrase;
  /** From 0 to 1: the mood's place on its scale, or the count against the month's busiest day. */
  level: number;
  /** The icon of the day's average mood. */
  face?: string;
  /** How many of each kind. */
  figures: Figure[];
}

/** The rating that a calendar can show as faces. */
export const moodFieldOf = ({ fields }: TrackerWithFields): Field | undefined =>
  liveFields(fields).find(({ type, faces }) => type === "rating" && faces);

/** The days of a month that have entries or, given a mood field, that have a mood. */
export async function loadMonthDays(
  session: Session,
  tracker: TrackerWithFields,
  month: Day,
  mood?: Field,
): Promise<MonthDay[]> {
  const entries = await listLogged(session, tracker, { days: monthOf(month), oldestFirst: true });
  const days = [...groupBy(entries, ({ day }) => day)];
  const busiest = Math.max(...days.map(([, logged]) => logged.length));
  return days.flatMap(([day, logged]): MonthDay | [] => {
    const figures = [...groupBy(logged, ({ kind }) => kind)].flatMap(([kind, group]) =>
      kind === null
        ? []
        : { id: kind, label: kindLabel(tracker, kind), value: amountOf(COUNT, group.length) },
    );
    if (!mood)
      return {
        day,
        summary: sayCount("entries", logged.length),
        level: logged.length / busiest,
        figures,
      };
    const mean = meanOf(dataOf(logged, mood));
    if (mean === null) return [];
    const { min, max } = ratingRange(mood);
    const summary = [moodWord(mood, Math.round(mean)) ?? "", amountOf(measureOf(mood), mean)];
    const level = Math.min(1, Math.max(0, (mean - min) / (max - min)));
    return { day, summary, level, face: faceOf(mood, Math.round(mean))?.icon, figures };
  });
}
