import { retryLater } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import type { Addition, WakeListener } from "@/relay/store/store";

const WAITS_PER_ACCOUNT = 2 * RELAY_LIMITS.devicesPerAccount;

export type Waiters = ReturnType<typeof createWaiters>;

/** The pulls that this process is holding open. */
export function createWaiters() {
  const byUser = new Map<string, Set<(isOver: boolean, addition?: Addition) => void>>();
  let isClosed = false;

  const wake: WakeListener = (userIds, addition) => {
    for (const userId of userIds ?? byUser.keys()) {
      for (const ring of byUser.get(userId) ?? []) ring(false, addition);
    }
  };

  /** Start before the first look at the store, so that no write falls between the two. */
  function watch(userId: string, milliseconds: number, hangUp: Promise<unknown>) {
    const rings = byUser.get(userId) ?? new Set();
    if (rings.size >= WAITS_PER_ACCOUNT) throw retryLater("rate_limited", RELAY_LIMITS.waitSeconds);

    let isOver = isClosed;
    let hasRung = false;
    let resume: (addition: Addition | undefined) => void = () => {};
    const ring = (isLast: boolean, addition?: Addition) => {
      isOver ||= isLast;
      hasRung = true;
      resume(addition);
    };
    const end = () => ring(true);
    const timer = setTimeout(end, milliseconds);
    void hangUp.then(end);
    byUser.set(userId, rings.add(ring));

    return {
      /**
       * Null when the wait is over. Only a pull that was asleep gets `addition`: one that is busy
       * would hold it outside the memory budget.
       */
      async next() {
        const isAsleep = !hasRung && !isOver;
        const addition = isAsleep
          ? await new Promise<Addition | undefined>((resolve) => (resume = resolve))
          : undefined;
        hasRung = false;
        resume = () => {};
        return isOver ? null : { addition };
      },
      stop() {
        clearTimeout(timer);
        rings.delete(ring);
        if (rings.size === 0) byUser.delete(userId);
      },
    };
  }

  function close() {
    isClosed = true;
    for (const rings of byUser.values()) for (const ring of rings) ring(true);
  }

  return { wake, watch, close };
}
