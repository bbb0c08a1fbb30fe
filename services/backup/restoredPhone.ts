// A phone's backup copies the database, and the device id in it, to a second phone.
import { forgetMissingPhotoFiles } from "@/db/backup/photos";
import { defineSetting } from "@/db/settings";
import { storedDeviceKey } from "@/services/accountStore";
import { type Context, identitySetting } from "@/services/context";

/** Kept out of backups, so a database that expects it and finds none came from another phone. */
const MARK = "device.mark";
const isMarkedSetting = defineSetting<true>("isDeviceMarked");

async function renewIfRestored(ctx: Context) {
  const isMarked = await ctx.db.read(isMarkedSetting.get);
  if (isMarked && (await ctx.secrets.get(MARK))) return;
  if (isMarked) {
    const identity = { ...ctx.identity, deviceId: ctx.newId() };
    const files = await ctx.files.list();
    await ctx.db.write(async (tx) => {
      await identitySetting.set(tx, identity);
      await forgetMissingPhotoFiles(tx, files);
    });
    Object.assign(ctx.identity, identity);
    // A session belongs to one device id. Without its key, the next sign-in registers the new one.
    await storedDeviceKey(ctx).delete();
  }
  await ctx.secrets.set(MARK, "here", { thisDeviceOnly: true });
  await ctx.db.write((tx) => isMarkedSetting.set(tx, true));
}

/**
 * Gives a restored phone an id of its own before it writes anything, and lets sync or a backup
 * file bring the photos that did not come along. A failure must not keep the data from opening.
 */
export const noticeRestoredPhone = (ctx: Context): Promise<void> =>
  renewIfRestored(ctx).catch(() => {});
