// What happens to devices and to the relay.
import { signOut } from "@/services/account/signIn";
import { DAY, HOUR, MINUTE } from "@/utils/time";

const CLOCK_ERRORS = [
  0,
  0,
  MINUTE,
  -MINUTE,
  3 * HOUR,
  -3 * HOUR,
  2 * DAY,
  -2 * DAY,
  400 * DAY,
  -400 * DAY,
];

/** No request or reply is under way for that long. */
async function wait(world, milliseconds) {
  world.network.loseAll();
  world.clock.advance(milliseconds);
  await world.relay.cleanUp();
  await world.passTime(0);
}

export const MISHAPS = {
  goOffline: (_world, device) => device.setOnline(false),
  goOnline: (world) => world.dice.pick(world.devices.filter((d) => !d.isOnline))?.setOnline(true),
  toggleBackground: ({ dice }, device) => device.engine.setForeground(dice.chance(0.4)),
  setClock(world, device) {
    device.clockError = world.dice.pick(CLOCK_ERRORS);
    world.say(`  off by ${device.clockError}`);
    if (Math.abs(device.clockError) > 90 * DAY) world.ledger.mayForgetDeletions = true;
  },
  restart: (_world, device) => device.launch(),
  crashSoon: ({ dice }, device) => device.crashAfter(1 + dice.below(8)),
  waitMinutes: (world) => wait(world, 6 * MINUTE),
  waitDays: (world) => wait(world, 3 * DAY),
  async stayAway(world, device) {
    world.ledger.mayForgetDeletions = true;
    device.setOnline(false);
    await wait(world, 91 * DAY);
  },

  /** The relay starts again from nothing while this device is signed out. */
  async loseAccounts(world, device) {
    void world.attempt(() => signOut(device.engine));
    await world.network.deliver(world.dice.below(8));
    for (const one of world.devices) one.cutConnections();
    await world.relay.restore(world.emptyBackup);
  },

  async backUp({ relay, backups }) {
    backups.push(await relay.backup());
  },
  async restoreRelay(world) {
    const { relay, dice, backups } = world;
    const index = dice.chance(0.8) ? backups.length - 1 : dice.below(backups.length);
    world.say(`  to backup ${index}`);
    if (dice.chance(0.7)) for (const device of world.devices) device.cutConnections();
    await relay.restore(backups[index]);
  },
};
