import { edit, jot, newPhoto, photosOn } from "@/__tests__/helpers/syncScenes";
import { templateTracker } from "@/__tests__/helpers/testContext";
import { notesOn, testWorld } from "@/__tests__/helpers/testWorld";
import { listTrackers } from "@/db/trackers";
import { replaceKeys } from "@/services/account/deletion";
import { recoveryWords } from "@/services/account/recovery";
import { readRecoveryKey } from "@/services/account/recoveryKey";
import { createAccount, joinWithRecoveryKey } from "@/services/account/signIn";
import { noticeRestoredPhone } from "@/services/backup/restoredPhone";
import { wordsOfSeed } from "@/services/crypto/recoveryWords";
import { backUp, filesIn, restore, writeWordsDown } from "./support";

const trackersOn = ({ ctx }) => ctx.db.read(listTrackers);

async function withPhotoEntry(device) {
  const baby = await templateTracker(device.ctx, "baby");
  const entry = await jot(device, baby, "first", { photos: [await newPhoto(device, "jpeg")] });
  return { baby, entry };
}

test("an account that is created later uses the same words, and does not ask for them again", async () => {
  const world = testWorld();
  const phone = await world.device();
  const seed = await writeWordsDown(phone.ctx);
  await createAccount(phone.engine, await world.signIn(phone));
  expect(await readRecoveryKey(phone.ctx)).toMatchObject({
    seed,
    hasAccount: true,
    isConfirmed: true,
  });
  expect(await recoveryWords(phone.ctx)).toBeNull();

  const next = await world.device();
  await joinWithRecoveryKey(next.engine, await world.signIn(next), wordsOfSeed(seed).join(" "));
  expect(next.userId).toBe(phone.userId);
});

test("after joining another account, backups use that account's words", async () => {
  const world = testWorld();
  const [ann, phone] = [await world.person("ann"), await world.device()];
  const earlier = await backUp(phone.ctx);
  await world.link(ann, phone);
  expect((await backUp(phone.ctx)).seed).toEqual((await readRecoveryKey(ann.ctx)).seed);
  expect(await phone.ctx.secrets.get(`seed.${earlier.userId}`)).toBeNull();
});

test("the file holds no token and no key", async () => {
  const world = testWorld();
  const ann = await world.person("ann");
  await withPhotoEntry(ann);
  await ann.sync();
  const text = Buffer.concat(Object.values(await filesIn(await backUp(ann.ctx)))).toString();
  const { items } = ann.ctx.secrets;
  const secrets = [...items.values(), JSON.parse(items.get("token")).token, "ann@example.com"];
  expect(items.size).toBeGreaterThanOrEqual(5);
  expect(text).toContain("first");
  expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
});

test("a restore and then a sign-in doubles nothing, and what the relay lacked is sent", async () => {
  const world = testWorld();
  const lost = await world.person("ann");
  const { baby, entry } = await withPhotoEntry(lost);
  const tablet = await world.link(lost);
  await world.sync(lost, tablet);
  const unsent = await jot(lost, baby, "unsent", { photos: [await newPhoto(lost, "unsent jpeg")] });
  const backup = await backUp(lost.ctx);
  await edit(tablet, entry, { note: "edited since" });
  await tablet.sync();

  const next = await world.device();
  await restore(next.ctx, backup);
  // The words may have been replaced since, so only signing in makes them this device's.
  expect(await readRecoveryKey(next.ctx)).toBeNull();
  await joinWithRecoveryKey(
    next.engine,
    await world.signIn(next),
    wordsOfSeed(backup.seed).join(" "),
  );
  await world.sync(next, tablet);
  for (const device of [next, tablet]) {
    expect(await trackersOn(device)).toHaveLength(1);
    expect(await notesOn(device, baby.id)).toEqual(["edited since", "unsent"]);
    expect(await photosOn(device, unsent)).toEqual(["unsent jpeg"]);
  }
  expect(next.engine.getState()).toMatchObject({ queued: 0, photosToSend: 0 });
});

test("a backup from before Replace my keys needs the old words, and doubles nothing", async () => {
  const world = testWorld();
  const ann = await world.person("ann");
  await withPhotoEntry(ann);
  await ann.sync();
  const backup = await backUp(ann.ctx);
  await replaceKeys(ann.engine);
  const { seed } = await readRecoveryKey(ann.ctx);
  await expect(restore(ann.ctx, { ...backup, seed })).rejects.toMatchObject({ code: "wrongWords" });
  expect(Object.values(await restore(ann.ctx, backup))).toEqual([0, 0, 0, 0, 0]);
  expect((await readRecoveryKey(ann.ctx)).seed).toEqual(seed);
});

describe("a tracker that someone else shared", () => {
  async function scene(role) {
    const world = testWorld();
    const [ann, bob] = [await world.person("ann"), await world.person("bob")];
    const made = await withPhotoEntry(ann);
    await ann.sync();
    await world.share(ann, made.baby.id, bob, role);
    return { world, ann, bob, ...made };
  }

  test("comes back once, as a private copy that its owner never hears of", async () => {
    const { world, ann, bob, baby, entry } = await scene("viewer");
    const backup = await backUp(bob.ctx);
    const other = await world.person("cleo");
    await restore(other.ctx, backup);
    await restore(other.ctx, backup);
    const [copy, ...more] = await trackersOn(other);
    expect([copy.id === baby.id, copy.role, copy.shared, more]).toEqual([
      false,
      "owner",
      false,
      [],
    ]);
    expect(await photosOn(other, { ...entry, trackerId: copy.id })).toEqual(["jpeg"]);
    await jot(other, copy, "private");
    await world.sync(other, ann);
    expect(await notesOn(ann, baby.id)).toEqual(["first"]);
  });

  test("is merged for someone who is still an editor, and reaches the others", async () => {
    const { world, ann, bob, baby } = await scene("editor");
    const next = await world.link(bob);
    await next.sync();
    await jot(bob, baby, "unsent");
    expect(await restore(next.ctx, await backUp(bob.ctx))).toMatchObject({ tracker: 0, entry: 1 });
    await world.sync(next, ann);
    expect(await notesOn(ann, baby.id)).toEqual(["first", "unsent"]);
  });

  test("is left alone for a viewer", async () => {
    const { bob } = await scene("viewer");
    expect(Object.values(await restore(bob.ctx, await backUp(bob.ctx)))).toEqual([0, 0, 0, 0, 0]);
  });
});

test("a phone that is restored from another's backup is a new device, and fetches its photos", async () => {
  const world = testWorld();
  const phone = await world.person("ann");
  const { entry } = await withPhotoEntry(phone);
  await phone.sync();
  const { deviceId } = phone.ctx.identity;
  await noticeRestoredPhone(phone.ctx);
  await noticeRestoredPhone(phone.ctx);
  expect(phone.ctx.identity.deviceId).toBe(deviceId);

  // Android's cloud backup brings the database, and the words bring the seed and the photo key.
  const { secrets, files } = phone.ctx;
  const words = wordsOfSeed((await readRecoveryKey(phone.ctx)).seed).join(" ");
  for (const name of await secrets.list())
    if (!/^(seed|photos)/.test(name)) await secrets.delete(name);
  files.items.clear();
  await phone.restart();
  await noticeRestoredPhone(phone.ctx);
  expect(phone.ctx.identity.deviceId).not.toBe(deviceId);
  await joinWithRecoveryKey(phone.engine, await world.signIn(phone), words);
  await phone.sync();
  expect(await photosOn(phone, entry)).toEqual(["jpeg"]);
});
