import type { Tracker } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Condition, entryClause } from "@/db/entries";
import type { DayRange } from "@/utils/time";

/** Which entries a table of a report lists. */
export interface Listing {
  days: DayRange;
  kind?: string;
  also?: Condition;
}

/** Matches entries with a note, or with a photo, as asked. Those of `exceptKind` never match. */
export function havingNoteOrPhoto(
  { notes, photos }: Record<"notes" | "photos", boolean>,
  exceptKind?: string,
): Condition {
  const sql = `(? and note <> '' or ? and json_array_length(photoIds) > 0)`;
  const params = [Number(notes), Number(photos)];
  return exceptKind === undefined
    ? { sql, params }
    : { sql: `${sql} and kind is not ?`, params: [...params, exceptKind] };
}

export async function countPhotos(
  session: Session,
  tracker: Pick<Tracker, "id" | "dayStartHour">,
  listing: Listing,
): Promise<number> {
  const { sql, params } = entryClause(tracker, listing);
  const query = `select total(json_array_length(photoIds)) from entries ${sql}`;
  const [row] = await session.query(query, params);
  return Number(row?.[0]);
}
