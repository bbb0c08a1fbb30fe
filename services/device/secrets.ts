import * as SecureStore from "expo-secure-store";
import type { SecretStore } from "@/services/context";
import { createQueue } from "@/utils/queue";

// The keychain cannot list its items, so their names are kept beside them, to be erased by.
// A page of names stays under the 2 KB that a value may hold.
const PAGE_CHARACTERS = 1800;
const pageName = (page: number) => `index.${page}`;
const inTurn = createQueue();

async function readIndex(): Promise<string[]> {
  const pages: string[] = [];
  for (;;) {
    const page = await SecureStore.getItemAsync(pageName(pages.length));
    if (page === null) return pages;
    pages.push(page);
  }
}

const namesIn = (pages: string[]) => pages.flatMap((page) => page.split(" ")).filter(Boolean);

async function addToIndex(name: string) {
  const pages = await readIndex();
  if (namesIn(pages).includes(name)) return;
  const withRoom = pages.findIndex((page) => page.length + name.length < PAGE_CHARACTERS);
  const page = withRoom === -1 ? pages.length : withRoom;
  await SecureStore.setItemAsync(pageName(page), `${pages[page] ?? ""} ${name}`, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
  });
}

export const secrets: SecretStore = {
  get: (name) => inTurn(() => SecureStore.getItemAsync(name)),
  set: (name, value, options) =>
    inTurn(async () => {
      await addToIndex(name);
      await SecureStore.setItemAsync(name, value, {
        // Sync may still be at work just after the screen locks.
        keychainAccessible: options?.thisDeviceOnly
          ? SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
          : SecureStore.AFTER_FIRST_UNLOCK,
      });
    }),
  delete: (name) => inTurn(() => SecureStore.deleteItemAsync(name)),
};

export const eraseSecrets = (): Promise<void> =>
  inTurn(async () => {
    const pages = await readIndex();
    // The index goes last, and from its end, so that an interrupted erase can be finished.
    const pageNames = pages.map((_, page) => pageName(page)).reverse();
    for (const name of [...namesIn(pages), ...pageNames]) await SecureStore.deleteItemAsync(name);
  });
