import {
  cutAt,
  jot,
  newPhoto,
  photosOn,
  sharedBaby,
  storedOnRelay,
  twoDevices,
} from "@/__tests__/helpers/syncScenes";
import { loadTracker, templateTracker } from "@/__tests__/helpers/testContext";
import { entriesOn, notesOn, testWorld } from "@/__tests__/helpers/testWorld";
import { listNotices } from "@/db/sync/notices";
import { listTrackers } from "@/db/trackers";
import { RelayError } from "@/protocol/errors";
import { readRelayAddress } from "@/services/account/address";
import { deleteSyncedData, replaceKeys } from "@/services/account/deletion";
import { createLinkCode, listDevices } from "@/services/account/devices";
import { listLeftBehind } from "@/services/account/move";
import {
  confirmRecoveryWords,
  positionsToConfirm,
  recoveryWords,
  setRecoveryKey,
} from "@/services/account/recovery";
import {
  bringAlong,
  createAccount,
  joinWithLinkCode,
  joinWithRecoveryKey,
  signBackIn,
  signOut,
} from "@/services/account/signIn";
import { accountSetting } from "@/services/accountStore";
import { wordsOfSeed } from "@/services/crypto/recoveryWords";
import { syncProblemOf } from "@/services/sync/engine/errors";
import { listReplacedVersions } from "@/services/versions/conflicts";
import { MINUTE } from "@/utils/time";

const problem = (promise) => promise.then(() => null, syncProblemOf);
const accountOn = ({ ctx }) => ctx.db.read(accountSetting.get);
const trackersOn = ({ ctx }) => ctx.db.read(listTrackers);

test("the recovery key brings back everything, with no other device online", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const car = await templateTracker(bob.ctx, "car");
  const entry = await jot(owner, baby, "bath", { photos: [await newPhoto(owner, "splash")] });
  await world.sync(owner, bob);
  const words = await recoveryWords(bob.ctx);

  const phone = await world.device();
  const attempt = await world.signIn(phone);
  const mistyped = words.with(4, "zzzz").join(" ");
  expect(await problem(joinWithRecoveryKey(phone.engine, attempt, mistyped))).toMatchObject({
    code: "unknownWord",
    params: { position: 5 },
  });
  const nobodys = wordsOfSeed(new Uint8Array(32)).join(" ");
  expect(await problem(joinWithRecoveryKey(phone.engine, attempt, nobodys))).toEqual({
    code: "unknownAccount",
  });
  await joinWithRecoveryKey(phone.engine, attempt, words.join(" "));
  await phone.sync();
  expect((await trackersOn(phone)).map(({ id }) => id).sort()).toEqual([baby.id, car.id].sort());
  expect([await photosOn(phone, entry), await recoveryWords(phone.ctx)]).toEqual([
    ["splash"],
    null,
  ]);
});

test("the words can be shown until they are confirmed", async () => {
  const { ctx } = await testWorld().person();
  const words = await recoveryWords(ctx);
  const positions = positionsToConfirm();
  const answers = Object.fromEntries(
    positions.map((at) => [at, ` ${words[at - 1].toUpperCase()}`]),
  );
  expect(await problem(confirmRecoveryWords(ctx, { ...answers, [positions[1]]: "nope" }))).toEqual({
    code: "wrongWord",
    params: { position: positions[1] },
  });
  expect(await recoveryWords(ctx)).toEqual(words);
  await confirmRecoveryWords(ctx, answers);
  expect(await recoveryWords(ctx)).toBeNull();
});

test("a link code works once, for ten minutes", async () => {
  const world = testWorld();
  const [first, second, third] = [await world.person(), await world.device(), await world.device()];
  const link = async (device, code) =>
    problem(joinWithLinkCode(device.engine, await world.signIn(device), code));
  const expired = await createLinkCode(first.engine);
  world.clock.advance(11 * MINUTE);
  expect(await link(second, expired.code)).toMatchObject({ code: "linkInvalid" });
  const { code } = await createLinkCode(first.engine);
  expect([await link(second, code), second.userId]).toEqual([null, first.userId]);
  expect(await link(third, code)).toMatchObject({ code: "linkInvalid" });
});

