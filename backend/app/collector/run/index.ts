import { DAY_MS, toIsoTime } from '@kvartal/shared';
import { OperatorError } from '../../core/operator-error.ts';
import type { ProgressListener } from '../../core/progress.ts';
import type { Store } from '../../db/store.ts';
import { openGazetteer } from '../../places/index.ts';
import { findCrowdedPoints, insertCrowdedPoints } from '../../repositories/offers.ts';
import {
  findSources,
  insertRun,
  saveSource,
  type RunCounts,
  type RunRecord,
} from '../../repositories/runs.ts';
import type { FeedInput, ReadingOptions } from '../formats/index.ts';
import { settleArrivals } from './arrivals.ts';
import { reviveOffers, updateLiveOffers } from './known-offers.ts';
import { withRunLock } from '../../catalogue/lock.ts';
import { readSource } from './read-source.ts';
import { endMissingOffers, markAbsences, reasonToHold } from './removals.ts';
import type { Run } from './run.ts';
import { Spool } from './spool.ts';
import { takeStock, type Stock } from './stock.ts';
import { Threads } from './threads.ts';

const BATCH_SIZE = 2000;
/** Fewer offers are done before threads would have started and warmed up. */
const THREADS_FROM = 10_000;
/** A mistyped year would otherwise shut out all of the source's later runs. */
const MAX_LEAD_MS = 31 * DAY_MS;

export interface RunRequest {
  source: string;
  /** What users see; the source's name by default. */
  site?: string;
  /** It shows only some of its stock, so absence ends nothing. */
  partial?: boolean;
  staleAfterDays?: number;
  /** Together, the source's whole stock. */
  inputs: AsyncIterable<FeedInput> | Iterable<FeedInput>;
  reading: ReadingOptions;
  /** When the stock was as the inputs show it; now by default. */
  at?: number;
  acceptRemovals?: boolean;
  onProgress?: ProgressListener;
  /** Offers per transaction. */
  batchSize?: number;
  threadsFrom?: number;
}

function noCounts(): RunCounts {
  return {
    read: 0,
    accepted: 0,
    rejected: {},
    created: 0,
    merged: 0,
    repriced: 0,
    removed: 0,
    republished: 0,
  };
}

function checkTime({ at, source }: Run): void {
  if (at < source.writtenAt) {
    throw new OperatorError(
      `The run is dated ${toIsoTime(at)}, before the source's last run (${toIsoTime(source.writtenAt)})`,
    );
  }
  if (at > Date.now() + MAX_LEAD_MS)
    throw new OperatorError(`The run is dated ${toIsoTime(at)}, more than a month ahead`);
}

function reportOf(
  { source, at, counts }: Run,
  status: RunRecord['status'],
  error: string | null,
): RunRecord {
  return { source: source.name, status, ...counts, at, finishedAt: Date.now(), error };
}

async function recordFailure(run: Run, error: unknown): Promise<RunRecord> {
  const message = error instanceof Error ? error.message : String(error);
  // It may quote a feed, and it goes to the database and the terminal.
  const report = reportOf(run, 'failed', message.replace(/\p{Cc}+/gu, ' '));
  await run.store.write((transaction) => insertRun(transaction, report));
  return report;
}

/** What matching depends on is stored before any offer, so that a repeat of the run sees the same. */
async function prepare(run: Run, stock: Stock): Promise<Set<number>> {
  // The repeat of a run sees only the offers that are left, and would learn otherwise from them.
  if (!run.source.unfinished) await run.gazetteer.learn();
  const crowdedPoints = await findCrowdedPoints(run.store.reader);
  const newlyCrowded = stock.crowdedPoints.filter((key) => !crowdedPoints.has(key));
  await run.store.write(async ({ db }) => {
    await insertCrowdedPoints(db, newlyCrowded);
    await saveSource(db, { ...run.source, writtenAt: run.at, unfinished: 1 });
  });
  for (const key of newlyCrowded) crowdedPoints.add(key);
  return crowdedPoints;
}

async function applyStock(run: Run, stock: Stock, acceptRemovals: boolean): Promise<RunRecord> {
  const crowdedPoints = await prepare(run, stock);
  const reused = await updateLiveOffers(run, stock);
  const arrivals = await reviveOffers(run, stock, stock.unknown.concat(reused));
  await settleArrivals(run, stock, arrivals, crowdedPoints);

  const holdReason = acceptRemovals ? null : reasonToHold(run, stock);
  if (!holdReason) await endMissingOffers(run, stock);
  await markAbsences(run, stock, holdReason !== null);

  const { source, at, counts } = run;
  const report = reportOf(run, holdReason ? 'held' : 'applied', holdReason);
  const liveOffers = holdReason ? source.liveOffers : counts.accepted + stock.unreadable.length;
  await run.store.write(async (transaction) => {
    await saveSource(transaction.db, {
      name: source.name,
      writtenAt: at,
      readAt: at,
      liveOffers,
      unfinished: 0,
      placesEdition: run.gazetteer.edition,
    });
    await insertRun(transaction, report);
  });
  return report;
}

async function perform(
  run: Run,
  { inputs, reading, acceptRemovals = false }: RunRequest,
): Promise<RunRecord> {
  let stock: Stock;
  try {
    checkTime(run);
    stock = await takeStock(run, await readSource(run, inputs, reading));
  } catch (error) {
    return recordFailure({ ...run, counts: noCounts() }, error);
  }
  try {
    return await applyStock(run, stock, acceptRemovals);
  } catch (error) {
    // The fault is in storage, which may well refuse this record too.
    await recordFailure(run, error).catch(() => undefined);
    throw error;
  }
}

/** One run of one source, recorded whatever its outcome. It throws only if storage fails. */
export function runSource(store: Store, request: RunRequest): Promise<RunRecord> {
  const {
    source: name,
    onProgress = () => undefined,
    batchSize = BATCH_SIZE,
    threadsFrom = THREADS_FROM,
  } = request;
  return withRunLock(store, onProgress, async () => {
    const known = (await findSources(store.reader)).find((source) => source.name === name);
    const source = known ?? {
      name,
      writtenAt: 0,
      readAt: null,
      liveOffers: null,
      unfinished: 0,
      placesEdition: 0,
    };
    const gazetteer = await openGazetteer(store);
    const at = request.at ?? Date.now();
    const [spool, threads] = [new Spool(), new Threads()];
    try {
      return await perform(
        {
          store,
          gazetteer,
          spool,
          threads,
          source,
          at,
          counts: noCounts(),
          batchSize,
          threadsFrom,
          onProgress,
        },
        request,
      );
    } finally {
      await threads.stop();
      spool.close();
    }
  });
}
