import { useEffect, useMemo, useState } from 'react';

/** Long enough for a frame to be painted, and too short for a thumb to have scrolled. */
const PAINT_MS = 100;

/**
 * The rows of a new list, a screenful at first. The list would also draw those below the screen
 * before showing any, which doubles the wait.
 */
export function useScreenfulFirst<Row>(all: Row[], screenful: number, listKey: string) {
  const [paintedKey, setPaintedKey] = useState<string>();
  const hasRows = all.length > 0;
  useEffect(() => {
    if (!hasRows) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => setPaintedKey(listKey), PAINT_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [listKey, hasRows]);
  const isWhole = paintedKey === listKey || all.length <= screenful;
  const rows = useMemo(() => (isWhole ? all : all.slice(0, screenful)), [all, isWhole, screenful]);
  return { rows, isWhole };
}
