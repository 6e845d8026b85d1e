import { createContext, useContext } from 'react';
import type { Results } from './useResults';

/** Reaches the list's header and footer without redrawing the list, as a new prop would. */
export const ResultsContext = createContext<Results | null>(null);

export const useListResults = () => useContext(ResultsContext)!;
