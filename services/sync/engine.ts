import type { Change } from "@/db/database";
import { countPending } from "@/db/sync/counts";
import { isRefusal } from "@/protocol/errors";
import type { Dialer } from "@/services/account/session";
import { type Account, endSession, lastSyncSetting } from "@/services/account/store";
import type { Context } from "@/services/context";
import { cleanUpTombstones } from "@/services/sync/cleanUp";
import { type Connection, commit, openConnection, SYNC_WRITE } from "@/services/sync/connection";
import { SyncError } from "@/services/sync/errors";
import { type Schedule, Tally } from "@/services/sync/lane";
import { Loop } from "@/services/sync/loop";
import { runPass } from "@/services/sync/pass";
import { fetchPhoto } from "@/services/sync/photoTransfers";
import { politePace } from "@/services/sync/politePace";
import { NO_PROGRESS, SYNC_OFF, type SyncState } from "@/services/sync/state";
import { statusOf } from "@/services/sync/status";
import type { Pace } from "@/utils/pace";
import { createQueue } from "@/utils/queue";
import { MINUTE, SECOND } from "@/utils/time";

const FIRST_ROUND = 10 * SECOND;
const ROUND = 5 * MINUTE;

export interface SyncOptions extends Dialer {
  /** Tests put their own in place of timers and of yielding. The clock is the Context's. */
  schedule?: Schedule;
  pace?: Pace;
}

const withTimeout: Schedule = (action, delay) => {
  const timer = setTimeout(action, delay);
  return () => clearTimeout(timer);
};

function sessionEndOf(error: unknown): Account["signedOut"] {
  if (isRefusal(error, "signed_out")) return "elsewhere";
  if (isRefusal(error, "account_deleted")) return "accountDeleted";
  return isRefusal(error, "signup_closed") ? "relayForgot" : null;
}

const isLocalEdit = (changes: Change[]) =>
  changes.every(({ table }) => table !== SYNC_WRITE) &&
  changes.some(({ table }) => !table.startsWith("settings:"));

/** One device's sync. It does nothing until it is started or asked, and nothing when signed out. */
export class SyncEngine {
  private state = SYNC_OFF;
  private readonly listeners = new Set<() => void>();
  private readonly inTurn = createQueue();
  private readonly schedule: Schedule;
  private readonly pacing: { pace: Pace; giveWay(): void };
  /** Undefined until it has been opened; null when signed out. */
  private conn: Connection | null | undefined;
  private loop: Loop | null = null;
  private readonly passes = new Tally();
  private savedSyncAt = 0;
  private isOnline = true;
  private isForeground = true;
  private unsubscribe: (() => void) | null = null;
  private cancelRound: (() => void) | null = null;
  private cancelRecount: (() => void) | null = null;

  constructor(
    readonly ctx: Context,
    readonly dialer: SyncOptions,
  ) {
    this.schedule = dialer.schedule ?? withTimeout;
    this.pacing = dialer.pace ? { pace: dialer.pace, giveWay() {} } : politePace(ctx.db);
  }

  /** A new object after each change. */
  readonly getState = (): SyncState => this.state;

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  start(): Promise<void> {
    this.unsubscribe ??= this.ctx.db.subscribe((changes) => {
      if (!this.conn || !isLocalEdit(changes)) return;
      this.pacing.giveWay();
      this.wake();
    });
    if (!this.cancelRound) this.planRound(FIRST_ROUND);
    return this.whilePaused(async () => {});
  }

  /** Resolves once nothing more will touch the database or the relay. */
  stop(): Promise<void> {
    for (const cancel of [this.unsubscribe, this.cancelRound, this.cancelRecount]) cancel?.();
    this.unsubscribe = this.cancelRound = this.cancelRecount = null;
    return this.inTurn(() => this.halt());
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.update();
    if (this.unsubscribe) this.whilePaused(async () => {}).catch(() => {});
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    if (isForeground) this.syncNow();
    else this.loop?.endLongPoll();
  }

  /** Tries at once, whatever the backoff. */
  syncNow(): void {
    this.loop?.hurry();
    this.update();
  }

  /** One whole pass, with nothing running beside it. Rejects if the pass fails. */
  syncOnce(): Promise<void> {
    return this.whilePaused(async () => {
      await cleanUpTombstones(this.ctx);
      if (await this.connection()) await this.guarded((conn) => this.pass(conn));
    });
  }

  /** Fetches a photo ahead of the others. Resolves to its `localPath`, or null if it is not there yet. */
  fetchPhoto(trackerId: string, photoId: string): Promise<string | null> {
    return this.withRelay((conn) => fetchPhoto(conn, trackerId, photoId));
  }

  /** For a request of the user's, beside the loop. */
  async withRelay<T>(work: (conn: Connection) => Promise<T>): Promise<T> {
    const conn = await this.inTurn(() => this.signedIn());
    try {
      return await work(conn);
    } catch (error) {
      await this.heed(conn, error);
      throw error;
    } finally {
      this.wake();
    }
  }

