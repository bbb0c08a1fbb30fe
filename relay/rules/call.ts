import { refusal, signedOut } from "@/protocol/errors";
import type { CallInput, CallName, CallOutput } from "@/protocol/routes";
import type { KnownDevice, Store, Writer } from "@/relay/store/store";
import type { Rows } from "@/relay/store/tables";
import type { Waiters } from "./waiters";

export interface Policy {
  /** Null leaves sign-up open. */
  signUpCode: string | null;
  /** What one account's trackers may hold, whoever wrote it. */
  quotaBytes: number;
  /** Whether a proof that names this origin was meant for this relay. */
  isOwnOrigin(origin: string): boolean;
}

export interface Facilities {
  store: Store;
  waiters: Waiters;
  policy: Policy;
  now(): number;
  randomHex(bytes: number): string;
}

export interface Caller {
  tokenHash: string;
  /** Null while the token is provisional. */
  device: KnownDevice | null;
}

export interface TokenCall extends Facilities, Caller {}

export interface DeviceCall extends TokenCall {
  device: KnownDevice;
  userId: string;
  /** Resolves once nobody is left to take the answer. */
  hangUp: Promise<unknown>;
  /** Call before loading a large answer. Throws `busy` if the process has no room for it. */
  reserve(bytes: number): void;
}

export type Rule<Name extends CallName, Call = DeviceCall> = (
  call: Call,
  input: CallInput<Name>,
) => Promise<CallOutput<Name>>;

export const toInstant = (time: number) => new Date(time).toISOString();

export const whyEnded = ({ reason, signOutOrder }: Rows["endedTokens"]) =>
  reason === "signed_out" ? signedOut(signOutOrder) : refusal(reason);

/** Takes the caller's account, and checks that it did not end while this call waited for it. */
export async function lockAccount(writer: Writer, { userId, tokenHash }: DeviceCall) {
  await writer.lock(userId);
  const [ended] = await writer.find("endedTokens", { tokenHash });
  if (ended) throw whyEnded(ended);
}
