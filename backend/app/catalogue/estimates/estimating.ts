// The steps of a refresh that threads can share. They write to the home arrays, and only read the database.
import {
  appraise,
  estimateOf,
  MAX_COMPARABLES,
  ROLES,
  USUAL_WIDTH,
  USUAL_WORTHS,
} from '@kvartal/shared';
import { FIRST_ID, type Store } from '../../db/store.ts';
import type { ContentRow, EstimateRow } from '../../db/tables/estimates.ts';
import { findContents, findEstimatesBetween } from '../../repositories/estimates.ts';
import { marketOfCell, packCell, packIntegers, type CellHome } from './cells.ts';
import { ComparableFinder } from './comparable-finder.ts';
import { fitMarket, holdsUp, type FitRequest, type MarketModel } from './fitting.ts';
import {
  ESTIMATE_WIDTH,
  loadHomes,
  type IdRange,
  type Layout,
  type HomeArrays,
} from './home-arrays.ts';
import { foldOf } from './model-key.ts';

interface CellsRequest {
  arrays: HomeArrays;
  layout: Layout;
  models: Map<number, MarketModel>;
  /** Places in the layout's list of cells. */
  cells: number[];
}

/** Estimates the homes of these cells, and gives the cells whose lists of homes have changed. */
async function estimateCells(store: Store, { arrays, layout, models, cells }: CellsRequest) {
  const finder = new ComparableFinder(arrays, layout);
  const { table } = finder;

  function estimate(home: number, model: MarketModel | undefined): void {
    const worths = model?.worths[foldOf(table, home)] ?? USUAL_WORTHS;
    const appraisal = appraise(table, home, finder.comparablesOf(home), worths);
    const kept =
      appraisal && estimateOf(appraisal, model?.widths[table.newbuild(home)] ?? USUAL_WIDTH);
    if (!kept) return;
    const { estimatePrice, estimateLow, estimateHigh } = kept;
    const row = layout.rows[home]!;
    arrays.estimates.set([estimatePrice, estimateLow, estimateHigh], row * ESTIMATE_WIDTH);
    appraisal.comparables.forEach((other, at) => {
      arrays.comparables[row * MAX_COMPARABLES + at] = FIRST_ID + layout.rows[other]!;
    });
  }

  const rows = cells.map((cell): ContentRow => {
    const id = layout.keys[cell]!;
    const model = models.get(marketOfCell(id));
    const isEstimated = holdsUp(marketOfCell(id), model);
    const listed: CellHome[] = [];
    for (let home = layout.starts[cell]!; home < layout.starts[cell + 1]!; home++) {
      const row = layout.rows[home]!;
      if (isEstimated && arrays.roles[row]! >= ROLES.estimated) estimate(home, model);
      listed.push({
        id: FIRST_ID + row,
        role: arrays.roles[row]!,
        addressHash: arrays.addressHashes[row]!,
        east: table.east(home),
        north: table.north(home),
        areaM2: Math.exp(table.logArea(home)),
      });
    }
    return { id, content: packCell(listed) };
  });
  return changedContents(store, 'homeCells', rows);
}

export async function changedContents(
  { reader }: Store,
  table: Parameters<typeof findContents>[1],
  rows: ContentRow[],
): Promise<ContentRow[]> {
  const found = await findContents(
    reader,
    table,
    rows.map(({ id }) => id),
  );
  const stored = new Map(found.map(({ id, content }) => [id, content]));
  return rows.filter(({ id, content }) => stored.get(id) !== content);
}

function estimateRowOf({ estimates, comparables }: HomeArrays, id: number): EstimateRow | null {
  const home = id - FIRST_ID;
  const at = home * ESTIMATE_WIDTH;
  if (!estimates[at]) return null;
  return {
    id,
    estimatePrice: estimates[at],
    estimateLow: estimates[at + 1]!,
    estimateHigh: estimates[at + 2]!,
    comparables: packIntegers(
      comparables.subarray(home * MAX_COMPARABLES, (home + 1) * MAX_COMPARABLES),
    ),
  };
}

/** What must be written for these listings' estimates to be those of the home arrays. */
async function compareEstimates(
  store: Store,
  { arrays, ...range }: IdRange & { arrays: HomeArrays },
) {
  const found = await findEstimatesBetween(store.reader, range);
  const stored = new Map(found.map((row) => [row.id, row]));
  const changes = { rows: [] as EstimateRow[], dropped: [] as number[], moved: [] as number[] };
  for (let id = range.from; id < range.before; id++) {
    const [row, old] = [estimateRowOf(arrays, id), stored.get(id)];
    const hasMoved =
      row?.estimatePrice !== old?.estimatePrice ||
      row?.estimateLow !== old?.estimateLow ||
      row?.estimateHigh !== old?.estimateHigh;
    if (hasMoved) changes.moved.push(id);
    if (row && (hasMoved || row.comparables !== old?.comparables)) changes.rows.push(row);
    if (old && !row) changes.dropped.push(id);
  }
  return changes;
}

const STEPS = {
  load: (store: Store, { arrays, ...range }: IdRange & { arrays: HomeArrays }) =>
    loadHomes(store, arrays, range),
  fit: (_: Store, request: FitRequest) => fitMarket(request),
  estimateCells,
  compareEstimates,
};

export type StepName = keyof typeof STEPS;
export type StepInput<Name extends StepName> = Parameters<(typeof STEPS)[Name]>[1];
export type StepResult<Name extends StepName> = Awaited<ReturnType<(typeof STEPS)[Name]>>;

export function takeStep<Name extends StepName>(store: Store, name: Name, input: StepInput<Name>) {
  return STEPS[name](store, input as never) as Promise<StepResult<Name>>;
}
