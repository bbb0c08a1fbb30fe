import { nextTurn } from "@/utils/nextTurn";

/** Awaited between small steps of long work, so that the screen stays alive. */
export type Pace = () => Promise<void> | undefined;

/** Gives the thread up once the work has held it for a slice. */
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
