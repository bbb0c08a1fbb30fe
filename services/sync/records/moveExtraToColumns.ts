// A release keeps the properties that it does not know in a row's `extra`. Once an update knows
// them, they move to their columns. This is not an edit: versions, times and the queue stay as they are.
import type { Database } from "@/db/database";
import { putRows } from "@/db/rows";
import { findByRowids, listRowidsWithExtra } from "@/db/sync/extra";
import { KINDS, type RecordRow, TABLES } from "@/db/sync/queue";
import type { RecordKind } from "@/protocol/records";
import { sealedContentOf } from "@/services/sync/records/envelope";
import { splitNewerContent } from "@/services/sync/records/newerContent";
import { type Content, SHAPES } from "@/services/sync/records/shapes";

const ROWS_PER_COMMIT = 1000;

/** A value that fails its check stays in `extra`, since a still newer release may have written it. */
function withKnownProperties(kind: RecordKind, row: RecordRow): RecordRow {
  const { checks, isCoherent } = SHAPES[kind];
  const { known, extra: stillUnknown } = splitNewerContent(kind, sealedContentOf(kind, row));
  const columns: Content = {};
  const extra: Content = {};
  for (const [name, value] of Object.entries(row.extra ?? {})) {
    if (Object.hasOwn(checks, name) && checks[name]?.(known[name])) columns[name] = known[name];
    else extra[name] = value;
  }
  Object.assign(extra, stillUnknown);
  const next = { ...row, ...columns, extra: Object.keys(extra).length > 0 ? extra : null };
  return !isCoherent || isCoherent(next) ? next : row;
}

/** Safe to repeat, as after a crash half-way. */
export async function moveExtraToColumns(db: Database): Promise<void> {
  for (const kind of KINDS) {
    const names = Object.keys(SHAPES[kind].checks);
    const rowids = await db.read((session) => listRowidsWithExtra(session, kind, names));
    for (let from = 0; from < rowids.length; from += ROWS_PER_COMMIT) {
      await db.write(async (tx) => {
        const rows = await findByRowids(tx, kind, rowids.slice(from, from + ROWS_PER_COMMIT));
        await putRows(
          tx,
          TABLES[kind],
          rows.map((row) => withKnownProperties(kind, row)),
        );
      });
    }
  }
}
