import { router } from "expo-router";
import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { querySource } from "@/hooks/useLiveQuery";
import { type ReadSource, useLiveRead } from "@/hooks/useLiveRead";
import { useNow } from "@/hooks/useNow";
import type { Context } from "@/services/context";
import { listClashes } from "@/services/medicines/clashes";
import { medicineSummaries } from "@/services/medicines/summaries";
import { listDue } from "@/services/schedules/due";
import { MINUTE, SECOND } from "@/utils/time";

/** Asks again each minute, since what is due changes with the clock alone. */
function minutely<T>(
  sharedAs: string,
  query: (session: Session, tracker: StoredTracker) => Promise<T>,
  { db, now }: Context,
  tracker: StoredTracker,
) {
  return querySource(
    db,
    (session) => query(session, tracker),
    { trackerId: tracker.id, sharedAs },
    [Math.floor(now() / MINUTE), tracker],
  );
}

function useWithNow<T>(sourceOf: (ctx: Context) => ReadSource<T>) {
  const now = useNow(20 * SECOND);
  return [useLiveRead(sourceOf(useAppContext())), now] as const;
}

export const dueSource = (ctx: Context, tracker: StoredTracker) =>
  minutely("due", listDue, ctx, tracker);

export const useDue = (tracker: StoredTracker) => useWithNow((ctx) => dueSource(ctx, tracker));

export const useMedicines = (tracker: StoredTracker) =>
  useWithNow((ctx) => minutely("medicines", medicineSummaries, ctx, tracker));

export const useClashes = (tracker: StoredTracker) =>
  useWithNow((ctx) => minutely("clashes", listClashes, ctx, tracker));

/** The screen of one schedule, which a reminder opens. */
export const dueHref = (trackerId: string, scheduleId: string) =>
  `/tracker/${trackerId}/due?schedule=${encodeURIComponent(scheduleId)}` as const;

/** `open` is the id of a schedule to edit, or the key of a purpose to start one from. */
export const openScheduleEditor = (trackerId: string, open: string) =>
  router.navigate({ pathname: "/tracker/[id]/schedule", params: { id: trackerId, open } });
