import { setImmediate as nextTurn } from "node:timers/promises";

/** Far below the number of parameters that a query can take. */
const MOST_ITEMS = 256;

/** Gathers the calls of one turn of the event loop. `runAll` answers them in the same order. */
export function inBatches<Item, Result>(runAll: (items: Item[]) => Promise<Result[]>) {
  let forming: { items: Item[]; results: Promise<Result[]> } | null = null;

  async function runSoon(items: Item[]) {
    await nextTurn();
    forming = null;
    return runAll(items);
  }

  return async (item: Item) => {
    if (!forming || forming.items.length === MOST_ITEMS) {
      const items: Item[] = [];
      forming = { items, results: runSoon(items) };
    }
    const place = forming.items.push(item) - 1;
    return (await forming.results)[place] as Result;
  };
}
