import { Backoff, type SetTimer } from "@/services/sync/engine/retries";

/** Runs one job whenever it is woken, never twice at once, and backs off while it fails. */
export class RetryingJob {
  readonly backoff: Backoff;
  /** Null while it is idle or waiting to retry. */
  running: Promise<void> | null = null;
  private isDue = false;
  private isClosed = false;

  constructor(
    private readonly job: () => Promise<void>,
    setTimer: SetTimer,
    private readonly onRunEnded: (error?: unknown) => void,
  ) {
    this.backoff = new Backoff(setTimer, () => this.wake());
  }

  get isBusy(): boolean {
    return this.isDue || this.running !== null;
  }

  wake(): void {
    this.isDue = true;
    // Deferred, so that `running` is set before the job can end.
    if (!this.backoff.isWaiting) this.running ??= Promise.resolve().then(() => this.run());
  }

  /** Resolves once the run under way, if any, has ended. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.running;
  }

  private async run() {
    const { backoff } = this;
    while (this.isDue && !this.isClosed && !backoff.isWaiting) {
      this.isDue = false;
      try {
        await this.job();
        backoff.failures.clear();
      } catch (error) {
        if (this.isClosed) break;
        this.isDue = true;
        backoff.fail(error);
      }
      if (this.isDue) this.onRunEnded(backoff.failures.last);
    }
    this.running = null;
    if (!this.isClosed) this.onRunEnded();
  }
}
