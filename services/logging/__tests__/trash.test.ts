import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  edit,
  jot,
  newPhoto,
  photosOn,
  sharedBaby,
  twoDevices,
} from "@/__tests__/helpers/syncScenes";
import { loadTracker, templateTracker } from "@/__tests__/helpers/testContext";
import { entriesOn, notesOn, testWorld } from "@/__tests__/helpers/testWorld";
import { listNotices } from "@/db/sync/notices";
import { listTrackers } from "@/db/trackers";
import { openNodeDriver } from "@/scripts/nodeDriver";
import { keepDraft } from "@/services/logging/drafts";
import {
  deleteTrackerWithUndo,
  eraseTracker,
  restoreTracker,
} from "@/services/logging/trackerTrash";
import { deleteEntry, eraseEntry, listTrash, restoreEntry } from "@/services/logging/trash";
import { sweepPhotos } from "@/services/photos/sweep";
import { readLabels } from "@/services/sharing/labels";
import { readSharing, revokeMember } from "@/services/sharing/members";
import { deleteTracker, updateTracker } from "@/services/trackers/trackers";

const trackerIdsOn = async ({ ctx }) => (await ctx.db.read(listTrackers)).map(({ id }) => id);

test("an entry deleted just after it was saved comes back with its note and photo", async () => {
  const phone = await testWorld().device();
  const baby = await templateTracker(phone.ctx, "baby");
  const entry = await jot(phone, baby, "bath", { photos: [await newPhoto(phone, "pixels")] });
  await sweepPhotos(phone.ctx);
  await deleteEntry(phone.ctx, baby.id, entry.id);
  await sweepPhotos(phone.ctx);
  expect((await phone.ctx.db.read(listTrash)).entries).toMatchObject([{ note: "bath" }]);
  await restoreEntry(phone.ctx, baby.id, entry.id);
  expect([await notesOn(phone, baby.id), await photosOn(phone, entry)]).toEqual([
    ["bath"],
    ["pixels"],
  ]);
});

describe("a tracker that A deletes while B logs offline", () => {
  async function deleted() {
    const scene = await twoDevices();
    const { world, a, b, baby } = scene;
    await jot(a, baby, "synced");
    await world.sync(a, b);
    const entry = await jot(b, baby, "offline", { photos: [await newPhoto(b, "pixels")] });
    await deleteTracker(a.ctx, baby.id);
    await a.sync();
    return { ...scene, entry };
  }
  const restore = (device, id) => restoreTracker(device.ctx, id);

  test.each([
    ["B reconnects, then A restores", ({ a, b, baby }) => b.sync().then(() => restore(a, baby.id))],
    ["A restores first", ({ a, baby }) => restore(a, baby.id)],
    [
      "both restore",
      async ({ a, b, baby }) => {
        await b.sync();
        await restore(b, baby.id);
        return restore(a, baby.id);
      },
    ],
    [
      "A restores, deletes and restores",
      async ({ a, baby }) => {
        const id = await restore(a, baby.id);
        await a.sync();
        await deleteTracker(a.ctx, id);
        await a.sync();
        return restore(a, id);
      },
    ],
  ])("is one tracker with B's entry when %s", async (_, steps) => {
    const scene = await deleted();
    const { world, a, b, entry } = scene;
    const id = await steps(scene);
    await world.sync(a, b, a);
    for (const device of [a, b]) {
      expect(await trackerIdsOn(device)).toEqual([id]);
      expect(await notesOn(device, id)).toEqual(["offline", "synced"]);
      expect(await photosOn(device, { ...entry, trackerId: id })).toEqual(["pixels"]);
      expect((await device.ctx.db.read(listTrash)).trackers).toEqual([]);
      expect(await device.ctx.db.read(listNotices)).toEqual([]);
    }
  });
});

