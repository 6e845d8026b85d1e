import { sql } from 'kysely';
import { lookUpKey } from '../core/hash.ts';
import { FIRST_ID, type Db } from '../db/store.ts';
import { findLastOfferId } from './offers.ts';

const TRACKING_PARAMETER =
  /^(utm_.*|(g|y|ys|fb|d|ms)clid|_openstat|_ga|_gl|erid|from|referrer|context|slocation|mlsearchsessionguid|share.*)$/i;

function parseLink(link: string): URL | null {
  const text = link.trim();
  return URL.parse(/^https?:\/\//i.test(text) ? text : `https://${text}`);
}

/** What stays the same however a link to one offer was copied; null if it is no link. */
function canonicalLink(link: string): string | null {
  const url = parseLink(link);
  if (!url) return null;
  // Portals serve one offer from www., m. and each town's subdomain.
  const site = /[a-z]/.test(url.hostname) ? url.hostname.split('.').slice(-2).join('.') : url.host;
  const path = url.pathname.endsWith('/') ? url.pathname.slice(0, -1) : url.pathname;
  if (!url.search) return site + path;
  const parameters = [...url.searchParams]
    .filter(([name]) => !TRACKING_PARAMETER.test(name))
    .sort();
  return (
    site + path + (parameters.length > 0 ? `?${new URLSearchParams(parameters).toString()}` : '')
  );
}

export function linkKeyOf(link: string | null): number | null {
  const canonical = link && canonicalLink(link);
  return canonical ? lookUpKey(canonical) : null;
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
  const canonical = canonicalLink(link);
  if (!canonical) return [];
  const rows = await db
    .selectFrom('offers')
    .innerJoin('offerContents', 'offerContents.id', 'offers.id')
    .select(['listingId', 'offer'])
    .where(sql`(offers.id / ${sql.lit(IDS_PER_STRETCH)})`, 'in', await allStretches(db))
    .where('linkKey', '=', lookUpKey(canonical))
    .orderBy('offers.id', 'desc')
    .limit(MAX_OFFERS_PER_LINK)
    .execute();
  const matching = rows
    .map(({ listingId, offer }) => ({
      listingId,
      url: (JSON.parse(offer.toString()) as { url: string }).url,
    }))
    .filter(({ url }) => canonicalLink(url) === canonical);
  // Subdomains can also be different agencies' sites, each with ids of its own.
  const onSameHost = matching.filter(({ url }) => parseLink(url)?.host === parseLink(link)?.host);
  return [
    ...new Set((onSameHost.length > 0 ? onSameHost : matching).map(({ listingId }) => listingId)),
  ];
}
