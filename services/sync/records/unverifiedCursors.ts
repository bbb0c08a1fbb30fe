// The relay may offer a tracker that this device cannot verify. Nothing of it is stored, but the
// position in it is remembered, so that each pull does not bring the same records again.
import type { TrackerCursor } from "@/protocol/records";
import { type Connection, connectionState } from "@/services/sync/engine/connection";

const cursorsOf = connectionState(() => new Map<string, TrackerCursor>());

export const unverifiedCursors = (conn: Connection): ReadonlyMap<string, TrackerCursor> =>
  cursorsOf(conn);

export function rememberUnverifiedCursor(conn: Connection, cursor: TrackerCursor): void {
  cursorsOf(conn).set(cursor.trackerId, cursor);
}

/** Returns whether there was one. */
export const forgetUnverifiedCursor = (conn: Connection, trackerId: string): boolean =>
  cursorsOf(conn).delete(trackerId);
