// A restore collects its rows in tables of their own, so that one transaction can apply them all.
import { getTableColumns } from "drizzle-orm";
import { alias } from "drizzle-orm/sqlite-core";
import type { Session, Transaction } from "@/db/database";
import { valuePath } from "@/db/entries";
import { putRows, type RecordTable, selectRows } from "@/db/rows";
import { inTracker, KINDS, type RecordRow, TABLES, tableOf } from "@/db/sync/queue";
import type { RecordKind } from "@/protocol/records";

const PAGE = 250;

const stagingName = (kind: RecordKind) => `restoring_${tableOf(kind)}`;
const keyOf = (kind: RecordKind) => (kind === "tracker" ? "id" : "trackerId, id");

const STAGING = Object.fromEntries(
  KINDS.map((kind) => [kind, alias(TABLES[kind], stagingName(kind)) as unknown]),
) as Record<RecordKind, RecordTable>;

export async function dropStaging(tx: Transaction): Promise<void> {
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

/** The next staged rows that the device has a version of. */
export function listStagedWithLocalVersion(
  session: Session,
  kind: RecordKind,
  trackerId: string,
  afterId: string,
) {
  const name = stagingName(kind);
  const sameTracker = kind === "tracker" ? "true" : `own.trackerId = ${name}.trackerId`;
  return selectRows(
    session,
    STAGING[kind],
    `where ${inTracker(kind)} and id > ? and exists (
       select 1 from ${tableOf(kind)} own where own.id = ${name}.id and ${sameTracker})
     order by id limit ?`,
    [trackerId, afterId, PAGE],
  );
}

/** Copies the staged rows that the device has no version of, and returns how many. */
export async function insertStaged(
  tx: Transaction,
  kind: RecordKind,
  { trackerId, kindFieldId }: { trackerId: string; kindFieldId: string | null },
): Promise<number> {
  const columns = Object.keys(getTableColumns(TABLES[kind])).map((name) => `"${name}"`);
  const isEntry = kind === "entry";
  const cells = columns.map((name) =>
    isEntry && name === '"kind"' ? 'json_extract("values", ?)' : name,
  );
  await tx.query(
    `insert into ${tableOf(kind)} (${columns})
     select ${cells} from ${stagingName(kind)} where ${inTracker(kind)} on conflict do nothing`,
    isEntry ? [kindFieldId && valuePath(kindFieldId), trackerId] : [trackerId],
  );
  const [changes] = await tx.query("select changes()", []);
  tx.touch(tableOf(kind), trackerId);
  return Number(changes?.[0]);
}
