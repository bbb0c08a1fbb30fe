// Which trackers have rows that sync must look at. One query each, however many trackers there are.
import type { Session } from "@/db/database";
import { PHOTOS_REMOVED, PHOTOS_TO_FETCH, PHOTOS_TO_SEND } from "@/db/sync/photos";
import { inTracker, KINDS, tableOf } from "@/db/sync/queue";
import type { RecordKind } from "@/protocol/records";

const has = (kind: RecordKind, condition: string) =>
  `exists (select 1 from ${tableOf(kind)} where ${inTracker(kind).replace("?", "links.trackerId")} and ${condition})`;

function trackersWhere(conditions: string[]) {
  const sql = `select trackerId from links where ${conditions.join(" or ")}`;
  return async ({ query }: Session) => new Set((await query(sql, [])).map(([id]) => String(id)));
}

/** Those with queued rows, a deletion or removed photos. */
export const findTrackersWithRecordWork = trackersWhere([
  ...KINDS.map((kind) => has(kind, "dirty = 1")),
  has("tracker", "deleted = 1"),
  has("photoMeta", PHOTOS_REMOVED),
]);

/** Those with photos to upload or download, for their entries or for earlier versions. */
export const findTrackersWithPhotoWork = trackersWhere([
  has("photoMeta", PHOTOS_TO_SEND),
  has("photoMeta", PHOTOS_TO_FETCH),
  `trackerId in (select v.trackerId from heldPhotos h cross join replacedVersions v
     where h.localPath is null and v.id = h.replacedId)`,
]);
