import {
  cutAt,
  edit,
  jot,
  justBefore,
  newPhoto,
  photosOn,
  sharedBaby,
  twoDevices,
} from "@/__tests__/helpers/syncScenes";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { listTrackers } from "@/db/trackers";
import { refusal } from "@/protocol/errors";
import { deleteSyncedData, replaceKeys } from "@/services/account/deletion";
import { signOutDevice } from "@/services/account/devices";
import { listLeftBehind } from "@/services/account/move";
import { bringAlong } from "@/services/account/signIn";
import { accountSetting, retiringSetting } from "@/services/accountStore";
import { restoreTracker } from "@/services/logging/trackerTrash";
import { formerLabelsOf } from "@/services/sync/recovery/formerMembers";
import { deleteTracker } from "@/services/trackers/trackers";
import { listReplacedVersions } from "@/services/versions/conflicts";

const trackersOn = ({ ctx }) => ctx.db.read(listTrackers);
const accountsOn = async ({ relay }) =>
  (await relay.store.find("accounts", {})).map(({ userId }) => userId);

/** A device that has only just been linked, and gets two records to a page. */
async function stillReceiving() {
  const { world, a, b, baby } = await twoDevices();
  const entry = await jot(a, baby, "0", { photos: [await newPhoto(a, "splash")] });
  for (const note of "1234") await jot(a, baby, note);
  await a.sync();
  const fresh = await world.link(a);
  fresh.intercept = (name, input, forward) =>
    forward(name === "pull" ? { ...input, limit: 2 } : input);
  return { world, b, fresh, entry };
}

describe.each([
  ["Delete synced data", deleteSyncedData],
  ["Replace my keys", replaceKeys],
])("%s on a device that is still receiving", (_name, act) => {
  test("downloads every entry and photo first", async () => {
    const { world, b, fresh, entry } = await stillReceiving();
    await act(fresh.engine);
    const [{ id }] = await trackersOn(fresh);
    expect(await notesOn(fresh, id)).toEqual([..."01234"]);
    expect(await photosOn(fresh, { ...entry, trackerId: id })).toEqual(["splash"]);
    expect(await accountsOn(world)).not.toContain(b.userId);
  });

  test("deletes nothing if a photo cannot be had, until the user accepts the loss", async () => {
    const { world, b, fresh } = await stillReceiving();
    cutAt(fresh, "getBlob");
    await expect(act(fresh.engine)).rejects.toMatchObject({ name: "RelayUnreachable" });
    fresh.intercept = (name, _input, forward) =>
      name === "getBlob" ? Promise.reject(refusal("internal")) : forward();
    await expect(act(fresh.engine)).rejects.toMatchObject({ code: "notAllReceived" });
    expect(await accountsOn(world)).toEqual([b.userId]);
    await act(fresh.engine, { skipsDownload: true });
    expect(await accountsOn(world)).not.toContain(b.userId);
  });

  test("can be cancelled while it downloads", async () => {
    const { world, b, fresh } = await stillReceiving();
    const cancel = new AbortController();
    justBefore(fresh, "getBlob", () => cancel.abort());
    await expect(act(fresh.engine, cancel)).rejects.toMatchObject({ code: "cancelled" });
    expect([await accountsOn(world), fresh.userId]).toEqual([[b.userId], b.userId]);
  });

  test("leaves the other devices a notice that sync is off", async () => {
    const { b, fresh } = await stillReceiving();
    await act(fresh.engine);
    await b.sync().catch(() => {});
    const [own, other] = await Promise.all(
      [fresh, b].map(({ ctx }) => ctx.db.read(accountSetting.get)),
    );
    expect(other).toMatchObject({ signedOut: "accountDeleted", isEndSeen: false });
    expect(!own.signedOut || own.isEndSeen).toBe(true);
  });
});

test("a deletion whose answer is lost is not undone by the next sync", async () => {
  const { world, a } = await twoDevices();
  cutAt(a, "deleteAccount", "after");
  await deleteSyncedData(a.engine).catch(() => {});
  a.intercept = null;
  await a.sync().catch(() => {});
  expect(await accountsOn(world)).toEqual([]);
});

test("cut off after the new account is made, Replace my keys says that the old keys work, until they do not", async () => {
  const { world, a, b } = await twoDevices();
  cutAt(a, "deleteAccount");
  expect(await replaceKeys(a.engine)).toEqual({ isOldAccountDeleted: false });
  await b.sync();
  await a.restart();
  expect(await a.ctx.db.read(retiringSetting.get)).toHaveLength(1);

  // The thief signs the owner's phone out of the old account, to no avail.
  await signOutDevice(b.engine, a.ctx.identity.deviceId);
  a.intercept = null;
  await a.sync();
  expect(await a.ctx.db.read(retiringSetting.get)).toEqual([]);
  expect(await accountsOn(world)).toEqual([a.userId]);
});

