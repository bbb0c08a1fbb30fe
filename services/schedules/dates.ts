import type { DateRule } from "@/constants/schedule";
import { currentOccurrences, dayAt } from "@/services/schedules/occurrences";
import type { Timing } from "@/services/schedules/rules";
import { type DayStatus, stateOnDay } from "@/services/schedules/status";
import { type Day, dayOf, type Moment } from "@/utils/time";

/**
 * The first day on which an entry counts as doing what is due on a date. An entry from before the
 * date was set never counts.
 */
export function settledFrom({ since }: Timing, { earlyDays }: DateRule, date: Day): Day {
  const setDay = dayAt(since);
  return date >= setDay ? Math.max(date - earlyDays, setDay) : date - earlyDays;
}

/** A date stays overdue until it is logged, or until the next year's shows. */
export function dateStatus(
  schedule: Timing,
  rule: DateRule,
  last: Moment | undefined,
  now: number,
): DayStatus {
  const today = dayAt(now);
  let dueDay: Day | null = null;
  for (const { day } of currentOccurrences(schedule, {})) {
    if (last && dayOf(last) >= settledFrom(schedule, rule, day)) continue;
    if (dueDay !== null && day - rule.earlyDays > today) break;
    dueDay = day;
  }
  return { state: dueDay === null ? "ended" : stateOnDay(dueDay - today, rule.earlyDays), dueDay };
}
