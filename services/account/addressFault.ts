import type { SyncProblemCode } from "@/services/sync";

export type AddressFault = (address: {
  origin: string;
  hostname: string;
  /** HTTP, not HTTPS. */
  isPlain: boolean;
  isLoopback: boolean;
}) => SyncProblemCode | null;

/**
 * Why this platform can never reach an address. This is the Node version, which can reach any;
 * phones and browsers have their own.
 */
export const addressFault: AddressFault = () => null;
