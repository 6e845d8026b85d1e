export { ListingCard, ListingCardSkeleton } from './card/ListingCard';
export { listingDetailOptions, openListing } from './queries';
export { ListingScreen } from './detail/ListingScreen';
export { OfferColumns } from './history/OfferColumns';
