// The shortest form of each fault that the simulation has found.
import {
  cutAt,
  edit,
  entryOn,
  jot,
  justBefore,
  newPhoto,
  photosOn,
  sharedBaby,
  storedOnRelay,
  twoDevices,
  until,
} from "@/__tests__/helpers/syncScenes";
import { templateTracker, valuesOf } from "@/__tests__/helpers/testContext";
import { notesOn, testWorld } from "@/__tests__/helpers/testWorld";
import { listNotices } from "@/db/sync/notices";
import { refusal } from "@/protocol/errors";
import { createAccount } from "@/services/account/signIn";
import { deleteEntry } from "@/services/logging/trash";
import { createInvite } from "@/services/sharing/invites";
import { joinTracker, previewInvite } from "@/services/sharing/join";
import { leaveTracker } from "@/services/sharing/leave";
import { changeRole, readSharing, revokeMember } from "@/services/sharing/members";
import { flushTracker } from "@/services/sync/engine/jobs";
import { answerOldEntries } from "@/services/sync/recovery/refetch";
import { listRunningTimers, startTimer, stopTimer } from "@/services/timers/timers";
import { listReplacedVersions, restoreReplacedVersion } from "@/services/versions/conflicts";
import { DAY } from "@/utils/time";

/** Returns the way back to the relay as it is now. */
async function backUp({ relay }) {
  const backup = await relay.backup();
  return () => relay.restore(backup);
}

async function setRole({ owner, baby }, member, role) {
  await changeRole(owner.ctx, baby.id, member.userId, role);
  await owner.sync();
}

test("a device signs in again when a restore has made its token provisional", async () => {
  const world = testWorld();
  const phone = await world.device();
  const attempt = await world.signIn(phone);
  const restore = await backUp(world);
  await createAccount(phone.engine, attempt);
  await restore();
  const baby = await templateTracker(phone.ctx, "baby");
  await phone.sync();
  expect(await storedOnRelay(world, "trackers", baby.id)).toHaveLength(1);
});

test.each([
  [
    "adding a photo",
    async (b, entry) => edit(b, entry, { photos: [await newPhoto(b, "another")] }),
  ],
  ["deleting the entry", (b, entry) => deleteEntry(b.ctx, entry.trackerId, entry.id)],
])("%s does not delete a photo that only a replaced version lists", async (_, act) => {
  const { world, a, b, baby } = await twoDevices();
  const entry = await jot(a, baby, "first");
  await world.sync(a, b);
  await edit(a, entry, { photos: [await newPhoto(a, "the loser's")] });
  await edit(b, entry, { note: "the winner" });
  await a.sync();
  cutAt(b, "getBlob");
  await b.sync().catch(() => {});
  await act(b, entry);
  b.intercept = null;
  await b.sync();
  await restoreReplacedVersion(b.ctx, (await b.ctx.db.read(listReplacedVersions))[0].id);
  expect(await photosOn(b, entry)).toEqual(["the loser's"]);
});

test("a viewer who becomes an editor sends back what a restore lost", async () => {
  const scene = await sharedBaby();
  const { world, owner, bob, baby } = scene;
  const entry = await jot(owner, baby, "old");
  await world.sync(owner, bob);
  const restore = await backUp(world);
  await edit(bob, entry, { note: "edited" });
  await jot(bob, baby, "new");
  await bob.sync();
  await restore();
  await setRole(scene, bob, "viewer");
  await bob.sync();
  await setRole(scene, bob, "editor");
  await world.sync(bob, owner);
  expect(await notesOn(owner, baby.id)).toEqual(["edited", "new"]);
});

test("a viewer keeps their own edit that a restore lost and another has overtaken", async () => {
  const scene = await sharedBaby();
  const { world, owner, bob, baby } = scene;
  const entry = await jot(owner, baby, "old");
  await world.sync(owner, bob);
  const restore = await backUp(world);
  await edit(bob, entry, { note: "Bob's" });
  await bob.sync();
  await restore();
  await edit(owner, entry, { note: "the owner's" });
  await setRole(scene, bob, "viewer");
  await bob.sync();
  const replaced = await bob.ctx.db.read(listReplacedVersions);
  expect(replaced.map(({ content }) => content.note)).toEqual(["Bob's"]);
});

