import {
  describeHistory,
  ownAdvert,
  priceLinesOf,
  summarisePrices,
  type OwnerAction,
} from '../history/index.ts';

const linesOf = (actions: readonly OwnerAction[]) => priceLinesOf([ownAdvert(actions)]);

/** What its history puts on the card of a user's listing. The first action is its publishing. */
export function deriveOwn(actions: readonly OwnerAction[]) {
  const prices = summarisePrices(linesOf(actions));
  if (!prices) throw new Error('A listing has no history before it is published');
  const { listedAt, marketStartAt, endedAt, lastMove, priceChangePct } = prices;
  const { price } = actions[actions.length - 1]!;
  return {
    listedAt,
    marketStartAt,
    endedAt,
    lastMove,
    priceChangePct,
    price,
    lastAskedPrice: prices.price === price ? null : prices.price,
    firstSeenAt: actions[0]!.at,
    // Its history is dated by the clock, so a spell's start is also when it entered the catalogue.
    enteredAt: listedAt,
  };
}

/** What the detail of a user's listing adds to its card. */
export function describeOwn(listingId: string, actions: readonly OwnerAction[]) {
  return {
    ...describeHistory(listingId, linesOf(actions)),
    contactOfferId: null,
    factOrigins: null,
    agencySign: null,
    sources: [],
  };
}

/** A user's listing before it has a history. */
export function unpublished(now: number) {
  return {
    firstSeenAt: now,
    listedAt: now,
    marketStartAt: now,
    enteredAt: now,
    endedAt: now,
    lastAskedPrice: null,
    lastMove: null,
    priceChangePct: null,
    saving: null,
    ownerPrice: null,
    sourceCount: 0,
  };
}
