// What a listing's page says of the homes around it. It reads a bounded number of rows.
import {
  explainEstimate,
  HomeTable,
  marketOf,
  NO_MARKET_CONTEXT,
  roleOf,
  ROLES,
  USUAL_WORTHS,
  workOutFigures,
  type ListingSummary,
  type MarketContext,
  type Worths,
} from '@kvartal/shared';
import type { Db } from '../../db/store.ts';
import { findContents, findEstimates } from '../../repositories/estimates.ts';
import { findCards, readFixedPart } from '../../repositories/search-cards.ts';
import { findHousemates } from './building.ts';
import { unpackIntegers } from './cells.ts';
import type { PlacedListing } from './homes-near.ts';
import { loadMarketLine } from './market.ts';
import { foldOf, modelKeyOf } from './model-key.ts';

/** Gives a function that finds these listings' cards. Those hidden or merged away since have none. */
async function loadCards(db: Db, ids: number[]) {
  const cards = new Map<number, ListingSummary>();
  for (const card of (await findCards(db, ids)).cards)
    cards.set(
      card.basis.id,
      Object.assign(readFixedPart(card), workOutFigures(card.basis, Date.now())),
    );
  return (wanted: number[]) =>
    wanted.flatMap((id) => cards.get(id) ?? []).filter((card) => roleOf(card) !== ROLES.none);
}

async function loadWorths(db: Db, listing: ListingSummary, market: number): Promise<Worths> {
  const key = modelKeyOf(market, foldOf(HomeTable.of([listing]), 0));
  const [model] = await findContents(db, 'priceModels', [key]);
  return model ? (JSON.parse(model.content) as Worths) : USUAL_WORTHS;
}

export async function loadMarketContext(db: Db, card: ListingSummary): Promise<MarketContext> {
  const market = marketOf(card);
  if (market === null) return NO_MARKET_CONTEXT;
  const listing = card as PlacedListing;
  const [estimate] = listing.priceVerdict ? await findEstimates(db, [Number(listing.id)]) : [];
  const comparableIds = [...unpackIntegers(estimate?.comparables ?? '')].filter(Boolean);
  const { homes, ...counts } = await findHousemates(db, listing, market);
  const housemateIds = homes.map(({ id }) => id);
  const cardsOf = await loadCards(db, [...comparableIds, ...housemateIds]);
  const housemates = cardsOf(housemateIds);
  return {
    estimate: estimate
      ? explainEstimate(
          listing,
          estimate,
          cardsOf(comparableIds),
          await loadWorths(db, listing, market),
        )
      : null,
    market: await loadMarketLine(db, listing, market),
    building: housemates.length > 0 ? { ...counts, homes: housemates } : null,
  };
}
