import type { Session } from "@/db/database";
import { selectRows } from "@/db/rows";
import { type TimerRow, timers } from "@/db/schema/records";

/**
 * Earliest first. A timer whose entry exists counts as stopped, even if a pause syncs in later. The
 * exception is a deleted entry that will never be sent to the other devices.
 */
export const listUnstoppedTimers = (session: Session, trackerId: string): Promise<TimerRow[]> =>
  selectRows(
    session,
    timers,
    `where trackerId = ? and deleted = 0 and not exists
       (select 1 from entries e where e.id = timers.id and e.trackerId = timers.trackerId
          and not (e.deleted = 1 and e.dirty = 0 and e.relayNonce is null))
     order by startedAt, id`,
    [trackerId],
  );
