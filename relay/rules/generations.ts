import { newestThatFit, sizeOfChain } from "@/protocol/chains";
import { refusal } from "@/protocol/errors";
import type { CallInput } from "@/protocol/routes";
import { hashStatement, type Signed } from "@/protocol/signing";
import { type Statement, trackerStatement, verifyStatement } from "@/protocol/statements";
import type { Writer } from "@/relay/store/store";
import {
  describeAccess,
  loadChain,
  type Member,
  membersPartOf,
  requireMember,
  saveAccess,
  type Tracker,
} from "./access";
import type { DeviceCall, Facilities, Rule } from "./call";
import { eraseContent } from "./deletions";
import { checkReissued } from "./invites";
import { alignMemberWithStatement, withGrants } from "./members";
import { requireQuota, spaceUsedBy } from "./space";

export interface VerifiedStatement {
  signed: Signed;
  statement: Statement;
}

/** A full account must still be able to revoke and to delete. */
const QUOTA_GRACE = 16 * 1024 * 1024;

export const emptyHistory = ({ randomHex }: Facilities) => ({
  head: 0,
  tag: randomHex(6),
  purged: 0,
});

/** Appends verified statements. The last one's key replaces every grant and open invite. */
export async function appendStatements(
  writer: Writer,
  call: DeviceCall,
  { tracker, members }: { tracker: Tracker; members: Member[] },
  verified: VerifiedStatement[],
): Promise<{ tracker: Tracker; members: Member[] }> {
  const newest = verified.at(-1)?.statement;
  if (!newest) return { tracker, members };
  const { trackerId, generation, deleted } = newest;
  const held = await loadChain(writer, trackerId);
  const last = held.at(-1);
  // After a restore, a full chain can start beyond the end of the one that is held.
  const follows = last && verified[0]?.statement.previousHash === hashStatement(last);
  const chain = newestThatFit([...(follows ? held : []), ...verified.map((one) => one.signed)]);
  const growth = sizeOfChain(chain) - sizeOfChain(held);
  const used = await spaceUsedBy(writer, tracker.ownerId);
  requireQuota({ used, growth }, call.policy.quotaBytes + QUOTA_GRACE);
  await writer.put(
    "statements",
    verified.map((one) => ({
      trackerId,
      generation: one.statement.generation,
      statement: one.signed,
    })),
  );
  const oldest = (chain[0] && trackerStatement.read(chain[0])) ?? newest;
  await writer.remove("statements", { trackerId, generation: { upTo: oldest.generation - 1 } });
  await writer.remove("invites", { trackerId });

  let next = { ...tracker, generation, deleted, size: tracker.size + growth };
  if (deleted) {
    await eraseContent(writer, trackerId);
    next = { ...next, ...emptyHistory(call), size: sizeOfChain(chain) };
  }
  const settle = (member: Member) =>
    alignMemberWithStatement({ ...member, grants: [], keyParcel: null }, newest);
  return { tracker: next, members: members.map(settle) };
}

export function requireSoleMember({ deleted, members }: Statement) {
  if (deleted && members.length > 1) {
    throw refusal("bad_request", "A statement that deletes lists only the owner");
  }
}

function requireMasterGrants(members: Member[]) {
  const isKeyless = ({ status, grants }: Member) =>
    status === "active" && !grants.some((grant) => grant.deviceId === null);
  if (members.some(isKeyless)) {
    throw refusal("bad_request", "Each member needs a grant to their master key");
  }
}

function advanceGeneration(
  call: DeviceCall,
  input: CallInput<"deleteTracker"> & Partial<CallInput<"revoke">>,
  deleted: boolean,
) {
  const { trackerId, statement: signed, revision, grants = [], invites = [] } = input;
  return call.store.write(async (writer) => {
    await writer.lock(trackerId);
    const { tracker } = await requireMember(writer, call, trackerId, "owner");
    const chain = await loadChain(writer, trackerId);
    if (chain.some(({ payload }) => payload === signed.payload)) {
      return describeAccess(writer, tracker, call.userId);
    }

    const previous = chain.at(-1);
    const claimed = trackerStatement.verify(signed, tracker.ownerKey);
    const isStale = claimed && previous && claimed.previousHash !== hashStatement(previous);
    const hasMoved = revision && membersPartOf(revision) !== membersPartOf(tracker.revision);
    if (isStale || hasMoved) {
      throw refusal("conflict", "The members or the generation changed first");
    }
    const statement = verifyStatement(signed, { trackerId, ownerKey: tracker.ownerKey, previous });
    if (statement?.deleted !== deleted) {
      throw refusal("bad_signature", "Not the owner's next statement for this call");
    }
    requireSoleMember(statement);

    const members = await writer.find("members", { trackerId, status: ["active", "left"] });
    const reissued = await checkReissued(writer, tracker, statement.generation, invites);
    const next = await appendStatements(writer, call, { tracker, members }, [
      { signed, statement },
    ]);
    await writer.put("invites", reissued);
    const granted = await withGrants(writer, next.members, grants);
    if (!deleted) requireMasterGrants(granted);
    return describeAccess(
      writer,
      await saveAccess(writer, call, next.tracker, granted),
      call.userId,
    );
  });
}

export const revoke: Rule<"revoke"> = (call, input) => advanceGeneration(call, input, false);

export const deleteTracker: Rule<"deleteTracker"> = (call, input) =>
  advanceGeneration(call, input, true);
