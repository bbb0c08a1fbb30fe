import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { addAll, type EntrySink } from "@/services/insights/pass";
import { storedNumber } from "@/services/insights/series";
import { drivingOrder, type Stop } from "@/services/templates/car/odometer";
import { fieldByKey } from "@/services/trackers/fields";
import { sum } from "@/utils/numbers";

/** What was driven from one full tank to the next, and the fuel that it took. */
export interface Stretch {
  km: number;
  ml: number;
  /** Null unless every fill in it has a cost. */
  cost: number | null;
}

export interface Fill {
  entry: Logged;
  odometer: number | null;
  volume: number | null;
  status: "measured" | "baseline" | "partial" | "repeat" | "outOfOrder" | "noVolume";
  /** The stretch that this fill ends. Only a fill whose economy is measured has one. */
  stretch: Stretch | null;
}

/** Equal, apart from rounding errors from converting units. */
const isSame = (a: number | null, b: number | null) =>
  a === b || (a !== null && b !== null && Math.abs(a - b) < 1e-6);

/** Archived fields count too: a fill that was partial stays partial. */
const fieldsNamed = (fields: readonly Field[], ...keys: string[]) =>
  keys.map((key) => fields.find((field) => field.key === key));

type Valued = Pick<Logged, "values">;

/** Gives the test of whether two fills are one entered twice: alike in odometer, volume, cost and fullness. */
export function repeatTest(fields: readonly Field[]) {
  const [odometer, volume, cost, partial] = fieldsNamed(
    fields,
    "odometer",
    "volume",
    "cost",
    "partial",
  );
  const isPartial = ({ values }: Valued) => !!partial && values[partial.id] === true;
  const agreeOn = (a: Valued, b: Valued, field?: Field) =>
    isSame(storedNumber(a, field), storedNumber(b, field));
  return (a: Valued, b: Valued): boolean =>
    agreeOn(a, b, odometer) &&
    agreeOn(a, b, volume) &&
    agreeOn(a, b, cost) &&
    [odometer, volume].every((field) => storedNumber(a, field) !== null) &&
    isPartial(a) === isPartial(b);
}

/** Hands fuel entries on in the order driven, each with its part in the economy. */
export function fillAnalyser(fields: readonly Field[], take: (fill: Fill) => void): EntrySink {
  const [odometerField, volumeField, partial, missed] = fieldsNamed(
    fields,
    "odometer",
    "volume",
    "partial",
    "missed",
  );
  const isRepeat = repeatTest(fields);
  const costField = fieldByKey(fields, "cost");
  /** It waits for the next, which may be a copy that changes it. */
  let last: Fill | undefined;
  /** Since the last full tank; null while that is unknown. */
  let open: { odometer: number; ml: number; cost: number | null } | null = null;

  function analyse({ entry, odometer, isOutOfOrder }: Stop, previous?: Fill): Fill {
    const volume = storedNumber(entry, volumeField);
    const fill: Fill = { entry, odometer, volume, status: "baseline", stretch: null };
    if (previous && isRepeat(entry, previous.entry)) {
      fill.status = "repeat";
      // If a fill was entered twice, only the second copy is flagged by a lower reading that
      // follows.
      if (isOutOfOrder) {
        Object.assign(previous, { status: "outOfOrder", stretch: null });
        open = null;
      }
      return fill;
    }
    const isTicked = (field?: Field) => !!field && entry.values[field.id] === true;
    const hasVolume = volume !== null && volume > 0;
    if (isOutOfOrder || !hasVolume || isTicked(missed)) open = null;
    if (open && hasVolume) {
      const cost = storedNumber(entry, costField);
      open.ml += volume;
      open.cost = open.cost === null || cost === null ? null : open.cost + cost;
    }

    if (isOutOfOrder) fill.status = "outOfOrder";
    else if (isTicked(partial) || odometer === null || (open && odometer <= open.odometer)) {
      fill.status = hasVolume ? "partial" : "noVolume";
    } else {
      if (open) fill.stretch = { km: odometer - open.odometer, ml: open.ml, cost: open.cost };
      fill.status = open ? "measured" : hasVolume ? "baseline" : "noVolume";
      open = { odometer, ml: 0, cost: 0 };
    }
    return fill;
  }

  const stops = drivingOrder(odometerField, (stop) => {
    const previous = last;
    last = analyse(stop, previous);
    if (previous) take(previous);
  });
  return {
    add: stops.add,
    end() {
      stops.end();
      if (last) take(last);
    },
  };
}

export function analyseFills(fields: readonly Field[], entries: readonly Logged[]): Fill[] {
  const fills: Fill[] = [];
  addAll(
    fillAnalyser(fields, (fill) => fills.push(fill)),
    entries,
  );
  return fills;
}

export const stretchesOf = (fills: readonly Fill[]): Stretch[] =>
  fills.flatMap(({ stretch }) => stretch ?? []);

/** Totals, so that an average is never a mean of ratios. Null if there is nothing to add. */
export function joinStretches(stretches: readonly Stretch[]): Pick<Stretch, "km" | "ml"> | null {
  if (stretches.length === 0) return null;
  return { km: sum(stretches.map(({ km }) => km)), ml: sum(stretches.map(({ ml }) => ml)) };
}

/** Leaves repeated fills out of a list of entries. */
export function withoutRepeats(entries: readonly Logged[], fills: readonly Fill[]): Logged[] {
  const repeats = new Set(
    fills.filter(({ status }) => status === "repeat").map(({ entry }) => entry.id),
  );
  return entries.filter(({ id }) => !repeats.has(id));
}
