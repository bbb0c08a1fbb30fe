import { listPendingImports } from "@/db/imports";
import { relayClientFrom } from "@/protocol/client";
import { call } from "@/services/account/session";
import type { Connection } from "@/services/sync/connection";
import { Lane, type Schedule } from "@/services/sync/lane";
import { movePhotos, prepare, send } from "@/services/sync/pass";
import { pull } from "@/services/sync/pull";
import { SECOND } from "@/utils/time";

interface LoopHooks {
  schedule: Schedule;
  isForeground(): boolean;
  onCaughtUp(): Promise<void>;
  /** Something was sent or received. With `soon`, the counts need not follow at once. */
  recount(soon?: "soon"): Promise<void> | void;
  onRest(error?: unknown): void;
}

/**
 * Keeps a device in step while it is online. The three jobs run side by side, so that a new entry
 * waits neither for the long poll nor for a photo.
 */
export class Loop {
  private readonly conn: Connection;
  private readonly stopping = new AbortController();
  private poll: AbortController | null = null;
  private isWaiting = false;
  private sending: Promise<unknown> | null = null;
  private isUploading = false;
  private readonly puller: Lane;
  private readonly sender: Lane;
  private readonly photos: Lane;
  readonly lanes: Lane[];

  constructor(
    conn: Connection,
    private readonly hooks: LoopHooks,
  ) {
    const { signal } = this.stopping;
    this.conn = {
      ...conn,
      relay: relayClientFrom(conn.relay.origin, (name, input, own) =>
        call(conn.relay, name, input, own ?? signal),
      ),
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
    const lane = (job: () => Promise<void>) => new Lane(job, hooks.schedule, hooks.onRest);
    this.puller = lane(() => this.pullJob());
    this.sender = lane(() => this.sendJob());
    this.photos = lane(() => this.photoJob());
    this.lanes = [this.puller, this.sender, this.photos];
    this.hurry();
  }

  get isBusy(): boolean {
    return this.sender.isBusy || this.photos.isBusy;
  }

  /** Starts over with a pull, whatever has failed lately. */
  hurry(): void {
    const { memory } = this.conn;
    memory.mustPull = true;
    memory.denied.clear();
    memory.absentPhotos.clear();
    this.poll?.abort();
    for (const lane of this.lanes) lane.hurry();
  }

  /** The same, but only if nothing is backing off. */
  revisit(): void {
    if (this.lanes.every(({ tally }) => tally.failures === 0)) this.hurry();
  }

  /** For a change that was made on this device. */
  wake(): void {
    this.sender.wake();
    this.followMemory();
    for (const lane of this.lanes) lane.nudge();
  }

  /** Timers stop in the background, where a held request would only run out. */
  endLongPoll(): void {
    if (!this.conn.memory.mustPull) this.poll?.abort();
  }

  async stop(): Promise<void> {
    const closing = this.lanes.map((lane) => lane.close());
    this.stopping.abort();
    this.poll?.abort();
    await Promise.all(closing);
  }

  /** A request that the relay is holding would bring the first batch straight back. */
  private noteLongUpload(done: number) {
    if (!this.isUploading && done === 0 && this.isWaiting) {
      this.poll?.abort();
      this.puller.wake();
    }
    this.isUploading = true;
  }

  private followMemory() {
    if (!this.conn.memory.mustPull) return;
    if (this.isWaiting) this.poll?.abort();
    this.puller.wake();
  }

  private rest(delay: number, signal: AbortSignal): Promise<void> {
    return new Promise((resume) => {
      const cancel = this.hooks.schedule(end, delay);
      function end() {
        cancel();
        signal.removeEventListener("abort", end);
        resume();
      }
      if (signal.aborted) end();
      else signal.addEventListener("abort", end);
    });
  }

  private async pullJob() {
    const { conn, hooks } = this;
    await prepare(conn);
    // A pull in the middle of a long upload would bring this device's own records back.
    if (this.isUploading) await this.sending?.catch(() => {});
    const wait = !conn.memory.mustPull;
    if (this.stopping.signal.aborted || (wait && !hooks.isForeground())) return;
    const poll = new AbortController();
    [this.poll, this.isWaiting] = [poll, wait];
    const started = conn.ctx.now();
    let hasNews: boolean;
    try {
      hasNews = await pull(conn, { wait, signal: poll.signal });
    } catch (error) {
      if (poll.signal.aborted) return;
      conn.memory.mustPull = true;
      throw error;
    }
    if (!wait && !poll.signal.aborted) conn.memory.mustPull = false;
    if (hasNews || !wait) this.sender.wake();
    await hooks.onCaughtUp();
    // Something on the way may answer at once instead of waiting.
    if (wait && !hasNews && conn.ctx.now() - started < SECOND) await this.rest(SECOND, poll.signal);
    this.puller.wake();
  }

  private async sendJob() {
    const { conn } = this;
    if (conn.memory.mustPull) return;
    const sending = send(conn);
    this.sending = sending;
    try {
      if (await sending) this.sender.wake();
      else this.photos.wake();
    } finally {
      [this.sending, this.isUploading] = [null, false];
      this.followMemory();
      await this.hooks.recount();
    }
    // Each of an import's commits wakes this job, which must look past all of its rows.
    if ((await conn.ctx.db.read(listPendingImports)).length > 0) {
      await this.rest(SECOND, this.stopping.signal);
    }
  }

  private async photoJob() {
    const { conn, hooks } = this;
    if (conn.memory.mustPull) return;
    let hasMoved = false;
    try {
      const hasMore = await movePhotos(conn, () => {
        hasMoved = true;
        void hooks.recount("soon");
      });
      if (hasMore) this.sender.wake();
    } finally {
      this.followMemory();
      if (hasMoved) await hooks.recount();
    }
  }
}
