export { FavouriteButton } from './FavouriteButton';
export { FavouritesSync } from './FavouritesSync';
export { checkSavedSearches } from './new-matches';
