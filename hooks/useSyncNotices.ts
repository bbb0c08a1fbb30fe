// Home and the Tracker screen use this, so it reads the database and loads none of the engine.
import type { Session } from "@/db/database";
import { listNotices } from "@/db/sync/notices";
import { listReplacedRows } from "@/db/sync/replaced";
import { listSyncedTrackers, type SyncedTracker } from "@/db/sync/syncedTrackers";
import { findTrackerRow, listTrackers } from "@/db/trackers";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { asksAboutOldEntries, differsFromOthers, unseenMembers } from "@/services/sync";
import { isSignedIn, useSync } from "@/stores/sync";

type Hold = "newcomers" | "differs" | "oldEntries";

function whyHeld(synced: SyncedTracker): Hold | null {
  if (unseenMembers(synced).length > 0) return "newcomers";
  if (differsFromOthers(synced)) return "differs";
  return asksAboutOldEntries(synced) ? "oldEntries" : null;
}

/** Trackers that are out of step until the user has answered a question. */
async function listHeld(session: Session, userId: string) {
  const held: { trackerId: string; name: string; why: Hold }[] = [];
  for (const synced of await listSyncedTrackers(session, userId)) {
    const why = whyHeld(synced);
    const tracker = why && (await findTrackerRow(session, synced.trackerId));
    if (why && tracker) held.push({ trackerId: tracker.id, name: tracker.name, why });
  }
  return held;
}

/** Those of a tracker in Recently deleted wait until it is restored. */
async function countReplaced(session: Session, trackerId?: string) {
  const versions = await listReplacedRows(session, trackerId);
  const live = versions.length > 0 ? await listTrackers(session) : [];
  return versions.filter((version) => live.some(({ id }) => id === version.trackerId)).length;
}

/** What sync has to tell the user, about one tracker or about everything. */
export function useSyncNotices(trackerId?: string) {
  const account = useSync((sync) => sync.account);
  const isIn = isSignedIn({ account });
  const isAbout = (notice: { trackerId: string }) => !trackerId || notice.trackerId === trackerId;

  const stored = useLiveQuery(
    async (session) =>
      account
        ? {
            gone: (await listNotices(session)).filter(isAbout),
            replaced: await countReplaced(session, trackerId),
            held: isIn ? (await listHeld(session, account.userId)).filter(isAbout) : [],
          }
        : undefined,
    { trackerId },
    [account?.userId, isIn],
  );
  const { gone = [], replaced = 0, held = [] } = stored ?? {};
  return { gone, replaced, held, count: gone.length + held.length + Math.min(replaced, 1) };
}

export type SyncNoticeList = ReturnType<typeof useSyncNotices>;
