// What a walk has shown of each offer, as lines of our own format for the run to read.
import type { OfferField, RawOffer } from '../../normalise/raw-offer.ts';
import { MAX_MISSES, type LinkRow } from './links.ts';
import { gapOf, type Walk } from './walk.ts';

const CHUNK_LENGTH = 1 << 16;

/** Lists cut these short, or word them otherwise. */
const FULLER_ON_PAGE: OfferField[] = ['description', 'photos', 'publishedAt'];
/** These come together, from whichever was seen last. */
const TERMS: OfferField[] = ['status', 'price', 'priceUnit', 'pricePeriod', 'currency'];

/**
 * - `live`: a list or a sitemap mentioned it, or its page was read.
 * - `ended`: its page is gone.
 * - `absent`: nothing mentioned it, and its page cannot say why.
 * - `unknown`: it may be on offer, but this walk has nothing to show for it.
 * - `other`: the link is not an offer's.
 */
export type LinkState = 'live' | 'ended' | 'absent' | 'unknown' | 'other';

function stateOf(walk: Walk, link: LinkRow): LinkState {
  const { offerId, seenIn, isListed, askedIn, outcome, misses, readIn } = link;
  const isBarred = outcome === 'barred' || walk.settings.offerPageHours === 0;
  if (seenIn < walk.links.walk) {
    if (offerId === null) return 'other';
    if (askedIn < walk.links.walk || outcome === 'failed') return isBarred ? 'absent' : 'unknown';
    if (outcome === 'read') return 'live';
    // A 404 proves nothing on a site that has never shown this offer's page.
    return outcome === 'gone' && readIn > 0 ? 'ended' : 'absent';
  }
  if (isListed) return 'live';
  if (readIn === 0) return (outcome ?? 'failed') === 'failed' && !isBarred ? 'unknown' : 'other';
  // A page may be missing for a day by mistake, and a sitemap may list a dead one for ever.
  return misses < MAX_MISSES ? 'live' : outcome === 'gone' ? 'ended' : 'unknown';
}

const pick = (offer: RawOffer, fields: OfferField[]): RawOffer =>
  Object.fromEntries(fields.map((field) => [field, offer[field]]));

/** A list gives today's word on an offer, and the offer's page fills in what lists leave out. */
function offerOf({ links }: Walk, link: LinkRow): RawOffer {
  const { listed, page } = links.offersOf(link);
  if (!listed || !page) return listed ?? page ?? {};
  const isPageCurrent = link.outcome === 'read' && link.askedSummary === link.summary;
  return {
    ...page,
    ...listed,
    ...pick({ ...listed, ...page }, isPageCurrent ? FULLER_ON_PAGE : ['publishedAt']),
    ...pick(link.readIn === links.walk ? page : listed, TERMS),
  };
}

export function countStates(walk: Walk): Record<LinkState, number> {
  const counts = { live: 0, ended: 0, absent: 0, unknown: 0, other: 0 };
  for (const link of walk.links.current()) counts[stateOf(walk, link)] += 1;
  return counts;
}

export const isWhole = (walk: Walk, { unknown }: Record<LinkState, number>) =>
  !gapOf(walk) && unknown === 0;

/** With `endsNothing`, offers that were found to have ended are left for the next walk to report. */
export function* stockLines(walk: Walk, endsNothing: boolean): Generator<Buffer> {
  let lines = '';
  for (const link of walk.links.current()) {
    const state = stateOf(walk, link);
    if (state !== 'live' && state !== 'ended') continue;
    const offer = offerOf(walk, link);
    if (state === 'ended') offer.status = 'withdrawn';
    if (offer.status && endsNothing) continue;
    // The keys are sorted, so that an unchanged offer is the same line wherever its parts came from.
    const fields = Object.entries(offer).sort(([a], [b]) => (a < b ? -1 : 1));
    lines += `${JSON.stringify(Object.fromEntries(fields))}\n`;
    if (lines.length < CHUNK_LENGTH) continue;
    yield Buffer.from(lines);
    lines = '';
  }
  yield Buffer.from(lines);
}

/** After a run that was applied: a missing offer is asked after again only while it may be live. */
export function forgetAbsent(walk: Walk, wasWhole: boolean): void {
  walk.links.forgetAbsent((link) => {
    const state = stateOf(walk, link);
    if (state === 'live') return !offerOf(walk, link).status;
    return state === 'unknown' || (state === 'absent' && !wasWhole && link.misses < MAX_MISSES);
  });
}
