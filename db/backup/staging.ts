// A restore collects its rows in tables of their own, so that a bad file changes nothing.
import { getTableColumns } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { Session, Transaction } from "@/db/database";
import { type Condition, valuePath } from "@/db/entries";
import { putRows, type RecordTable, selectRows } from "@/db/rows";
import { inTracker, KINDS, type RecordRow, TABLES, tableOf } from "@/db/sync/queue";
import type { RecordKind } from "@/protocol/records";

/** Rows applied at once. A quick-add waits for at most one slice. */
const STAGED_SLICE = 250;
/** More than an entry takes in the indexes that its staging table lacks. */
const INDEX_BYTES = 200;
/** Room for a slice, which is in both tables for a moment. */
const SPARE_BYTES = STAGED_SLICE * 4096;

const stagingName = (kind: RecordKind) => `restoring_${tableOf(kind)}`;
const keyOf = (kind: RecordKind) => (kind === "tracker" ? "id" : "trackerId, id");

const STAGING = Object.fromEntries(
  KINDS.map((kind) => [kind, alias(TABLES[kind], stagingName(kind)) as unknown]),
) as Record<RecordKind, RecordTable>;

/** SQLite keeps the freed pages in its file, so the slices that follow need no more disk. */
export async function freeSpareRoom(tx: Transaction): Promise<void> {
  await tx.query("drop table if exists restoring_spare", []);
}

export async function dropStaging(tx: Transaction): Promise<void> {
  await freeSpareRoom(tx);
  for (const kind of KINDS) await tx.query(`drop table if exists ${stagingName(kind)}`, []);
}

export async function hasStaging({ query }: Session): Promise<boolean> {
  return (
    (await query("select 1 from sqlite_master where name = ?", [stagingName("entry")])).length > 0
  );
}

export async function createStaging(tx: Transaction): Promise<void> {
  await dropStaging(tx);
  for (const kind of KINDS) {
    const name = stagingName(kind);
    await tx.query(`create table ${name} as select * from ${tableOf(kind)} where false`, []);
    await tx.query(`create unique index ${name}_key on ${name} (${keyOf(kind)})`, []);
  }
  // Applying a slice then frees more room than it takes, so a full disk shows while staging.
  const padding = `padding default x'${"00".repeat(INDEX_BYTES)}'`;
  await tx.query(`alter table ${stagingName("entry")} add column ${padding}`, []);
  await tx.query(`create table restoring_spare as select zeroblob(${SPARE_BYTES}) as room`, []);
}

export const stageRows = (tx: Transaction, kind: RecordKind, rows: RecordRow[]) =>
  putRows(tx, STAGING[kind], rows);

/** The device's own rows with these ids, deleted or not. */
export async function findLocalRows(
  session: Session,
  kind: RecordKind,
  trackerId: string,
  ids: string[],
): Promise<Map<string, RecordRow>> {
  const rows = await selectRows(
    session,
    TABLES[kind],
    `where id in (select value from json_each(?)) and ${kind === "tracker" ? "" : "+"}${inTracker(kind)}`,
    [JSON.stringify(ids), trackerId],
  );
  return new Map(rows.map((row) => [row.id, row]));
}

/** One tracker's rows among the staged rows up to a rowid. */
export interface StagedSlice {
  kind: RecordKind;
  stagedTrackerId: string;
  lastRowid: number;
}

/** The first staged rows of a kind, by tracker. */
export async function listNextSlices(session: Session, kind: RecordKind): Promise<StagedSlice[]> {
  const rows = await session.query(
    `select tracker, max(position) from (
       select ${kind === "tracker" ? "id" : "trackerId"} as tracker, rowid as position
       from ${stagingName(kind)} order by rowid limit ?)
     group by tracker order by min(position)`,
    [STAGED_SLICE],
  );
  return rows.map(([id, last]) => ({ kind, stagedTrackerId: String(id), lastRowid: Number(last) }));
}

// The unary plus keeps SQLite on the range of rowids.
const inSlice = (kind: RecordKind) => `rowid <= ? and +${inTracker(kind)}`;

const countChanges = async (tx: Transaction) =>
  Number((await tx.query("select changes()", []))[0]?.[0]);

/** Returns how many rows it had. */
export async function removeSlice(
  tx: Transaction,
  { kind, stagedTrackerId, lastRowid }: StagedSlice,
) {
  await tx.query(`delete from ${stagingName(kind)} where ${inSlice(kind)}`, [
    lastRowid,
    stagedTrackerId,
  ]);
  return countChanges(tx);
}

/** The slice's rows that a tracker on the device has a version of. */
export function listStagedWithLocalVersion(
  session: Session,
  { kind, stagedTrackerId, lastRowid }: StagedSlice,
  trackerId: string,
) {
  const name = stagingName(kind);
  return selectRows(
    session,
    STAGING[kind],
    `where ${inSlice(kind)} and exists (
       select 1 from ${tableOf(kind)} own where own.id = ${name}.id and own.${inTracker(kind)})`,
    [lastRowid, stagedTrackerId, trackerId],
  );
}

/** Copies the slice's rows that the tracker has no version of, and returns how many. */
export async function insertStaged(
  tx: Transaction,
  { kind, stagedTrackerId, lastRowid }: StagedSlice,
  { trackerId, kindFieldId }: { trackerId: string; kindFieldId: string | null },
): Promise<number> {
  const fromTarget: Record<string, Condition | undefined> = {
    trackerId: { sql: "?", params: [trackerId] },
    kind: { sql: 'json_extract("values", ?)', params: [kindFieldId && valuePath(kindFieldId)] },
  };
  const names = Object.keys(getTableColumns(TABLES[kind]));
  const cells = names.map((name) => fromTarget[name] ?? { sql: `"${name}"`, params: [] });
  await tx.query(
    `insert into ${tableOf(kind)} (${names.map((name) => `"${name}"`)})
     select ${cells.map(({ sql }) => sql)} from ${stagingName(kind)} where ${inSlice(kind)}
     on conflict do nothing`,
    [...cells.flatMap(({ params }) => params), lastRowid, stagedTrackerId],
  );
  tx.touch(tableOf(kind), trackerId);
  return countChanges(tx);
}
