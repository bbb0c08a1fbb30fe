// What becomes of this device's trackers when it goes to another account.
import { bytesToHex, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import type { Session, Transaction } from "@/db/database";
import { putRows, selectRows } from "@/db/rows";
import { type TrackerRow, trackers } from "@/db/schema/records";
import { findLink, type Link } from "@/db/sync/links";
import { removeTrackerRows } from "@/db/sync/wholeTrackers";
import { findTrackerRow } from "@/db/trackers";
import { accountSetting } from "@/services/account/store";
import { deriveKey } from "@/services/crypto/cipher";
import { type MasterKeys, movedTrackerId } from "@/services/crypto/masterKeys";
import { formerLabelsOf } from "@/services/sync/formerMembers";
import { moveTracker } from "@/services/sync/moveTracker";
import { addNotice } from "@/services/sync/notices";
import { giveUpTracker } from "@/services/sync/offers";

/** Whether signing in to another account should ask about bringing trackers along. */
export async function hasTrackersToBring(session: Session): Promise<boolean> {
  const account = await accountSetting.get(session);
  if (!account) return false;
  const clause = "where deleted = 0 and role = 'owner' and coalesce(ownerUserId, ?) = ? limit 1";
  return (await selectRows(session, trackers, clause, [account.userId, account.userId])).length > 0;
}

/** The user's own trackers that stayed with an earlier account, and do not sync. Watch `trackers`. */
export async function listLeftBehind(session: Session): Promise<Pick<TrackerRow, "id" | "name">[]> {
  const account = await accountSetting.get(session);
  const clause = "where deleted = 0 and version > 0 and ownerUserId != ? and role = 'owner'";
  return account ? selectRows(session, trackers, clause, [account.userId]) : [];
}

/** Leaves out the bits that hold a UUID's version and variant. */
const UUID_FREE_BITS = hexToBytes("ffffffffffff0fff3fffffffffffffff");

/**
 * The id that a tracker takes in another account: its id XOR a hash of each user id. The hashes of
 * the accounts in between cancel out, so copies that come by any route meet under one id.
 */
function trackerIdInAccount(id: string, fromUserId: string, toUserId: string): string {
  const maskOf = (userId: string) => deriveKey(utf8ToBytes(userId), "tracker-id-mask");
  const [from, to] = [maskOf(fromUserId), maskOf(toUserId)];
  const bytes = hexToBytes(id.replaceAll("-", "")).map(
    (byte, at) => byte ^ (((from[at] ?? 0) ^ (to[at] ?? 0)) & (UUID_FREE_BITS[at] ?? 0)),
  );
  return bytesToHex(bytes).replace(/(.{8})(.{4})(.{4})(.{4})/, "$1-$2-$3-$4-");
}

/** Within one account, the id is one that only its devices can work out. */
const nextIdOf = ({ id, ownerUserId }: TrackerRow, to: MasterKeys) =>
  ownerUserId && ownerUserId !== to.userId
    ? trackerIdInAccount(id, ownerUserId, to.userId)
    : movedTrackerId(to.seed, id);

/** Entries go on naming who logged them. It is no edit, so it cannot override another device's. */
function withMemberNames(row: TrackerRow, link: Link | undefined): TrackerRow {
  const labels = Object.entries(link?.labels ?? {}).filter(([, label]) => label);
  if (labels.length === 0) return row;
  const formerLabels = { ...formerLabelsOf(row), ...Object.fromEntries(labels) };
  return { ...row, extra: { ...row.extra, formerLabels } };
}

/**
 * Moves a tracker to a new id in that account, where it gets a new key and no members. Returns its
 * old link, whose key can then be forgotten.
 */
export async function bringTracker(tx: Transaction, row: TrackerRow, to: MasterKeys) {
  const link = await findLink(tx, row.id);
  const nextId = nextIdOf(row, to);
  // What is merged into a deleted tracker would vanish with it.
  const id = (await findTrackerRow(tx, nextId))?.deleted ? tx.newId() : nextId;
  await moveTracker(tx, withMemberNames(row, link), id);
  await removeTrackerRows(tx, row.id);
  const people = (link?.trust.members ?? [])
    .filter(({ role, hasLeft }) => role !== "owner" && !hasLeft)
    .filter(({ userId }) => !link?.changes.some((one) => one.userId === userId && !one.role))
    .map(({ userId }) => link?.labels[userId] ?? "");
  if (people.length > 0) await addNotice(tx, "inviteAgain", { id, name: row.name }, { people });
  return link;
}

/** Returns the links that have ended. Trackers that were left with an earlier account stay there. */
export async function moveTrackers(
  tx: Transaction,
  { from, to, bringsOwn }: { from: string; to: MasterKeys; bringsOwn: boolean },
): Promise<Link[]> {
  const ended: (Link | undefined)[] = [];
  for (const row of await selectRows(tx, trackers, "order by rowid")) {
    if (row.role !== "owner") {
      ended.push(await findLink(tx, row.id));
      await giveUpTracker(tx, row.id, "leftBehind");
    } else if ((row.ownerUserId ?? from) === from) {
      const owned = { ...row, ownerUserId: from };
      const isBrought = bringsOwn && !row.deleted && row.version > 0;
      if (isBrought) ended.push(await bringTracker(tx, owned, to));
      else await putRows(tx, trackers, [owned]);
    }
  }
  return ended.filter((link) => link !== undefined);
}
