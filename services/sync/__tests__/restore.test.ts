import {
  countOpenedBy,
  edit,
  jot,
  keysHeldBy,
  newPhoto,
  photosOn,
  sharedBaby,
  twoDevices,
} from "@/__tests__/helpers/syncScenes";
import { loadTracker, templateTracker } from "@/__tests__/helpers/testContext";
import { notesOn, testWorld } from "@/__tests__/helpers/testWorld";
import { signBackIn, signOut } from "@/services/account/signIn";
import { deleteEntry, eraseExpiredTrash, listTrash } from "@/services/logging/trash";
import { leaveTracker } from "@/services/sharing/leave";
import { readSharing, revokeMember } from "@/services/sharing/members";
import { answerOldEntries, listOldEntriesQuestions } from "@/services/sync/recovery/refetch";
import { deleteTracker } from "@/services/trackers/trackers";
import { listReplacedVersions } from "@/services/versions/conflicts";
import { DAY } from "@/utils/time";

const AWAITING_OWNER = { status: "error", problem: { code: "awaitingOwner" } };

const labelsOn = async ({ ctx }, { id }) =>
  (await ctx.db.read((session) => readSharing(session, id))).members.map(({ label }) => label);
const replacedNotes = async ({ ctx }) =>
  (await ctx.db.read(listReplacedVersions)).map((one) => one.content.note);

test("what a restore loses is sent back: entries, edits, deletions and photos", async () => {
  const { world, a, b, baby } = await twoDevices();
  const [edited, deleted] = [await jot(a, baby, "old"), await jot(a, baby, "deleted")];
  await world.sync(a, b);
  const backup = await world.relay.backup();
  await edit(b, edited, { note: "edited" });
  await deleteEntry(b.ctx, baby.id, deleted.id);
  const entry = await jot(b, baby, "new", { photos: [await newPhoto(b, "bath")] });
  await b.sync();
  await world.relay.restore(backup);

  await world.sync(b, a);
  expect([await notesOn(a, baby.id), await photosOn(a, entry)]).toEqual([
    ["edited", "new"],
    ["bath"],
  ]);
  expect([await replacedNotes(a), await replacedNotes(b)]).toEqual([[], []]);
});

test("a device that was cut off in the middle of a page sends back the part that it stored", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  await world.sync(owner, bob, cat);
  const backup = await world.relay.backup();
  for (let count = 0; count < 40; count++) await jot(bob, baby, `note ${count}`);
  await bob.sync();
  cat.pace = async () => {
    if ((await notesOn(cat, baby.id)).length > 0) throw new Error("The app was closed");
  };
  await expect(cat.sync()).rejects.toThrow("The app was closed");
  cat.pace = null;
  await cat.restart();
  await world.relay.restore(backup);

  await world.sync(cat, owner);
  const stored = await notesOn(cat, baby.id);
  expect(stored).toHaveLength(30);
  expect(await notesOn(owner, baby.id)).toEqual(stored);
});

test.each([1, 2])("an edit made after a restore meets the %i that it lost", async (lostEdits) => {
  const { world, a, b, baby } = await twoDevices();
  const entry = await jot(a, baby, "old");
  await world.sync(a, b);
  const backup = await world.relay.backup();
  for (let edits = 1; edits <= lostEdits; edits++) {
    await edit(a, entry, { note: `a${edits}` });
    await a.sync();
  }
  await world.relay.restore(backup);
  await edit(b, entry, { note: "b" });
  await world.sync(b, a, b);
  const [winner, loser] = lostEdits === 1 ? ["b", "a1"] : ["a2", "b"];
  expect([await notesOn(b, baby.id), await replacedNotes(a)]).toEqual([[winner], [loser]]);
});

test("a relay that has lost everything gets the accounts, the tracker and its members back", async () => {
  const empty = await testWorld().relay.backup();
  const { world, owner, bob, cat, baby } = await sharedBaby();
  await revokeMember(owner.ctx, baby.id, cat.userId);
  await owner.sync();
  await jot(bob, baby, "only bob has this");
  await bob.sync();
  await world.relay.restore(empty);

  await bob.sync();
  expect(bob.engine.getState()).toMatchObject(AWAITING_OWNER);
  await world.sync(owner, bob, owner);
  expect([await notesOn(owner, baby.id), await labelsOn(bob, baby)]).toEqual([
    ["only bob has this"],
    ["Owner", "Bob"],
  ]);
  await cat.sync();
  expect(await loadTracker(cat.ctx, baby.id)).toBeNull();
});

test.each(["owner", "cat"])(
  "a revoke that a restore undid is put back by %s before any record",
  async (who) => {
    const scene = await sharedBaby();
    const { world, owner, bob, cat, baby } = scene;
    const oldKeys = await keysHeldBy(bob, baby.id);
    const backup = await world.relay.backup();
    await revokeMember(owner.ctx, baby.id, bob.userId);
    await world.sync(owner, cat);
    await world.relay.restore(backup);
    await jot(scene[who], baby, "private");
    await world.sync(scene[who], bob, owner, cat, owner);

    expect(await loadTracker(bob.ctx, baby.id)).toBeNull();
    expect([await notesOn(owner, baby.id), await notesOn(cat, baby.id)]).toEqual([
      ["private"],
      ["private"],
    ]);
    expect(await countOpenedBy(oldKeys, world, baby.id)).toBe(0);
  },
);

