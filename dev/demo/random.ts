/** Repeatable numbers for made-up data. Never for keys. */
export function seededRandom(seed: number) {
  let state = seed >>> 0;
  // A linear congruential step; only its high bits matter in the quotient.
  const next = () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
  const between = (min: number, max: number) => min + next() * (max - min);
  return {
    between,
    /** Both ends are included. */
    whole: (min: number, max: number) => Math.floor(between(min, max + 1)),
    chance: (probability: number) => next() < probability,
    pick: <T>(items: readonly T[]) => items[Math.floor(next() * items.length)] as T,
  };
}

export type Random = ReturnType<typeof seededRandom>;
