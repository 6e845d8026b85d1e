import type { ListingDetail } from '../../schemas/listing.ts';
import { AGENCY_PHONE_LISTINGS } from '../history/sellers.ts';

type Advert = Pick<ListingDetail, 'state' | 'contactPhone'>;

/**
 * The five-listing rule for a user's listing. It counts the active listings with its phone that were
 * collected or are the same account's. A user's phone is unverified, so it counts against nobody else.
 */
export function ownSellerBadge(
  listing: Advert & { declaredSellerType: ListingDetail['sellerType'] },
  ofSameAccount: readonly Advert[],
  collectedWithPhone: number,
): Pick<ListingDetail, 'sellerType' | 'phoneListingCount'> {
  const count =
    collectedWithPhone +
    ofSameAccount.filter(
      ({ state, contactPhone }) => state === 'active' && contactPhone === listing.contactPhone,
    ).length;
  return count >= AGENCY_PHONE_LISTINGS && listing.declaredSellerType !== 'agency'
    ? { sellerType: 'agency', phoneListingCount: count }
    : { sellerType: listing.declaredSellerType, phoneListingCount: null };
}
