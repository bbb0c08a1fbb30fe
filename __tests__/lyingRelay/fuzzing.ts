import fc from "fast-check";

export const RUNS = { seed: 1, numRuns: Number(process.env.FUZZ_RUNS ?? 30) };
export const MANY_RUNS = { ...RUNS, numRuns: RUNS.numRuns * 30 };

export const spliced = (text, at, removed, inserted) =>
  text.slice(0, at % (text.length + 1)) + inserted + text.slice((at % (text.length + 1)) + removed);
export const splices = (unit) => fc.tuple(fc.nat(), fc.nat(3), fc.string({ unit, maxLength: 4 }));
