import { keepPreviousData, queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSettled } from '../ui';

const LEAST_LETTERS = 2;

type LookUp<Match> = (text: string, signal: AbortSignal) => Promise<Match[]>;

/** What the server suggests for a text, asked once the typing pauses. */
export function useSuggestions<Match>(resource: string, typed: string, lookUp: LookUp<Match>) {
  const text = typed.trim();
  const asked = useSettled(text);
  const wanted = text.length >= LEAST_LETTERS;
  const client = useQueryClient();
  const optionsFor = (q: string) =>
    queryOptions({ queryKey: [resource, q], queryFn: ({ signal }) => lookUp(q, signal) });
  const request = useQuery({
    ...optionsFor(asked),
    enabled: wanted && asked.length >= LEAST_LETTERS,
    placeholderData: keepPreviousData,
  });
  return {
    wanted,
    matches: (wanted && request.data) || [],
    /** The matches still belong to an earlier text. */
    pending: asked !== text || request.isPending || request.isPlaceholderData,
    error: request.error,
    /** The first match for the text as it is now. A failure shows through `error`. */
    best: async () =>
      wanted ? (await client.fetchQuery(optionsFor(text)).catch(() => []))[0] : undefined,
    // A reset also abandons a request that hangs, which a refetch would join.
    retry: () => void client.resetQueries({ queryKey: optionsFor(asked).queryKey }),
  };
}

export type Suggested<Match> = ReturnType<typeof useSuggestions<Match>>;
