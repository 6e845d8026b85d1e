import type { ListedOffer, Located, Offer } from '@kvartal/shared';
import type { Db } from '../db/store.ts';
import type { SourceRow } from '../db/tables/catalogue.ts';
import type { ObservationRow, OfferRow } from '../db/tables/offers.ts';
import { findOffersOfListings, type PlacedOffer } from '../repositories/members.ts';
import { findObservations } from '../repositories/observations.ts';
import { findOfferContents } from '../repositories/offers.ts';
import { findSources } from '../repositories/runs.ts';

export const isLive = ({ active, lapsed }: Pick<OfferRow, 'active' | 'lapsed'>) =>
  active === 1 && lapsed === 0;

export function lastSighting(
  { lastSeenAt, updatedAt }: Pick<OfferRow, 'lastSeenAt' | 'updatedAt'>,
  { readAt }: Pick<SourceRow, 'readAt'>,
): number {
  return lastSeenAt ?? Math.max(updatedAt, readAt ?? 0);
}

export type Sources = Map<string, Omit<SourceRow, 'daysRead'> & { daysRead: number[] }>;

export async function loadSources(db: Db): Promise<Sources> {
  const rows = await findSources(db);
  return new Map(
    rows.map((row) => [row.name, { ...row, daysRead: JSON.parse(row.daysRead) as number[] }]),
  );
}

/** An offer with all that was seen of it. */
export interface ObservedOffer extends ListedOffer {
  row: PlacedOffer;
  observationRows: ObservationRow[];
}

export async function loadObservedOffers(
  db: Db,
  rows: readonly PlacedOffer[],
  sources: Sources,
): Promise<ObservedOffer[]> {
  const ids = rows.map(({ id }) => id);
  const [contents, observed] = [await findOfferContents(db, ids), await findObservations(db, ids)];
  return rows.map((row) => {
    const [content, source] = [contents.get(row.id)!, sources.get(row.source)!];
    const observationRows = observed.get(row.id)!;
    return {
      id: row.id,
      source: row.source,
      site: source.site,
      live: isLive(row),
      lapsed: row.lapsed === 1,
      offer: JSON.parse(content.offer) as Offer,
      place: JSON.parse(content.place) as Located,
      observations: observationRows
        .map(({ at, kind, price, reported, seenBefore, lapsedAt }) => {
          return { at, kind, price, reported: reported === 1, seenBefore, lapsedAt };
        })
        .sort((a, b) => a.at - b.at),
      firstSeenAt: row.firstSeenAt,
      updatedAt: row.updatedAt,
      lastSeenAt: lastSighting(row, source),
      stillShown: row.lastSeenAt === null,
      daysRead: source.daysRead,
      row,
      observationRows,
    };
  });
}

/** Oldest first. A user's own listing has none. */
export async function loadListedOffers(db: Db, listingId: number): Promise<ObservedOffer[]> {
  const rows = await findOffersOfListings(db, [listingId]);
  return rows.length === 0 ? [] : loadObservedOffers(db, rows, await loadSources(db));
}
