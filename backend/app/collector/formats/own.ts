import { toIsoTime, type Offer } from '@kvartal/shared';
import { OFFER_FIELDS } from '../normalise/raw-offer.ts';
import { mappedReader, type Layout } from './layout.ts';
import type { Mapping } from './mapping.ts';

/** Our own format: each field in the column of its name. */
export function ownLayout(constants: Mapping['constants'] = {}): Layout {
  const columns = Object.fromEntries(OFFER_FIELDS.map((field) => [field, field]));
  const kinds = (['dealType', 'propertyType'] as const).filter((field) => !constants[field]);
  return {
    required: [['id', 'url'], ['price'], ...kinds.map((field) => [field])],
    toRawOffer: mappedReader({ columns, constants }),
  };
}

/** A JSON line that reads back as the same offer. */
export function toOwnLine({ facts, publishedAt, reportedPrices, ...offer }: Offer): string {
  const published = publishedAt === null ? null : toIsoTime(publishedAt);
  const reported = reportedPrices?.map(({ at, price }) => ({ at: toIsoTime(at), price }));
  // Joining two texts is far quicker than spreading the offer into a new object.
  const rest = JSON.stringify({ publishedAt: published, reportedPrices: reported, ...facts });
  return `${JSON.stringify(offer).slice(0, -1)},${rest.slice(1)}`;
}
