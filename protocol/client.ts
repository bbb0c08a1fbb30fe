import { CALL_NAMES, type CallInput, type CallName, type CallOutput } from "./routes";

type Call<Name extends CallName> = (
  input: CallInput<Name>,
  signal?: AbortSignal,
) => Promise<CallOutput<Name>>;

/**
 * All that the app asks of a relay. A call rejects with `RelayError` or, when there is no answer or
 * its signal aborts, with `RelayUnreachable`. Every call is safe to repeat. Answers have the right
 * shape, but only signatures and decryption show that they are true. A `code` is always the lookup
 * id derived from a code, never the code itself.
 */
export interface RelayClient {
  /** The relay's scheme, host and port, as proofs name it. */
  readonly origin: string;

  /** Needs no token. The answer is alike for every contact; the token lasts an hour unless claimed. */
  signIn: Call<"signIn">;
  /** Ends this token and takes the device off the account's list. */
  signOut: Call<"signOut">;
  /**
   * Erases the account, its devices and the trackers that it owns, and leaves the others: send a
   * `departureNotice` for each. A repeat gets `account_deleted`.
   */
  deleteAccount: Call<"deleteAccount">;

  /**
   * Claims the token for a device and spends `linkCode`. A new account on a closed relay needs
   * `signUpCode` or a live `inviteCode`. After `unknown_token`, sign in and call this with `create`.
   */
  registerDevice: Call<"registerDevice">;
  listDevices: Call<"listDevices">;
  /** Signs another device out; its calls then get `signed_out`, with `order` if one is given. */
  removeDevice: Call<"removeDevice">;

  /** Leaves the sealed seed for ten minutes, in place of the account's last link. */
  createLink: Call<"createLink">;
  /** Works with a provisional token, and from then on only with that one. Else `gone`. */
  fetchLink: Call<"fetchLink">;
  cancelLink: Call<"cancelLink">;

  /**
   * Creates a tracker, brings a deleted one back under a newer statement, or returns what a restored
   * relay has lost. Send the whole chain and the admissions of the present members. Only the owner
   * can create; any member can return statements and admissions, and grants as below. A chain that
   * is behind the relay's changes nothing; one that forks from it gets `conflict`.
   */
  publishTracker: Call<"publishTracker">;
  /** The access that a pull brings and, for the owner, the members' device certificates. */
  getTracker: Call<"getTracker">;
  /**
   * Adds grants of the newest generation, else `conflict`. The owner adds anyone's. A member adds
   * their own, and the owner's if the owner has none.
   */
  putGrants: Call<"putGrants">;
  /**
   * Starts a generation with the statement's members and roles, and cancels open invites: a revoke,
   * a role change, or the rotation after someone left. Each member needs a grant to their master
   * key. `conflict` if `revision` is not the relay's, unless this statement is already committed.
   */
  revoke: Call<"revoke">;
  /** Ends the caller's access at once. Not for the owner. */
  leave: Call<"leave">;
  /** Takes a next statement with `deleted` and only the owner, and erases records and blobs. */
  deleteTracker: Call<"deleteTracker">;
  /**
   * For the owner, once all records up to `pulled` and all photos are resealed under `generation`.
   * Erases what members wrote under older keys, and blobs with no `photoMeta`. Records of unknown
   * kinds stay unless `anyKind` says that they were resealed too.
   */
  freeSpace: Call<"freeSpace">;

  /** `invite` is signed `inviteTerms` for the newest generation, else `conflict`. */
  createInvite: Call<"createInvite">;
  listInvites: Call<"listInvites">;
  cancelInvite: Call<"cancelInvite">;
  /** Works with a provisional token. Gives no access and does not spend the invite. */
  previewInvite: Call<"previewInvite">;
  /**
   * Joins and releases the key parcel; follow with `putGrants` for the caller's own master key. The
   * same claim gets the parcel again until such a grant exists, and then null: open the grant.
   */
  acceptInvite: Call<"acceptInvite">;

  /**
   * Stores records of one tracker, each at most once in the batch. `after` is the cursor's
   * `written`. A `photoMeta` tombstone deletes the blob with the same id: the owner's at once, and
   * a member's after 30 days, unless the record is restored first.
   */
  push: Call<"push">;
  /**
   * The next page of every tracker that the caller is in. With `wait`, in seconds, an empty page is
   * held until something changes. `no_access` names the trackers in `since` that the caller has
   * lost: pull again without them.
   */
  pull: Call<"pull">;

  /**
   * Takes only the newest generation, else `conflict`; so too before its `photoMeta` is stored.
   * `gone` if the photo is deleted. A blob that is there already stays as it is,
   * unless the owner sends a newer generation.
   */
  putBlob: Call<"putBlob">;
  /** `not_found` until it has been uploaded. */
  getBlob: Call<"getBlob">;
  /** Leaves out deleted photos. In order of id; while `more`, ask again with the last id as `after`. */
  listBlobs: Call<"listBlobs">;
}

/** A client is made for one address and one token, so a token cannot go to another relay. */
export type ConnectRelay = (origin: string, token?: string) => RelayClient;

/** Builds a client from one function that carries every call. */
export function relayClientFrom(
  origin: string,
  send: (name: CallName, input: object, signal?: AbortSignal) => Promise<unknown>,
): RelayClient {
  const calls = CALL_NAMES.map((name) => [
    name,
    (input: object, signal?: AbortSignal) => send(name, input, signal),
  ]);
  return { origin, ...Object.fromEntries(calls) };
}
