import { sql } from 'kysely';
import { closestOffers, indexedName, possibleNames, readLink } from '../core/advert-links.ts';
import { lookUpKey } from '../core/hash.ts';
import { FIRST_ID, type Db } from '../db/store.ts';
import { findLastOfferId } from './offers.ts';

export function linkKeyOf(url: string | null): number | null {
  const link = url && readLink(url);
  return link ? lookUpKey(indexedName(link)) : null;
}

const MAX_OFFERS_PER_LINK = 1000;
/** The index of links is in stretches of this many ids, as its migration says. */
const IDS_PER_STRETCH = 16_384;

async function allStretches(db: Db): Promise<number[]> {
  const first = Math.floor(FIRST_ID / IDS_PER_STRETCH);
  const last = Math.max(first, Math.floor((await findLastOfferId(db)) / IDS_PER_STRETCH));
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** The listings that have, or had, an offer at this link. */
export async function listingIdsByLink(db: Db, link: string): Promise<number[]> {
  const pasted = readLink(link);
  if (!pasted) return [];
  const rows = await db
    .selectFrom('offers')
    .innerJoin('offerContents', 'offerContents.id', 'offers.id')
    .innerJoin('members', 'members.offerId', 'offers.id')
    .select(['listingId', 'offer'])
    .where(sql`(offers.id / ${sql.lit(IDS_PER_STRETCH)})`, 'in', await allStretches(db))
    .where(
      'linkKey',
      'in',
      possibleNames(pasted).map((name) => lookUpKey(name)),
    )
    .orderBy('offers.id', 'desc')
    .limit(MAX_OFFERS_PER_LINK)
    .execute();
  const offers = rows.map(({ listingId, offer }) => ({
    listingId,
    url: (JSON.parse(offer.toString()) as { url: string }).url,
  }));
  return [...new Set(closestOffers(pasted, offers).map(({ listingId }) => listingId))];
}
