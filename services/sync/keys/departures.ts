// A restored relay can forget that the user left. The device remembers, and tells it again.
import type { Transaction } from "@/db/database";
import { defineSetting } from "@/db/settings";
import type { SyncedTracker } from "@/db/sync/syncedTrackers";
import type { TrackerAccess } from "@/protocol/access";
import { type Admission, departureNotice, readAdmission } from "@/protocol/admissions";
import { isRefusal } from "@/protocol/errors";
import type { Signed } from "@/protocol/signing";
import type { MasterKeys } from "@/services/crypto/masterKeys";
import type { Connection } from "@/services/sync/engine/connection";

type Members = { userId: string; admission: Admission | null }[];

/** The memberships that the user has ended, each named by its account, tracker and invite key. */
const endedMemberships = defineSetting<string[]>("endedStays");

/** Null for the owner, who was never admitted. */
function membershipOf({ userId }: MasterKeys, members: Members) {
  const admission = members.find((member) => member.userId === userId)?.admission;
  const admitted = admission && readAdmission(admission);
  if (!admitted) return null;
  const { trackerId, inviteKey } = admitted;
  return { name: [userId, trackerId, inviteKey].join("/"), notice: { trackerId, inviteKey } };
}

export function signDeparture(master: MasterKeys, { trust }: SyncedTracker): Signed | null {
  const membership = membershipOf(master, trust.members);
  return membership && departureNotice.sign(membership.notice, master.signingSecret);
}

export async function rememberDeparture(
  tx: Transaction,
  master: MasterKeys,
  { trust }: SyncedTracker,
) {
  const membership = membershipOf(master, trust.members);
  if (membership)
    await endedMemberships.set(tx, [...((await endedMemberships.get(tx)) ?? []), membership.name]);
}

export async function sendDeparture({ relay }: Connection, trackerId: string, departure: Signed) {
  await relay.leave({ trackerId, departure }).catch((error: unknown) => {
    if (!isRefusal(error, "no_access", "unknown_tracker")) throw error;
  });
}

/** Leaves again if the relay offers a membership that the user has ended. Null for any other. */
export async function leaveAgain(
  conn: Connection,
  access: TrackerAccess,
): Promise<"left" | "refused" | null> {
  const { ctx, master } = conn;
  const membership = membershipOf(master, access.members);
  if (!membership || !(await ctx.db.read(endedMemberships.get))?.includes(membership.name))
    return null;
  const departure = departureNotice.sign(membership.notice, master.signingSecret);
  try {
    await sendDeparture(conn, membership.notice.trackerId, departure);
    return "left";
  } catch (error) {
    // The tracker has been deleted, or the user has joined it anew.
    if (!isRefusal(error, "conflict", "bad_signature")) throw error;
    return "refused";
  }
}
