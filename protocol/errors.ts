import * as v from "valibot";
import { type Signed, SignedSchema } from "./signing";
import { UuidSchema } from "./values";

/** Every reason that a relay gives for a refusal, with its HTTP status. */
export const ERROR_STATUS = {
  /** Malformed; the message names the field. */
  bad_request: 400,
  /** A signed document is forged, or does not say what the request needs. */
  bad_signature: 400,
  /** The relay has no such token, as after a restore: sign in again with the stored keys. */
  unknown_token: 401,
  /** The token is provisional and may only fetch a link parcel or register a device. */
  device_required: 401,
  /** Another of the account's devices signed this one out. */
  signed_out: 401,
  /** The account's synced data was deleted. Also the answer to a repeated `deleteAccount`. */
  account_deleted: 401,
  /** `join` was asked for an account that this relay does not have. */
  unknown_account: 401,
  /** A new account needs the right sign-up code or a live invite. */
  signup_closed: 401,
  /** The proof names an address that the relay does not know as its own. */
  wrong_origin: 401,
  /** Revoked, left, or the tracker was deleted. Only this code carries `trackerIds`. */
  no_access: 403,
  /** A member, but the role does not allow it. */
  wrong_role: 403,
  /** No such route or blob. */
  not_found: 404,
  /** The relay has no such tracker, or does not know the caller as a member of it. */
  unknown_tracker: 404,
  /** The members or the generation changed first: fetch the tracker and try again. */
  conflict: 409,
  /** The relay does not know the position in `after`. The next pull reports a reset. */
  history_lost: 409,
  /** The tracker's id belongs to another owner. */
  tracker_taken: 409,
  /** The caller is in the tracker already. The invite stays unused. */
  already_member: 409,
  /** One of the counts in `RELAY_LIMITS` is reached. */
  too_many: 409,
  /** An unknown, used, cancelled or expired invite or link code. */
  gone: 410,
  too_large: 413,
  rate_limited: 429,
  internal: 500,
  /** The relay cannot reach its database, as when PostgreSQL stops on a full disk. */
  database_down: 503,
  /** The relay has no room for this call at the moment. Nothing has changed. */
  busy: 503,
  /** The tracker's owner has used up their bytes. Deleting still works. */
  over_quota: 507,
  disk_full: 507,
} as const;

export type RelayErrorCode = keyof typeof ERROR_STATUS;

export const ErrorBodySchema = v.object({
  code: v.picklist(Object.keys(ERROR_STATUS) as RelayErrorCode[]),
  message: v.string(),
  trackerIds: v.optional(v.array(UuidSchema)),
  order: v.optional(SignedSchema),
  retryAfterSeconds: v.optional(v.pipe(v.number(), v.minValue(0))),
});

/** An answer that is not a success. `unexpected` is one that no relay gives, such as a proxy's. */
export class RelayError extends Error {
  override readonly name = "RelayError";

  constructor(
    readonly status: number,
    readonly code: RelayErrorCode | "unexpected",
    message: string = code,
    /** The trackers that the caller has lost; empty unless the code is `no_access`. */
    readonly trackerIds: string[] = [],
    /** How long to wait before the next call; set for `busy` and `rate_limited`. */
    readonly retryAfterSeconds: number | null = null,
    /** With `signed_out`: the `signOutOrder` that the other device left, unverified. */
    readonly order: Signed | null = null,
  ) {
    super(message);
  }
}

/** No answer: offline, timed out or aborted. The request may still have taken effect. */
export class RelayUnreachable extends Error {
  override readonly name = "RelayUnreachable";
}

export function refusal(code: RelayErrorCode, message?: string, trackerIds?: string[]): RelayError {
  return new RelayError(ERROR_STATUS[code], code, message, trackerIds);
}

export function signedOut(order: Signed | null): RelayError {
  return new RelayError(ERROR_STATUS.signed_out, "signed_out", undefined, [], null, order);
}

export function retryLater(code: "busy" | "rate_limited", seconds: number): RelayError {
  const reason = code === "busy" ? "The relay is busy" : "Too many requests";
  return new RelayError(
    ERROR_STATUS[code],
    code,
    `${reason}; try again in ${seconds} s`,
    [],
    seconds,
  );
}

export function isRefusal(error: unknown, ...codes: RelayErrorCode[]): error is RelayError {
  return error instanceof RelayError && codes.some((code) => code === error.code);
}
