import { eq } from "drizzle-orm";
import type { Session, Transaction } from "@/db/database";
import { selectRows } from "@/db/rows";
import { entries, photos } from "@/db/schema/records";
import { type OfferedEntry, offeredEntries } from "@/db/schema/sync";
import { UNSENT_EDITS, UNSHARED } from "@/db/sync/unshared";

const ROWS_PER_STATEMENT = 500;

export async function insertOffered(tx: Transaction, noticeId: string, offered: OfferedEntry[]) {
  for (let from = 0; from < offered.length; from += ROWS_PER_STATEMENT) {
    const some = offered.slice(from, from + ROWS_PER_STATEMENT);
    await tx.query(
      `insert into offeredEntries (noticeId, photos, entry)
       select ?, value -> 'photos', value -> 'entry' from json_each(?)`,
      [noticeId, JSON.stringify(some)],
    );
  }
}

export const listOffered = ({ orm }: Session, noticeId: string): Promise<OfferedEntry[]> =>
  orm
    .select({ entry: offeredEntries.entry, photos: offeredEntries.photos })
    .from(offeredEntries)
    .where(eq(offeredEntries.noticeId, noticeId));

const SCOPES = { queued: "dirty = 1", unsentEdits: UNSENT_EDITS, unshared: UNSHARED };

/** Which of a tracker's rows are offered back to the user. */
export type OfferScope = keyof typeof SCOPES;

const WITH_FILE = "where trackerId = ? and localPath is not null";

export const listPhotosWithFiles = (session: Session, trackerId: string) =>
  selectRows(session, photos, WITH_FILE, [trackerId]);

/** The entries within the scope, and all that `loggedBy` logged. Oldest first. */
export const listEntriesToOffer = (
  session: Session,
  trackerId: string,
  scope: OfferScope,
  loggedBy: string | null,
) =>
  selectRows(
    session,
    entries,
    `where trackerId = ? and deleted = 0 and ((${SCOPES[scope]}) or loggedBy = ?) order by occurredAt`,
    [trackerId, loggedBy],
  );

/** The photos within the scope, all whose file has not been uploaded, and all that `deviceId` added. */
export const listPhotosToOffer = (
  session: Session,
  trackerId: string,
  scope: OfferScope,
  deviceId: string | null,
) =>
  selectRows(
    session,
    photos,
    `${WITH_FILE} and deleted = 0 and (uploadState != 'uploaded' or (${SCOPES[scope]}) or authorDeviceId = ?)`,
    [trackerId, deviceId],
  );
