import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import type { Occurrence } from "@/services/schedules/occurrences";
import { type ScheduleInput, scheduleAfter } from "@/services/schedules/save";
import { standingReader } from "@/services/schedules/standing";
import { ruleProblems } from "@/services/schedules/validate";

const SHOWN = 5;

export interface Preview {
  times: Occurrence[];
  /** False if it ends with these. */
  hasMore: boolean;
  /** Its times wait for a first entry, so these are as if one were logged now. */
  isFromNow: boolean;
}

/** What a schedule would ask for next if it were saved. Null if it has no dates to show yet. */
export async function previewOf(
  session: Session,
  tracker: StoredTracker,
  input: ScheduleInput,
): Promise<Preview | null> {
  if (input.rule.type === "asNeeded") return null;
  if (ruleProblems(tracker.fields, input.rule, session.now).length > 0) return null;
  const before = tracker.schedules.find(({ id }) => id === input.id);
  const draft = scheduleAfter(before, input, session.now);
  const schedules = [...tracker.schedules.filter((one) => one !== before), draft];
  const standing = await (await standingReader(session, { ...tracker, schedules }))(draft);
  if (!standing) return null;
  const { status, planned } = standing;
  const all = planned(SHOWN + 2);
  if (all.length === 0 && status.state !== "ended") return null;
  const isFromNow = status.state === "unstarted";
  const times = isFromNow ? all.filter(({ at }) => at > session.now) : all;
  const hasMore = times.length > SHOWN || input.rule.type === "service";
  return { times: times.slice(0, SHOWN), hasMore, isFromNow };
}
