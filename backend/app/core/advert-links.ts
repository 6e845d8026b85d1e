// When two links lead to one advert. People copy them from apps, chats and mobile sites.

export interface AdvertLink {
  host: string;
  /** Portals serve one advert from www., m. and each town's subdomain. */
  site: string;
  path: string;
  /** A portal's number for the advert, which outlasts changes to the rest of the path. */
  number: string | undefined;
  /** `name=value`, sorted, without those known to track. */
  parameters: string[];
}

const TRACKING_PARAMETER =
  /^(utm_.*|(g|y|ys|fb|d|ms)clid|_openstat|_ga|_gl|erid|from|referrer|context|slocation|mlsearchsessionguid|share.*)$/i;
/** A shorter number could be a date, or be counted anew in each section of a site. */
const ADVERT_NUMBER = /(?<!\d)(\d{9,})(?:\.html?)?$/;
/** Each one doubles the keys to look up. */
const MOST_OPTIONAL_PARAMETERS = 5;

export function readLink(link: string): AdvertLink | null {
  const text = link.trim();
  const url = URL.parse(/^https?:\/\//i.test(text) ? text : `https://${text}`);
  if (!url) return null;
  const path = url.pathname.endsWith('/') ? url.pathname.slice(0, -1) : url.pathname;
  const pairs = url.search ? [...url.searchParams] : [];
  return {
    host: url.host,
    site: /[a-z]/.test(url.hostname) ? url.hostname.split('.').slice(-2).join('.') : url.host,
    path,
    number: ADVERT_NUMBER.exec(path)?.[1],
    parameters: pairs
      .filter(([name]) => !TRACKING_PARAMETER.test(name))
      .sort()
      .map((pair) => new URLSearchParams([pair]).toString()),
  };
}

const pageName = ({ site, path }: AdvertLink, parameters: string[]) =>
  site + path + (parameters.length > 0 ? `?${parameters.join('&')}` : '');

/** The name under which an offer's link is indexed. */
export function indexedName(link: AdvertLink): string {
  return link.number ? `${link.site} ${link.number}` : pageName(link, link.parameters);
}

/** The names that a pasted link's offer may be under: an app may have added any of its parameters. */
export function possibleNames(pasted: AdvertLink): string[] {
  const choices = pasted.parameters
    .slice(0, MOST_OPTIONAL_PARAMETERS)
    .reduce<string[][]>((sets, pair) => sets.flatMap((set) => [set, [...set, pair]]), [[]]);
  const pages = [pasted.parameters, ...choices].map((parameters) => pageName(pasted, parameters));
  return [...new Set([indexedName(pasted), ...pages])];
}

const nameOf = (pair: string) => pair.slice(0, pair.indexOf('='));

function isSameAdvert(stored: AdvertLink, pasted: AdvertLink): boolean {
  if (stored.site !== pasted.site) return false;
  const missing = stored.parameters.filter((pair) => !pasted.parameters.includes(pair));
  if (!stored.number) return stored.path === pasted.path && missing.length === 0;
  // `?flat=12` and `?flat=13` are two adverts on one complex's page.
  const pastedNames = pasted.parameters.map(nameOf);
  return (
    stored.number === pasted.number && !missing.some((pair) => pastedNames.includes(nameOf(pair)))
  );
}

/** The offers that a pasted link means: of those that it could, the ones whose links are closest. */
export function closestOffers<Offer extends { url: string }>(
  pasted: AdvertLink,
  offers: Offer[],
): Offer[] {
  const scored = offers.flatMap((offer) => {
    const stored = readLink(offer.url);
    if (!stored || !isSameAdvert(stored, pasted)) return [];
    const shared = stored.parameters.filter((pair) => pasted.parameters.includes(pair)).length;
    // Subdomains can also be different agencies' sites, each with ids of its own.
    const score =
      4 * shared + 2 * Number(stored.host === pasted.host) + Number(stored.path === pasted.path);
    return [{ offer, score }];
  });
  const best = Math.max(...scored.map(({ score }) => score));
  return scored.filter(({ score }) => score === best).map(({ offer }) => offer);
}
