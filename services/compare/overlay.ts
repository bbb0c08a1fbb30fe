import type { DailyFigure } from "@/services/compare/dailyFigures";
import { valueOn } from "@/services/compare/factors";
import type { History } from "@/services/compare/history";
import type { Plot } from "@/services/insights/model";
import type { Period } from "@/services/insights/periods";
import { plotOf } from "@/services/insights/series";
import { ratingRange } from "@/services/trackers/fields";

/** Longer ranges are drawn by week. */
const MOST_DAYS = 92;

/**
 * Two figures over the same points, each to be drawn on its own axis. An event is drawn as bars of
 * its count, unless both are events. Null if either has nothing in the range.
 */
export function overlayOf(
  history: History,
  figures: [DailyFigure, DailyFigure],
  weekStart: number,
): [Plot, Plot] | null {
  const { from, to } = history;
  const step = to - from < MOST_DAYS ? "day" : "week";
  const period: Period = { from, to, today: to, weekStart, step };
  const days = Array.from({ length: to - from + 1 }, (_, at) => from + at);
  const barsAt = figures.map(({ type }) => type).lastIndexOf("event");
  const [first, second] = figures.map((figure, at) => {
    const { label, measure, field } = figure;
    const data = days.flatMap((day) => {
      const value = valueOn(history, figure, day);
      return value === null ? [] : [{ day, value }];
    });
    return plotOf(period, {
      type: at === barsAt ? "bars" : "line",
      fold: figure.type === "event" ? "total" : "mean",
      measure,
      series: [{ label, data }],
      scale: field?.type === "rating" ? ratingRange(field) : undefined,
    });
  });
  return first && second ? [first, second] : null;
}
