import { RelayError, RelayUnreachable } from "@/protocol/errors";
import { waitAskedBy } from "@/services/relay/calls";
import { MINUTE, SECOND } from "@/utils/time";

const FIRST_RETRY = 2 * SECOND;
export const LONGEST_RETRY = 5 * MINUTE;

/** Runs an action later, and returns a function that cancels it. */
export type SetTimer = (action: () => void, delay: number) => () => void;

/** How often some work has failed in a row, and why it last did. */
export class FailureCount {
  all = 0;
  /** Leaves out those with no answer, which show as Offline and never as Error. */
  errors = 0;
  last: unknown;

  add(error: unknown) {
    this.all++;
    if (!(error instanceof RelayUnreachable)) this.errors++;
    this.last = error;
  }

  clear() {
    [this.all, this.errors, this.last] = [0, 0, undefined];
  }
}

/** The wait before failed work is tried again. It doubles with each failure in a row. */
export class Backoff {
  readonly failures = new FailureCount();
  private timer: { cancel(): void; delay: number } | null = null;

  constructor(
    private readonly setTimer: SetTimer,
    private readonly onDue: () => void,
  ) {}

  get isWaiting(): boolean {
    return this.timer !== null;
  }

  fail(error: unknown): void {
    this.failures.add(error);
    const doubled = Math.min(FIRST_RETRY * 2 ** (this.failures.all - 1), LONGEST_RETRY);
    this.wait(Math.max(doubled, waitAskedBy(error)));
  }

  /** Cuts a long wait down to the shortest, unless the relay asked for it. */
  shorten(): void {
    const isLong = this.timer && this.timer.delay > FIRST_RETRY;
    if (isLong && !waitAskedBy(this.failures.last)) this.wait(FIRST_RETRY);
  }

  endWait(): void {
    this.timer?.cancel();
    this.timer = null;
  }

  private wait(delay: number) {
    this.endWait();
    const cancel = this.setTimer(() => {
      this.timer = null;
      this.onDue();
    }, delay);
    this.timer = { cancel, delay };
  }
}

/** Gives each tracker a backoff of its own, so that one's failure holds up no other. */
export class TrackerRetries {
  private readonly backoffs = new Map<string, Backoff>();

  constructor(
    private readonly setTimer: SetTimer,
    private readonly hooks: { isStopped(): boolean; onFailure(): void; onDue(): void },
  ) {}

  get all(): Backoff[] {
    return [...this.backoffs.values()];
  }

  isWaiting(trackerId: string): boolean {
    return !!this.backoffs.get(trackerId)?.isWaiting;
  }

  /**
   * Resolves to undefined if the work fails, or is skipped because the tracker is waiting. It
   * rejects only when no tracker can go on: sync has stopped, or the session has ended.
   */
  async attempt<T>(trackerId: string, work: () => Promise<T>): Promise<T | undefined> {
    if (this.isWaiting(trackerId)) return undefined;
    try {
      return await work();
    } catch (error) {
      const isUnauthorized = error instanceof RelayError && error.status === 401;
      if (isUnauthorized || this.hooks.isStopped()) throw error;
      const backoff = this.backoffs.get(trackerId) ?? new Backoff(this.setTimer, this.hooks.onDue);
      this.backoffs.set(trackerId, backoff);
      backoff.fail(error);
      this.hooks.onFailure();
      return undefined;
    }
  }

  /**
   * Runs work that attempts every tracker and resolves to whether it reached the last one. If it
   * did, a tracker that had its turn and did not fail again has recovered, or is gone.
   */
  async round(work: () => Promise<boolean>): Promise<void> {
    const due = [...this.backoffs]
      .filter(([, backoff]) => !backoff.isWaiting)
      .map(([trackerId, { failures }]) => ({ trackerId, failures, before: failures.all }));
    if (!(await work())) return;
    for (const { trackerId, failures, before } of due) {
      if (failures.all === before) this.backoffs.delete(trackerId);
    }
  }
}
