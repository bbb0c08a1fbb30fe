import { clear, del, get } from "idb-keyval";
import type { SecretStore } from "@/services/context";
import { browserStore, putDurably } from "@/services/device/browserStore";

interface Sealed {
  /** The browser uses it on request, but never hands its bytes to a script. */
  key: CryptoKey;
  iv: Uint8Array<ArrayBuffer>;
  ciphertext: ArrayBuffer;
}

const store = browserStore("secrets");

export const secrets: SecretStore = {
  async get(name) {
    const sealed = await get<Sealed>(name, store);
    if (!sealed) return null;
    const { key, iv, ciphertext } = sealed;
    const plain = await crypto.subtle.decrypt({ name: "AES-GCM", iv }, key, ciphertext);
    return new TextDecoder().decode(plain);
  },
  async set(name, value) {
    const key = await crypto.subtle.generateKey({ name: "AES-GCM", length: 256 }, false, [
      "encrypt",
      "decrypt",
    ]);
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const plain = new TextEncoder().encode(value);
    const ciphertext = await crypto.subtle.encrypt({ name: "AES-GCM", iv }, key, plain);
    await putDurably(store, name, { key, iv, ciphertext } satisfies Sealed);
  },
  delete: (name) => del(name, store),
};

export const eraseSecrets = (): Promise<void> => clear(store);