test("a refused sign-in changes nothing, and an account cut off as it is made is made once", async () => {
  const world = testWorld();
  const phone = await world.device();
  world.relay.faults.fail = new RelayError(401, "unexpected");
  expect(await problem(world.signIn(phone))).toEqual({ code: "signInRefused" });
  world.relay.faults.fail = null;
  cutAt(phone, "registerDevice", "after");
  expect(await problem(createAccount(phone.engine, await world.signIn(phone)))).toEqual({
    code: "offline",
  });
  expect([await accountOn(phone), phone.engine.getState().status]).toEqual([undefined, "off"]);
  phone.intercept = null;
  await phone.restart();
  await createAccount(phone.engine, await world.signIn(phone));
  expect(await world.relay.store.find("accounts", {})).toHaveLength(1);
});

test("signed out, a device keeps its data and can sign back in", async () => {
  const { world, a, b, baby } = await twoDevices();
  await signOut(b.engine);
  await jot(b, baby, "while out");
  await b.sync();
  expect([(await accountOn(b)).signedOut, b.engine.getState().status]).toEqual(["here", "off"]);
  expect(await listDevices(a.engine)).toHaveLength(1);
  await signBackIn(b.engine);
  await world.sync(b, a);
  expect(await notesOn(a, baby.id)).toEqual(["while out"]);
});

test("a sign-in that has run out on the link screen is renewed, for the words and for a code", async () => {
  const world = testWorld();
  const [first, second, third] = [await world.person(), await world.device(), await world.device()];
  const attempts = [await world.signIn(second), await world.signIn(third)];
  world.clock.advance(61 * MINUTE);
  await joinWithRecoveryKey(second.engine, attempts[0], (await recoveryWords(first.ctx)).join(" "));
  await joinWithLinkCode(third.engine, attempts[1], (await createLinkCode(first.engine)).code);
  expect([second.userId, third.userId]).toEqual([first.userId, first.userId]);
});

test("words that were made before any account become the account's", async () => {
  const world = testWorld();
  const phone = await world.device();
  await setRecoveryKey(phone.ctx);
  const words = await recoveryWords(phone.ctx);
  await createAccount(phone.engine, await world.signIn(phone));
  expect(await recoveryWords(phone.ctx)).toEqual(words);
  await replaceKeys(phone.engine);
  expect(await recoveryWords(phone.ctx)).toHaveLength(24);
  expect(await recoveryWords(phone.ctx)).not.toEqual(words);
});

test("a phone restored from a backup becomes a device of its own", async () => {
  const { a } = await twoDevices();
  const { deviceId } = a.ctx.identity;
  for (const name of ["deviceKey", "token"]) a.ctx.secrets.items.delete(name);
  await a.restart();
  await a.sync();
  expect(await accountOn(a)).toMatchObject({ signedOut: "tokenLost", isEndSeen: false });
  await signBackIn(a.engine);
  expect(a.ctx.identity.deviceId).not.toBe(deviceId);
});

test("trackers that are not brought to another account are never sent to it, until they are", async () => {
  const { world, a, baby } = await twoDevices();
  const unsynced = await templateTracker(a.ctx, "car");
  await jot(a, baby, "private");
  const other = await world.person("work");
  await world.link(other, a, { bringTrackers: false });
  await world.sync(a, other);
  expect([await trackersOn(other), a.engine.getState().status]).toEqual([[], "upToDate"]);
  expect((await a.ctx.db.read(listLeftBehind)).map(({ id }) => id)).toEqual([baby.id, unsynced.id]);

  await bringAlong(a.engine, baby.id);
  await world.sync(a, other);
  const [brought] = await trackersOn(other);
  expect([brought.id === baby.id, await notesOn(other, brought.id)]).toEqual([false, ["private"]]);
});

