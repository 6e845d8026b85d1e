import { lookUpKey } from '../core/hash.ts';
import type { Db } from '../db/store.ts';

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

/** The listings that have, or had, an offer at this link. */
export async function listingIdsByLink(db: Db, link: string): Promise<number[]> {
  const canonical = canonicalLink(link);
  if (!canonical) return [];
  const rows = await db
    .selectFrom('offers')
    .innerJoin('offerContents', 'offerContents.id', 'offers.id')
    .select(['listingId', 'offer'])
    .where('linkKey', '=', lookUpKey(canonical))
    .orderBy('offers.id', 'desc')
    .limit(MAX_OFFERS_PER_LINK)
    .execute();
  const matching = rows
    .map(({ listingId, offer }) => ({ listingId, url: (JSON.parse(offer) as { url: string }).url }))
    .filter(({ url }) => canonicalLink(url) === canonical);
  // Subdomains can also be different agencies' sites, each with ids of its own.
  const onSameHost = matching.filter(({ url }) => parseLink(url)?.host === parseLink(link)?.host);
  return [
    ...new Set((onSameHost.length > 0 ? onSameHost : matching).map(({ listingId }) => listingId)),
  ];
}
