import { compareTexts } from '../../domain/text.ts';
import { DAY_MS, moscowDay } from '../../domain/time.ts';
import { sameSeller, sellerKey, type Seller } from '../listing/same-seller.ts';
import type { Advert } from './adverts.ts';
import { firstQuote, lastQuote, stintsOf, type Stint } from './stints.ts';
import { settleTypos } from './typos.ts';

/** A seller's new advert may appear this long before their old one on that site ends. */
export const REPOST_OVERLAP_DAYS = 14;

/** A listing's adverts, joined into price lines, with every price believed or suspect. */
export interface PriceLines {
  /** By the day of their first sighting, and then in an order that no run's timing affects. */
  stints: Stint[];
  /** More sightings alone could still change which price is believed. */
  unsettled: boolean;
}

export function sellerOf({ site, offer }: Advert): Seller {
  const { phone, sellerType, sellerName } = offer;
  return { site: site ?? '', phone, sellerType, name: sellerKey(sellerName) };
}

function inLineOrder(a: Stint, b: Stint): number {
  return (
    moscowDay(a.seenFrom) - moscowDay(b.seenFrom) ||
    compareTexts(a.advert.site, b.advert.site) ||
    a.seenFrom - b.seenFrom ||
    compareTexts(a.advert.offer.id, b.advert.offer.id)
  );
}

/** The earliest moment at which the stint is known to have been on its site, by anyone's word. */
export function startOf(stint: Stint): number {
  const { at } = firstQuote(stint);
  return stint.opening === 'first' ? Math.min(at, stint.advert.firstSeenAt) : at;
}

/** Adverts that were live together on two sites are two lines. On one site they may overlap. */
function canFollow(stint: Stint, old: Stint): boolean {
  if (old.endedAt === null) return false;
  const endDay = moscowDay(old.endedAt);
  if (stint.advert.site !== old.advert.site)
    return (
      moscowDay(old.seenFrom) < moscowDay(stint.seenFrom) && endDay <= moscowDay(startOf(stint))
    );
  return (
    old.seenFrom < stint.seenFrom &&
    endDay <= moscowDay(stint.seenFrom + REPOST_OVERLAP_DAYS * DAY_MS) &&
    (stint.endedAt ?? Infinity) >= old.endedAt
  );
}

/** Of the seller's lines that have ended: the one on the same site, else the latest, else the cheapest. */
function repostedStint(stint: Stint, candidates: Stint[], sellers: Map<Advert, Seller>) {
  const onOtherSite = (old: Stint) => Number(old.advert.site !== stint.advert.site);
  const endDay = (old: Stint) => moscowDay(old.endedAt ?? 0);
  const [best] = candidates
    .filter((old) => canFollow(stint, old))
    .filter((old) => sameSeller(sellers.get(stint.advert)!, sellers.get(old.advert)!))
    .sort(
      (a, b) =>
        onOtherSite(a) - onOtherSite(b) ||
        endDay(b) - endDay(a) ||
        lastQuote(a).price - lastQuote(b).price,
    );
  return best ?? null;
}

/** Where two stints of a line overlap, the later one speaks, so that no change is told twice. */
function takeOver(stint: Stint, old: Stint): void {
  if (stint.advert.site !== old.advert.site) return;
  // A repost may report its predecessor's past as its own.
  if (stint.advert !== old.advert) {
    const own = stint.quotes.findIndex(({ seen }) => seen !== null);
    const known = old.quotes.filter(({ at }) => at < stint.seenFrom).at(-1)?.seen?.until ?? 0;
    stint.quotes = stint.quotes.filter(({ at }, index) => index >= own || at > known);
    const first = firstQuote(stint);
    if (first.at <= known) Object.assign(first, { at: stint.seenFrom, reported: false });
  }
  const start = firstQuote(stint).at;
  if (old.endedAt === null || old.endedAt < start) return;
  if (stint.advert === old.advert && stint.opening === 'return') return;
  old.superseded = true;
  old.quotes = old.quotes.filter(({ at }, index) => index === 0 || at < start);
}

function joinLines(stints: Stint[], adverts: readonly Advert[]): void {
  const sellers = new Map(adverts.map((advert) => [advert, sellerOf(advert)]));
  const successors = new Map<Stint, Stint>();
  let lineEnds: Stint[] = [];
  for (const stint of stints) {
    if (stint.previous) {
      let latest = stint.previous;
      while (successors.has(latest)) latest = successors.get(latest)!;
      if (canFollow(stint, latest)) stint.previous = latest;
    } else {
      // A seller who reposts on several sites in one day continues the line on each.
      lineEnds = lineEnds.filter((old) => {
        const next = successors.get(old);
        return !next || moscowDay(next.seenFrom) === moscowDay(stint.seenFrom);
      });
      const free = lineEnds.filter((old) => successors.get(old)?.advert.site !== stint.advert.site);
      stint.previous = repostedStint(stint, free, sellers);
    }
    if (stint.previous) {
      successors.set(stint.previous, stint);
      takeOver(stint, stint.previous);
    }
    lineEnds.push(stint);
  }
}

export function priceLinesOf(adverts: readonly Advert[]): PriceLines {
  const stints = adverts.flatMap(stintsOf);
  if (stints.length > 1) joinLines(stints.sort(inLineOrder), adverts);
  return { stints, unsettled: settleTypos(stints) };
}
