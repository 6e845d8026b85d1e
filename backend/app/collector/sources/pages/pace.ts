import { setTimeout as sleep } from 'node:timers/promises';

/** Counts from the end of one answer to the next request, so a site never sees a shorter gap. */
export class Pace {
  /** The first request waits too: a walk that was killed may have just made one. */
  private idleSince = performance.now();

  constructor(private readonly seconds: number) {}

  async inTurn<Result>(crawlDelay: number, request: () => Promise<Result>): Promise<Result> {
    const due = this.idleSince + Math.max(this.seconds, crawlDelay) * 1000;
    // A timer may fire a little early.
    while (performance.now() < due) await sleep(due - performance.now());
    try {
      return await request();
    } finally {
      this.idleSince = performance.now();
    }
  }
}
