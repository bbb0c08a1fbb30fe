// Keys are kept in a SQLite file of their own, which overwrites what is deleted. IndexedDB does
// not, and it writes a WebCrypto key's bytes to disk even if the key cannot be exported.
import { entries, promisifyRequest } from "idb-keyval";
import type { SqlDriver, SqlValue } from "@/db/driver";
import { openExpoDriver } from "@/db/drivers/expo";
import { asStorageError } from "@/db/storageError";
import type { SecretStore } from "@/services/context";
import { browserStore, browserStoreName } from "@/services/device/browserStore";
import { createQueue } from "@/utils/queue";

const inTurn = createQueue();
let connection: SqlDriver | undefined;

async function connect() {
  const driver = await openExpoDriver("keys.sqlite");
  await driver.exec(`pragma secure_delete = on;
    create table if not exists tracker (name text primary key, value text not null)`);
  return driver;
}

const run = (sql: string, ...params: SqlValue[]) =>
  inTurn(async () => {
    connection ??= await connect();
    return connection.query(sql, params);
  }).catch((error) => {
    throw asStorageError(error);
  });

export const secrets: SecretStore = {
  async get(name) {
    const [row] = await run("select value from tracker where name = ?", name);
    return row ? String(row[0]) : null;
  },
  set: async (name, value) => void (await run("replace into tracker values (?, ?)", name, value)),
  delete: async (name) => void (await run("delete from tracker where name = ?", name)),
};

/** How version 0.1.0 stored a key. */
interface IndexedDbKey {
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const deleteIndexedDbKeys = () =>
  promisifyRequest(indexedDB.deleteDatabase(browserStoreName("secrets")));

/** Safe to run again if it is cut short. */
export async function moveKeysOutOfIndexedDb(): Promise<void> {
  const databases = await indexedDB.databases();
  if (databases.every(({ name }) => name !== browserStoreName("secrets"))) return;
  const store = browserStore("secrets");
  for (const [name, { key, iv, ciphertext }] of await entries<string, IndexedDbKey>(store)) {
    const plain = await crypto.subtle.decrypt({ name: "AES-GCM", iv }, key, ciphertext);
    await secrets.set(name, new TextDecoder().decode(plain));
  }
  await store("readonly", ({ transaction }) => transaction.db.close());
  await deleteIndexedDbKeys();
}

export async function eraseSecrets(): Promise<void> {
  await deleteIndexedDbKeys();
  await run("delete from tracker");
}
