import { refusal } from "@/protocol/errors";
import { LIFETIMES, RELAY_LIMITS } from "@/protocol/limits";
import { mayWrite, type PushedRecord, type RefusedRecord } from "@/protocol/records";
import type { Reader, Writer } from "@/relay/store/store";
import { type Rows, recordKey } from "@/relay/store/tables";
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

type Stored = Pick<Rows["records"], "key" | "nonce" | "size">;
type Batch = Map<string, PushedRecord>;

function toBatch(records: PushedRecord[]) {
  const trackerId = records[0]?.trackerId;
  if (!trackerId || records.some((record) => record.trackerId !== trackerId)) {
    throw refusal("bad_request", "A push holds records of one tracker");
  }
  const batch: Batch = new Map(records.map((record) => [recordKey(record), record]));
  if (batch.size < records.length) throw refusal("bad_request", "A push holds each record once");
  return { trackerId, batch };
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

/** Splits a batch into rows to store and refusals. A repeat of a stored record is neither. */
async function sortOut(reader: Reader, seat: Seat, batch: Batch, now: number) {
  const columns = ["key", "nonce", "size"] as const;
  const found = await reader.find("records", { key: [...batch.keys()] }, { columns });
  const storedByKey = new Map(found.map((row) => [row.key, row]));
  const accepted: Rows["records"][] = [];
  const refused = new Map<string, RefusedRecord>();
  const rivals: Stored[] = [];
  let growth = 0;

  for (const [key, record] of batch) {
    const { trackerId, recordId, kind, keyGeneration, nonce, ciphertext, updatedAt, deleted } =
      record;
    const stored = storedByKey.get(key);
    if (stored?.nonce === nonce) continue;
    const reason = reasonToRefuse(record, stored, seat);
    if (reason) {
      refused.set(key, { recordId, kind, reason, current: null });
      if (stored && reason === "conflict") rivals.push(stored);
      continue;
    }
    const size = ciphertext.length + ROW_OVERHEAD;
    growth += size - (stored?.size ?? 0);
    accepted.push({
      key,
      trackerId,
      recordId,
      kind,
      keyGeneration,
      nonce,
      ciphertext,
      updatedAt,
      deleted,
      size,
      seq: seat.tracker.head + accepted.length + 1,
      expiresAt: deleted ? now + LIFETIMES.tombstone : null,
    });
  }

  const key = takeUpTo(rivals, RELAY_LIMITS.batchSize).map((rival) => rival.key);
  for (const current of await reader.find("records", { key }, { columns: WIRE_COLUMNS })) {
    const { recordId, kind } = current;
    refused.set(recordKey(current), { recordId, kind, reason: "conflict", current });
  }
  return { accepted, refused: [...refused.values()], growth };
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
  const { trackerId, batch } = toBatch(records);
  return changeTracker(call, trackerId, "editor", async (writer, seat) => {
    const { tracker } = seat;
    const last = after ? parseWritten(after) : null;
    // A new acknowledgement would hide that the last one was lost.
    const isLost = last && (await recognise(writer, tracker, last)) === "restored";
    if (isLost) throw refusal("history_lost");

    const { accepted, refused, ...sorted } = await sortOut(writer, seat, batch, call.now());
    const growth = sorted.growth - (await removeBlobsOf(writer, trackerId, accepted));
    await requireQuota(writer, tracker, growth, call.policy.quotaBytes);
    await writer.put("records", accepted);
    const change = { writes: accepted.length, growth };
    // A repeat or a conflict stores nothing, but the device learns of a write that a restore could lose.
    const anchor = accepted.length > 0 ? await advanceHead(writer, call, seat, change) : tracker;
    const from = last?.head === tracker.head ? last.from : tracker.head;
    return { written: formatWritten({ ...anchor, from }), refused };
  });
};
