import { areaText, type ListingDetail, type SourceOffer } from '@kvartal/shared';
import { dotted, type ListingWords } from '../useListingWords';

/** Live offers from the cheapest, then ended ones from the latest. */
export function inTableOrder(sources: readonly SourceOffer[]): SourceOffer[] {
  return [...sources].sort(
    (a, b) =>
      Number(b.active) - Number(a.active) ||
      (a.active ? a.believedPrice - b.believedPrice : b.lastSeenAt.localeCompare(a.lastSeenAt)),
  );
}

/** "54 m² · floor 5", as this offer states them, so that a reader can check the merge. */
export function measuresText({ areaM2, floor }: SourceOffer, { t, language }: ListingWords) {
  return dotted([
    areaM2 !== null && areaText(areaM2, language),
    floor !== null && t('sources.floor', { floor }),
  ]);
}

/** "Agency · Этажи". */
export function sellerText({ sellerType, sellerName }: SourceOffer, { t }: ListingWords): string {
  return dotted([t(`seller.${sellerType}`, { ns: 'common' }), sellerName]);
}

/** The offer whose phone Call dials, unless the headline and the badge already describe it. */
export function otherContactOf(listing: ListingDetail): SourceOffer | undefined {
  const offer = listing.sources.find(({ id }) => id === listing.contactOfferId);
  const isHeadline =
    offer?.believedPrice === listing.price && offer.sellerType === listing.sellerType;
  return isHeadline ? undefined : offer;
}
