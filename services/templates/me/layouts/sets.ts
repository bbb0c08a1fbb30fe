import type { Cells } from "@/services/templates/importHints";

type SetRow = Record<"name" | "reps" | "load" | "distance" | "duration", string> & {
  isWarmup: boolean;
};

/** A row of a lifting log is one set, unless it has only a distance or a time, as a run does. */
export function setCells({ name, reps, load, distance, duration, isWarmup }: SetRow): Cells {
  if (!reps && !load && (distance || duration)) {
    return { type: "workout", activity: name, distance, duration };
  }
  const warmup = isWarmup ? "true" : "";
  return { type: "strength", exercise: name, sets: "1", reps, load, warmup, distance, duration };
}
