// Whether a dose is too close to others. It goes by the limits that the user typed, never by a norm.
import type { Field, TrackerWithFields, Values } from "@/constants/model";
import type { AsNeededRule, Criterion, IntervalUnit, Rule, Schedule } from "@/constants/schedule";
import { leastGapOf, minuteOf } from "@/services/medicines/asNeeded";
import { medicineFields, medicineMatch } from "@/services/medicines/fields";
import type { Logged } from "@/services/schedules/history";
import { earlyMargin, periodOf } from "@/services/schedules/interval";
import { isKnown, matches, scheduleName } from "@/services/schedules/match";
import { intervalsAfter } from "@/services/schedules/occurrences";
import { isForDoses, isInCourse, ruleInForce } from "@/services/schedules/rules";
import { SET_TIMES_LOOK_BACK, settleSlots } from "@/services/schedules/setTimes";
import { DAY, dayOf, HOUR } from "@/utils/time";

/** `other` is the dose to name. */
export type Conflict = { other: Logged } & (
  | { reason: "overLimit"; count: number; maxPerDay: number }
  | { reason: "tooSoon"; amount: number; unit: IntervalUnit }
  | { reason: "alreadyTaken"; wall: number }
  | { reason: "repeat" }
);

export interface Medicine {
  name: string;
  match: Criterion[];
  schedules: Schedule<Rule>[];
}

/** With no gap set, two doses this close are more likely one dose logged twice. */
const LIKELY_REPEAT = 2 * HOUR;

/** What these values are a dose of. Null if they are no dose. */
export function medicineIn(
  tracker: Pick<TrackerWithFields, "name" | "fields" | "schedules">,
  values: Values,
): Medicine | null {
  const { fields } = tracker;
  const schedules = tracker.schedules
    .filter(isKnown)
    .filter((one) => isForDoses(fields, one) && matches(fields, one.match, values));
  const typed = values[medicineFields(fields)?.name.id ?? ""];
  const name = typeof typed === "string" ? typed.trim() : "";
  const byName = name ? medicineMatch(fields, name) : null;
  if (byName && matches(fields, byName, values)) return { name, match: byName, schedules };
  const [first] = schedules;
  return first ? { name: scheduleName(tracker, first), match: first.match, schedules } : null;
}

/** How far from a dose another can matter. */
export function conflictWindowOf(fields: readonly Field[], { schedules }: Medicine): number {
  const reaches = schedules.map((schedule) => {
    const rule = ruleInForce(fields, schedule);
    if (rule.type === "every") return periodOf(rule);
    return rule.type === "asNeeded" ? leastGapOf(rule) : SET_TIMES_LOOK_BACK;
  });
  return Math.max(DAY, ...reaches) + DAY;
}

/**
 * Of the 24-hour windows that contain the dose, the one with the most doses, if that is over the
 * limit.
 */
function overLimit({ maxPerDay }: AsNeededRule, dose: Logged, nearestFirst: Logged[]) {
  const minutes = [dose, ...nearestFirst].map(minuteOf);
  const counts = minutes
    .filter((end) => end >= minuteOf(dose) && end - DAY < minuteOf(dose))
    .map((end) => minutes.filter((at) => at <= end && at > end - DAY).length);
  const [count, other] = [Math.max(...counts), nearestFirst[0]];
  if (maxPerDay === null || count <= maxPerDay || !other) return [];
  return [{ reason: "overLimit", other, count, maxPerDay } as const];
}

/** The limits that a dose would break, given the medicine's entries before and after it. */
export function conflictsOf(
  fields: readonly Field[],
  { schedules }: Medicine,
  dose: Logged,
  others: readonly Logged[],
): Conflict[] {
  const distance = (other: Logged) => Math.abs(minuteOf(other) - minuteOf(dose));
  const taken = others.filter(({ skipped }) => !skipped).sort((a, b) => distance(a) - distance(b));
  const found: Conflict[] = [];
  let hasGap = false;
  let hasExtras = false;

  for (const schedule of schedules) {
    const rule = ruleInForce(fields, schedule);
    if (rule.type === "asNeeded") {
      found.push(...overLimit(rule, dose, taken));
      const other = taken.find((one) => distance(one) < leastGapOf(rule));
      if (other)
        found.push({ reason: "tooSoon", other, amount: rule.minHours ?? 0, unit: "hours" });
      hasGap ||= rule.minHours !== null;
      hasExtras = true;
    } else if (rule.type === "every" && isInCourse(rule, dayOf(dose))) {
      const other = taken.find((one) => {
        const [earlier, later] = one.occurredAt <= dose.occurredAt ? [one, dose] : [dose, one];
        return later.occurredAt < intervalsAfter(rule, earlier).at - earlyMargin(rule, true);
      });
      if (other) found.push({ reason: "tooSoon", other, amount: rule.amount, unit: rule.unit });
      hasGap = true;
    }
  }
  if (found.length > 0) return found;

  const at = dose.occurredAt;
  const slots = settleSlots(schedules, [...others, dose], at - SET_TIMES_LOOK_BACK, at);
  const slotOf = (entry: Logged) => slots.find(({ entries }) => entries.includes(entry));
  const slot = slotOf(dose);
  const slotDose = taken.find((other) => slot?.entries.includes(other));
  // Beside an as-needed schedule, a dose between the set times is expected.
  const isExtra = hasExtras && typeof dose.plannedFor !== "number";
  if (slot && slotDose && !isExtra)
    return [{ reason: "alreadyTaken", other: slotDose, wall: slot.wall }];

  const isRepeat = (other: Logged) => {
    const apart = slot && Math.abs((slotOf(other)?.wall ?? Number.POSITIVE_INFINITY) - slot.wall);
    // Set times may themselves be close together.
    return distance(other) < Math.min(LIKELY_REPEAT, (apart || Number.POSITIVE_INFINITY) / 2);
  };
  const other = hasGap ? undefined : taken.find(isRepeat);
  return other ? [{ reason: "repeat", other }] : [];
}
