import { priceFactorSchema, type Adjustment } from '../../schemas/estimate.ts';
import type { HomeTable } from './home-table.ts';
import { TRAITS, type Worths } from './traits.ts';
import { percentOver, type KeptEstimate } from './verdict.ts';

const MIN_COMPARABLES = 5;
/** Prices are logarithms here. One that is twice or half the middle one is taken for a mistake. */
const MAX_DEVIATION = Math.LN2;
const HALF_WEIGHT_DEVIATION = 0.2;
/** Beside much closer comparables, one with less weight than this would only be noise. */
const LEAST_WEIGHT = 0.01;
/** Comparables that agree more closely than this do so by luck. */
const LEAST_SCATTER = 0.04;
/** A range wider than this on either side would say nothing. */
const MAX_HALF_WIDTH = Math.log(1.5);
/** Widths come in steps of this ratio, so that most stay as they were from day to day. */
const WIDTH_STEP = 1.15;
/** Half of a range, in scatters, for a market with too few homes to fit its own. */
export const USUAL_WIDTH = 1.5;

export interface Appraisal {
  logPrice: number;
  /** How far the comparables disagree. */
  scatter: number;
  comparables: number[];
}

interface Witness {
  other: number;
  logPrice: number;
  weight: number;
}

function witnessOf(table: HomeTable, home: number, other: number, worths: Worths): Witness {
  const logPrice = table.adjustedLogPrice(home, other, worths);
  const cost = table.unlikeness(home, other);
  return { other, logPrice, weight: 1 / (cost * Math.sqrt(cost)) };
}

function middlePrice(witnesses: Witness[]): number {
  const prices: number[] = [];
  // An insertion sort, which is several times as quick as the built-in one on ten numbers.
  for (const { logPrice } of witnesses) {
    let at = prices.length;
    for (; at > 0 && prices[at - 1]! > logPrice; at--) prices[at] = prices[at - 1]!;
    prices[at] = logPrice;
  }
  return (prices[(prices.length - 1) >> 1]! + prices[prices.length >> 1]!) / 2;
}

/** The weights add up to 1. A price counts for less the farther it is from the middle one. */
function weigh(witnesses: Witness[]): Witness[] {
  const middle = middlePrice(witnesses);
  let total = 0;
  for (const witness of witnesses) {
    const deviation = (witness.logPrice - middle) / HALF_WEIGHT_DEVIATION;
    witness.weight /= 1 + deviation * deviation;
    total += witness.weight;
  }
  for (const witness of witnesses) witness.weight /= total;
  return witnesses;
}

/** The weighted mean of the comparables' adjusted prices. It never reads the home's own. */
export function appraise(
  table: HomeTable,
  home: number,
  others: readonly number[],
  worths: Worths,
): Appraisal | null {
  if (others.length < MIN_COMPARABLES) return null;
  const all = others.map((other) => witnessOf(table, home, other, worths));
  const middle = middlePrice(all);
  const believed = all.filter(({ logPrice }) => Math.abs(logPrice - middle) <= MAX_DEVIATION);
  if (believed.length < MIN_COMPARABLES) return null;
  const least = LEAST_WEIGHT * believed.reduce((sum, { weight }) => sum + weight, 0);
  while (believed.length > MIN_COMPARABLES && believed[believed.length - 1]!.weight < least)
    believed.pop();
  let [logPrice, deviation] = [0, 0];
  for (const witness of weigh(believed)) logPrice += witness.weight * witness.logPrice;
  for (const witness of believed) deviation += Math.abs(witness.logPrice - logPrice);
  const scatter = LEAST_SCATTER + deviation / believed.length;
  return { logPrice, scatter, comparables: believed.map(({ other }) => other) };
}

/** To a round step of about 1%, which is as much as an estimate can claim. */
function roundPrice(logPrice: number): number {
  const price = Math.exp(logPrice);
  const power = 10 ** Math.floor(logPrice / Math.LN10);
  const leading = price / power;
  const step = Math.max(1, (power / 100) * (leading < 2 ? 1 : leading < 5 ? 2 : 5));
  return Math.round(price / step) * step;
}

/** `width` is half of the range, in scatters. */
export function estimateOf({ logPrice, scatter }: Appraisal, width: number): KeptEstimate | null {
  const half = WIDTH_STEP ** Math.round(Math.log(width * scatter) / Math.log(WIDTH_STEP));
  if (half > MAX_HALF_WIDTH) return null;
  const estimatePrice = roundPrice(logPrice);
  const centre = Math.log(estimatePrice);
  return {
    estimatePrice,
    estimateLow: roundPrice(centre - half),
    estimateHigh: roundPrice(centre + half),
  };
}

/** The working of `appraise`, for each of the comparables that it kept. `prices` are theirs. */
export function adjustmentsOf(
  table: HomeTable,
  home: number,
  others: readonly number[],
  prices: readonly number[],
  worths: Worths,
): Adjustment[] {
  const witnesses = weigh(others.map((other) => witnessOf(table, home, other, worths)));
  return witnesses.map(({ other, logPrice, weight }, at) => {
    const changes = new Map(priceFactorSchema.options.map((factor) => [factor, 0]));
    TRAITS.forEach(({ factor }, trait) =>
      changes.set(factor, changes.get(factor)! + worths[trait]! * table.excess(home, other, trait)),
    );
    const ratio = Math.exp(logPrice - table.logPrice(other));
    return {
      price: Math.round(prices[at]! * ratio),
      pct: percentOver(ratio),
      parts: [...changes]
        .map(([factor, change]) => ({ factor, pct: percentOver(Math.exp(change)) }))
        .filter(({ pct }) => pct !== 0)
        .sort((a, b) => Math.abs(b.pct) - Math.abs(a.pct)),
      weightPct: Math.round(weight * 1000) / 10,
    };
  });
}
