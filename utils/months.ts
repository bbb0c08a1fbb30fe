import { DAY, type Day } from "@/utils/time";

/** The first day of the month that is `months` after this day's. */
export function monthStart(day: Day, months = 0): Day {
  const date = new Date(day * DAY);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months) / DAY;
}

/** The first and last day of the month that holds `day`. */
export const monthOf = (day: Day): { from: Day; to: Day } => ({
  from: monthStart(day),
  to: monthStart(day, 1) - 1,
});

/** 31 January and a month is the last day of February. */
export function monthsAfter(day: Day, months: number): Day {
  const { from, to } = monthOf(monthStart(day, months));
  return Math.min(from + day - monthStart(day), to);
}
