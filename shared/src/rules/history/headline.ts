import type { PriceStep } from '../../schemas/history.ts';
import { daysOf, type Change, type Day } from './days.ts';
import { apply, direction, leaderOf, netChanges, type NetChange } from './live-prices.ts';
import { quoteBefore, type Quote, type Stint } from './stints.ts';

/** A step of the chart. A null price starts a gap. */
export interface HeadlineStep {
  at: number;
  price: number | null;
  cause: PriceStep['cause'];
  site: string | null;
  reported: boolean;
}

/** A move of the headline that a seller made by changing their own price. */
export interface SellersMove {
  at: number;
  from: number;
  to: number;
}

/** The lowest believed price of a listing's live adverts, followed from day to day. */
export interface Headline {
  /** The lowest live price, or the last one asked. */
  price: number;
  /** The stint that asks it. */
  leader: Stint;
  market: 'on' | 'removed' | 'lapsed';
  steps: HeadlineStep[];
  /** The times for which it had only lapsed adverts. The last may not have ended. */
  lapses: { from: number; until: number | null }[];
  moves: SellersMove[];
  /** The last of `moves`, unless the headline has since moved for another reason. */
  lastMove: SellersMove | null;
}

/** One advert's edits have a true order, so each of them that reaches the headline is a move. */
function followEdits(headline: Headline, changes: Change[], live: Map<Stint, Quote>): void {
  const rivals = [...live].filter(([{ advert }]) => advert !== changes[0]!.stint.advert);
  const ceiling = Math.min(...rivals.map(([, { believed }]) => believed));
  let from = headline.price;
  for (const { stint, quote, index } of changes) {
    const to = Math.min(ceiling, quote.believed);
    if (to === from) continue;
    const own = direction({ quote, from: quoteBefore(stint, index)?.believed ?? null });
    noteMove(headline, own === Math.sign(to - from) ? { at: quote.at, from, to } : null);
    from = to;
  }
}

function noteMove(headline: Headline, move: SellersMove | null): void {
  headline.lastMove = move;
  if (move) headline.moves.push(move);
}

const stepBy = ({ advert }: Stint, { at, reported }: Quote, cause: HeadlineStep['cause']) => ({
  at,
  cause,
  site: advert.site,
  reported,
});

/** Why the headline went from its price to this leader's. */
function explain(
  headline: Headline,
  day: Day,
  net: Map<Stint, NetChange>,
  [leader, quote]: [Stint, Quote],
) {
  const own = net.get(leader);
  if (quote.believed < headline.price)
    return stepBy(leader, quote, own && direction(own) < 0 ? 'cut' : 'cheaperSite');
  for (const [stint, change] of net)
    if (direction(change) > 0 && change.from! <= headline.price)
      return stepBy(stint, change.quote, 'raised');
  const ending = day.endings.find(({ stint }) => stint === headline.leader);
  const lapsed = ending ? !ending.removed : headline.market === 'lapsed';
  const step = stepBy(leader, quote, lapsed ? 'cheapestLapsed' : 'cheapestEnded');
  return ending
    ? { ...step, at: ending.at, site: ending.stint.advert.site, reported: false }
    : step;
}

function reprice(headline: Headline, day: Day, net: Map<Stint, NetChange>, best: [Stint, Quote]) {
  const [leader, quote] = best;
  const [from, to] = [headline.price, quote.believed];
  const reason = from === to ? null : explain(headline, day, net, best);
  if (headline.market === 'removed') {
    const [back] = [...day.changes].sort((a, b) => a.quote.at - b.quote.at);
    headline.steps.push({ ...stepBy(leader, quote, 'republished'), at: back!.quote.at, price: to });
  } else if (reason) headline.steps.push({ ...reason, price: to });
  if (!reason) return undefined;
  // A rise is no seller's move if the advert that now leads has just come down.
  const own = net.get(leader);
  const isSellers =
    reason.cause === 'cut' || (reason.cause === 'raised' && !(own && direction(own) < 0));
  return isSellers ? { at: reason.at, from, to } : null;
}

function isOneAdvertsDay({ changes, endings }: Day): boolean {
  const advert = changes[0]?.stint.advert;
  return (
    changes.length > 1 && [...changes, ...endings].every(({ stint }) => stint.advert === advert)
  );
}

/** Any sighting ends it, and so does a run that finds an advert missing. */
function endLapse({ lapses }: Headline, { changes, endings }: Day): void {
  const news = [...changes.map(({ quote }) => quote), ...endings.filter(({ removed }) => removed)];
  if (news.length > 0) lapses[lapses.length - 1]!.until = Math.min(...news.map(({ at }) => at));
}

function closeMarket(headline: Headline, { endings }: Day): void {
  const removal = endings.filter(({ removed }) => removed).sort((a, b) => b.at - a.at)[0];
  if (!removal) {
    if (headline.market !== 'on') return;
    headline.market = 'lapsed';
    headline.lapses.push({ from: Math.max(...endings.map(({ at }) => at)), until: null });
    return;
  }
  if (headline.market !== 'removed') {
    const { at, stint } = removal;
    const site = endings.some((ending) => ending.stint === headline.leader)
      ? headline.leader.advert.site
      : stint.advert.site;
    headline.steps.push({ at, price: null, cause: 'removed', site, reported: false });
  }
  headline.market = 'removed';
}

/** Null if there are no stints, as for a draft. */
export function headlineOf(stints: readonly Stint[]): Headline | null {
  const [opening, ...days] = daysOf(stints);
  if (!opening) return null;
  const live = new Map<Stint, Quote>();
  apply(opening, live);
  const [leader, quote] = leaderOf(live, null, new Map())!;
  const at = Math.min(...opening.changes.map((change) => change.quote.at));
  const price = quote.believed;
  const steps = [{ ...stepBy(leader, quote, 'firstSeen'), at, price }];
  const headline: Headline = {
    price,
    leader,
    market: 'on',
    steps,
    lapses: [],
    moves: [],
    lastMove: null,
  };

  for (const day of days) {
    if (headline.market === 'lapsed') endLapse(headline, day);
    const net = netChanges(day);
    const ended = apply(day, live);
    // A home that leaves all its sites in one day keeps the lowest of their last prices.
    const best = leaderOf(live.size > 0 ? live : ended, headline.leader, net);
    if (best) {
      const move = reprice(headline, day, net, best);
      if (isOneAdvertsDay(day)) followEdits(headline, day.changes, live);
      else if (move !== undefined) noteMove(headline, move);
      Object.assign(headline, { price: best[1].believed, leader: best[0], market: 'on' });
    }
    if (live.size === 0) closeMarket(headline, day);
  }
  return headline;
}
