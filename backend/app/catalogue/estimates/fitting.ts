// What each trait is worth in a market, and how wide its ranges must be.
import {
  appraise,
  isInBlocks,
  TRAITS,
  USUAL_WIDTH,
  USUAL_WORTHS,
  type HomeTable,
  type Worths,
} from '@kvartal/shared';
import { listAt } from '../../core/lists.ts';
import { marketOfCell } from './cells.ts';
import { ComparableFinder } from './comparable-finder.ts';
import type { Layout, HomeArrays } from './home-arrays.ts';
import { foldOf, FOLDS } from './model-key.ts';

/** More homes than this would change a fit by less than an estimate's rounding. */
const MAX_SAMPLE = 8000;
const MIN_SAMPLE = 50;
const PAIRS_PER_HOME = 5;
/** A pair whose prices are this far apart, as logarithms, after the usual adjustments, counts half. */
const HALF_WEIGHT_GAP = 0.25;
/** How firmly the usual worths hold: as much as this many pairs that differ by 1. */
const RIDGE = 10;
const SHARE_IN_RANGE = 0.8;
const MAX_MEDIAN_ERROR = 0.15;
/** A developer prices by formula, and a range fitted to that alone would be no range at all. */
const LEAST_WIDTH = 0.5;

export interface MarketModel {
  /** By fold. */
  worths: Worths[];
  /** For resale homes and for new-builds, whose prices are far more regular. */
  widths: [number, number];
  medianError: number;
}

/** Flats and rooms are always estimated, and other homes where their market's errors are small. */
export function holdsUp(market: number, model: MarketModel | undefined): boolean {
  return isInBlocks(market) || (model !== undefined && model.medianError <= MAX_MEDIAN_ERROR);
}

interface Example {
  home: number;
  comparables: number[];
}

const SIZE = TRAITS.length;

/** The sums of one least-squares problem: a row for each trait, with the target's column last. */
const newSums = () => new Float64Array(SIZE * (SIZE + 1));

/** Neighbours share their location, so the difference in their prices is that of their traits. */
function addPair(sums: Float64Array, table: HomeTable, home: number, other: number): void {
  const row = USUAL_WORTHS.map((_, trait) => table.excess(home, other, trait));
  const usual = row.reduce((sum, excess, trait) => sum + excess * USUAL_WORTHS[trait]!, 0);
  const unexplained = table.logPrice(home) - table.logPrice(other) - usual;
  const weight = 1 / (1 + (unexplained / HALF_WEIGHT_GAP) ** 2);
  row.push(unexplained);
  for (let trait = 0; trait < SIZE; trait++) {
    const weighted = weight * row[trait]!;
    if (weighted === 0) continue;
    for (let at = 0; at <= SIZE; at++) sums[trait * (SIZE + 1) + at]! += weighted * row[at]!;
  }
}

/** Ridge regression towards the usual worths, once for each fold, on the pairs outside it. */
async function fitWorths(table: HomeTable, examples: Example[]): Promise<Worths[]> {
  const { Matrix, solve } = await import('ml-matrix');
  const sumsByFolds = Array.from({ length: 2 ** FOLDS }, newSums);
  for (const { home, comparables } of examples) {
    for (const other of comparables.slice(0, PAIRS_PER_HOME)) {
      const folds = (1 << foldOf(table, home)) | (1 << foldOf(table, other));
      addPair(sumsByFolds[folds]!, table, home, other);
    }
  }
  return Array.from({ length: FOLDS }, (_, fold) => {
    const total = Matrix.eye(SIZE, SIZE + 1, RIDGE);
    sumsByFolds.forEach((sums, folds) => {
      if (!(folds & (1 << fold))) total.add(Matrix.from1DArray(SIZE, SIZE + 1, sums));
    });
    const shifts = solve(total.subMatrix(0, SIZE - 1, 0, SIZE - 1), total.getColumnVector(SIZE));
    return USUAL_WORTHS.map((usual, trait) => Number((usual + shifts.get(trait, 0)).toFixed(4)));
  });
}

/** NaN if the values are too few to tell. */
function quantile(values: number[], share: number): number {
  if (values.length < MIN_SAMPLE) return NaN;
  return new Float64Array(values).sort()[Math.floor(values.length * share)]!;
}

function measureErrors(table: HomeTable, examples: Example[], worths: Worths[]) {
  const errors: number[] = [];
  const inScatters: [number[], number[]] = [[], []];
  for (const { home, comparables } of examples) {
    const appraisal = appraise(table, home, comparables, worths[foldOf(table, home)]!);
    if (!appraisal) continue;
    const error = Math.abs(table.logPrice(home) - appraisal.logPrice);
    errors.push(error);
    inScatters[table.newbuild(home)].push(error / appraisal.scatter);
  }
  const widthOf = (values: number[]) =>
    Math.max(LEAST_WIDTH, quantile(values, SHARE_IN_RANGE) || USUAL_WIDTH);
  const widths: MarketModel['widths'] = [widthOf(inScatters[0]), widthOf(inScatters[1])];
  return { widths, medianError: quantile(errors, 0.5) };
}

/** It goes by id, so that the sample is much the same from day to day. */
function sampleOf(homes: number[], rows: Layout['rows']): number[] {
  const every = Math.ceil(homes.length / MAX_SAMPLE);
  const step = 2 ** Math.ceil(Math.log2(every));
  return homes.filter((home) => (Math.imul(rows[home]!, 0x9e3779b1) >>> 0) * step < 2 ** 32);
}

/** The homes to fit each market on. One with too few takes the usual worths and width. */
export function samplesByMarket({ rows, keys, starts, comparableEnds }: Layout) {
  const markets = new Map<number, number[]>();
  keys.forEach((key, cell) => {
    const list = listAt(markets, marketOfCell(key));
    for (let at = starts[cell]!; at < comparableEnds[cell]!; at++) list.push(at);
  });
  return [...markets]
    .filter(([, all]) => all.length >= MIN_SAMPLE)
    .map(([market, all]) => ({ market, sample: sampleOf(all, rows) }));
}

export interface FitRequest {
  arrays: HomeArrays;
  layout: Layout;
  market: number;
  sample: number[];
}

export async function fitMarket({ arrays, layout, market, sample }: FitRequest) {
  const finder = new ComparableFinder(arrays, layout);
  const examples = sample.map((home) => ({ home, comparables: finder.comparablesOf(home) }));
  const worths = await fitWorths(finder.table, examples);
  const model: MarketModel = { worths, ...measureErrors(finder.table, examples, worths) };
  return { market, model };
}
