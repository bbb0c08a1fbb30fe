import type { Field, Values } from "@/constants/model";
import type { Rule, Schedule, Supply } from "@/constants/schedule";
import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { doseOf } from "@/services/medicines/dose";
import { countLoggedValues, upToNow } from "@/services/schedules/history";
import { dayAt, type Occurrence } from "@/services/schedules/occurrences";

export interface SupplyStatus {
  left: number;
  isLow: boolean;
  /** Until the first planned dose that it does not cover. Null if it covers all that are planned. */
  daysLeft: number | null;
  /** When the planned doses will have brought it down to its refill level. */
  lowAt: number | null;
}

const rounded = (amount: number) => Number(amount.toFixed(6));

/** A dose of another amount uses up in proportion, if it is in the same unit. */
function usedBy(fields: readonly Field[], schedule: Schedule, { perDose }: Supply, values: Values) {
  const [usual, dose] = [doseOf(fields, schedule.values), doseOf(fields, values)];
  const isComparable = usual && dose && usual.amount > 0 && usual.unit === dose.unit;
  return isComparable ? (perDose * dose.amount) / usual.amount : perDose;
}

/** What was counted, less the doses since. Null if the schedule keeps no supply. */
export async function supplyLeft(session: Session, tracker: StoredTracker, schedule: Schedule) {
  const { supply, match } = schedule;
  if (!supply) return null;
  const span = upToNow(supply.countedAt + 1, session.now);
  let left = supply.amount;
  for (const { values, count } of await countLoggedValues(session, tracker, match, span)) {
    left -= count * usedBy(tracker.fields, schedule, supply, values);
  }
  return Math.max(0, rounded(left));
}

/** `planned` holds the doses to come of every schedule for the medicine, in order. */
export function supplyStatus(
  fields: readonly Field[],
  schedule: Schedule<Rule> & { supply: Supply },
  { left, planned, now }: { left: number; planned: Iterable<Occurrence>; now: number },
): SupplyStatus {
  const { supply } = schedule;
  const level = supply.refillAt ?? Number.NEGATIVE_INFINITY;
  let lowAt: number | null = null;
  let remaining = left;
  for (const { at, day, values } of planned) {
    remaining = rounded(remaining - usedBy(fields, schedule, supply, values));
    if (remaining <= level) lowAt ??= at;
    if (remaining < 0) {
      return { left, isLow: left <= level, daysLeft: Math.max(0, day - dayAt(now)), lowAt };
    }
  }
  return { left, isLow: left <= level, daysLeft: null, lowAt };
}
