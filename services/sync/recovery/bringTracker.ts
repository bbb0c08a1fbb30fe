// Gives one of the user's own trackers a new id, in another account or in the same one.
import { bytesToHex, hexToBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import type { Transaction } from "@/db/database";
import type { TrackerRow } from "@/db/schema/records";
import { addNotice } from "@/db/sync/notices";
import { findSyncedTracker, type SyncedTracker } from "@/db/sync/syncedTrackers";
import { removeTrackerRows } from "@/db/sync/wholeTrackers";
import { findTrackerRow } from "@/db/trackers";
import { deriveKey } from "@/services/crypto/cipher";
import { type MasterKeys, movedTrackerId } from "@/services/crypto/masterKeys";
import { formerLabelsOf } from "@/services/sync/recovery/formerMembers";
import { moveTracker } from "@/services/sync/recovery/moveTracker";
import { uuidFromHex } from "@/utils/ids";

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
  return uuidFromHex(bytesToHex(bytes));
}

/** Within one account, the id is one that only its devices can work out. */
const nextIdOf = ({ id, ownerUserId }: TrackerRow, to: MasterKeys) =>
  ownerUserId && ownerUserId !== to.userId
    ? trackerIdInAccount(id, ownerUserId, to.userId)
    : movedTrackerId(to.seed, id);

/**
 * Keeps the members' names, for the entries that they logged. It does not count as an edit, so it
 * cannot override another device's.
 */
function withMemberNames(row: TrackerRow, synced: SyncedTracker | undefined): TrackerRow {
  const labels = Object.entries(synced?.labels ?? {}).filter(([, label]) => label);
  if (labels.length === 0) return row;
  const formerLabels = { ...formerLabelsOf(row), ...Object.fromEntries(labels) };
  return { ...row, extra: { ...row.extra, formerLabels } };
}

/**
 * Moves a tracker to a new id in that account, where it gets a new key and no members. Returns its
 * old sync state, whose key the caller then forgets.
 */
export async function bringTracker(tx: Transaction, row: TrackerRow, to: MasterKeys) {
  const synced = await findSyncedTracker(tx, row.id);
  const nextId = nextIdOf(row, to);
  // What is merged into a deleted tracker would vanish with it.
  const id = (await findTrackerRow(tx, nextId))?.deleted ? tx.newId() : nextId;
  await moveTracker(tx, withMemberNames(row, synced), id);
  await removeTrackerRows(tx, row.id);
  const people = (synced?.trust.members ?? [])
    .filter(({ role, hasLeft }) => role !== "owner" && !hasLeft)
    .filter(({ userId }) => !synced?.changes.some((one) => one.userId === userId && !one.role))
    .map(({ userId }) => synced?.labels[userId] ?? "");
  if (people.length > 0) await addNotice(tx, "inviteAgain", { id, name: row.name }, { people });
  return synced;
}
