// Finds rows by the properties that their `extra` holds.
import type { Session } from "@/db/database";
import { selectRows } from "@/db/rows";
import { TABLES, tableOf } from "@/db/sync/queue";
import type { RecordKind } from "@/protocol/records";

/** Scans the whole table. */
export async function listRowidsWithExtra({ query }: Session, kind: RecordKind, names: string[]) {
  const rows = await query(
    `select rowid from ${tableOf(kind)} where extra is not null and exists (
       select 1 from json_each(extra) where key in (select value from json_each(?)))`,
    [JSON.stringify(names)],
  );
  return rows.map(([rowid]) => Number(rowid));
}

export const findByRowids = (session: Session, kind: RecordKind, rowids: number[]) =>
  selectRows(session, TABLES[kind], "where rowid in (select value from json_each(?))", [
    JSON.stringify(rowids),
  ]);
