export { useSentQuery } from './query/useSentQuery';
export { QueryBar } from './QueryBar';
export { SearchScreen } from './SearchScreen';
