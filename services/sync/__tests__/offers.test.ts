import {
  cutAt,
  edit,
  jot,
  newPhoto,
  offersOn,
  photosOn,
  sharedBaby,
} from "@/__tests__/helpers/syncScenes";
import { loadTracker, valuesOf } from "@/__tests__/helpers/testContext";
import { entriesOn, notesOn } from "@/__tests__/helpers/testWorld";
import { listNotices } from "@/db/sync/notices";
import { deleteEntry } from "@/services/logging/trash";
import { sweepPhotos } from "@/services/photos/sweep";
import { changeRole, revokeMember } from "@/services/sharing/members";
import { dismissNotice, keepOffer } from "@/services/sync/recovery/noticeActions";
import { listOldEntriesQuestions } from "@/services/sync/recovery/refetch";
import { listTrackersThatDiffer, matchOthers } from "@/services/sync/recovery/viewers";
import { listRunningTimers, startTimer, stopTimer } from "@/services/timers/timers";
import { DAY } from "@/utils/time";

const noticeOn = async ({ ctx }) => (await ctx.db.read(listNotices))[0];
const differingOn = async ({ ctx }) =>
  (await ctx.db.read(listTrackersThatDiffer)).map(({ name }) => name);

async function revoke({ owner, baby }, member) {
  await revokeMember(owner.ctx, baby.id, member.userId);
  await owner.sync();
}

async function makeViewer({ owner, baby }, member) {
  await changeRole(owner.ctx, baby.id, member.userId, "viewer");
  await owner.sync();
}

describe("on loss of access", () => {
  async function revokedWithPhotos() {
    const scene = await sharedBaby();
    const { world, owner, bob, baby } = scene;
    await jot(owner, baby, "the owner's", { photos: [await newPhoto(owner, "not Bob's")] });
    await jot(bob, baby, "sent");
    await world.sync(owner, bob);
    await jot(bob, baby, "sent without its photo", { photos: [await newPhoto(bob, "bath")] });
    cutAt(bob, "putBlob");
    await bob.sync().catch(() => {});
    bob.intercept = null;
    await jot(bob, baby, "unsent", { photos: [await newPhoto(bob, "park")] });
    await sweepPhotos(bob.ctx);
    await revoke(scene, bob);
    await bob.sync();
    await sweepPhotos(bob.ctx);
    return scene;
  }

  test("what the user wrote can become a tracker of their own, with its photos", async () => {
    const { world, bob, baby } = await revokedWithPhotos();
    const notice = await noticeOn(bob);
    expect(notice).toMatchObject({ unsentCount: 2, offeredCount: 3 });
    const id = await keepOffer(bob.ctx, notice.id, "Baby (kept)");
    await sweepPhotos(bob.ctx);
    const tablet = await world.link(bob);
    await world.sync(bob, tablet);

    for (const device of [bob, tablet]) {
      const kept = [];
      for (const entry of await entriesOn(device, id)) {
        kept.push([entry.note, entry.kind, ...(await photosOn(device, entry))]);
      }
      expect(kept.sort()).toEqual([
        ["sent without its photo", "diaper", "bath"],
        ["sent", "diaper"],
        ["unsent", "diaper", "park"],
      ]);
      expect(await loadTracker(device.ctx, id)).toMatchObject({
        name: "Baby (kept)",
        role: "owner",
        shared: false,
      });
      expect(await loadTracker(device.ctx, baby.id)).toBeNull();
    }
    expect(await noticeOn(bob)).toBeUndefined();
  });

  test("only the offered photos stay, until the offer is dismissed", async () => {
    const { bob } = await revokedWithPhotos();
    expect(await bob.ctx.files.list()).toHaveLength(2);
    await dismissNotice(bob.ctx, (await noticeOn(bob)).id);
    await sweepPhotos(bob.ctx);
    expect(await bob.ctx.files.list()).toEqual([]);
  });

  test.each(["before", "after"])(
    "an entry that a restore erases %s it is offered",
    async (when) => {
      const scene = await sharedBaby();
      const { world, bob, baby } = scene;
      const backup = await world.relay.backup();
      await jot(bob, baby, "acknowledged", { photos: [await newPhoto(bob, "bath")] });
      await bob.sync();
      if (when === "before") await world.relay.restore(backup);
      await revoke(scene, bob);
      await bob.sync();
      if (when === "after") await world.relay.restore(backup);
      expect(await offersOn(bob)).toEqual([["acknowledged", "bath"]]);
      // Nothing is known to be lost, so nothing warns.
      expect(await noticeOn(bob)).toMatchObject({ unsentCount: 0 });
    },
  );

  test("a photo is offered even if its entry was deleted before it could be sent", async () => {
    const scene = await sharedBaby();
    const { world, owner, bob, baby } = scene;
    const entry = await jot(owner, baby, "first");
    await world.sync(owner, bob);
    await edit(bob, entry, { photos: [await newPhoto(bob, "bath")] });
    cutAt(bob, "putBlob");
    await bob.sync().catch(() => {});
    world.clock.advance(1000);
    await deleteEntry(owner.ctx, baby.id, entry.id);
    await owner.sync();
    cutAt(bob, "putBlob");
    await bob.sync().catch(() => {});
    bob.intercept = null;
    await revoke(scene, bob);
    await bob.sync();
    expect(await offersOn(bob)).toEqual([["first", "bath"]]);
  });
});

