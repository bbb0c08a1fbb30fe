import { eq, getTableColumns } from "drizzle-orm";
import type { Entry } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { selectRows } from "@/db/rows";
import { entries, type TrackerRow } from "@/db/schema/records";
import { type NoticeKind, notices, type UnsentEntries } from "@/db/schema/sync";
import { findLink, formerGenerations, formerKey } from "@/db/sync/links";
import { listReplacedRows } from "@/db/sync/replaced";
import { removeTrackerRows } from "@/db/sync/wholeTrackers";
import { findTracker } from "@/db/trackers";
import type { Context } from "@/services/context";

export type Notice = Omit<typeof notices.$inferSelect, "unsent">;

export async function addNotice(
  tx: Transaction,
  kind: NoticeKind,
  { id: trackerId, name: trackerName }: Pick<TrackerRow, "id" | "name">,
  { people = [], unsent = null }: { people?: string[]; unsent?: UnsentEntries | null } = {},
): Promise<void> {
  await tx.orm.insert(notices).values({
    id: tx.newId(),
    kind,
    trackerId,
    trackerName,
    people,
    createdAt: tx.now,
    unsentCount: unsent?.entries.length ?? 0,
    unsent,
  });
  tx.touch("notices");
}

/** Oldest first. Watch `notices`. */
export function listNotices({ orm }: Session): Promise<Notice[]> {
  const { unsent: _unsent, ...columns } = getTableColumns(notices);
  return orm.select(columns).from(notices).orderBy(notices.createdAt);
}

/** For a CSV. Dismissing the notice erases them. */
export async function unsentEntriesOf({ orm }: Session, noticeId: string) {
  const [notice] = await orm.select().from(notices).where(eq(notices.id, noticeId));
  return notice?.unsent ?? null;
}

export const dismissNotice = (ctx: Context, noticeId: string): Promise<void> =>
  ctx.db.write(async (tx) => {
    await tx.orm.delete(notices).where(eq(notices.id, noticeId));
    tx.touch("notices");
  });

/** Entries that may be nowhere but on this device: unsent, lost by the relay, or replaced. */
async function listOnlyCopies(tx: Transaction, trackerId: string): Promise<Entry[]> {
  const unsent = await selectRows(
    tx,
    entries,
    `where trackerId = ? and deleted = 0 and (dirty = 1 or (relayNonce is null and authorDeviceId = ?))
     order by occurredAt`,
    [trackerId, tx.identity.deviceId],
  );
  const replaced = (await listReplacedRows(tx, trackerId))
    .filter(({ kind }) => kind === "entry")
    .map(({ content, recordId }) => ({ ...content, id: recordId, trackerId }) as Entry);
  return [...unsent, ...replaced];
}

/** Takes someone else's tracker off this device, and keeps what the user could not send. */
export async function giveUpTracker(
  tx: Transaction,
  trackerId: string,
  why: "lostAccess" | "left" | "leftBehind",
): Promise<void> {
  const tracker = await findTracker(tx, trackerId);
  const kept = await listOnlyCopies(tx, trackerId);
  if (tracker && (kept.length > 0 || why !== "left")) {
    await addNotice(tx, why, tracker, {
      people: tracker.ownerLabel ? [tracker.ownerLabel] : [],
      unsent: kept.length > 0 ? { tracker, entries: kept } : null,
    });
  }
  const trust = (await findLink(tx, trackerId))?.trust;
  if (trust) {
    const seen = Math.max(trust.generation, trust.rivalGeneration);
    await formerGenerations.set(tx, {
      ...(await formerGenerations.get(tx)),
      [formerKey(trackerId, trust.ownerKey)]: seen,
    });
  }
  await removeTrackerRows(tx, trackerId);
}
