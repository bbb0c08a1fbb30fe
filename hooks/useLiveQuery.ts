import type { Database } from "@/db/database";
import { useAppContext } from "@/hooks/useAppContext";
import { type ReadSource, useLiveRead } from "@/hooks/useLiveRead";
import { type Query, sharedReads, startRead } from "@/stores/reads";

export interface Watch extends Pick<ReadSource<unknown>, "ignoresCommits" | "goesFirst"> {
  /** Narrows to one tracker's rows. */
  trackerId?: string;
  /**
   * Queries with the same name, tracker and inputs share one read. Such a query may depend on
   * nothing but the database and its inputs.
   */
  sharedAs?: string;
}

export function querySource<T>(
  db: Database,
  query: Query<T>,
  watch: Watch,
  inputs: unknown,
): ReadSource<T> {
  const { trackerId, sharedAs, ...timing } = watch;
  const key = JSON.stringify([watch, inputs]);
  const start = () => startRead(db, query, trackerId);
  if (!sharedAs) return { ...timing, key, start };
  const reads = sharedReads(db);
  const name = `${sharedAs}/${trackerId}`;
  return {
    ...timing,
    key,
    start: () => reads.find<T>(name, key) ?? reads.keep(name, key, start()),
    known: reads.find<T>(name, key)?.answer,
  };
}

/**
 * Runs a query, and again when a commit touches a table that it read or when `inputs` (plain data
 * that the query depends on) change. Undefined until the first answer; after that the last answer
 * stays until the next. A screen that is covered catches up when it shows again.
 */
export function useLiveQuery<T>(
  query: Query<T>,
  watch: Watch = {},
  inputs: unknown = null,
): T | undefined {
  return useLiveRead(querySource(useAppContext().db, query, watch, inputs));
}
