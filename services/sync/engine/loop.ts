import { listPendingImports } from "@/db/imports";
import { RELAY_LIMITS } from "@/protocol/limits";
import { abortedBy } from "@/services/relay/calls";
import type { Connection } from "@/services/sync/engine/connection";
import { fetchDevices } from "@/services/sync/engine/deviceList";
import { movePhotos, prepare, send } from "@/services/sync/engine/jobs";
import { retireOldAccounts } from "@/services/sync/engine/oldAccounts";
import { clearPullRequest, isPullRequested, requestPull } from "@/services/sync/engine/pullRequest";
import {
  type Backoff,
  type FailureCount,
  type SetTimer,
  TrackerRetries,
} from "@/services/sync/engine/retries";
import { RetryingJob } from "@/services/sync/engine/retryingJob";
import { retryAbsentPhotos } from "@/services/sync/photos/transfers";
import { type PullOptions, pull } from "@/services/sync/records/pull";
import { retryDeniedTrackers } from "@/services/sync/recovery/lostTrackers";
import { SECOND } from "@/utils/time";

/** A relay answers a long poll within its wait, even with no news. */
export const LONG_POLL_OVERDUE = (RELAY_LIMITS.waitSeconds + 3) * SECOND;

interface LoopOptions {
  /** A single run makes no long poll and retries nothing, so it ends: see `finish`. */
  isSingleRun: boolean;
  setTimer: SetTimer;
  isForeground(): boolean;
  onCaughtUp(): Promise<void>;
  /** Something was sent or received. With `soon`, the counts need not follow at once. */
  recount(soon?: "soon"): Promise<void> | void;
  /** The status may have changed. `error` is the failure of a whole job. */
  onChange(error?: unknown): void;
}

const neverFire: SetTimer = () => () => {};

/**
 * Decides when to pull, send and move photos. The jobs run side by side, so that a new entry waits
 * neither for the long poll nor for a photo.
 */
export class Loop {
  private readonly conn: Connection;
  private readonly stopping = new AbortController();
  private poll: AbortController | null = null;
  private isLongPoll = false;
  private isPollOverdue = false;
  private sending: Promise<unknown> | null = null;
  private isUploading = false;
  private readonly skipped: PullOptions["skipped"] = new Map();
  private readonly jobs: Record<"pull" | "send" | "photos" | "account", RetryingJob>;
  private readonly retries: Record<"pull" | "send" | "photos", TrackerRetries>;

  constructor(
    conn: Connection,
    private readonly options: LoopOptions,
  ) {
    const { signal } = this.stopping;
    this.conn = {
      ...conn,
      relay: abortedBy(signal, conn.relay),
      relayOptions: {
        ...conn.relayOptions,
        connect: (origin, token) => abortedBy(signal, conn.relayOptions.connect(origin, token)),
      },
      pace() {
        if (signal.aborted) throw new Error("Sync has stopped");
        return conn.pace();
      },
      report: (progress) => {
        const upload = progress.upload ?? progress.reencryption;
        if (upload) this.noteLongUpload(upload.done);
        conn.report(progress);
      },
    };
    const { isSingleRun, onChange } = options;
    const setTimer = isSingleRun ? neverFire : options.setTimer;
    const retries = (onDue: () => void) =>
      new TrackerRetries(setTimer, { isStopped: () => signal.aborted, onFailure: onChange, onDue });
    this.jobs = {
      pull: new RetryingJob(() => this.pullJob(), setTimer, onChange),
      send: new RetryingJob(() => this.sendJob(), setTimer, onChange),
      photos: new RetryingJob(() => this.photoJob(), setTimer, onChange),
      // Its failures do not show in the status, since they may concern an earlier account.
      account: new RetryingJob(
        () => this.accountJob(),
        setTimer,
        () => {},
      ),
    };
    this.retries = {
      pull: retries(() => this.pullNow()),
      send: retries(() => this.jobs.send.wake()),
      photos: retries(() => this.jobs.photos.wake()),
    };
    this.retryNow();
  }

  get isBusy(): boolean {
    return this.jobs.send.isBusy || this.jobs.photos.isBusy || this.isPollOverdue;
  }

  /** One count for each job or tracker that is failing now. */
  get failures(): FailureCount[] {
    return this.backoffs
      .filter((backoff) => backoff !== this.jobs.account.backoff && backoff.failures.all > 0)
      .map(({ failures }) => failures);
  }

  /** Starts over with a pull, whatever has failed lately. */
  retryNow(): void {
    retryDeniedTrackers(this.conn);
    retryAbsentPhotos(this.conn);
    for (const backoff of this.backoffs) backoff.endWait();
    this.pullNow();
    for (const job of Object.values(this.jobs)) job.wake();
  }

  /** Like `retryNow`, unless pulls are failing, whose backoff should not be cut short. */
  retryUnlessBackingOff(): void {
    if (this.jobs.pull.backoff.failures.all === 0) this.retryNow();
  }

  onLocalChange(): void {
    this.jobs.send.wake();
    this.pullIfRequested();
    for (const backoff of this.backoffs) backoff.shorten();
  }

