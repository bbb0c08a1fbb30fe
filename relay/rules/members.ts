import type { Grant } from "@/protocol/access";
import { type Admission, departureNotice, isIssuedFor, readAdmission } from "@/protocol/admissions";
import { refusal } from "@/protocol/errors";
import { type Signed, userIdOf } from "@/protocol/signing";
import type { Statement } from "@/protocol/statements";
import type { Reader } from "@/relay/store/store";
import {
  changeTracker,
  describeAccess,
  type Member,
  requireGeneration,
  requireMember,
  saveAccess,
} from "./access";
import type { DeviceCall, Rule } from "./call";

export const admittedAs = (member: Member) => member.admission && readAdmission(member.admission);

export const newMember = (
  { trackerId, userId, role }: Pick<Member, "trackerId" | "userId" | "role">,
  admission: Admission | null,
): Member => ({
  trackerId,
  userId,
  role,
  status: "active",
  admission,
  departure: null,
  grants: [],
  keyParcel: null,
});

export const withoutAccess = (member: Member, status: "left" | "removed"): Member => ({
  ...member,
  status,
  grants: [],
  keyParcel: null,
});

/**
 * Brings a member in line with the newest statement. A statement adds nobody by itself, or an owner
 * could push trackers onto anyone whose public key they had seen.
 */
export function alignMemberWithStatement(member: Member, newest: Statement): Member {
  const admitted = admittedAs(member);
  if (member.status === "removed" || (admitted && isIssuedFor(admitted, newest))) return member;
  const listed = newest.members.find(({ signingKey }) => userIdOf(signingKey) === member.userId);
  return listed ? { ...member, role: listed.role } : withoutAccess(member, "removed");
}

/** Gives active members their grants. Those for a device that has signed out are dropped. */
export async function withGrants(reader: Reader, members: Member[], grants: Grant[]) {
  const userId = members.map((member) => member.userId);
  const devices = await reader.find("devices", { userId }, { columns: ["userId", "deviceId"] });
  return members.map((member): Member => {
    if (member.status !== "active") return member;
    const isTheirs = (row: { userId: string }) => row.userId === member.userId;
    const offered = [...member.grants, ...grants.filter(isTheirs)];
    const byDevice = new Map(offered.map((grant) => [grant.deviceId, grant]));
    const holders = [null, ...devices.filter(isTheirs).map((device) => device.deviceId)];
    return {
      ...member,
      grants: holders.flatMap((deviceId) => byDevice.get(deviceId) ?? []),
      keyParcel: byDevice.has(null) ? null : member.keyParcel,
    };
  });
}

/** A member grants to themselves, and to an owner whom a restore has left with no grant. */
export function allowedGrants({ userId }: DeviceCall, members: Member[], grants: Grant[]) {
  const owner = members.find(({ role }) => role === "owner");
  if (userId === owner?.userId) return grants;
  if (grants.some((grant) => grant.userId !== userId && grant.userId !== owner?.userId)) {
    throw refusal("wrong_role", "Only the owner grants keys to other members");
  }
  return grants.filter((grant) => grant.userId === userId || owner?.grants.length === 0);
}

export const putGrants: Rule<"putGrants"> = (call, { trackerId, generation, grants }) =>
  changeTracker(call, trackerId, "viewer", async (writer, { tracker }) => {
    const members = await writer.find("members", { trackerId, status: "active" });
    const allowed = allowedGrants(call, members, grants);
    requireGeneration(tracker, generation);
    const granted = await withGrants(writer, members, allowed);
    await saveAccess(writer, call, tracker, granted, { isNobodyNew: true });
    return {};
  });

export const getTracker: Rule<"getTracker"> = (call, { trackerId }) =>
  call.store.read(async (reader) => {
    const { tracker, role, activeUserIds } = await requireMember(reader, call, trackerId, "viewer");
    const userId = role === "owner" ? activeUserIds : call.userId;
    return {
      ...(await describeAccess(reader, tracker, call.userId)),
      devices: await reader.find("devices", { userId }, { columns: ["userId", "certificate"] }),
    };
  });

export function isDepartureOf(member: Member, departure: Signed) {
  const admitted = admittedAs(member);
  const notice = admitted && departureNotice.verify(departure, admitted.member.signingKey);
  return notice?.trackerId === member.trackerId && notice.inviteKey === admitted?.inviteKey;
}

export const leave: Rule<"leave"> = (call, { trackerId, departure }) =>
  changeTracker(call, trackerId, "viewer", async (writer, { tracker, role }) => {
    if (role === "owner") throw refusal("wrong_role", "An owner deletes a tracker instead");
    const [member] = await writer.find("members", { trackerId, userId: call.userId });
    if (!member || !isDepartureOf(member, departure)) {
      throw refusal("bad_signature", "The departure is not this member's");
    }
    const gone = withoutAccess({ ...member, departure }, "left");
    await saveAccess(writer, call, tracker, [gone], { isNobodyNew: true });
    return {};
  });
