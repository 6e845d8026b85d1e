// Asks for the pages of offers that are new, changed, or missing from today's lists.
import { HOUR_MS } from '@kvartal/shared';
import type { RawOffer } from '../../normalise/raw-offer.ts';
import { UnknownLayout } from '../../portals/index.ts';
import { nameOf } from './client.ts';
import type { LinkRow, Outcome } from './links.ts';
import { layoutChanged, visit, type Walk } from './walk.ts';

const SUSPECT_IN_A_ROW = 10;
/** So many pages must fail before the layout is blamed. */
const WITNESSES = 3;

interface Answer {
  outcome: Outcome;
  found?: { offer: RawOffer; conditions: object };
  /** Why a page that should have held an offer did not. */
  suspicion?: string;
}

async function askFor(walk: Walk, link: LinkRow, isConditional = true): Promise<Answer> {
  const url = new URL(link.url);
  const conditions = isConditional && link.conditions && (JSON.parse(link.conditions) as object);
  const page = await visit(walk, url, conditions || {});
  if (page.outcome === 'unchanged') return { outcome: 'read' };
  if ('problem' in page) return { outcome: page.outcome };

  const [offer] = page.outcome === 'read' && !page.reading.list ? page.reading.offers : [];
  const isOther = link.offerId !== null && offer?.id !== link.offerId;
  // Portals redirect an ended offer to a search, or to a similar offer.
  if (page.url.pathname !== url.pathname && (!offer || isOther)) return { outcome: 'gone' };
  if (
    page.outcome === 'read' &&
    offer &&
    (offer.price ?? offer.status) &&
    !(link.isListed && isOther)
  ) {
    return { outcome: 'read', found: { offer, conditions: page.conditions } };
  }
  const fault = page.outcome === 'empty' ? page.fault : undefined;
  const isExpected = link.offerId !== null || offer !== undefined || fault instanceof UnknownLayout;
  const problem = `${nameOf(url)} ${fault?.message ?? 'has no offer with a price'}`;
  // A site may answer 200 for an offer that has left its lists, with only an apology on the page.
  const isMentioned = link.seenIn === walk.links.walk;
  return { outcome: 'empty', suspicion: isExpected && isMentioned ? problem : undefined };
}

/** Tells a few bad pages from a new layout, by asking again for pages that used to read well. */
async function checkLayout(walk: Walk, suspects: LinkRow[]): Promise<void> {
  let tried = 0;
  for (const link of walk.links.readBefore()) {
    const { outcome } = await askFor(walk, link, false);
    if (outcome === 'read') return;
    if (++tried === WITNESSES) break;
  }
  if (suspects.length + tried < WITNESSES) return;
  const { suspicion } = await askFor(walk, suspects[0]!, false);
  if (!suspicion) return;
  walk.links.forgiveMisses();
  throw await layoutChanged(walk, suspicion);
}

export async function walkOfferPages(walk: Walk): Promise<void> {
  const { links, settings } = walk;
  const until = (walk.offerPagesUntil ??= Date.now() + settings.offerPageHours * HOUR_MS);
  const total = links.countToAsk();
  let [asked, read] = [0, 0];
  let suspects: LinkRow[] = [];
  for (const link of links.toAsk()) {
    if (Date.now() >= until) break;
    walk.onProgress('Reading offers’ pages', asked++, total);
    const { outcome, found, suspicion } = await askFor(walk, link);
    links.noteAnswer(link, outcome, found);
    if (found && !found.offer.status) [read, suspects] = [read + 1, []];
    // Pages that were bad before are asked for last and together, and say nothing new.
    if (suspicion && link.misses === 0 && suspects.push(link) === SUSPECT_IN_A_ROW) {
      await checkLayout(walk, suspects);
      suspects = [];
    }
  }
  if (suspects.length > read) await checkLayout(walk, suspects);
}
