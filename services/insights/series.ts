import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import type { Look, Measure, Phrase, Plot, Shares } from "@/services/insights/model";
import { isWithin, type Period, spansOf } from "@/services/insights/periods";
import { amountOf, say } from "@/services/insights/phrases";
import { fromBase } from "@/services/trackers/units";
import { median, sum } from "@/utils/numbers";
import type { Day } from "@/utils/time";

export interface Datum {
  day: Day;
  value: number;
  /** Its weight in a mean; 1 if not given. */
  weight?: number;
}

/** The stored number, in the base unit. */
export function storedNumber({ values }: Pick<Logged, "values">, field?: Field): number | null {
  const value = field && values[field.id];
  return typeof value === "number" && Number.isFinite(value) ? value : null;
}

/** A field's numbers in its shown unit, from the entries that have one. */
export function dataOf(entries: readonly Logged[], field: Field | undefined): Datum[] {
  const data: Datum[] = [];
  for (const entry of entries) {
    const value = storedNumber(entry, field);
    if (field && value !== null) data.push({ day: entry.day, value: fromBase(value, field.unit) });
  }
  return data;
}

export const countsOf = (entries: readonly Logged[]): Datum[] =>
  entries.map(({ day }) => ({ day, value: 1 }));

export const ofKind = (entries: readonly Logged[], ...kinds: string[]): Logged[] =>
  entries.filter(({ kind }) => kind !== null && kinds.includes(kind));

export function groupBy<T, Key>(items: readonly T[], keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Null if either is missing or the divisor is not above zero. */
export const ratio = (top: number | null, bottom: number | null): number | null =>
  top !== null && bottom !== null && bottom > 0 ? top / bottom : null;

export const totalOf = (data: readonly Datum[]): number | null =>
  data.length > 0 ? sum(data.map(({ value }) => value)) : null;

export const meanOf = (data: readonly Datum[]): number | null =>
  ratio(
    sum(data.map(({ value, weight = 1 }) => value * weight)),
    sum(data.map(({ weight = 1 }) => weight)),
  );

export const medianOf = (data: readonly Datum[]): number | null =>
  median(data.map(({ value }) => value));

export const highestOf = (data: readonly Pick<Datum, "value">[]): number | null =>
  data.length > 0 ? data.reduce((most, { value }) => Math.max(most, value), -Infinity) : null;

export const lowestOf = (data: readonly Datum[]): number | null =>
  data.length > 0 ? data.reduce((least, { value }) => Math.min(least, value), Infinity) : null;

/** The days on which any series was logged. Today is not over, so it counts only if it is the only one. */
export function averagedDays(series: readonly Datum[][], today: Day): Set<Day> {
  const days = new Set<Day>();
  for (const data of series) for (const { day } of data) days.add(day);
  if (days.size > 1) days.delete(today);
  return days;
}

/** Each series' average per day, over the `averagedDays`. */
export function dailyAverages(series: readonly Datum[][], today: Day): (number | null)[] {
  const days = averagedDays(series, today);
  return series.map((data) => ratio(totalOf(data.filter(({ day }) => days.has(day))), days.size));
}

/** How a week's or a month's data become one bar or point. */
const FOLDS = { total: totalOf, mean: meanOf, median: medianOf };
type Fold = keyof typeof FOLDS | "perDay";

export interface Series {
  label: Phrase;
  data: Datum[];
  look?: Look;
}

interface PlotSettings extends Pick<Plot, "type" | "measure" | "scale" | "icons"> {
  fold: Fold;
  series: Series[];
}

/** Null when nothing was logged in the period. */
export function plotOf(period: Period, { fold, series, ...settings }: PlotSettings): Plot | null {
  const drawn = series
    .map(({ label, data, look }, place) => ({
      label,
      look,
      place,
      data: data.filter(({ day }) => isWithin(period, day)),
    }))
    .filter(({ data }) => data.length > 0);
  if (drawn.length === 0) return null;
  const byDay = drawn.map(({ data }) => groupBy(data, ({ day }) => day));
  const spans = spansOf(period);
  const points = spans.map((span) => {
    const days = Array.from({ length: span.to - span.from + 1 }, (_, index) => span.from + index);
    const parts = byDay.map((groups) => days.flatMap((day) => groups.get(day) ?? []));
    if (fold === "perDay") return { ...span, values: dailyAverages(parts, period.today) };
    return { ...span, values: parts.map(FOLDS[fold]) };
  });
  return {
    ...settings,
    from: spans[0]?.from ?? period.from,
    to: spans.at(-1)?.to ?? period.to,
    step: period.step,
    isPerDay: fold === "perDay",
    series: drawn.map(({ label }) => label),
    places: series.length > 1 ? drawn.map(({ place }) => place) : undefined,
    looks: drawn.some(({ look }) => look) ? drawn.map(({ look }) => look) : undefined,
    points,
  };
}

const MOST_POINTS = 120;

/** A point for each value, oldest first, or null if there are none or too many to tell apart. */
export function lineThrough(
  span: Pick<Period, "from" | "to">,
  measure: Measure,
  label: Phrase,
  data: readonly { day: Day; value: number | null }[],
): Plot | null {
  if (data.length > MOST_POINTS || data.every(({ value }) => value === null)) return null;
  const points = data.map(({ day, value }) => ({ from: day, to: day, values: [value] }));
  const { from, to } = span;
  return { type: "line", from, to, step: "day", measure, series: [label], points };
}

const MOST_SHARES = 12;

/**
 * Each part's share of `whole`, which is their sum unless given. A negative part has no share. Null
 * if every share is 100% or 0%, since such a chart shows nothing.
 */
export function sharesOf(
  measure: Measure,
  parts: { label: Phrase; value: number; look?: Look }[],
  { whole = sum(parts.map(({ value }) => Math.max(0, value))), keepOrder = false } = {},
): Shares | null {
  if (!(whole > 0) || parts.every(({ value }) => value === whole || value === 0)) return null;
  const ordered = keepOrder ? [...parts] : [...parts].sort((a, b) => b.value - a.value);
  if (ordered.length > MOST_SHARES) {
    const rest = ordered.splice(MOST_SHARES - 1);
    ordered.push({ label: say("others"), value: sum(rest.map(({ value }) => value)) });
  }
  return {
    type: "shares",
    parts: ordered.map(({ label, value, look }) => ({
      label,
      look,
      amount: amountOf(measure, value),
      share: Math.min(1, Math.max(0, value) / whole),
    })),
  };
}

/** Without the noise that converting and adding leave in the last digits. */
export const withoutNoise = (value: number | null) =>
  value === null ? null : Number(value.toPrecision(12));
