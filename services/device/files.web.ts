import { clear, del, get, keys } from "idb-keyval";
import type { FileStore } from "@/services/context";
import { browserStore, putDurably } from "@/services/device/browserStore";

const store = browserStore("files");

export const files: FileStore = {
  read: async (name) => (await get<Uint8Array>(name, store)) ?? null,
  write: (name, bytes) => putDurably(store, name, bytes),
  delete: (name) => del(name, store),
  list: () => keys<string>(store),
};

export const eraseFiles = (): Promise<void> => clear(store);

/** A browser leaves no plain copies. */
export async function sweepCache(): Promise<void> {}
