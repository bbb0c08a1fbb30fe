import { type RelayClient, relayClientFrom } from "@/protocol/client";
import { RelayError, retryLater } from "@/protocol/errors";
import type { CallName } from "@/protocol/routes";
import { MINUTE, SECOND } from "@/utils/time";

const LONGEST_WAIT = 5 * MINUTE;

/** How long a relay that is busy has asked this device to wait, or 0. */
export const waitAskedBy = (error: unknown): number =>
  error instanceof RelayError ? Math.min((error.retryAfterSeconds ?? 0) * SECOND, LONGEST_WAIT) : 0;

export const call = (relay: RelayClient, name: CallName, input: object, signal?: AbortSignal) =>
  relay[name](input as never, signal);

/** For the calls that bring no signal of their own. */
export const abortedBy = (signal: AbortSignal, relay: RelayClient): RelayClient =>
  relayClientFrom(relay.origin, (name, input, own) => call(relay, name, input, own ?? signal));

/**
 * Once the relay has given a time to retry, this client refuses that kind of call itself until the
 * time is up, whoever asks. Other kinds still go, since a relay turns photos away before records.
 */
export function obeyingBusy(relay: RelayClient, now: () => number): RelayClient {
  const waits = new Map<CallName, { from: number; until: number }>();
  return relayClientFrom(relay.origin, async (name, input, signal) => {
    const wait = waits.get(name);
    // `from` ends the wait if the clock is set back.
    if (wait && now() >= wait.from && now() < wait.until) {
      throw retryLater("busy", Math.ceil((wait.until - now()) / SECOND));
    }
    return call(relay, name, input, signal).catch((error: unknown) => {
      const asked = waitAskedBy(error);
      if (asked > 0) waits.set(name, { from: now(), until: now() + asked });
      throw error;
    });
  });
}
