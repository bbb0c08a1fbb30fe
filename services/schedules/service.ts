import type { ServiceRule } from "@/constants/schedule";
import type { Session } from "@/db/database";
import { readingWithin } from "@/db/schedules";
import type { StoredTracker } from "@/db/trackers";
import { type Logged, upToNow } from "@/services/schedules/history";
import { liveField } from "@/services/schedules/match";
import { currentOccurrences, dayAt } from "@/services/schedules/occurrences";
import { dayOfReading } from "@/services/schedules/pace";
import type { Timing } from "@/services/schedules/rules";
import { type DueState, type ServiceStatus, stateOnDay } from "@/services/schedules/status";
import { DAY, dayOf, startOfDay } from "@/utils/time";

const SOON_DAYS = 30;
const SOON_SHARE = 1 / 10;
/** Distances are stored converted, so two equal readings can differ by this much. */
const NOISE = 1e-6;

/** If the service entry has no meter reading, one logged this soon afterwards is used. */
const CLOSE_AFTER = 7 * DAY;

/** A monthly job would otherwise be "soon" from the day that it is done. */
export const soonDaysOf = ({ months }: ServiceRule): number => (months === 1 ? 7 : SOON_DAYS);

function stateOf(byDate: DueState, left: number, soonLeft: number): DueState {
  if (byDate === "overdue" || left < -NOISE) return "overdue";
  if (byDate === "due" || left <= NOISE) return "due";
  return left <= soonLeft + NOISE ? "soon" : byDate;
}

/** The meter when the work was last done, and now. */
async function readMeter(
  session: Session,
  tracker: StoredTracker,
  fieldId: string,
  doneAt: number | null,
  noted: unknown,
) {
  const read = (from: number, to: number, order?: "asc") =>
    readingWithin(session, tracker, fieldId, { from, to }, order);
  const { from, to } = upToNow(doneAt ?? Number.MIN_SAFE_INTEGER, session.now);
  let then = typeof noted === "number" ? noted : null;
  // If the entry has no reading, the previous one is used, which makes the next service due early
  // and not late.
  if (doneAt !== null) {
    then ??=
      (await read(Number.MIN_SAFE_INTEGER, doneAt)) ??
      (await read(from, Math.min(to, from + CLOSE_AFTER), "asc"));
  }
  return then === null ? null : { then, now: Math.max(then, (await read(from, to)) ?? then) };
}

/** Null once the field that holds its readings is archived and it has no months to go by. */
export async function serviceStatus(
  session: Session,
  tracker: StoredTracker,
  schedule: Timing,
  rule: ServiceRule,
  latest: Logged | undefined,
): Promise<ServiceStatus | null> {
  const meterField = rule.distance === null ? null : liveField(tracker.fields, rule.meterFieldId);
  if (!meterField && rule.months === null) return null;

  // The "last done" typed into the rule is used until an entry is at least as recent.
  const logged = latest && !isBeforeNoted(rule, latest) ? latest : undefined;
  const lastDay = logged ? dayOf(logged) : rule.lastDay;
  const doneAt = logged?.occurredAt ?? (lastDay === null ? null : startOfDay(lastDay + 1) - 1);
  const noted = logged ? meterField && logged.values[meterField.id] : rule.lastReading;
  const meter = meterField && (await readMeter(session, tracker, meterField.id, doneAt, noted));

  const [next] = currentOccurrences(schedule, { last: logged });
  const dueDay = next?.day ?? null;
  const dueReading = meter && rule.distance ? meter.then + rule.distance : null;
  const distanceLeft = meter && dueReading !== null ? dueReading - meter.now : null;
  const daysLeft = (dueDay ?? Number.POSITIVE_INFINITY) - dayAt(session.now);
  const state =
    dueDay === null && dueReading === null
      ? "unstarted"
      : stateOf(
          stateOnDay(daysLeft, soonDaysOf(rule)),
          distanceLeft ?? Number.POSITIVE_INFINITY,
          (rule.distance ?? 0) * SOON_SHARE,
        );
  const notedIn = logged ? "entry" : "rule";
  const lacksReading = meterField && doneAt !== null && !meter ? notedIn : null;
  const distanceDay =
    meterField && dueReading !== null && Number(distanceLeft) > NOISE
      ? await dayOfReading(session, tracker, meterField, dueReading)
      : undefined;
  return { state, dueDay, dueReading, distanceLeft, distanceDay, lacksReading };
}

/** Whether the rule's own "last done" is more recent than an entry. */
function isBeforeNoted({ lastDay, lastReading, meterFieldId }: ServiceRule, entry: Logged) {
  if (lastDay !== null) return dayOf(entry) < lastDay;
  const reading = entry.values[meterFieldId ?? ""];
  return lastReading !== null && typeof reading === "number" && reading < lastReading;
}
