import type { LinkState } from "@/db/sync/linkState";
import type { Link } from "@/db/sync/links";
import { secretKey } from "@/services/account/store";
import type { Context } from "@/services/context";
import { type Keyring, unwindKeys } from "@/services/crypto/trackerKeys";
import type { Connection } from "@/services/sync/connection";
import type { SealingKey } from "@/services/sync/envelope";
import { chainOf, isContested } from "@/services/sync/trust";

/** Only the newest key is stored, since it opens all that came before. */
export const storedTrackerKey = (ctx: Context, trackerId: string, keyId: string) =>
  secretKey(ctx, `trackerKey.${trackerId}.${keyId}`);

export async function keyringOf(conn: Connection, link: Link): Promise<Keyring> {
  if (!link.key) return new Map();
  const name = `${link.trackerId}/${link.key.keyId}`;
  const known = conn.memory.keyrings.get(name);
  if (known) return known;
  const key = await storedTrackerKey(conn.ctx, link.trackerId, link.key.keyId).get();
  if (!key) return new Map();
  const keyring = unwindKeys(chainOf(link.trust), key);
  conn.memory.keyrings.set(name, keyring);
  return keyring;
}

export async function newestKey(conn: Connection, link: Link): Promise<SealingKey | null> {
  const { generation } = link.trust;
  const key = (await keyringOf(conn, link)).get(generation);
  return key ? { trackerId: link.trackerId, generation, key } : null;
}

/** A change of members goes before any record, or someone who is to go would read it. */
const isHeld = ({ trust, changes }: LinkState) =>
  trust.isEnded || changes.length > 0 || isContested(trust);

/** The key to write under, or null while nothing may be sent. */
export const writingKey = async (conn: Connection, link: Link): Promise<SealingKey | null> =>
  isHeld(link) ? null : newestKey(conn, link);

export async function forgetKey(ctx: Context, { trackerId, key }: Link): Promise<void> {
  if (key) await storedTrackerKey(ctx, trackerId, key.keyId).delete();
}
