// Whatever another person or device deletes or overwrites, the owner can restore for 30 days.
import { overwriteWithJunk, rewrite } from "@/__tests__/helpers/rewrite";
import {
  cutAt,
  edit,
  entryOn,
  jot,
  newPhoto,
  photosOn,
  sharedBaby,
  storedOnRelay,
  twoDevices,
} from "@/__tests__/helpers/syncScenes";
import { valuesOf } from "@/__tests__/helpers/testContext";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { openEntry, saveEdits } from "@/services/logging/edits";
import {
  deleteEntry,
  eraseExpiredTrash,
  listTrash,
  restoreDeletions,
  restoreEntry,
} from "@/services/logging/trash";
import { sweepPhotos } from "@/services/photos/sweep";
import { readLabels } from "@/services/sharing/labels";
import { revokeMember } from "@/services/sharing/members";
import { correctTimerStart, pauseTimer, startTimer, stopTimer } from "@/services/timers/timers";
import { listReplacedVersions, restoreReplacedVersion } from "@/services/versions/conflicts";
import { readEntryHistory } from "@/services/versions/history";
import { authorOf } from "@/services/versions/keep";
import { DAY, MINUTE } from "@/utils/time";

const historyOn = ({ ctx }, { trackerId, id }) =>
  ctx.db.read((session) => readEntryHistory(session, trackerId, id));
const trashOn = async ({ ctx }) => (await ctx.db.read(listTrash)).entries;
const conflictsOn = ({ ctx }) => ctx.db.read(listReplacedVersions);

/** Each version as its note and its author's name, the current one first. */
async function storyOn(device, entry) {
  const { current, earlier } = await historyOn(device, entry);
  const nameOf = await device.ctx.db.read((session) => readLabels(session, entry.trackerId));
  return [current, ...earlier].map(
    ({ entry, author }) => `${entry.note} by ${author ? nameOf(author.userId).label : "someone"}`,
  );
}

async function restoreNoted(device, entry, note) {
  const { earlier } = await historyOn(device, entry);
  await restoreReplacedVersion(device.ctx, earlier.find(({ entry }) => entry.note === note).id);
}

async function wait(world, device, days) {
  // A new file is spared until a sweep has seen it in use.
  await sweepPhotos(device.ctx);
  world.clock.advance(days * DAY);
  await eraseExpiredTrash(device.ctx);
  await sweepPhotos(device.ctx);
}

const jotWithPhoto = async (device, baby) =>
  jot(device, baby, "bath", { photos: [await newPhoto(device, "pixels")] });

const harms = {
  deletes: {
    harm: (device, entry) => deleteEntry(device.ctx, entry.trackerId, entry.id),
    mend: (device, entry) => restoreEntry(device.ctx, entry.trackerId, entry.id),
  },
  overwrites: {
    harm: (device, entry) => edit(device, entry, { note: "spoilt", photos: [] }),
    mend: (device, entry) => restoreNoted(device, entry, "bath"),
  },
};

