// What a template provides for a kind that is logged set by set, such as lifting.
import type { TrackerWithFields, Values } from "@/constants/model";
import type { Session } from "@/db/database";
import type { Phrase } from "@/services/insights/model";

export interface SetValues {
  /** Of the entry that it comes from. */
  id: string;
  /** Such as "5 × 80 kg". */
  label: Phrase;
  values: Values;
}

/** One exercise, today and on the last day before. */
export interface ExerciseSets {
  name: string;
  today: SetValues[];
  lastTime: SetValues[];
}

/** The session that is under way. */
export interface OpenSession {
  lastSetAt: number;
  /** Set when the last set broke a record. */
  record: Phrase | null;
  /** Today's, in the order begun. */
  exercises: ExerciseSets[];
  next: SetValues & { name: string };
}

export interface SetRules {
  /** Null unless a set was logged a short while ago. */
  openSession(session: Session, tracker: TrackerWithFields): Promise<OpenSession | null>;
  /** The exercise that an editor's values name, or "" if they are not of a set. */
  exerciseIn(tracker: TrackerWithFields, values: Values): string;
  /** Null for an exercise that was never logged. `next` is what a new set starts from. */
  setsOf(
    session: Session,
    tracker: TrackerWithFields,
    exercise: string,
  ): Promise<(ExerciseSets & { next: SetValues; latest: SetValues }) | null>;
}
