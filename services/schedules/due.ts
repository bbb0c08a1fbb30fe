import type { Values } from "@/constants/model";
import type { Rule, Schedule } from "@/constants/schedule";
import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { entryProblems } from "@/services/logging/validate";
import { type SupplyStatus, supplyLeft, supplyStatus } from "@/services/medicines/supply";
import { isKnown, isSameMatch, scheduleName, valuesToLog } from "@/services/schedules/match";
import { fullRule, hasCourse, isForDoses } from "@/services/schedules/rules";
import { type Standing, standingReader } from "@/services/schedules/standing";
import { durationFields } from "@/services/trackers/fields";
import { DAY, MINUTE } from "@/utils/time";

export interface DueItem extends Omit<Standing, "planned"> {
  schedule: Schedule<Rule>;
  name: string;
  isDose: boolean;
  /** What its button logs. */
  values: Values;
  /** A service counted by distance needs the meter's reading typed. */
  needsEditor: boolean;
  canSkip: boolean;
  supply: SupplyStatus | null;
}

/** A supply that outlasts this many doses of a schedule is given no number of days. */
const MOST_PLANNED = 800;

/** Each due item, with a function that lists its open occurrences. */
export async function listPlanned(session: Session, tracker: StoredTracker) {
  const { fields } = tracker;
  const { now } = session;
  const standingOf = await standingReader(session, tracker);
  const found: { item: DueItem; planned: Standing["planned"] }[] = [];
  for (const schedule of tracker.schedules.filter(isKnown)) {
    const read = await standingOf(schedule);
    const values = valuesToLog(fields, schedule, read?.last?.values);
    if (!read || !values) continue;
    const { planned, ...standing } = read;
    const rule = fullRule(schedule.rule);
    const isOneTap =
      entryProblems(fields, { occurredAt: now, values, note: "" }, now).length === 0 &&
      durationFields(fields, values).length === 0;
    const item = {
      ...standing,
      schedule,
      name: scheduleName(tracker, schedule),
      isDose: isForDoses(fields, schedule),
      values,
      needsEditor: rule.type === "service" && rule.distance !== null,
      canSkip: isOneTap && hasCourse(rule) && standing.status.state !== "unstarted",
      supply: null,
    };
    found.push({ item, planned });
  }

  for (const { item } of found) {
    const { schedule } = item;
    const { supply } = schedule;
    const left = await supplyLeft(session, tracker, schedule);
    if (!supply || left === null) continue;
    const alike = found.filter((other) => isSameMatch(other.item.schedule, schedule));
    const most = Math.min(MOST_PLANNED, 4 * Math.ceil(left / supply.perDose) + 2);
    const plans = alike.map((other) => other.planned(most));
    const planned = plans.flat().sort((a, b) => a.at - b.at);
    const status = supplyStatus(fields, { ...schedule, supply }, { left, planned, now });
    // No refill is needed if it lasts to the end of every course.
    const hasEnd =
      plans.every((plan) => plan.length < most) &&
      alike.every((other) => !("notBefore" in other.item.status));
    const isEnough = hasEnd && status.daysLeft === null;
    item.supply = isEnough ? { ...status, isLow: false, lowAt: null } : status;
  }
  return found;
}

/**
 * How each schedule stands, in the owner's order so that buttons keep their places. One that
 * follows an archived field or a removed option is left out until that comes back.
 */
export const listDue = async (session: Session, tracker: StoredTracker): Promise<DueItem[]> =>
  (await listPlanned(session, tracker)).map(({ item }) => item);

/** Whether its row has the button that logs it as due. */
export const needsDoing = ({ status }: DueItem): boolean =>
  ["unstarted", "soon", "due", "overdue"].includes(status.state);

/** Whether it is worth a row: it has not ended, or it holds a supply that other courses still use. */
export const isCurrent = ({ status, supply }: DueItem): boolean =>
  status.state !== "ended" || !!supply?.isLow;

const ALWAYS_ON_HOME = 3;
const JUST_DONE = 10 * MINUTE;

/**
 * The rows for Home: what is due or needs an answer, and a few upcoming times. A row that was just
 * done stays, so that the others do not move as the user taps. An as-needed medicine stays for a
 * day after its last dose.
 */
export function dueOnHome(items: readonly DueItem[], now: number): DueItem[] {
  const timed = items.filter(({ status }) => "dueAt" in status && status.state !== "ended");
  return items.filter((item) => {
    const { status, last, supply } = item;
    const sinceLast = now - (last?.occurredAt ?? Number.NEGATIVE_INFINITY);
    if (supply?.isLow || sinceLast < JUST_DONE) return true;
    if (status.state === "asNeeded") return sinceLast < DAY || status.notBefore !== null;
    if (status.state === "ended") return false;
    return status.state !== "upcoming" || (timed.length <= ALWAYS_ON_HOME && timed.includes(item));
  });
}
