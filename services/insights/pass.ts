// Insights reads a period once, and each card takes what it needs as the entries go by. Nothing
// keeps them all, so memory follows the length of the period and not the number of its entries.
import type { Field } from "@/constants/model";
import type { Logged } from "@/db/insights";
import { createGroups } from "@/services/insights/groups";
import { byTime, shownNumber } from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";

type Visit = (entry: Logged) => void;

/** Null is every kind. */
type Kinds = string | readonly string[] | null;

export interface Pass {
  /**
   * Asks to be shown the period's entries of these kinds, oldest first. Entries from `outside` the
   * period are shown too, each in its turn.
   */
  onEach(kinds: Kinds, visit: Visit, outside?: readonly Logged[]): void;
}

/** Takes entries oldest first. It may hold some back until `end` is called. */
export interface EntrySink {
  add: Visit;
  end(): void;
}

/** Gives a sink a whole list, which may be in any order. */
export function addAll(sink: EntrySink, entries: readonly Logged[]): void {
  for (const entry of byTime(entries)) sink.add(entry);
  sink.end();
}

function mergedWith(outside: readonly Logged[], visit: Visit): EntrySink {
  const waiting = byTime(outside).reverse();
  let next = waiting.pop();
  return {
    add(entry) {
      while (next && (next.occurredAt - entry.occurredAt || next.day - entry.day) < 0) {
        visit(next);
        next = waiting.pop();
      }
      visit(entry);
    },
    end() {
      for (; next; next = waiting.pop()) visit(next);
    },
  };
}

export function createPass(): Pass & EntrySink {
  const ofEveryKind: Visit[] = [];
  const byKind = createGroups<string | null, Visit[]>(() => []);
  const merges: EntrySink[] = [];
  return {
    onEach(kinds, visit, outside = []) {
      const merge = outside.length > 0 ? mergedWith(outside, visit) : null;
      if (merge) merges.push(merge);
      const lists = kinds === null ? [ofEveryKind] : [kinds].flat().map(byKind.of);
      for (const list of lists) list.push(merge?.add ?? visit);
    },
    add(entry) {
      for (const visit of ofEveryKind) visit(entry);
      for (const visit of byKind.of(entry.kind)) visit(entry);
    },
    end() {
      for (const merge of merges) merge.end();
    },
  };
}

/** A tally of what `read` gives for each entry. By default it counts them. */
export function tallyOf(
  pass: Pass,
  kinds: Kinds,
  read: (entry: Logged) => number | null = () => 1,
): Tally {
  const tally = new Tally();
  pass.onEach(kinds, (entry) => tally.add(entry.day, read(entry)));
  return tally;
}

/** A tally of a field's numbers, in its shown unit. */
export const fieldTally = (pass: Pass, kinds: Kinds, field: Field): Tally =>
  tallyOf(pass, kinds, (entry) => shownNumber(entry, field));
