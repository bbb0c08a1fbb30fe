import { defineSetting } from "@/db/settings";
import type { Acceptance } from "@/protocol/admissions";
import { isRefusal } from "@/protocol/errors";
import { secretKey } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { openKeyParcel } from "@/services/crypto/inviteParcels";
import type { Connection } from "@/services/sync/engine/connection";
import { SyncError } from "@/services/sync/engine/errors";
import { requestPull } from "@/services/sync/engine/pullRequest";
import { applyAccess } from "@/services/sync/keys/access";

/** A join that the user has asked for. It is stored first, so that it finishes if it is cut off. */
interface Joining {
  lookup: string;
  userId: string;
  trackerId: string;
  ownerKey: string;
  acceptance: Acceptance;
}

const joiningSetting = defineSetting<Joining[]>("joining");
const storedParcelKey = (ctx: Context, lookup: string) => secretKey(ctx, `joining.${lookup}`);

const replaceJoining = (ctx: Context, lookup: string, next: Joining[]) =>
  ctx.db.write(async (tx) => {
    const others = ((await joiningSetting.get(tx)) ?? []).filter((one) => one.lookup !== lookup);
    await joiningSetting.set(tx, [...others, ...next]);
  });

async function listJoining({ ctx, master }: Connection) {
  return ((await ctx.db.read(joiningSetting.get)) ?? []).filter(
    ({ userId }) => userId === master.userId,
  );
}

/** Whether trying the join again would fail the same way. */
const isFinal = (error: unknown) =>
  isRefusal(
    error,
    "gone",
    "already_member",
    "too_many",
    "bad_signature",
    "bad_request",
    "no_access",
  ) ||
  (error instanceof SyncError && error.code === "inviteInvalid");

async function finishJoin(conn: Connection, joining: Joining): Promise<void> {
  const { ctx, relay } = conn;
  const { lookup, trackerId, ownerKey, acceptance } = joining;
  const parcelKey = storedParcelKey(ctx, lookup);
  const forget = async () => {
    await replaceJoining(ctx, lookup, []);
    await parcelKey.delete();
  };
  try {
    const { keyParcel, tracker } = await relay.acceptInvite({ code: lookup, ...acceptance });
    const stored = await parcelKey.get();
    const key = keyParcel && stored ? openKeyParcel(stored, keyParcel) : null;
    const isTaken =
      tracker.trackerId === trackerId && (await applyAccess(conn, tracker, { key, ownerKey }));
    if (!isTaken) throw new SyncError("inviteInvalid");
  } catch (error) {
    if (isFinal(error)) await forget();
    throw error;
  }
  await forget();
  requestPull(conn);
}

/** A second try keeps the first claim, since the relay answers only that one again. */
export async function startJoin(conn: Connection, joining: Joining, parcelKey: Uint8Array) {
  const earlier = (await listJoining(conn)).find(({ lookup }) => lookup === joining.lookup);
  await storedParcelKey(conn.ctx, joining.lookup).set(parcelKey);
  await replaceJoining(conn.ctx, joining.lookup, [earlier ?? joining]);
  await finishJoin(conn, earlier ?? joining);
}

/** Returns whether there were any. */
export async function resumeJoins(conn: Connection): Promise<boolean> {
  const cutOff = await listJoining(conn);
  for (const joining of cutOff) {
    await finishJoin(conn, joining).catch((error: unknown) => {
      if (!isFinal(error)) throw error;
    });
  }
  return cutOff.length > 0;
}
