import type { Change } from "@/db/database";
import { backgroundPace } from "@/services/backgroundPace";
import type { Context } from "@/services/context";
import type { RelayOptions } from "@/services/relay/session";
import { cleanUpTombstones } from "@/services/sync/engine/cleanUp";
import { type Connection, openConnection, SYNC_WRITE } from "@/services/sync/engine/connection";
import { Connector } from "@/services/sync/engine/connector";
import { SyncError } from "@/services/sync/engine/errors";
import { Loop } from "@/services/sync/engine/loop";
import { FailureCount, type SetTimer } from "@/services/sync/engine/retries";
import { endsSession } from "@/services/sync/engine/sessionEnd";
import { NO_PROGRESS, type SyncState } from "@/services/sync/engine/state";
import { StatusStore } from "@/services/sync/engine/status";
import { fetchPhoto } from "@/services/sync/photos/transfers";
import type { Pace } from "@/utils/pace";
import { createQueue } from "@/utils/queue";
import { MINUTE, SECOND } from "@/utils/time";

const FIRST_ROUND = 10 * SECOND;
const ROUND = 5 * MINUTE;

export type SyncOnce = (signal?: AbortSignal) => Promise<void>;

interface SyncOptions extends RelayOptions {
  /** Tests put their own in place of timers and of yielding. The clock is the Context's. */
  setTimer?: SetTimer;
  pace?: Pace;
}

const withTimeout: SetTimer = (action, delay) => {
  const timer = setTimeout(action, delay);
  return () => clearTimeout(timer);
};

const isLocalEdit = (changes: Change[]) =>
  changes.every(({ table }) => table !== SYNC_WRITE) &&
  changes.some(({ table }) => !table.startsWith("settings:"));

/** One device's sync. It does nothing until it is started or asked, and nothing when signed out. */
export class SyncEngine {
  private readonly status: StatusStore;
  private readonly inTurn = createQueue();
  private readonly setTimer: SetTimer;
  private readonly pacing: { pace: Pace; giveWay(): void };
  private readonly connector: Connector;
  private loop: Loop | null = null;
  private readonly singleRunFailures = new FailureCount();
  private isOnline = true;
  private isForeground = true;
  private unsubscribe: (() => void) | null = null;
  private cancelRound: (() => void) | null = null;

  constructor(
    readonly ctx: Context,
    readonly relayOptions: SyncOptions,
  ) {
    this.setTimer = relayOptions.setTimer ?? withTimeout;
    this.connector = new Connector(ctx, {
      open: () => this.connect(),
      onDrop: () => this.singleRunFailures.clear(),
    });
    this.status = new StatusStore(this.setTimer, () => ({
      isOnline: this.isOnline,
      // A started engine has no loop while an account action holds it up.
      isBusy: this.loop?.isBusy ?? this.unsubscribe !== null,
      failures: this.loop?.failures ?? [this.singleRunFailures],
    }));
    this.pacing = relayOptions.pace
      ? { pace: relayOptions.pace, giveWay() {} }
      : backgroundPace(ctx.db);
  }

  /** A new object after each change. */
  readonly getState = (): SyncState => this.status.state;
  readonly subscribe = (listener: () => void): (() => void) => this.status.subscribe(listener);

  start(): Promise<void> {
    this.unsubscribe ??= this.ctx.db.subscribe((changes) => {
      if (!this.connector.current || !isLocalEdit(changes)) return;
      this.pacing.giveWay();
      this.wake();
    });
    if (!this.cancelRound) this.planRound(FIRST_ROUND);
    return this.whilePaused(async () => {});
  }

