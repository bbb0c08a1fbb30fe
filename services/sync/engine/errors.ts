import { StorageError } from "@/db/storageError";
import { RelayError, type RelayErrorCode, RelayUnreachable } from "@/protocol/errors";

export type SyncProblemCode =
  // The relay
  | "offline"
  | "relayFailed"
  | "rateLimited"
  | "busy"
  | "changesRefused"
  | "overQuota"
  | "relayFull"
  | "tooMany"
  | "badAddress"
  | "insecureAddress"
  | "httpsOnAndroid"
  | "httpsInBrowser"
  | "localhostOnPhone"
  | "localhostCode"
  | "wrongAddress"
  // The account
  | "contactRequired"
  | "signInRefused"
  | "signUpCodeNeeded"
  | "signedOut"
  | "accountDeleted"
  | "unknownAccount"
  | "linkNeeded"
  | "notAllReceived"
  // A mistake in what the user typed. `params` holds its details.
  | "codeLength"
  | "codeCharacter"
  | "linkInvalid"
  | "inviteInvalid"
  | "unknownWord"
  | "wordCount"
  | "wordsMismatch"
  | "wrongWord"
  | "labelRequired"
  | "labelTooLong"
  // Sharing
  | "ownerOnly"
  | "ownerCannotLeave"
  | "alreadyMember"
  | "trackerHeld"
  | "trackerGone"
  | "notSynced"
  | "membersChanging"
  | "awaitingOwner"
  // This device
  | "storageFull"
  | "cancelled"
  | "failed";

export interface SyncProblem {
  code: SyncProblemCode;
  params?: Record<string, string | number | null>;
}

export class SyncError extends Error implements SyncProblem {
  override readonly name = "SyncError";

  constructor(
    readonly code: SyncProblemCode,
    readonly params?: SyncProblem["params"],
  ) {
    super(code);
  }
}

/** The error for a mistyped code or recovery key. */
export const typingError = ({ fault, ...params }: { fault: SyncProblemCode }) =>
  new SyncError(fault, params);

const RELAY_PROBLEMS: Partial<Record<RelayErrorCode | "unexpected", SyncProblemCode>> = {
  signed_out: "signedOut",
  account_deleted: "accountDeleted",
  unknown_account: "unknownAccount",
  signup_closed: "signUpCodeNeeded",
  wrong_origin: "wrongAddress",
  wrong_role: "ownerOnly",
  already_member: "alreadyMember",
  too_many: "tooMany",
  gone: "inviteInvalid",
  rate_limited: "rateLimited",
  busy: "busy",
  over_quota: "overQuota",
  disk_full: "relayFull",
  database_down: "relayFull",
};

/** What to tell the user about any failure of account, sync or sharing. */
export function syncProblemOf(error: unknown): SyncProblem {
  if (error instanceof SyncError) return { code: error.code, params: error.params };
  if (error instanceof RelayUnreachable) return { code: "offline" };
  if (error instanceof RelayError) {
    const fallback = error.status === 401 ? "signInRefused" : "relayFailed";
    return { code: RELAY_PROBLEMS[error.code] ?? fallback };
  }
  return {
    code: error instanceof StorageError && error.fault === "full" ? "storageFull" : "failed",
  };
}
