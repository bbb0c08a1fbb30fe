import { RelayUnreachable } from "@/protocol/errors";
import { MINUTE, SECOND } from "@/utils/time";

const FIRST_RETRY = 2 * SECOND;
const LONGEST_RETRY = 5 * MINUTE;

/** Runs an action later, and returns the way to call it off. */
export type Schedule = (action: () => void, delay: number) => () => void;

/** A run of failures. One with no answer means Offline, and does not count towards Error. */
export class Tally {
  failures = 0;
  errors = 0;
  last: unknown;

  fail(error: unknown) {
    this.failures++;
    if (!(error instanceof RelayUnreachable)) this.errors++;
    this.last = error;
  }

  clear() {
    [this.failures, this.errors, this.last] = [0, 0, undefined];
  }
}

/** Runs one job whenever it is due, never twice at once, and backs off while it fails. */
export class Lane {
  readonly tally = new Tally();
  private isDue = false;
  private isClosed = false;
  private running: Promise<void> | null = null;
  private retry: { cancel(): void; delay: number } | null = null;

  constructor(
    private readonly job: () => Promise<void>,
    private readonly schedule: Schedule,
    private readonly onRest: (error?: unknown) => void,
  ) {}

  get isBusy(): boolean {
    return this.isDue || this.running !== null;
  }

  wake(): void {
    this.isDue = true;
    // Deferred, so that the job cannot end before it is known to be running.
    if (!this.retry) this.running ??= Promise.resolve().then(() => this.run());
  }

  /** Cuts a long backoff down to the shortest. */
  nudge(): void {
    if (this.retry && this.retry.delay > FIRST_RETRY) this.retryIn(FIRST_RETRY);
  }

  hurry(): void {
    this.cancelRetry();
    this.wake();
  }

  /** Resolves once the job under way, if any, has ended. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.cancelRetry();
    await this.running;
  }

  private cancelRetry() {
    this.retry?.cancel();
    this.retry = null;
  }

  private retryIn(delay: number) {
    this.cancelRetry();
    this.retry = { delay, cancel: this.schedule(() => this.hurry(), delay) };
  }

  private async run() {
    while (this.isDue && !this.isClosed && !this.retry) {
      this.isDue = false;
      try {
        await this.job();
        this.tally.clear();
      } catch (error) {
        if (this.isClosed) break;
        this.tally.fail(error);
        this.isDue = true;
        this.retryIn(Math.min(FIRST_RETRY * 2 ** (this.tally.failures - 1), LONGEST_RETRY));
      }
      if (this.isDue) this.onRest(this.tally.last);
    }
    this.running = null;
    if (!this.isClosed) this.onRest();
  }
}
