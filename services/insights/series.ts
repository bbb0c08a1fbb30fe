import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import type { Look, Measure, Phrase, Plot, Shares, Span } from "@/services/insights/model";
import { isWithin, type Period, spansOf } from "@/services/insights/periods";
import { amountOf, say } from "@/services/insights/phrases";
import { fromBase } from "@/services/trackers/units";
import { median, sum, toDigits } from "@/utils/numbers";
import type { Day } from "@/utils/time";

/** One value, or the total of a day's values. */
export interface Datum {
  day: Day;
  value: number;
  /** What a total is divided by to give its mean; 1 if not given. */
  weight?: number;
}

/** The stored number, in the base unit. */
export function storedNumber({ values }: Pick<Logged, "values">, field?: Field): number | null {
  const value = field && values[field.id];
  return typeof value === "number" && Number.isFinite(value) ? value : null;
}

/** The number in the field's shown unit. */
export function shownNumber(entry: Pick<Logged, "values">, field?: Field): number | null {
  const value = storedNumber(entry, field);
  return field && value !== null ? fromBase(value, field.unit) : null;
}

/** A field's shown numbers, from the entries that have one. */
export function dataOf(entries: readonly Logged[], field: Field | undefined): Datum[] {
  const data: Datum[] = [];
  for (const entry of entries) {
    const value = shownNumber(entry, field);
    if (value !== null) data.push({ day: entry.day, value });
  }
  return data;
}

/** A text field's value, or nothing. */
export const textOf = ({ values }: Logged, field: Field): string =>
  String(values[field.id] ?? "").trim();

/** A copy, oldest first. */
export const byTime = (entries: readonly Logged[]): Logged[] =>
  [...entries].sort((a, b) => a.occurredAt - b.occurredAt);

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

export function totalOf(data: readonly Datum[]): number | null {
  let total = 0;
  for (const { value } of data) total += value;
  return data.length > 0 ? total : null;
}

export function weightOf(data: readonly Datum[]): number {
  let total = 0;
  for (const { weight = 1 } of data) total += weight;
  return total;
}

export const meanOf = (data: readonly Datum[]): number | null =>
  ratio(totalOf(data), weightOf(data));

export const dataWithin = <T extends { day: Day }>(span: Span, data: readonly T[]): T[] =>
  data.filter(({ day }) => isWithin(span, day));

export const medianOf = (data: readonly Datum[]): number | null =>
  median(data.map(({ value }) => value));

export const highestOf = (data: readonly Pick<Datum, "value">[]): number | null =>
  data.length > 0 ? data.reduce((most, { value }) => Math.max(most, value), -Infinity) : null;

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
  const leftOut = days.has(today) ? null : today;
  return series.map((data) => ratio(totalOf(data.filter(({ day }) => day !== leftOut)), days.size));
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

/** Data are nearly in order, so each datum's span is looked for from the last one's. */
function splitBySpan(spans: readonly Span[], data: readonly Datum[]): Datum[][] {
  const parts = spans.map((): Datum[] => []);
  let at = 0;
  for (const datum of data) {
    while (datum.day > (spans[at]?.to ?? Infinity)) at++;
    while (datum.day < (spans[at]?.from ?? -Infinity)) at--;
    parts[at]?.push(datum);
  }
  return parts;
}

/** Null when nothing was logged in the period. */
export function plotOf(period: Period, { fold, series, ...settings }: PlotSettings): Plot | null {
  const drawn = series
    .map(({ label, data, look }, place) => ({
      label,
      look,
      place,
      data: dataWithin(period, data),
    }))
    .filter(({ data }) => data.length > 0);
  if (drawn.length === 0) return null;
  const spans = spansOf(period);
  const bySpan = drawn.map(({ data }) => splitBySpan(spans, data));
  const points = spans.map((span, at) => {
    const parts = bySpan.map((split) => split[at] ?? []);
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

/** Null is a gap in the line. */
export interface LinePoint {
  day: Day;
  value: number | null;
}

/** Collects points for `lineThrough`, until there are too many for it. */
export function addPoint(points: LinePoint[], day: Day, value: number | null): void {
  if (points.length <= MOST_POINTS) points.push({ day, value });
}

/** A point for each value, oldest first, or null if there are none or too many to tell apart. */
export function lineThrough(
  span: Pick<Period, "from" | "to">,
  measure: Measure,
  label: Phrase,
  data: readonly LinePoint[],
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
export const withoutNoise = (value: number | null) => (value === null ? null : toDigits(value, 12));
