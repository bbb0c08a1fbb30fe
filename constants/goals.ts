import * as v from "valibot";
import type { Day } from "@/utils/time";

export const GOAL_LIMITS = {
  perTracker: 20,
  /** Beyond these, the oldest targets are dropped. */
  targets: 200,
  amount: 1e9,
  /** How many days or weeks are read back, so that the cost does not grow with history. */
  periods: { day: 1000, week: 156 },
} as const;

export const GOAL_TYPES = ["atLeast", "atMost", "daysSince"] as const;
export const GOAL_PERIODS = ["day", "week"] as const;

/** What a goal counts and how. It is fixed once saved; only the target changes. */
export interface GoalRule {
  type: (typeof GOAL_TYPES)[number];
  /** Always `day` for `daysSince`. */
  per: (typeof GOAL_PERIODS)[number];
  /** An option of the tracker's kind field, or null for every entry. */
  kind: string | null;
  /** The number or duration fields to add up. With none, entries are counted. */
  fieldIds: string[];
}

/** A goal as the editor or a starter gives it. */
export interface GoalInput extends GoalRule {
  /** A count, seconds, or a number in its base unit. 0 for `daysSince`. */
  amount: number;
}

export interface Target {
  /**
   * The day on which the target was set. It applies to the whole day or week that contains that
   * day, and to later ones.
   */
  from: Day;
  amount: number;
}

export interface KnownGoal extends GoalRule {
  id: string;
  /** 0 is Sunday. Stored, so that all members count the same weeks. */
  weekStart: number;
  /** Oldest first. The first target also applies to the time before it was set. */
  targets: [Target, ...Target[]];
}

/** Part of the tracker's record. One in a later release's form is kept and not shown. */
export type Goal = KnownGoal | { id: string };

const within = (min: number, max: number) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));
const whole = (min: number, max: number) => v.pipe(within(min, max), v.integer());

const knownGoalSchema = v.looseObject({
  type: v.picklist(GOAL_TYPES),
  per: v.picklist(GOAL_PERIODS),
  kind: v.nullable(v.string()),
  fieldIds: v.pipe(v.array(v.string()), v.maxLength(50)),
  weekStart: whole(0, 6),
  targets: v.pipe(
    v.array(v.looseObject({ from: whole(-1e6, 1e6), amount: within(0, GOAL_LIMITS.amount) })),
    v.minLength(1),
    v.maxLength(GOAL_LIMITS.targets),
  ),
});

export const isKnownGoal = (goal: Goal): goal is KnownGoal => v.is(knownGoalSchema, goal);

/** Checks a goal from another device, and keeps whatever a later release added to it. */
export const goalSchema: v.GenericSchema<unknown, Goal> = v.looseObject({ id: v.string() });
