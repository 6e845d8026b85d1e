// What each trait is worth in a market, and how wide its ranges must be.
import {
  appraise,
  ROLES,
  TRAITS,
  USUAL_WIDTH,
  USUAL_WORTHS,
  type HomeTable,
  type Worths,
} from '@kvartal/shared';
import { groupBy } from '../../core/lists.ts';
import { marketOfCell } from './cells.ts';
import { ComparableFinder } from './comparable-finder.ts';
import { foldOf, FOLDS } from './model-key.ts';
import type { Layout, Survey } from './survey.ts';

/** More homes than this would change a fit by less than an estimate's rounding. */
const MAX_SAMPLE = 8000;
const MIN_SAMPLE = 50;
const PAIRS_PER_HOME = 5;
/** A pair whose prices are this far apart, as logarithms, after the usual adjustments, counts half. */
const HALF_WEIGHT_GAP = 0.25;
/** How firmly the usual worths hold: as much as this many pairs that differ by 1. */
const RIDGE = 10;
const SHARE_IN_RANGE = 0.8;
/** A developer prices by formula, and a range fitted to that alone would be no range at all. */
const LEAST_WIDTH = 0.5;

export interface MarketModel {
  /** By fold. */
  worths: Worths[];
  width: number;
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

function fitWidth(table: HomeTable, examples: Example[], worths: Worths[]): number {
  const errors = examples.flatMap(({ home, comparables }) => {
    const appraisal = appraise(table, home, comparables, worths[foldOf(table, home)]!);
    return appraisal ? Math.abs(table.logPrice(home) - appraisal.logPrice) / appraisal.scatter : [];
  });
  if (errors.length < MIN_SAMPLE) return USUAL_WIDTH;
  const width = new Float64Array(errors).sort()[Math.floor(errors.length * SHARE_IN_RANGE)]!;
  return Math.max(LEAST_WIDTH, width);
}

/** It goes by id, so that the sample is much the same from day to day. */
function sampleOf(homes: number[]): number[] {
  const every = Math.ceil(homes.length / MAX_SAMPLE);
  const step = 2 ** Math.ceil(Math.log2(every));
  return homes.filter((home) => (Math.imul(home, 0x9e3779b1) >>> 0) * step < 2 ** 32);
}

/** A market that is not in the answer has too few homes, and takes the usual worths and width. */
export async function fitMarkets(survey: Survey, layout: Layout) {
  const finder = new ComparableFinder(survey, layout);
  const usable = layout.homes.filter((home) => survey.roles[home] === ROLES.comparable);
  const models = new Map<number, MarketModel>();
  for (const [market, homes] of groupBy(usable, (home) => marketOfCell(survey.cells[home]!))) {
    if (homes.length < MIN_SAMPLE) continue;
    const examples = sampleOf(homes).map((home) => ({
      home,
      comparables: finder.comparablesOf(home),
    }));
    const worths = await fitWorths(finder.table, examples);
    models.set(market, { worths, width: fitWidth(finder.table, examples, worths) });
  }
  return models;
}
