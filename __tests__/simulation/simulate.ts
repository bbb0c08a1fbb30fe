import { MINUTE, SECOND } from "@/utils/time";
import { ACCOUNTS, bringLeftBehind, signIn } from "./accounts";
import { checkScreens } from "./claims";
import { createDice } from "./dice";
import { MISHAPS } from "./mishaps";
import { MISUSE } from "./misuse";
import { judge } from "./oracle";
import { rest, withSeededRuntime } from "./runtime";
import { confirmNewcomers, invite, SHARING } from "./sharing";
import { createWorld } from "./world";
import { answerQuestions, newTracker, WRITING } from "./writing";

const LENGTHS = [20, 30, 45];
const ROUNDS_TO_REST = 12;
const ACTIONS = { ...WRITING, ...SHARING, ...ACCOUNTS, ...MISUSE, ...MISHAPS };
const ALWAYS = { log: 6, edit: 10, goOffline: 4, goOnline: 4, signIn: 2 };
/** Each story leaves out half of these, so that the rest meet often. */
const SOMETIMES = {
  addPhoto: 5,
  removePhoto: 2,
  delete: 4,
  undelete: 4,
  restoreReplaced: 3,
  dismissReplaced: 1,
  useTimer: 6,
  rename: 3,
  newTracker: 0.5,
  deleteTracker: 0.5,
  undeleteTracker: 2,
  answerQuestions: 3,
  invite: 6,
  revoke: 4,
  changeRole: 5,
  leave: 1,
  confirmNewcomers: 3,
  signOut: 1,
  joinWithLongLabel: 1,
  alternateAdmissions: 1,
  toggleBackground: 3,
  setClock: 4,
  restart: 2,
  crashSoon: 6,
  waitMinutes: 1,
  waitDays: 0.5,
  stayAway: 1.5,
};
/** A story has one of these sets. A relay restored to before an account's deletion has it again. */
const RESTORES = { backUp: 3, restoreRelay: 3, loseAccounts: 0.3, takeTrackerId: 1 };
const ACCOUNT_CHANGES = {
  replaceKeys: 4,
  deleteSyncedData: 2,
  signOutOther: 2,
  bringLeftBehind: 3,
  signIn: 8,
};

/** Mostly a shared tracker with everyone signed in. What is left out happens under fire. */
async function begin(world) {
  const { dice, devices, network } = world;
  const [owner] = devices;
  // In the background they do not each wake for every step of the others.
  for (const { engine } of devices) engine.setForeground(false);
  for (const device of devices) device.isWatched = dice.chance(0.2);
  await newTracker(world, owner);
  await WRITING.log(world, owner);
  for (const device of devices.filter((one) => one === owner || dice.chance(0.9))) {
    await signIn(world, device);
    await network.deliverAll();
  }
  for (const guest of devices.filter(({ name }) => /(bob|cat)1/.test(name) && dice.chance(0.85))) {
    await invite(world, owner, guest);
    await network.deliverAll();
  }
  for (const { engine } of devices) engine.setForeground(true);
  await network.deliverAll();
  await MISHAPS.backUp(world);
}

async function relaunchCrashed({ devices, say }) {
  for (const device of devices.filter(({ hasCrashed }) => hasCrashed)) {
    say(`${device.name} has crashed`);
    await device.launch();
  }
}

async function tellStory(world, changesAccounts) {
  const { dice, network } = world;
  const halfOf = (all) => Object.fromEntries(Object.entries(all).filter(() => dice.chance(0.5)));
  const weights = {
    ...ALWAYS,
    ...halfOf(SOMETIMES),
    ...(changesAccounts ? ACCOUNT_CHANGES : halfOf(RESTORES)),
  };
  const messagesPerStep = dice.pick([3, 8, 20]);
  network.lossRate = dice.pick([0, 0.03, 0.15]);
  for (let step = 0, steps = dice.pick(LENGTHS); step < steps; step++) {
    const [action, device] = [dice.weighted(weights), dice.pick(world.devices)];
    world.say(`${step} ${device.name} ${action}`);
    world.ledger.hasMisuse ||= action in MISUSE;
    await ACTIONS[action](world, device);
    await network.deliver(dice.below(messagesPerStep));
    await world.passTime(dice.pick([0, 1, 300, SECOND]));
    await relaunchCrashed(world);
    await rest();
    await checkScreens(world);
  }
}

/** Nothing more goes wrong. People come online and answer what they are asked, and time passes. */
async function comeToRest(world) {
  const { devices, network, relay } = world;
  network.lossRate = 0;
  for (const device of devices) {
    device.crashAfter(Infinity);
    device.setOnline(true);
    device.engine.setForeground(true);
  }
  await relaunchCrashed(world);
  const describe = async () =>
    JSON.stringify([
      await relay.store.find("trackers", {}),
      devices.map(({ engine }) => engine.getState().status),
    ]);
  for (let round = 0, before = null; round < ROUNDS_TO_REST; round++) {
    world.say(`round ${round}`);
    await network.deliverAll();
    for (const device of devices) {
      await signIn(world, device);
      await network.deliverAll();
      await bringLeftBehind(world, device);
      await answerQuestions(world, device);
      await confirmNewcomers(world, device);
      await network.deliverAll();
    }
    const now = await describe();
    // A held pull never runs out here, so it counts as overdue until the app's next round.
    const isWaiting =
      round < 3 && devices.some(({ engine }) => engine.getState().status !== "upToDate");
    if (now === before && !isWaiting) return;
    before = now;
    for (const device of devices) device.isWatched = true;
    await world.passTime(5 * MINUTE);
  }
  throw new Error("Sync never comes to rest");
}

/** Plays the story that a seed stands for, and rejects if a promise of sync was broken. */
export function simulate(seed, { trace, changesAccounts = seed % 3 === 0 } = {}) {
  const dice = createDice(`story ${seed}`);
  return withSeededRuntime(createDice(`keys ${seed}`), async () => {
    const world = await createWorld(dice, trace);
    try {
      await begin(world);
      await tellStory(world, changesAccounts);
      await comeToRest(world);
      if (world.surprise) throw world.surprise;
      await judge(world);
      return { fingerprint: world.fingerprint() };
    } finally {
      for (const device of world.devices) device.stop();
      world.network.loseAll();
      await rest();
    }
  });
}
