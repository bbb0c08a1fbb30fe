import { jot, newPhoto, offersOn, photosOn, sharedBaby } from "@/__tests__/helpers/syncScenes";
import { loadTracker, templateTracker } from "@/__tests__/helpers/testContext";
import { notesOn, testWorld } from "@/__tests__/helpers/testWorld";
import { listNotices } from "@/db/sync/notices";
import { listTrackers } from "@/db/trackers";
import { createInvite } from "@/services/sharing/invites";
import { changeRole, readSharing, revokeMember } from "@/services/sharing/members";
import { redeem, sealUnpadded, takeTrackerId } from "./misuse";

const membersOn = async ({ ctx }, { id }) =>
  (await ctx.db.read((session) => readSharing(session, id))).members.map(
    ({ label, role }) => `${label}: ${role}`,
  );
const codeFor = async ({ owner, baby }, role) =>
  (await createInvite(owner.engine, baby.id, { role, ownerLabel: "Owner" })).code;

test("an unpadded label of 720 characters is cut, and blocks no revoke", async () => {
  const scene = await sharedBaby();
  const { world, owner, bob, cat, baby } = scene;
  const eve = await world.person("eve");
  await redeem(eve, await codeFor(scene, "viewer"), "x".repeat(720), sealUnpadded);
  await owner.sync();
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await jot(owner, baby, "after");
  await world.sync(owner, cat);
  expect([await membersOn(cat, baby), await notesOn(cat, baby.id)]).toEqual([
    ["Owner: owner", "Cat: editor", `${"x".repeat(40)}: viewer`],
    ["after"],
  ]);
});

test.each([
  ["their revoke", ({ owner, eve, baby }) => revokeMember(owner.ctx, baby.id, eve.userId), /Eve/],
  [
    "another's revoke",
    ({ owner, bob, baby }) => revokeMember(owner.ctx, baby.id, bob.userId),
    /Bob/,
  ],
  [
    "becoming a viewer",
    ({ owner, eve, baby }) => changeRole(owner.ctx, baby.id, eve.userId, "viewer"),
    /Eve: editor/,
  ],
])("a member who alternates two admissions cannot put off %s", async (_what, change, gone) => {
  const scene = await sharedBaby();
  const { world, owner, baby } = scene;
  const eve = await world.person("eve");
  const asViewer = await redeem(eve, await codeFor(scene, "viewer"));
  const second = await codeFor(scene, "editor");
  await asViewer.leave();
  const asEditor = await redeem(eve, second);
  await owner.sync();
  await change({ ...scene, eve });

  let turns = 0;
  owner.intercept = async (name, _input, forward) => {
    if (name === "pull" || name === "revoke") {
      const next = turns++ % 2 === 0 ? asViewer : asEditor;
      await next.readmitAt(world.clock.now() + turns).catch(() => {});
    }
    return forward();
  };
  await owner.sync();
  const [tracker] = await world.relay.store.find("trackers", { trackerId: baby.id });
  expect([turns > 1, tracker.generation]).toEqual([true, 2]);
  expect(String(await membersOn(owner, baby))).not.toMatch(gone);
});

test("if a former member takes the tracker's id after a restore, the owner's devices move it", async () => {
  const world = testWorld();
  const [owner, eve, cat] = [await world.person(), await world.person(), await world.person()];
  const tablet = await world.link(owner);
  const backup = await world.relay.backup();
  const baby = await templateTracker(owner.ctx, "baby");
  const entry = await jot(owner, baby, "owner's", { photos: [await newPhoto(owner, "bath")] });
  await world.share(owner, baby.id, eve, "editor", "Eve");
  await world.share(owner, baby.id, cat, "editor", "Cat");
  await jot(cat, baby, "cat's");
  await revokeMember(owner.ctx, baby.id, eve.userId);
  await world.sync(owner, cat, tablet, owner, eve);
  await world.relay.restore(backup);
  await takeTrackerId(eve, baby.id);
  await jot(tablet, baby, "tablet's");

  await world.sync(owner, tablet, owner, cat);
  const fresh = await world.link(owner);
  await fresh.sync();
  for (const device of [owner, tablet, fresh]) {
    const [moved, ...others] = await device.ctx.db.read(listTrackers);
    expect([moved.id === baby.id, others]).toEqual([false, []]);
    expect(await notesOn(device, moved.id)).toEqual(["cat's", "owner's", "tablet's"]);
    expect(await photosOn(device, { ...entry, trackerId: moved.id })).toEqual(["bath"]);
  }
  expect(await owner.ctx.db.read(listNotices)).toMatchObject([
    { kind: "inviteAgain", people: ["Cat"] },
  ]);
  expect([await loadTracker(cat.ctx, baby.id), await offersOn(cat)]).toEqual([null, [["cat's"]]]);
});
