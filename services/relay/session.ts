import { toBase64 } from "@exodus/bytes/base64.js";
import { deviceCertificate, signInProof } from "@/protocol/account";
import { type ConnectRelay, type RelayClient, relayClientFrom } from "@/protocol/client";
import { isRefusal } from "@/protocol/errors";
import type { CallInput } from "@/protocol/routes";
import { hashToken } from "@/protocol/signing";
import { type Account, deviceNameSetting, saveToken } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { bindingOf, deriveKey, openName, sealValue } from "@/services/crypto/cipher";
import type { MasterKeys } from "@/services/crypto/masterKeys";
import type { KeyPair } from "@/services/crypto/sealedBox";
import { call, obeyingBusy } from "@/services/relay/calls";

export const DEVICE_NAME_LENGTH = 60;

/** How this device reaches a relay and what it calls itself there. */
export interface RelayOptions {
  connect: ConnectRelay;
  deviceName: string;
}

export interface DeviceKeys {
  deviceId: string;
  box: KeyPair;
}

/** A provisional token, which can only fetch a link parcel and register a device. */
export interface SignInAttempt {
  relayUrl: string;
  contact: string;
  token: string;
  /** A new account on this relay needs its sign-up code, or an invite. */
  needsSignUpCode: boolean;
}

export type Registration = { intent: "create" | "join" } & Pick<
  CallInput<"registerDevice">,
  "linkCode" | "inviteCode" | "signUpCode"
>;

const nameKey = (master: MasterKeys) => deriveKey(master.seed, "device-names");

export const openDeviceName = (master: MasterKeys, deviceId: string, sealedName: string) =>
  openName(nameKey(master), sealedName, bindingOf("device-name", deviceId));

export const withChosenName = async (
  { db }: Context,
  relayOptions: RelayOptions,
): Promise<RelayOptions> => ({
  ...relayOptions,
  deviceName: (await db.read(deviceNameSetting.get)) ?? relayOptions.deviceName,
});

export async function requestToken(
  { connect }: RelayOptions,
  { relayUrl, contact }: Pick<Account, "relayUrl" | "contact">,
): Promise<SignInAttempt> {
  const { token, needsSignUpCode } = await connect(relayUrl).signIn({ contact });
  return { relayUrl, contact, token, needsSignUpCode };
}

/** The master key claims the attempt's token for this device. Returns a client that holds it. */
export async function register(
  { connect, deviceName }: RelayOptions,
  { relayUrl, token }: Pick<SignInAttempt, "relayUrl" | "token">,
  { master, device }: { master: MasterKeys; device: DeviceKeys },
  { intent, ...codes }: Registration,
): Promise<RelayClient> {
  const relay = connect(relayUrl, token);
  const { deviceId } = device;
  const name = deviceName.slice(0, DEVICE_NAME_LENGTH);
  await relay.registerDevice({
    ...codes,
    signingKey: master.identity.signingKey,
    certificate: deviceCertificate.sign(
      { deviceId, publicKey: toBase64(device.box.publicKey) },
      master.signingSecret,
    ),
    proof: signInProof.sign(
      { tokenHash: hashToken(token), origin: relay.origin, deviceId, intent },
      master.signingSecret,
    ),
    sealedName: sealValue(nameKey(master), name, bindingOf("device-name", deviceId)),
  });
  return relay;
}

/** A client that signs in again by itself when a restored relay has forgotten its token. */
export function sessionClient(
  ctx: Context,
  relayOptions: RelayOptions,
  account: Account,
  keys: { master: MasterKeys; device: DeviceKeys },
  token: string,
): RelayClient {
  let relay = relayOptions.connect(account.relayUrl, token);
  let renewal: Promise<void> | null = null;

  async function renew() {
    const attempt = await requestToken(relayOptions, account);
    const renewed = await register(await withChosenName(ctx, relayOptions), attempt, keys, {
      intent: "create",
    });
    await saveToken(ctx, account, attempt.token);
    relay = renewed;
  }

  const renewing = relayClientFrom(relay.origin, async (name, input, signal) => {
    const used = relay;
    try {
      return await call(used, name, input, signal);
    } catch (error) {
      if (!isRefusal(error, "unknown_token", "device_required") || name === "signOut") throw error;
      if (relay === used) {
        renewal ??= renew().finally(() => {
          renewal = null;
        });
        await renewal;
      }
      return call(relay, name, input, signal);
    }
  });
  return obeyingBusy(renewing, ctx.now);
}
