// Row versions that the relay refused. They stay on this device and are left out of the queue.
import type { Entry } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { selectRows } from "@/db/rows";
import { entries } from "@/db/schema/records";
import type { SyncRecord } from "@/protocol/records";

export async function putAside(tx: Transaction, record: SyncRecord): Promise<void> {
  await tx.query("insert or replace into setAside values (?, ?, ?, ?)", [
    record.trackerId,
    record.kind,
    record.recordId,
    Date.parse(record.updatedAt),
  ]);
  tx.touch("setAside", record.trackerId);
}

export async function retrySetAside(tx: Transaction, trackerId: string): Promise<void> {
  await tx.query("delete from setAside where trackerId = ?", [trackerId]);
  tx.touch("setAside", trackerId);
}

/** The latest few. */
export const listSetAsideEntries = (session: Session): Promise<Entry[]> =>
  selectRows(
    session,
    entries,
    `where rowid in (select e.rowid from setAside s cross join entries e
       where s.kind = 'entry' and e.id = s.recordId and e.trackerId = s.trackerId
         and e.updatedAt = s.updatedAt and e.dirty = 1 and e.deleted = 0)
     order by occurredAt desc limit 3`,
  );
