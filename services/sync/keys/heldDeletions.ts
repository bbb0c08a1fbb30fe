// Sending a tracker's deletion erases it and its members on the relay for good, so sync waits
// while Undo is on screen. This is kept in memory, since the offer of Undo ends with the app.
import type { Context } from "@/services/context";

const held = new WeakMap<Context["db"], Set<string>>();

export const isDeletionHeld = (ctx: Context, trackerId: string): boolean =>
  held.get(ctx.db)?.has(trackerId) ?? false;

/** Keeps sync from sending the tracker's deletion, until the returned function is called. */
export function holdDeletion(ctx: Context, trackerId: string): () => void {
  const trackerIds = held.get(ctx.db) ?? new Set();
  held.set(ctx.db, trackerIds.add(trackerId));
  return () => void trackerIds.delete(trackerId);
}
