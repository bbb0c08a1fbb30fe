import type { LabelledSpan, Plot, Span, Step } from "@/services/insights/model";
import { fittedPeriod, spansOf } from "@/services/insights/periods";
import { present } from "@/services/insights/phrases";
import { sum } from "@/utils/numbers";

export interface ValueAxis {
  min: number;
  max: number;
  /** Lowest first, in the axis's own unit. */
  ticks: number[];
  /** How many of the plot's units make one of the axis's: 3600 when it counts hours. */
  factor: number;
}

const MOST_INTERVALS = 4;

/** The first of 1, 2, 5, 10, 20… that is at least `least`. */
function roundStep(least: number): number {
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 5].find((multiple) => multiple * power >= least) ?? 10);
}

/** A bar chart's axis starts at zero. A line chart's spans only the range around its values. */
export function valueAxis({ type, points, measure, scale }: Plot): ValueAxis {
  const stackEnds = (parts: number[]) =>
    [1, -1].map((sign) => sum(parts.filter((part) => part * sign > 0)));
  const values = points.flatMap(({ values }) =>
    type === "bars" ? stackEnds(present(values)) : present(values),
  );
  const bounds = [...values, ...(type === "bars" ? [0] : []), ...Object.values(scale ?? {})];
  const [lowest, highest] = [Math.min(...bounds), Math.max(...bounds)];
  const factor = measure.kind !== "duration" ? 1 : highest >= 2 * 3600 ? 3600 : 60;
  const isFlat = highest - lowest <= Math.abs(highest) * 1e-9;
  const margin = isFlat ? Math.abs(highest / factor) / 10 || 1 : 0;
  const low = lowest >= 0 ? Math.max(0, lowest / factor - margin) : lowest / factor - margin;
  const high = highest / factor + margin;
  const isWhole = values.every((value) => Number.isInteger(value / factor)) || scale !== undefined;
  const step = Math.max(
    roundStep((high - low) / (MOST_INTERVALS + (scale ? 1 : 0))),
    isWhole ? 1 : 0,
  );
  const [first, last] = [Math.floor(low / step + 1e-9), Math.ceil(high / step - 1e-9)];
  const count = Math.max(1, last - first) + 1;
  const ticks = Array.from({ length: count }, (_, index) => (first + index) * step);
  return { min: first * step * factor, max: (first + count - 1) * step * factor, ticks, factor };
}

/** Where the middle of a span lies across a plot, from 0 to 1. */
export const placeOf = (plot: Span, { from, to }: Span): number =>
  ((from + to + 1) / 2 - plot.from) / (plot.to + 1 - plot.from);

/** The days, weeks, months or years to label, thinned from the latest back to fit `most`. */
export function timeAxis(
  plot: Plot,
  most: (step: Step) => number,
): { step: Step; spans: LabelledSpan[] } {
  if (plot.ticks) return { step: plot.step, spans: plot.ticks };
  const isRegular = plot.step !== "day" || plot.points.length === plot.to - plot.from + 1;
  const fitted = fittedPeriod(plot, { today: plot.to, weekStart: 1 });
  const isOwn = isRegular && (plot.step !== "day" || fitted.step === "day");
  // A line through single days is labelled by day, until it is long enough to be by month.
  const step = isOwn ? plot.step : fitted.step === "week" ? "day" : fitted.step;
  const all = (isOwn ? plot.points : spansOf({ ...fitted, step })).filter((span) => {
    const place = placeOf(plot, span);
    return place > 0 && place < 1;
  });
  const every = Math.ceil(all.length / Math.max(1, most(step)));
  const offset = Math.floor((every - 1) / 2);
  return { step, spans: all.filter((_, index) => (all.length - 1 - index) % every === offset) };
}
