import { deletionProof } from "@/protocol/account";
import { departureNotice } from "@/protocol/admissions";
import type { CallInput } from "@/protocol/routes";
import type { Store, Writer } from "@/relay/store/store";
import { saveAccess } from "./access";
import { type DeviceCall, lockAccount, type Rule } from "./call";
import {
  eraseContent,
  eraseExpiredBlobs,
  finishErasures,
  inSlices,
  SLICE_BYTES,
  SLICE_ROWS,
} from "./deletions";
import { isDepartureOf, withoutAccess } from "./members";
import { endDevices, requireOwnSession } from "./sessions";
import { firstRowsWithin, releaseSpace } from "./space";

/** Keeps a row with no content for each other member, so that their next pull reports the loss. */
async function eraseTracker(writer: Writer, trackerId: string) {
  const members = await writer.find("members", { trackerId });
  const others = members.filter((member) => member.role !== "owner");
  await eraseContent(writer, trackerId);
  for (const table of ["statements", "members", "trackers"] as const) {
    await writer.remove(table, { trackerId });
  }
  await writer.put(
    "members",
    others.map((member) => ({
      ...withoutAccess(member, "removed"),
      admission: null,
      departure: null,
    })),
  );
  writer.wake(others.map((member) => member.userId));
}

/** Returns the trackers whose content is left to erase. */
async function endAccount(
  writer: Writer,
  call: DeviceCall,
  { proof, departures }: CallInput<"deleteAccount">,
) {
  const { userId } = call;
  await lockAccount(writer, call);
  const [account] = await writer.find("accounts", { userId });
  requireOwnSession(call, account ? deletionProof.verify(proof, account.signingKey) : null);
  const notices = new Map(departures.map((one) => [departureNotice.read(one)?.trackerId, one]));

  const owned: string[] = [];
  const active = { userId, status: "active" } as const;
  for (const { trackerId } of await writer.find("members", active, { orderBy: "trackerId" })) {
    await writer.lock(trackerId);
    const [member] = await writer.find("members", { ...active, trackerId });
    const [tracker] = await writer.find("trackers", { trackerId });
    if (member?.role === "owner") {
      await eraseTracker(writer, trackerId);
      owned.push(trackerId);
    } else if (member && tracker) {
      const notice = notices.get(trackerId);
      const departure = notice && isDepartureOf(member, notice) ? notice : null;
      const left = withoutAccess({ ...member, departure }, "left");
      await saveAccess(writer, call, tracker, [left], { isNobodyNew: true });
    }
  }
  await endDevices(writer, await writer.find("devices", { userId }), "account_deleted");
  const ordered = await writer.find("endedTokens", { userId });
  await writer.put(
    "endedTokens",
    ordered.map((row) => ({ ...row, userId: null, signOutOrder: null })),
  );
  // A row with no admission only served to tell this account that a tracker is gone.
  const memberships = await writer.find(
    "members",
    { userId },
    { columns: ["trackerId", "admission"] },
  );
  const trackerId = memberships
    .filter((membership) => !membership.admission)
    .map((membership) => membership.trackerId);
  await writer.remove("members", { userId, trackerId });
  await writer.remove("links", { userId });
  await writer.remove("accounts", { userId });
  return owned;
}

export const deleteAccount: Rule<"deleteAccount"> = async (call, input) => {
  const { store } = call;
  await finishErasures(store, await store.write((writer) => endAccount(writer, call, input)));
  await store.scrub("all");
  return {};
};

/** Removes expired tombstones and replaced copies. */
function purgeRecords(store: Store, trackerId: string, now: number, seq: number[]) {
  return inSlices(store, trackerId, async (writer) => {
    const [tracker] = await writer.find("trackers", { trackerId });
    const where = { trackerId, seq, expiresAt: { upTo: now } };
    const rows = await writer.find("records", where, {
      columns: ["key", "seq", "size", "writerId", "deleted"],
    });
    const taken = firstRowsWithin(rows, SLICE_BYTES);
    await writer.remove("records", { key: taken.map((row) => row.key) });
    if (tracker && !tracker.deleted) {
      const purged = Math.max(tracker.purged, ...taken.map((row) => (row.deleted ? row.seq : 0)));
      await releaseSpace(writer, { ...tracker, purged }, taken);
    }
    return taken.length < rows.length;
  });
}

const trackersOf = (rows: { trackerId: string }[]) => [
  ...new Set(rows.map((row) => row.trackerId)),
];

/** Removes whatever has expired, and finishes erasures. Any number of processes may run it at once. */
export async function cleanUp(store: Store, now: number) {
  const expired = { expiresAt: { upTo: now } };
  for (const table of ["signIns", "links", "invites", "pastHeads"] as const) {
    await store.write((writer) => writer.remove(table, expired));
  }
  const cutOff = trackersOf(await store.find("erasures", {}, { limit: SLICE_ROWS }));
  await finishErasures(store, cutOff);
  for (const trackerId of trackersOf(
    await store.find("deletedBlobs", expired, { limit: SLICE_ROWS }),
  )) {
    await eraseExpiredBlobs(store, trackerId, now);
  }
  for (;;) {
    const rows = await store.find("records", expired, {
      columns: ["trackerId", "seq"],
      limit: SLICE_ROWS,
    });
    for (const trackerId of trackersOf(rows)) {
      const seq = rows.filter((row) => row.trackerId === trackerId).map((row) => row.seq);
      await purgeRecords(store, trackerId, now, seq);
    }
    if (rows.length < SLICE_ROWS) return store.scrub(cutOff.length > 0 ? "all" : "log");
    await new Promise((go) => setTimeout(go));
  }
}