test("an entry refused during a spell as viewer that the device never saw is sent afterwards", async () => {
  const scene = await sharedBaby();
  const { world, owner, bob, baby } = scene;
  const entry = await jot(bob, baby, "refused once");
  justBefore(bob, "push", () => setRole(scene, bob, "viewer"));
  await bob.sync();
  await setRole(scene, bob, "editor");
  await world.sync(bob, owner);
  expect((await entryOn(owner, entry)).note).toBe("refused once");
});

test("a member returns a key that the owner never heard was committed", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const restore = await backUp(world);
  await revokeMember(owner.ctx, baby.id, cat.userId);
  cutAt(owner, "revoke", "after");
  await owner.sync().catch(() => {});
  owner.intercept = null;
  await bob.sync();
  await restore();
  await jot(owner, baby, "under the new key");
  await world.sync(bob, owner, bob);
  expect(await notesOn(bob, baby.id)).toEqual(["under the new key"]);
});

test("members list the same people after a restore has lost a departure", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const restore = await backUp(world);
  await leaveTracker(cat.engine, baby.id);
  await bob.sync();
  await restore();
  await world.sync(owner, bob);
  const listOn = async ({ ctx }) =>
    (await ctx.db.read((session) => readSharing(session, baby.id))).members
      .map((m) => m.userId)
      .sort();
  expect(await listOn(bob)).toEqual(await listOn(owner));
});

test("a member follows an owner who signs a generation again", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const restore = await backUp(world);
  await revokeMember(owner.ctx, baby.id, cat.userId);
  cutAt(owner, "revoke", "after");
  await owner.sync().catch(() => {});
  owner.intercept = null;
  await bob.sync();
  await restore();
  await jot(bob, baby, "from Bob");
  await world.sync(owner, bob, owner);
  expect(await notesOn(owner, baby.id)).toEqual(["from Bob"]);
});

describe("invites that a restore has opened again", () => {
  const invite = async ({ owner, baby }, role) =>
    (await createInvite(owner.engine, baby.id, { role, ownerLabel: "Owner" })).code;
  const join = async ({ engine }, code) =>
    joinTracker(engine, await previewInvite(engine, code), "Guest");

  test("someone who has joined by two ends up with the later one everywhere", async () => {
    const scene = await sharedBaby();
    const { world, owner, bob, baby } = scene;
    const dan = await world.person("dan");
    const [first, second] = [await invite(scene, "viewer"), await invite(scene, "editor")];
    await join(dan, first);
    await bob.sync();
    const restore = await backUp(world);
    await leaveTracker(dan.engine, baby.id);
    world.clock.advance(1000);
    await join(dan, second);
    await bob.sync();
    await restore();
    await world.sync(owner, bob, dan);
    await jot(dan, baby, "as an editor");
    await world.sync(dan, owner);
    expect(await notesOn(owner, baby.id)).toEqual(["as an editor"]);
  });

  test("a second person who uses one is shut out", async () => {
    const scene = await sharedBaby();
    const { world, owner, baby } = scene;
    const [dan, eve] = [await world.person("dan"), await world.person("eve")];
    const code = await invite(scene, "editor");
    const restore = await backUp(world);
    await join(dan, code);
    await owner.sync();
    await restore();
    await join(eve, code);
    await jot(owner, baby, "for Dan");
    await world.sync(owner, dan, eve);
    expect([await notesOn(dan, baby.id), await notesOn(eve, baby.id)]).toEqual([["for Dan"], []]);
  });
});

