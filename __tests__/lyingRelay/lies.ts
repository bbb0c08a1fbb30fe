// The ways in which the tests make the stand-in relay lie to one device.
import { keysHeldBy, storedOnRelay } from "@/__tests__/helpers/syncScenes";
import { listEntries } from "@/db/entries";
import { listTrackers } from "@/db/trackers";
import { isReplacedCopy } from "@/relay/rules/replaced";
import { readSharing } from "@/services/sharing/members";

/** From now on the device gets what `change` makes of each true answer to that call. */
export function falsify(device, callName, change) {
  device.intercept = async (name, input, forward) =>
    name === callName ? change(await forward(), input) : forward();
}

/** Syncs with these parts added to the first page. Returns with the relay honest again. */
export async function syncWith(device, parts) {
  falsify(device, "pull", (page) => {
    device.intercept = null;
    const added = Object.entries(parts).map(([name, more]) => [name, [...page[name], ...more]]);
    return { ...page, ...Object.fromEntries(added) };
  });
  await device.sync();
}

export async function recordOf(world, { trackerId, id }, kind = "entry") {
  const stored = await storedOnRelay(world, "records", trackerId);
  const { key, seq, size, expiresAt, writerId, ...record } = stored.find(
    (one) => one.recordId === id && one.kind === kind && !isReplacedCopy(one),
  );
  return record;
}

/** What the relay would truly tell this device about a tracker. */
export async function accessOf({ engine }, trackerId) {
  const { devices, ...access } = await engine.ask(({ relay }) => relay.getTracker({ trackerId }));
  return access;
}

export const masterOf = ({ engine }) => engine.ask(async ({ master }) => master);

export const newestKeyOf = async (device, trackerId) => (await keysHeldBy(device, trackerId))[0];

/** All that the user can see of their trackers, and every secret that the device holds. */
export async function stateOf({ ctx }) {
  const trackers = [];
  for (const tracker of await ctx.db.read(listTrackers)) {
    const entries = await ctx.db.read((session) => listEntries(session, tracker));
    const { members } = await ctx.db.read((session) => readSharing(session, tracker.id));
    trackers.push({
      ...(({ id, name, role, keyId }) => ({ id, name, role, keyId }))(tracker),
      fields: tracker.fields.map(({ label }) => label),
      entries: entries.map(({ id, note, values, version }) => ({ id, note, values, version })),
      members,
    });
  }
  return { trackers, secrets: Object.fromEntries(ctx.secrets.items) };
}

/** Collects the inputs of a device's calls of one name, on top of any lie that is in place. */
export function overhear(device, callName) {
  const heard = [];
  const { intercept } = device;
  device.intercept = (name, input, forward) => {
    if (name === callName) heard.push(input);
    return intercept ? intercept(name, input, forward) : forward();
  };
  return heard;
}
