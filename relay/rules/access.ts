import type { TrackerAccess } from "@/protocol/access";
import { refusal, retryLater } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import type { Role } from "@/protocol/values";
import type { Finder, Reader, Writer } from "@/relay/store/store";
import type { Rows } from "@/relay/store/tables";
import type { DeviceCall } from "./call";

export type Tracker = Rows["trackers"];
export type Member = Rows["members"];

/** A tracker, with the caller's role in it. */
export interface MemberAccess {
  tracker: Tracker;
  role: Role;
  activeUserIds: string[];
}

const RANK: Record<Role, number> = { viewer: 0, editor: 1, owner: 2 };

export const noAccess = (trackerIds: string[]) =>
  refusal("no_access", "You are no longer a member", trackerIds);

/** The one check of membership and role. A stranger cannot tell a tracker from none. */
export async function requireMember(
  reader: Reader,
  { userId }: DeviceCall,
  trackerId: string,
  leastRole: Role,
): Promise<MemberAccess> {
  const columns = ["userId", "role", "status"] as const;
  const [members, [tracker]] = await Promise.all([
    reader.find("members", { trackerId }, { columns }),
    reader.find("trackers", { trackerId }),
  ]);
  const member = members.find((row) => row.userId === userId);
  if (!member) throw refusal("unknown_tracker");
  if (!tracker || member.status !== "active") throw noAccess([trackerId]);
  if (RANK[member.role] < RANK[leastRole]) {
    throw refusal("wrong_role", `This needs the ${leastRole} role`);
  }
  const activeUserIds = members.filter((row) => row.status === "active").map((row) => row.userId);
  return { tracker, role: member.role, activeUserIds };
}

/** For a change, under the tracker's lock. */
export async function requireLiveTracker(
  writer: Writer,
  call: DeviceCall,
  trackerId: string,
  leastRole: Role,
) {
  const access = await requireMember(writer, call, trackerId, leastRole);
  if (access.tracker.deleted) throw refusal("conflict", "The tracker is deleted");
  return access;
}

/** Changes a tracker that is not deleted, under its lock. */
export function changeTracker<Result>(
  call: DeviceCall,
  trackerId: string,
  leastRole: Role,
  work: (writer: Writer, access: MemberAccess) => Promise<Result>,
): Promise<Result> {
  return call.store.write(async (writer) => {
    await writer.lock(trackerId);
    return work(writer, await requireLiveTracker(writer, call, trackerId, leastRole));
  });
}

export function requireGeneration(tracker: Tracker, generation: number) {
  if (generation !== tracker.generation) throw refusal("conflict", "Not the newest generation");
}

export async function requireRoomForTracker(reader: Reader, userId: string) {
  const held = await reader.find("members", { userId, status: "active" }, { columns: ["role"] });
  if (held.length >= RELAY_LIMITS.trackersPerAccount)
    throw refusal("too_many", "Too many trackers");
}

export function requireRoomForMembers(members: Member[]) {
  const { membersPerTracker, membersEverPerTracker } = RELAY_LIMITS;
  // Someone who left with no signed notice is still in the owner's next statement.
  const active = members.filter(
    ({ status, departure }) => status === "active" || (status === "left" && !departure),
  );
  if (active.length > membersPerTracker || members.length > membersEverPerTracker) {
    throw refusal("too_many", "Too many members");
  }
}

export async function loadChain(reader: Finder, trackerId: string) {
  const rows = await reader.find("statements", { trackerId }, { orderBy: "generation" });
  return rows.map((row) => row.statement);
}

export async function describeAccess(
  reader: Finder,
  { trackerId, revision }: Tracker,
  callerId: string,
): Promise<TrackerAccess> {
  const members = await reader.find("members", { trackerId }, { orderBy: "userId" });
  return {
    trackerId,
    revision,
    statements: await loadChain(reader, trackerId),
    members: members.map(({ userId, role, status, admission, departure, grants }) => ({
      userId,
      role,
      status,
      admission,
      departure,
      lacksGrant: status === "active" && grants.every(({ deviceId }) => deviceId !== null),
    })),
    grants: members.find((member) => member.userId === callerId)?.grants ?? [],
  };
}

/**
 * The part of a revision that changes only with the statement, or when someone joins. A revoke
 * depends on nothing that a member can change at will, or they could put off their own for ever.
 */
export const membersPartOf = (revision: string) => revision.split(".")[0];

/** Stores changed members under a new revision, and wakes everyone whom that concerns. */
export async function saveAccess(
  writer: Writer,
  call: DeviceCall,
  tracker: Tracker,
  changed: Member[],
  { isNobodyNew = false } = {},
): Promise<Tracker> {
  const { trackerId } = tracker;
  // A deleted tracker comes back only once its old content is gone, or the two would mix.
  const erasing = tracker.deleted ? [] : await writer.find("erasures", { trackerId });
  if (erasing.length > 0) throw retryLater("busy", 2);
  const kept = isNobodyNew ? `${membersPartOf(tracker.revision)}.` : "";
  const revised = { ...tracker, revision: kept + call.randomHex(6) };
  await writer.put("members", changed);
  await writer.put("trackers", [revised]);
  const active = await writer.find(
    "members",
    { trackerId, status: "active" },
    { columns: ["userId"] },
  );
  writer.wake([...active, ...changed].map((member) => member.userId));
  return revised;
}
