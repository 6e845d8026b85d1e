import type {
  DealKind,
  DeviceRegistration,
  ListingReport,
  ListingState,
  PropertyKind,
  ReportReason,
  SellerKind,
} from '@kvartal/shared';

export interface UserRow {
  id: string;
  /** Never verified for a password account. Null when Apple gave none that is free. */
  email: string | null;
  passwordHash: string | null;
  appleSubject: string | null;
  displayName: string;
  phone: string | null;
  isModerator: 0 | 1;
  notifySavedSearches: 0 | 1;
  createdAt: number;
  resetCodeHash: string | null;
  resetExpiresAt: number | null;
}

export interface SessionRow {
  tokenHash: string;
  userId: string;
  expiresAt: number;
}

export interface FavouriteRow {
  userId: string;
  listingId: number;
  priceAtSave: number;
  savedAt: number;
  /** The id that it was made under, if that listing has since joined this one. */
  savedAs?: number | null;
}

export interface SavedSearchRow {
  id: string;
  userId: string;
  name: string;
  /** JSON CatalogueQuery. */
  query: string;
  lastRunAt: number;
  createdAt: number;
}

export interface ReportRow {
  id: string;
  listingId: number;
  /** Null once its author's account is deleted. */
  userId: string | null;
  reason: ReportReason;
  note: string;
  state: ListingReport['state'];
  /** The id that it was made under, if that listing has since joined this one. */
  savedAs?: number | null;
  createdAt: number;
}

/** What a user's listing has beyond an aggregated one. */
export interface OwnListingRow {
  listingId: number;
  userId: string;
  clientId: string | null;
  /** As the publisher gave it, before the five-listing rule. */
  declaredSellerType: SellerKind;
}

/** What an Apple ID granted to the app. It has no user once the account is deleted, until it is revoked. */
export interface AppleGrantRow {
  refreshToken: string;
  audience: string;
  userId: string | null;
}

export interface HideRow {
  listingId: number;
  hiddenAt: number;
  stateBefore: ListingState;
}

export interface AccountTables {
  users: UserRow;
  sessions: SessionRow;
  /** A device's notification token lasts as long as its session. */
  devices: DeviceRegistration & { sessionHash: string };
  /** Wrong passwords in a row for an email, whether or not it has an account. */
  signInFailures: { emailHash: string; count: number; lastAt: number };
  /** The sessions of deleted accounts, so that their devices can be told. Nothing says whose they were. */
  deletedSessions: Omit<SessionRow, 'userId'>;
  appleGrants: AppleGrantRow;
  favourites: FavouriteRow;
  /** Favourites whose listing its publisher has deleted. */
  goneFavourites: FavouriteRow & { dealType: DealKind; propertyType: PropertyKind };
  hides: HideRow;
  /** Uploads that wait for the edit that will show them. */
  stagedPhotos: { listingId: number; name: string; stagedAt: number };
  savedSearches: SavedSearchRow;
  reports: ReportRow;
  ownListings: OwnListingRow;
  /** Listings that may have photo files to delete. The row outlives a crash; the intent would not. */
  photoSweeps: { listingId: number };
}
