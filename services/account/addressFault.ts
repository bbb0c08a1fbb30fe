import type { SyncProblemCode } from "@/services/sync";

export type AddressFault = (address: {
  origin: string;
  hostname: string;
  /** HTTP, not HTTPS. */
  isPlain: boolean;
  isLoopback: boolean;
}) => SyncProblemCode | null;

/** Why this platform can never reach an address. Node can reach any; phones and browsers have twins. */
export const addressFault: AddressFault = () => null;
