export { AddressField } from './AddressField';
export { commutePlaceName } from './commute-names';
export { Suggestions } from './Suggestions';
export { useSuggestions } from './useSuggestions';
