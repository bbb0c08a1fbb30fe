import { findTrackerRow } from "@/db/trackers";
import { isRefusal } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import { readRelayAddress } from "@/services/account/address";
import { openLinkParcel } from "@/services/account/devices";
import { enterAccount, keysForNewAccount } from "@/services/account/enter";
import { typedCodeKeys } from "@/services/account/typedCode";
import { accountSetting, endSession, storedSeed } from "@/services/accountStore";
import { masterKeysOf } from "@/services/crypto/masterKeys";
import { readRecoveryWords } from "@/services/crypto/recoveryWords";
import { type Registration, requestToken, type SignInAttempt } from "@/services/relay/session";
import { findInvite } from "@/services/sharing/findInvite";
import type { SyncEngine } from "@/services/sync";
import { SyncError, typingError } from "@/services/sync";
import { bringTracker, commit, endSessionFor, forgetKey } from "@/services/sync/actionSteps";

export interface EntryOptions {
  /**
   * Counts only when the device has had another account: ask if `hasTrackersToBring`. Trackers that
   * were made before any account always come along.
   */
  bringTrackers?: boolean;
}

/** The first step of every sign-in. It changes nothing on this device. */
export async function beginSignIn(
  sync: SyncEngine,
  typed: { relayUrl: string; contact: string },
): Promise<SignInAttempt> {
  const contact = typed.contact.trim();
  if (!contact) throw new SyncError("contactRequired");
  if (contact.length > RELAY_LIMITS.contactLength) {
    throw new SyncError("labelTooLong", { max: RELAY_LIMITS.contactLength });
  }
  return requestToken(sync.relayOptions, { relayUrl: readRelayAddress(typed.relayUrl), contact });
}

const provisionalClient = ({ relayOptions }: SyncEngine, { relayUrl, token }: SignInAttempt) =>
  relayOptions.connect(relayUrl, token);

/** An attempt's token lasts an hour, and finding the recovery words can take longer. */
async function withLiveToken<T>(sync: SyncEngine, attempt: SignInAttempt, work: () => Promise<T>) {
  try {
    return await work();
  } catch (error) {
    if (!isRefusal(error, "unknown_token")) throw error;
    // In place, since a link code that was fetched with one token works with no other.
    Object.assign(attempt, await requestToken(sync.relayOptions, attempt));
    return work();
  }
}

const enter = (
  sync: SyncEngine,
  attempt: SignInAttempt,
  seed: Uint8Array,
  registration: Registration,
  { bringTrackers = false, isReturn }: EntryOptions & { isReturn?: boolean } = {},
) =>
  sync.changeAccount(() =>
    withLiveToken(sync, attempt, () =>
      enterAccount(sync.ctx, sync.relayOptions, {
        attempt,
        master: masterKeysOf(seed),
        registration,
        bringTrackers,
        isReturn,
      }),
    ),
  );

/** On a relay that `needsSignUpCode`, the code of a live invite does as well. */
export async function createAccount(
  sync: SyncEngine,
  attempt: SignInAttempt,
  options: EntryOptions & { signUpCode?: string; inviteCode?: string } = {},
): Promise<void> {
  const signUpCode = options.signUpCode?.trim() || undefined;
  const typedInvite = attempt.needsSignUpCode && !signUpCode && options.inviteCode;
  const invite = typedInvite
    ? await withLiveToken(sync, attempt, () =>
        findInvite(provisionalClient(sync, attempt), typedInvite, sync.ctx.now()),
      )
    : undefined;
  const inviteCode = invite?.lookup;
  const { seed } = await keysForNewAccount(sync.ctx);
  await enter(sync, attempt, seed, { intent: "create", signUpCode, inviteCode }, options);
}

/** A function is asked only if the account turns out to be another one. Null calls the join off. */
type JoinOptions = EntryOptions | (() => Promise<EntryOptions | null>);

async function join(
  sync: SyncEngine,
  attempt: SignInAttempt,
  { seed, linkCode }: { seed: Uint8Array; linkCode?: string },
  options: JoinOptions,
): Promise<boolean> {
  const isSameAccount = masterKeysOf(seed).userId === sync.ctx.identity.userId;
  const chosen = typeof options !== "function" ? options : isSameAccount ? {} : await options();
  if (chosen) await enter(sync, attempt, seed, { intent: "join", linkCode }, chosen);
  return !!chosen;
}

/** Resolves to whether the device has joined. */
export async function joinWithLinkCode(
  sync: SyncEngine,
  attempt: SignInAttempt,
  typedCode: string,
  options: JoinOptions = {},
): Promise<boolean> {
  const { lookup, parcelKey } = await typedCodeKeys("link", typedCode);
  try {
    const { parcel } = await withLiveToken(sync, attempt, () =>
      provisionalClient(sync, attempt).fetchLink({ code: lookup }),
    );
    const seed = openLinkParcel(parcelKey, parcel);
    if (!seed) throw new SyncError("linkInvalid");
    return await join(sync, attempt, { seed, linkCode: lookup }, options);
  } catch (error) {
    throw isRefusal(error, "gone") ? new SyncError("linkInvalid") : error;
  }
}

export async function joinWithRecoveryKey(
  sync: SyncEngine,
  attempt: SignInAttempt,
  typedWords: string,
  options: JoinOptions = {},
): Promise<boolean> {
  const reading = readRecoveryWords(typedWords);
  if ("fault" in reading) throw typingError(reading);
  return join(sync, attempt, reading, options);
}

interface ReturnOptions {
  /** For a relay that has moved. */
  relayUrl?: string;
  signUpCode?: string;
  /** After `unknownAccount`. A lost account looks like a deleted one, so the user must choose this. */
  putsAccountBack?: boolean;
}

/** With the keys that signing out left on this device. */
export async function signBackIn(
  sync: SyncEngine,
  { relayUrl, signUpCode, putsAccountBack }: ReturnOptions = {},
): Promise<void> {
  const account = await sync.ctx.db.read(accountSetting.get);
  const seed = account && (await storedSeed(sync.ctx, account.userId).get());
  if (!seed) throw new SyncError("linkNeeded");
  const attempt = await beginSignIn(sync, { ...account, relayUrl: relayUrl ?? account.relayUrl });
  const intent = putsAccountBack || account.signedOut === "relayForgot" ? "create" : "join";
  const registration = { intent, signUpCode: signUpCode?.trim() || undefined } as const;
  try {
    await enter(sync, attempt, seed, registration, { isReturn: true });
  } catch (error) {
    if (!isRefusal(error, "signed_out")) throw error;
    await sync.changeAccount(() => endSessionFor(sync.ctx, error));
    throw new SyncError("linkNeeded");
  }
}

/** Keeps the data and the keys. It works offline too; the relay then lists the device until it is removed. */
export async function signOut(sync: SyncEngine): Promise<void> {
  const { relay } = await sync.ask(async (conn) => conn);
  await sync.changeAccount(() => endSession(sync.ctx, "here"));
  await relay.signOut({}).catch(() => {});
}

/** Brings one of `listLeftBehind` into the present account. */
export const bringAlong = (sync: SyncEngine, trackerId: string): Promise<void> =>
  sync.withRelay(async (conn) => {
    const { master } = conn;
    const oldLink = await commit(conn, async (tx) => {
      const row = await findTrackerRow(tx, trackerId);
      const isLeftBehind =
        row?.role === "owner" && (row.ownerUserId ?? master.userId) !== master.userId;
      return isLeftBehind && !row.deleted ? bringTracker(tx, row, master) : undefined;
    });
    if (oldLink) await forgetKey(conn.ctx, oldLink);
  });
