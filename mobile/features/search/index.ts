export { useQueryInUrl } from './query/useQueryInUrl';
export { useSentQuery } from './query/useSentQuery';
export { QueryBar } from './QueryBar';
export { CatalogueScreen } from './CatalogueScreen';
