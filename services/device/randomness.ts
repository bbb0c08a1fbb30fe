import { getRandomValues, randomUUID } from "expo-crypto";

// Hermes has no Web Crypto. These two always ask the system; `getRandomBytes` may not.
Object.defineProperty(globalThis, "crypto", {
  configurable: true,
  value: { getRandomValues, randomUUID },
});
