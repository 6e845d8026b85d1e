import type { OwnerMove } from '../rules/accounts/listing-state.ts';
import type { SearchScope } from '../rules/search/conditions.ts';
import type { CatalogueQuery } from '../rules/search/query.ts';
import type {
  AppleSignInInput,
  DeviceRegistration,
  PasswordChangeInput,
  PasswordResetInput,
  ProfileChange,
  SignedIn,
  SignInInput,
  SignUpInput,
  UserProfile,
} from '../schemas/account.ts';
import type { GeoPoint } from '../schemas/geo.ts';
import type { ListingDetail, ListingSummary } from '../schemas/listing.ts';
import type {
  ListingReport,
  ModeratorAction,
  QueuedReport,
  ReportInput,
  Split,
} from '../schemas/moderation.ts';
import type { OwnListingChange, OwnListingInput, OwnSummary } from '../schemas/own-listing.ts';
import type { Basemap, GeocodeMatch, PlaceName } from '../schemas/places.ts';
import type {
  ClusterPage,
  FilterFacets,
  PageRequest,
  ResultPage,
  SearchCounts,
} from '../schemas/search-results.ts';
import type { ServerInfo } from '../schemas/server-info.ts';
import type { Travel } from '../schemas/travel.ts';
import type {
  Favourite,
  FavouriteList,
  OpenedSearch,
  Saving,
  SearchToSave,
  StoredSearch,
} from './saved.ts';

/**
 * Every call that the app makes, implemented by the HTTP client and by the in-memory stand-in.
 * A refused call throws a Refusal. `Signal` and `Photo` are the platform's AbortSignal and Blob.
 */
export interface CatalogueApi<Signal, Photo> {
  /** GET /info */
  info(signal?: Signal): Promise<ServerInfo>;
  /** GET /listings */
  search(query: CatalogueQuery, page?: PageRequest, signal?: Signal): Promise<ResultPage>;
  /** GET /listings/count */
  count(query: CatalogueQuery, signal?: Signal): Promise<SearchCounts>;
  /** GET /listings/facets */
  facets(scope: SearchScope, signal?: Signal): Promise<FilterFacets>;
  /** GET /clusters */
  clusters(query: CatalogueQuery, zoom: number, signal?: Signal): Promise<ClusterPage>;
  /** GET /listings/:id */
  listing(id: string, signal?: Signal): Promise<ListingDetail>;
  /** GET /geocode?q= */
  geocode(text: string, signal?: Signal): Promise<GeocodeMatch[]>;
  /** GET /places?q= */
  placeNames(text: string, signal?: Signal): Promise<PlaceName[]>;
  /** GET /travel */
  travel(from: GeoPoint, to: GeoPoint[], signal?: Signal): Promise<Travel>;
  /** GET /basemap */
  basemap(signal?: Signal): Promise<Basemap>;

  /** POST /auth/signup */
  signUp(input: SignUpInput): Promise<SignedIn>;
  /** POST /auth/signin */
  signIn(input: SignInInput): Promise<SignedIn>;
  /** POST /auth/apple */
  signInWithApple(input: AppleSignInInput): Promise<SignedIn>;
  /** POST /auth/reset */
  resetPassword(input: PasswordResetInput): Promise<SignedIn>;
  /** POST /auth/signout, for the given token or else the caller's */
  signOut(token?: string): Promise<void>;

  /** GET /me */
  profile(signal?: Signal): Promise<UserProfile>;
  /** PATCH /me */
  changeProfile(change: ProfileChange): Promise<UserProfile>;
  /** POST /me/password */
  changePassword(input: PasswordChangeInput): Promise<void>;
  /** PUT /me/device */
  registerDevice(device: DeviceRegistration): Promise<void>;
  /** DELETE /me */
  deleteAccount(): Promise<void>;

  /** GET /me/favourites */
  favourites(signal?: Signal): Promise<FavouriteList>;
  /** GET /me/favourites/details?ids= */
  favouriteDetails(ids: string[], signal?: Signal): Promise<{ items: ListingDetail[] }>;
  /** PUT /me/favourites/:listingId */
  addFavourite(listingId: string, restored?: Saving): Promise<Favourite>;
  /** DELETE /me/favourites/:listingId */
  removeFavourite(listingId: string): Promise<void>;

  /** GET /me/searches */
  savedSearches(signal?: Signal): Promise<{ items: StoredSearch[] }>;
  /** POST /me/searches */
  saveSearch(search: SearchToSave): Promise<StoredSearch>;
  /** POST /me/searches/:id/open */
  openSearch(id: string): Promise<OpenedSearch>;
  /** DELETE /me/searches/:id */
  deleteSearch(id: string): Promise<void>;

  /** GET /me/listings */
  ownListings(signal?: Signal): Promise<{ items: OwnSummary[] }>;
  /** POST /listings */
  createListing(input: OwnListingInput, signal?: Signal): Promise<ListingDetail>;
  /** PATCH /listings/:id */
  changeListing(id: string, change: OwnListingChange, signal?: Signal): Promise<ListingDetail>;
  /** POST /listings/:id/publish, /pause, /resume */
  moveListing(id: string, move: OwnerMove): Promise<ListingDetail>;
  /** DELETE /listings/:id */
  deleteListing(id: string): Promise<void>;
  /** POST /listings/:id/photos. Sending the same picture again adds nothing. */
  uploadPhoto(
    id: string,
    photo: Photo,
    options?: { staged: boolean },
    signal?: Signal,
  ): Promise<ListingDetail & { url: string }>;

  /** POST /listings/:id/reports */
  report(listingId: string, input: ReportInput): Promise<ListingReport>;
  /** GET /moderation/reports */
  openReports(signal?: Signal): Promise<{ items: QueuedReport[] }>;
  /** GET /moderation/hidden */
  hiddenListings(signal?: Signal): Promise<{ items: ListingSummary[] }>;
  /** POST /moderation/listings/:id/hide, /dismiss, /unhide, /reopen */
  moderate(listingId: string, action: ModeratorAction, reportIds?: string[]): Promise<void>;
  /** POST /moderation/listings/:id/offers/:offerId/split */
  splitOffer(listingId: string, offerId: string): Promise<Split>;
}
