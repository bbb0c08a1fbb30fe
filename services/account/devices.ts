import { signOutOrder } from "@/protocol/account";
import { LIFETIMES } from "@/protocol/limits";
import { typedCodeKeys } from "@/services/account/typedCode";
import { acknowledgeDevice, deviceNameSetting, loadToken } from "@/services/accountStore";
import { bindingOf, openKey, sealKey } from "@/services/crypto/cipher";
import { formatCode, formatQr, newCode } from "@/services/crypto/codes";
import { DEVICE_NAME_LENGTH, register } from "@/services/relay/session";
import { type Device, type SyncEngine, SyncError } from "@/services/sync";
import { fetchDevices } from "@/services/sync/actionSteps";

/** A code to show once. This device does not keep it. */
export interface ShownCode {
  /** In groups of four. */
  code: string;
  qr: string;
  /** By this device's clock. */
  expiresAt: number;
}

const LINK_PARCEL = bindingOf("link-parcel");

export const openLinkParcel = (parcelKey: Uint8Array, parcel: string) =>
  openKey(parcelKey, parcel, LINK_PARCEL);

/** Whoever enters the code within ten minutes gets the account. It replaces any earlier one. */
export const createLinkCode = (sync: SyncEngine): Promise<ShownCode> =>
  sync.ask(async ({ ctx, relay, master, account: { relayUrl } }) => {
    const code = newCode("link");
    const { lookup, parcelKey } = await typedCodeKeys("link", code);
    const expiresAt = ctx.now() + LIFETIMES.link;
    await relay.createLink({ code: lookup, parcel: sealKey(parcelKey, master.seed, LINK_PARCEL) });
    return { code: formatCode(code), qr: formatQr({ kind: "link", relayUrl, code }), expiresAt };
  });

export const cancelLinkCode = (sync: SyncEngine, code: string): Promise<void> =>
  sync.ask(async ({ relay }) => {
    await relay.cancelLink({ code: (await typedCodeKeys("link", code)).lookup });
  });

export const listDevices = (sync: SyncEngine): Promise<Device[]> => sync.ask(fetchDevices);

/** An empty name brings the model's name back. */
export const renameThisDevice = (sync: SyncEngine, typed: string): Promise<void> =>
  sync.ask(async (conn) => {
    const { ctx, relayOptions, account } = conn;
    const deviceName = typed.trim() || relayOptions.deviceName;
    if (typed.trim().length > DEVICE_NAME_LENGTH) {
      throw new SyncError("labelTooLong", { max: DEVICE_NAME_LENGTH });
    }
    const token = await loadToken(ctx, account);
    if (!token) throw new SyncError("signedOut");
    await register({ ...relayOptions, deviceName }, { ...account, token }, conn, {
      intent: "join",
    });
    await ctx.db.write((tx) => deviceNameSetting.set(tx, deviceName));
  });

/**
 * That device keeps its trackers, and drops the account's keys when it is next online. A thief can
 * prevent that, so a stolen one calls for `replaceKeys`.
 */
export const signOutDevice = (sync: SyncEngine, deviceId: string): Promise<void> =>
  sync.ask(async (conn) => {
    const device = (await fetchDevices(conn)).find((one) => one.deviceId === deviceId);
    if (!device) return;
    const { publicKey } = device;
    const order = signOutOrder.sign({ deviceId, publicKey }, conn.master.signingSecret);
    await conn.relay.removeDevice({ deviceId, order });
    await acknowledgeDevice(conn.ctx, publicKey);
  });
