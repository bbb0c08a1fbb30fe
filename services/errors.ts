import { StorageError } from "@/db/storageError";
import type errors from "@/locales/en/errors.json";

/** A key of the `errors` strings. */
export type ProblemCode = keyof typeof errors;

/** Something wrong with one input, for the screen to word and show beside it. */
export interface Problem {
  /** A field id, or a form path such as `note` or `fields.2.label`. */
  path: string;
  code: ProblemCode;
  params?: Record<string, string | number>;
}

/** A write that the rules refused. Nothing was changed. */
export class Refusal extends Error {
  constructor(readonly problems: [Problem, ...Problem[]]) {
    super(problems[0].code);
    this.name = "Refusal";
  }
}

export const refusal = (code: ProblemCode, params?: Problem["params"]) =>
  new Refusal([{ path: "", code, params }]);

export function refuseIfAny([first, ...rest]: Problem[]): void {
  if (first) throw new Refusal([first, ...rest]);
}

/** What to tell the user about any failed write. */
export function problemOf(error: unknown): Problem {
  if (error instanceof Refusal) return error.problems[0];
  const isFull = error instanceof StorageError && error.fault === "full";
  return { path: "", code: isFull ? "storageFull" : "writeFailed" };
}
