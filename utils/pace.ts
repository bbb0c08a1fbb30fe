import { nextTurn } from "@/utils/nextTurn";

/** Awaited between small steps of long work, so that the screen stays alive. */
export type Pace = () => Promise<void> | undefined;

/** Yields to the event loop whenever the work has run for one time slice. */
export function createPace(sliceMs = 12): Pace {
  let sliceStart = performance.now();
  return () => {
    if (performance.now() - sliceStart < sliceMs) return;
    return new Promise((resume) =>
      nextTurn(() => {
        sliceStart = performance.now();
        resume();
      }),
    );
  };
}
