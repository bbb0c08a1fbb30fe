import { eq } from "drizzle-orm";
import type { Session, Transaction } from "@/db/database";
import { type OfferedEntry, offeredEntries } from "@/db/schema/sync";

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
