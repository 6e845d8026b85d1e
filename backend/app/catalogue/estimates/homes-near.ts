import { eastKm, northKm, type GeoPoint, type ListingSummary } from '@kvartal/shared';
import type { Db } from '../../db/store.ts';
import { findContents } from '../../repositories/estimates.ts';
import { cellsAround, unpackCell, type CellHome } from './cells.ts';

/** A listing that has a market. */
export type PlacedListing = ListingSummary & GeoPoint & { areaM2: number };
export type NearHome = Omit<CellHome, 'east' | 'north'> & { km: number };

/** The other homes of these markets within `radiusKm`, as of the last refresh, in no order. */
export async function findHomesNear(
  db: Db,
  listing: PlacedListing,
  markets: number[],
  radiusKm: number,
): Promise<NearHome[]> {
  const [east, north, id] = [eastKm(listing), northKm(listing), Number(listing.id)];
  const keys = markets.flatMap((market) => cellsAround(market, east, north, radiusKm));
  const near: NearHome[] = [];
  for (const { content } of await findContents(db, 'homeCells', keys)) {
    for (const home of unpackCell(content)) {
      const km = Math.sqrt((home.east - east) ** 2 + (home.north - north) ** 2);
      if (km <= radiusKm && home.id !== id)
        near.push({
          id: home.id,
          role: home.role,
          addressHash: home.addressHash,
          areaM2: home.areaM2,
          km,
        });
    }
  }
  return near;
}

export const nearestFirst = (a: NearHome, b: NearHome) => a.km - b.km || a.id - b.id;
