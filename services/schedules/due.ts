import type { Values } from "@/constants/model";
import type { Rule, Schedule } from "@/constants/schedule";
import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { entryProblems } from "@/services/logging/validate";
import { DAILY_LOOK_BACK, dailyStatus, setTimesOf } from "@/services/schedules/daily";
import { findOccurrences, type Occurrence, upToNow } from "@/services/schedules/history";
import { intervalLookBack, intervalStatus } from "@/services/schedules/interval";
import { isKnown, isSameMatch, scheduleName, valuesToLog } from "@/services/schedules/match";
import { serviceStatus } from "@/services/schedules/service";
import type { ServiceStatus, TimedStatus } from "@/services/schedules/status";
import { durationFields } from "@/services/trackers/fields";
import { MINUTE } from "@/utils/time";

export interface DueItem {
  schedule: Schedule<Rule>;
  name: string;
  status: TimedStatus | ServiceStatus;
  /** The latest time that it was done or skipped, if that was recent enough to matter. */
  last: Occurrence | undefined;
  /** What its button logs. */
  values: Values;
  /** A service counted by distance needs the meter's reading typed. */
  needsEditor: boolean;
  canSkip: boolean;
}

async function keptWhenEmpty(session: Session, tracker: StoredTracker, schedule: Schedule<Rule>) {
  const { rule, match, since } = schedule;
  const { now } = session;
  const find = (from: number, limit?: number) =>
    findOccurrences(session, tracker, match, upToNow(from, now), limit);
  switch (rule.type) {
    case "interval": {
      const [last] = await find(now - intervalLookBack(rule), 1);
      return { last, status: intervalStatus(rule, since, last, now) };
    }
    case "daily": {
      const recent = await find(now - DAILY_LOOK_BACK);
      const alike = tracker.schedules.filter(isKnown).filter((one) => isSameMatch(one, schedule));
      return { last: recent[0], status: dailyStatus(setTimesOf(alike), rule.times, recent, now) };
    }
    case "service": {
      const [last] = await find(Number.MIN_SAFE_INTEGER, 1);
      return { last, status: await serviceStatus(session, tracker, rule, last) };
    }
  }
}

/**
 * How each schedule stands, in the owner's order so that buttons keep their places. One that
 * follows an archived field or a removed option is left out until that comes back.
 */
export async function listDue(session: Session, tracker: StoredTracker): Promise<DueItem[]> {
  const { fields } = tracker;
  const items: DueItem[] = [];
  for (const schedule of tracker.schedules.filter(isKnown)) {
    const { last, status } = await keptWhenEmpty(session, tracker, schedule);
    const values = valuesToLog(fields, schedule, last?.values);
    if (!status || !values) continue;
    const { rule } = schedule;
    const entry = { occurredAt: session.now, values, note: "" };
    const isOneTap =
      entryProblems(fields, entry, session.now).length === 0 &&
      durationFields(fields, values).length === 0;
    items.push({
      schedule,
      name: scheduleName(tracker, schedule),
      status,
      last,
      values,
      needsEditor: rule.type === "service" && rule.distance !== null,
      canSkip: isOneTap && rule.type !== "service" && status.state !== "unstarted",
    });
  }
  return items;
}

export const needsDoing = ({ status }: DueItem): boolean => status.state !== "upcoming";

const ALWAYS_ON_HOME = 3;
const JUST_DONE = 10 * MINUTE;

/** What is due, and a few next times. A row that was just done stays, so that none slides under a thumb. */
export function dueOnHome(items: readonly DueItem[], now: number): DueItem[] {
  const timed = items.filter(({ schedule }) => schedule.rule.type !== "service");
  return items.filter(
    (item) =>
      needsDoing(item) ||
      (item.last && now - item.last.occurredAt < JUST_DONE) ||
      (timed.length <= ALWAYS_ON_HOME && timed.includes(item)),
  );
}
