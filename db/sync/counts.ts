import type { Session } from "@/db/database";
import { PHOTOS_TO_FETCH, PHOTOS_TO_SEND } from "@/db/sync/photos";
import { inTracker, KINDS, tableOf } from "@/db/sync/queue";

export interface SyncCounts {
  /** Changes that wait to be sent. */
  queued: number;
  photosToSend: number;
  photosToFetch: number;
  /** Pulled records that did not open, and are hidden. */
  unreadable: number;
  /** Changes that the relay will not take. They stay on this device. */
  setAside: number;
}

const SYNCED = `in (select t.id from trackers t left join links l on l.trackerId = t.id
  where t.deleted = 0 and coalesce(l.userId, t.ownerUserId, (select id from me)) = (select id from me))`;

const queued = KINDS.map(
  (kind) => `(select count(*) from ${tableOf(kind)}
    where dirty = 1 and ${inTracker(kind).replace("= ?", SYNCED)}
    ${kind === "photoMeta" ? "and deleted = 0" : ""})`,
);
const refused = KINDS.map(
  (kind) => `(select count(*) from setAside s cross join ${tableOf(kind)} r
    where s.kind = '${kind}' and s.trackerId ${SYNCED}
      and r.id = s.recordId and r.${inTracker(kind).replace("?", "s.trackerId")}
      and r.dirty = 1 and r.updatedAt = s.updatedAt)`,
);

const COUNTS = `with me(id) as (select ?) select
  ${queued.join("+")},
  ${refused.join("+")},
  (select count(*) from photos where ${PHOTOS_TO_SEND} and trackerId ${SYNCED}
    and trackerId not in (select id from trackers where role = 'viewer')),
  (select count(*) from photos where ${PHOTOS_TO_FETCH} and trackerId ${SYNCED}),
  (select count(*) from unreadRecords where trackerId ${SYNCED})`;

export async function countPending({ query }: Session, userId: string): Promise<SyncCounts> {
  const [row = []] = await query(COUNTS, [userId]);
  const [marked = 0, setAside = 0, photosToSend = 0, photosToFetch = 0, unreadable = 0] =
    row.map(Number);
  return { queued: marked - setAside, setAside, photosToSend, photosToFetch, unreadable };
}