describe.each(Object.entries(harms))("when an editor %s an entry", (_, { harm, mend }) => {
  async function expectWhole(world, entry, ...devices) {
    await world.sync(...devices, ...devices);
    for (const device of devices) {
      expect(await entryOn(device, entry)).toMatchObject({ note: "bath", deleted: false });
      expect(await photosOn(device, entry)).toEqual(["pixels"]);
    }
  }

  test("the owner restores their own after 29 days, with its photo", async () => {
    const { world, owner, bob, baby } = await sharedBaby();
    const entry = await jotWithPhoto(owner, baby);
    await world.sync(owner, bob);
    await harm(bob, entry);
    await world.sync(bob, owner);
    await wait(world, owner, 29);
    await mend(owner, entry);
    await expectWhole(world, entry, owner, bob);
  });

  test("so does an owner who was offline, and never saw it", async () => {
    const { world, owner, bob, cat, baby } = await sharedBaby();
    const entry = await jotWithPhoto(bob, baby);
    await world.sync(bob, cat);
    await harm(cat, entry);
    await cat.sync();
    world.clock.advance(29 * DAY);
    await owner.sync();
    await revokeMember(owner.ctx, baby.id, cat.userId);
    await owner.sync();
    await wait(world, owner, 29);
    await mend(owner, entry);
    await expectWhole(world, entry, owner, bob);
  });

  test("and one who restores it before the photo has been fetched", async () => {
    const { world, owner, bob, baby } = await sharedBaby();
    const entry = await jotWithPhoto(bob, baby);
    await bob.sync();
    await harm(bob, entry);
    await bob.sync();
    cutAt(owner, "getBlob");
    await expect(owner.sync()).rejects.toThrow();
    await mend(owner, entry);
    owner.intercept = null;
    await expectWhole(world, entry, owner);
  });

  test("and one on a device that was linked afterwards", async () => {
    const { world, owner, bob, baby } = await sharedBaby();
    const entry = await jotWithPhoto(owner, baby);
    await world.sync(owner, bob);
    await harm(bob, entry);
    await bob.sync();
    const tablet = await world.link(owner);
    await tablet.sync();
    await mend(tablet, entry);
    await expectWhole(world, entry, tablet, bob);
  });

  test("after 30 days nothing of it is left on the owner's device", async () => {
    const { world, owner, bob, baby } = await sharedBaby();
    const entry = await jotWithPhoto(owner, baby);
    await world.sync(owner, bob);
    await harm(bob, entry);
    await world.sync(bob, owner);
    await wait(world, owner, 30);
    expect([(await historyOn(owner, entry)).earlier, await trashOn(owner)]).toEqual([[], []]);
    expect(await owner.ctx.files.list()).toEqual([]);
  });
});

describe.each(Object.entries(harms))("when the owner's tablet %s an entry", (_, { harm, mend }) => {
  test.each(["phone", "tablet"])(
    "the %s restores it, with a photo not yet fetched",
    async (which) => {
      const { world, a, b, baby } = await twoDevices();
      const entry = await jotWithPhoto(a, baby);
      await a.sync();
      cutAt(b, "getBlob");
      await expect(b.sync()).rejects.toThrow();
      await harm(b, entry);
      b.intercept = null;
      await world.sync(b, a);
      expect(await storedOnRelay(world, "blobs", baby.id)).toEqual([]);
      await mend(which === "phone" ? a : b, entry);
      await world.sync(a, b, a);
      expect([await photosOn(a, entry), await photosOn(b, entry)]).toEqual([
        ["pixels"],
        ["pixels"],
      ]);
    },
  );

  test("a photo that only the tablet has follows a restore on the phone", async () => {
    const { world, a, b, baby } = await twoDevices();
    const entry = await jotWithPhoto(b, baby);
    await b.sync();
    cutAt(a, "getBlob");
    await expect(a.sync()).rejects.toThrow();
    a.intercept = null;
    await harm(b, entry);
    await world.sync(b, a);
    await mend(a, entry);
    await world.sync(a, b, a);
    expect(await photosOn(a, entry)).toEqual(["pixels"]);
  });
});

test("an entry shows who saved each version, and Recently deleted who deleted it", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const entry = await jot(owner, baby, "first");
  await world.sync(owner, bob);
  await edit(bob, entry, { note: "second" });
  await world.sync(bob, cat);
  await edit(cat, entry, { note: "third" });
  await world.sync(cat, owner);
  expect(await storyOn(owner, entry)).toEqual(["third by Cat", "second by Bob", "first by Owner"]);
  expect(await conflictsOn(owner)).toEqual([]);

  await bob.sync();
  await deleteEntry(bob.ctx, baby.id, entry.id);
  await world.sync(bob, owner);
  expect((await trashOn(owner)).map(authorOf)).toEqual([{ userId: bob.userId }]);
});

