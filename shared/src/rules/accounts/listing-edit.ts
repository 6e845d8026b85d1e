import { MAX_PHOTOS } from '../../domain/limits.ts';
import { hasTrait } from '../../domain/property-types.ts';
import { parseOrRefuse, refusal } from '../../schemas/errors.ts';
import type { ListingDetail } from '../../schemas/listing.ts';
import { ownListingSchema, type OwnListingChange } from '../../schemas/own-listing.ts';
import {
  clashingFields,
  mergeFields,
  mergeLists,
  pickFields,
  refuseClashes,
  type Fields,
} from './edits.ts';
import { statementOf, type ListingStatement } from './own-listing.ts';

const SHOWN_AS_STATED = [
  'dealType',
  'propertyType',
  'price',
  'areaM2',
  'landM2',
  'rooms',
  'floor',
  'floorsTotal',
  'facts',
  'address',
  'lat',
  'lng',
  'description',
  'contactPhone',
  'photos',
] as const;

/** The version of a user's listing that an edit starts from. */
export type EditableListing = ReturnType<typeof editableOf>;

export function editableOf(listing: ListingDetail) {
  // An owner whom the five-listing rule shows as an agency has not declared that.
  const isAgency = listing.sellerType === 'agency' && !listing.phoneListingCount;
  return {
    ...pickFields(listing, SHOWN_AS_STATED),
    sellerType: isAgency ? ('agency' as const) : ('owner' as const),
  };
}

/** Photos merge. A point that was left to the geocoder is no one's edit, so only its address counts. */
export function listingClashes(current: EditableListing, change: Fields, base: Fields): string[] {
  const isGeocoded = base.lat === null || change.lat === null;
  const exempt = ['photos', ...(isGeocoded ? ['lat', 'lng'] : [])];
  return clashingFields(current, change, base).filter((field) => !exempt.includes(field));
}

/** The result of an edit is checked whole, so a new floor still meets the old total. */
function reviseStatement(
  current: EditableListing,
  change: OwnListingChange,
  wasPublished: boolean,
) {
  const sent = Object.fromEntries(
    Object.entries(change).filter(([, value]) => value !== undefined),
  );
  const changes = (name: keyof ListingStatement) => name in sent && sent[name] !== current[name];
  // A rent in a sale's price history would pass for a price cut.
  if (wasPublished && changes('dealType')) throw refusal('dealFixed');
  const dropsPoint = changes('address') || 'lat' in sent || 'lng' in sent;
  const dropsFloor = change.propertyType && !hasTrait(change.propertyType, 'floor');
  const { facts, base } = change;
  return statementOf(
    parseOrRefuse(ownListingSchema, {
      ...current,
      ...(dropsPoint && { lat: null, lng: null }),
      ...(dropsFloor && { floor: null }),
      ...sent,
      ...(facts && base?.facts && { facts: mergeFields(base.facts, facts, current.facts) }),
    }),
  );
}

function revisePhotos(
  shown: string[],
  { photos = shown, base }: OwnListingChange,
  staged: string[],
) {
  const kept = base?.photos ? mergeLists(base.photos, photos, shown) : photos;
  const known = new Set(kept.filter((photo) => shown.includes(photo) || staged.includes(photo)));
  if (known.size < kept.length) throw refusal('foreignPhoto');
  if (kept.length > MAX_PHOTOS) throw refusal('photosLimit', { max: MAX_PHOTOS });
  return kept;
}

/** What a listing becomes by an edit, or a refusal of all of it. `staged` uploads may join its photos. */
export function applyEdit(listing: ListingDetail, change: OwnListingChange, staged: string[]) {
  if (change.publish === false && listing.state !== 'draft') throw refusal('noLongerDraft');
  const current = editableOf(listing);
  refuseClashes(listingClashes(current, change, change.base ?? {}));
  const wasPublished = listing.priceEvents.length > 0;
  const statement = reviseStatement(current, change, wasPublished);
  return {
    statement,
    photos: revisePhotos(current.photos, change, staged),
    isRepriced: wasPublished && statement.price !== current.price,
  };
}
