import type { TrackerWithFields } from "@/constants/model";
import type { LabelledSpan, Phrase, Section, Span } from "@/services/insights/model";
import { figure, known, say, sayCount, sentences } from "@/services/insights/phrases";
import type { Scope } from "@/services/insights/scope";
import { numberDetail } from "@/services/templates/detailValue";
import { monthsAfter } from "@/utils/months";
import type { Day } from "@/utils/time";

type Detailed = Pick<TrackerWithFields, "details">;

/** An age is shown in weeks up to this many days, and in months after. */
const IN_WEEKS_UNTIL = 13 * 7;
const LEAST_DAYS_EARLY = 7;
const MOST_TICKS = 5;

export const birthDayOf = (tracker: Detailed) => numberDetail(tracker, "birthDate", "date");

/** The due date, if the birth came at least a week before it. */
function missedDueDay(tracker: Detailed): Day | null {
  const [birth, due] = [birthDayOf(tracker), numberDetail(tracker, "dueDate", "date")];
  return birth !== null && due !== null && due - birth >= LEAST_DAYS_EARLY ? due : null;
}

function wholeMonths(birth: Day, day: Day): number {
  let months = Math.floor((day - birth) / 31);
  while (monthsAfter(birth, months + 1) <= day) months++;
  return months;
}

type AgeUnit = "days" | "weeks" | "months" | "years";

function inUnits(large: AgeUnit, count: number, small: AgeUnit, rest: number): Phrase {
  const first = sayCount(`age.${large}`, count);
  return rest === 0 ? first : say("age.both", { first, second: sayCount(`age.${small}`, rest) });
}

/** Null before the birth. */
export function ageOn(birth: Day | null, day: Day): Phrase | null {
  if (birth === null || day < birth) return null;
  const days = day - birth;
  if (days < 14) return sayCount("age.days", days);
  if (days < IN_WEEKS_UNTIL) return inUnits("weeks", Math.floor(days / 7), "days", days % 7);
  const months = wholeMonths(birth, day);
  if (months < 24) return inUnits("months", months, "days", day - monthsAfter(birth, months));
  return inUnits("years", Math.floor(months / 12), "months", months % 12);
}

/** Short enough that two fit under the tracker's name. */
function briefAge(from: Day, day: Day): Phrase {
  const months = wholeMonths(from, day);
  if (months >= 6) return sayCount("age.short.months", months);
  return sayCount("age.short.weeks", Math.floor((day - from) / 7));
}

export function babySubtitle(tracker: Detailed, today: Day): Phrase | null {
  const [birth, due] = [birthDayOf(tracker), missedDueDay(tracker)];
  if (birth === null || due === null || today < due || wholeMonths(birth, today) >= 24) {
    return ageOn(birth, today);
  }
  return [briefAge(birth, today), say("age.corrected", { age: briefAge(due, today) })];
}

export function ageSection({ tracker, period }: Scope): Section | null {
  const [birth, due] = [birthDayOf(tracker), missedDueDay(tracker)];
  const day = Math.min(period.to, period.today);
  const age = ageOn(birth, day);
  if (birth === null || !age) return null;
  return {
    id: "age",
    topic: "health",
    title: say("age.title"),
    figures: [],
    chart: {
      type: "list",
      rows: known([figure("sinceBirth", age), figure("correctedAge", ageOn(due, day))]),
    },
    note: sentences(
      say("notes.age", { day: { day }, birth: { day: birth } }),
      due !== null &&
        say("notes.correctedAge", { due: { day: due }, early: ageOn(birth, due) ?? "" }),
    ),
  };
}

/** A few round ages within a span, in weeks, months or years by its length. */
export function ageTicks(birth: Day, { from, to }: Span): LabelledSpan[] {
  const months = wholeMonths(birth, to);
  const [unit, last, dayAt] =
    months < 4
      ? (["weeks", Math.floor((to - birth) / 7), (weeks: number) => birth + weeks * 7] as const)
      : months < 36
        ? (["months", months, (count: number) => monthsAfter(birth, count)] as const)
        : (["years", Math.floor(months / 12), (n: number) => monthsAfter(birth, n * 12)] as const);
  const every = Math.ceil((last + 1) / MOST_TICKS);
  return Array.from({ length: Math.floor(last / every) + 1 }, (_, index) => {
    const day = dayAt(index * every);
    const label = index === 0 ? say("age.birth") : sayCount(`age.short.${unit}`, index * every);
    return { from: day, to: day, label };
  }).filter((tick) => tick.from >= from);
}
