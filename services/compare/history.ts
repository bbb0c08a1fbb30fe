import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged } from "@/db/insights";
import { type DailyFigure, dailyFiguresOf, sourceOf } from "@/services/compare/dailyFigures";
import type { Span } from "@/services/insights/model";
import { historySpan } from "@/services/insights/sections";
import { groupBy } from "@/services/insights/series";
import type { Day } from "@/utils/time";

/** The ranges on offer, in days. */
export const COMPARE_RANGES = { month: 30, quarter: 90, half: 182, year: 365 };
export type CompareRange = keyof typeof COMPARE_RANGES;

/** Of each tracker, the newest. */
const MOST_ENTRIES = 30_000;
/**
 * This long after its last entry, a tracker counts as unused, so its empty days are unknown and not
 * "days without".
 */
const IDLE_DAYS = 14;

/** What the trackers hold over a range that ends today. */
export interface History extends Span {
  figures: DailyFigure[];
  /** By tracker id: the days of the range on which it was in use. */
  inUse: Map<string, Span>;
  /** What was logged on each day. */
  sources: Map<Day, string[]>;
}

export async function loadHistory(
  session: Session,
  trackers: readonly TrackerWithFields[],
  span: Span,
): Promise<History> {
  const history: History = { ...span, figures: [], inUse: new Map(), sources: new Map() };
  for (const tracker of trackers) {
    // From a day earlier, for a night that ends on the first day.
    const days = { from: span.from - 1, to: span.to };
    const entries = (await listLogged(session, tracker, { days, limit: MOST_ENTRIES })).reverse();
    const [first, last] = [entries[0], entries.at(-1)];
    if (!first || !last) continue;
    const isCut = entries.length === MOST_ENTRIES;
    const begun = isCut ? first.day + 1 : (await historySpan(session, tracker))?.from;
    const from = Math.max(span.from, begun ?? first.day);
    history.inUse.set(tracker.id, { from, to: Math.min(span.to, last.day + IDLE_DAYS) });
    history.figures.push(...dailyFiguresOf(tracker, entries, span.to));
    for (const [day, logged] of groupBy(entries, (entry) => entry.day)) {
      const sources = new Set(logged.map(({ kind }) => sourceOf(tracker.id, kind)));
      history.sources.set(day, [...(history.sources.get(day) ?? []), ...sources]);
    }
    await session.giveWay();
  }
  return history;
}

/** Medicines are never offered as the outcome, so that nothing reads as a reason to take one. */
export const outcomesOf = ({ figures }: History) => figures.filter(({ isMedicine }) => !isMedicine);

/** A tracker's first rating, or else its first figure. */
export function firstOutcome(history: History, trackerId: string): DailyFigure | undefined {
  const outcomes = outcomesOf(history);
  const own = outcomes.filter((figure) => figure.trackerId === trackerId);
  return own.find(({ measure }) => measure.kind === "rating") ?? own[0] ?? outcomes[0];
}
