import type { Database } from "@/db/database";
import { createPace, type Pace } from "@/utils/pace";

/** Nobody is watching this work, and a tap may wait for a whole slice. */
const SLICE_MS = 4;
/** Long enough for the screen to show what the user has just saved. */
const RIGHT_OF_WAY_MS = 100;

/** Yields like any long work, and then also lets the user's own reads and writes finish first. */
export function politePace(db: Database): { pace: Pace; giveWay(): void } {
  const pace = createPace(SLICE_MS);
  let givesWayUntil = 0;
  async function standBack() {
    await db.read(async () => {});
    const left = givesWayUntil - performance.now();
    if (left > 0) await new Promise((resume) => setTimeout(resume, left));
  }
  return {
    pace: () => pace()?.then(standBack),
    giveWay() {
      givesWayUntil = performance.now() + RIGHT_OF_WAY_MS;
    },
  };
}
