// A factor is something that a day either had or lacked, such as a run. This also works out on
// which days that is known.
import { quantile } from "simple-statistics";
import type { DailyFigure } from "@/services/compare/dailyFigures";
import type { History } from "@/services/compare/history";
import type { Phrase } from "@/services/insights/model";
import { isWithin } from "@/services/insights/periods";
import { amountOf, say } from "@/services/insights/phrases";
import { roundTo } from "@/utils/numbers";
import type { Day } from "@/utils/time";

export interface Factor {
  figure: DailyFigure;
  label: Phrase;
  /** Whether the factor was present on a day, given that day's value of the figure. */
  holds(value: number): boolean;
}

const QUARTER_HOUR = 900;

/**
 * The threshold that about a third of the days are below. It is rounded, so that the label states
 * it exactly.
 */
function lowLimit({ byDay, measure }: DailyFigure): number {
  const limit = quantile([...byDay.values()], 1 / 3);
  if (measure.kind === "rating") return roundTo(limit, 0);
  if (measure.kind !== "duration") return Number(limit.toPrecision(2));
  const step = limit > 8 * QUARTER_HOUR ? QUARTER_HOUR : 60;
  return Math.round(limit / step) * step;
}

/**
 * Whether the two figures depend on each other by design: one is logged only with the other, or in
 * its place.
 */
function followsFromLogging(outcome: DailyFigure, other: DailyFigure): boolean {
  if (outcome === other) return true;
  if (outcome.source !== other.source) return false;
  if (!outcome.field || !other.field) return true;
  return outcome.field.id === other.field.id && outcome.field.type !== "multiselect";
}

export function factorsFor({ figures }: History, outcome: DailyFigure): Factor[] {
  return figures.flatMap((figure): Factor[] => {
    const { factorName: name, type, measure } = figure;
    if (name === null || followsFromLogging(outcome, figure)) return [];
    if (type === "event") return [{ figure, label: name, holds: (count) => count > 0 }];
    const limit = lowLimit(figure);
    const label = say("compare:under", { name, amount: amountOf(measure, limit) });
    return [{ figure, label, holds: (value) => value < limit }];
  });
}

/** An event's count is 0 on a day without it, while its tracker was in use. */
export function valueOn({ inUse }: History, figure: DailyFigure, day: Day): number | null {
  const used = inUse.get(figure.trackerId);
  if (!used || day < used.from) return null;
  return figure.byDay.get(day) ?? (figure.type === "event" && isWithin(used, day) ? 0 : null);
}

/**
 * The days to compare. Today is not over. Two events are both missing on a day when the app was
 * not opened, which would link them, so they are compared on days that have some other entry.
 * Someone who logs little else has no such days, and then every day counts.
 */
export function daysToCompare(history: History, outcome: DailyFigure, other: DailyFigure): Day[] {
  const days = Array.from({ length: history.to - history.from }, (_, at) => history.from + at);
  if (outcome.type === "amount" || other.type === "amount") return days;
  const isOneEntry = outcome.source === other.source;
  // A source with no kind stands for all of its tracker's entries.
  const isOf = (source: string, figure: DailyFigure) =>
    figure.source.endsWith("/") ? source.startsWith(figure.source) : source === figure.source;
  const showsUse = (source: string) =>
    isOneEntry ? isOf(source, outcome) : !isOf(source, outcome) && !isOf(source, other);
  const used = days.filter((day) => history.sources.get(day)?.some(showsUse));
  const known = days.filter((day) => valueOn(history, outcome, day) !== null);
  return isOneEntry || 2 * used.length >= known.length ? used : days;
}
