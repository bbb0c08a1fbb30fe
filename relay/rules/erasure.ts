import { deletionProof } from "@/protocol/account";
import { departureNotice } from "@/protocol/admissions";
import type { Store, Writer } from "@/relay/store/store";
import { saveAccess } from "./access";
import { lockAccount, type Rule } from "./call";
import { eraseContent } from "./generations";
import { isDepartureOf, withoutAccess } from "./members";
import { endDevices, requireOwnSession } from "./sessions";

const TOMBSTONES_PER_STEP = 1000;

/** Leaves each other member a bare row, so that their next pull is told. */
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

export const deleteAccount: Rule<"deleteAccount"> = (call, { proof, departures }) =>
  call.store.write(async (writer) => {
    const { userId } = call;
    await lockAccount(writer, call);
    const [account] = await writer.find("accounts", { userId });
    requireOwnSession(call, account ? deletionProof.verify(proof, account.signingKey) : null);
    const notices = new Map(departures.map((one) => [departureNotice.read(one)?.trackerId, one]));

    const active = { userId, status: "active" } as const;
    for (const { trackerId } of await writer.find("members", active, { orderBy: "trackerId" })) {
      await writer.lock(trackerId);
      const [member] = await writer.find("members", { ...active, trackerId });
      const [tracker] = await writer.find("trackers", { trackerId });
      if (member?.role === "owner") await eraseTracker(writer, trackerId);
      else if (member && tracker) {
        const notice = notices.get(trackerId);
        const departure = notice && isDepartureOf(member, notice) ? notice : null;
        const left = withoutAccess({ ...member, departure }, "left");
        await saveAccess(writer, call, tracker, [left], { isNobodyNew: true });
      }
    }
    await endDevices(writer, await writer.find("devices", { userId }), "account_deleted");
    await writer.remove("accounts", { userId });
    return {};
  });

async function purgeTombstones(writer: Writer, trackerId: string, now: number, seq: number[]) {
  await writer.lock(trackerId);
  const [tracker] = await writer.find("trackers", { trackerId });
  const where = { trackerId, seq, expiresAt: { upTo: now } };
  const rows = await writer.find("records", where, { columns: ["seq", "size"] });
  await writer.remove("records", where);
  if (!tracker) return;
  const purged = Math.max(tracker.purged, ...rows.map((row) => row.seq));
  const size = rows.reduce((left, row) => left - row.size, tracker.size);
  await writer.put("trackers", [{ ...tracker, purged, size }]);
}

/** Removes whatever has expired. Any number of processes may run it at once. */
export async function cleanUp(store: Store, now: number) {
  const expired = { expiresAt: { upTo: now } };
  for (const table of ["signIns", "links", "invites", "pastHeads"] as const) {
    await store.write((writer) => writer.remove(table, expired));
  }
  for (;;) {
    const options = { columns: ["trackerId", "seq"], limit: TOMBSTONES_PER_STEP } as const;
    const rows = await store.find("records", expired, options);
    for (const trackerId of new Set(rows.map((row) => row.trackerId))) {
      const seq = rows.filter((row) => row.trackerId === trackerId).map((row) => row.seq);
      await store.write((writer) => purgeTombstones(writer, trackerId, now, seq));
    }
    if (rows.length < TOMBSTONES_PER_STEP) return;
    await new Promise((go) => setTimeout(go));
  }
}
