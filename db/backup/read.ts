import type { Session } from "@/db/database";
import { selectRows } from "@/db/rows";
import { type RecordRow, TABLES, tableOf } from "@/db/sync/queue";
import type { RecordKind } from "@/protocol/records";

const PAGE = 200;

const ALSO_REQUIRED: Partial<Record<RecordKind, string>> = {
  entry: "(importId is null or importId not in (select id from pendingImports))",
  // A timer whose entry exists has been stopped, even if that entry was deleted since.
  timer:
    "not exists (select 1 from entries e where e.id = timers.id and e.trackerId = timers.trackerId)",
};

/** The next page of a table's rows that belong in a backup. `next` is null after the last page. */
export async function readBackupPage(
  session: Session,
  kind: RecordKind,
  trackerIds: string[],
  afterRowid: number,
): Promise<{ rows: RecordRow[]; next: number | null }> {
  const [last] = await session.query(
    `select max(rowid) from (select rowid from ${tableOf(kind)} where rowid > ? order by rowid limit ?)`,
    [afterRowid, PAGE],
  );
  const next = (last?.[0] ?? null) as number | null;
  // The unary plus keeps SQLite on the range of rowids.
  const rows = await selectRows(
    session,
    TABLES[kind],
    `where rowid > ? and rowid <= ? and +deleted = 0 and ${ALSO_REQUIRED[kind] ?? "true"}
       and +${kind === "tracker" ? "id" : "trackerId"} in (select value from json_each(?))`,
    [afterRowid, next, JSON.stringify(trackerIds)],
  );
  return { rows, next };
}

export async function countForBackup({ query }: Session, trackerId: string) {
  const [row] = await query(
    `select (select count(*) from entries where trackerId = ? and deleted = 0),
       (select count(*) from photos where trackerId = ? and deleted = 0 and localPath is not null)`,
    [trackerId, trackerId],
  );
  return { entries: Number(row?.[0]), photos: Number(row?.[1]) };
}

/**
 * Looks at the `limit` entries that were stored last, and returns their count and the time of their
 * latest change.
 */
export async function sampleLatestEntries({ query }: Session, limit: number) {
  const [row] = await query(
    `select count(*), max(updatedAt) from (
       select e.updatedAt from entries e cross join trackers t
       where t.id = e.trackerId and t.deleted = 0 and +e.deleted = 0 order by e.rowid desc limit ?)`,
    [limit],
  );
  return { count: Number(row?.[0]), changedAt: Number(row?.[1] ?? 0) };
}
