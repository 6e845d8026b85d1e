import type { Located, Offer } from '@kvartal/shared';
import { lookUpKey } from '../core/hash.ts';
import type { Db } from '../db/store.ts';
import type { OfferRow } from '../db/tables/offers.ts';
import { parseAddress, type AddressReading } from '../places/index.ts';
import { linkKeyOf } from '../repositories/offer-links.ts';
import { findOfferContents, findOffers } from '../repositories/offers.ts';
import { blocksOf } from './matching/blocks.ts';
import { matchFieldsOf } from './matching/fields.ts';

/** The columns of an offer's row that follow from its content. */
export function offerColumnsOf(offer: Offer, address: AddressReading, place: Located) {
  const fields = matchFieldsOf(offer, address, place);
  const { addressBlock, pointBlock } = blocksOf(fields, address.key);
  return {
    price: offer.price,
    sellerType: offer.sellerType,
    phone: offer.phone,
    fields: JSON.stringify(fields),
    addressBlock,
    pointBlock,
    linkKey: linkKeyOf(offer.url),
    photoKeys: offer.photos.map((photo) => lookUpKey(photo).toString(36)).join(' ') || null,
  } satisfies Partial<OfferRow>;
}

export type OfferColumns = ReturnType<typeof offerColumnsOf>;

/** Gives, brought up to date, those of the offers whose columns an earlier release worked out otherwise. */
export async function findOutdatedOffers(db: Db, ids: number[]): Promise<OfferRow[]> {
  const contents = await findOfferContents(db, ids);
  return (await findOffers(db, ids)).flatMap((row) => {
    const content = contents.get(row.id)!;
    const offer = JSON.parse(content.offer) as Offer;
    const columns = offerColumnsOf(
      offer,
      parseAddress(offer.address),
      JSON.parse(content.place) as Located,
    );
    const names = Object.keys(columns) as (keyof OfferColumns)[];
    return names.some((name) => columns[name] !== row[name]) ? { ...row, ...columns } : [];
  });
}