test("Replace my keys moves everything, shuts the thief out and names whom to invite again", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const [stolen, tablet] = [await world.link(owner), await world.link(owner)];
  const bobsCar = await templateTracker(bob.ctx, "car");
  await world.share(bob, bobsCar.id, owner);
  const entry = await jot(bob, baby, "bath", { photos: [await newPhoto(bob, "splash")] });
  await world.sync(bob, tablet);
  const [oldWords, oldUserId] = [await recoveryWords(owner.ctx), owner.userId];

  await replaceKeys(owner.engine);
  await owner.restart();
  await world.sync(owner, bob);
  expect(await recoveryWords(owner.ctx)).not.toEqual(oldWords);
  expect(await problem(stolen.sync())).toEqual({ code: "accountDeleted" });
  expect(await problem(signBackIn(stolen.engine))).toEqual({ code: "unknownAccount" });
  expect(await storedOnRelay(world, "records", baby.id)).toEqual([]);
  expect([...owner.ctx.secrets.items.keys()].join()).not.toMatch(
    new RegExp(`${oldUserId}|${baby.id}`),
  );
  expect(await owner.ctx.db.read(listNotices)).toMatchObject([
    { kind: "inviteAgain", people: ["Bob", "Cat"] },
    { kind: "leftBehind", trackerName: "Car" },
  ]);
  expect(await loadTracker(bob.ctx, bobsCar.id)).toMatchObject({ shared: false });

  // The owner's other device brings the same tracker along, and the two become one.
  await jot(tablet, baby, "unsent");
  await world.link(owner, tablet, { bringTrackers: true });
  const fresh = await world.link(owner);
  await world.sync(tablet, fresh);
  const [moved, ...others] = await trackersOn(fresh);
  expect([others, await notesOn(fresh, moved.id)]).toEqual([[], ["bath", "unsent"]]);
  expect(await photosOn(fresh, { ...entry, trackerId: moved.id })).toEqual(["splash"]);
  expect(await tablet.ctx.db.read(listReplacedVersions)).toEqual([]);
});

test("Delete synced data needs the relay's answer, and takes nothing from any device", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const tablet = await world.link(bob);
  const car = await templateTracker(bob.ctx, "car");
  await jot(bob, baby, "stays with the owner");
  await world.sync(bob, tablet);
  cutAt(bob, "deleteAccount", "after");
  expect(await problem(deleteSyncedData(bob.engine))).toEqual({ code: "offline" });
  bob.intercept = null;
  await deleteSyncedData(bob.engine);

  await tablet.sync().catch(() => {});
  await owner.sync();
  expect(await storedOnRelay(world, "records", car.id)).toEqual([]);
  expect([(await accountOn(tablet)).signedOut, (await trackersOn(tablet)).length]).toEqual([
    "accountDeleted",
    2,
  ]);
  expect(await entriesOn(owner, baby.id)).toMatchObject([
    { note: "stays with the owner", keyGeneration: 2 },
  ]);
});

test.each([
  [" Relay.Example.org/ ", "https://relay.example.org"],
  ["https://relay.example.org:443/account?x", "https://relay.example.org"],
  ["http://localhost:8080", "http://localhost:8080"],
  ["http://192.168.1.4:8080/", "http://192.168.1.4:8080"],
  ["http://relay.example.org", "insecureAddress"],
  ["http://10.0.0.1.example.org", "insecureAddress"],
  ["https://mine.example@theirs.example", "badAddress"],
  ["ftp://relay.example.org", "badAddress"],
  ["my relay", "badAddress"],
  ["", "badAddress"],
])("the address %j gives %s", async (typed, expected) => {
  expect(await (async () => readRelayAddress(typed))().catch(({ code }) => code)).toBe(expected);
});
