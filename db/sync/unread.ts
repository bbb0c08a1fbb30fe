// Pulled records that this device could not decrypt or understand. They are kept to be tried again.
import type { Session, Transaction } from "@/db/database";
import type { AnyRecord, RecordKind } from "@/protocol/records";

export async function keepUnread(tx: Transaction, record: AnyRecord): Promise<void> {
  await tx.query("insert or replace into unreadRecords values (?, ?, ?, ?)", [
    record.trackerId,
    record.kind,
    record.recordId,
    JSON.stringify(record),
  ]);
}

/** Forgets those whose place a readable record has taken. */
export async function dropUnread(
  tx: Transaction,
  trackerId: string,
  kind: RecordKind,
  ids: string[],
) {
  const where = "from unreadRecords where trackerId = ? and kind = ?";
  if ((await tx.query(`select 1 ${where} limit 1`, [trackerId, kind])).length === 0) return;
  await tx.query(`delete ${where} and recordId in (select value from json_each(?))`, [
    trackerId,
    kind,
    JSON.stringify(ids),
  ]);
}

/** Forgets those that were sealed under a key older than this generation. */
export async function dropUnreadBefore(tx: Transaction, trackerId: string, generation: number) {
  await tx.query(
    "delete from unreadRecords where trackerId = ? and record ->> 'keyGeneration' < ?",
    [trackerId, generation],
  );
}

/** The next few, in the order of their key. */
export async function listUnread(session: Session, trackerId: string, after?: AnyRecord) {
  const rows = await session.query(
    `select record from unreadRecords where trackerId = ? and (kind, recordId) > (?, ?)
     order by kind, recordId limit 200`,
    [trackerId, after?.kind ?? "", after?.recordId ?? ""],
  );
  return rows.map(([record]): AnyRecord => JSON.parse(String(record)));
}
