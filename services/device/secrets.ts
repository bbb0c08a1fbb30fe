import * as SecureStore from "expo-secure-store";
import type { SecretStore } from "@/services/context";
import { createQueue } from "@/utils/queue";

// Android deletes an item that it fails to decrypt, so each has a copy under another Keystore key.
const copyName = (name: string) => `copy.${name}`;
const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
const COPY = { ...THIS_DEVICE, keychainService: "copy" };
// Sync may be at work while the screen is locked.
const ANY_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

/** Replaces whichever of the two is missing. A repair that fails is tried at the next read. */
async function readItem(name: string): Promise<string | null> {
  const copy = await SecureStore.getItemAsync(copyName(name), COPY).catch(() => undefined);
  const item = await SecureStore.getItemAsync(name).catch((error) => {
    if (!copy) throw error;
    return copy;
  });
  if (item === null && copy === undefined) throw new Error("The secure store did not answer");
  if (item === null && copy) {
    await SecureStore.setItemAsync(name, copy, THIS_DEVICE).catch(() => {});
  } else if (item !== null && item !== copy) {
    await SecureStore.setItemAsync(copyName(name), item, COPY).catch(() => {});
  }
  return item ?? copy ?? null;
}

async function writeItem(name: string, value: string, options = ANY_DEVICE) {
  await SecureStore.setItemAsync(name, value, options);
  await SecureStore.setItemAsync(copyName(name), value, COPY);
}

/** The copy goes first, or an interrupted deletion would bring the item back. */
async function deleteItem(name: string) {
  await SecureStore.deleteItemAsync(copyName(name), COPY);
  await SecureStore.deleteItemAsync(name);
}

// The keychain cannot list its items, so their names are kept beside them, to be erased by.
// A page of names stays under the 2 KB that a value may hold.
const PAGE_CHARACTERS = 1800;
const pageName = (page: number) => `index.${page}`;
const inTurn = createQueue();

async function readIndex(): Promise<string[]> {
  const pages: string[] = [];
  for (;;) {
    const page = await readItem(pageName(pages.length));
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
  await writeItem(pageName(page), `${pages[page] ?? ""} ${name}`);
}

export const secrets: SecretStore = {
  get: (name) => inTurn(() => readItem(name)),
  set: (name, value, options) =>
    inTurn(async () => {
      await addToIndex(name);
      await writeItem(name, value, options?.thisDeviceOnly ? THIS_DEVICE : ANY_DEVICE);
    }),
  delete: (name) => inTurn(() => deleteItem(name)),
};

export const eraseSecrets = (): Promise<void> =>
  inTurn(async () => {
    const pages = await readIndex();
    // The index goes last, and from its end, so that an interrupted erase can be finished.
    const pageNames = pages.map((_, page) => pageName(page)).reverse();
    for (const name of [...namesIn(pages), ...pageNames]) await deleteItem(name);
  });
