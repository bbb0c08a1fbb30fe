import { refusal } from "@/protocol/errors";
import { LIFETIMES, RELAY_LIMITS } from "@/protocol/limits";
import { mayWrite, type PushedRecord, type RefusedRecord } from "@/protocol/records";
import type { Reader, Writer } from "@/relay/store/store";
import type { Rows } from "@/relay/store/tables";
import { changeTracker, requireQuota, type Seat } from "./access";
import type { Rule } from "./call";
import { advanceHead, formatWritten, parseWritten, recognise } from "./history";

/** What a row costs beyond its content, so that a quota also bounds very small ones. */
export const ROW_OVERHEAD = 200;

export const WIRE_COLUMNS = [
  "recordId",
  "trackerId",
  "kind",
  "keyGeneration",
  "nonce",
  "ciphertext",
  "updatedAt",
  "deleted",
] as const;

type Stored = Pick<Rows["records"], "recordId" | "kind" | "nonce" | "seq" | "size">;

const keyOf = (record: Pick<Stored, "recordId" | "kind">) => record.kind + record.recordId;

function requireOneTracker(records: PushedRecord[]) {
  const trackerId = records[0]?.trackerId;
  if (!trackerId || records.some((record) => record.trackerId !== trackerId)) {
    throw refusal("bad_request", "A push holds records of one tracker");
  }
  if (new Set(records.map(keyOf)).size < records.length) {
    throw refusal("bad_request", "A push holds each record once");
  }
  return trackerId;
}

function reasonToRefuse(record: PushedRecord, stored: Stored | undefined, { tracker, role }: Seat) {
  if (!mayWrite(role, record.kind)) return "role";
  if (record.ciphertext.length > RELAY_LIMITS.recordSize) return "too_large";
  if (record.keyGeneration !== tracker.generation) return "generation";
  return stored && stored.nonce !== record.replaces ? "conflict" : null;
}

/** The leading rows that fit in one reply. The first always does. */
export function takeUpTo<Row extends { size: number }>(rows: Row[], budget: number): Row[] {
  let total = 0;
  return rows.filter((row) => {
    const fits = total < budget;
    total += row.size;
    return fits;
  });
}

async function loadRivals(reader: Reader, trackerId: string, rivals: Stored[]) {
  const seq = takeUpTo(rivals, RELAY_LIMITS.batchSize).map((rival) => rival.seq);
  const rows = await reader.find("records", { trackerId, seq }, { columns: WIRE_COLUMNS });
  return new Map(rows.map((row) => [keyOf(row), row]));
}

/** Returns the bytes that this frees. */
async function removeBlobsOf(writer: Writer, trackerId: string, records: Rows["records"][]) {
  const deletedPhotos = records.filter(({ kind, deleted }) => deleted && kind === "photoMeta");
  const where = { trackerId, photoId: deletedPhotos.map((record) => record.recordId) };
  const blobs = await writer.find("blobs", where, { columns: ["size"] });
  await writer.remove("blobs", where);
  return blobs.reduce((sum, blob) => sum + blob.size, 0);
}

export const push: Rule<"push"> = async (call, { records, after }) => {
  const trackerId = requireOneTracker(records);
  return changeTracker(call, trackerId, "editor", async (writer, seat) => {
    const { tracker } = seat;
    const last = after ? parseWritten(after) : null;
    // A new acknowledgement would hide that the last one was lost.
    if (last && (await recognise(writer, tracker, last)) === "restored")
      throw refusal("history_lost");

    const found = await writer.find(
      "records",
      { trackerId, recordId: records.map((record) => record.recordId) },
      { columns: ["recordId", "kind", "nonce", "seq", "size"] },
    );
    const storedByKey = new Map(found.map((row) => [keyOf(row), row]));
    const tombstoneExpiry = call.now() + LIFETIMES.tombstone;
    const accepted: Rows["records"][] = [];
    const refused: RefusedRecord[] = [];
    const rivals: Stored[] = [];
    let growth = 0;

    for (const record of records) {
      const { recordId, kind, keyGeneration, nonce, ciphertext, updatedAt, deleted } = record;
      const stored = storedByKey.get(keyOf(record));
      if (stored?.nonce === nonce) continue;
      const reason = reasonToRefuse(record, stored, seat);
      if (reason) {
        refused.push({ recordId, kind, reason, current: null });
        if (stored && reason === "conflict") rivals.push(stored);
        continue;
      }
      const size = ciphertext.length + ROW_OVERHEAD;
      growth += size - (stored?.size ?? 0);
      accepted.push({
        trackerId,
        recordId,
        kind,
        keyGeneration,
        nonce,
        ciphertext,
        updatedAt,
        deleted,
        size,
        seq: tracker.head + accepted.length + 1,
        expiresAt: deleted ? tombstoneExpiry : null,
      });
    }

    const current = await loadRivals(writer, trackerId, rivals);
    for (const record of refused) record.current = current.get(keyOf(record)) ?? null;
    if (accepted.length === 0 && refused.length === records.length) {
      return { written: after ?? null, refused };
    }

    growth -= await removeBlobsOf(writer, trackerId, accepted);
    await requireQuota(writer, tracker, growth, call.policy.quotaBytes);
    await writer.put("records", accepted);
    const change = { writes: accepted.length, growth };
    // A repeat stores nothing, but its acknowledgement must still be one that a restore would lose.
    const anchor = accepted.length > 0 ? await advanceHead(writer, call, seat, change) : tracker;
    const from = last?.head === tracker.head ? last.from : tracker.head;
    return { written: formatWritten({ ...anchor, from }), refused };
  });
};
