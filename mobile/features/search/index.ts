export { QueryInUrl } from './query/QueryInUrl';
export { useFilteredFacts } from './query/useFilteredFacts';
export { useSentQuery } from './query/useSentQuery';
export { QueryBar } from './QueryBar';
export { CatalogueScreen } from './CatalogueScreen';
