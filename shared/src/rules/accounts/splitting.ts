import { refusal } from '../../schemas/errors.ts';
import type { ListingDetail } from '../../schemas/listing.ts';

/** A split names its listing, so that one made from an outdated screen moves nothing. */
export function ensureSplittable(
  { sources }: Pick<ListingDetail, 'sources'>,
  offerId: string,
): void {
  if (!sources.some(({ id }) => id === offerId)) throw refusal('noOffer');
  if (sources.length === 1) throw refusal('onlyOffer');
}
