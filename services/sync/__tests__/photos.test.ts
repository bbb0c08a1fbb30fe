import {
  cutAt,
  edit,
  entryOn,
  jot,
  newPhoto,
  photosOn,
  storedOnRelay,
  twoDevices,
  until,
} from "@/__tests__/helpers/syncScenes";
import { listPhotoRows } from "@/db/entries";
import { photoFilesInUse } from "@/db/photoFiles";
import { deleteEntry, restoreEntry } from "@/services/logging/trash";
import { merge } from "@/services/sync/records/merge";
import {
  dismissReplacedVersion,
  listReplacedVersions,
  restoreReplacedVersion,
} from "@/services/versions/conflicts";

const rowsOn = ({ ctx }, { trackerId, id }) =>
  ctx.db.read((session) => listPhotoRows(session, trackerId, id));
const replacedOn = async ({ ctx }) => (await ctx.db.read(listReplacedVersions))[0].id;

async function withPhoto() {
  const scene = await twoDevices();
  const photo = await newPhoto(scene.a, "planted pixels");
  const entry = await jot(scene.a, scene.baby, "bath", { photos: [photo] });
  return { ...scene, entry, photo };
}

test("a photo goes up after its entry, sealed, and opens on the other device", async () => {
  const { world, a, b, baby, entry } = await withPhoto();
  const calls = [];
  a.intercept = (name, _input, forward) => calls.push(name) && forward();
  await world.sync(a, b);
  expect(calls.slice(0, 3)).toEqual(["pull", "push", "putBlob"]);
  expect(await photosOn(b, entry)).toEqual(["planted pixels"]);
  const [{ bytes }] = await storedOnRelay(world, "blobs", baby.id);
  expect(Buffer.from(bytes).includes("planted")).toBe(false);
});

test("a failed upload is marked, and the other device gets the photo after the retry", async () => {
  const { world, a, b, entry, photo } = await withPhoto();
  cutAt(a, "putBlob");
  await expect(a.sync()).rejects.toThrow();
  await b.sync();
  expect(await rowsOn(a, entry)).toMatchObject([{ uploadState: "failed" }]);
  expect(await b.engine.fetchPhoto(entry.trackerId, photo.id)).toBeNull();
  expect([a.engine.getState().photosToSend, b.engine.getState().photosAwaited]).toEqual([1, 1]);
  a.intercept = null;
  await world.sync(a, b);
  expect(await photosOn(b, entry)).toEqual(["planted pixels"]);
});

test("the photo on screen can be fetched ahead of the rest", async () => {
  const { a, b, entry, photo } = await withPhoto();
  await a.sync();
  cutAt(b, "getBlob");
  await expect(b.sync()).rejects.toThrow();
  b.intercept = null;
  const [first, second] = await Promise.all(
    [1, 2].map(() => b.engine.fetchPhoto(entry.trackerId, photo.id)),
  );
  expect([first, await photosOn(b, entry)]).toEqual([second, ["planted pixels"]]);
});

test("a blob that was changed is not shown, and is counted", async () => {
  const { a, b, entry } = await withPhoto();
  await a.sync();
  b.intercept = async (name, _input, forward) => {
    const answer = await forward();
    if (name === "getBlob") answer.bytes[25] ^= 1;
    return answer;
  };
  await b.sync();
  expect([await photosOn(b, entry), b.engine.getState().unreadable]).toEqual([[null], 1]);
});

test("a deleted photo leaves the relay, and returns with its entry", async () => {
  const { world, a, b, baby, entry } = await withPhoto();
  await world.sync(a, b);
  await deleteEntry(a.ctx, baby.id, entry.id);
  await world.sync(a, b);
  expect(await storedOnRelay(world, "blobs", baby.id)).toEqual([]);
  expect(await rowsOn(b, entry)).toMatchObject([{ deleted: true }]);
  await restoreEntry(a.ctx, baby.id, entry.id);
  await world.sync(a, b);
  expect(await photosOn(b, entry)).toEqual(["planted pixels"]);
});

