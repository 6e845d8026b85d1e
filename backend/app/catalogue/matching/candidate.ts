import { compareTexts, type Seller } from '@kvartal/shared';
import type { DecisionRow } from '../../db/tables/offers.ts';
import type { MatchFields } from './fields.ts';
import type { Timeline } from './timeline.ts';

/** An offer as it is today, which is enough to find those that it may share a home with. */
export interface Candidate extends Seller {
  id: number;
  source: string;
  externalId: string;
  linkKey: number | null;
  /** It has neither ended nor lapsed. */
  live: boolean;
  price: number;
  fields: MatchFields;
  /** Its point is one that its source gives to several homes. */
  crowded: boolean;
  addressBlock: number | null;
  pointBlock: number | null;
}

/** An offer with its past, and with what people decided about it. */
export interface TrackedOffer extends Candidate {
  timeline: Timeline;
  decisions: readonly DecisionRow[];
  photos: readonly string[];
}

export type Pair<Offer = TrackedOffer> = readonly [Offer, Offer];

/** By what the sites show, so that the order in which sources ran decides no tie. */
export function compareByName(a: Candidate, b: Candidate): number {
  return (
    compareTexts(a.externalId, b.externalId) || compareTexts(a.source, b.source) || a.id - b.id
  );
}
