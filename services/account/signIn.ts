import { findTrackerRow } from "@/db/trackers";
import { isRefusal } from "@/protocol/errors";
import { RELAY_LIMITS } from "@/protocol/limits";
import { readRelayAddress } from "@/services/account/address";
import { openLinkParcel } from "@/services/account/devices";
import { enterAccount, keysForNewAccount } from "@/services/account/enter";
import { bringTracker } from "@/services/account/move";
import { type Registration, requestToken, type SignInAttempt } from "@/services/account/session";
import { accountSetting, endSession, storedSeed } from "@/services/account/store";
import { typedCodeKeys } from "@/services/account/typedCode";
import { masterKeysOf } from "@/services/crypto/masterKeys";
import { readRecoveryWords } from "@/services/crypto/recoveryWords";
import { commit } from "@/services/sync/connection";
import type { SyncEngine } from "@/services/sync/engine";
import { SyncError, typingError } from "@/services/sync/errors";
import { forgetKey } from "@/services/sync/keyring";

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
  return requestToken(sync.dialer, { relayUrl: readRelayAddress(typed.relayUrl), contact });
}

const enter = (
  sync: SyncEngine,
  attempt: SignInAttempt,
  seed: Uint8Array,
  registration: Registration,
  { bringTrackers = false }: EntryOptions = {},
) =>
  sync.changeAccount(() =>
    enterAccount(sync.ctx, sync.dialer, {
      attempt,
      master: masterKeysOf(seed),
      registration,
      bringTrackers,
    }),
  );

/** On a relay that `needsSignUpCode`, the code of a live invite does as well. */
export async function createAccount(
  sync: SyncEngine,
  attempt: SignInAttempt,
  options: EntryOptions & { signUpCode?: string; inviteCode?: string } = {},
): Promise<void> {
  const signUpCode = options.signUpCode?.trim() || undefined;
  const invite = attempt.needsSignUpCode && options.inviteCode;
  const inviteCode = invite ? (await typedCodeKeys("invite", invite)).lookup : undefined;
  const { seed } = await keysForNewAccount(sync.ctx);
  await enter(sync, attempt, seed, { intent: "create", signUpCode, inviteCode }, options);
}

export async function joinWithLinkCode(
  sync: SyncEngine,
  attempt: SignInAttempt,
  typedCode: string,
  options?: EntryOptions,
): Promise<void> {
  const { lookup, parcelKey } = await typedCodeKeys("link", typedCode);
  try {
    const relay = sync.dialer.connect(attempt.relayUrl, attempt.token);
    const seed = openLinkParcel(parcelKey, (await relay.fetchLink({ code: lookup })).parcel);
    if (!seed) throw new SyncError("linkInvalid");
    await enter(sync, attempt, seed, { intent: "join", linkCode: lookup }, options);
  } catch (error) {
    throw isRefusal(error, "gone") ? new SyncError("linkInvalid") : error;
  }
}

export async function joinWithRecoveryKey(
  sync: SyncEngine,
  attempt: SignInAttempt,
  typedWords: string,
  options?: EntryOptions,
): Promise<void> {
  const reading = readRecoveryWords(typedWords);
  if ("fault" in reading) throw typingError(reading);
  await enter(sync, attempt, reading.seed, { intent: "join" }, options);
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
  if (!seed) throw new SyncError("unknownAccount");
  const attempt = await beginSignIn(sync, { ...account, relayUrl: relayUrl ?? account.relayUrl });
  const intent = putsAccountBack || account.signedOut === "relayForgot" ? "create" : "join";
  await enter(sync, attempt, seed, { intent, signUpCode: signUpCode?.trim() || undefined });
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
