// What screens may know of sync without loading it.
import { create } from "zustand";
import { type Account, accountSetting } from "@/services/account/store";
import type { Context } from "@/services/context";
import type { SyncEngine } from "@/services/sync/engine";
import { SYNC_OFF, type SyncState, type SyncStatus } from "@/services/sync/state";

/** Long enough for the first screen's queries to go first. */
const START_DELAY_MS = 300;

interface Sync {
  /** Undefined while it loads, and null on a device that has never signed in. */
  account: Account | null | undefined;
  state: SyncState;
  running: { engine: SyncEngine; stop(): Promise<void> } | null;
}

export const useSync = create<Sync>(() => ({ account: undefined, state: SYNC_OFF, running: null }));

export const isSignedIn = ({ account }: Pick<Sync, "account">) => account?.signedOut === null;

export function statusOf(sync: Sync): SyncStatus {
  if (!isSignedIn(sync)) return "off";
  return sync.state.status === "off" ? "syncing" : sync.state.status;
}

/** The engine's code first runs here. It is in the same bundle, so this works offline too. */
export function loadEngine(ctx: Context): SyncEngine {
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { engineOf }: typeof import("@/stores/syncEngine") = require("@/stores/syncEngine");
  return engineOf(ctx);
}

/** Keeps `account` current, and loads the engine once someone is signed in. Returns how to stop. */
export function followAccount(ctx: Context): () => void {
  let isFollowing = true;
  let starter: ReturnType<typeof setTimeout> | undefined;

  async function read() {
    const account = (await ctx.db.read(accountSetting.get)) ?? null;
    if (!isFollowing) return;
    useSync.setState({ account });
    if (isSignedIn({ account })) starter ??= setTimeout(() => loadEngine(ctx), START_DELAY_MS);
  }

  void read();
  const unsubscribe = ctx.db.subscribe((changes) => {
    if (changes.some(({ table }) => table === accountSetting.table)) void read();
  });
  return () => {
    isFollowing = false;
    clearTimeout(starter);
    unsubscribe();
    void useSync.getState().running?.stop();
    useSync.setState(useSync.getInitialState());
  };
}
