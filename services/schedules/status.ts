import { type Day, HOUR } from "@/utils/time";

/** `unstarted` has nothing to count from; `soon` is close enough to be done now. */
export type DueState = "unstarted" | "upcoming" | "soon" | "due" | "overdue";

export interface TimedStatus {
  state: DueState;
  /** Null when nothing recent says when. */
  dueAt: number | null;
}

export interface ServiceStatus {
  state: DueState;
  dueDay: Day | null;
  /** These two are in the meter's base unit. What is left is negative once it has passed. */
  dueReading: number | null;
  distanceLeft: number | null;
}

/** How a dose, or the lack of one, stands against its schedule. */
export type Outcome = "taken" | "skipped" | "missed";

/** Something that fell due reads "due" for this long, and "overdue" after. */
const GRACE = HOUR;

export const stateWhenLate = (lateness: number): DueState => (lateness < GRACE ? "due" : "overdue");
