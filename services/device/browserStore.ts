import type { UseStore } from "idb-keyval";
import { createStore, promisifyRequest } from "idb-keyval";

export const browserStoreName = (name: string) => `tracker-${name}`;

/** One of the browser's key-value stores, for the `.web.ts` modules. */
export const browserStore = (name: string): UseStore => createStore(browserStoreName(name), name);

/** Resolves once the value is on disk. By default a browser answers sooner, and may lose it. */
export const putDurably = (store: UseStore, key: string, value: unknown): Promise<void> =>
  store("readonly", ({ name, transaction: { db } }) => {
    const transaction = db.transaction(name, "readwrite", { durability: "strict" });
    transaction.objectStore(name).put(value, key);
    return promisifyRequest(transaction);
  });
