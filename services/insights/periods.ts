import type { Tracker } from "@/constants/model";
import type { Span, Step } from "@/services/insights/model";
import { monthOf, monthStart } from "@/utils/months";
import { DAY, type Day, dayOf, momentAt } from "@/utils/time";

export const RANGES = ["week", "month", "quarter", "year", "all"] as const;
export type Range = (typeof RANGES)[number];

interface Calendar {
  today: Day;
  /** 0 is Sunday. */
  weekStart: number;
}

/** The days that Insights looks at, and how long each bar or point of its charts lasts. */
export interface Period extends Span, Calendar {
  step: Step;
}

export const todayOf = ({ dayStartHour }: Pick<Tracker, "dayStartHour">, now: number): Day =>
  dayOf(momentAt(now), dayStartHour);

export const isWithin = ({ from, to }: Span, day: Day): boolean => day >= from && day <= to;

/** The whole week, month or year that holds a day. */
export function spanAround(day: Day, step: Step, weekStart = 1): Span {
  if (step === "day") return { from: day, to: day };
  const date = new Date(day * DAY);
  if (step === "week") {
    const from = day - ((date.getUTCDay() - weekStart + 7) % 7);
    return { from, to: from + 6 };
  }
  if (step === "month") return monthOf(day);
  const from = monthStart(day, -date.getUTCMonth());
  return { from, to: monthStart(from, 12) - 1 };
}

export function spansOf({ from, to, step, weekStart }: Period): Span[] {
  const spans: Span[] = [];
  for (let day = from; day <= to; ) {
    const span = spanAround(day, step, weekStart);
    spans.push(span);
    day = span.to + 1;
  }
  return spans;
}

/** The range that ends today, or `back` such ranges earlier. */
export function recentPeriod(
  range: Exclude<Range, "all">,
  back: number,
  calendar: Calendar,
): Period {
  const { today, weekStart } = calendar;
  if (range === "year") {
    const from = monthStart(today, -11 - 12 * back);
    return { ...calendar, step: "month", from, to: Math.min(today, monthStart(from, 12) - 1) };
  }
  const days = { week: 7, month: 30, quarter: 13 * 7 }[range];
  const step = range === "quarter" ? "week" : "day";
  const to = spanAround(today, step, weekStart).to - days * back;
  return { ...calendar, step, from: to - days + 1, to: Math.min(today, to) };
}

/** In the finest step that keeps a chart of these days readable. */
export function fittedPeriod(span: Span, calendar: Calendar): Period {
  const days = span.to - span.from + 1;
  const step = days <= 31 ? "day" : days <= 182 ? "week" : days <= 1096 ? "month" : "year";
  return { ...calendar, ...span, step };
}
