import { eq, getTableColumns } from "drizzle-orm";
import type { TrackerWithFields } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import type { TrackerRow } from "@/db/schema/records";
import { type NoticeKind, notices, type OfferedEntry } from "@/db/schema/sync";
import { insertOffered } from "@/db/sync/offers";

export interface Offered extends OfferedEntry {
  /** The relay is known to lack it, or one of its photos. */
  isUnsent: boolean;
}

interface Details {
  people?: string[];
  offer?: { tracker: TrackerWithFields; offered: Offered[] };
}

export type Notice = Omit<typeof notices.$inferSelect, "unsent">;

export async function addNotice(
  tx: Transaction,
  kind: NoticeKind,
  { id: trackerId, name: trackerName }: Pick<TrackerRow, "id" | "name">,
  { people = [], offer }: Details = {},
): Promise<void> {
  const id = tx.newId();
  const offered = offer?.offered ?? [];
  const entries = offered.filter(({ isUnsent }) => isUnsent).map(({ entry }) => entry);
  await tx.orm.insert(notices).values({
    id,
    kind,
    trackerId,
    trackerName,
    people,
    createdAt: tx.now,
    unsentCount: entries.length,
    unsent: offer && offered.length > 0 ? { tracker: offer.tracker, entries } : null,
    offeredCount: offered.length,
  });
  await insertOffered(tx, id, offered);
  tx.touch("notices");
}

/** Oldest first. */
export function listNotices({ orm }: Session): Promise<Notice[]> {
  const { unsent: _unsent, ...columns } = getTableColumns(notices);
  return orm.select(columns).from(notices).orderBy(notices.createdAt);
}

/** For a CSV. Dismissing the notice erases them. */
export async function unsentEntriesOf({ orm }: Session, noticeId: string) {
  const [notice] = await orm.select().from(notices).where(eq(notices.id, noticeId));
  return notice?.unsent ?? null;
}

export async function dropNotice(tx: Transaction, noticeId: string): Promise<void> {
  await tx.orm.delete(notices).where(eq(notices.id, noticeId));
  tx.touch("notices");
}
