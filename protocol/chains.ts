// A tracker's chain keeps only its newest statements, so that its key can change without end.
import { RELAY_LIMITS } from "./limits";
import type { Signed } from "./signing";
import { trackerStatement } from "./statements";

export const sizeOfChain = (chain: Signed[]) =>
  chain.reduce((sum, { payload }) => sum + payload.length, 0);

export function newestThatFit(chain: Signed[]): Signed[] {
  const kept = chain.slice(-RELAY_LIMITS.statementsPerTracker);
  while (sizeOfChain(kept) > RELAY_LIMITS.chainSize) kept.shift();
  return kept;
}

/** Only a full chain may lack its first statements, or anyone could cut a tracker's past off. */
export function isFullChain(chain: Signed[]): boolean {
  const { statementsPerTracker, chainSize, statementSize } = RELAY_LIMITS;
  return chain.length >= statementsPerTracker || sizeOfChain(chain) > chainSize - statementSize;
}

/** How many of a chain's statements are from before the start of another that has dropped some. */
export function countDroppedBy(other: Signed[], chain: Signed[]): number {
  const start = other[0] && trackerStatement.read(other[0]);
  if (!start?.previousHash) return 0;
  const first = chain.findIndex(
    (signed) => (trackerStatement.read(signed)?.generation ?? 0) >= start.generation,
  );
  return first < 0 ? chain.length : first;
}
