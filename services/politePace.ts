import type { Database } from "@/db/database";
import { createPace, type Pace } from "@/utils/pace";

/** Nobody is watching this work, and a tap may wait for a whole slice. */
const SLICE_MS = 4;
/** Long enough for the screen to show what the user has just saved. */
const PAUSE_AFTER_SAVE_MS = 100;
/** From a finger landing until it has lifted and its save has begun. */
const TAP_MS = 200;

/** After standing back, work goes on this long, or saves in quick succession would starve it. */
const MIN_RUN_MS = 50;

let touchedAt = -Infinity;

/** Called as a finger lands, so that the connection is free by the time that it lifts. */
export function expectTap(): void {
  touchedAt = performance.now();
}

/** Yields like any long work, and then also lets the user's own reads and writes finish first. */
export function politePace(db: Database): { pace: Pace; giveWay(): void } {
  const pace = createPace(SLICE_MS);
  let pausedUntil = 0;
  let runsUntil = 0;
  function timeToWait() {
    const now = performance.now();
    return now < runsUntil ? 0 : Math.max(pausedUntil, touchedAt + TAP_MS) - now;
  }
  async function waitForUser() {
    await db.read(async () => {});
    const left = timeToWait();
    if (left <= 0) return;
    await new Promise((resume) => setTimeout(resume, left));
    runsUntil = performance.now() + MIN_RUN_MS;
  }
  return {
    pace: () => pace()?.then(waitForUser) ?? (timeToWait() > 0 ? waitForUser() : undefined),
    giveWay() {
      pausedUntil = performance.now() + PAUSE_AFTER_SAVE_MS;
    },
  };
}
