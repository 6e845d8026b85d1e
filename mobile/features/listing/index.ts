export { ListingCard, ListingCardSkeleton } from './card/ListingCard';
export { listingDetailOptions, openListing } from './queries';
