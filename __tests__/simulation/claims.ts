// Checks what a screen would say at the moment that it says it.
import { accountSetting, retiringSetting } from "@/services/accountStore";

export function check(holds, kind, detail) {
  if (!holds) throw new Error(`${kind}: ${detail}`);
}

const idsOn = async (device, sql, params = []) =>
  (await device.read(({ query }) => query(sql, params))).flat();

const hasAccount = async ({ relay }, userId) =>
  (await relay.store.find("accounts", { userId })).length > 0;

/**
 * For Replace my keys and Delete synced data. Notes what the relay holds of the account's own
 * trackers, and returns the check for when the screen reports back.
 */
export async function watchDeletion(world, device) {
  const { store } = world.relay;
  const { userId } = device.ctx.identity;
  const held = [];
  for (const { trackerId, role } of await store.find("members", { userId })) {
    if (role !== "owner") continue;
    const entries = await store.find("records", { trackerId, kind: "entry", deleted: false });
    const blobs = await store.find("blobs", { trackerId });
    held.push({ trackerId, entries, blobs });
  }
  return async ({ isGone }) => {
    const isThere = await hasAccount(world, userId);
    check(!(isGone && isThere), "A deleted account is still there", device.name);
    const hasNotice = (await device.read(retiringSetting.get))?.length > 0;
    check(!isThere || hasNotice, "Old keys work with no notice", device.name);
    const here = new Set([
      ...(await idsOn(device, "select id from entries")),
      ...(await idsOn(device, "select id from photos where deleted = 1 or localPath is not null")),
    ]);
    for (const { trackerId, entries, blobs } of held) {
      if (world.ledger.wasDeleted(trackerId) || world.ledger.mayForgetDeletions) continue;
      const ids = [...entries.map((one) => one.recordId), ...blobs.map((one) => one.photoId)];
      for (const id of ids.filter((one) => world.ledger.knows(one))) {
        check(here.has(id), "Deleted before it was downloaded", `${id} on ${device.name}`);
      }
    }
  };
}

const OWED = `select id from entries where dirty = 1 and trackerId in synced
  union all select id from photos where deleted = 0 and trackerId in synced
    and (localPath is null or (uploadState != 'uploaded' and trackerId not in viewed))`;

/** For between two steps of a story. */
export async function checkScreens({ devices }) {
  for (const device of devices.filter(({ hasCrashed }) => !hasCrashed)) {
    const account = await device.read(accountSetting.get);
    if (account?.signedOut === "unlinked" && !device.hasTriedToRelink) {
      const seed = await device.secrets.get(`seed.${account.userId}`);
      check(!seed, "A device that was signed out kept the keys", device.name);
    }
    const isUpToDate = !account?.signedOut && device.engine.getState().status === "upToDate";
    if (!isUpToDate || !device.isWatched) continue;
    const owed = await idsOn(
      device,
      `with synced as (select id from trackers where deleted = 0 and id in
         (select trackerId from links where userId = ?)),
       viewed as (select id from trackers where role = 'viewer') ${OWED}`,
      [account.userId],
    );
    check(owed.length === 0, "Up to date is untrue", `${device.name} owes ${owed}`);
  }
}
