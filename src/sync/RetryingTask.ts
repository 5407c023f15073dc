const INITIAL_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 600_000;

export type TaskState = 'idle' | 'running' | 'waitingToRetry';

/** Runs one attempt at a time, and retries a failure after 5 seconds, doubling up to 10 minutes. */
export class RetryingTask {
  state: TaskState = 'idle';
  private currentRun: Promise<void> = Promise.resolve();
  private attemptController = new AbortController();
  private isAttemptRequested = false;
  private retryDelayMs = INITIAL_RETRY_DELAY_MS;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly runAttempt: (signal: AbortSignal) => Promise<void>,
    private readonly onStateChange?: () => void,
  ) {}

  /** Starts an attempt now, or after the running one succeeds. Resolves whatever the outcome. */
  runNow(): Promise<void> {
    this.isAttemptRequested = true;
    if (this.state !== 'running') {
      clearTimeout(this.retryTimer);
      this.currentRun = this.runRequestedAttempts();
    }
    return this.currentRun;
  }

  /** Aborts the running attempt and drops any retry. `runNow` starts the task again. */
  cancel(): Promise<void> {
    this.isAttemptRequested = false;
    this.attemptController.abort();
    clearTimeout(this.retryTimer);
    this.resetRetryDelay();
    if (this.state === 'waitingToRetry') {
      this.setState('idle');
    }
    return this.currentRun;
  }

  waitForRun(): Promise<void> {
    return this.currentRun;
  }

  resetRetryDelay(): void {
    this.retryDelayMs = INITIAL_RETRY_DELAY_MS;
  }

  private async runRequestedAttempts(): Promise<void> {
    this.setState('running');
    while (this.isAttemptRequested) {
      this.isAttemptRequested = false;
      this.attemptController = new AbortController();
      const { signal } = this.attemptController;
      try {
        await this.runAttempt(signal);
        this.resetRetryDelay();
      } catch {
        if (!signal.aborted) {
          this.scheduleRetry();
          return;
        }
      }
    }
    this.setState('idle');
  }

  private scheduleRetry(): void {
    this.retryTimer = setTimeout(() => this.runNow(), this.retryDelayMs);
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    this.setState('waitingToRetry');
  }

  private setState(state: TaskState): void {
    this.state = state;
    this.onStateChange?.();
  }
}
