// Changes that the relay refused stay on this device, where the user can see them and try again.
import type { Entry } from "@/constants/model";
import type { Session } from "@/db/database";
import { selectRows } from "@/db/rows";
import { entries } from "@/db/schema/records";
import { retrySetAside } from "@/db/sync/strays";
import { listTrackers } from "@/db/trackers";
import type { Context } from "@/services/context";

/** The latest few. Watch `setAside` and `entries`. */
export const listSetAsideEntries = (session: Session): Promise<Entry[]> =>
  selectRows(
    session,
    entries,
    `where rowid in (select e.rowid from setAside s cross join entries e
       where s.kind = 'entry' and e.id = s.recordId and e.trackerId = s.trackerId
         and e.updatedAt = s.updatedAt and e.dirty = 1 and e.deleted = 0)
     order by occurredAt desc limit 3`,
  );

export const sendSetAsideAgain = (ctx: Context): Promise<void> =>
  ctx.db.write(async (tx) => {
    for (const { id } of await listTrackers(tx)) await retrySetAside(tx, id);
  });
