import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import type { Measure } from "@/services/insights/model";
import { addAll, type EntrySink } from "@/services/insights/pass";
import { measureOf } from "@/services/insights/phrases";
import { ratio, storedNumber } from "@/services/insights/series";
import type { Day } from "@/utils/time";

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

/** Logged in another time zone, a later entry can be dated this many days earlier. */
const MOST_DAYS_BACK = 2;
const SORTED_AT_ONCE = 200;

/** A stop with the last odometer reading at or before it. */
type PlacedStop = Stop & { reached: number };

/**
 * Hands entries on in the order driven. Within a day the odometer decides, because imported entries
 * often have no time, and those typed in from a glovebox booklet all have today's.
 */
export function drivingOrder(field: Field | undefined, take: (stop: Stop) => void): EntrySink {
  let reached = -1;
  const unsorted: PlacedStop[] = [];
  let sortAt = SORTED_AT_ONCE;
  /** The last reading and the stops after it. They wait, since the next may show it to be wrong. */
  let unchecked: PlacedStop[] = [];

  function check(stop: PlacedStop) {
    const previous = unchecked[0];
    if (stop.odometer === null) {
      if (previous) unchecked.push(stop);
      else take(stop);
      return;
    }
    if (previous && stop.reached < previous.reached) {
      previous.isOutOfOrder = true;
      stop.isOutOfOrder = true;
    }
    for (const checked of unchecked) take(checked);
    unchecked = [stop];
  }

  function sortDaysBefore(end: Day) {
    unsorted.sort((a, b) => a.entry.day - b.entry.day || a.reached - b.reached);
    const settled = unsorted.findLastIndex(({ entry }) => entry.day < end) + 1;
    for (const stop of unsorted.splice(0, settled)) check(stop);
    sortAt = SORTED_AT_ONCE + 2 * unsorted.length;
  }

  return {
    add(entry) {
      const odometer = storedNumber(entry, field);
      reached = odometer ?? reached;
      unsorted.push({ entry, odometer, isOutOfOrder: false, reached });
      if (unsorted.length >= sortAt) sortDaysBefore(entry.day - MOST_DAYS_BACK);
    },
    end() {
      sortDaysBefore(Infinity);
      for (const stop of unchecked.splice(0)) take(stop);
    },
  };
}

export function inDrivingOrder(entries: readonly Logged[], field: Field | undefined): Stop[] {
  const stops: Stop[] = [];
  addAll(
    drivingOrder(field, (stop) => stops.push(stop)),
    entries,
  );
  return stops;
}

/** Whether a stop has an odometer that is in order. */
export const isOrderedReading = (stop: Stop): stop is Stop & { odometer: number } =>
  stop.odometer !== null && !stop.isOutOfOrder;

/** The last odometer among the entries that is in order. */
export const lastOrderedReading = (entries: readonly Logged[], field: Field | undefined) =>
  inDrivingOrder(entries, field).findLast(isOrderedReading)?.odometer ?? null;
