import type { Session, Transaction } from "@/db/database";
import { putRows, type RecordTable, type RowOf, selectRows } from "@/db/rows";
import type { RecordMeta, trackers } from "@/db/schema/records";

/**
 * The marks that every local change leaves on its row. The version is one past the last synced
 * one however often the row changes offline, so that the later of two offline edits wins.
 */
export function stamp(tx: Transaction, previous?: RecordMeta): RecordMeta {
  const syncedVersion = previous?.syncedVersion ?? 0;
  return {
    version: Math.max(syncedVersion + 1, previous?.version ?? 0),
    updatedAt: Math.max(tx.now, (previous?.updatedAt ?? 0) + 1),
    authorDeviceId: tx.identity.deviceId,
    deleted: previous?.deleted ?? false,
    dirty: true,
    syncedVersion,
    relayNonce: previous?.relayNonce ?? null,
    keyGeneration: previous?.keyGeneration ?? null,
    lineage:
      previous && previous.authorDeviceId !== tx.identity.deviceId
        ? { ...previous.lineage, [previous.authorDeviceId]: previous.updatedAt }
        : (previous?.lineage ?? null),
    extra: previous?.extra ?? null,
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
