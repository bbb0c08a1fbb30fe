// What reminders are made from.
import type { Rule, Schedule } from "@/constants/schedule";
import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { type DueItem, listPlanned } from "@/services/schedules/due";
import { isKnown } from "@/services/schedules/match";
import { dayAt } from "@/services/schedules/occurrences";
import { ruleInForce } from "@/services/schedules/rules";
import { soonDaysOf } from "@/services/schedules/service";
import { type Day, startOfDay } from "@/utils/time";

export interface Upcoming {
  scheduleId: string;
  name: string;
  /** When to remind. */
  at: number;
  /** `ahead` says that a date or a service is coming up. */
  kind: "due" | "ahead" | "refill";
  isDose: boolean;
  /** Set for what is due on a day and at no time. */
  dueDay: Day | null;
  /** Nothing more falls due for this schedule until an entry is logged. */
  isLast: boolean;
}

const MOST_PER_SCHEDULE = 64;
const MORNING_HOUR = 9;

const morningOf = (day: Day) => startOfDay(day, MORNING_HOUR);

/** False if nothing about a schedule has a time to remind at. */
export function canRemind(tracker: Pick<StoredTracker, "fields">, schedule: Schedule): boolean {
  if (!isKnown(schedule)) return false;
  const rule = ruleInForce(tracker.fields, schedule);
  if (typeof schedule.supply?.refillAt === "number") return true;
  return rule.type === "service" ? rule.months !== null : rule.type !== "asNeeded";
}

const hasStart = (rule: Rule) => rule.type === "every" && rule.startDay !== null;

function daysAhead(rule: Rule): number {
  if (rule.type === "service") return soonDaysOf(rule);
  return rule.type === "date" ? rule.earlyDays : 0;
}

/** The first morning after the dose that leaves the supply low, and after each further dose. */
function refillTime({ supply, last, schedule }: DueItem): number | null {
  const lastChange = Math.max(last?.occurredAt ?? 0, schedule.supply?.countedAt ?? 0);
  const lowAt = supply?.isLow ? lastChange : (supply?.lowAt ?? null);
  if (lowAt === null) return null;
  const sameDay = morningOf(dayAt(lowAt));
  return sameDay > lowAt ? sameDay : morningOf(dayAt(lowAt) + 1);
}

/**
 * What is still open, up to `to` and in order: the times to come, and the latest that has passed.
 * A rule that counts from the last entry gives only its next time, since the rest depend on that.
 */
export async function listUpcoming(
  session: Session,
  tracker: StoredTracker,
  to: number,
): Promise<Upcoming[]> {
  const { now } = session;
  const found: Upcoming[] = [];
  for (const { item, planned } of await listPlanned(session, tracker)) {
    const { schedule, name, isDose, status } = item;
    const common = { scheduleId: schedule.id, name, isDose, isLast: false };
    const { type } = ruleInForce(tracker.fields, schedule);
    const isLast = type === "every" || type === "service";
    const ahead = isDose ? 0 : daysAhead(schedule.rule);
    const most = isLast ? 1 : MOST_PER_SCHEDULE;
    const hasNoTime = status.state === "unstarted" && !hasStart(schedule.rule);
    for (const { at, day, isAllDay } of hasNoTime ? [] : planned(most)) {
      const when = isAllDay ? { at: morningOf(day), dueDay: day } : { at, dueDay: null };
      found.push({ ...common, ...when, kind: "due", isLast });
      if (ahead > 0 && when.at > now) {
        found.push({ ...common, at: morningOf(day - ahead), dueDay: day, kind: "ahead" });
      }
    }
    const at = refillTime(item);
    if (at !== null) found.push({ ...common, at, dueDay: null, kind: "refill", isDose: false });
  }
  return found.filter(({ at }) => at <= to).sort((a, b) => a.at - b.at);
}
