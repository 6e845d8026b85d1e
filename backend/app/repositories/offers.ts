import { insertRows, numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { OfferContentRow, OfferRow } from '../db/tables/catalogue.ts';

/** The offers of these listings, ended ones too, oldest first within each. */
export function findOffersWithContent(
  db: Db,
  listingIds: number[],
): Promise<(OfferRow & OfferContentRow)[]> {
  return db
    .selectFrom('offers')
    .innerJoin('offerContents', 'offerContents.id', 'offers.id')
    .selectAll('offers')
    .select(['offer', 'place'])
    .where('listingId', 'in', numberList(db, listingIds))
    .orderBy('listingId')
    .orderBy('offers.id')
    .execute();
}

export async function findListingOfOffer(db: Db, id: number): Promise<number | null> {
  const row = await db
    .selectFrom('offers')
    .select('listingId')
    .where('id', '=', id)
    .executeTakeFirst();
  return row?.listingId ?? null;
}

export async function saveOffers(
  db: Db,
  rows: OfferRow[],
  contents: OfferContentRow[],
): Promise<void> {
  await insertRows(db, 'offers', rows, 'id');
  await insertRows(db, 'offerContents', contents, 'id');
}
