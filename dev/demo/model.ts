import type { GoalInput } from "@/constants/goals";
import type { Details, FieldValue } from "@/constants/model";
import type { Rule, Supply } from "@/constants/schedule";
import type { Random } from "@/dev/demo/random";
import type { DemoWords } from "@/dev/demo/words";
import { DAY, type Day, HOUR, instantOfWallClock } from "@/utils/time";

/** By template field key, with numbers in base units. */
export type KeyedValues = Record<string, FieldValue>;

export interface DemoEntry {
  at: number;
  values: KeyedValues;
  note?: string;
  skipped?: boolean;
}

export interface DemoSchedule {
  label?: string;
  match: Record<string, string[]>;
  values?: KeyedValues;
  /** A service rule names its meter by field key. */
  rule: Rule;
  supply?: Omit<Supply, "countedAt">;
}

export interface DemoInput {
  random: Random;
  words: DemoWords;
  from: Day;
  today: Day;
}

/** A template's made-up entries and schedules. Entries may run past the present; those are left out. */
export interface DemoData {
  /** How many days the demo holds. */
  days: number;
  /** A little under the real rate, so that days worked out from it hold enough entries. */
  entriesPerDay: number;
  entries(input: DemoInput): Iterable<DemoEntry>;
  details?(firstDay: Day): Details;
  /** Each names its fields by key. */
  goals?: (Omit<GoalInput, "fieldIds"> & { fields: string[] })[];
  schedules(words: DemoWords, today: Day): DemoSchedule[];
}

export const atHour = (day: Day, hour: number): number =>
  instantOfWallClock(day * DAY + Math.round(hour * HOUR));

export const minutesAsSeconds = (minutes: number): number => Math.round(minutes * 60);