test.each([true, false])(
  "removing a photo loses to an edit that keeps it (remover first: %s)",
  async (isFirst) => {
    const { world, a, b, entry } = await withPhoto();
    await world.sync(a, b);
    await edit(a, entry, { photos: [] });
    await edit(b, entry, { note: "later" });
    await (isFirst ? world.sync(a, b, a) : world.sync(b, a, b));
    const c = await world.link(a);
    await c.sync();
    for (const device of [a, b, c])
      expect(await photosOn(device, entry)).toEqual(["planted pixels"]);
  },
);

describe("a replaced version's photo", () => {
  async function inConflict() {
    const scene = await withPhoto();
    const { world, a, b, entry, photo } = scene;
    await world.sync(a, b);
    await edit(a, entry, { photos: [photo, await newPhoto(a, "loser's")] });
    await edit(b, entry, { note: "later" });
    await world.sync(a, b, a);
    return scene;
  }

  test("outlives later edits and comes back with it", async () => {
    const { world, a, b, entry, photo } = await inConflict();
    const { localPath } = (await rowsOn(b, entry)).find(({ id }) => id !== photo.id);
    await edit(a, entry, { photos: [photo] });
    await world.sync(a, b);
    expect((await b.ctx.db.read(photoFilesInUse))(localPath)).toBe(true);
    await restoreReplacedVersion(b.ctx, await replacedOn(b));
    await world.sync(b, a);
    expect(await photosOn(a, entry)).toEqual(["planted pixels", "loser's"]);
  });

  test("goes when it is dismissed", async () => {
    const { world, b, baby, photo } = await inConflict();
    await dismissReplacedVersion(b.ctx, await replacedOn(b));
    await b.sync();
    expect(await storedOnRelay(world, "blobs", baby.id)).toMatchObject([{ photoId: photo.id }]);
  });
});

test("an album takes little more than one request for each photo on each running device", async () => {
  const { a, b, baby } = await twoDevices();
  const count = 100;
  let last;
  for (let n = 0; n < count; n++)
    last = await jot(a, baby, "", { photos: [await newPhoto(a, `${n}`)] });
  let requests = 0;
  for (const device of [a, b]) {
    device.intercept = (_name, _input, forward) => ++requests && forward();
    await device.engine.start();
  }
  await until(
    async () =>
      (await entryOn(b, last)) &&
      (await photosOn(b, last))[0] &&
      b.engine.getState().status === "upToDate",
  );
  for (const device of [a, b]) await device.engine.stop();
  // The default limit is 6,000 a minute for an account: three for each of 2,000 photos.
  expect(requests).toBeLessThan(count * 3);
});

test("two edits that differ only in their photo are a conflict", async () => {
  const { world, a, b, entry } = await withPhoto();
  await world.sync(a, b);
  await edit(a, entry, { photos: [await newPhoto(a, "loser's")] });
  await edit(b, entry, { photos: [await newPhoto(b, "winner's")] });
  await world.sync(b, a);
  await restoreReplacedVersion(a.ctx, await replacedOn(a));
  await world.sync(a, b);
  expect(await photosOn(b, entry)).toEqual(["loser's"]);
});

test("a late pull of a photo's own record does not stop its upload from being announced", () => {
  const pulled = {
    version: 1,
    syncedVersion: 1,
    updatedAt: 1,
    authorDeviceId: "a",
    deleted: false,
    dirty: false,
    relayNonce: "first",
  };
  const uploaded = { ...pulled, dirty: true };
  const isQueuedAfter = (remote) =>
    merge("photoMeta", uploaded, remote, { deviceId: "a", mayWrite: true, now: 2 }).row.dirty;
  expect(isQueuedAfter(pulled)).toBe(true);
  expect(isQueuedAfter({ ...pulled, relayNonce: "second" })).toBe(false);
});
