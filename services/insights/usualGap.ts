// How often something recurs: a period, a watering, a pumping session.
import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Logged, listLogged } from "@/db/insights";
import type { Figure, Phrase } from "@/services/insights/model";
import { amountOf, DURATION, say, sayCount } from "@/services/insights/phrases";
import { kindLabel } from "@/services/insights/scope";
import { median } from "@/utils/numbers";
import { type Day, SECOND } from "@/utils/time";

const LATEST_ENTRIES = 100;
const FEWEST_GAPS = 2;
const MOST_GAPS = 12;
/** An event of several days goes on through a day or two on which nothing was logged. */
const DAYS_WITHIN_EVENT = 3;

const gapsOf = (starts: number[]) =>
  starts.slice(1).map((start, index) => start - (starts[index] ?? start));

/** The days that come more than `apart` after the one before. */
const startsOf = (days: Day[], apart: number) =>
  days.filter((day, index) => day - (days[index - 1] ?? -Infinity) > apart);

/** From one start to the next. Null for what happens on most days, which has no gap to speak of. */
function gapsInDays(days: Day[], isCutOff: boolean): number[] | null {
  const runs = startsOf(days, 1);
  const lastsDays = days.length >= 2 * runs.length;
  // The oldest event that was read may have begun earlier.
  const starts = (lastsDays ? startsOf(days, DAYS_WITHIN_EVENT) : days).slice(Number(isCutOff));
  const [first = 0, last = 0] = [starts[0], starts.at(-1)];
  const logged = days.filter((day) => day >= first && day < last).length;
  return logged > 0 && logged <= (last - first) / 2 ? gapsOf(starts) : null;
}

/** `entries` are oldest first. */
function usualGap(entries: Logged[]): Pick<Figure, "value" | "note"> | null {
  const days = [...new Set(entries.map(({ day }) => day))].sort((a, b) => a - b);
  const inDays = gapsInDays(days, entries.length === LATEST_ENTRIES);
  const isHourly = !inDays && days.length > 1 && entries.length >= 3 * days.length;
  const inSeconds = isHourly ? gapsOf(entries.map(({ occurredAt }) => occurredAt / SECOND)) : [];
  const gaps = (inDays ?? inSeconds).slice(-MOST_GAPS);
  const usual = median(gaps);
  if (usual === null || gaps.length < FEWEST_GAPS) return null;
  const worded = (gap: number): Phrase =>
    inDays ? sayCount("starters:gap.days", Math.round(gap)) : amountOf(DURATION, gap);
  const [min, max] = [Math.min(...gaps), Math.max(...gaps)];
  return {
    value: worded(usual),
    note: min < max ? say("starters:gap.range", { min: worded(min), max: worded(max) }) : undefined,
  };
}

/** The median gap of each kind that recurs, up to `most`. A null kind is the whole tracker. */
export async function usualGaps(
  session: Session,
  tracker: TrackerWithFields,
  kinds: readonly (string | null)[],
  most: number,
): Promise<Figure[]> {
  const figures: Figure[] = [];
  for (const kind of kinds) {
    if (figures.length >= most) break;
    const query = { kind: kind ?? undefined, until: session.now, limit: LATEST_ENTRIES };
    const gap = usualGap((await listLogged(session, tracker, query)).reverse());
    const label = [kindLabel(tracker, kind), say("starters:gap.label")];
    if (gap) figures.push({ id: kind === null ? "gap" : `gap.${kind}`, label, ...gap });
  }
  return figures;
}
