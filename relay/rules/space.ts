import { refusal } from "@/protocol/errors";
import type { Reader, Subquery, Writer } from "@/relay/store/store";
import type { MemberAccess, Tracker } from "./access";
import type { DeviceCall } from "./call";

/** What a row costs beyond its content, so that a quota also bounds very small ones. */
export const ROW_OVERHEAD = 200;

/** Parts of the owner's quota. The rest is always the owner's own. */
const ONE_MEMBERS_SHARE = 1 / 4;
const ALL_MEMBERS_SHARE = 3 / 4;

interface Sized {
  writerId: string | null;
  size: number;
}

/** The rows that a write stores, and those that it replaces or removes. */
export interface SpaceChange {
  added: Sized[];
  removed: Sized[];
}

export const totalSize = (rows: { size: number }[]) => rows.reduce((sum, row) => sum + row.size, 0);

export const growthOf = ({ added, removed }: SpaceChange) => totalSize(added) - totalSize(removed);

export const writerIdOf = ({ userId }: DeviceCall, { role }: MemberAccess) =>
  role === "owner" ? null : userId;

/** The leading rows that fit in a budget of bytes. The first always does. */
export function firstRowsWithin<Row extends { size: number }>(rows: Row[], budget: number): Row[] {
  let total = 0;
  return rows.filter((row) => {
    const fits = total < budget;
    total += row.size;
    return fits;
  });
}

/** The bytes in all of an owner's trackers. */
export const spaceUsedBy = async (reader: Reader, ownerId: string | Subquery<"ownerId">) =>
  totalSize(await reader.find("trackers", { ownerId }, { columns: ["size"] }));

interface Demand {
  used: number;
  growth: number;
}

/** Work that does not grow a tracker always passes, so an account over quota can still delete. */
export function requireQuota({ used, growth }: Demand, quotaBytes: number) {
  if (growth > 0 && used + growth > quotaBytes) {
    throw refusal("over_quota", "The owner's space on this relay is full");
  }
}

export async function requireSpace(
  reader: Reader,
  call: DeviceCall,
  access: MemberAccess,
  demand: Demand,
) {
  const { quotaBytes } = call.policy;
  const { growth } = demand;
  requireQuota(demand, quotaBytes);
  if (growth <= 0 || access.role === "owner") return;
  const shares = await reader.find("shares", { ownerId: access.tracker.ownerId });
  const own = shares.filter((share) => share.userId === call.userId);
  if (
    totalSize(own) + growth > quotaBytes * ONE_MEMBERS_SHARE ||
    totalSize(shares) + growth > quotaBytes * ALL_MEMBERS_SHARE
  ) {
    throw refusal("over_quota", "The members' share of the owner's space is full");
  }
}

/** Keeps each member's total in step with the rows that they wrote last. */
export async function updateShares(
  writer: Writer,
  { trackerId, ownerId }: Tracker,
  { added, removed }: SpaceChange,
) {
  const sizes = new Map<string, number>();
  const add = (userId: string | null, size: number) =>
    userId && sizes.set(userId, (sizes.get(userId) ?? 0) + size);
  for (const row of added) add(row.writerId, row.size);
  for (const row of removed) add(row.writerId, -row.size);
  const stored = await writer.find("shares", { trackerId, userId: [...sizes.keys()] });
  for (const share of stored) add(share.userId, share.size);
  await writer.put(
    "shares",
    [...sizes].map(([userId, size]) => ({ trackerId, userId, ownerId, size })),
  );
}

/** Gives back the space of rows that were removed outside a write of the tracker's history. */
export async function releaseSpace(writer: Writer, tracker: Tracker, removed: Sized[]) {
  await writer.put("trackers", [{ ...tracker, size: tracker.size - totalSize(removed) }]);
  await updateShares(writer, tracker, { added: [], removed });
}