describe("a shared tracker that is deleted", () => {
  test("loses nothing by Undo, even if the device synced meanwhile", async () => {
    const { world, owner, bob, baby } = await sharedBaby();
    const endUndo = await deleteTrackerWithUndo(owner.ctx, baby.id);
    await jot(bob, baby, "meanwhile");
    await world.sync(owner, bob, owner);
    expect(await restoreTracker(owner.ctx, baby.id)).toBe(baby.id);
    await endUndo();
    await world.sync(owner, bob);
    expect([await trackerIdsOn(bob), await notesOn(owner, baby.id)]).toEqual([
      [baby.id],
      ["meanwhile"],
    ]);
    const { members } = await owner.ctx.db.read((session) => readSharing(session, baby.id));
    expect(members).toHaveLength(3);
  });

  test("and restored later names who needs a new invite, and its entries keep their names", async () => {
    const { world, owner, bob, cat, baby } = await sharedBaby();
    await jot(bob, baby, "a");
    await jot(cat, baby, "b");
    await world.sync(bob, cat, owner);
    await revokeMember(owner.ctx, baby.id, cat.userId);
    await owner.sync();
    const endUndo = await deleteTrackerWithUndo(owner.ctx, baby.id);
    await endUndo();
    await world.sync(owner, bob);
    expect(await trackerIdsOn(bob)).toEqual([]);

    const id = await restoreTracker(owner.ctx, baby.id);
    expect(await owner.ctx.db.read(listNotices)).toMatchObject([
      { kind: "inviteAgain", trackerId: id, people: ["Bob"] },
    ]);
    const tablet = await world.link(owner);
    await world.sync(owner, tablet);
    for (const device of [owner, tablet]) {
      const nameOf = await device.ctx.db.read((session) => readLabels(session, id));
      const names = (await entriesOn(device, id)).map(({ loggedBy }) => nameOf(loggedBy).label);
      expect(names.sort()).toEqual(["Bob", "Cat"]);
    }
  });
});

describe("what is erased for good", () => {
  let folder;
  beforeEach(() => {
    folder = mkdtempSync(join(tmpdir(), "erase-"));
  });
  afterEach(() => rmSync(folder, { recursive: true }));
  const onDisk = () =>
    readdirSync(folder)
      .map((name) => readFileSync(join(folder, name), "latin1"))
      .join();

  async function planted() {
    const world = testWorld();
    const owner = await world.person("ann", { driver: openNodeDriver(join(folder, "tracker.db")) });
    const { id } = await templateTracker(owner.ctx, "baby");
    await updateTracker(owner.ctx, id, {
      ...(await loadTracker(owner.ctx, id)),
      name: "planted name",
    });
    await world.share(owner, id, await world.person("bob"), "editor", "planted member");
    return { owner, baby: await loadTracker(owner.ctx, id) };
  }

  test("is gone from the database's file and log: a tracker", async () => {
    const { owner, baby } = await planted();
    for (let n = 0; n < 100; n++) {
      await edit(owner, await jot(owner, baby, "planted note ".repeat(n)), {
        note: "planted edit",
      });
    }
    await owner.sync();
    const draft = { trackerId: baby.id, opened: { id: "new" }, form: { note: "planted draft" } };
    await owner.ctx.db.write((tx) => keepDraft(tx, draft));
    await deleteTracker(owner.ctx, baby.id);
    await owner.sync();
    expect(onDisk()).toContain("planted note");
    await eraseTracker(owner.ctx, baby.id);
    expect(onDisk().match(/planted \w+/g)).toBeNull();
  });

  test("is gone from the database's file and log: an entry, with its earlier versions", async () => {
    const { owner, baby } = await planted();
    const entry = await jot(owner, baby, "secret note ".repeat(150));
    await edit(owner, entry, { note: "secret edit" });
    await deleteEntry(owner.ctx, baby.id, entry.id);
    expect(onDisk()).toContain("secret note");
    await eraseEntry(owner.ctx, baby.id, entry.id);
    expect(onDisk().match(/secret \w+/g)).toBeNull();
  });
});
