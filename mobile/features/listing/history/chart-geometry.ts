import {
  DAY_MS,
  moscowMonthSpan,
  type ListingDetail,
  type MarketMonth,
  type PriceStep,
} from '@kvartal/shared';
import { priceScaleOf, type PriceScale } from './chart-scale';

type PriceLines = Pick<
  ListingDetail,
  'priceSeries' | 'siteSeries' | 'sources' | 'lapses' | 'market'
>;

/** The part of the picture that the lines are drawn in. */
export interface Plot {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** A level piece of a line. `y` is null where the line breaks. */
interface Level {
  from: number;
  to: number;
  y: number | null;
}

/** The time for which a step held. */
export interface Stretch extends Level {
  step: PriceStep;
}

export interface ChartGeometry {
  plot: Plot;
  lowest: Stretch[];
  sites: { name: string; stretches: Level[] }[];
  /** What similar homes asked, in the months that the time axis covers. */
  market: (Level & { month: MarketMonth })[];
  /** Where nothing was checked, between two times at which something was. */
  unchecked: { from: number; to: number }[];
  priceTicks: { price: number; y: number }[];
  timeTicks: { at: number; x: number }[];
  low: Stretch | undefined;
  high: Stretch | undefined;
}

/** After a removal the axis runs on by this share, to show the gap without drowning in it. */
const TAIL_AFTER_REMOVAL = 0.12;
const TIME_TICK_SPACING = 105;
const PRICE_TICK_SPACING = 26;
const SNAP_DISTANCE = 14;
/** Lines run on past the time axis by this many points, so that the newest price has a length. */
export const RUN_OUT = 12;

const timeOf = (step: PriceStep) => Date.parse(step.at);

/** One site's own line would only repeat the lowest price. */
function siteLinesOf({ siteSeries }: PriceLines) {
  return siteSeries.length > 1 ? siteSeries : [];
}

function allSteps(lines: PriceLines): PriceStep[] {
  return [...lines.priceSeries, ...siteLinesOf(lines).flatMap(({ steps }) => steps)];
}

export function drawnPrices(lines: PriceLines): number[] {
  return allSteps(lines).flatMap(({ price }) => price ?? []);
}

function marketMonthsOf(lines: PriceLines, until: number) {
  const { start, end } = timeSpanOf(lines, until);
  return (lines.market?.months ?? []).flatMap((month) => {
    const [from, to] = moscowMonthSpan(month.month);
    return from <= end && to > start ? { month, from: Math.max(from, start), to } : [];
  });
}

export function scaleOfLines(lines: PriceLines, until: number): PriceScale {
  const market = marketMonthsOf(lines, until).map(({ month }) => month.price);
  return priceScaleOf([...drawnPrices(lines), ...market]);
}

/** A portal's price is known only up to its last check. Anything else is known as fetched. */
export function knownUntil({ lastCheckedAt, priceSeries }: ListingDetail, fetchedAt: number) {
  return lastCheckedAt && priceSeries.at(-1)?.price !== null
    ? Date.parse(lastCheckedAt)
    : fetchedAt;
}

function lastSightingOn(site: string, { sources }: PriceLines): number {
  const offers = sources.filter(({ sourceSite }) => sourceSite === site);
  return Math.max(...offers.map(({ lastSeenAt }) => Date.parse(lastSeenAt)));
}

function timeSpanOf(lines: PriceLines, until: number) {
  const times = allSteps(lines).map(timeOf);
  const start = Math.min(...times);
  const latest = Math.max(...times);
  const ended = lines.priceSeries.at(-1)?.price === null;
  const end = ended ? Math.min(until, latest + (latest - start) * TAIL_AFTER_REMOVAL) : until;
  // The phone's clock may be behind the server's.
  return { start, end: Math.max(end, latest, start + 1) };
}

/** The parts of a line that lie outside the gaps. */
function without(levels: Level[], gaps: ChartGeometry['unchecked']): Level[] {
  return gaps.reduce(
    (parts, gap) =>
      parts.flatMap((part) =>
        part.to <= gap.from || part.from >= gap.to
          ? part
          : [
              ...(part.from <= gap.from ? [{ ...part, to: gap.from }] : []),
              ...(part.to > gap.to ? [{ ...part, from: gap.to }] : []),
            ],
      ),
    levels,
  );
}

export function chartGeometry(lines: PriceLines, plot: Plot, until: number): ChartGeometry {
  const { min, max, ticks } = scaleOfLines(lines, until);
  const { start, end } = timeSpanOf(lines, until);
  const width = plot.right - plot.left - RUN_OUT;
  const xOf = (at: number) => plot.left + ((at - start) / (end - start)) * width;
  const yOf = (price: number) =>
    plot.bottom - ((price - min) / (max - min)) * (plot.bottom - plot.top);
  const stretchesOf = (steps: PriceStep[], seenUntil = end) =>
    steps.map((step, index): Stretch => {
      const next = steps[index + 1];
      const y = step.price === null ? null : yOf(step.price);
      const lastSeen = Math.min(end, Math.max(seenUntil, timeOf(step)));
      return {
        step,
        from: xOf(timeOf(step)),
        to: next ? xOf(timeOf(next)) : xOf(lastSeen) + RUN_OUT,
        y,
      };
    });

  const lowest = stretchesOf(lines.priceSeries);
  const gapsOf = ({ lapses }: Pick<PriceLines, 'lapses'>) =>
    lapses.flatMap(({ from, until }) =>
      until === null ? [] : { from: xOf(Date.parse(from)), to: xOf(Date.parse(until)) },
    );
  const unchecked = gapsOf(lines);
  const checkedPart = (stretch: Stretch): Stretch => {
    const lapse = unchecked.find(({ from }) => from > stretch.from);
    return { ...stretch, to: Math.min(stretch.to, lapse?.from ?? Infinity) };
  };
  const byPrice = lowest
    .filter(({ step }) => step.price !== null)
    .map(checkedPart)
    .sort((a, b) => (a.step.price ?? 0) - (b.step.price ?? 0));
  const crowded = (plot.bottom - plot.top) / ticks.length < PRICE_TICK_SPACING;
  const wholeDays = Math.floor((end - start) / DAY_MS);
  const intervals = Math.max(1, Math.min(wholeDays, Math.floor(width / TIME_TICK_SPACING)));
  return {
    plot,
    lowest,
    sites: siteLinesOf(lines).map((site) => ({
      name: site.sourceSite,
      stretches: without(
        stretchesOf(site.steps, lastSightingOn(site.sourceSite, lines)),
        gapsOf(site),
      ),
    })),
    market: marketMonthsOf(lines, until).map(({ month, from, to }) => ({
      month,
      from: xOf(from),
      to: to > end ? plot.right : xOf(to),
      y: yOf(month.price),
    })),
    unchecked,
    priceTicks: ticks
      .filter((_, index) => !crowded || index % 2 === 0)
      .map((price) => ({ price, y: yOf(price) })),
    timeTicks: Array.from({ length: intervals + 1 }, (_, index) => {
      const at = start + ((end - start) * index) / intervals;
      return { at, x: xOf(at) };
    }),
    low: byPrice[0],
    high: byPrice.at(-1),
  };
}

/** Runs of stretches with a price: the line breaks at gaps. */
function unbrokenRuns(stretches: readonly Level[]): Level[][] {
  const runs: Level[][] = [];
  stretches.forEach((stretch, index) => {
    const before = stretches[index - 1];
    if (stretch.y === null) return;
    if (before?.y === null || before?.to !== stretch.from) runs.push([]);
    runs.at(-1)?.push(stretch);
  });
  return runs;
}

const runPath = (run: Level[]) =>
  run.map(({ from, to, y }, index) => `${index ? 'V' : `M${from} `}${y}H${to}`).join('');

/** An SVG path that holds each price until the next, since prices do not drift. */
export function stepPath(stretches: readonly Level[]): string {
  return unbrokenRuns(stretches).map(runPath).join('');
}

/** The same path, closed down to `floor`. */
export function areaPath(stretches: readonly Stretch[], floor: number): string {
  return unbrokenRuns(stretches)
    .map((run) => `${runPath(run)}V${floor}H${run[0]?.from}Z`)
    .join('');
}

/** The index of the step under a finger: a point close by, else the price that held then. */
export function stepIndexAt(stretches: readonly Stretch[], x: number): number {
  const distances = stretches.map(({ from }) => Math.abs(from - x));
  const nearest = Math.min(...distances);
  if (nearest <= SNAP_DISTANCE) return distances.lastIndexOf(nearest);
  return Math.max(0, stretches.filter(({ from }) => from <= x).length - 1);
}

/** The market's month under a finger. None for a month in which too few homes were seen. */
export function monthAt({ market, plot }: ChartGeometry, x: number): MarketMonth | undefined {
  const inside = Math.max(plot.left, Math.min(plot.right, x));
  return market.find(({ from, to }) => from <= inside && inside <= to)?.month;
}

/** Where to centre a label over its stretch so that it stays inside the plot. */
export function labelCentre({ from, to }: Stretch, labelWidth: number, plot: Plot): number {
  const half = labelWidth / 2;
  return Math.max(plot.left + half, Math.min(plot.right - half, (from + to) / 2));
}

/** A circle for a price that we saw, and a diamond for one that its site reports. */
export function pointPath(x: number, y: number, radius: number, reported: boolean): string {
  const tip = radius * 1.35;
  const arc = (across: number) => `a${radius} ${radius} 0 1 0 ${across} 0`;
  return reported
    ? `M${x - tip} ${y}L${x} ${y - tip}L${x + tip} ${y}L${x} ${y + tip}Z`
    : `M${x - radius} ${y}${arc(2 * radius)}${arc(-2 * radius)}`;
}
