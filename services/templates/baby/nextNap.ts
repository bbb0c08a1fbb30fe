// The likely next nap, as a range taken from this baby's own recent awake windows.

import type { Field, TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged } from "@/db/insights";
import type { Figure } from "@/services/insights/model";
import { figure, say } from "@/services/insights/phrases";
import { isNapHour } from "@/services/templates/baby/sleep";
import { stretchesOf, type Waking, wakingsOf } from "@/services/templates/baby/wakings";
import {
  clockHour,
  DAY,
  dayOf,
  MINUTE,
  type Moment,
  momentAt,
  SECOND,
  wallClock,
} from "@/utils/time";

const LOOK_BACK = 14 * DAY;
const MOST_SLEEPS = 300;
export const ENOUGH = { wakings: 14, days: 5 };
/**
 * One nap in this many is expected to begin before the range, and one after it. A more certain
 * range would be too wide to plan by.
 */
const MISSED_ONE_IN = 6;
const ROUNDING = 5 * MINUTE;

const isByDay = (woke: Moment) => isNapHour(clockHour(woke));

/** The instants between which a baby who woke then is likely to sleep again. Null with too little history. */
function napWindow(wakings: readonly Waking[], woke: Moment) {
  if (!isByDay(woke)) return null;
  const recent = wakings.filter((earlier) => {
    const age = woke.occurredAt - earlier.woke.occurredAt;
    return age > 0 && age <= LOOK_BACK && isByDay(earlier.woke);
  });
  const days = new Set(recent.map((earlier) => dayOf(earlier.woke))).size;
  if (recent.length < ENOUGH.wakings || days < ENOUGH.days) return null;
  // A new value is equally likely to fall in each of the n + 1 gaps around n sorted earlier values.
  const rank = Math.floor((recent.length + 1) / MISSED_ONE_IN);
  const ends = recent
    .map(({ seconds }) => woke.occurredAt + seconds * SECOND)
    .sort((a, b) => a - b);
  const from = Math.floor(Number(ends[rank - 1]) / ROUNDING) * ROUNDING;
  const to = Math.ceil(Number(ends[ends.length - rank]) / ROUNDING) * ROUNDING;
  // A sleep that starts in the evening is bedtime.
  return isByDay({ ...woke, occurredAt: from }) ? { from, to } : null;
}

/** How many of the wakings since an instant had a range, and how many of them ended within it. */
export function pastWindows(wakings: readonly Waking[], since: number) {
  const results = wakings
    .filter(({ woke }) => woke.occurredAt >= since)
    .flatMap(({ woke, seconds }) => {
      const range = napWindow(wakings, woke);
      const slept = woke.occurredAt + seconds * SECOND;
      return range ? [slept >= range.from && slept <= range.to] : [];
    });
  return { given: results.length, held: results.filter(Boolean).length };
}

/** For a baby who is awake. Null once the range has passed. */
export async function nextNapFigure(
  session: Session,
  tracker: TrackerWithFields,
  duration: Field,
): Promise<Figure | null> {
  const { now } = session;
  const query = { kind: "sleep", since: now - LOOK_BACK - DAY, until: now, limit: MOST_SLEEPS };
  const stretches = stretchesOf(await listLogged(session, tracker, query), duration);
  const last = stretches.at(-1);
  const range = last?.hasEnd && napWindow(wakingsOf(stretches), last.end);
  if (!range || range.to < now) return null;
  const clock = (instant: number) => ({ wallClock: wallClock(momentAt(instant)) });
  const times = say("between", { from: clock(range.from), to: clock(range.to) });
  return figure("nextNap", times, say("notes.napOdds"));
}
