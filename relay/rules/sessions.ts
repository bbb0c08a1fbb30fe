import { deviceCertificate, signInProof, signOutOrder } from "@/protocol/account";
import { refusal, signedOut } from "@/protocol/errors";
import { LIFETIMES, RELAY_LIMITS } from "@/protocol/limits";
import type { CallInput } from "@/protocol/routes";
import { hashToken, type Signed, userIdOf } from "@/protocol/signing";
import type { Writer } from "@/relay/store/store";
import type { Rows } from "@/relay/store/tables";
import {
  type Caller,
  type DeviceCall,
  type Facilities,
  lockAccount,
  type Rule,
  type TokenCall,
  toInstant,
  whyEnded,
} from "./call";
import { findLiveInvite } from "./invites";

const LAST_SYNC_PRECISION = 5 * 60_000;

export async function findCaller({ store, now }: Facilities, tokenHash: string): Promise<Caller> {
  const device = await store.findDevice(tokenHash);
  if (device) return { tokenHash, device };
  const [signedIn] = await store.find("signIns", { tokenHash, expiresAt: { above: now() } });
  if (signedIn) return { tokenHash, device: null };
  const [ended] = await store.find("endedTokens", { tokenHash });
  throw ended ? whyEnded(ended) : refusal("unknown_token");
}

/** Neither stores nor looks up the contact, so nothing here tells who has an account. */
export const signIn: Rule<"signIn", Facilities> = async (call) => {
  const token = call.randomHex(32);
  const expiresAt = call.now() + LIFETIMES.provisionalToken;
  await call.store.write((writer) =>
    writer.put("signIns", [{ tokenHash: hashToken(token), expiresAt }]),
  );
  return { token, userId: call.randomHex(20), needsSignUpCode: call.policy.signUpCode !== null };
};

export const signOut: Rule<"signOut", TokenCall> = ({ store, tokenHash, device }) =>
  store.write(async (writer) => {
    await writer.remove("signIns", { tokenHash });
    if (device) {
      await writer.lock(device.userId);
      await writer.remove("devices", { tokenHash });
      await writer.remove("links", { userId: device.userId });
      writer.wake([device.userId]);
    }
    return {};
  });

export function requireOwnSession<Proof extends { tokenHash: string; origin: string }>(
  call: TokenCall,
  proof: Proof | null,
): Proof {
  if (proof?.tokenHash !== call.tokenHash) {
    throw refusal("bad_signature", "The proof is not the master key's, or not for this token");
  }
  if (!call.policy.isOwnOrigin(proof.origin)) {
    throw refusal("wrong_origin", "This address is not in the relay's PUBLIC_URL setting");
  }
  return proof;
}

/** Comparing hashes keeps the timing from revealing the code. */
const maySignUp = ({ policy: { signUpCode } }: TokenCall, given = "") =>
  signUpCode === null || hashToken(given) === hashToken(signUpCode);

async function admitGuest(writer: Writer, call: TokenCall, input: CallInput<"registerDevice">) {
  if (!input.inviteCode) {
    throw refusal("signup_closed", "A new account needs this relay's sign-up code or an invite");
  }
  const invite = await findLiveInvite(writer, input.inviteCode, call.now());
  if (!invite || invite.usedForSignUp) throw refusal("gone", "Invite no longer valid");
  const [tracker] = await writer.find("trackers", { trackerId: invite.trackerId });
  const [host] = await writer.find("accounts", { userId: tracker?.ownerId ?? "" });
  if (!host || host.isGuest) throw refusal("signup_closed", "A guest's invite opens no account");
  await writer.put("invites", [{ ...invite, usedForSignUp: true }]);
}

/** A device that was signed out by order comes back only with a new key, as after a link code. */
async function requireNoOrder(writer: Writer, userId: string, publicKey: string) {
  for (const { signOutOrder: order } of await writer.find("endedTokens", { userId })) {
    if (order && signOutOrder.read(order)?.publicKey === publicKey) throw signedOut(order);
  }
}

