import { pointOf, type Offer } from '@kvartal/shared';
import { blocksOf } from '../../catalogue/matching/blocks.ts';
import { lookUpKey } from '../../core/hash.ts';
import { sightingOf, type Sighting } from '../../places/index.ts';
import type { DroppedValue, OfferReading, Rejection } from '../offer.ts';
import { notesOf, profileOf } from '../tally.ts';
import type { Spooled } from './spool.ts';

/** What a run keeps in memory of an offer that is new, or whose record differs from the stored one. */
export interface SpooledOffer extends Spooled {
  externalId: string;
  fingerprint: number | null;
  loosePoint: number | null;
  /** Sorts offers that may be for one home close together. */
  block: number;
  homeKey: number;
  profile: string;
}

/** Working it out needs no other offer and no database, so threads can do it. */
export type ReadyToSpool =
  | (Omit<SpooledOffer, keyof Spooled> & {
      /** The whole offer, as JSON. */
      text: string;
      /** What the gazetteer learns from, if the offer has a pin. */
      sighting: Sighting | null;
      dropped: DroppedValue[];
    })
  | { rejection: Rejection };

/** Equal for an advert and its copy under a new id. It tells a renumbered feed from an emptied one. */
export function homeKeyOf({
  dealType,
  propertyType,
  areaM2,
  rooms,
  floor,
  address,
  lat,
  lng,
}: Offer) {
  return lookUpKey([dealType, propertyType, areaM2, rooms, floor, address, lat, lng].join());
}

export function prepareToSpool(source: string, reading: OfferReading): ReadyToSpool {
  if ('rejection' in reading) return reading;
  const { offer, address, fingerprint } = reading;
  const { dealType, propertyType, areaM2 } = offer;
  const point = pointOf(offer);
  const { addressBlock, pointBlock } = blocksOf(
    { dealType, propertyType, areaM2: areaM2 ?? undefined, point: point ?? undefined },
    address.key,
  );
  return {
    externalId: offer.id,
    fingerprint,
    loosePoint: point && !address.house ? lookUpKey(`${source} ${point.lat} ${point.lng}`) : null,
    block: addressBlock ?? pointBlock ?? 0,
    homeKey: homeKeyOf(offer),
    profile: profileOf(notesOf(reading)),
    dropped: reading.dropped,
    text: JSON.stringify(offer),
    sighting: sightingOf(offer, address),
  };
}
