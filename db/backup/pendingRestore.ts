import type { Transaction } from "@/db/database";
import { defineSetting } from "@/db/settings";

/** For each id that rows were staged under, the tracker that they go into. */
export type Destinations = Record<string, string>;

interface PendingRestore {
  /** The database format that the staging tables have. */
  format: number;
  destinations: Destinations;
}

/** Set from a restore's first change to the device until its last entry is in. */
export const pendingRestore = defineSetting<PendingRestore>("pendingRestore");

/** Sends the entries that a restore has yet to apply after a tracker that gets a new id. */
export async function redirectRestore(tx: Transaction, oldId: string, id: string): Promise<void> {
  const pending = await pendingRestore.get(tx);
  if (!pending) return;
  for (const [stagedId, current] of Object.entries(pending.destinations)) {
    if (current === oldId) pending.destinations[stagedId] = id;
  }
  await pendingRestore.set(tx, pending);
}
