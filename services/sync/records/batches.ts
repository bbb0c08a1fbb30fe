import { type RecordRow, readQueue, type Selection } from "@/db/sync/queue";
import { RELAY_LIMITS } from "@/protocol/limits";
import type { PushedRecord, RecordKind } from "@/protocol/records";
import type { Connection } from "@/services/sync/engine/connection";
import { RECORDS_PER_STEP } from "@/services/sync/records/receive";
import { type SealingKey, sealRow } from "@/services/sync/records/sealing";

const ROWS_PER_READ = 250;

export interface Sealed {
  record: PushedRecord;
  row: Pick<RecordRow, "updatedAt" | "version">;
}

const isUploadedPhoto = (row: RecordRow) =>
  "uploadState" in row && row.uploadState === "uploaded" && !!row.localPath && !row.deleted;

/** Seals the selected rows as they are asked for, a batch at a time. */
export function batchesOf(
  conn: Connection,
  key: SealingKey,
  kinds: RecordKind[],
  selection: Selection,
) {
  const { trackerId } = key;
  const left = [...kinds];
  let after = 0;
  let rows: RecordRow[] = [];
  let kindOfRows: RecordKind = "entry";

  return async (): Promise<Sealed[]> => {
    const batch: Sealed[] = [];
    let size = 0;
    while (batch.length < RELAY_LIMITS.batchRecords && size < RELAY_LIMITS.batchSize) {
      const row = rows.pop();
      if (row) {
        const record = sealRow(key, kindOfRows, row);
        if (isUploadedPhoto(row)) record.expectsBlob = true;
        size += record.ciphertext.length;
        batch.push({ record, row: { updatedAt: row.updatedAt, version: row.version } });
        const pause = batch.length % RECORDS_PER_STEP === 0 && conn.pace();
        if (pause) await pause;
        continue;
      }
      const [kind] = left;
      if (!kind) break;
      const read = await conn.ctx.db.read((session) =>
        readQueue(session, { trackerId, kind, selection }, after, ROWS_PER_READ),
      );
      [rows, kindOfRows, after] = [read.rows.reverse(), kind, read.next ?? 0];
      if (read.next === null) left.shift();
    }
    return batch;
  };
}
