export { FavouriteButton } from './FavouriteButton';
export { FavouritesScreen } from './FavouritesScreen';
export { FavouritesSync } from './FavouritesSync';
export { checkSavedSearches } from './new-matches';
export { SaveSearchButton } from './SaveSearchButton';
