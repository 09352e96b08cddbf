const FIRST_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential backoff, with jitter so that devices do not retry together. */
export class RetryTimer {
  private failureCount = 0;
  private timeout: ReturnType<typeof setTimeout> | undefined;

  schedule(retry: () => void, minDelayMs = 0): void {
    const maxDelayMs = Math.min(
      MAX_DELAY_MS,
      FIRST_DELAY_MS * 2 ** this.failureCount,
    );
    const delayMs = maxDelayMs * (0.5 + Math.random() / 2);
    this.failureCount += 1;
    clearTimeout(this.timeout);
    this.timeout = setTimeout(retry, Math.max(minDelayMs, delayMs));
  }

  /** Cancels the pending retry and returns to the first delay. */
  reset(): void {
    clearTimeout(this.timeout);
    this.failureCount = 0;
  }
}
