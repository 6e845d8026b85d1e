export { AddressField } from './AddressField';
export { Suggestions } from './Suggestions';
export { useSuggestions } from './useSuggestions';