  /** For work after which the device may be in another account, or in none. */
  changeAccount<T>(work: () => Promise<T>): Promise<T> {
    return this.whilePaused(() => work().finally(() => this.disconnect()));
  }

  /** The same, for work that needs the present account. It may run a whole pass first. */
  changeSession<T>(work: (conn: Connection, pass: () => Promise<void>) => Promise<T>): Promise<T> {
    return this.changeAccount(() => this.guarded((conn) => work(conn, () => this.pass(conn))));
  }

  private disconnect() {
    this.conn = undefined;
    this.savedSyncAt = 0;
    this.passes.clear();
  }

  private async connection(): Promise<Connection | null> {
    if (this.conn !== undefined) return this.conn;
    const conn = await openConnection(this.ctx, this.dialer, {
      pace: this.pacing.pace,
      report: (progress) => this.update(progress),
    });
    const lastSyncAt = (await this.ctx.db.read(lastSyncSetting.get)) ?? null;
    this.conn = conn;
    this.update({ ...SYNC_OFF, lastSyncAt });
    return conn;
  }

  private async signedIn(): Promise<Connection> {
    const conn = await this.connection();
    if (!conn) throw new SyncError("signedOut");
    return conn;
  }

  private async guarded<T>(work: (conn: Connection) => Promise<T>): Promise<T> {
    try {
      return await work(await this.signedIn());
    } catch (error) {
      await this.endSessionFor(error);
      throw error;
    }
  }

  private async endSessionFor(error: unknown) {
    const reason = sessionEndOf(error);
    if (!reason) return;
    await endSession(this.ctx, reason);
    this.disconnect();
  }

  private async heed(conn: Connection, error: unknown) {
    if (!sessionEndOf(error)) return;
    await this.whilePaused(async () => {
      if (this.conn === conn) await this.endSessionFor(error);
    });
  }

  private async pass(conn: Connection) {
    try {
      await runPass(conn);
      await this.noteSynced(conn);
      this.passes.clear();
    } catch (error) {
      this.passes.fail(error);
      throw error;
    }
  }

  private whilePaused<T>(work: () => Promise<T>): Promise<T> {
    return this.inTurn(async () => {
      await this.halt();
      try {
        return await work();
      } finally {
        await this.resume();
      }
    });
  }

  private async halt() {
    const { loop } = this;
    this.loop = null;
    await loop?.stop();
    this.update(NO_PROGRESS);
  }

  private async resume() {
    const conn = await this.connection();
    if (conn && this.unsubscribe && this.isOnline) {
      this.loop = new Loop(conn, {
        schedule: this.schedule,
        isForeground: () => this.isForeground,
        onCaughtUp: () => this.noteSynced(conn),
        recount: (soon) => (soon ? this.recountSoon() : this.recount()),
        onRest: (error) => {
          this.update();
          this.heed(conn, error).catch(() => {});
        },
      });
    }
    await this.recount();
  }

  private wake() {
    this.loop?.wake();
    this.recountSoon();
    this.update();
  }

  /** What failed quietly, such as work over quota, gets another try in each round. */
  private planRound(delay: number) {
    this.cancelRound = this.schedule(() => {
      this.planRound(ROUND);
      cleanUpTombstones(this.ctx).catch(() => {});
      if (delay === ROUND) this.loop?.revisit();
    }, delay);
  }

  private async noteSynced(conn: Connection) {
    const now = this.ctx.now();
    if (Math.abs(now - this.savedSyncAt) >= MINUTE) {
      await commit(conn, (tx) => lastSyncSetting.set(tx, now));
      this.savedSyncAt = now;
    }
    this.update({ lastSyncAt: now });
  }

  private async recount() {
    const { conn } = this;
    if (!conn) return;
    const counts = await this.ctx.db.read((session) => countPending(session, conn.master.userId));
    const unreadable = counts.unreadable + conn.memory.unreadablePhotos.size;
    if (conn === this.conn) this.update({ ...counts, unreadable });
  }

  private recountSoon() {
    if (!this.unsubscribe) return;
    this.cancelRecount ??= this.schedule(() => {
      this.cancelRecount = null;
      this.recount().catch(() => {});
    }, SECOND);
  }

  private update(changes: Partial<SyncState> = {}) {
    const { conn, loop, isOnline } = this;
    const next = { ...this.state, ...changes };
    if (conn) {
      const isBusy = !!loop?.isBusy || next.queued > 0 || next.download !== null;
      const tallies = loop?.lanes.map(({ tally }) => tally) ?? [this.passes];
      Object.assign(next, statusOf({ memory: conn.memory, isOnline, isBusy, tallies }));
    }
    if (JSON.stringify(next) === JSON.stringify(this.state)) return;
    this.state = next;
    for (const listener of [...this.listeners]) listener();
  }
}
