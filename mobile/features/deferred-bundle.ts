// What the first screen can do without. It is one bundle, because Expo loads whatever two bundles
// share before anything else.
export { OwnProfileScreen } from './account/OwnProfileScreen';
export { SignInScreen } from './account/SignInScreen';
export { FavouritesScreen } from './favourites/FavouritesScreen';
export { SaveSearchButton } from './favourites/SaveSearchButton';
export { ListingScreen } from './listing/detail/ListingScreen';
export { MapScreen } from './map';
export { QueueScreen, ReportButton } from './moderation';
export { EditorScreen, MyListingsScreen } from './my-listings';
