import { useRef } from 'react';
import { Platform } from 'react-native';

const PAUSE_MS = 100;

function sortCells(row: Element | null) {
  const cells = [...(row?.parentElement?.parentElement?.children ?? [])] as HTMLElement[];
  const sorted = [...cells].sort(
    (a, b) => a.offsetTop - b.offsetTop || a.offsetLeft - b.offsetLeft,
  );
  if (sorted.every((cell, index) => cell === cells[index])) return;
  // A node that is moved loses the focus, so the others move around that one.
  const fixed = Math.max(
    0,
    sorted.findIndex((cell) => cell.contains(document.activeElement)),
  );
  sorted[fixed]?.before(...sorted.slice(0, fixed));
  sorted[fixed]?.after(...sorted.slice(fixed + 1));
}

/**
 * A recycled card keeps its old place in the DOM, which the Tab key and screen readers follow.
 * Call the result after each of the list's layouts, and the cells are sorted once it rests.
 */
export function useReadingOrder(rowTestId: string) {
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  if (Platform.OS !== 'web') return undefined;
  return () => {
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () => sortCells(document.querySelector(`[data-testid=${rowTestId}]`)),
      PAUSE_MS,
    );
  };
}
