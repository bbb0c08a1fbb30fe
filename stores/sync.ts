// What screens may know of sync without loading it.
import { create } from "zustand";
import { type Account, accountSetting } from "@/services/accountStore";
import type { Context } from "@/services/context";
import { SYNC_OFF, type SyncEngine, type SyncState, type SyncStatus } from "@/services/sync";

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

/** The app's one engine, started at the first call. It is in the main bundle, so this works offline. */
export function loadEngine(ctx: Context): SyncEngine {
  const { running } = useSync.getState();
  if (running) return running.engine;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { startEngine }: typeof import("@/stores/syncEngine") = require("@/stores/syncEngine");
  const started = startEngine(ctx, (state) => useSync.setState({ state }));
  useSync.setState({ running: started });
  return started.engine;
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
