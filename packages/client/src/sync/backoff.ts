const FIRST_MS = 500;
const LONGEST_MS = 15_000;

/** Calls back after ever longer, jittered waits, so that devices do not return all at once. */
export class Backoff {
  private failures = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  schedule(retry: () => void): void {
    const wait = Math.min(LONGEST_MS, FIRST_MS * 2 ** this.failures++);
    clearTimeout(this.timer);
    this.timer = setTimeout(retry, wait * (0.5 + Math.random() / 2));
  }

  reset(): void {
    this.failures = 0;
    clearTimeout(this.timer);
  }
}
