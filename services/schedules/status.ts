import { DAY, type Day, HOUR } from "@/utils/time";

/**
 * `unstarted` has nothing to count from. `soon` is close enough to be done now. `lapsed` is a
 * medicine that has not been logged for days, and `ended` has no occurrence left.
 */
export type DueState = "unstarted" | "upcoming" | "soon" | "due" | "overdue" | "lapsed" | "ended";

export interface TimedStatus {
  state: DueState;
  /** Null when nothing recent says when. */
  dueAt: number | null;
}

export interface DayStatus {
  state: DueState;
  dueDay: Day | null;
}

export interface ServiceStatus extends DayStatus {
  /** These two are in the meter's base unit. What is left is negative once it has passed. */
  dueReading: number | null;
  distanceLeft: number | null;
  /** The day on which the due reading will be reached at the recent pace, if that is known. */
  distanceDay?: Day;
  /** Where the last work is noted with no meter reading, so that no distance can be counted. */
  lacksReading: "entry" | "rule" | null;
}

export interface AsNeededStatus {
  /** `undecided` waits for its owner to say whether it is regular or as needed. */
  state: "asNeeded" | "undecided";
  /** When the user's limits next allow a dose. Null if they do now. */
  notBefore: number | null;
  /** Doses in the past 24 hours. */
  count: number;
  maxPerDay: number | null;
}

export type Status = TimedStatus | DayStatus | ServiceStatus | AsNeededStatus;

/** How a dose, or the lack of one, stands against its schedule. */
export type Outcome = "taken" | "skipped" | "missed";

export interface DatedOutcome {
  at: number;
  outcome: Outcome;
}

/** Something that fell due reads "due" for this long, and "overdue" after. */
const GRACE = HOUR;

export const stateWhenLate = (lateness: number): DueState => (lateness < GRACE ? "due" : "overdue");

export function stateOnDay(daysLeft: number, soonDays: number): DueState {
  if (daysLeft <= 0) return daysLeft < 0 ? "overdue" : "due";
  return daysLeft <= soonDays ? "soon" : "upcoming";
}

/** Two doses or more were missed in a row, the first of them two days ago or more. */
export const hasLapsed = (missedAt: readonly number[], now: number): boolean =>
  missedAt.length >= 2 && now - Math.min(...missedAt) >= 2 * DAY;
