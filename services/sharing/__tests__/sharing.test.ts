import { cutAt, jot, newPhoto, photosOn, sharedBaby } from "@/__tests__/helpers/syncScenes";
import { loadTracker, templateTracker } from "@/__tests__/helpers/testContext";
import { entriesOn, notesOn, testWorld } from "@/__tests__/helpers/testWorld";
import { putRows } from "@/db/rows";
import { trackers } from "@/db/schema/records";
import { listNotices } from "@/db/sync/notices";
import { createAccount } from "@/services/account/signIn";
import { cancelInvite, createInvite, listInvites } from "@/services/sharing/invites";
import { joinTracker, previewInvite } from "@/services/sharing/join";
import { readLabels } from "@/services/sharing/labels";
import { leaveTracker } from "@/services/sharing/leave";
import { readSharing } from "@/services/sharing/members";
import { syncProblemOf } from "@/services/sync/engine/errors";
import { deleteTracker } from "@/services/trackers/trackers";
import { HOUR } from "@/utils/time";

const codeOf = (promise) =>
  promise.then(
    () => "done",
    (error) => syncProblemOf(error).code,
  );
const membersOn = async ({ ctx }, { id }) =>
  (await ctx.db.read((session) => readSharing(session, id))).members.map(
    ({ label, role }) => `${label}: ${role}`,
  );

async function invited(role = "editor", options = {}) {
  const world = testWorld(options);
  const [owner, guest] = [await world.person("ann"), await world.person("bob")];
  const baby = await templateTracker(owner.ctx, "baby");
  const entry = await jot(owner, baby, "history", { photos: [await newPhoto(owner, "smile")] });
  const invite = await createInvite(owner.engine, baby.id, { role, ownerLabel: " Mum " });
  await owner.sync();
  const join = async (device, label = "Dad") =>
    joinTracker(device.engine, await previewInvite(device.engine, invite.code), label);
  return { world, owner, guest, baby, entry, invite, join };
}

test("a join works while the owner is away, and reaches the invitee's other devices", async () => {
  const { world, owner, guest, baby, entry, invite, join } = await invited();
  const tablet = await world.link(guest);
  const preview = await previewInvite(guest.engine, invite.code.toLowerCase());
  expect(preview).toMatchObject({ trackerName: "Baby", ownerLabel: "Mum", role: "editor" });
  await guest.sync();
  expect(await loadTracker(guest.ctx, baby.id)).toBeNull();

  await join(guest);
  await tablet.sync();
  expect(await loadTracker(tablet.ctx, baby.id)).toMatchObject({ role: "editor", shared: true });
  expect(await photosOn(tablet, entry)).toEqual(["smile"]);

  world.clock.advance(1000);
  await jot(tablet, baby, "from dad");
  await world.sync(tablet, owner);
  const labelOf = await owner.ctx.db.read((session) => readLabels(session, baby.id));
  expect((await entriesOn(owner, baby.id)).map(({ loggedBy }) => labelOf(loggedBy))).toEqual([
    { label: "Dad", isMe: false },
    { label: "Mum", isMe: true },
  ]);
  for (const device of [owner, tablet]) {
    expect(await membersOn(device, baby)).toEqual(["Mum: owner", "Dad: editor"]);
  }
});

test("no code, label or name crosses the wire", async () => {
  const world = testWorld();
  const [owner, guest] = [await world.person("ann"), await world.person("bob")];
  const baby = await templateTracker(owner.ctx, "baby");
  const traffic = [];
  owner.intercept = guest.intercept = (_name, input, forward) => traffic.push(input) && forward();
  const { code } = await createInvite(owner.engine, baby.id, {
    role: "viewer",
    ownerLabel: "Planted mum",
  });
  await joinTracker(guest.engine, await previewInvite(guest.engine, code), "Planted doctor");
  await world.sync(owner, guest);
  expect(JSON.stringify(traffic)).not.toMatch(
    new RegExp(`Planted|"Baby|${code.replaceAll("-", "-?")}`),
  );
  await expect(jot(guest, baby, "no")).rejects.toThrow("viewOnly");
  expect(
    await codeOf(createInvite(guest.engine, baby.id, { role: "editor", ownerLabel: "Me" })),
  ).toBe("ownerOnly");
});

