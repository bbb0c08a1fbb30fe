import { DAY, type Day } from "@/utils/time";

/** The first and last day of the month that holds `day`. */
export function monthOf(day: Day): { from: Day; to: Day } {
  const date = new Date(day * DAY);
  const firstOf = (month: number) => Date.UTC(date.getUTCFullYear(), month) / DAY;
  return { from: firstOf(date.getUTCMonth()), to: firstOf(date.getUTCMonth() + 1) - 1 };
}
