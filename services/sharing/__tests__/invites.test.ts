import {
  countOpenedBy,
  cutAt,
  jot,
  justBefore,
  newPhoto,
  sharedBaby,
  storedOnRelay,
} from "@/__tests__/helpers/syncScenes";
import { templateTracker } from "@/__tests__/helpers/testContext";
import { notesOn, testWorld } from "@/__tests__/helpers/testWorld";
import { RelayUnreachable } from "@/protocol/errors";
import { createAccount } from "@/services/account/signIn";
import { codeKeys, codeSecret, invitePeriodAt } from "@/services/crypto/codes";
import { openKeyParcel } from "@/services/crypto/inviteParcels";
import { findInvite } from "@/services/sharing/findInvite";
import { cancelInvite, createInvite, listInvites } from "@/services/sharing/invites";
import { joinTracker, previewInvite } from "@/services/sharing/join";
import { leaveTracker } from "@/services/sharing/leave";
import { readSharing } from "@/services/sharing/members";
import { HOUR } from "@/utils/time";

const inviteTo = ({ engine }, { id }) =>
  createInvite(engine, id, { role: "editor", ownerLabel: "Owner" });
const join = async ({ engine }, { code }) =>
  joinTracker(engine, await previewInvite(engine, code), "Dan");
const labelsOn = async ({ ctx }, { id }) =>
  (await ctx.db.read((session) => readSharing(session, id))).members.map(({ label }) => label);
const openOn = async ({ engine }, { id }) => (await listInvites(engine, id)).map((one) => one.id);

async function openInvite() {
  const scene = await sharedBaby();
  const { world, owner, baby } = scene;
  await jot(owner, baby, "before", { photos: [await newPhoto(owner, "bath")] });
  await owner.sync();
  return { ...scene, dan: await world.person("dan"), invite: await inviteTo(owner, baby) };
}

test("an open invite outlives members who leave, also one that has been previewed", async () => {
  const { world, owner, bob, cat, dan, baby, invite } = await openInvite();
  const tablet = await world.link(owner);
  const preview = await previewInvite(dan.engine, invite.code);
  for (const [member, ownersDevice] of [
    [bob, tablet],
    [cat, owner],
  ]) {
    world.clock.advance(HOUR);
    await leaveTracker(member.engine, baby.id);
    await ownersDevice.sync();
  }
  expect(await listInvites(owner.engine, baby.id)).toMatchObject([
    { id: invite.id, expiresAt: invite.expiresAt },
  ]);
  await joinTracker(dan.engine, preview, "Dan");
  await world.sync(dan, owner);
  expect([await notesOn(dan, baby.id), await labelsOn(owner, baby)]).toEqual([
    ["before"],
    ["Owner", "Dan"],
  ]);
});

test("an invite that is made while another device changes the key stays open", async () => {
  const { world, owner, bob, baby, invite } = await openInvite();
  const tablet = await world.link(owner);
  await tablet.sync();
  await leaveTracker(bob.engine, baby.id);
  let late;
  justBefore(owner, "revoke", async () => {
    late = await inviteTo(tablet, baby);
  });
  await owner.sync();
  expect((await openOn(owner, baby)).sort()).toEqual([invite.id, late.id].sort());
});

test("a cancelled code opens nothing, even with a relay that kept its parcel and lists it", async () => {
  const { world, owner, bob, dan, baby, invite } = await openInvite();
  const [kept] = await storedOnRelay(world, "invites", baby.id);
  const { parcelKey } = await dan.engine.ask(({ relay }) =>
    findInvite(relay, invite.code, world.clock.now()),
  );
  const keys = [openKeyParcel(parcelKey, kept.keyParcel)];
  expect(await countOpenedBy(keys, world, baby.id)).toBeGreaterThan(3);
  const other = await inviteTo(owner, baby);

  expect(await cancelInvite(owner.engine, baby.id, invite)).toBeNull();
  expect(await openOn(owner, baby)).toEqual([other.id]);
  await jot(bob, baby, "after");
  await world.sync(bob, owner);
  expect(await countOpenedBy(keys, world, baby.id)).toBe(0);

  const putBack = () => world.relay.store.write((writer) => writer.put("invites", [kept]));
  await putBack();
  await leaveTracker(bob.engine, baby.id);
  await owner.sync();
  expect(await openOn(owner, baby)).toEqual([other.id]);
  await putBack();
  await expect(join(dan, invite)).rejects.toThrow("inviteInvalid");
  await owner.sync();
  expect(await labelsOn(owner, baby)).toEqual(["Owner", "Cat"]);
});

