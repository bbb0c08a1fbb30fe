import { countPending } from "@/db/sync/counts";
import { RelayUnreachable } from "@/protocol/errors";
import { lastSyncSetting } from "@/services/account/store";
import { type Connection, commit } from "@/services/sync/connection";
import { syncProblemOf } from "@/services/sync/errors";
import type { Schedule, Tally } from "@/services/sync/lane";
import { SYNC_OFF, type SyncState } from "@/services/sync/state";
import { MINUTE, SECOND } from "@/utils/time";

const FAILURES_BEFORE_ERROR = 5;

interface Signs {
  isOnline: boolean;
  /** Work is under way or waiting. */
  isBusy: boolean;
  tallies: Tally[];
}

function statusOf({ memory }: Connection, signs: Signs): Pick<SyncState, "status" | "problem"> {
  const { tallies } = signs;
  if (!signs.isOnline || tallies.some(({ last }) => last instanceof RelayUnreachable)) {
    return { status: "offline", problem: null };
  }
  const failing = tallies.find(({ errors }) => errors >= FAILURES_BEFORE_ERROR);
  if (failing) return { status: "error", problem: syncProblemOf(failing.last) };
  if (memory.overQuota.records || memory.overQuota.photos) {
    return { status: "error", problem: { code: "overQuota" } };
  }
  if (memory.denied.size > 0) return { status: "error", problem: { code: "relayFailed" } };
  if (memory.awaitingOwner.size > 0) return { status: "error", problem: { code: "awaitingOwner" } };
  const isBehind = signs.isBusy || memory.mustPull || tallies.some(({ failures }) => failures > 0);
  return { status: isBehind ? "syncing" : "upToDate", problem: null };
}

/** Keeps the state that screens show. */
export class StatusBoard {
  state = SYNC_OFF;
  private readonly listeners = new Set<() => void>();
  private conn: Connection | null = null;
  private savedSyncAt = 0;
  private cancelTimer: (() => void) | null = null;

  constructor(
    private readonly schedule: Schedule,
    private readonly readSigns: () => Signs,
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
    if (this.conn) {
      const signs = this.readSigns();
      const isBusy = signs.isBusy || next.queued > 0 || next.download !== null;
      Object.assign(next, statusOf(this.conn, { ...signs, isBusy }));
    }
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
    const unreadable = counts.unreadable + conn.memory.unreadablePhotos.size;
    if (conn === this.conn) this.update({ ...counts, unreadable });
  }

  /** Counting a long queue after every save would slow logging down. */
  recountSoon(): void {
    this.cancelTimer ??= this.schedule(() => {
      this.cancelTimer = null;
      this.recount().catch(() => {});
    }, SECOND);
  }

  cancelRecount(): void {
    this.cancelTimer?.();
    this.cancelTimer = null;
  }
}
