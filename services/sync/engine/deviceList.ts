import type { Transaction } from "@/db/database";
import { deviceCertificate } from "@/protocol/account";
import { type KnownDevice, knownDevicesSetting } from "@/services/accountStore";
import { openDeviceName } from "@/services/relay/session";
import type { Connection } from "@/services/sync/engine/connection";

export interface Device {
  deviceId: string;
  /** A device gets a new one each time that it is linked. */
  publicKey: string;
  name: string;
  addedAt: number;
  lastSyncAt: number | null;
  isThisDevice: boolean;
}

/**
 * Marks new devices for a notice. Those in the first list that this device fetches came before it,
 * and get none.
 */
async function noteNewDevices(tx: Transaction, devices: Device[]) {
  const known = await knownDevicesSetting.get(tx);
  const added = devices
    .filter((device) => !known?.some(({ publicKey }) => publicKey === device.publicKey))
    .map(({ publicKey, name, isThisDevice }): KnownDevice => {
      return { publicKey, name, isNew: !!known && !isThisDevice };
    });
  if (added.length > 0) await knownDevicesSetting.set(tx, [...(known ?? []), ...added]);
}

/** Those that the master key has certified, this one first. New ones get a notice. */
export async function fetchDevices(conn: Connection): Promise<Device[]> {
  const { ctx, relay, master, device, pace } = conn;
  const listed: Device[] = [];
  for (const info of (await relay.listDevices({})).devices) {
    const { deviceId, lastSyncAt } = info;
    await pace();
    const certified = deviceCertificate.verify(info.certificate, master.identity.signingKey);
    if (certified?.deviceId !== deviceId) continue;
    listed.push({
      deviceId,
      publicKey: certified.publicKey,
      name: openDeviceName(master, deviceId, info.sealedName),
      addedAt: Date.parse(info.addedAt),
      lastSyncAt: lastSyncAt === null ? null : Date.parse(lastSyncAt),
      isThisDevice: deviceId === device.deviceId,
    });
  }
  await ctx.db.write(async (tx) => {
    if (tx.identity.userId === master.userId) await noteNewDevices(tx, listed);
  });
  return listed.sort(
    (a, b) => Number(b.isThisDevice) - Number(a.isThisDevice) || a.addedAt - b.addedAt,
  );
}
