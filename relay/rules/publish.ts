import {
  type Admission,
  type Admitted,
  inviteTerms,
  isLaterAdmission,
  verifyAdmission,
} from "@/protocol/admissions";
import { countDroppedBy, isFullChain } from "@/protocol/chains";
import { refusal } from "@/protocol/errors";
import type { CallInput } from "@/protocol/routes";
import { userIdOf } from "@/protocol/signing";
import { ownerOf, type Statement, trackerStatement, verifyStatement } from "@/protocol/statements";
import type { Writer } from "@/relay/store/store";
import {
  describeAccess,
  loadChain,
  type Member,
  noAccess,
  requireRoomForMembers,
  requireRoomForTracker,
  saveAccess,
  type Tracker,
} from "./access";
import { type DeviceCall, lockAccount, type Rule } from "./call";
import {
  appendStatements,
  emptyHistory,
  requireSoleMember,
  type VerifiedStatement,
} from "./generations";
import {
  admittedAs,
  alignMemberWithStatement,
  allowedGrants,
  newMember,
  withGrants,
} from "./members";

interface VerifiedAdmission {
  admission: Admission;
  admitted: Admitted;
}

const CHECKS_PER_TURN = 8;

/** Checks every signature before any lock is taken, and lets other requests run meanwhile. */
async function verifyAll({ trackerId, statements, admissions }: CallInput<"publishTracker">) {
  let checks = 0;
  const takeTurn = () => ++checks % CHECKS_PER_TURN === 0 && new Promise((go) => setTimeout(go));

  const first = statements[0] && trackerStatement.read(statements[0]);
  const ownerKey = first && ownerOf(first)?.signingKey;
  if (!ownerKey) throw refusal("bad_signature", "The first statement names no owner");

  const verified: VerifiedStatement[] = [];
  const mayStartLate = isFullChain(statements);
  for (const signed of statements) {
    const previous = verified.at(-1)?.signed;
    const statement = verifyStatement(signed, { trackerId, ownerKey, previous, mayStartLate });
    if (!statement) throw refusal("bad_signature", "The statements are not the owner's chain");
    requireSoleMember(statement);
    verified.push({ signed, statement });
    await takeTurn();
  }

  const verifiedAdmissions: VerifiedAdmission[] = [];
  for (const admission of admissions) {
    const admitted = verifyAdmission(admission, trackerId);
    if (admitted?.owner.signingKey !== ownerKey)
      throw refusal("bad_signature", "A false admission");
    verifiedAdmissions.push({ admission, admitted });
    await takeTurn();
  }
  return { ownerKey, verified, verifiedAdmissions };
}

async function startTracker(writer: Writer, call: DeviceCall, trackerId: string, ownerKey: string) {
  if (userIdOf(ownerKey) !== call.userId) {
    const [member] = await writer.find("members", { trackerId, userId: call.userId });
    throw member ? noAccess([trackerId]) : refusal("unknown_tracker");
  }
  await requireRoomForTracker(writer, call.userId);
  const ownerId = call.userId;
  await writer.put("members", [newMember({ trackerId, userId: ownerId, role: "owner" }, null)]);
  const blank = { generation: 0, deleted: false, revision: "", size: 0 };
  return { trackerId, ownerId, ownerKey, ...blank, ...emptyHistory(call) } satisfies Tracker;
}

/** Takes back admissions that a restore lost. One that was used here already changes nothing. */
function readmit(
  members: Member[],
  verifiedAdmissions: VerifiedAdmission[],
  newest: Statement,
): Member[] {
  const byUser = new Map(members.map((member) => [member.userId, member]));
  const spentKeys = new Set(members.map((member) => admittedAs(member)?.inviteKey));
  for (const { admission, admitted } of verifiedAdmissions) {
    const known = byUser.get(admitted.userId);
    const stay = known && admittedAs(known);
    const isLater = stay ? isLaterAdmission(admitted, stay) : !known;
    const isNews = isLater && admitted.generation <= newest.generation;
    // If two people used one invite, the owner's statement says which of them belongs.
    const isListed = newest.members.some((one) => one.signingKey === admitted.member.signingKey);
    if (!isNews || (spentKeys.has(admitted.inviteKey) && !isListed)) continue;
    spentKeys.add(admitted.inviteKey);
    byUser.set(admitted.userId, alignMemberWithStatement(newMember(admitted, admission), newest));
  }
  return [...byUser.values()];
}

const countMembers = (members: Member[]) =>
  members.filter(({ status }) => status !== "removed").length;

export const publishTracker: Rule<"publishTracker"> = async (call, input) => {
  const { trackerId, grants } = input;
  const { ownerKey, verified, verifiedAdmissions } = await verifyAll(input);

  return call.store.write(async (writer) => {
    await lockAccount(writer, call);
    await writer.lock(trackerId);
    const [stored] = await writer.find("trackers", { trackerId });
    const tracker = stored ?? (await startTracker(writer, call, trackerId, ownerKey));
    if (tracker.ownerKey !== ownerKey) throw refusal("tracker_taken");

    const before = await writer.find("members", { trackerId });
    const chain = await loadChain(writer, trackerId);
    const held = chain.slice(countDroppedBy(input.statements, chain));
    const offered = verified.slice(countDroppedBy(chain, input.statements));
    const isFork = held.some(
      (signed, at) => signed.payload !== (offered[at]?.signed ?? signed).payload,
    );
    const added = isFork ? [] : offered.slice(held.length);
    const next = await appendStatements(writer, call, { tracker, members: before }, added);

    const signedHead = added.at(-1)?.signed ?? chain.at(-1);
    const newest = signedHead && trackerStatement.read(signedHead);
    const readmitted = newest ? readmit(next.members, verifiedAdmissions, newest) : next.members;
    const own = readmitted.find((member) => member.userId === call.userId);
    const allowed = own?.status === "active" ? allowedGrants(call, readmitted, grants) : [];
    // A member of another branch waits for the owner, until this one has come as far without them.
    const isOvertaken = verified.every(
      ({ statement }) => statement.generation <= (newest?.generation ?? 0),
    );
    if (isFork && isOvertaken && own?.status !== "active") throw noAccess([trackerId]);
    if (isFork) throw refusal("conflict", "The relay holds another statement for a generation");
    if (!own) throw refusal("unknown_tracker");
    if (own.status !== "active") throw noAccess([trackerId]);
    requireRoomForMembers(readmitted);

    const isCurrent = offered.length >= held.length;
    const members = await withGrants(writer, readmitted, isCurrent ? allowed : []);
    const isChanged = added.length > 0 || JSON.stringify(members) !== JSON.stringify(before);
    const isNobodyNew = added.length === 0 && countMembers(readmitted) === countMembers(before);
    const saved = isChanged
      ? await saveAccess(writer, call, next.tracker, members, { isNobodyNew })
      : tracker;
    await spendInvites(writer, trackerId, members);
    return describeAccess(writer, saved, call.userId);
  });
};

/** A restore brings back invites that have been used since. */
async function spendInvites(writer: Writer, trackerId: string, members: Member[]) {
  const used = new Set(members.map((member) => admittedAs(member)?.inviteKey));
  const invites = await writer.find("invites", { trackerId });
  const code = invites
    .filter((row) => used.has(inviteTerms.read(row.invite)?.inviteKey))
    .map((row) => row.code);
  await writer.remove("invites", { code });
}
