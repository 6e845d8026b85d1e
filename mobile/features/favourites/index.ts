export { FavouriteButton } from './FavouriteButton';
export { FavouritesScreen } from './FavouritesScreen';
export { FavouritesSync } from './FavouritesSync';
export { SaveSearchButton } from './SaveSearchButton';
