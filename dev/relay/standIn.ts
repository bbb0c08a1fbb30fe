import { bytesToHex, randomBytes } from "@noble/hashes/utils.js";
import { createMapStore } from "@/dev/relay/mapStore";
import { type ConnectRelay, relayClientFrom } from "@/protocol/client";
import { type RelayError, RelayUnreachable, refusal } from "@/protocol/errors";
import type { CallName } from "@/protocol/routes";
import { noAccess } from "@/relay/rules/access";
import type { Facilities, Policy } from "@/relay/rules/call";
import { dispatch, identify } from "@/relay/rules/dispatch";
import { cleanUp } from "@/relay/rules/erasure";
import { createWaiters } from "@/relay/rules/waiters";

interface StandInOptions extends Partial<Policy> {
  now?: () => number;
  /** Source of tokens and tags, for a seeded run. */
  random?: (bytes: number) => Uint8Array;
}

/** Set at any time; each holds until it is set back. */
interface Faults {
  delayMs: number;
  /** `unreachable` and an error stop a call; `lostReply` lets it take effect first. */
  fail: "unreachable" | "lostReply" | RelayError | null;
  /** Calls that name one of these trackers get 403. */
  forbidden: string[];
  /** Every invite and link code gets 410. */
  gone: boolean;
}

const CODE_CALLS: CallName[] = ["previewInvite", "acceptInvite", "fetchLink"];

/** As over a network, neither side may share an object with the other. */
function copyOf(message: object): object {
  if (!("bytes" in message)) return JSON.parse(JSON.stringify(message));
  const { bytes } = message;
  return {
    ...message,
    bytes: ArrayBuffer.isView(bytes) ? new Uint8Array(bytes as Uint8Array) : bytes,
  };
}

function withHangUp(
  signal: AbortSignal | undefined,
  call: (hangUp: Promise<void>) => Promise<object>,
) {
  let onAbort = () => {};
  const hangUp = new Promise<void>((resolve) => (onAbort = resolve));
  if (signal?.aborted) onAbort();
  signal?.addEventListener("abort", onAbort);
  return call(hangUp).finally(() => signal?.removeEventListener("abort", onAbort));
}

/** The real relay's rules over maps, with no network, for tests of the app. */
export function createStandIn(options: StandInOptions = {}) {
  const { now = Date.now, random = randomBytes, ...policy } = options;
  const faults: Faults = { delayMs: 0, fail: null, forbidden: [], gone: false };
  const waiters = createWaiters();
  const { store, backup, restore } = createMapStore(waiters.wake);
  const randomHex = (bytes: number) => bytesToHex(random(bytes));
  const facilities: Facilities = {
    store,
    waiters,
    now,
    randomHex,
    policy: { signUpCode: null, quotaBytes: Infinity, isOwnOrigin: () => true, ...policy },
  };

  async function applyFaults(name: CallName, input: object) {
    if (faults.delayMs > 0) await new Promise((go) => setTimeout(go, faults.delayMs));
    if (faults.fail === "unreachable") throw new RelayUnreachable();
    if (faults.fail instanceof Error) throw faults.fail;
    if (faults.gone && CODE_CALLS.includes(name)) throw refusal("gone");
    const named = faults.forbidden.filter((id) =>
      JSON.stringify({ ...input, bytes: 0 }).includes(id),
    );
    if (named.length > 0) throw noAccess(named);
  }

  const connect: ConnectRelay = (origin, token) =>
    relayClientFrom(origin, async (name, sent, signal) => {
      const input = copyOf(sent);
      await applyFaults(name, input);
      const caller = await identify(facilities, name, token);
      const output = await withHangUp(signal, (hangUp) =>
        dispatch(facilities, { name, caller, input, hangUp }),
      );
      if (signal?.aborted || faults.fail === "lostReply") throw new RelayUnreachable();
      return copyOf(output);
    });

  return {
    connect,
    faults,
    /** Whatever the relay holds, for a test to inspect or to tamper with. */
    store,
    backup,
    restore,
    cleanUp: () => cleanUp(store, now()),
    /** Ends the pulls that are waiting. */
    close: waiters.close,
  };
}
