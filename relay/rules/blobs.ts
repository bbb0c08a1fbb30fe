import { refusal } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import { recordKey } from "@/relay/store/tables";
import { changeTracker, requireGeneration, requireQuota, takeSeat } from "./access";
import type { Rule } from "./call";
import { advanceHead } from "./history";
import { ROW_OVERHEAD } from "./push";

export const putBlob: Rule<"putBlob"> = (call, { trackerId, photoId, generation, bytes }) =>
  changeTracker(call, trackerId, "editor", async (writer, seat) => {
    if (bytes.length > RELAY_LIMITS.blobBytes) throw refusal("too_large", "The photo is too large");
    requireGeneration(seat.tracker, generation);
    const key = recordKey({ trackerId, recordId: photoId, kind: "photoMeta" });
    const [photo] = await writer.find("records", { key }, { columns: ["deleted"] });
    if (photo?.deleted) throw refusal("gone", "The photo is deleted");

    const columns = ["generation", "size"] as const;
    const [stored] = await writer.find("blobs", { trackerId, photoId }, { columns });
    if (stored && (seat.role !== "owner" || stored.generation >= generation)) return {};

    const size = bytes.length + ROW_OVERHEAD;
    const growth = size - (stored?.size ?? 0);
    await requireQuota(writer, seat.tracker, growth, call.policy.quotaBytes);
    await writer.put("blobs", [{ trackerId, photoId, generation, size, bytes }]);
    // Counting it as a write tells the devices that are waiting for this photo.
    await advanceHead(writer, call, seat, { writes: 1, growth });
    return {};
  });

export const getBlob: Rule<"getBlob"> = (call, { trackerId, photoId }) =>
  call.store.read(async (reader) => {
    await takeSeat(reader, call, trackerId, "viewer");
    const columns = ["generation", "bytes"] as const;
    const [blob] = await reader.find("blobs", { trackerId, photoId }, { columns });
    if (!blob) throw refusal("not_found", "No such photo");
    return blob;
  });

export const listBlobs: Rule<"listBlobs"> = (call, { trackerId, after = "" }) =>
  call.store.read(async (reader) => {
    await takeSeat(reader, call, trackerId, "viewer");
    const limit = RELAY_LIMITS.blobsPerPage;
    const blobs = await reader.find(
      "blobs",
      { trackerId, photoId: { above: after } },
      { columns: ["photoId", "generation"], orderBy: "photoId", limit },
    );
    return { blobs, more: blobs.length === limit };
  });
