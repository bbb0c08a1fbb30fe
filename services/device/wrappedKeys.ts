// The database and photo keys, sealed under the recovery key in a file beside the database. A
// phone's backup carries that file, and usually not the secure store.
import { dequal } from "dequal";
import { File } from "expo-file-system";
import * as v from "valibot";
import type { RecoveryKey } from "@/services/account/recoveryKey";
import { storedSeed } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { bindingOf, deriveKey, openValue, sealValue } from "@/services/crypto/cipher";
import { databaseFolder } from "@/services/device/files";
import { secrets } from "@/services/device/secrets";
import { ensurePhotoKey, PHOTO_KEY } from "@/services/photos/photoFiles";
import { createQueue } from "@/utils/queue";

export const DATABASE_KEY = "database.key";

const FileSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ wrappedAt: v.number(), sealed: v.string() }),
);
const KeysSchema = v.object({ userId: v.string(), database: v.string(), photos: v.string() });

const file = () => new File(databaseFolder(), "keys.json");
const wrappingKey = (seed: Uint8Array) => deriveKey(seed, "wrapped-keys");
const binding = () => bindingOf("wrapped-keys");
const inTurn = createQueue();

/** Null if there is no such file, or its writing was cut short. */
export async function readWrappedKeys() {
  const read = v.safeParse(FileSchema, file().exists && (await file().text()));
  return read.success ? read.output : null;
}

/** Does nothing if the keys are wrapped under these words already. Returns since when they are. */
export const wrapKeys = (ctx: Context, { userId, seed }: RecoveryKey): Promise<number | null> =>
  inTurn(async () => {
    await ensurePhotoKey(ctx);
    const [database, photos] = await Promise.all([DATABASE_KEY, PHOTO_KEY].map(secrets.get));
    const keys = v.parse(KeysSchema, { userId, database, photos });
    const stored = await readWrappedKeys();
    if (stored && dequal(openValue(wrappingKey(seed), stored.sealed, binding()), keys)) {
      return stored.wrappedAt;
    }
    const wrappedAt = ctx.now();
    file().create({ overwrite: true });
    file().write(
      JSON.stringify({ wrappedAt, sealed: sealValue(wrappingKey(seed), keys, binding()) }),
    );
    return wrappedAt;
  });

/** Puts the keys back in the secure store. False if they are wrapped under other words. */
export async function unwrapKeys(seed: Uint8Array): Promise<boolean> {
  const stored = await readWrappedKeys();
  const keys = stored && openValue(wrappingKey(seed), stored.sealed, binding());
  if (!v.is(KeysSchema, keys)) return false;
  await storedSeed({ secrets }, keys.userId).set(seed);
  await secrets.set(PHOTO_KEY, keys.photos);
  await secrets.set(DATABASE_KEY, keys.database);
  return true;
}
