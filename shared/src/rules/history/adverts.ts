import type { PublicationEvent } from '../../schemas/history.ts';
import type { ListedOffer, Observation, Offer } from '../listing/offers.ts';

/** What a history reads of a collected offer, or of a user's own listing. */
export interface Advert extends Pick<
  ListedOffer,
  'observations' | 'firstSeenAt' | 'lastSeenAt' | 'daysRead'
> {
  /** Null for a user's own listing. */
  site: string | null;
  offer: Pick<Offer, 'id' | 'phone' | 'sellerType' | 'sellerName'>;
}

/** One thing that a user did to their own listing, and its price from then on. */
export interface OwnerAction {
  at: number;
  kind: PublicationEvent['kind'];
  price: number;
}

const THE_OWNER = { id: '', phone: null, sellerType: 'unknown', sellerName: null } as const;

/** Nobody is asked a price that was typed during a pause, so it counts from the return. */
export function ownAdvert(actions: readonly OwnerAction[]): Advert {
  const observations: Observation[] = [];
  for (const { at, kind, price } of actions) {
    if (kind === 'priceChanged' && observations.at(-1)?.kind === 'missing') continue;
    const seen = kind === 'removed' ? 'missing' : 'shown';
    observations.push({ at, kind: seen, price, reported: false, seenBefore: null, lapsedAt: null });
  }
  return {
    site: null,
    offer: THE_OWNER,
    observations,
    firstSeenAt: actions[0]?.at ?? 0,
    lastSeenAt: actions.at(-1)?.at ?? 0,
    daysRead: [],
  };
}
