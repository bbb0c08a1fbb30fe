import type { SyncedTracker } from "@/db/sync/syncedTrackers";
import { listUnread } from "@/db/sync/unread";
import type { AnyRecord } from "@/protocol/records";
import { openRecord, sealRecord } from "@/services/crypto/records";
import type { Connection } from "@/services/sync/engine/connection";
import { keyringOf, writingKey } from "@/services/sync/keys/keyring";
import { deliver } from "@/services/sync/records/push";
import { isContent, isShallow } from "@/services/sync/records/shapes";

/**
 * Moves records that decrypt, but that this release cannot show, to the newest key as they are.
 * A later release may have written them, and a revoked member's key must not go on opening them.
 */
export async function resealUnread(conn: Connection, synced: SyncedTracker): Promise<void> {
  const newest = await writingKey(conn, synced);
  if (!newest) return;
  const keyring = await keyringOf(conn, synced);
  for (let last: AnyRecord | undefined; ; ) {
    const after = last;
    const unread = await conn.ctx.db.read((session) =>
      listUnread(session, synced.trackerId, after),
    );
    if (unread.length === 0) return;
    const records: (AnyRecord & { replaces: string })[] = [];
    for (const record of unread) {
      const key = record.keyGeneration < newest.generation && keyring.get(record.keyGeneration);
      const { content, format } = (key && openRecord(key, record)) || {};
      if (!isContent(content) || !isShallow(content)) continue;
      const header = { ...record, keyGeneration: newest.generation, replaces: record.nonce };
      records.push({ ...header, ...sealRecord(newest.key, header, content, format) });
      await conn.pace();
    }
    // The acknowledgement is not stored, so the next pull brings them back under the new key.
    if (records.length > 0) await deliver(conn, records, synced.written);
    last = unread.at(-1);
  }
}
