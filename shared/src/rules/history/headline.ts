import type { PriceStep } from '../../schemas/history.ts';
import { daysOf, type Change, type Day } from './days.ts';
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
  moves: SellersMove[];
  /** The last of `moves`, unless the headline has since moved for another reason. */
  lastMove: SellersMove | null;
}

/** What a line did in one day: its last change, and the price that it had before the day. */
interface NetChange {
  quote: Quote;
  from: number | null;
}

const direction = ({ quote, from }: NetChange) =>
  Math.sign(quote.believed - (from ?? quote.believed));

function netChanges({ changes }: Day): Map<Stint, NetChange> {
  const net = new Map<Stint, NetChange>();
  for (const { stint, quote, index } of changes) {
    const earlier = net.get(stint) ?? (stint.previous && net.get(stint.previous));
    const from = earlier?.from ?? quoteBefore(stint, index)?.believed ?? null;
    net.set(stint, { quote, from });
  }
  return net;
}

/** On a tie the leader stays, so a dearer copy that comes down to its price is no discount. */
function leaderOf(asking: Map<Stint, Quote>, old: Stint | null, net: Map<Stint, NetChange>) {
  const claim = (stint: Stint) => {
    if (old && (stint === old || stint.previous === old)) return 2;
    const change = net.get(stint);
    return change && direction(change) < 0 ? 1 : 0;
  };
  let best: [Stint, Quote] | null = null;
  for (const entry of asking) {
    const gap = best ? entry[1].believed - best[1].believed : -1;
    if (gap < 0 || (gap === 0 && claim(entry[0]) > claim(best![0]))) best = entry;
  }
  return best;
}

/** Applies the day to the live stints, and gives those that ended with their last prices. */
function apply({ changes, endings }: Day, live: Map<Stint, Quote>): Map<Stint, Quote> {
  for (const { stint, quote } of changes) live.set(stint, quote);
  const ended = new Map<Stint, Quote>();
  for (const { stint } of endings) {
    const quote = live.get(stint);
    if (quote && live.delete(stint)) ended.set(stint, quote);
  }
  for (const { stint } of changes) {
    if (!stint.previous) continue;
    live.delete(stint.previous);
    ended.delete(stint.previous);
  }
  return ended;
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

function closeMarket(headline: Headline, { endings }: Day): void {
  const removal = endings.filter(({ removed }) => removed).sort((a, b) => b.at - a.at)[0];
  if (!removal) {
    if (headline.market === 'on') headline.market = 'lapsed';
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
  const headline: Headline = { price, leader, market: 'on', steps, moves: [], lastMove: null };

  for (const day of days) {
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
