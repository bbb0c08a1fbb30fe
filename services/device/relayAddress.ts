/** Set when the app is built. Without it, the user types an address or scans a code that has one. */
export const defaultRelayUrl = (): string => process.env.EXPO_PUBLIC_RELAY_URL ?? "";
