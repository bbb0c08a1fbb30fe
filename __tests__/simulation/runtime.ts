import { sealRecord } from "@/services/crypto/records";

/** Resolves once everything that waits only on other promises has run. */
export const rest = () => new Promise((go) => setImmediate(go));

/** Nonces are drawn in bulk, and those left from an earlier run would differ from run to run. */
function spendNonces(hasDrawn) {
  while (!hasDrawn()) sealRecord(new Uint8Array(32), {}, {});
}

/**
 * Runs `work` with nothing left to the machine: randomness comes from the dice, no work takes time,
 * a yield resumes at once, and a held pull waits until it is answered or given up.
 */
export async function withSeededRuntime(dice, work) {
  const { setTimeout } = globalThis;
  let hasDrawn = false;
  crypto.getRandomValues = (array) => {
    hasDrawn = true;
    array.set(dice.bytes(array.length));
    return array;
  };
  Object.defineProperty(performance, "now", { value: () => 0, configurable: true });
  globalThis.setTimeout = (action, delay) => void (delay || queueMicrotask(action));
  try {
    spendNonces(() => hasDrawn);
    return await work();
  } finally {
    globalThis.setTimeout = setTimeout;
    delete crypto.getRandomValues;
    delete performance.now;
  }
}
