import type { Session, Transaction } from "@/db/database";
import type { SqlValue } from "@/db/driver";
import { defineSetting } from "@/db/settings";
import type { TrackerSyncState } from "@/db/sync/trackerState";
import type { TrackerCursor } from "@/protocol/records";

export interface SyncedTracker extends TrackerSyncState, TrackerCursor {
  userId: string;
}

type Marks = Omit<TrackerCursor, "trackerId">;

const SELECT = "select trackerId, userId, revision, pulled, written, state from links";

/** The stored JSON has its own name for `confirmedMembers`. */
const STORED_CONFIRMED = "shownStays";

const toStored = ({ confirmedMembers, ...state }: Partial<TrackerSyncState>) =>
  confirmedMembers ? { ...state, [STORED_CONFIRMED]: confirmedMembers } : state;

function syncedTrackerOf([
  trackerId,
  userId,
  revision,
  pulled,
  written,
  stored,
]: SqlValue[]): SyncedTracker {
  const { [STORED_CONFIRMED]: confirmedMembers, ...state } = JSON.parse(String(stored));
  return { ...state, confirmedMembers, trackerId, userId, revision, pulled, written };
}

export const listSyncedTrackers = async (
  { query }: Session,
  userId: string,
): Promise<SyncedTracker[]> =>
  (await query(`${SELECT} where userId = ? order by rowid`, [userId])).map(syncedTrackerOf);

export const findSyncedTracker = async (
  { query }: Session,
  trackerId: string,
): Promise<SyncedTracker | undefined> =>
  (await query(`${SELECT} where trackerId = ?`, [trackerId])).map(syncedTrackerOf)[0];

export async function generationOf({ query }: Session, trackerId: string): Promise<number> {
  const [row] = await query(
    "select state ->> '$.trust.generation' from links where trackerId = ?",
    [trackerId],
  );
  return Number(row?.[0] ?? 0);
}

/** By tracker and owner, the newest generation seen of trackers that have left this device. */
export const formerGenerations = defineSetting<Record<string, number>>("formerGenerations");
export const formerKey = (trackerId: string, ownerKey: string) => `${trackerId}/${ownerKey}`;

export async function insertSyncedTracker(
  tx: Transaction,
  trackerId: string,
  userId: string,
  state: TrackerSyncState,
) {
  await tx.query("insert into links (trackerId, userId, state) values (?, ?, ?)", [
    trackerId,
    userId,
    JSON.stringify(toStored(state)),
  ]);
  tx.touch("links", trackerId);
}

/** Does nothing if the tracker has gone meanwhile. */
export async function updateSyncState(
  tx: Transaction,
  trackerId: string,
  changes: Partial<TrackerSyncState>,
) {
  for (const [name, value] of Object.entries(toStored(changes))) {
    await tx.query("update links set state = json_set(state, ?, json(?)) where trackerId = ?", [
      `$.${name}`,
      JSON.stringify(value),
      trackerId,
    ]);
  }
  tx.touch("links", trackerId);
}

export async function moveCursor(tx: Transaction, trackerId: string, marks: Partial<Marks>) {
  const names = Object.keys(marks).map((name) => `${name} = ?`);
  await tx.query(`update links set ${names} where trackerId = ?`, [
    ...Object.values(marks),
    trackerId,
  ]);
}

export async function notePackedRecords(tx: Transaction, trackerId: string): Promise<void> {
  await tx.query("update trackers set hasPackedRecords = 1 where id = ?", [trackerId]);
}

/** The user's own trackers that the relay has never had. */
export async function listUnpublished({ query }: Session, userId: string): Promise<string[]> {
  const rows = await query(
    `select id from trackers
     where deleted = 0 and role = 'owner' and coalesce(ownerUserId, ?) = ?
       and id not in (select trackerId from links)`,
    [userId, userId],
  );
  return rows.map(([id]) => String(id));
}
