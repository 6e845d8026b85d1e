import type { ListedOffer, Located, Observation, Offer } from '@kvartal/shared';
import type { Db } from '../db/store.ts';
import type { EventRow, OfferContentRow, OfferRow } from '../db/tables/catalogue.ts';
import { findEvents } from '../repositories/events.ts';
import { findOffersWithContent } from '../repositories/offers.ts';
import { findSources } from '../repositories/runs.ts';

/** An offer's two rows, with the second one parsed. */
export class StoredOffer {
  constructor(
    readonly row: OfferRow,
    readonly content: OfferContentRow,
    readonly offer = JSON.parse(content.offer.toString()) as Offer,
    readonly place = JSON.parse(content.place) as Located,
  ) {}

  static fromRow({ offer, place, ...row }: OfferRow & OfferContentRow): StoredOffer {
    return new StoredOffer(row, { id: row.id, offer, place });
  }

  get source(): string {
    return this.row.source;
  }

  get live(): boolean {
    return this.row.active === 1;
  }

  with(change: Partial<OfferRow>): StoredOffer {
    return new StoredOffer({ ...this.row, ...change }, this.content, this.offer, this.place);
  }
}

/** A listing's offers with their observations. */
export function listedOffers(
  offers: readonly StoredOffer[],
  events: readonly EventRow[],
  readAt: ReadonlyMap<string, number | null> = new Map(),
): ListedOffer[] {
  return offers.map(({ row, offer, place, live }) => {
    const observations: Observation[] = [];
    const observe = (at: number, kind: Observation['kind'], price: number) => {
      const seenBefore = observations.at(-1)?.at ?? null;
      observations.push({ at, kind, price, reported: false, seenBefore, lapsedAt: null });
    };
    for (const { offerId, at, kind, price } of events)
      if (offerId === row.id) observe(at, kind === 'removed' ? 'missing' : 'shown', price);
    if (!live && observations.at(-1)?.kind !== 'missing')
      observe(row.updatedAt, 'missing', row.price);
    const { id, source, firstSeenAt, updatedAt } = row;
    return {
      ...{ id, source, site: source, live, lapsed: false, offer, place, observations },
      ...{ firstSeenAt, updatedAt, stillShown: row.lastSeenAt === null, daysRead: [] },
      lastSeenAt: row.lastSeenAt ?? Math.max(updatedAt, readAt.get(source) ?? 0),
    };
  });
}

export async function loadListedOffers(db: Db, listingId: number): Promise<ListedOffer[]> {
  const rows = await findOffersWithContent(db, [listingId]);
  return listedOffers(
    rows.map((row) => StoredOffer.fromRow(row)),
    await findEvents(db, [listingId]),
    new Map((await findSources(db)).map(({ name, readAt }) => [name, readAt])),
  );
}
