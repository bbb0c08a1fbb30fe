import type { Database } from "@/db/database";
import { createPace, type Pace } from "@/utils/pace";

/**
 * How long background work runs between pauses. It is short, since a tap may have to wait that
 * long.
 */
const SLICE_MS = 4;
/** Long enough for the screen to show what the user has just saved. */
const PAUSE_AFTER_SAVE_MS = 100;
/** From a finger landing until it has lifted and its save has begun. */
const TAP_MS = 200;

/** After a pause, work runs at least this long, or saves in quick succession would starve it. */
const MIN_RUN_MS = 50;

let touchedAt = -Infinity;

/**
 * Call it when a touch begins. Background work pauses, so that the database is free when the tap
 * saves.
 */
export function expectTap(): void {
  touchedAt = performance.now();
}

/**
 * Paces background work such as sync or an import. `pace` yields the thread and lets the user's
 * reads and writes finish first. `giveWay` pauses the work briefly after a save.
 */
export function backgroundPace(db: Database): { pace: Pace; giveWay(): void } {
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
