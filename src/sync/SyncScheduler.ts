import { RequestError } from '../api/RequestError';
import { RetryTimer } from './RetryTimer';

/** Runs one sync at a time, merges requests, and retries with backoff. */
export class SyncScheduler {
  private readonly retryTimer = new RetryTimer();
  private lastRun = Promise.resolve(true);
  private hasQueuedRun = false;
  private isStarted = false;

  constructor(private readonly synchronize: () => Promise<void>) {}

  start(): void {
    this.isStarted = true;
  }

  stop(): void {
    this.isStarted = false;
    this.retryTimer.reset();
  }

  /** Resolves with the success of a run that starts after this call. */
  requestSync(): Promise<boolean> {
    if (!this.hasQueuedRun) {
      this.hasQueuedRun = true;
      this.lastRun = this.lastRun.then(() => {
        this.hasQueuedRun = false;
        return this.isStarted && this.run();
      });
    }
    return this.lastRun;
  }

  private async run(): Promise<boolean> {
    try {
      await this.synchronize();
      this.retryTimer.reset();
      return true;
    } catch (error) {
      if (this.isStarted) {
        this.retryTimer.schedule(
          () => this.requestSync(),
          error instanceof RequestError ? error.retryAfterMs : 0,
        );
      }
      return false;
    }
  }
}
