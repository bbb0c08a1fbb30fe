// What people do with their accounts. Calls to the relay run on while the story continues, so a
// crash or a lost message can cut any of them off at any step.
import { RELAY_URL } from "@/__tests__/helpers/testWorld";
import { isRefusal } from "@/protocol/errors";
import { deleteSyncedData, replaceKeys } from "@/services/account/deletion";
import { createLinkCode, listDevices, signOutDevice } from "@/services/account/devices";
import { listLeftBehind } from "@/services/account/move";
import {
  beginSignIn,
  bringAlong,
  createAccount,
  joinWithLinkCode,
  joinWithRecoveryKey,
  signBackIn,
  signOut,
} from "@/services/account/signIn";
import { accountSetting, canSignBackIn } from "@/services/accountStore";
import { wordsOfSeed } from "@/services/crypto/recoveryWords";
import { watchDeletion } from "./claims";

/** A person does one thing at a time with their account, on whichever device. */
function oneAtATime(world, device, work) {
  const { busyPeople } = world;
  const { engine, person } = device;
  const earlier = busyPeople.get(person);
  if (earlier && earlier.device.engine === earlier.engine) return;
  const doing = { device, engine };
  busyPeople.set(person, doing);
  void world.attempt(work).then(() => {
    if (busyPeople.get(person) === doing) busyPeople.delete(person);
  });
}

async function enterAnew(world, device, account) {
  const { engine, person } = device;
  const { dice, ledger } = world;
  const options = { bringTrackers: dice.chance(0.6) };
  const newest = ledger.newestAccounts.get(person);
  const isGone = newest?.userId === account?.userId && account?.signedOut === "accountDeleted";
  device.hasTriedToRelink = !!account;
  const attempt = await beginSignIn(engine, { relayUrl: RELAY_URL, contact: person });
  if (!newest || isGone) return createAccount(engine, attempt, options);
  const helper = world.devices.find(
    (one) => one !== device && one.ctx.identity.userId === newest.userId,
  );
  if (helper && dice.chance(0.5)) {
    return joinWithLinkCode(engine, attempt, (await createLinkCode(helper.engine)).code, options);
  }
  await joinWithRecoveryKey(engine, attempt, wordsOfSeed(newest.seed).join(" "), options).catch(
    (error) => {
      if (!isRefusal(error, "unknown_account") || !newest.mayBeDeleted) throw error;
      return createAccount(engine, attempt, options);
    },
  );
}

/** Gets the device into the person's newest account, by whichever way is open to it. */
export async function signIn(world, device) {
  const { engine, person } = device;
  const account = await device.read(accountSetting.get);
  if (account && !account.signedOut) return;
  const newest = world.ledger.newestAccounts.get(person);
  const canReturn = account && canSignBackIn(account) && account.userId === newest.userId;
  oneAtATime(world, device, async () => {
    if (!canReturn) return enterAnew(world, device, account);
    await signBackIn(engine).catch((error) => {
      if (!isRefusal(error, "unknown_account")) throw error;
      if (newest.mayBeDeleted) return enterAnew(world, device, account);
      world.say(`  ${device.name} puts the account back`);
      return signBackIn(engine, { putsAccountBack: true });
    });
  });
}

export async function bringLeftBehind(world, device) {
  for (const { id } of await device.read(listLeftBehind)) {
    world.say(`  ${device.name} brings ${id}`);
    void world.attempt(() => bringAlong(device.engine, id));
  }
}

/** `act` resolves to whether its screen says that the account is gone. */
const endingAccount = (act) => (world, device) => {
  const newest = world.ledger.newestAccounts.get(device.person);
  if (!newest || newest.userId !== device.ctx.identity.userId) return;
  oneAtATime(world, device, async () => {
    newest.mayBeDeleted = true;
    const checkClaim = await watchDeletion(world, device);
    if (world.dice.chance(0.3)) device.crashAfter(1 + world.dice.below(25));
    await checkClaim({ isGone: await act(device.engine) });
  });
};

export const ACCOUNTS = {
  signIn,
  bringLeftBehind,
  signOut: (world, device) => void world.attempt(() => signOut(device.engine)),
  replaceKeys: endingAccount(async (engine) => (await replaceKeys(engine)).isOldAccountDeleted),
  deleteSyncedData: endingAccount((engine) => deleteSyncedData(engine).then(() => true)),
  signOutOther: (world, device) =>
    oneAtATime(world, device, async () => {
      const other = (await listDevices(device.engine)).find(({ isThisDevice }) => !isThisDevice);
      if (other) await signOutDevice(device.engine, other.deviceId);
    }),
};
