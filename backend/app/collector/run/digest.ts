import { pointOf } from '@kvartal/shared';
import { lookUpKey } from '../../core/hash.ts';
import { sightingOf, type Sighting } from '../../places/index.ts';
import { blocksOf } from '../../catalogue/matching/blocks.ts';
import type { OfferReading, Rejection } from '../offer.ts';

/** What a run keeps of an offer as it reads. Working it out needs no other offer and no database. */
export interface Digest {
  externalId: string;
  fingerprint: number | null;
  loosePoint: number | null;
  /** Sorts offers that may be for one home close together. */
  block: number;
  /** The whole offer, as JSON. */
  text: string;
  /** What the gazetteer learns from, if the offer has a pin. */
  sighting: Sighting | null;
}

export type Digested = Digest | { rejection: Rejection };

export function digest(source: string, reading: OfferReading): Digested {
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
    text: JSON.stringify(offer),
    sighting: sightingOf(offer, address),
  };
}