test("an older release's edit is not put down to the editor before it", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const entry = await jot(owner, baby, "first");
  await world.sync(owner, bob);
  await edit(bob, entry, { note: "second" });
  await bob.sync();
  await rewrite(world, cat, entry, { note: "third", authorDeviceId: cat.ctx.identity.deviceId });
  await owner.sync();
  expect((await storyOn(owner, entry))[0]).toBe("third by someone");
});

test("a viewer keeps no earlier version, and an editor nothing of another's deleted entry", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const doctor = await world.person("doctor");
  await world.share(owner, baby.id, doctor, "viewer");
  const entry = await jot(owner, baby, "private remark");
  await world.sync(owner, bob, doctor);
  await edit(owner, entry, { note: "tidied" });
  await world.sync(owner, bob, doctor);
  expect((await historyOn(doctor, entry)).earlier).toEqual([]);
  expect((await historyOn(bob, entry)).earlier).toHaveLength(1);
  await deleteEntry(owner.ctx, baby.id, entry.id);
  await world.sync(owner, bob);
  expect([(await historyOn(bob, entry)).earlier, await trashOn(bob)]).toEqual([[], []]);
});

test("all that one member deleted comes back at once, and nothing that the owner deleted", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const logged = [];
  for (let n = 0; n < 60; n++) logged.push(await jot(owner, baby, `${n}`));
  await deleteEntry(owner.ctx, baby.id, logged.pop().id);
  await world.sync(owner, bob);
  for (const { id } of logged) await deleteEntry(bob.ctx, baby.id, id);
  await world.sync(bob, owner);
  const by = { trackerId: baby.id, authorDeviceId: bob.ctx.identity.deviceId };
  expect(await restoreDeletions(owner.ctx, by)).toBe(59);
  await world.sync(owner, bob);
  expect(await notesOn(bob, baby.id)).toEqual(logged.map(({ note }) => note).sort());
});

test("text that an open editor saves over can be restored on either device", async () => {
  const { world, a, b, baby } = await twoDevices();
  const entry = await jot(a, baby, "start");
  await world.sync(a, b);
  const { opened } = await b.ctx.db.read((session) => openEntry(session, baby.id, entry.id));
  await edit(a, entry, { note: "from A" });
  await world.sync(a, b);
  await saveEdits(b.ctx, baby.id, opened, { ...opened, note: "from B" });
  await world.sync(b, a);
  for (const device of [a, b]) {
    const { earlier } = await historyOn(device, entry);
    expect(earlier.map(({ entry }) => entry.note)).toEqual(["from A", "start"]);
  }
  await restoreNoted(b, entry, "from A");
  await world.sync(b, a);
  expect(await notesOn(a, baby.id)).toEqual(["from A"]);
});