test("an expired, cancelled, used or unknown code is no longer valid", async () => {
  const { world, owner, guest, baby, invite, join } = await invited();
  const another = () => createInvite(owner.engine, baby.id, { role: "viewer", ownerLabel: "Mum" });
  const expired = await another();
  await join(guest);
  const stranger = await world.person("eve");
  expect(await codeOf(join(stranger))).toBe("inviteInvalid");
  world.clock.advance(49 * HOUR);
  const [cancelled, open] = [await another(), await another()];
  await cancelInvite(owner.engine, baby.id, cancelled);

  for (const code of [expired.code, cancelled.code, invite.code, "0000-0000-0000"]) {
    expect(await codeOf(previewInvite(stranger.engine, code))).toBe("inviteInvalid");
  }
  expect(await listInvites(owner.engine, baby.id)).toEqual([
    {
      id: open.id,
      inviteKey: open.inviteKey,
      role: "viewer",
      expiresAt: world.clock.now() + 48 * HOUR,
    },
  ]);
  expect(await codeOf(previewInvite(owner.engine, open.code))).toBe("alreadyMember");
  stranger.intercept = () => Promise.reject(new Error("No request should be made"));
  expect(await codeOf(previewInvite(stranger.engine, "ABCD"))).toBe("codeLength");
});

test("of two people who redeem one code at once, one gets in", async () => {
  const { world, owner, guest, baby, join } = await invited();
  const rival = await world.person("eve");
  const results = await Promise.all([codeOf(join(guest)), codeOf(join(rival))]);
  await world.sync(guest, rival, owner);
  expect([...results].sort()).toEqual(["done", "inviteInvalid"]);
  expect(await notesOn(results[0] === "done" ? rival : guest, baby.id)).toEqual([]);
  expect(await membersOn(owner, baby)).toHaveLength(2);
});

test.each([
  ["acceptInvite", "before"],
  ["acceptInvite", "after"],
  ["putGrants", "before"],
  ["putGrants", "after"],
])("a join cut off at %s (%s) finishes by itself", async (call, when) => {
  const { world, guest, baby, join } = await invited();
  const tablet = await world.link(guest);
  cutAt(guest, call, when);
  await join(guest).catch(() => {});
  await tablet.sync();
  guest.intercept = null;
  await guest.restart();
  await world.sync(guest, tablet);
  expect([await notesOn(guest, baby.id), await notesOn(tablet, baby.id)]).toEqual([
    ["history"],
    ["history"],
  ]);
  expect([...guest.ctx.secrets.items.keys()].filter((name) => name.startsWith("joining"))).toEqual(
    [],
  );
});

test("an invite for an id that the device holds under another owner is refused", async () => {
  const { world, guest, baby, join } = await invited();
  await join(guest);
  const elsewhere = testWorld();
  const forger = await elsewhere.person("eve");
  const { fields: _fields, ...own } = await templateTracker(forger.ctx, "baby");
  await forger.ctx.db.write((tx) => putRows(tx, trackers, [{ ...own, id: baby.id }]));
  const { code, id } = await createInvite(forger.engine, baby.id, {
    role: "editor",
    ownerLabel: "Mum",
  });
  const [planted] = await elsewhere.relay.store.find("invites", { code: id });
  await world.relay.store.write((writer) => writer.put("invites", [planted]));
  expect(await codeOf(previewInvite(guest.engine, code))).toBe("trackerHeld");
});

test("on a closed relay an invite stands in for the sign-up code", async () => {
  const world = testWorld({ signUpCode: "family-code" });
  const [owner, guest] = [await world.device(), await world.device()];
  expect(await codeOf(createAccount(owner.engine, await world.signIn(owner)))).toBe(
    "signUpCodeNeeded",
  );
  await createAccount(owner.engine, await world.signIn(owner), { signUpCode: "family-code" });
  const baby = await templateTracker(owner.ctx, "baby");
  const { code } = await createInvite(owner.engine, baby.id, { role: "editor", ownerLabel: "Mum" });
  await createAccount(guest.engine, await world.signIn(guest), { inviteCode: code });
  await joinTracker(guest.engine, await previewInvite(guest.engine, code), "Dad");
  await world.sync(owner, guest);
  expect(await loadTracker(guest.ctx, baby.id)).not.toBeNull();
});

test("leaving sends what is queued, and the owner's next sync changes the key", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const before = (await loadTracker(owner.ctx, baby.id)).keyId;
  await jot(bob, baby, "last words");
  await leaveTracker(bob.engine, baby.id);
  await world.sync(bob, owner);
  expect([await loadTracker(bob.ctx, baby.id), await bob.ctx.db.read(listNotices)]).toMatchObject([
    null,
    [{ kind: "left", unsentCount: 0, offeredCount: 1 }],
  ]);
  expect(await membersOn(owner, baby)).toEqual(["Owner: owner", "Cat: editor"]);
  expect((await loadTracker(owner.ctx, baby.id)).keyId).not.toBe(before);
  expect(await entriesOn(owner, baby.id)).toMatchObject([{ note: "last words", keyGeneration: 2 }]);
  expect(await codeOf(leaveTracker(owner.engine, baby.id))).toBe("ownerCannotLeave");
});

test("members are told when the owner deletes the tracker", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  await deleteTracker(owner.ctx, baby.id);
  await world.sync(owner, bob);
  expect(await bob.ctx.db.read(listNotices)).toMatchObject([
    { kind: "lostAccess", people: ["Owner"] },
  ]);
});
