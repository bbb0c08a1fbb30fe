// What people do with members. Calls to the relay run on while the story continues.
import { createInvite } from "@/services/sharing/invites";
import { joinTracker, previewInvite } from "@/services/sharing/join";
import { leaveTracker } from "@/services/sharing/leave";
import { changeRole, confirmMembers, readSharing, revokeMember } from "@/services/sharing/members";
import { pickOwned } from "./writing";

const ROLES = ["editor", "editor", "editor", "viewer"];

export async function invite(world, device, guest, role = world.dice.pick(ROLES)) {
  const tracker = await pickOwned(world, device);
  if (!tracker) return;
  world.say(`  invites ${guest.name} to ${tracker.id} as ${role}`);
  void world.attempt(async () => {
    const { code } = await createInvite(device.engine, tracker.id, { role, ownerLabel: "Owner" });
    await joinTracker(guest.engine, await previewInvite(guest.engine, code), guest.person);
  });
}

const withMember = (act) => async (world, device) => {
  const tracker = await pickOwned(world, device);
  const { members = [] } = tracker ? await device.read((s) => readSharing(s, tracker.id)) : {};
  const member = world.dice.pick(members.filter(({ isMe, pending }) => !isMe && !pending));
  if (!member) return;
  const person = world.ledger.people.get(member.userId);
  world.say(`  ${person} in ${tracker.id}`);
  await world.attempt(() => act(world, device.ctx, tracker.id, member));
};

export async function confirmNewcomers(world, device) {
  for (const { id } of await world.trackersOn(device)) {
    const { members } = await device.read((session) => readSharing(session, id));
    if (members.some(({ isUnseen }) => isUnseen)) {
      await world.attempt(() => confirmMembers(device.ctx, id));
    }
  }
}

export const SHARING = {
  confirmNewcomers,
  invite: (world, device) =>
    invite(world, device, world.dice.pick(world.devices.filter((d) => d.person !== device.person))),
  revoke: withMember(async ({ ledger }, ctx, trackerId, { userId }) => {
    await revokeMember(ctx, trackerId, userId);
    ledger.stamp(ledger.revokedAt, userId, trackerId);
  }),
  changeRole: withMember((_world, ctx, trackerId, { userId, role }) =>
    changeRole(ctx, trackerId, userId, role === "viewer" ? "editor" : "viewer"),
  ),
  async leave(world, device) {
    const joined = (await world.trackersOn(device)).filter(({ role }) => role !== "owner");
    const tracker = world.dice.pick(joined);
    if (!tracker) return;
    const { userId } = device.ctx.identity;
    const askedAt = ++world.ledger.moment;
    void world.attempt(async () => {
      await leaveTracker(device.engine, tracker.id);
      world.ledger.leftAt.set(`${userId}/${tracker.id}`, askedAt);
    });
  },
};
