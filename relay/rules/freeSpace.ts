import { refusal } from "@/protocol/errors";
import { isKnownKind } from "@/protocol/records";
import type { Writer } from "@/relay/store/store";
import { photoMetaKey } from "@/relay/store/tables";
import { requireGeneration, requireMember, type Tracker } from "./access";
import type { Rule } from "./call";
import { inSlices, SLICE_BYTES, SLICE_ROWS } from "./deletions";
import { checkPosition, parsePulled } from "./history";
import { firstRowsWithin, releaseSpace } from "./space";

/** Removes one slice, and returns where the next begins, or null at the end. */
async function freeRecords(
  writer: Writer,
  tracker: Tracker,
  { above, upTo, anyKind }: { above: number; upTo: number; anyKind?: boolean },
) {
  const { trackerId, generation } = tracker;
  const columns = ["key", "seq", "size", "writerId", "keyGeneration", "kind", "expiresAt"] as const;
  const rows = await writer.find(
    "records",
    { trackerId, seq: { above, upTo } },
    { columns, orderBy: "seq", limit: SLICE_ROWS },
  );
  const slice = firstRowsWithin(rows, SLICE_BYTES);
  // Tombstones and replaced copies stay until they expire, since a device may still need them.
  const stale = slice.filter(
    (row) =>
      row.writerId !== null &&
      row.keyGeneration < generation &&
      row.expiresAt === null &&
      (anyKind || isKnownKind(row.kind)),
  );
  await writer.remove("records", { key: stale.map((row) => row.key) });
  await releaseSpace(writer, tracker, stale);
  return slice.length === rows.length && rows.length < SLICE_ROWS ? null : slice.at(-1)?.seq;
}

async function freeBlobs(writer: Writer, tracker: Tracker, above: string) {
  const { trackerId, generation } = tracker;
  const rows = await writer.find(
    "blobs",
    { trackerId, photoId: { above } },
    {
      columns: ["photoId", "size", "generation", "writerId"],
      orderBy: "photoId",
      limit: SLICE_ROWS,
    },
  );
  const key = rows.map((row) => photoMetaKey(trackerId, row.photoId));
  const photos = await writer.find("records", { key }, { columns: ["recordId", "deleted"] });
  const isDeleted = new Map(photos.map((photo) => [photo.recordId, photo.deleted]));
  // A deleted photo's blob stays for its 30 days, so that the owner can restore it.
  const stale = rows.filter(
    (row) =>
      !isDeleted.has(row.photoId) ||
      (!isDeleted.get(row.photoId) && row.writerId !== null && row.generation < generation),
  );
  const taken = firstRowsWithin(stale, SLICE_BYTES);
  const where = { trackerId, photoId: taken.map((row) => row.photoId) };
  await writer.remove("blobs", where);
  await writer.remove("deletedBlobs", where);
  await releaseSpace(writer, tracker, taken);
  if (taken.length < stale.length) return taken.at(-1)?.photoId;
  return rows.length < SLICE_ROWS ? null : rows.at(-1)?.photoId;
}

/**
 * The owner has re-encrypted all that decrypts, so what members left under older keys is unusable.
 */
export const freeSpace: Rule<"freeSpace"> = async (call, input) => {
  const { trackerId, generation, anyKind } = input;
  const pulled = parsePulled(input.pulled);
  let seq: number | null | undefined = 0;
  let photoId: string | null | undefined = "";
  await inSlices(call.store, trackerId, async (writer) => {
    const { tracker } = await requireMember(writer, call, trackerId, "owner");
    requireGeneration(tracker, generation);
    if ((await checkPosition(writer, tracker, pulled)) !== "known") throw refusal("history_lost");
    if (typeof seq === "number") {
      seq = await freeRecords(writer, tracker, { above: seq, upTo: pulled.seq, anyKind });
    } else photoId = await freeBlobs(writer, tracker, photoId ?? "");
    return typeof photoId === "string";
  });
  return {};
};
