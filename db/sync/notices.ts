import { eq, getTableColumns, isNotNull, isNull, sql } from "drizzle-orm";
import type { Session, Transaction } from "@/db/database";
import type { TrackerRow } from "@/db/schema/records";
import { type NoticeKind, notices, type OfferWork } from "@/db/schema/sync";

export type NoticeRow = typeof notices.$inferSelect;
export type Notice = Omit<NoticeRow, "tracker" | "work">;

export async function addNotice(
  tx: Transaction,
  kind: NoticeKind,
  { id: trackerId, name: trackerName }: Pick<TrackerRow, "id" | "name">,
  details: Partial<Pick<NoticeRow, "people" | "tracker" | "work">> = {},
): Promise<NoticeRow> {
  const blank = { people: [], tracker: null, work: null, unsentCount: 0, offeredCount: 0 };
  const about = { id: tx.newId(), kind, trackerId, trackerName, createdAt: tx.now };
  const notice = { ...blank, ...about, ...details };
  await tx.orm.insert(notices).values(notice);
  tx.touch("notices");
  return notice;
}

export async function updateNotice(tx: Transaction, id: string, changes: Partial<NoticeRow>) {
  await tx.orm.update(notices).set(changes).where(eq(notices.id, id));
  tx.touch("notices");
}

/** Those to show, oldest first. */
export function listNotices({ orm }: Session): Promise<Notice[]> {
  const { tracker: _tracker, work, ...columns } = getTableColumns(notices);
  return orm.select(columns).from(notices).where(isNull(work)).orderBy(notices.createdAt);
}

/** In the order that they were made. */
export const listNoticesWithWork = ({ orm }: Session): Promise<NoticeRow[]> =>
  orm.select().from(notices).where(isNotNull(notices.work)).orderBy(sql`rowid`);

export const findNotice = async ({ orm }: Session, id: string): Promise<NoticeRow | undefined> =>
  (await orm.select().from(notices).where(eq(notices.id, id)))[0];

/** Does nothing if the notice has other work under way. */
export async function startWork(tx: Transaction, id: string, work: OfferWork): Promise<void> {
  if (!(await findNotice(tx, id))?.work) await updateNotice(tx, id, { work });
}

export async function dropNotice(tx: Transaction, noticeId: string): Promise<void> {
  await tx.orm.delete(notices).where(eq(notices.id, noticeId));
  tx.touch("notices");
}
