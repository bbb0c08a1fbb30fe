// Large deletions run in slices, one transaction each, so that other requests hardly wait.
// A row in `erasures` or `deletedBlobs` lets the clean-up finish what a crash has cut off.
import type { Store, Writer } from "@/relay/store/store";
import { firstRowsWithin, releaseSpace } from "./space";

export const SLICE_ROWS = 500;
export const SLICE_BYTES = 2 * 1024 * 1024;

/** Repeats `slice` under the tracker's lock for as long as it returns true. */
export async function inSlices(
  store: Store,
  trackerId: string,
  slice: (writer: Writer) => Promise<boolean>,
) {
  const step = () => store.write((writer) => writer.lock(trackerId).then(() => slice(writer)));
  while (await step()) await new Promise((go) => setTimeout(go));
}

/** Marks a tracker's records and photos for `finishErasure`. */
export async function eraseContent(writer: Writer, trackerId: string) {
  await writer.remove("invites", { trackerId });
  await writer.remove("shares", { trackerId });
  await writer.put("erasures", [{ trackerId }]);
}

/** Each removes one slice of a table, and returns whether more may be left. */
const CONTENT_SLICES: ((writer: Writer, trackerId: string) => Promise<boolean>)[] = [
  async (writer, trackerId) => {
    const options = { columns: ["seq", "size"], orderBy: "seq", limit: SLICE_ROWS } as const;
    const rows = await writer.find("records", { trackerId }, options);
    const taken = firstRowsWithin(rows, SLICE_BYTES);
    await writer.remove("records", { trackerId, seq: { upTo: taken.at(-1)?.seq ?? 0 } });
    return taken.length < rows.length || rows.length === SLICE_ROWS;
  },
  async (writer, trackerId) => {
    const options = { columns: ["photoId", "size"], limit: SLICE_ROWS } as const;
    const rows = await writer.find("blobs", { trackerId }, options);
    const photoId = firstRowsWithin(rows, SLICE_BYTES).map((row) => row.photoId);
    await writer.remove("blobs", { trackerId, photoId });
    await writer.remove("deletedBlobs", { trackerId, photoId });
    return photoId.length < rows.length || rows.length === SLICE_ROWS;
  },
  async (writer, trackerId) => {
    const options = { columns: ["seq"], orderBy: "seq", limit: SLICE_ROWS } as const;
    const rows = await writer.find("pastHeads", { trackerId }, options);
    await writer.remove("pastHeads", { trackerId, seq: { upTo: rows.at(-1)?.seq ?? 0 } });
    return rows.length === SLICE_ROWS;
  },
];

/** Removes what `eraseContent` has marked, from the database's files too. */
export async function finishErasures(store: Store, trackerIds: string[]) {
  const pending = await store.find("erasures", { trackerId: trackerIds });
  for (const { trackerId } of pending) {
    await inSlices(store, trackerId, async (writer) => {
      // Another process may have finished, and the tracker may be in use again.
      if ((await writer.find("erasures", { trackerId })).length === 0) return false;
      for (const slice of CONTENT_SLICES) if (await slice(writer, trackerId)) return true;
      await writer.remove("erasures", { trackerId });
      return false;
    });
  }
  if (pending.length > 0) await store.scrub("log");
}

/** Erases the blobs of a tracker's deleted photos whose time is up. */
export function eraseExpiredBlobs(store: Store, trackerId: string, now: number) {
  return inSlices(store, trackerId, async (writer) => {
    const expired = { trackerId, expiresAt: { upTo: now } };
    const due = await writer.find("deletedBlobs", expired, { limit: SLICE_ROWS });
    const [tracker] = await writer.find("trackers", { trackerId });
    if (!tracker || tracker.deleted) return false;
    const blobs = await writer.find(
      "blobs",
      { trackerId, photoId: due.map((row) => row.photoId) },
      { columns: ["photoId", "size", "writerId"] },
    );
    const taken = firstRowsWithin(blobs, SLICE_BYTES);
    const where = { trackerId, photoId: taken.map((blob) => blob.photoId) };
    await writer.remove("blobs", where);
    await writer.remove("deletedBlobs", where);
    await releaseSpace(writer, tracker, taken);
    return taken.length < due.length ? taken.length > 0 : due.length === SLICE_ROWS;
  });
}