describe("junk from a member", () => {
  test("is repaired by any writer with a good copy, so that a new device gets the entry", async () => {
    const { world, owner, bob, cat, baby } = await sharedBaby();
    const entry = await jotWithPhoto(owner, baby);
    await world.sync(owner, bob);
    await overwriteWithJunk(world, cat, entry);
    await overwriteWithJunk(world, cat, { ...entry, id: entry.photoIds[0] }, { deleted: true });
    await bob.sync();
    const tablet = await world.link(bob);
    await tablet.sync();
    expect([await notesOn(tablet, baby.id), await photosOn(tablet, entry)]).toEqual([
      ["bath"],
      ["pixels"],
    ]);
    expect(tablet.engine.getState().unreadable).toBe(0);
  });

  test("is repaired from the relay's earlier copy by an owner who never had one", async () => {
    const { world, owner, bob, cat, baby } = await sharedBaby();
    const entry = await jotWithPhoto(bob, baby);
    await bob.sync();
    for (const id of [entry.id, entry.id, entry.photoIds[0]]) {
      await overwriteWithJunk(world, cat, { ...entry, id });
    }
    await world.sync(owner, cat);
    expect([await notesOn(cat, baby.id), await photosOn(cat, entry)]).toEqual([
      ["bath"],
      ["pixels"],
    ]);
  });

  test.each([
    ["deletes", { deleted: true }],
    ["moves", { entryId: "elsewhere" }],
  ])("that %s only a photo's record leaves the owner the photo", async (_, changes) => {
    const { world, owner, bob, baby } = await sharedBaby();
    const entry = await jotWithPhoto(bob, baby);
    await bob.sync();
    const { deleted, ...content } = changes;
    await rewrite(world, bob, { ...entry, id: entry.photoIds[0] }, content, deleted && { deleted });
    await owner.sync();
    expect(await photosOn(owner, entry)).toEqual(["pixels"]);
  });

  test("stops counting against the owner's quota once its author is revoked", async () => {
    const { world, owner, bob, baby } = await sharedBaby();
    const [entry, good] = [await jot(bob, baby, "x"), await jotWithPhoto(bob, baby)];
    await bob.sync();
    const recordId = bob.ctx.newId();
    await overwriteWithJunk(world, bob, entry, { recordId, kind: "photoMeta" });
    const blob = {
      trackerId: baby.id,
      photoId: recordId,
      generation: 1,
      bytes: new Uint8Array(999),
    };
    await bob.engine.ask(({ relay }) => relay.putBlob(blob));
    await revokeMember(owner.ctx, baby.id, bob.userId);
    await world.sync(owner, owner);
    expect(await storedOnRelay(world, "blobs", baby.id)).toMatchObject([
      { photoId: good.photoIds[0], generation: 2 },
    ]);
    expect(await world.relay.store.find("records", { trackerId: baby.id, recordId })).toEqual([]);
    expect(owner.engine.getState()).toMatchObject({ status: "upToDate", unreadable: 0 });
  });
});

describe("a timer that A stops while B is offline", () => {
  async function napping() {
    const scene = await twoDevices();
    const { world, a, b, baby } = scene;
    const timer = await startTimer(a.ctx, baby.id, valuesOf(baby, { type: "sleep" }));
    await world.sync(a, b);
    world.clock.advance(30 * MINUTE);
    return { ...scene, timer };
  }

  test.each([
    ["before", "A"],
    ["before", "B"],
    ["after", "A"],
    ["after", "B"],
  ])("offers the start that B corrected %s the stop, when %s syncs first", async (when, first) => {
    const { world, a, b, baby, timer } = await napping();
    const startedAt = timer.startedAt - 20 * MINUTE;
    if (when === "before") await correctTimerStart(b.ctx, timer, startedAt);
    world.clock.advance(MINUTE);
    const entry = await edit(a, await stopTimer(a.ctx, timer), { note: "woke happy" });
    if (when === "after") await correctTimerStart(b.ctx, timer, startedAt);
    await (first === "A" ? world.sync(a, b, a) : world.sync(b, a, b));

    const told = (await conflictsOn(b)).length > 0 ? b : a;
    await restoreReplacedVersion(told.ctx, (await conflictsOn(told))[0].id);
    await world.sync(a, b, a);
    const values = valuesOf(baby, { type: "sleep", duration: 51 * 60 });
    for (const device of [a, b]) {
      expect(await entryOn(device, entry)).toMatchObject({
        occurredAt: startedAt,
        endedAt: entry.endedAt,
        values,
        note: "woke happy",
      });
      expect(await conflictsOn(device)).toEqual([]);
    }
  });

  test("asks nothing if B only paused it", async () => {
    const { world, a, b, timer } = await napping();
    await pauseTimer(b.ctx, timer);
    await stopTimer(a.ctx, timer);
    await world.sync(a, b, a);
    expect([await conflictsOn(a), await conflictsOn(b)]).toEqual([[], []]);
  });
});