describe("one of each tracker", () => {
  async function expectMerged({ world, a, b }, notes) {
    await world.sync(b, a, b);
    for (const device of [a, b]) {
      const trackers = await trackersOn(device);
      expect(trackers).toHaveLength(1);
      expect(await notesOn(device, trackers[0].id)).toEqual(notes);
    }
  }

  test("after the keys are replaced twice and another device is linked again", async () => {
    const scene = await twoDevices();
    const { world, a, b, baby } = scene;
    await jot(a, baby, "a");
    await jot(b, baby, "b");
    await replaceKeys(a.engine);
    await replaceKeys(a.engine);
    await world.link(a, b, { bringTrackers: true });
    await expectMerged(scene, ["a", "b"]);
  });

  test("when one that was left behind is brought later, with its edits, conflicts and photos", async () => {
    const scene = await twoDevices();
    const { world, a, b, baby } = scene;
    const entries = [];
    for (const note of ["one", "two", "three"]) entries.push(await jot(a, baby, note));
    await world.sync(a, b);
    await edit(b, entries[0], { note: "b's edit" });
    await edit(b, entries[2], { note: "loser" });
    const withPhoto = await jot(b, baby, "b's own", { photos: [await newPhoto(b, "splash")] });
    await edit(a, entries[1], { note: "a's edit" });
    await edit(a, entries[2], { note: "winner" });
    await replaceKeys(a.engine);
    await world.link(a, b, { bringTrackers: false });
    await world.sync(a, b);

    await bringAlong(b.engine, baby.id);
    await expectMerged(scene, ["a's edit", "b's edit", "b's own", "winner"]);
    const [{ id }] = await trackersOn(a);
    expect(await photosOn(a, { ...withPhoto, trackerId: id })).toEqual(["splash"]);
    expect(await b.ctx.db.read(listReplacedVersions)).toMatchObject([
      { content: { note: "loser" } },
    ]);
  });

  test("with an edit that reached the old account too late, and was then made anew", async () => {
    const scene = await twoDevices();
    const { world, a, b, baby } = scene;
    const [entry, other] = [await jot(b, baby, "one"), await jot(b, baby, "two")];
    await world.sync(b, a);
    justBefore(a, "deleteAccount", async () => {
      await edit(b, entry, { note: "too late" });
      await b.sync();
    });
    await replaceKeys(a.engine);
    await world.link(a, b, { bringTrackers: false });
    await world.sync(a, b);
    const [{ id: trackerId }] = await trackersOn(a);
    for (const one of [entry, other]) await edit(b, { ...one, trackerId }, { note: "anew" });

    await bringAlong(b.engine, baby.id);
    await expectMerged(scene, ["anew", "anew"]);
    expect(await b.ctx.db.read(listReplacedVersions)).toMatchObject([
      { content: { note: "too late" } },
    ]);
  });

  test("when it was deleted and restored under a new id before the keys were replaced", async () => {
    const scene = await twoDevices();
    const { world, a, b, baby } = scene;
    await jot(b, baby, "b");
    await deleteTracker(a.ctx, baby.id);
    await a.sync();
    await restoreTracker(a.ctx, baby.id);
    await replaceKeys(a.engine);
    await a.sync();
    await world.link(a, b, { bringTrackers: true });
    await expectMerged(scene, ["b"]);
  });

  test("after a device goes to another account and comes back", async () => {
    const scene = await twoDevices();
    const { world, a, b } = scene;
    await world.link(await world.person("work"), b, { bringTrackers: true });
    await b.sync();
    await jot(b, (await trackersOn(b))[0], "away");
    await world.link(a, b, { bringTrackers: true });
    await expectMerged(scene, ["away"]);
  });
});

test("Replace my keys does not upload a tracker that was left with an earlier account", async () => {
  const { world, b, baby } = await twoDevices();
  await world.link(await world.person("work"), b, { bringTrackers: false });
  await replaceKeys(b.engine);
  expect(await b.ctx.db.read(listLeftBehind)).toMatchObject([{ id: baby.id }]);
});

test("after Replace my keys, entries still name the members who logged them", async () => {
  const { world, owner, bob } = await sharedBaby();
  await replaceKeys(owner.engine);
  const tablet = await world.link(owner);
  await world.sync(owner, tablet);
  expect(formerLabelsOf((await trackersOn(tablet))[0])[bob.userId]).toBe("Bob");
});
