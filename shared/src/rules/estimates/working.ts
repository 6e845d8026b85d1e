import type { ListingSummary, MarketContext } from '../../schemas/listing.ts';
import { adjustmentsOf } from './appraisal.ts';
import { HomeTable } from './home-table.ts';
import { marketOf } from './markets.ts';
import { ROLES } from './roles.ts';
import type { Worths } from './traits.ts';
import type { KeptEstimate } from './verdict.ts';

/** How many of a building's homes its list shows. */
const BUILDING_LIST = { live: 6, gone: 3 };

/** An estimate with its working. */
export function explainEstimate(
  listing: ListingSummary,
  { estimatePrice: price, estimateLow: low, estimateHigh: high }: KeptEstimate,
  cards: readonly ListingSummary[],
  worths: Worths,
): NonNullable<MarketContext['estimate']> {
  const shown = cards.filter((card) => marketOf(card) !== null);
  const table = HomeTable.of([...shown, listing]);
  const home = shown.length;
  const prices = shown.map((card) => card.price);
  const comparables = adjustmentsOf(table, home, [...shown.keys()], prices, worths)
    .map((adjustment, other) => ({
      ...shown[other]!,
      distanceKm: Math.round(table.km(home, other) * 10) / 10,
      adjustment,
    }))
    .sort((a, b) => b.adjustment.weightPct - a.adjustment.weightPct);
  return { price, low, high, comparables };
}

/** Counts a building's other homes, and picks those closest in area to show. */
export function pickFromBuilding<Home extends { role: number; areaM2: number }>(
  areaM2: number,
  homes: readonly Home[],
) {
  const byArea = [...homes].sort(
    (a, b) => Math.abs(a.areaM2 - areaM2) - Math.abs(b.areaM2 - areaM2),
  );
  const live = byArea.filter(({ role }) => role >= ROLES.live);
  const gone = byArea.filter(({ role }) => role === ROLES.gone);
  return {
    liveCount: live.length,
    goneCount: gone.length,
    homes: [...live.slice(0, BUILDING_LIST.live), ...gone.slice(0, BUILDING_LIST.gone)],
  };
}