test("a tracker that goes and comes back while a push is under way arrives whole", async () => {
  const { bob, baby } = await sharedBaby();
  await jot(bob, baby, "in flight");
  let isPushed = false;
  let isRefused = false;
  let isBack = false;
  bob.intercept = async (name, input, forward) => {
    if (name === "push") {
      const answer = await forward();
      isPushed = true;
      await until(() => isBack);
      return answer;
    }
    if (name !== "pull" || isBack) return forward();
    if (input.wait && !isRefused) {
      await until(() => isPushed);
      isRefused = true;
      throw refusal("no_access", "", [baby.id]);
    }
    if (!isRefused) return forward();
    // Only the key arrives at first, and the push's answer overtakes the records.
    if (input.since.length === 0) {
      return { ...(await forward()), records: [], cursor: [], more: true };
    }
    isBack = true;
    await until(() => bob.engine.getState().queued === 0);
    throw refusal("internal");
  };
  await bob.engine.start();
  await until(() => isBack);
  await bob.engine.stop();
  await bob.sync();
  expect(await notesOn(bob, baby.id)).toEqual(["in flight"]);
});

test("a blob that a restore loses before its record has followed is sent again", async () => {
  const { world, a, b, baby } = await twoDevices();
  const entry = await jot(a, baby, "with a photo", { photos: [await newPhoto(a, "jpeg")] });
  let restore;
  justBefore(a, "putBlob", async () => {
    restore = await backUp(world);
    cutAt(a, "push");
  });
  await a.sync().catch(() => {});
  a.intercept = null;
  await restore();
  await world.sync(a, b);
  expect(await photosOn(b, entry)).toEqual(["jpeg"]);
});

test("a blob is sent again when a restore loses it between two calls of one run", async () => {
  const { world, a, b, baby } = await twoDevices();
  const entry = await jot(a, baby, "with a photo", { photos: [await newPhoto(a, "jpeg")] });
  a.intercept = async (name, _input, forward) => {
    if (name !== "putBlob") return forward();
    a.intercept = null;
    const restore = await backUp(world);
    return forward().finally(restore);
  };
  await world.sync(a, a, b);
  expect(await photosOn(b, entry)).toEqual(["jpeg"]);
});

test("an entry that the relay confirmed only by a conflict is sent again after a restore", async () => {
  const { world, a, b, baby } = await twoDevices();
  const restore = await backUp(world);
  await jot(a, baby, "answer lost");
  cutAt(a, "push", "after");
  await a.sync().catch(() => {});
  a.intercept = null;
  await a.engine.ask((conn) => flushTracker(conn, baby.id));
  await restore();
  await world.sync(a, b);
  expect(await notesOn(b, baby.id)).toEqual(["answer lost"]);
});

test("an entry removed after a long absence does not hide a timer that the others show", async () => {
  const { world, a, b, baby } = await twoDevices();
  const timer = await startTimer(a.ctx, baby.id, valuesOf(baby, { type: "sleep" }));
  await world.sync(a, b);
  const restore = await backUp(world);
  await stopTimer(a.ctx, timer);
  await a.sync();
  await restore();
  world.clock.advance(91 * DAY);
  await a.sync();
  await answerOldEntries(a.ctx, baby.id, "remove");
  await world.sync(a, b);
  for (const { ctx } of [a, b]) {
    expect(await ctx.db.read((session) => listRunningTimers(session, baby.id))).toHaveLength(1);
  }
});

test("a photo whose entry was removed after a long absence does not wait for ever", async () => {
  const { world, a, b, baby } = await twoDevices();
  const restore = await backUp(world);
  await jot(a, baby, "with a photo", { photos: [await newPhoto(a, "jpeg")] });
  justBefore(a, "putBlob", () => cutAt(a, "push"));
  await a.sync().catch(() => {});
  a.intercept = null;
  await restore();
  world.clock.advance(91 * DAY);
  await a.sync();
  await answerOldEntries(a.ctx, baby.id, "remove");
  await world.sync(a, b);
  for (const { engine } of [a, b]) expect(engine.getState().status).toBe("upToDate");
});

