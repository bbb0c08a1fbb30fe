import type { Logged } from "@/db/insights";
import { createPass } from "@/services/insights/pass";
import { isWithin } from "@/services/insights/periods";
import type { Scope } from "@/services/insights/scope";
import { type Fill, fillAnalyser } from "@/services/templates/car/fills";
import { adjacentEntries } from "@/services/templates/car/history";

/** A scope whose entries lack the fills that were entered twice. */
export interface CarScope extends Scope {
  /** Asks to be shown the period's fills in the order driven, repeated ones included. */
  onEachFill(visit: (fill: Fill) => void): void;
  /** Whether there is a fill in the period or outside it. */
  hasFuel: boolean;
}

/** `end` must be called after the period's last entry, and before any card is made. */
export async function carScopeOf(whole: Scope): Promise<{ scope: CarScope; end(): undefined }> {
  const { session, tracker, period } = whole;
  const adjacent = await adjacentEntries(session, tracker, period, "fuel");
  const pass = createPass();
  const visits: ((fill: Fill) => void)[] = [];
  const scope: CarScope = {
    ...whole,
    onEach: pass.onEach,
    onEachFill: (visit) => visits.push(visit),
    hasFuel: adjacent.length > 0,
  };

  // To stay in order, entries wait behind a fill until it is known whether that is a repeat.
  const waiting: Logged[] = [];
  const statuses = new Map<Logged, Fill["status"]>();
  function release() {
    let released = 0;
    for (const entry of waiting) {
      const status = entry.kind === "fuel" ? statuses.get(entry) : null;
      if (status === undefined) break;
      if (status !== null) statuses.delete(entry);
      if (status !== "repeat") pass.add(entry);
      released++;
    }
    waiting.splice(0, released);
  }

  const fills = fillAnalyser(tracker.fields, (fill) => {
    if (!isWithin(period, fill.entry.day)) return;
    scope.hasFuel = true;
    for (const visit of visits) visit(fill);
    statuses.set(fill.entry, fill.status);
  });
  whole.onEach(null, (entry) => {
    if (entry.kind === "fuel" || waiting.length > 0) waiting.push(entry);
    else pass.add(entry);
  });
  function addFill(entry: Logged) {
    fills.add(entry);
    if (statuses.size > 0) release();
  }
  whole.onEach("fuel", addFill, adjacent);
  return {
    scope,
    end() {
      fills.end();
      release();
      pass.end();
    },
  };
}
