import type { ListingDetail } from '../../schemas/listing.ts';
import { AGENCY_PHONE_LISTINGS } from '../history/sellers.ts';

type Advert = Pick<ListingDetail, 'state' | 'contactPhone'>;

/**
 * The five-listing rule for a user's listing. Their phone is unverified, so only the listings of the
 * same account count: nobody can make another seller an agency by typing that seller's number.
 */
export function ownSellerBadge(
  listing: Advert & { declaredSellerType: ListingDetail['sellerType'] },
  ofSameAccount: readonly Advert[],
): Pick<ListingDetail, 'sellerType' | 'phoneListingCount'> {
  const count = ofSameAccount.filter(
    ({ state, contactPhone }) => state === 'active' && contactPhone === listing.contactPhone,
  ).length;
  return count >= AGENCY_PHONE_LISTINGS && listing.declaredSellerType !== 'agency'
    ? { sellerType: 'agency', phoneListingCount: count }
    : { sellerType: listing.declaredSellerType, phoneListingCount: null };
}