describe("a viewer", () => {
  test("who was an editor gets their unsent edits back, and then agrees with the others", async () => {
    const scene = await sharedBaby();
    const { world, owner, bob, baby } = scene;
    const [edited, deleted] = [await jot(owner, baby, "edited"), await jot(owner, baby, "deleted")];
    const timer = await startTimer(owner.ctx, baby.id, valuesOf(baby, { type: "sleep" }));
    await world.sync(owner, bob);
    await edit(bob, edited, { note: "Bob's edit" });
    await deleteEntry(bob.ctx, baby.id, deleted.id);
    await stopTimer(bob.ctx, timer);
    await jot(bob, baby, "new", { photos: [await newPhoto(bob, "bath")] });
    await makeViewer(scene, bob);
    await bob.sync();

    expect(await notesOn(bob, baby.id)).toEqual(["deleted", "edited"]);
    expect(await bob.ctx.db.read((s) => listRunningTimers(s, baby.id))).toHaveLength(1);
    expect(await offersOn(bob)).toEqual([[""], ["Bob's edit"], ["new", "bath"]]);
    expect(await noticeOn(bob)).toMatchObject({ kind: "madeViewer", unsentCount: 3 });
    expect(await differingOn(bob)).toEqual([]);
    expect(bob.engine.getState()).toMatchObject({ status: "upToDate", queued: 0, setAside: 0 });
  });

  test("who had sent everything is told nothing", async () => {
    const scene = await sharedBaby();
    const { bob, baby } = scene;
    await jot(bob, baby, "sent", { photos: [await newPhoto(bob, "bath")] });
    await bob.sync();
    await makeViewer(scene, bob);
    await bob.sync();
    expect([await noticeOn(bob), await differingOn(bob)]).toEqual([undefined, []]);
  });

  /** Bob, a viewer, has pulled Cat's edits. A restore then erases them. */
  async function afterRestore() {
    const scene = await sharedBaby();
    const { world, owner, bob, cat, baby } = scene;
    const entry = await jot(owner, baby, "old");
    await makeViewer(scene, bob);
    await cat.sync();
    const backup = await world.relay.backup();
    await edit(cat, entry, { note: "edited" });
    await jot(cat, baby, "new", { photos: [await newPhoto(cat, "bath")] });
    await world.sync(cat, bob);
    await world.relay.restore(backup);
    await bob.sync();
    return scene;
  }

  test("keeps what a restore erased, and is asked only until a writer has sent it back", async () => {
    const { world, bob, cat, baby } = await afterRestore();
    expect([await notesOn(bob, baby.id), await differingOn(bob)]).toEqual([
      ["edited", "new"],
      ["Baby"],
    ]);
    await world.sync(cat, bob);
    expect([await differingOn(bob), await noticeOn(bob)]).toEqual([[], undefined]);
  });

  test("can choose to see what the others see, and is offered the difference", async () => {
    const { bob, baby } = await afterRestore();
    await matchOthers(bob.engine, baby.id);
    await bob.sync();
    expect([await notesOn(bob, baby.id), await differingOn(bob)]).toEqual([["old"], []]);
    expect(await offersOn(bob)).toEqual([["edited"], ["new", "bath"]]);
  });

  test("is not asked to send back old entries after 90 days away", async () => {
    const scene = await sharedBaby();
    const { world, owner, bob, baby } = scene;
    const entry = await jot(owner, baby, "deleted meanwhile");
    await makeViewer(scene, bob);
    await bob.sync();
    await deleteEntry(owner.ctx, baby.id, entry.id);
    await owner.sync();
    world.clock.advance(91 * DAY);
    await world.relay.cleanUp();
    await bob.sync();
    expect([await bob.ctx.db.read(listOldEntriesQuestions), await differingOn(bob)]).toEqual([
      [],
      ["Baby"],
    ]);
  });
});
