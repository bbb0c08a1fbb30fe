import { type Rule, SCHEDULE_LIMITS, type Schedule } from "@/constants/schedule";
import { reviseRow } from "@/db/records";
import { trackers } from "@/db/schema/records";
import type { StoredTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { refusal, refuseIfAny } from "@/services/errors";
import { scheduleProblems } from "@/services/schedules/validate";
import { trackerToManage } from "@/services/trackers/access";

export type ScheduleInput = Omit<Schedule<Rule>, "since">;

const reviseSchedules = (
  ctx: Context,
  trackerId: string,
  revise: (tracker: StoredTracker, now: number) => Schedule[],
): Promise<void> =>
  ctx.db.write(async (tx) => {
    const tracker = await trackerToManage(tx, trackerId);
    const { fields: _fields, ...row } = tracker;
    await reviseRow(tx, trackers, row, { schedules: revise(tracker, tx.now) });
  });

/** Adds a schedule, or replaces the one with its id. */
export const saveSchedule = (ctx: Context, trackerId: string, input: ScheduleInput) =>
  reviseSchedules(ctx, trackerId, ({ fields, schedules }, now) => {
    refuseIfAny(scheduleProblems(fields, input, now));
    const before = schedules.find(({ id }) => id === input.id);
    if (!before && schedules.length >= SCHEDULE_LIMITS.perTracker) {
      throw refusal("tooManySchedules", { max: SCHEDULE_LIMITS.perTracker });
    }
    // Spread over the stored one, which may hold properties from a later release.
    const rule =
      before?.rule.type === input.rule.type ? { ...before.rule, ...input.rule } : input.rule;
    const saved = { ...before, ...input, label: input.label.trim(), rule, since: now };
    if (!before) return [...schedules, saved];
    // Past doses are not judged by times that were set later.
    const timing = (schedule: Schedule) => JSON.stringify([schedule.rule, schedule.match]);
    if (timing(saved) === timing(before)) saved.since = before.since;
    return schedules.map((schedule) => (schedule === before ? saved : schedule));
  });

export const deleteSchedule = (ctx: Context, trackerId: string, scheduleId: string) =>
  reviseSchedules(ctx, trackerId, ({ schedules }) =>
    schedules.filter(({ id }) => id !== scheduleId),
  );
