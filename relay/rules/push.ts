import { refusal } from "@/protocol/errors";
import { LIFETIMES, RELAY_LIMITS } from "@/protocol/limits";
import { hasKnownKind, mayWrite, type RefusedRecord } from "@/protocol/records";
import type { CallInput } from "@/protocol/routes";
import type { Reader } from "@/relay/store/store";
import { type Rows, recordKey } from "@/relay/store/tables";
import { type MemberAccess, requireLiveTracker } from "./access";
import { findLostBlobs, scheduleBlobs } from "./blobs";
import type { DeviceCall, Rule } from "./call";
import { eraseExpiredBlobs } from "./deletions";
import { type Anchor, advanceHead, checkPosition, formatWritten, parseWritten } from "./history";
import { copiesOf, mustKeep } from "./replaced";
import {
  firstRowsWithin,
  growthOf,
  ROW_OVERHEAD,
  requireSpace,
  spaceUsedBy,
  totalSize,
  updateShares,
  writerIdOf,
} from "./space";

/** Records in an answer are held as rows, as JSON and as its bytes. */
export const COPIES_IN_ANSWER = 3;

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

const STORED_COLUMNS = ["key", "nonce", "size", "deleted", "writerId"] as const;
type Stored = Pick<Rows["records"], (typeof STORED_COLUMNS)[number]>;
type PushedRecord = CallInput<"push">["records"][number];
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

function reasonToRefuse(
  record: PushedRecord,
  stored: Stored | undefined,
  { tracker, role }: MemberAccess,
) {
  if (!mayWrite(role, record.kind)) return "role";
  if (record.ciphertext.length > RELAY_LIMITS.recordSize) return "too_large";
  if (record.keyGeneration !== tracker.generation) return "generation";
  return stored && stored.nonce !== record.replaces ? "conflict" : null;
}

/** Splits a batch into rows to store and refusals. A repeat of a stored record is neither. */
async function classifyRecords(
  reader: Reader,
  call: DeviceCall,
  access: MemberAccess,
  batch: Batch,
  found: Stored[],
) {
  const now = call.now();
  const writerId = writerIdOf(call, access);
  const storedByKey = new Map(found.map((row) => [row.key, row]));
  const accepted: Rows["records"][] = [];
  const refused = new Map<string, RefusedRecord>();
  const rivals: Stored[] = [];
  const replaced: Stored[] = [];
  const toKeep: string[] = [];
  let keptBytes = 0;
  const deletedOrRestored: Rows["records"][] = [];
  const lostBlobs = await findLostBlobs(reader, access.tracker.trackerId, [...batch.values()]);

  for (const [key, record] of batch) {
    const { trackerId, recordId, kind, keyGeneration, nonce, ciphertext, updatedAt, deleted } =
      record;
    const stored = storedByKey.get(key);
    if (stored?.nonce === nonce) continue;
    const reason = lostBlobs.has(record) ? "no_blob" : reasonToRefuse(record, stored, access);
    if (reason) {
      refused.set(key, { recordId, kind, reason, current: null });
      if (stored && reason === "conflict") rivals.push(stored);
      continue;
    }
    if (stored && mustKeep(access, kind, stored)) {
      // The copies pass through memory, so the rest must come in another push.
      if (keptBytes >= RELAY_LIMITS.batchSize) {
        refused.set(key, { recordId, kind, reason: "conflict", current: null });
        continue;
      }
      toKeep.push(key);
      keptBytes += stored.size;
    }
    const row = {
      key,
      trackerId,
      recordId,
      kind,
      keyGeneration,
      nonce,
      ciphertext,
      updatedAt,
      deleted,
      size: ciphertext.length + ROW_OVERHEAD,
      writerId,
      seq: access.tracker.head + accepted.length + 1,
      expiresAt: deleted ? now + LIFETIMES.tombstone : null,
    };
    accepted.push(row);
    if (stored) replaced.push(stored);
    if (deleted !== (stored?.deleted ?? false)) deletedOrRestored.push(row);
  }

  const shown = firstRowsWithin(rivals, RELAY_LIMITS.batchSize);
  call.reserve((totalSize(shown) + keptBytes) * COPIES_IN_ANSWER);
  const key = shown.map((rival) => rival.key);
  const copies = await reader.find("records", { key }, { columns: WIRE_COLUMNS });
  for (const current of copies.filter(hasKnownKind)) {
    const { recordId, kind } = current;
    refused.set(recordKey(current), { recordId, kind, reason: "conflict", current });
  }
  const kept = await copiesOf(reader, call, toKeep);
  return { accepted, kept, replaced, deletedOrRestored, refused: [...refused.values()] };
}

export const push: Rule<"push"> = async (call, { records, after }) => {
  const { trackerId, batch } = toBatch(records);
  const { result, dueBytes } = await call.store.write(async (writer) => {
    await writer.lock(trackerId);
    // None of these waits for another, so they share a round trip.
    const [access, found, used] = await Promise.all([
      requireLiveTracker(writer, call, trackerId, "editor"),
      writer.find("records", { key: [...batch.keys()] }, { columns: STORED_COLUMNS }),
      spaceUsedBy(writer, { table: "trackers", where: { trackerId } }),
    ]);
    const { tracker } = access;
    const last = after ? parseWritten(after) : null;
    // Acknowledging this push would hide from the device that a restore has lost its last one.
    const isLost = last && (await checkPosition(writer, tracker, last)) === "restored";
    if (isLost) throw refusal("history_lost");

    const { accepted, kept, replaced, deletedOrRestored, refused } = await classifyRecords(
      writer,
      call,
      access,
      batch,
      found,
    );
    const space = { added: [...accepted, ...kept], removed: replaced };
    const growth = growthOf(space);
    const dueBytes = await scheduleBlobs(writer, access, deletedOrRestored, call.now());
    await requireSpace(writer, call, access, { used, growth: growth - dueBytes });
    await writer.put("records", space.added);
    await updateShares(writer, tracker, space);
    // A repeat or a conflict stores nothing, but the device learns of a write that a restore could lose.
    let anchor: Anchor = tracker;
    if (accepted.length > 0) {
      anchor = await advanceHead(writer, call, access, { writes: accepted.length, growth });
      writer.wake(access.activeUserIds, { before: tracker, after: anchor, records: accepted });
    }
    const from = last?.head === tracker.head ? last.from : tracker.head;
    const written = formatWritten({ head: anchor.head, tag: anchor.tag, from });
    return { result: { written, refused }, dueBytes };
  });
  if (dueBytes > 0) await eraseExpiredBlobs(call.store, trackerId, call.now());
  return result;
};