  /**
   * For when the app goes to the background, where timers stop and a long poll would only time out.
   */
  endLongPoll(): void {
    if (!isPullRequested(this.conn)) this.poll?.abort();
  }

  /** For a single run: waits until all that can be done is done, then rejects if anything failed. */
  async finish(): Promise<void> {
    const running = () => Object.values(this.jobs).flatMap((job) => job.running ?? []);
    while (running().length > 0) await Promise.all(running());
    const [failure] = this.failures;
    if (failure) throw failure.last;
  }

  async stop(): Promise<void> {
    const closing = Object.values(this.jobs).map((job) => job.close());
    this.stopping.abort();
    this.poll?.abort();
    for (const backoff of this.backoffs) backoff.endWait();
    await Promise.all(closing);
  }

  private get backoffs(): Backoff[] {
    return [
      ...Object.values(this.jobs).map(({ backoff }) => backoff),
      ...Object.values(this.retries).flatMap(({ all }) => all),
    ];
  }

  private pullNow() {
    requestPull(this.conn);
    this.poll?.abort();
    this.jobs.pull.wake();
  }

  private pullIfRequested() {
    if (!isPullRequested(this.conn)) return;
    if (this.isLongPoll) this.poll?.abort();
    this.jobs.pull.wake();
  }

  /**
   * Ends the long poll when a long upload starts, or it would download the upload's first batch.
   */
  private noteLongUpload(done: number) {
    if (!this.isUploading && done === 0 && this.isLongPoll) {
      this.poll?.abort();
      this.jobs.pull.wake();
    }
    this.isUploading = true;
  }

  private sleep(delay: number, signal: AbortSignal): Promise<void> {
    return new Promise((resume) => {
      const cancel = this.options.setTimer(end, delay);
      function end() {
        cancel();
        signal.removeEventListener("abort", end);
        resume();
      }
      if (signal.aborted) end();
      else signal.addEventListener("abort", end);
    });
  }

  /**
   * Shows Syncing once a long poll is overdue. The request goes on, since it may be bringing a
   * large page over a slow line.
   */
  private watchForOverduePoll(): () => void {
    const cancel = this.options.setTimer(() => {
      this.isPollOverdue = true;
      this.options.onChange();
    }, LONG_POLL_OVERDUE);
    return () => {
      cancel();
      this.isPollOverdue = false;
    };
  }

  private async pullJob() {
    const { conn, options, skipped } = this;
    const retries = this.retries.pull;
    // A pull in the middle of a long upload would bring this device's own records back.
    if (this.isUploading) await this.sending?.catch(() => {});
    const wait = !isPullRequested(conn);
    const mayWait = options.isForeground() && !options.isSingleRun;
    if (this.stopping.signal.aborted || (wait && !mayWait)) return;
    const poll = new AbortController();
    [this.poll, this.isLongPoll] = [poll, wait];
    const started = conn.ctx.now();
    const stopWatching = wait ? this.watchForOverduePoll() : undefined;
    let hasNews = false;
    try {
      await retries.round(async () => {
        await prepare(conn, retries);
        hasNews = await pull(conn, { wait, signal: poll.signal, retries, skipped });
        return true;
      });
    } catch (error) {
      if (poll.signal.aborted) return;
      requestPull(conn);
      throw error;
    } finally {
      stopWatching?.();
    }
    if (!wait && !poll.signal.aborted) clearPullRequest(conn);
    if (this.jobs.pull.backoff.failures.all > 0) {
      // The relay is back, so what failed while it was away need not wait any longer.
      for (const backoff of this.backoffs) backoff.shorten();
    }
    if (hasNews || !wait) this.jobs.send.wake();
    await options.onCaughtUp();
    // A proxy may answer a long poll at once.
    if (wait && !hasNews && conn.ctx.now() - started < SECOND) {
      await this.sleep(SECOND, poll.signal);
    }
    this.jobs.pull.wake();
  }

  private async sendJob() {
    const { conn, options } = this;
    if (isPullRequested(conn)) return;
    const sending = send(conn, this.retries.send);
    this.sending = sending;
    try {
      if (await sending) this.jobs.send.wake();
      else this.jobs.photos.wake();
    } finally {
      [this.sending, this.isUploading] = [null, false];
      this.pullIfRequested();
      await options.recount();
    }
    // Each of an import's commits wakes this job, which would scan its held-back rows every time.
    if (!options.isSingleRun && (await conn.ctx.db.read(listPendingImports)).length > 0) {
      await this.sleep(SECOND, this.stopping.signal);
    }
  }

  private async photoJob() {
    const { conn, options } = this;
    if (isPullRequested(conn)) return;
    let hasMoved = false;
    try {
      const hasMore = await movePhotos(conn, this.retries.photos, () => {
        hasMoved = true;
        void options.recount("soon");
      });
      if (hasMore) this.jobs.send.wake();
    } finally {
      this.pullIfRequested();
      if (hasMoved) await options.recount();
    }
  }

  private async accountJob() {
    await retireOldAccounts(this.conn.ctx, this.conn.relayOptions);
    if (!this.options.isSingleRun) await fetchDevices(this.conn);
  }
}