test("terms from a change of key that the relay refused do not bring a cancelled invite back", async () => {
  const { world, owner, dan, baby, invite } = await openInvite();
  const [kept] = await storedOnRelay(world, "invites", baby.id);
  const other = await inviteTo(owner, baby);
  owner.intercept = (name, input, forward) => {
    if (name !== "revoke") return forward();
    Object.assign(kept, input.invites[0]);
    throw new RelayUnreachable();
  };
  await expect(cancelInvite(owner.engine, baby.id, other)).rejects.toThrow();
  owner.intercept = null;
  await cancelInvite(owner.engine, baby.id, invite);

  await world.relay.store.write((writer) => writer.put("invites", [kept]));
  await expect(join(dan, invite)).rejects.toThrow("inviteInvalid");
  await owner.sync();
  expect(await labelsOn(owner, baby)).toEqual(["Owner", "Bob", "Cat"]);
});

test.each(["before", "during"])("a Cancel names who used the invite %s it", async (when) => {
  const { owner, dan, baby, invite } = await openInvite();
  const [listed] = await listInvites(owner.engine, baby.id);
  if (when === "before") await join(dan, invite);
  else justBefore(owner, "revoke", () => join(dan, invite));
  expect(await cancelInvite(owner.engine, baby.id, listed)).toEqual({ usedBy: "Dan" });
});

test("a Cancel that is cut off, or that the relay only pretends to commit, fails", async () => {
  const { owner, baby, invite } = await openInvite();
  cutAt(owner, "revoke");
  await expect(cancelInvite(owner.engine, baby.id, invite)).rejects.toThrow();
  let unchanged;
  owner.intercept = async (name, _input, forward) => {
    if (name === "revoke") return unchanged;
    const answer = await forward();
    if (name === "getTracker") unchanged = answer;
    return answer;
  };
  await expect(cancelInvite(owner.engine, baby.id, invite)).rejects.toThrow("relayFailed");
  expect(await openOn(owner, baby)).toEqual([invite.id]);
});

test("a code is salted with its period, and still works 47 hours later", async () => {
  const { world, dan, invite } = await openInvite();
  const period = invitePeriodAt(world.clock.now());
  const lookupIn = async (one) =>
    codeKeys(await codeSecret("invite", invite.code.replaceAll("-", ""), one)).lookup;
  expect(await lookupIn(period)).toBe(invite.id);
  expect([await lookupIn(period + 1), await lookupIn(undefined)]).not.toContain(invite.id);
  world.clock.advance(47 * HOUR);
  expect(invitePeriodAt(world.clock.now())).toBe(period + 1);
  await join(dan, invite);
});

test("with a sign-up code set, a used, cancelled or mistyped invite is no longer valid", async () => {
  const world = testWorld({ signUpCode: "family-code" });
  const [owner, first, late] = [await world.device(), await world.device(), await world.device()];
  const signUp = async (device, codes) =>
    createAccount(device.engine, await world.signIn(device), codes);
  await signUp(owner, { signUpCode: "family-code" });
  const baby = await templateTracker(owner.ctx, "baby");
  const [used, cancelled] = [await inviteTo(owner, baby), await inviteTo(owner, baby)];
  await signUp(first, { inviteCode: used.code });
  await join(first, used);
  await cancelInvite(owner.engine, baby.id, cancelled);
  for (const inviteCode of [used.code, cancelled.code, "0000-0000-0000"]) {
    await expect(signUp(late, { inviteCode })).rejects.toThrow("inviteInvalid");
  }
});
