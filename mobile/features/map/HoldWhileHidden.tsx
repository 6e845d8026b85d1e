import type { CatalogueQuery } from '@kvartal/shared';
import { useIsFocused } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { HeldQuery, useCatalogueQuery } from '@/stores/query';

/**
 * Keeps the list's filters from redrawing the map behind it. A new area gets through, so that the
 * map has already moved there when it is opened.
 */
export function HoldWhileHidden({ children }: { children: ReactNode }) {
  const focused = useIsFocused();
  const query = useCatalogueQuery();
  const [held, setHeld] = useState<CatalogueQuery | null>(null);
  if (focused && held) setHeld(null);
  if (!focused && held?.bounds !== query.bounds) setHeld(query);
  return <HeldQuery value={held}>{children}</HeldQuery>;
}
