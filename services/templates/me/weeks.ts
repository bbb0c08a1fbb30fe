import { type Period, spanAround } from "@/services/insights/periods";

const FEWEST_WEEKS = 8;

/** For what happens only a few times a week: a range of days widens to whole weeks. */
export function inWeeks(period: Period): Period {
  if (period.step !== "day") return period;
  const lastWeek = spanAround(period.to, "week", period.weekStart);
  const from = Math.min(
    spanAround(period.from, "week", period.weekStart).from,
    lastWeek.from - 7 * (FEWEST_WEEKS - 1),
  );
  return {
    ...period,
    step: "week",
    from,
    to: Math.max(period.to, Math.min(lastWeek.to, period.today)),
  };
}
