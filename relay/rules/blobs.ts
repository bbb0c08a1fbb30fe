import { refusal } from "@/protocol/errors";
import { LIFETIMES, RELAY_LIMITS } from "@/protocol/limits";
import type { Reader, Writer } from "@/relay/store/store";
import { photoMetaKey, type Rows } from "@/relay/store/tables";
import { changeTracker, type MemberAccess, requireGeneration, requireMember } from "./access";
import type { Rule } from "./call";
import { advanceHead } from "./history";
import {
  growthOf,
  ROW_OVERHEAD,
  requireSpace,
  spaceUsedBy,
  totalSize,
  updateShares,
  writerIdOf,
} from "./space";

export const putBlob: Rule<"putBlob"> = (call, { trackerId, photoId, generation, bytes }) =>
  changeTracker(call, trackerId, "editor", async (writer, access) => {
    if (bytes.length > RELAY_LIMITS.blobBytes) throw refusal("too_large", "The photo is too large");
    requireGeneration(access.tracker, generation);
    const key = photoMetaKey(trackerId, photoId);
    const [photo] = await writer.find("records", { key }, { columns: ["deleted"] });
    if (!photo) throw refusal("conflict", "Push the photo's photoMeta record first");
    if (photo.deleted) throw refusal("gone", "The photo is deleted");

    const columns = ["generation", "size", "writerId"] as const;
    const removed = await writer.find("blobs", { trackerId, photoId }, { columns });
    if (removed.some((stored) => access.role !== "owner" || stored.generation >= generation)) {
      return {};
    }

    const size = bytes.length + ROW_OVERHEAD;
    const added = [
      { trackerId, photoId, generation, size, bytes, writerId: writerIdOf(call, access) },
    ];
    const growth = growthOf({ added, removed });
    const used = await spaceUsedBy(writer, access.tracker.ownerId);
    await requireSpace(writer, call, access, { used, growth });
    await writer.put("blobs", added);
    await updateShares(writer, access.tracker, { added, removed });
    // The next pull shows this write. It wakes nobody: the uploader's next push does that.
    await advanceHead(writer, call, access, { writes: 1, growth });
    return {};
  });

/**
 * Takes records that delete or restore something, and sets or clears their blobs' expiry. A blob
 * that a member deletes stays for the owner to restore. Returns the bytes that are due at once.
 */
export async function scheduleBlobs(
  writer: Writer,
  { tracker: { trackerId }, role }: MemberAccess,
  records: Rows["records"][],
  now: number,
) {
  const photos = (deleted: boolean) => ({
    trackerId,
    photoId: records
      .filter((record) => record.kind === "photoMeta" && record.deleted === deleted)
      .map((record) => record.recordId),
  });
  await writer.remove("deletedBlobs", photos(false));
  const blobs = await writer.find("blobs", photos(true), { columns: ["photoId", "size"] });
  const expiresAt = role === "owner" ? now : now + LIFETIMES.replaced;
  await writer.put(
    "deletedBlobs",
    blobs.map(({ photoId }) => ({ trackerId, photoId, expiresAt })),
  );
  return role === "owner" ? totalSize(blobs) : 0;
}

/** The pushed records that expect a blob which is not here, as after a restore. */
export async function findLostBlobs(
  reader: Reader,
  trackerId: string,
  records: { recordId: string; expectsBlob?: boolean }[],
) {
  const expecting = records.filter(({ expectsBlob }) => expectsBlob);
  const photoId = expecting.map(({ recordId }) => recordId);
  const blobs = await reader.find("blobs", { trackerId, photoId }, { columns: ["photoId"] });
  const held = new Set(blobs.map((blob) => blob.photoId));
  return new Set(expecting.filter(({ recordId }) => !held.has(recordId)));
}

export const getBlob: Rule<"getBlob"> = (call, { trackerId, photoId }) =>
  call.store.read(async (reader) => {
    const { role } = await requireMember(reader, call, trackerId, "viewer");
    const hidden =
      role === "owner" ? [] : await reader.find("deletedBlobs", { trackerId, photoId });
    const columns = ["generation", "size"] as const;
    const [blob] = await reader.find("blobs", { trackerId, photoId }, { columns });
    if (!blob || hidden.length > 0) throw refusal("not_found", "No such photo");
    call.reserve(blob.size);
    return { generation: blob.generation, bytes: await reader.readBlob(trackerId, photoId) };
  });

export const listBlobs: Rule<"listBlobs"> = (call, { trackerId, after = "" }) =>
  call.store.read(async (reader) => {
    await requireMember(reader, call, trackerId, "viewer");
    const limit = RELAY_LIMITS.blobsPerPage;
    const blobs: { photoId: string; generation: number }[] = [];
    for (let above = after; ; ) {
      const page = await reader.find(
        "blobs",
        { trackerId, photoId: { above } },
        { columns: ["photoId", "generation"], orderBy: "photoId", limit },
      );
      const range = { above, upTo: page.at(-1)?.photoId ?? above };
      const deleted = await reader.find("deletedBlobs", { trackerId, photoId: range });
      const deletedIds = new Set(deleted.map((row) => row.photoId));
      blobs.push(...page.filter((blob) => !deletedIds.has(blob.photoId)));
      // A device asks on from the last id that it got, so a page must not be empty.
      if (blobs.length > 0 || page.length < limit) return { blobs, more: page.length === limit };
      above = range.upTo;
    }
  });