test("a member accepts a generation that was signed again, when a later one comes with it", async () => {
  const scene = await sharedBaby();
  const { world, owner, bob, baby } = scene;
  const restore = await backUp(world);
  await changeRole(owner.ctx, baby.id, bob.userId, "viewer");
  cutAt(owner, "revoke", "after");
  await owner.sync().catch(() => {});
  owner.intercept = null;
  await bob.sync();
  await restore();
  await owner.sync();
  await setRole(scene, bob, "editor");
  await bob.sync();
  await jot(bob, baby, "an editor again");
  await world.sync(bob, owner);
  expect(await notesOn(owner, baby.id)).toEqual(["an editor again"]);
});

test("a newcomer gets the key when a restore lost it and a member returned their admission", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const dan = await world.person("dan");
  await jot(owner, baby, "shared");
  const { code } = await createInvite(owner.engine, baby.id, { role: "editor", ownerLabel: "Ann" });
  await world.sync(owner, bob);
  const restore = await backUp(world);
  const preview = await previewInvite(dan.engine, code);
  cutAt(dan, "acceptInvite", "after");
  await joinTracker(dan.engine, preview, "Dan").catch(() => {});
  dan.intercept = null;
  await bob.sync();
  await restore();
  await world.sync(bob, owner, dan);
  expect(await notesOn(dan, baby.id)).toEqual(["shared"]);
});

test("a member of a branch that the owner has given up loses the tracker, and does not wait", async () => {
  const world = testWorld();
  const restoreToNothing = await backUp(world);
  const [owner, bob] = [await world.person("ann"), await world.person("bob")];
  const baby = await templateTracker(owner.ctx, "baby");
  await world.share(owner, baby.id, bob);
  const tablet = await world.link(owner);
  await world.sync(owner, tablet);
  const restore = await backUp(world);
  await revokeMember(tablet.ctx, baby.id, bob.userId);
  await tablet.sync();
  await restore();
  await setRole({ owner, baby }, bob, "viewer");
  await bob.sync();
  await restoreToNothing();
  await world.sync(tablet, owner, bob);
  expect(await bob.ctx.db.read(listNotices)).toMatchObject([{ kind: "lostAccess" }]);
});

test("the photos of a replaced version return to their own places after a rejoin", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const entry = await jot(owner, baby, "first");
  await world.sync(owner, bob);
  const [lower, higher] = [bob.ctx.newId(), bob.ctx.newId()].sort();
  const photos = [
    { ...(await newPhoto(bob, "bath")), id: higher },
    { ...(await newPhoto(bob, "park")), id: lower },
  ];
  await edit(bob, entry, { note: "loses", photos });
  await edit(owner, entry, { note: "wins" });
  await world.sync(bob, owner, bob);
  await leaveTracker(bob.engine, baby.id);
  const [replaced] = await owner.ctx.db.read(listReplacedVersions);
  await restoreReplacedVersion(owner.ctx, replaced.id);
  await owner.sync();
  await world.share(owner, baby.id, bob);
  expect(await photosOn(bob, entry)).toEqual(["bath", "park"]);
});

test("an upload that ends after its author became a viewer leaves nothing to send", async () => {
  const scene = await sharedBaby();
  const { bob, baby } = scene;
  await jot(bob, baby, "with a photo", { photos: [await newPhoto(bob, "jpeg")] });
  const read = (sql) => bob.ctx.db.read(async ({ query }) => (await query(sql, [])).flat());
  bob.intercept = async (name, _input, forward) => {
    const answer = await forward();
    if (name !== "putBlob") return answer;
    await setRole(scene, bob, "viewer");
    await until(async () => (await read("select keyGeneration from photos"))[0] === 2);
    return answer;
  };
  await bob.engine.start();
  await until(async () => (await read("select uploadState from photos"))[0] === "uploaded");
  await bob.engine.stop();
  expect(await read("select dirty from photos")).toEqual([0]);
});

test("a departure outlasts two restores in a row", async () => {
  const { world, bob, baby } = await sharedBaby();
  const restore = await backUp(world);
  await leaveTracker(bob.engine, baby.id);
  for (let restores = 0; restores < 2; restores++) {
    await restore();
    await bob.sync();
    const members = await storedOnRelay(world, "members", baby.id);
    expect(members.find(({ userId }) => userId === bob.userId).status).toBe("left");
  }
});
