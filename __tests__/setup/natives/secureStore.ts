export const AFTER_FIRST_UNLOCK = "afterFirstUnlock";
export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = "afterFirstUnlockThisDeviceOnly";

export const keychain = new Map();

export const getItemAsync = jest.fn(async (name) => keychain.get(name)?.value ?? null);

export async function setItemAsync(name, value, options) {
  if (!/^[\w.-]+$/.test(name)) throw new Error("Invalid key provided to SecureStore");
  if (Buffer.byteLength(value) > 2048) throw new Error("The value is too large");
  keychain.set(name, { value, ...options });
}

export async function deleteItemAsync(name) {
  keychain.delete(name);
}
