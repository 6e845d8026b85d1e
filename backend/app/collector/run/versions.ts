import type { Located, Offer } from '@kvartal/shared';
import type { OfferRow } from '../../db/tables/catalogue.ts';
import { parseAddress, type AddressReading } from '../../places/index.ts';
import { linkKeyOf } from '../../repositories/offer-links.ts';
import { blocksOf } from '../../catalogue/matching/blocks.ts';
import { matchFieldsOf, type MatchFields } from '../../catalogue/matching/fields.ts';
import type { Incoming } from './read-source.ts';
import type { Run } from './run.ts';
import { StoredOffer } from '../../catalogue/stored-offer.ts';

/** Today's version of an offer, located and ready to compare or store. */
export interface Version {
  incoming: Incoming;
  /** The offer as JSON. */
  text: Buffer;
  offer: Offer;
  place: Located;
  traits: MatchFields;
  addressBlock: number | null;
  pointBlock: number | null;
}

export async function loadVersions(
  { spool, gazetteer }: Pick<Run, 'spool' | 'gazetteer'>,
  batch: Incoming[],
): Promise<Version[]> {
  const texts = spool.read(batch);
  const offers = texts.map((text) => JSON.parse(text.toString()) as Offer);
  const addresses = offers.map(({ address }) => parseAddress(address));
  const places = await gazetteer.locate(offers, addresses);
  return batch.map((incoming, index) => {
    const [text, offer, address, place] = [
      texts[index] as Buffer,
      offers[index] as Offer,
      addresses[index] as AddressReading,
      places[index] as Located,
    ];
    const traits = matchFieldsOf(offer, address, place);
    const { addressBlock, pointBlock } = blocksOf(traits, address.key);
    return { incoming, text, offer, place, traits, addressBlock, pointBlock };
  });
}

type Identity = Pick<OfferRow, 'id' | 'listingId' | 'line' | 'firstSeenAt' | 'pinned'>;

export function toStoredOffer(
  run: Pick<Run, 'source' | 'at'>,
  version: Version,
  identity: Identity,
): StoredOffer {
  const { incoming, offer, place } = version;
  const row: OfferRow = {
    id: identity.id,
    listingId: identity.listingId,
    line: identity.line,
    source: run.source.name,
    externalId: offer.id,
    active: 1,
    price: offer.price,
    sellerType: offer.sellerType,
    phone: offer.phone,
    traits: JSON.stringify(version.traits),
    firstSeenAt: identity.firstSeenAt,
    updatedAt: run.at,
    lastSeenAt: null,
    unreadableSince: null,
    pinned: identity.pinned,
    fingerprint: incoming.fingerprint,
    addressBlock: version.addressBlock,
    pointBlock: version.pointBlock,
    loosePoint: incoming.loosePoint,
    linkKey: linkKeyOf(offer.url),
  };
  return new StoredOffer(
    row,
    { id: row.id, offer: version.text, place: JSON.stringify(place) },
    offer,
    place,
  );
}
