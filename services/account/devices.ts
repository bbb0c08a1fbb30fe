import { deviceCertificate } from "@/protocol/account";
import { LIFETIMES } from "@/protocol/limits";
import { openDeviceName } from "@/services/account/session";
import { typedCodeKeys } from "@/services/account/typedCode";
import { bindingOf, openKey, sealKey } from "@/services/crypto/cipher";
import { formatCode, formatQr, newCode } from "@/services/crypto/codes";
import type { SyncEngine } from "@/services/sync/engine";

export interface Device {
  deviceId: string;
  name: string;
  addedAt: number;
  lastSyncAt: number | null;
  isThisDevice: boolean;
}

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

/** Those that the master key has certified, this one first. */
export const listDevices = (sync: SyncEngine): Promise<Device[]> =>
  sync.ask(async ({ relay, master, device, pace }) => {
    const listed: Device[] = [];
    for (const info of (await relay.listDevices({})).devices) {
      const { deviceId, lastSyncAt } = info;
      await pace();
      const certified = deviceCertificate.verify(info.certificate, master.identity.signingKey);
      if (certified?.deviceId !== deviceId) continue;
      listed.push({
        deviceId,
        name: openDeviceName(master, deviceId, info.sealedName),
        addedAt: Date.parse(info.addedAt),
        lastSyncAt: lastSyncAt === null ? null : Date.parse(lastSyncAt),
        isThisDevice: deviceId === device.deviceId,
      });
    }
    return listed.sort(
      (a, b) => Number(b.isThisDevice) - Number(a.isThisDevice) || a.addedAt - b.addedAt,
    );
  });

/** That device keeps its data and its keys. For one that is stolen, see `replaceKeys`. */
export const signOutDevice = (sync: SyncEngine, deviceId: string): Promise<void> =>
  sync.ask(async ({ relay }) => void (await relay.removeDevice({ deviceId })));