  /** Resolves once nothing more will touch the database or the relay. */
  stop(): Promise<void> {
    this.unsubscribe?.();
    this.cancelRound?.();
    this.unsubscribe = this.cancelRound = null;
    return this.inTurn(() => this.halt());
  }

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.status.update();
    this.restart();
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    if (isForeground) this.syncNow();
    else this.loop?.endLongPoll();
  }

  /** Tries at once, whatever the backoff. Only a wait that the relay asked for is kept. */
  syncNow(): void {
    // With no loop, starting may have failed, as it does while the secure store is locked.
    // Offline, a restart also gives up the requests that are still hanging.
    if (this.loop && this.status.state.status !== "offline") this.loop.retryNow();
    else this.restart();
    this.status.update();
  }

  /** Pulls, sends and moves photos until nothing is left to do. Rejects if any of it failed. */
  syncOnce({ signal }: { signal?: AbortSignal } = {}): Promise<void> {
    return this.whilePaused(async () => {
      await cleanUpTombstones(this.ctx);
      if (!(await this.connector.open())) return;
      await this.connector.guarded((conn) => this.runOnce(conn, signal));
    });
  }

  /** Fetches a photo ahead of the others. Resolves to its `localPath`, or null if it is not there yet. */
  fetchPhoto(trackerId: string, photoId: string): Promise<string | null> {
    return this.ask((conn) => fetchPhoto(conn, trackerId, photoId));
  }

  /** Runs a request of the user's while the loop goes on. */
  async ask<T>(work: (conn: Connection) => Promise<T>): Promise<T> {
    const conn = await this.inTurn(() => this.connector.signedIn());
    try {
      return await work(conn);
    } catch (error) {
      await this.signOutIfRefused(conn, error);
      throw error;
    }
  }

  /** Like `ask`, and then wakes the loop, for a request that may leave something to send. */
  withRelay<T>(work: (conn: Connection) => Promise<T>): Promise<T> {
    return this.ask(work).finally(() => this.wake());
  }

  /** Pauses the loop for work that may sign the device in or out, and then connects afresh. */
  changeAccount<T>(work: () => Promise<T>): Promise<T> {
    return this.whilePaused(() => work().finally(() => this.connector.drop()));
  }

  /** Like `changeAccount`, for work that needs the present account's connection. */
  changeSession<T>(work: (conn: Connection, syncOnce: SyncOnce) => Promise<T>): Promise<T> {
    return this.changeAccount(() =>
      this.connector.guarded((conn) => work(conn, (signal) => this.runOnce(conn, signal))),
    );
  }

  private restart() {
    if (this.unsubscribe) this.whilePaused(async () => {}).catch(() => {});
  }

  private async connect(): Promise<Connection | null> {
    const conn = await openConnection(this.ctx, this.relayOptions, {
      pace: this.pacing.pace,
      report: (progress) => this.status.update(progress),
    });
    await this.status.follow(conn);
    return conn;
  }

  private async signOutIfRefused(conn: Connection, error: unknown) {
    if (!endsSession(error)) return;
    await this.whilePaused(async () => {
      if (this.connector.current === conn) await this.connector.endSessionFor(error);
    });
  }

  private startLoop(conn: Connection, isSingleRun: boolean): Loop {
    this.loop = new Loop(conn, {
      isSingleRun,
      setTimer: this.setTimer,
      isForeground: () => this.isForeground,
      onCaughtUp: () => this.status.noteSynced(),
      recount: (soon) => (soon ? this.status.recountSoon() : this.status.recount()),
      onChange: (error) => {
        this.status.update();
        this.signOutIfRefused(conn, error).catch(() => {});
      },
    });
    return this.loop;
  }

  private async runOnce(conn: Connection, signal?: AbortSignal) {
    const loop = this.startLoop(conn, true);
    const stop = () => void loop.stop();
    if (signal?.aborted) stop();
    signal?.addEventListener("abort", stop);
    try {
      await loop.finish();
      this.singleRunFailures.clear();
    } catch (error) {
      this.singleRunFailures.add(error);
      if (!signal?.aborted) throw error;
    } finally {
      signal?.removeEventListener("abort", stop);
      await this.halt();
    }
    if (signal?.aborted) throw new SyncError("cancelled");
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
    this.status.cancelRecount();
    this.status.update(NO_PROGRESS);
  }

  private async resume() {
    const conn = await this.connector.open();
    if (conn && this.unsubscribe && this.isOnline) this.startLoop(conn, false);
    await this.status.recount();
  }

  private wake() {
    this.loop?.onLocalChange();
    if (this.unsubscribe) this.status.recountSoon();
    this.status.update();
  }

  /**
   * Every few minutes, retries the work that has no backoff of its own, such as work over quota.
   */
  private planRound(delay: number) {
    this.cancelRound = this.setTimer(() => {
      this.planRound(ROUND);
      cleanUpTombstones(this.ctx).catch(() => {});
      if (delay === ROUND) this.loop?.retryUnlessBackingOff();
    }, delay);
  }
}
