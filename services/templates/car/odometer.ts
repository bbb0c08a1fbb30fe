import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import type { Measure, Span } from "@/services/insights/model";
import { measureOf } from "@/services/insights/phrases";
import { type Datum, ratio, storedNumber } from "@/services/insights/series";

/** An odometer's figures are whole numbers. Any other field keeps its decimals. */
export const carMeasure = (field: Field): Measure =>
  field.key === "odometer" ? { ...measureOf(field), digits: 0 } : measureOf(field);

export const perDistanceMeasure = (cost: Field, odometer: Field | undefined): Measure => ({
  ...measureOf(cost),
  digits: 3,
  per: odometer?.unit ?? odometer?.label,
});

/** A total over so many days, per month. Null for less than four weeks. */
export const perMonth = (total: number | null, days: number): number | null =>
  days >= 28 ? ratio(total, days / (365.25 / 12)) : null;

export interface Stop {
  entry: Logged;
  /** In km. */
  odometer: number | null;
  /** The odometer runs backwards next to this entry, so it or its neighbour was mistyped. */
  isOutOfOrder: boolean;
}

/**
 * Entries in the order driven. Within a day the odometer decides, because imported entries often
 * have no time, and those typed in from a glovebox booklet all have today's.
 */
export function inDrivingOrder(entries: readonly Logged[], field: Field | undefined): Stop[] {
  let reached = -1;
  const stops = [...entries]
    .sort((a, b) => a.occurredAt - b.occurredAt)
    .map((entry) => {
      const odometer = storedNumber(entry, field);
      reached = odometer ?? reached;
      return { entry, odometer, isOutOfOrder: false, reached };
    })
    .sort((a, b) => a.entry.day - b.entry.day || a.reached - b.reached);
  let previous: (typeof stops)[number] | undefined;
  for (const stop of stops) {
    if (stop.odometer === null) continue;
    if (previous && stop.reached < previous.reached) {
      previous.isOutOfOrder = true;
      stop.isOutOfOrder = true;
    }
    previous = stop;
  }
  return stops;
}

/** The stops with an odometer that is in order. */
export const orderedReadings = (stops: readonly Stop[]): Stop[] =>
  stops.filter(({ odometer, isOutOfOrder }) => odometer !== null && !isOutOfOrder);

/** Kilometres for each day of a span: what lies between two readings is spread evenly. */
export function dailyDistances(stops: readonly Stop[], span: Span): Datum[] {
  const data: Datum[] = [];
  let previous: { day: number; odometer: number } | undefined;
  for (const { entry, odometer, isOutOfOrder } of stops) {
    if (odometer === null || isOutOfOrder) continue;
    if (previous && odometer >= previous.odometer) {
      const first = Math.min(previous.day + 1, entry.day);
      const value = (odometer - previous.odometer) / (entry.day - first + 1);
      const last = Math.min(entry.day, span.to);
      for (let day = Math.max(first, span.from); day <= last; day++) data.push({ day, value });
    }
    previous = { day: entry.day, odometer };
  }
  return data;
}

/** The entries after the first odometer reading, up to the day of the last one. */
export function entriesWhileMeasured(stops: readonly Stop[]): Logged[] {
  const readings = orderedReadings(stops);
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last) return [];
  return stops
    .slice(stops.indexOf(first) + 1)
    .map(({ entry }) => entry)
    .filter(({ day }) => day <= last.entry.day);
}
