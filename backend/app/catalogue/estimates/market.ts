import { isSimilarArea, MARKET_LINE, marketLineOf, reachKmOf } from '@kvartal/shared';
import type { Db } from '../../db/store.ts';
import { findAskingHistories } from '../../repositories/described-homes.ts';
import { lastCheckedAt } from '../../repositories/read-times.ts';
import { findSources } from '../../repositories/runs.ts';
import { findHomesNear, nearestFirst, type NearHome, type PlacedListing } from './homes-near.ts';

/** Shares of the full radius. Where homes are dense, the first is enough. */
const CIRCLES = [1 / 10, 1 / 3, 1];

async function findSimilar(db: Db, listing: PlacedListing, market: number): Promise<NearHome[]> {
  const { homes, shareOfReach } = MARKET_LINE;
  const isSimilar = ({ areaM2 }: NearHome) => isSimilarArea(listing.areaM2, areaM2);
  let similar: NearHome[] = [];
  for (const share of CIRCLES) {
    const radiusKm = reachKmOf(market) * shareOfReach * share;
    similar = (await findHomesNear(db, listing, [market], radiusKm)).filter(isSimilar);
    if (similar.length >= homes) break;
  }
  return similar.sort(nearestFirst).slice(0, homes);
}

export async function loadMarketLine(db: Db, listing: PlacedListing, market: number) {
  const similar = new Map((await findSimilar(db, listing, market)).map((home) => [home.id, home]));
  if (similar.size < MARKET_LINE.minHomes) return null;
  const sources = await findSources(db);
  const readAt = new Map(sources.map(({ name, readAt }) => [name, readAt]));
  const homes = (await findAskingHistories(db, [...similar.keys()])).map((row) => ({
    km: similar.get(row.id)!.km,
    areaM2: row.areaM2,
    askingSpans: row.askingSpans,
    lastCheckedAt: lastCheckedAt(row.checkedAt, row.shownBy, readAt)!,
  }));
  const daysRead = sources.flatMap((source) => JSON.parse(source.daysRead) as number[]);
  return marketLineOf(listing.areaM2, homes, daysRead);
}
