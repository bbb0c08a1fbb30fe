import type { Session, Transaction } from "@/db/database";
import { putRows, type RecordTable, type RowOf, selectRows } from "@/db/rows";
import type { RecordMeta, trackers } from "@/db/schema/records";
import { DAY } from "@/utils/time";

/** An edit dated this far in the future comes from a wrong clock or a dishonest device. */
const CENTURY = 36_525 * DAY;

/** A record's `updatedAt`, or 0 if it cannot be true: such a time must not outrank later edits. */
export const credibleTime = (updatedAt: number, now: number): number =>
  updatedAt > now + CENTURY ? 0 : updatedAt;

/**
 * An edit stores its user and its device in `editedBy`. An older release keeps that property
 * unchanged when it edits the record, so it is trusted only if its device is the record's author.
 */
export function editedByOf({ extra, authorDeviceId }: RecordMeta): string | undefined {
  const [deviceId, userId] = Array.isArray(extra?.editedBy) ? extra.editedBy : [];
  return deviceId === authorDeviceId && typeof userId === "string" ? userId : undefined;
}

/**
 * The sync columns that every local change sets. The version is the last synced one plus one,
 * however often the row changes offline, so that of two offline edits the later one wins.
 */
export function stamp(tx: Transaction, previous?: RecordMeta): RecordMeta {
  const { deviceId, userId } = tx.identity;
  const syncedVersion = previous?.syncedVersion ?? 0;
  return {
    version: Math.max(syncedVersion + 1, previous?.version ?? 0),
    updatedAt: Math.max(tx.now, credibleTime(previous?.updatedAt ?? 0, tx.now) + 1),
    authorDeviceId: deviceId,
    deleted: previous?.deleted ?? false,
    dirty: true,
    syncedVersion,
    relayNonce: previous?.relayNonce ?? null,
    keyGeneration: previous?.keyGeneration ?? null,
    lineage:
      previous && previous.authorDeviceId !== deviceId
        ? { ...previous.lineage, [previous.authorDeviceId]: previous.updatedAt }
        : (previous?.lineage ?? null),
    extra:
      previous && userId
        ? { ...previous.extra, editedBy: [deviceId, userId] }
        : (previous?.extra ?? null),
  };
}

/** Writes a local change to a row that exists, and queues it. */
export async function reviseRow<Table extends RecordTable>(
  tx: Transaction,
  table: Table,
  row: RowOf<Table>,
  changes: Partial<RowOf<Table>>,
): Promise<RowOf<Table>> {
  const revised = { ...row, ...stamp(tx, row), ...changes };
  await putRows(tx, table, [revised]);
  return revised;
}

/** Finds a tracker's record, deleted or not. */
export async function findRow<Table extends Exclude<RecordTable, typeof trackers>>(
  session: Session,
  table: Table,
  trackerId: string,
  id: string,
): Promise<RowOf<Table> | undefined> {
  return (await selectRows(session, table, "where id = ? and trackerId = ?", [id, trackerId]))[0];
}
