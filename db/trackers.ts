import type { Session } from "@/db/database";
import { selectRows } from "@/db/rows";
import { type FieldRow, fields, type TrackerRow, trackers } from "@/db/schema/records";

export interface StoredTracker extends TrackerRow {
  fields: FieldRow[];
}

// Version 0 marks a placeholder: sync has received the tracker's key, and not yet its record.
const LIVE = "deleted = 0 and version > 0";

export const findTrackerRow = async (session: Session, id: string) =>
  (await selectRows(session, trackers, "where id = ?", [id]))[0];

/** Deleted ones too, after the others. */
export const listTrackerRows = (session: Session) =>
  selectRows(session, trackers, "order by deleted, rowid");

export const listFields = (session: Session, trackerId: string) =>
  selectRows(session, fields, "where trackerId = ? and deleted = 0 order by sortIndex, id", [
    trackerId,
  ]);

export async function findTracker(session: Session, id: string): Promise<StoredTracker | null> {
  const [row] = await selectRows(session, trackers, `where id = ? and ${LIVE}`, [id]);
  return row ? { ...row, fields: await listFields(session, id) } : null;
}

/** In Home's order. */
export async function listTrackers(session: Session): Promise<StoredTracker[]> {
  const rows = await selectRows(session, trackers, `where ${LIVE} order by sortIndex, createdAt`);
  const all = await selectRows(session, fields, "where deleted = 0 order by sortIndex, id");
  return rows.map((row) => ({ ...row, fields: all.filter((field) => field.trackerId === row.id) }));
}

export async function nextSortIndex(session: Session): Promise<number> {
  const [row] = await session.query("select coalesce(max(sortIndex) + 1, 0) from trackers", []);
  return Number(row?.[0]);
}
