import { openContent } from "@/__tests__/helpers/openContent";
import { log, templateTracker } from "@/__tests__/helpers/testContext";
import { testWorld } from "@/__tests__/helpers/testWorld";
import { listPhotoRows } from "@/db/entries";
import { findRow } from "@/db/records";
import { entries } from "@/db/schema/records";
import { listNotices } from "@/db/sync/notices";
import { listOffered } from "@/db/sync/offers";
import { RelayUnreachable } from "@/protocol/errors";
import { isReplacedCopy } from "@/relay/rules/replaced";
import { openBlob } from "@/services/crypto/records";
import { saveEntry } from "@/services/logging/entries";
import { readPhoto, writePhoto } from "@/services/photos/photoFiles";
import { readSyncedTracker } from "@/services/sync/engine/connection";
import { keyringOf } from "@/services/sync/keys/keyring";

/** One person's two devices, in step on a Baby tracker. */
export async function twoDevices(options) {
  const world = testWorld(options);
  const a = await world.person("ann");
  const baby = await templateTracker(a.ctx, "baby");
  const b = await world.link(a);
  await world.sync(a, b);
  return { world, a, b, baby };
}

export const jot = (device, tracker, note, rest = {}) =>
  log(device.ctx, tracker, { type: "diaper", diaper: "wet" }, undefined, { note, ...rest });

export const entryOn = ({ ctx }, { trackerId, id }) =>
  ctx.db.read((session) => findRow(session, entries, trackerId, id));

/** A second later, so that edits are in the order they were made. */
export function edit({ ctx }, entry, changes) {
  ctx.clock.advance(1000);
  return saveEntry(ctx, entry.trackerId, { id: entry.id, values: entry.values, ...changes });
}

export const newPhoto = async ({ ctx }, text) => ({
  id: ctx.newId(),
  localPath: await writePhoto(ctx, new TextEncoder().encode(text)),
  width: 4,
  height: 3,
});

/** What an entry's photos hold on a device; null for one that is not there. */
export async function photosOn(device, entry) {
  const { ctx } = device;
  const rows = await ctx.db.read((session) => listPhotoRows(session, entry.trackerId, entry.id));
  const texts = [];
  for (const id of (await entryOn(device, entry)).photoIds) {
    const path = rows.find((row) => row.id === id && !row.deleted)?.localPath;
    const bytes = path && (await readPhoto(ctx, path));
    texts.push(bytes ? new TextDecoder().decode(bytes) : null);
  }
  return texts;
}

/** Each entry that a device's notices offer back, as its note and what its photos hold. */
export async function offersOn({ ctx }) {
  const offers = [];
  for (const { id } of await ctx.db.read(listNotices)) {
    for (const { entry, photos } of await ctx.db.read((session) => listOffered(session, id))) {
      const files = await Promise.all(photos.map(({ localPath }) => readPhoto(ctx, localPath)));
      offers.push([entry.note, ...files.map((bytes) => new TextDecoder().decode(bytes))]);
    }
  }
  return offers.sort();
}

/** Cuts a device off at one call, before it reaches the relay or after. */
export function cutAt(device, callName, when = "before") {
  let isCut = false;
  device.intercept = async (name, _input, forward) => {
    if (!isCut && name !== callName) return forward();
    if (!isCut && when === "after") await forward();
    isCut = true;
    throw new RelayUnreachable();
  };
}

/** Runs something just before a device's next call of that name. */
export function justBefore(device, callName, action) {
  device.intercept = async (name, _input, forward) => {
    if (name === callName) {
      device.intercept = null;
      await action();
    }
    return forward();
  };
}

/** Without the earlier versions that the relay keeps for the owner. */
export const storedOnRelay = async ({ relay }, table, trackerId) =>
  (await relay.store.find(table, { trackerId })).filter(
    (row) => table !== "records" || !isReplacedCopy(row),
  );

/** Lets started engines work until the condition holds. */
export async function until(condition) {
  for (let turns = 0; !(await condition()); turns++) {
    if (turns > 5000) throw new Error(`Never came true: ${condition}`);
    await new Promise((go) => setTimeout(go, 1));
  }
}

/** An owner and two editors, in step. */
export async function sharedBaby(options) {
  const world = testWorld(options);
  const [owner, bob, cat] = [
    await world.person("ann"),
    await world.person("bob"),
    await world.person("cat"),
  ];
  const baby = await templateTracker(owner.ctx, "baby");
  await world.share(owner, baby.id, bob, "editor", "Bob");
  await world.share(owner, baby.id, cat, "editor", "Cat");
  await bob.sync();
  return { world, owner, bob, cat, baby };
}

/** Every tracker key that a device can derive now. */
export const keysHeldBy = ({ engine }, trackerId) =>
  engine.ask(async (conn) => [
    ...(await keyringOf(conn, await readSyncedTracker(conn, trackerId))).values(),
  ]);

/** How many of the relay's records and photos one of these keys opens. */
export async function countOpenedBy(keys, world, trackerId) {
  let opened = 0;
  for (const key of keys) {
    for (const record of await storedOnRelay(world, "records", trackerId)) {
      if (openContent(key, record) !== undefined) opened++;
    }
    for (const blob of await storedOnRelay(world, "blobs", trackerId)) {
      if (await openBlob(key, blob, blob.bytes)) opened++;
    }
  }
  return opened;
}
