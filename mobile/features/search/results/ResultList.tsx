import { useEffect, type ReactElement } from 'react';
import { loadDeferred } from '@/components/ui';
import { useSentQuery } from '../query/useSentQuery';
import { ResultGrid } from './ResultGrid';
import { ResultsContext } from './results-context';
import { useResults } from './useResults';

/** Time for the first cards to be drawn, before the rest of the app competes with them. */
const FIRST_PAINT_MS = 200;

/** Runs the search, and shows its results under `header`. */
export function ResultList({ header }: { header: ReactElement }) {
  const results = useResults(useSentQuery());
  const { isPending } = results.request;
  useEffect(() => {
    if (isPending) return;
    const timer = setTimeout(loadDeferred, FIRST_PAINT_MS);
    return () => clearTimeout(timer);
  }, [isPending]);

  return (
    <ResultsContext value={results}>
      <ResultGrid
        header={header}
        rows={results.rows}
        shown={results.shown}
        listKey={results.listKey}
        pulled={results.pulled}
        refresh={results.refresh}
        loadMore={results.loadMore}
      />
    </ResultsContext>
  );
}
