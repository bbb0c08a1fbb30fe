const SLICE_MS = 12;

/** Awaited between small steps of long work, so that the screen stays alive. */
export type Pace = () => Promise<void> | undefined;

/** Gives the thread up once the work has held it for a slice. */
export function createPace(): Pace {
  let sliceStart = performance.now();
  return () => {
    if (performance.now() - sliceStart < SLICE_MS) return;
    return new Promise((resume) =>
      setTimeout(() => {
        sliceStart = performance.now();
        resume();
      }),
    );
  };
}
