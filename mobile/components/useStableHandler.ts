import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for the component's whole life, which calls the latest `handler`. */
export function useStableHandler(handler: () => void): () => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback(() => latest.current(), []);
}
