// Verifies what the relay says of a tracker's keys and members against the signatures known so far.

import { dequal } from "dequal";
import type { Member, MemberChange, Trust } from "@/db/sync/trackerState";
import type { TrackerAccess } from "@/protocol/access";
import {
  type Admission,
  type Admitted,
  departureNotice,
  isIssuedFor,
  isLaterAdmission,
  readAdmission,
  verifyAdmission,
} from "@/protocol/admissions";
import { countDroppedBy, isFullChain } from "@/protocol/chains";
import { type Signed, userIdOf } from "@/protocol/signing";
import { type Statement, trackerStatement, verifyStatement } from "@/protocol/statements";
import { effectiveChanges, roleIn } from "@/services/sync/keys/membership";
import type { Pace } from "@/utils/pace";

export const chainOf = ({ statements }: Pick<Trust, "statements">): Statement[] =>
  statements.flatMap((signed) => trackerStatement.read(signed) ?? []);

/** Whether two branches of statements are known, and the owner has yet to sign one above both. */
export const hasUnresolvedFork = (trust: Trust): boolean =>
  trust.generation <= trust.rivalGeneration || trust.rivalChanges.length > 0;

export interface VerifiedAccess {
  trust: Trust;
  /** The admissions that were checked just now, whether or not they add anyone. */
  admitted: Admitted[];
  /** The relay lacks statements or admissions that this device has. */
  isRelayBehind: boolean;
}

interface VerifyOptions {
  known: Trust | undefined;
  ownerKey: string;
  isOwner: boolean;
  pace: Pace;
}

/** The newest statement's members, with those whom a genuine admission has added since. */
async function verifyMembers(
  head: Statement,
  access: TrackerAccess,
  options: VerifyOptions,
  spent: string[],
) {
  const members = new Map<string, Member>();
  for (const { signingKey, boxKey, role, addedAt } of head.members) {
    const userId = userIdOf(signingKey);
    members.set(userId, {
      userId,
      signingKey,
      boxKey,
      role,
      addedAt,
      admission: null,
      hasLeft: false,
    });
  }
  const spentInviteKeys = new Set(spent);

  function admit(admission: Admission, admitted: Admitted, isNew: boolean, hasLeft: boolean) {
    const { userId, member, role, addedAt, inviteKey, generation } = admitted;
    const listed = members.get(userId);
    if (listed?.role === "owner") return;
    // An invite key admits only once, which also keeps an old admission from being replayed.
    const earlier = listed?.admission && readAdmission(listed.admission);
    const isFresh =
      !isNew || !spentInviteKeys.has(inviteKey) || (earlier && isLaterAdmission(admitted, earlier));
    if (isIssuedFor(admitted, head) && isFresh && !head.deleted) {
      members.set(userId, { userId, ...member, role, addedAt, admission, hasLeft });
      spentInviteKeys.add(inviteKey);
    } else if (generation < head.generation && listed?.addedAt === addedAt) {
      Object.assign(listed, { admission, hasLeft });
    }
  }

  const knownMembers = options.known?.members ?? [];
  for (const { admission, hasLeft } of knownMembers) {
    const admitted = admission && readAdmission(admission);
    if (admitted) admit(admission, admitted, false, hasLeft);
  }
  const checked: Admitted[] = [];
  for (const { admission, departure } of access.members) {
    if (!admission) continue;
    const isKnown = knownMembers.some((member) => dequal(member.admission, admission));
    const admitted = isKnown
      ? readAdmission(admission)
      : verifyAdmission(admission, head.trackerId);
    if (admitted?.owner.signingKey !== options.ownerKey) continue;
    if (!isKnown) {
      admit(admission, admitted, true, false);
      checked.push(admitted);
      await options.pace();
    }
    const member = members.get(admitted.userId);
    if (!member || !dequal(member.admission, admission)) continue;
    // If a restore has lost a member's departure, the owner still removes them, and other devices
    // list them as present until then.
    if (!departure && !options.isOwner) member.hasLeft = false;
    if (!departure || member.hasLeft) continue;
    const notice = departureNotice.verify(departure, member.signingKey);
    member.hasLeft =
      notice?.trackerId === head.trackerId && notice.inviteKey === admitted.inviteKey;
  }
  return { members: [...members.values()], spentInviteKeys: [...spentInviteKeys], checked };
}

/**
 * After a fork: the revokes and demotions of our branch that the relay's branch lacks. If theirs
 * has no higher generation, only the members of both branches remain. If it has, the owner may have
 * resolved the fork already, and later statements are respected.
 */
function rivalChangesOf(ours: Trust, theirs: Statement[], members: Member[], forkedAfter: number) {
  const later = theirs.filter(({ generation }) => generation > ours.generation);
  return members.flatMap(({ userId, signingKey, role }): MemberChange[] => {
    const roles = later.map((one) => one.members.find((m) => m.signingKey === signingKey)?.role);
    const ourRole = ours.members.find((member) => member.userId === userId)?.role;
    if (ourRole === "viewer" && role === "editor" && roles.every((one) => one === "editor")) {
      return [{ userId, role: "viewer" }];
    }
    const wasRemoved = (ours.removedIn[userId] ?? 0) > forkedAfter && !roles.includes(undefined);
    return !ourRole && (later.length === 0 || wasRemoved) ? [{ userId, role: null }] : [];
  });
}