test("two statements for one generation are settled with the members common to both", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const [tablet, dan] = [await world.link(owner), await world.person("dan")];
  await world.share(owner, baby.id, dan, "editor", "Dan");
  await tablet.sync();
  const backup = await world.relay.backup();
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await world.sync(owner, dan);
  await world.relay.restore(backup);
  await revokeMember(tablet.ctx, baby.id, cat.userId);
  await world.sync(tablet, bob);
  const bobsKeys = await keysHeldBy(bob, baby.id);

  await jot(dan, baby, "not for bob");
  await world.sync(dan, bob);
  expect(await notesOn(bob, baby.id)).toEqual([]);
  expect(dan.engine.getState()).toMatchObject(AWAITING_OWNER);

  await world.sync(owner, dan, tablet, owner, bob);
  expect(dan.engine.getState().status).toBe("upToDate");
  for (const device of [owner, tablet, dan]) {
    expect([await labelsOn(device, baby), await notesOn(device, baby.id)]).toEqual([
      ["Owner", "Dan"],
      ["not for bob"],
    ]);
  }
  expect([
    await loadTracker(bob.ctx, baby.id),
    await countOpenedBy(bobsKeys, world, baby.id),
  ]).toEqual([null, 0]);
});

test("a member is not led back to an old key by a 403 and an old copy of the tracker", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const backup = await world.relay.backup();
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await world.sync(owner, cat);
  world.relay.faults.forbidden = [baby.id];
  await world.relay.restore(backup);
  await cat.sync();
  world.relay.faults.forbidden = [];
  await jot(cat, baby, "not for bob");
  await world.sync(cat, bob);
  expect(await notesOn(bob, baby.id)).toEqual([]);
  await world.sync(owner, cat, owner);
  expect(await notesOn(owner, baby.id)).toEqual(["not for bob"]);
});

test("someone who left does not come back with a restore, but can be invited again", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const backup = await world.relay.backup();
  await leaveTracker(bob.engine, baby.id);
  await world.relay.restore(backup);
  await world.sync(bob, owner);
  expect([await loadTracker(bob.ctx, baby.id), await labelsOn(owner, baby)]).toEqual([
    null,
    ["Owner", "Cat"],
  ]);
  await world.share(owner, baby.id, bob, "viewer", "Bob");
  expect(await loadTracker(bob.ctx, baby.id)).toMatchObject({ role: "viewer" });
});

test("a signed-out device puts back an account that the relay has lost, if it is told to", async () => {
  const empty = await testWorld().relay.backup();
  const { world, a, b, baby } = await twoDevices();
  await jot(a, baby, "kept");
  await signOut(a.engine);
  await world.relay.restore(empty);
  await expect(signBackIn(a.engine)).rejects.toMatchObject({ code: "unknown_account" });
  await signBackIn(a.engine, { putsAccountBack: true });
  await world.sync(a, b);
  expect(await notesOn(b, baby.id)).toEqual(["kept"]);
});

test("a deleted tracker does not come back with a restore", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const backup = await world.relay.backup();
  await deleteTracker(owner.ctx, baby.id);
  await owner.sync();
  await world.relay.restore(backup);
  await world.sync(owner, bob);
  expect([await loadTracker(owner.ctx, baby.id), await loadTracker(bob.ctx, baby.id)]).toEqual([
    null,
    null,
  ]);
});

test("a tracker made after the backup is published again", async () => {
  const { world, a, b } = await twoDevices();
  const backup = await world.relay.backup();
  const second = await templateTracker(a.ctx, "baby");
  await jot(a, second, "new");
  await a.sync();
  await world.relay.restore(backup);
  await world.sync(a, b);
  expect(await notesOn(b, second.id)).toEqual(["new"]);
});

describe("after more than 90 days away", () => {
  async function returning() {
    const scene = await twoDevices();
    const { world, a, b, baby } = scene;
    const deleted = await jot(a, baby, "deleted meanwhile");
    await jot(a, baby, "kept");
    await world.sync(a, b);
    await jot(b, baby, "written offline");
    await deleteEntry(a.ctx, baby.id, deleted.id);
    await a.sync();
    world.clock.advance(91 * DAY);
    await world.relay.cleanUp();
    await eraseExpiredTrash(a.ctx);
    await world.sync(a, b, a);
    return scene;
  }

  test("the device asks before it sends back what others may have deleted", async () => {
    const { a, b, baby } = await returning();
    expect(await notesOn(a, baby.id)).toEqual(["kept", "written offline"]);
    expect(await b.ctx.db.read(listOldEntriesQuestions)).toEqual([
      {
        trackerId: baby.id,
        trackerName: "Baby",
        count: 1,
        latest: [expect.objectContaining({ note: "deleted meanwhile" })],
      },
    ]);
    expect(await a.ctx.db.read(listOldEntriesQuestions)).toEqual([]);
  });

  test("removed, they wait in Recently deleted", async () => {
    const { world, a, b, baby } = await returning();
    await answerOldEntries(b.ctx, baby.id, "remove");
    await world.sync(b, a);
    expect(await notesOn(b, baby.id)).toEqual(await notesOn(a, baby.id));
    expect((await b.ctx.db.read(listTrash)).entries).toMatchObject([{ note: "deleted meanwhile" }]);
  });

  test("kept, they reach the others", async () => {
    const { world, a, b, baby } = await returning();
    await answerOldEntries(b.ctx, baby.id, "keep");
    await world.sync(b, a);
    expect(await notesOn(a, baby.id)).toEqual(["deleted meanwhile", "kept", "written offline"]);
  });
});
