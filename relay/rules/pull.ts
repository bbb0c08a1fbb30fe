import type { PullPage, TrackerCursor } from "@/protocol/records";
import type { CallInput } from "@/protocol/routes";
import type { DeviceCall, Rule } from "./call";
import { byTracker, findHeldTrackers, isCaughtUp, pageOfAddition, readPage } from "./pages";
import { findCaller, noteSync } from "./sessions";

const readSnapshot = (call: DeviceCall, input: CallInput<"pull">) =>
  call.store.read(async (reader) =>
    readPage(reader, call, input, await findHeldTrackers(reader, call.userId)),
  );

/** A device that waits is mostly caught up. Its page then has no records, and needs no snapshot. */
async function readBeforeWaiting(call: DeviceCall, input: CallInput<"pull">) {
  const cursors = byTracker(input.since);
  const held = await findHeldTrackers(call.store, call.userId);
  const hasEverything =
    held.length === cursors.size &&
    held.every((tracker) => isCaughtUp(tracker, cursors.get(tracker.trackerId)));
  return hasEverything ? readPage(call.store, call, input, held) : readSnapshot(call, input);
}

function hasNews(page: PullPage, since: TrackerCursor[]) {
  const unknown = new Set(page.unknown);
  const isNewlyLost = (at: TrackerCursor) =>
    unknown.has(at.trackerId) && (at.revision ?? at.pulled ?? at.written) !== null;
  return page.more || page.cursor.length > 0 || since.some(isNewlyLost);
}

export const pull: Rule<"pull"> = async (call, input) => {
  // Only a label on the device list: a full disk must not stop anyone from reading.
  await noteSync(call).catch(() => undefined);
  if (!input.wait) return readSnapshot(call, input);

  const watch = call.waiters.watch(call.userId, input.wait * 1000, call.hangUp);
  try {
    let page = await readBeforeWaiting(call, input);
    while (!hasNews(page, input.since)) {
      const wakeUp = await watch.next();
      if (!wakeUp) break;
      const added = wakeUp.addition && pageOfAddition(wakeUp.addition, call, input, page.unknown);
      // Another process may have signed the device out, and its notice may be late or lost.
      await findCaller(call, call.tokenHash);
      page = added ?? (await readSnapshot(call, input));
    }
    return page;
  } finally {
    watch.stop();
  }
};
