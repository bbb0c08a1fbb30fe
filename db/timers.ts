import type { Session } from "@/db/database";
import { selectRows } from "@/db/rows";
import { type TimerRow, timers } from "@/db/schema/records";

/**
 * Earliest first. One whose entry exists has been stopped, whatever a late pause says, unless that
 * entry is a deleted one that the other devices will never hear of.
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
