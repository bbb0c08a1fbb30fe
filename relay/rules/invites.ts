import { inviteTerms, joinClaim, verifyAdmission } from "@/protocol/admissions";
import { refusal } from "@/protocol/errors";
import { LIFETIMES, RELAY_LIMITS } from "@/protocol/limits";
import type { CallInput } from "@/protocol/routes";
import type { Reader, Writer } from "@/relay/store/store";
import {
  changeTracker,
  describeAccess,
  requireGeneration,
  requireMember,
  requireRoomForMembers,
  requireRoomForTracker,
  saveAccess,
  type Tracker,
} from "./access";
import { type DeviceCall, lockAccount, type Rule, type TokenCall, toInstant } from "./call";
import { admittedAs, newMember } from "./members";

/** Unknown, used, cancelled and expired codes must look alike. */
const gone = () => refusal("gone", "Invite no longer valid");

/** Takes the tracker's lock and only then trusts the invite, so one of two claimants finds none. */
export async function findLiveInvite(writer: Writer, code: string, now: number) {
  const live = { code, expiresAt: { above: now } };
  const [unlocked] = await writer.find("invites", live);
  if (!unlocked) return undefined;
  await writer.lock(unlocked.trackerId);
  const [invite] = await writer.find("invites", { ...live, trackerId: unlocked.trackerId });
  return invite;
}

const findOpenInvites = (reader: Reader, trackerId: string, now: number) =>
  reader.find("invites", { trackerId, expiresAt: { above: now } }, { orderBy: "expiresAt" });

export const createInvite: Rule<"createInvite"> = (call, input) =>
  changeTracker(call, input.trackerId, "owner", async (writer, { tracker }) => {
    const terms = inviteTerms.verify(input.invite, tracker.ownerKey);
    if (terms?.trackerId !== input.trackerId) {
      throw refusal("bad_signature", "The invite is not the owner's for this tracker");
    }
    requireGeneration(tracker, terms.generation);

    const [existing] = await writer.find("invites", { code: input.code });
    if (existing?.invite.payload === input.invite.payload) {
      return { expiresAt: toInstant(existing.expiresAt) };
    }
    if (existing) throw refusal("conflict", "The code is taken");
    const open = await findOpenInvites(writer, input.trackerId, call.now());
    if (open.length >= RELAY_LIMITS.invitesPerTracker)
      throw refusal("too_many", "Too many invites");

    // The signed expiry comes from a device's clock, which may be wrong.
    const expiresAt = call.now() + LIFETIMES.invite;
    await writer.put("invites", [{ ...input, role: terms.role, usedForSignUp: false, expiresAt }]);
    // A change of key that another device has prepared would end this invite unseen.
    await saveAccess(writer, call, tracker, []);
    return { expiresAt: toInstant(expiresAt) };
  });

/** The stored invites that a revoke keeps, each with its new terms and key and its old expiry. */
export async function checkReissued(
  reader: Reader,
  { trackerId, ownerKey }: Tracker,
  generation: number,
  reissued: NonNullable<CallInput<"revoke">["invites"]>,
) {
  const stored = await reader.find("invites", { trackerId });
  return stored.flatMap((row) => {
    const renewed = reissued.find(({ code }) => code === row.code);
    if (!renewed) return [];
    const terms = inviteTerms.verify(renewed.invite, ownerKey);
    if (terms?.trackerId !== trackerId || terms.generation !== generation) {
      throw refusal("bad_signature", "An invite is not the owner's for the new generation");
    }
    return { ...row, ...renewed, role: terms.role };
  });
}

export const listInvites: Rule<"listInvites"> = (call, { trackerId }) =>
  call.store.read(async (reader) => {
    await requireMember(reader, call, trackerId, "owner");
    const open = await findOpenInvites(reader, trackerId, call.now());
    return {
      invites: open.map(({ code, invite, role, expiresAt }) => ({
        code,
        invite,
        role,
        expiresAt: toInstant(expiresAt),
      })),
    };
  });

export const cancelInvite: Rule<"cancelInvite"> = (call, { trackerId, code }) =>
  changeTracker(call, trackerId, "owner", async (writer) => {
    await writer.remove("invites", { trackerId, code });
    return {};
  });

export const previewInvite: Rule<"previewInvite", TokenCall> = async ({ store, now }, { code }) => {
  const [invite] = await store.find("invites", { code, expiresAt: { above: now() } });
  if (!invite) throw gone();
  return { preview: invite.preview, expiresAt: toInstant(invite.expiresAt) };
};

/** Answers a member whose first answer was lost; the invite itself is gone by then. */
async function repeatAccept(
  writer: Writer,
  { userId }: DeviceCall,
  input: CallInput<"acceptInvite">,
) {
  const claim = joinClaim.read(input.claim);
  if (!claim) return undefined;
  const { trackerId } = claim;
  const [member] = await writer.find("members", { trackerId, userId, status: "active" });
  if (!member || admittedAs(member)?.inviteKey !== claim.inviteKey) return undefined;
  const [tracker] = await writer.find("trackers", { trackerId });
  return (
    tracker && {
      keyParcel: member.keyParcel,
      tracker: await describeAccess(writer, tracker, userId),
    }
  );
}

export const acceptInvite: Rule<"acceptInvite"> = (call, input) =>
  call.store.write(async (writer) => {
    const { code, claim, inviteSignature } = input;
    const { userId } = call;
    await lockAccount(writer, call);
    const invite = await findLiveInvite(writer, code, call.now());
    const repeated = await repeatAccept(writer, call, input);
    if (repeated) return repeated;
    if (!invite) throw gone();

    const { trackerId, keyParcel } = invite;
    const [tracker] = await writer.find("trackers", { trackerId });
    const admission = { claim, inviteSignature, invite: invite.invite };
    const admitted = verifyAdmission(admission, trackerId);
    if (!tracker || admitted?.userId !== userId) {
      throw refusal("bad_signature", "The claim is not this account's for this invite");
    }

    const members = await writer.find("members", { trackerId });
    if (members.some((member) => admittedAs(member)?.inviteKey === admitted.inviteKey))
      throw gone();
    const earlier = members.find((member) => member.userId === userId);
    if (earlier?.status === "active") throw refusal("already_member");
    const member = { ...newMember(admitted, admission), keyParcel };
    requireRoomForMembers([...members.filter((other) => other !== earlier), member]);
    await requireRoomForTracker(writer, userId);

    await writer.remove("invites", { code });
    const saved = await saveAccess(writer, call, tracker, [member]);
    return { keyParcel, tracker: await describeAccess(writer, saved, userId) };
  });
