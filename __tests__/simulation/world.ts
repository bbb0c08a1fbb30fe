import { createHash } from "node:crypto";
import { testClock } from "@/__tests__/helpers/testContext";
import { listTrackers } from "@/db/trackers";
import { createStandIn } from "@/dev/relay/standIn";
import { RelayError, RelayUnreachable } from "@/protocol/errors";
import { storedSeed } from "@/services/accountStore";
import { Refusal } from "@/services/errors";
import { SyncError } from "@/services/sync/engine/errors";
import { Crash, createDevice } from "./device";
import { createLedger, recordKey } from "./ledger";
import { createNetwork } from "./network";
import { rest } from "./runtime";

const EXPECTED = [Crash, Refusal, RelayError, RelayUnreachable, SyncError];
const CASTS = [
  ["ann1", "ann2", "bob1"],
  ["ann1", "bob1", "bob2"],
  ["ann1", "bob1", "cat1"],
  ["ann1", "ann2", "bob1", "cat1"],
  ["ann1", "ann2", "bob1", "bob2", "cat1"],
];

const versionOf = ({ trackerId, kind, recordId, updatedAt }) =>
  `${recordKey(trackerId, kind, recordId)}@${Date.parse(updatedAt)}`;

/** Two or three people's devices, the relay's real rules and the network between them. */
export async function createWorld(dice, trace) {
  const clock = testClock();
  const ledger = createLedger();
  const relay = createStandIn({ now: clock.now, random: dice.bytes });
  const traffic = createHash("sha256");
  const emptyBackup = await relay.backup();
  let texts = 0;

  function onAnswer({ device, name, input }, { output, error }) {
    traffic.update(device.name + name + (input.records?.[0].nonce ?? ""));
    trace?.(`    ${device.name} ${name}`, input, error ? `${error.code ?? error}` : output);
    if (error && !EXPECTED.some((kind) => error instanceof kind)) world.surprise ??= error;
    if (name === "acceptInvite" && output) {
      ledger.stamp(ledger.joinedAt, device.person, output.tracker.trackerId);
    }
    for (const record of name === "push" && output ? input.records : []) {
      const isRefused = output.refused.some(({ recordId }) => recordId === record.recordId);
      if (!isRefused) ledger.stored.add(versionOf(record));
    }
  }

  /** People write down the words of each new account. */
  async function noteAccount({ ctx, person, secrets }) {
    const { userId } = ctx.identity;
    if (!userId || ledger.people.has(userId)) return;
    ledger.people.set(userId, person);
    const seed = await storedSeed({ secrets }, userId).get();
    ledger.newestAccounts.set(person, { userId, seed });
  }

  const world = {
    dice,
    clock,
    ledger,
    relay,
    network: createNetwork(dice, { onAnswer, onRest: () => world.lookAround() }),
    devices: [],
    busyPeople: new Map(),
    /** Some stories can go back to a relay that holds nothing. */
    backups: dice.chance(0.5) ? [emptyBackup] : [],
    emptyBackup,
    /** The first error that no screen would know how to word. */
    surprise: null,
    say: (line) => trace?.(line),
    newText: () => `t${++texts}`,
    fingerprint: () => traffic.copy().digest("hex"),

    /** A user's action. Resolves to undefined if it was refused or cut off. */
    attempt: (work) =>
      work().catch((error) => {
        world.say(`  failed: ${error.code ?? error.message}`);
        if (!EXPECTED.some((kind) => error instanceof kind)) world.surprise ??= error;
      }),

    async passTime(milliseconds) {
      clock.advance(milliseconds);
      for (const device of world.devices) device.fireDueTimers();
      await rest();
    },

    /** Notes who has lost a tracker, or the right to write in it, since the last look. */
    async lookAround() {
      for (const device of world.devices) {
        await noteAccount(device);
        if (!device.hasChangedTrackers) continue;
        device.hasChangedTrackers = false;
        const before = device.roles ?? new Map();
        const rows = await device.read(({ query }) =>
          query("select id, role, color, name from trackers", []),
        );
        for (const [id, , color, name] of rows) if (name) ledger.colors.set(id, color);
        device.roles = new Map(rows);
        for (const [trackerId, role] of before) {
          const now = device.roles.get(trackerId);
          if (!now) ledger.stamp(ledger.lostAt, device.name, trackerId);
          else if (role !== now && now === "viewer") {
            ledger.stamp(ledger.silencedAt, device.name, trackerId);
          }
        }
      }
    },

    trackersOn: (device) => device.read(listTrackers),
  };
  for (const name of dice.pick(CASTS)) {
    world.devices.push(await createDevice(world, name.slice(0, -1), name));
  }
  return world;
}
