// Strength entries as sets: reading them, estimating from them and finding records.

import type { Field, TrackerWithFields } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { createGroups } from "@/services/insights/groups";
import type { Phrase } from "@/services/insights/model";
import { amountOf, COUNT, measureOf, present, say, sayCount } from "@/services/insights/phrases";
import { ofKind, storedNumber, textOf, withoutNoise } from "@/services/insights/series";
import { fieldByKey } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import { roundTo } from "@/utils/numbers";
import { foldText } from "@/utils/text";

/** One entry: a set, or several equal ones. */
export interface Lift {
  entry: Logged;
  name: string;
  /** The same however the name was typed. */
  exercise: string;
  /** In the unit shown. Null for body weight. */
  load: number | null;
  reps: number | null;
  sets: number;
  isWarmup: boolean;
}

/** From longer sets, an estimate is too far off. */
const MOST_REPS = 12;

/** Returns what reads a strength entry as a set. One that names no exercise is none. */
export function liftReader({ fields }: TrackerWithFields) {
  const [exercise, load, reps] = ["exercise", "load", "reps"].map((key) => fieldByKey(fields, key));
  // Archiving these must not turn old warm-ups into records, or three sets into one.
  const [sets, warmup] = ["sets", "warmup"].map((key) => fields.find((field) => field.key === key));
  const folded = createGroups(foldText);
  return (entry: Logged): Lift | null => {
    const name = exercise && textOf(entry, exercise);
    if (!name) return null;
    const stored = storedNumber(entry, load);
    return {
      entry,
      name,
      exercise: folded.of(name),
      load: load && stored ? withoutNoise(fromBase(stored, load.unit)) : null,
      reps: storedNumber(entry, reps),
      sets: storedNumber(entry, sets) ?? 1,
      isWarmup: entry.values[warmup?.id ?? ""] === true,
    };
  };
}

export const liftsOf = (tracker: TrackerWithFields, entries: readonly Logged[]): Lift[] =>
  present(ofKind(entries, "strength").map(liftReader(tracker)));

/** A warm-up, or an attempt with no rep, is in no figure. */
export const isWorkSet = ({ isWarmup, reps }: Lift) => !isWarmup && reps !== 0;

/** Epley's formula, to one decimal. A single is its own maximum. */
export function oneRepMax({ load, reps }: Lift): number | null {
  if (load === null || reps === null || reps < 1 || reps > MOST_REPS) return null;
  return reps === 1 ? load : roundTo(load * (1 + reps / 30), 1);
}

/** `5 × 80 kg` */
export function setPhrase({ load, reps, sets, isWarmup }: Lift, loadField?: Field): Phrase {
  const weight = loadField && load !== null ? amountOf(measureOf(loadField), load) : null;
  let set: Phrase = weight ?? (reps === null ? say("unknown") : sayCount("reps", reps));
  if (weight && reps !== null)
    set = say("meFigures:lift.set", { reps: amountOf(COUNT, reps), load: weight });
  if (sets > 1) set = say("meFigures:lift.times", { set, sets: amountOf(COUNT, sets) });
  return isWarmup ? say("meFigures:lift.warmup", { set }) : set;
}

const RECORDS = {
  load: ({ load }: Lift) => load,
  estimate: oneRepMax,
  reps: ({ load, reps }: Lift) => (load === null ? reps : null),
};
type RecordName = keyof typeof RECORDS;

/** The best of the earlier sets that a set competes with. */
export interface Bests extends Partial<Record<RecordName, number>> {
  hasOtherDay?: boolean;
}

export function addToBests(bests: Bests, lift: Lift, earlier: Lift): void {
  if (earlier.exercise !== lift.exercise || !isWorkSet(earlier)) return;
  bests.hasOtherDay ||= earlier.entry.day !== lift.entry.day;
  for (const name of ["load", "estimate", "reps"] as const) {
    const value = RECORDS[name](earlier);
    if (value !== null) bests[name] = Math.max(value, bests[name] ?? value);
  }
}

/** What a set did better than all earlier ones. An exercise's first day sets no record. */
export function recordOf(lift: Lift, bests: Bests, loadField: Field): Phrase | null {
  if (!isWorkSet(lift) || !bests.hasOtherDay) return null;
  const beaten = (name: RecordName) => {
    const value = RECORDS[name](lift);
    return value !== null && value > (bests[name] ?? Infinity) ? value : null;
  };
  const measure = measureOf(loadField);
  const load = beaten("load");
  if (load) return say("meFigures:record.load", { value: amountOf(measure, load) });
  const estimate = beaten("estimate");
  if (estimate) return say("meFigures:record.estimate", { value: amountOf(measure, estimate) });
  const reps = beaten("reps");
  return reps ? say("meFigures:record.load", { value: sayCount("reps", reps) }) : null;
}
