import { dequal } from "dequal";
import {
  type EarlierVersion,
  isKnownRule,
  type Rule,
  SCHEDULE_LIMITS,
  type Schedule,
  type Supply,
} from "@/constants/schedule";
import type { Transaction } from "@/db/database";
import { reviseRow } from "@/db/records";
import { trackers } from "@/db/schema/records";
import type { StoredTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { refusal, refuseIfAny } from "@/services/errors";
import { supplyLeft } from "@/services/medicines/supply";
import { isKnown, isSameMatch } from "@/services/schedules/match";
import { fullRule, hasCourse, isUndecided, ruleInForce } from "@/services/schedules/rules";
import { scheduleProblems } from "@/services/schedules/validate";
import { trackerToManage } from "@/services/trackers/access";
import { DAY, type Day } from "@/utils/time";

export interface ScheduleInput
  extends Pick<Schedule<Rule>, "id" | "label" | "match" | "values" | "rule"> {
  /** Its `amount` is what is in hand now. Left out, the stored supply stays. */
  supply?: Omit<Supply, "countedAt"> | null;
}

/** Longer than any screen looks back. */
const VERSIONS_KEPT_FOR = 35 * DAY;

const reviseSchedules = (
  ctx: Context,
  trackerId: string,
  revise: (tracker: StoredTracker, tx: Transaction) => Promise<Schedule[]> | Schedule[],
): Promise<void> =>
  ctx.db.write(async (tx) => {
    const tracker = await trackerToManage(tx, trackerId);
    const { fields: _fields, ...row } = tracker;
    await reviseRow(tx, trackers, row, { schedules: await revise(tracker, tx) });
  });

const spelledOut = (rule: Schedule["rule"]) => (isKnownRule(rule) ? fullRule(rule) : null);

function startDayOf({ rule }: Pick<Schedule, "rule">): Day | null {
  const full = spelledOut(rule);
  return full && hasCourse(full) ? full.startDay : null;
}

/** A change of rule or dose starts a new version, and the past keeps the one that it had. */
function versioned(before: Schedule, saved: Schedule<Rule>, now: number): Schedule<Rule> {
  if (!isSameMatch(before, saved)) return { ...saved, since: now, earlier: [] };
  const isSameRule = dequal(spelledOut(before.rule), spelledOut(saved.rule));
  // Only set times tell doses apart by their amounts.
  const isSameDose =
    dequal(before.values, saved.values) || spelledOut(saved.rule)?.type !== "setTimes";
  if (isSameRule && isSameDose) return saved;
  const { rule, values, since } = before;
  const earlier = [...(before.earlier ?? []), { rule, values, since, until: now }]
    .filter(({ until }) => until > now - VERSIONS_KEPT_FOR)
    .slice(-SCHEDULE_LIMITS.earlierVersions);
  return { ...saved, since: now, earlier };
}

/** The schedule that saving an input makes, apart from its supply. */
export function scheduleAfter(
  before: Schedule | undefined,
  input: ScheduleInput,
  now: number,
): Schedule<Rule> {
  const { id, match, values } = input;
  // Spread over the stored one, which may hold properties from a later release.
  const rule =
    before?.rule.type === input.rule.type ? { ...before.rule, ...input.rule } : input.rule;
  const saved = { since: now, ...before, id, label: input.label.trim(), match, values, rule };
  if (startDayOf(saved) !== (before ? startDayOf(before) : null)) saved.startSetAt = now;
  return before ? versioned(before, saved, now) : saved;
}

/**
 * If the amount is unchanged, so is the time of the count, so that a dose which syncs late is still
 * subtracted.
 */
async function countSupply(
  tx: Transaction,
  tracker: StoredTracker,
  input: ScheduleInput,
  before: Schedule | undefined,
) {
  const { supply } = input;
  if (!supply) return null;
  const isUnchanged =
    before?.supply?.perDose === supply.perDose &&
    isSameMatch(before, input) &&
    dequal(before.values, input.values) &&
    supply.amount === (await supplyLeft(tx, tracker, before));
  return isUnchanged && before.supply
    ? { ...before.supply, refillAt: supply.refillAt }
    : { ...supply, countedAt: tx.now };
}

/** Adds a schedule, or replaces the one with its id. */
export const saveSchedule = (ctx: Context, trackerId: string, input: ScheduleInput) =>
  reviseSchedules(ctx, trackerId, async (tracker, tx) => {
    const { fields, schedules } = tracker;
    const { now } = tx;
    refuseIfAny(scheduleProblems(fields, input, now));
    const before = schedules.find(({ id }) => id === input.id);
    if (!before && schedules.length >= SCHEDULE_LIMITS.perTracker) {
      throw refusal("tooManySchedules", { max: SCHEDULE_LIMITS.perTracker });
    }
    const saved = scheduleAfter(before, input, now);
    if (input.supply || (input.supply === null && before?.supply)) {
      saved.supply = await countSupply(tx, tracker, input, before);
    }
    return before ? schedules.map((one) => (one === before ? saved : one)) : [...schedules, saved];
  });

/** Answers "Regularly or as needed?" for an hours-apart medicine. Its hours stay as they are. */
export const decideMedicine = (ctx: Context, trackerId: string, id: string, isRegular: boolean) =>
  reviseSchedules(ctx, trackerId, ({ fields, schedules }) =>
    schedules.map((one) => {
      if (one.id !== id || !isKnown(one) || !isUndecided(fields, one)) return one;
      return {
        ...one,
        rule: isRegular ? { ...one.rule, regular: true } : ruleInForce(fields, one),
      };
    }),
  );

/** Gives a course the day on which it really ended, so that nothing after it counts as missed. */
export const endCourse = (ctx: Context, trackerId: string, scheduleId: string, endDay: Day) =>
  reviseSchedules(ctx, trackerId, ({ schedules }) => {
    function ended<Version extends Pick<EarlierVersion, "rule">>(version: Version): Version {
      const rule = spelledOut(version.rule);
      if (!rule || !hasCourse(rule)) return version;
      return { ...version, rule: { ...rule, endDay: Math.min(endDay, rule.endDay ?? endDay) } };
    }
    return schedules.map((one) =>
      one.id === scheduleId ? { ...ended(one), earlier: one.earlier?.map(ended) ?? [] } : one,
    );
  });

export const deleteSchedule = (ctx: Context, trackerId: string, scheduleId: string) =>
  reviseSchedules(ctx, trackerId, ({ schedules }) =>
    schedules.filter(({ id }) => id !== scheduleId),
  );