/**
 * Whether the relay has lost a member's admission. One that it would refuse does not count, or the
 * device would send it for ever.
 */
function isAdmissionLost({ admission, hasLeft }: Member, access: TrackerAccess, head: Statement) {
  const ours = admission && !hasLeft && readAdmission(admission);
  if (!ours) return false;
  return access.members.every((member) => {
    const theirs = member.admission && readAdmission(member.admission);
    if (theirs?.userId === ours.userId) return isLaterAdmission(ours, theirs);
    return theirs?.inviteKey !== ours.inviteKey || ours.generation < head.generation;
  });
}

function sharedLength(ours: Signed[], theirs: Signed[]): number {
  const differs = ours.findIndex((signed, index) => signed.payload !== theirs[index]?.payload);
  return differs < 0 ? ours.length : differs;
}

/** Null if a signature or the order of the statements is wrong. */
export async function verifyAccess(
  access: TrackerAccess,
  options: VerifyOptions,
): Promise<VerifiedAccess | null> {
  const { known, ownerKey } = options;
  const held = known?.statements ?? [];
  // Either side may have dropped old statements. The chains are compared from where both start.
  const skipped = countDroppedBy(held, access.statements);
  const ours = held.slice(countDroppedBy(access.statements, held));
  const theirs = access.statements.slice(skipped);
  const shared = sharedLength(ours, theirs);
  const isFork = shared < ours.length && shared < theirs.length;
  if (known && shared < ours.length && !isFork) {
    return { trust: known, admitted: [], isRelayBehind: true };
  }

  const mayStartLate = isFullChain(access.statements);
  const statements: Signed[] = [];
  for (const [index, signed] of access.statements.entries()) {
    const proven = index - skipped < shared ? ours[index - skipped] : undefined;
    // A chain that starts later than ours must show that it may.
    if (!proven || (index === 0 && ours.length < held.length)) {
      const previous = statements.at(-1);
      // Reading a page, or signing, has taken a slice already.
      await options.pace();
      const expected = { trackerId: access.trackerId, ownerKey, previous, mayStartLate };
      if (!verifyStatement(signed, expected)) return null;
      await options.pace();
    }
    statements.push(proven ?? signed);
  }
  const chain = chainOf({ statements });
  const head = chain.at(-1);
  if (!head) return null;

  const rival = isFork ? known : undefined;
  // If the answer to a statement was lost and the relay was then restored, the owner signs that
  // generation again and knows of no fork. A member accepts the new statement if it lists nobody
  // whom the old one left out, also when later statements arrive with it.
  const isSignedAgain =
    !options.isOwner &&
    chain.some(
      ({ generation, members }) =>
        generation === rival?.generation &&
        members.every(({ signingKey }) => roleIn(rival, userIdOf(signingKey))),
    );
  let rivalGeneration = Math.max(known?.rivalGeneration ?? 0, rival?.generation ?? 0);
  if (isSignedAgain) rivalGeneration = 0;
  else if (rival && !options.isOwner && head.generation <= rival.generation) {
    // Never back to an older key: a member waits for the owner's next statement.
    return { trust: { ...rival, rivalGeneration }, admitted: [], isRelayBehind: false };
  }

  const isSameHead = known && theirs.length === ours.length && !isFork;
  const { members, spentInviteKeys, checked } = await verifyMembers(
    head,
    access,
    // An admission names its generation by number, which both branches may have.
    rival ? { ...options, known: undefined } : options,
    isSameHead ? known.spentInviteKeys : [],
  );
  const removedIn = { ...known?.removedIn };
  for (const { userId } of known?.members ?? []) {
    if (members.every((member) => member.userId !== userId)) removedIn[userId] = head.generation;
  }
  const lost =
    rival && !isSignedAgain
      ? rivalChangesOf(rival, chain, members, chain[skipped + shared - 1]?.generation ?? 0)
      : [];
  // Once a statement has made a change, a later one may undo it on purpose.
  const unsettled = (known?.rivalChanges ?? []).filter((change) =>
    chain
      .slice(skipped + shared)
      .every((one) => one.members.some((m) => userIdOf(m.signingKey) === change.userId)),
  );
  // After a restore, a second person can join with a used code. No device lists them, so the owner
  // changes the key to shut them out.
  const hasUnlistedJoiner = checked.some(
    ({ userId, generation }) =>
      generation === head.generation && members.every((member) => member.userId !== userId),
  );
  if (hasUnlistedJoiner && options.isOwner)
    rivalGeneration = Math.max(rivalGeneration, head.generation);
  return {
    trust: {
      ownerKey,
      statements,
      generation: head.generation,
      isEnded: head.deleted,
      members,
      spentInviteKeys,
      removedIn,
      rivalGeneration,
      rivalChanges: effectiveChanges([...unsettled, ...lost], members),
    },
    admitted: checked,
    isRelayBehind: members.some((member) => isAdmissionLost(member, access, head)),
  };
}
