import { countPending } from "@/db/sync/counts";
import { RelayUnreachable } from "@/protocol/errors";
import { lastSyncSetting } from "@/services/accountStore";
import { type Connection, commit } from "@/services/sync/engine/connection";
import { type SyncProblemCode, syncProblemOf } from "@/services/sync/engine/errors";
import { isOverQuota } from "@/services/sync/engine/jobs";
import { isPullRequested } from "@/services/sync/engine/pullRequest";
import type { FailureCount, SetTimer } from "@/services/sync/engine/retries";
import { SYNC_OFF, type SyncState } from "@/services/sync/engine/state";
import { isAnyAwaitingOwner } from "@/services/sync/keys/awaitingOwner";
import { countFailedDownloads } from "@/services/sync/photos/transfers";
import { deniedTrackers } from "@/services/sync/recovery/lostTrackers";
import { MINUTE, SECOND } from "@/utils/time";

const FAILURES_BEFORE_ERROR = 5;

interface Activity {
  isOnline: boolean;
  /** Work is under way or waiting. */
  isBusy: boolean;
  failures: FailureCount[];
}

/** What keeps sync from ever finishing by itself, if anything does. */
function lastingProblem(conn: Connection, state: SyncState): SyncProblemCode | null {
  if (isOverQuota(conn)) return "overQuota";
  if (deniedTrackers(conn).size > 0) return "relayFailed";
  if (isAnyAwaitingOwner(conn)) return "awaitingOwner";
  return state.setAside > 0 ? "changesRefused" : null;
}

function statusOf(
  conn: Connection,
  { isOnline, isBusy, failures }: Activity,
  state: SyncState,
): Pick<SyncState, "status" | "problem"> {
  if (!isOnline || failures.some(({ last }) => last instanceof RelayUnreachable)) {
    return { status: "offline", problem: null };
  }
  const failing = failures.find(({ errors }) => errors >= FAILURES_BEFORE_ERROR);
  if (failing) return { status: "error", problem: syncProblemOf(failing.last) };
  const code = lastingProblem(conn, state);
  if (code) return { status: "error", problem: { code } };
  const isBehind =
    isBusy ||
    isPullRequested(conn) ||
    failures.some(({ all }) => all > 0) ||
    state.download !== null ||
    state.queued + state.photosToSend + state.photosToFetch + state.photosAwaited > 0;
  return { status: isBehind ? "syncing" : "upToDate", problem: null };
}

/** After a complete sync: whether the relay still holds something that this device could not get. */
export async function hasUnreceivedData(conn: Connection): Promise<boolean> {
  const { ctx, master } = conn;
  const { unreadable } = await ctx.db.read((session) => countPending(session, master.userId));
  return unreadable + countFailedDownloads(conn).unreadable + deniedTrackers(conn).size > 0;
}

/** Keeps the state that screens show. */
export class StatusStore {
  state = SYNC_OFF;
  private readonly listeners = new Set<() => void>();
  private conn: Connection | null = null;
  private savedSyncAt = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly setTimer: SetTimer,
    private readonly readActivity: () => Activity,
  ) {}

  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Starts afresh with another account, or with none. */
  async follow(conn: Connection | null): Promise<void> {
    const lastSyncAt = (await conn?.ctx.db.read(lastSyncSetting.get)) ?? null;
    [this.conn, this.savedSyncAt] = [conn, 0];
    this.update({ ...SYNC_OFF, lastSyncAt });
  }

  update(changes: Partial<SyncState> = {}): void {
    const next = { ...this.state, ...changes };
    if (this.conn) Object.assign(next, statusOf(this.conn, this.readActivity(), next));
    if (JSON.stringify(next) === JSON.stringify(this.state)) return;
    this.state = next;
    for (const listener of [...this.listeners]) listener();
  }

  async noteSynced(): Promise<void> {
    const { conn } = this;
    if (!conn) return;
    const now = conn.ctx.now();
    if (Math.abs(now - this.savedSyncAt) >= MINUTE) {
      await commit(conn, (tx) => lastSyncSetting.set(tx, now));
      this.savedSyncAt = now;
    }
    this.update({ lastSyncAt: now });
  }

  async recount(): Promise<void> {
    const { conn } = this;
    if (!conn) return;
    const counts = await conn.ctx.db.read((session) => countPending(session, conn.master.userId));
    if (conn !== this.conn) return;
    // The photos that this device lacks fall into three groups, which the screen words apart.
    const { absent, unreadable } = countFailedDownloads(conn);
    const lacking = Math.max(0, counts.photosToFetch - unreadable);
    const photosAwaited = Math.min(lacking, Math.max(0, absent - unreadable));
    this.update({
      ...counts,
      photosAwaited,
      photosToFetch: lacking - photosAwaited,
      unreadable: counts.unreadable + unreadable,
    });
  }

  /** Counting a long queue after every save would slow logging down. */
  recountSoon(): void {
    this.cancelTimer ??= this.setTimer(() => {
      this.cancelTimer = null;
      this.recount().catch(() => {});
    }, SECOND);
  }

  cancelRecount(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