export const registerDevice: Rule<"registerDevice", TokenCall> = async (call, input) => {
  const { signingKey, certificate, sealedName } = input;
  const { deviceId, intent } = requireOwnSession(call, signInProof.verify(input.proof, signingKey));
  const certified = deviceCertificate.verify(certificate, signingKey);
  if (certified?.deviceId !== deviceId) {
    throw refusal("bad_signature", "The certificate is not the master key's for this device");
  }
  const userId = userIdOf(signingKey);
  const { tokenHash } = call;

  return call.store.write(async (writer) => {
    await writer.lock(tokenHash);
    await writer.lock(userId);
    const devices = await writer.find("devices", { userId });
    const [signedIn] = await writer.find("signIns", { tokenHash });
    if (!signedIn && !devices.some((device) => device.tokenHash === tokenHash)) {
      throw refusal("unknown_token", "This token belongs to another account");
    }

    await requireNoOrder(writer, userId, certified.publicKey);

    const [account] = await writer.find("accounts", { userId });
    if (!account) {
      if (intent === "join" || !signedIn) throw refusal("unknown_account");
      const isGuest = !maySignUp(call, input.signUpCode);
      if (isGuest) await admitGuest(writer, call, input);
      await writer.put("accounts", [{ userId, signingKey, isGuest, createdAt: call.now() }]);
    }

    const earlier = devices.find((device) => device.deviceId === deviceId);
    if (earlier) await writer.remove("devices", { tokenHash: earlier.tokenHash });
    else if (devices.length >= RELAY_LIMITS.devicesPerAccount)
      await signOutStalestDevice(writer, devices);
    const { addedAt = call.now(), lastSyncAt = null } = earlier ?? {};
    await writer.put("devices", [
      { tokenHash, userId, deviceId, certificate, sealedName, addedAt, lastSyncAt },
    ]);
    await writer.remove("signIns", { tokenHash });
    if (input.linkCode) await writer.remove("links", { code: input.linkCode, userId });
    return { userId };
  });
};

/** Signs out the device that has been silent longest: lost devices must not lock an account. */
function signOutStalestDevice(writer: Writer, devices: Rows["devices"][]) {
  const lastSeen = (device: Rows["devices"]) => device.lastSyncAt ?? device.addedAt;
  const stalest = devices.sort((a, b) => lastSeen(a) - lastSeen(b)).slice(0, 1);
  return endDevices(writer, stalest, "signed_out");
}

export async function endDevices(
  writer: Writer,
  devices: Rows["devices"][],
  reason: Rows["endedTokens"]["reason"],
  order: Signed | null = null,
) {
  const userIds = devices.map((device) => device.userId);
  await writer.remove("devices", { tokenHash: devices.map((device) => device.tokenHash) });
  await writer.remove("links", { userId: userIds });
  await writer.put(
    "endedTokens",
    devices.map(({ tokenHash, userId }) => ({
      tokenHash,
      reason,
      userId: order && userId,
      signOutOrder: order,
    })),
  );
  writer.wake(userIds);
}

export const listDevices: Rule<"listDevices"> = async ({ store, userId }) => {
  const rows = await store.find("devices", { userId }, { orderBy: "addedAt" });
  return {
    devices: rows.map(({ deviceId, certificate, sealedName, addedAt, lastSyncAt }) => ({
      deviceId,
      certificate,
      sealedName,
      addedAt: toInstant(addedAt),
      lastSyncAt: lastSyncAt === null ? null : toInstant(lastSyncAt),
    })),
  };
};

export const removeDevice: Rule<"removeDevice"> = (call, { deviceId, order }) =>
  call.store.write(async (writer) => {
    await lockAccount(writer, call);
    const devices = await writer.find("devices", { userId: call.userId, deviceId });
    if (order) {
      const [account] = await writer.find("accounts", { userId: call.userId });
      if (!account || signOutOrder.verify(order, account.signingKey)?.deviceId !== deviceId) {
        throw refusal("bad_signature", "The order is not the master key's for this device");
      }
    }
    await endDevices(writer, devices, "signed_out", order);
    return {};
  });

export async function noteSync({ store, now, device, userId, tokenHash }: DeviceCall) {
  if (device.lastSyncAt !== null && now() - device.lastSyncAt < LAST_SYNC_PRECISION) return;
  await store.write(async (writer) => {
    await writer.lock(userId);
    const rows = await writer.find("devices", { tokenHash });
    await writer.put(
      "devices",
      rows.map((row) => ({ ...row, lastSyncAt: now() })),
    );
  });
}
