import { useRef } from 'react';

/** Long work that the user can cancel, or start afresh when it hangs. The work must be safe to repeat. */
export function useInterruptible() {
  const attempt = useRef<{ controller: AbortController; again: boolean }>(null);

  /** Gives undefined if it was cancelled. */
  async function run<Result>(
    work: (signal: AbortSignal) => Promise<Result>,
  ): Promise<Result | undefined> {
    const mine = (attempt.current = { controller: new AbortController(), again: false as boolean });
    try {
      return await work(mine.controller.signal);
    } catch (error) {
      if (!mine.controller.signal.aborted) throw error;
      return mine.again ? run(work) : undefined;
    }
  }

  function interrupt(again: boolean): void {
    if (!attempt.current) return;
    attempt.current.again = again;
    attempt.current.controller.abort();
  }

  return { run, cancel: () => interrupt(false), restart: () => interrupt(true) };
}
