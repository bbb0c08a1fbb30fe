import type { ServiceRule } from "@/constants/schedule";
import type { Session } from "@/db/database";
import { readingWithin } from "@/db/schedules";
import type { StoredTracker } from "@/db/trackers";
import { type Occurrence, upToNow } from "@/services/schedules/history";
import { liveField } from "@/services/schedules/match";
import type { DueState, ServiceStatus } from "@/services/schedules/status";
import { monthsAfter } from "@/utils/months";
import { dayOf, momentAt, startOfDay } from "@/utils/time";

const SOON_DAYS = 30;
const SOON_SHARE = 1 / 10;
/** Distances are stored converted, so two equal readings can differ by this much. */
const NOISE = 1e-6;

function stateOf(daysLeft: number, soonDays: number, left: number, soonLeft: number): DueState {
  if (daysLeft < 0 || left < -NOISE) return "overdue";
  if (daysLeft === 0 || left <= NOISE) return "due";
  return daysLeft <= soonDays || left <= soonLeft + NOISE ? "soon" : "upcoming";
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
  // With no reading of its own, the one before errs towards a service that comes early.
  if (doneAt !== null) {
    then ??= (await read(Number.MIN_SAFE_INTEGER, doneAt)) ?? (await read(from, to, "asc"));
  }
  return then === null ? null : { then, now: Math.max(then, (await read(from, to)) ?? then) };
}

/** Null once the field that holds its readings is archived and it has no months to go by. */
export async function serviceStatus(
  session: Session,
  tracker: StoredTracker,
  rule: ServiceRule,
  latest: Occurrence | undefined,
): Promise<ServiceStatus | null> {
  const meterField = rule.distance === null ? null : liveField(tracker.fields, rule.meterFieldId);
  if (!meterField && rule.months === null) return null;

  // The rule's own "last done" stands until an entry is as recent.
  const logged = latest && !isBeforeNoted(rule, latest) ? latest : undefined;
  const lastDay = logged ? dayOf(logged) : rule.lastDay;
  const doneAt = logged?.occurredAt ?? (lastDay === null ? null : startOfDay(lastDay + 1) - 1);
  const noted = logged ? meterField && logged.values[meterField.id] : rule.lastReading;
  const meter = meterField && (await readMeter(session, tracker, meterField.id, doneAt, noted));

  const dueDay = lastDay === null || !rule.months ? null : monthsAfter(lastDay, rule.months);
  const dueReading = meter && rule.distance ? meter.then + rule.distance : null;
  const distanceLeft = meter && dueReading !== null ? dueReading - meter.now : null;
  const state =
    dueDay === null && dueReading === null
      ? "unstarted"
      : stateOf(
          (dueDay ?? Number.POSITIVE_INFINITY) - dayOf(momentAt(session.now)),
          // A monthly job would otherwise be "soon" from the day that it is done.
          rule.months === 1 ? SOON_DAYS / 4 : SOON_DAYS,
          distanceLeft ?? Number.POSITIVE_INFINITY,
          (rule.distance ?? 0) * SOON_SHARE,
        );
  return { state, dueDay, dueReading, distanceLeft };
}

function isBeforeNoted({ lastDay, lastReading, meterFieldId }: ServiceRule, entry: Occurrence) {
  if (lastDay !== null) return dayOf(entry) < lastDay;
  const reading = entry.values[meterFieldId ?? ""];
  return lastReading !== null && typeof reading === "number" && reading < lastReading;
}
