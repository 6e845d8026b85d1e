import type { ThreadEntry } from '../../core/threads.ts';
import { FIRST_ID, type Store } from '../../db/store.ts';
import type { ContentRow } from '../../db/tables/estimates.ts';
import { nextId } from '../../repositories/counters.ts';
import { saveContents, saveEstimates } from '../../repositories/estimates.ts';
import { listIds } from '../../repositories/id-queues.ts';
import { inPipeline } from '../batches.ts';
import { runJob, type Job, type JobOptions } from '../job.ts';
import {
  changedContents,
  takeStep,
  type StepInput,
  type StepName,
  type StepResult,
} from './estimating.ts';
import { samplesByMarket, type MarketModel } from './fitting.ts';
import { layOut, newHomeArrays, type IdRange, type Layout } from './home-arrays.ts';
import { modelKeyOf } from './model-key.ts';
import type { EstimateTasks } from './thread.ts';

/** An estimate costs far less than a regrouping, so its batches are larger and threads pay off later. */
const BATCH_SCALE = 5;

const ESTIMATES_THREAD: ThreadEntry<EstimateTasks> = {
  name: 'estimates-thread',
  source: new URL('./thread.ts', import.meta.url),
};

/** Takes a step on each batch, in threads if there are many, and saves what each gives. */
function forEachBatch<Name extends StepName>(
  pass: Job,
  stage: string,
  name: Name,
  inputs: StepInput<Name>[],
  save: (result: StepResult<Name>) => unknown = () => undefined,
): Promise<void> {
  const { store, threads } = pass;
  return inPipeline(
    { ...pass, batchSize: 1 },
    stage,
    inputs,
    ([input], inThread) =>
      inThread
        ? threads.run(ESTIMATES_THREAD, 'estimate', {
            location: store.location,
            name,
            input: input!,
          })
        : takeStep(store, name, input!),
    async (_, result) => save(result as StepResult<Name>),
  );
}

function idRanges(before: number, size: number): IdRange[] {
  return Array.from({ length: Math.ceil((before - FIRST_ID) / size) }, (_, batch) => {
    const from = FIRST_ID + batch * size;
    return { from, before: Math.min(before, from + size) };
  });
}

function cellBatches({ keys, starts }: Layout, size: number): number[][] {
  const batches: number[][] = [];
  for (let cell = 0; cell < keys.length; cell++)
    (batches[Math.floor(starts[cell]! / size)] ??= []).push(cell);
  return batches.filter(Boolean);
}

type ContentTable = Parameters<typeof saveContents>[1];

async function saveChanged(
  store: Store,
  table: ContentTable,
  rows: ContentRow[],
  dropped: number[],
) {
  if (rows.length + dropped.length > 0)
    await store.write(({ db }) => saveContents(db, table, { rows, dropped }));
}

async function idsOtherThan({ reader }: Store, table: ContentTable, kept: Iterable<number>) {
  const keep = new Set(kept);
  const ids = await listIds(reader, reader.selectFrom(table).select('id'));
  return ids.filter((id) => !keep.has(id));
}

async function saveModels(store: Store, models: Map<number, MarketModel>): Promise<void> {
  const rows = [...models].flatMap(([market, model]) =>
    model.worths.map((worths, fold) => ({
      id: modelKeyOf(market, fold),
      content: JSON.stringify(worths),
    })),
  );
  const kept = rows.map(({ id }) => id);
  const changed = await changedContents(store, 'priceModels', rows);
  await saveChanged(store, 'priceModels', changed, await idsOtherThan(store, 'priceModels', kept));
}

/**
 * Works out every estimate from the listings as they are now, and writes those that differ. It keeps
 * nothing from the last time, so whatever a killed refresh leaves is put right by the next.
 */
export async function refreshEstimates(job: Job): Promise<void> {
  const { store } = job;
  const homesPerBatch = job.batchSize * BATCH_SCALE;
  const before = await nextId(store.reader, 'listings');
  const arrays = newHomeArrays(before - FIRST_ID);
  const ranges = idRanges(before, homesPerBatch).map((range) => ({ ...range, arrays }));
  const isLarge = before - FIRST_ID > job.threadsFrom * BATCH_SCALE;
  const pass = { ...job, threadsFrom: isLarge ? 0 : Infinity };
  await forEachBatch(pass, 'Surveying the market', 'load', ranges);

  const layout = layOut(arrays);
  const models = new Map<number, MarketModel>();
  await forEachBatch(
    pass,
    'Fitting the markets',
    'fit',
    samplesByMarket(layout).map((sample) => ({ ...sample, arrays, layout })),
    ({ market, model }) => models.set(market, model),
  );
  const batches = cellBatches(layout, homesPerBatch);
  await forEachBatch(
    pass,
    'Estimating prices',
    'estimateCells',
    batches.map((cells) => ({ arrays, layout, models, cells })),
    (rows) => saveChanged(store, 'homeCells', rows, []),
  );
  await saveChanged(store, 'homeCells', [], await idsOtherThan(store, 'homeCells', layout.keys));

  await saveModels(store, models);
  await forEachBatch(pass, 'Saving estimates', 'compareEstimates', ranges, async (changes) => {
    if (changes.rows.length + changes.dropped.length > 0)
      await store.write((transaction) => saveEstimates(transaction, changes));
  });
}

/** For one who has made several runs with `estimatesLater`. */
export function refreshEstimatesAfterRuns(store: Store, options: JobOptions = {}): Promise<void> {
  return runJob(store, options, refreshEstimates);
}
