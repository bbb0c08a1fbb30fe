import type { Change } from "@/db/database";
import type { Dialer } from "@/services/account/session";
import type { Context } from "@/services/context";
import { politePace } from "@/services/politePace";
import { cleanUpTombstones } from "@/services/sync/cleanUp";
import { type Connection, openConnection, SYNC_WRITE } from "@/services/sync/connection";
import { Connector, sessionEndOf } from "@/services/sync/connector";
import { type Schedule, Tally } from "@/services/sync/lane";
import { Loop } from "@/services/sync/loop";
import { runPass } from "@/services/sync/pass";
import { fetchPhoto } from "@/services/sync/photoTransfers";
import { NO_PROGRESS, type SyncState } from "@/services/sync/state";
import { StatusBoard } from "@/services/sync/status";
import type { Pace } from "@/utils/pace";
import { createQueue } from "@/utils/queue";
import { MINUTE, SECOND } from "@/utils/time";

const FIRST_ROUND = 10 * SECOND;
const ROUND = 5 * MINUTE;

interface SyncOptions extends Dialer {
  /** Tests put their own in place of timers and of yielding. The clock is the Context's. */
  schedule?: Schedule;
  pace?: Pace;
}

const withTimeout: Schedule = (action, delay) => {
  const timer = setTimeout(action, delay);
  return () => clearTimeout(timer);
};

const isLocalEdit = (changes: Change[]) =>
  changes.every(({ table }) => table !== SYNC_WRITE) &&
  changes.some(({ table }) => !table.startsWith("settings:"));

/** One device's sync. It does nothing until it is started or asked, and nothing when signed out. */
export class SyncEngine {
  private readonly board: StatusBoard;
  private readonly inTurn = createQueue();
  private readonly schedule: Schedule;
  private readonly pacing: { pace: Pace; giveWay(): void };
  private readonly connector: Connector;
  private loop: Loop | null = null;
  private readonly passes = new Tally();
  private isOnline = true;
  private isForeground = true;
  private unsubscribe: (() => void) | null = null;
  private cancelRound: (() => void) | null = null;

  constructor(
    readonly ctx: Context,
    readonly dialer: SyncOptions,
  ) {
    this.schedule = dialer.schedule ?? withTimeout;
    this.connector = new Connector(ctx, {
      open: () => this.connect(),
      onDrop: () => this.passes.clear(),
    });
    this.board = new StatusBoard(this.schedule, () => ({
      isOnline: this.isOnline,
      isBusy: !!this.loop?.isBusy,
      tallies: this.loop?.lanes.map(({ tally }) => tally) ?? [this.passes],
    }));
    this.pacing = dialer.pace ? { pace: dialer.pace, giveWay() {} } : politePace(ctx.db);
  }

  /** A new object after each change. */
  readonly getState = (): SyncState => this.board.state;
  readonly subscribe = (listener: () => void): (() => void) => this.board.subscribe(listener);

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
    this.board.update();
    this.restart();
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    if (isForeground) this.syncNow();
    else this.loop?.endLongPoll();
  }

  /** Tries at once, whatever the backoff. */
  syncNow(): void {
    // With no loop, starting may have failed, as it does while the secure store is locked.
    if (this.loop) this.loop.hurry();
    else this.restart();
    this.board.update();
  }

  /** One whole pass, with nothing running beside it. Rejects if the pass fails. */
  syncOnce(): Promise<void> {
    return this.whilePaused(async () => {
      await cleanUpTombstones(this.ctx);
      if (await this.connector.open()) await this.connector.guarded((conn) => this.pass(conn));
    });
  }

  /** Fetches a photo ahead of the others. Resolves to its `localPath`, or null if it is not there yet. */
  fetchPhoto(trackerId: string, photoId: string): Promise<string | null> {
    return this.ask((conn) => fetchPhoto(conn, trackerId, photoId));
  }

  /** For a request of the user's, beside the loop. */
  async ask<T>(work: (conn: Connection) => Promise<T>): Promise<T> {
    const conn = await this.inTurn(() => this.connector.signedIn());
    try {
      return await work(conn);
    } catch (error) {
      await this.heed(conn, error);
      throw error;
    }
  }

  /** The same, for one that may leave the loop something to do. */
  withRelay<T>(work: (conn: Connection) => Promise<T>): Promise<T> {
    return this.ask(work).finally(() => this.wake());
  }

  /** For work after which the device may be in another account, or in none. */
  changeAccount<T>(work: () => Promise<T>): Promise<T> {
    return this.whilePaused(() => work().finally(() => this.connector.drop()));
  }

  /** The same, for work that needs the present account. It may run a whole pass first. */
  changeSession<T>(work: (conn: Connection, pass: () => Promise<void>) => Promise<T>): Promise<T> {
    return this.changeAccount(() =>
      this.connector.guarded((conn) => work(conn, () => this.pass(conn))),
    );
  }

  private restart() {
    if (this.unsubscribe) this.whilePaused(async () => {}).catch(() => {});
  }

  private async connect(): Promise<Connection | null> {
    const conn = await openConnection(this.ctx, this.dialer, {
      pace: this.pacing.pace,
      report: (progress) => this.board.update(progress),
    });
    await this.board.follow(conn);
    return conn;
  }

  private async heed(conn: Connection, error: unknown) {
    if (!sessionEndOf(error)) return;
    await this.whilePaused(async () => {
      if (this.connector.current === conn) await this.connector.endSessionFor(error);
    });
  }

  private async pass(conn: Connection) {
    try {
      await runPass(conn);
      await this.board.noteSynced();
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
    this.board.cancelRecount();
    this.board.update(NO_PROGRESS);
  }

  private async resume() {
    const conn = await this.connector.open();
    if (conn && this.unsubscribe && this.isOnline) {
      this.loop = new Loop(conn, {
        schedule: this.schedule,
        isForeground: () => this.isForeground,
        onCaughtUp: () => this.board.noteSynced(),
        recount: (soon) => (soon ? this.board.recountSoon() : this.board.recount()),
        onRest: (error) => {
          this.board.update();
          this.heed(conn, error).catch(() => {});
        },
      });
    }
    await this.board.recount();
  }

  private wake() {
    this.loop?.wake();
    if (this.unsubscribe) this.board.recountSoon();
    this.board.update();
  }

  /** What failed quietly, such as work over quota, gets another try in each round. */
  private planRound(delay: number) {
    this.cancelRound = this.schedule(() => {
      this.planRound(ROUND);
      cleanUpTombstones(this.ctx).catch(() => {});
      if (delay === ROUND) this.loop?.revisit();
    }, delay);
  }
}
