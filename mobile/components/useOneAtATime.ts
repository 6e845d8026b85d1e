import { useRef } from 'react';

/** Ignores a press while the last one's work runs. Disabling a button takes a render, and a tap can beat it. */
export function useOneAtATime() {
  const running = useRef(false);
  return (work: () => Promise<unknown>): void => {
    if (running.current) return;
    running.current = true;
    void work().finally(() => (running.current = false));
  };
}
