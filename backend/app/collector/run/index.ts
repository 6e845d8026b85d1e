import { DAY_MS, toIsoTime } from '@kvartal/shared';
import { jobOn, type Job } from '../../catalogue/batches.ts';
import { withRunLock } from '../../catalogue/lock.ts';
import { findSourceNamed, newSource } from '../../catalogue/sources.ts';
import { lookUpKey } from '../../core/hash.ts';
import { OperatorError } from '../../core/operator-error.ts';
import { sourceKey } from '../../core/source-name.ts';
import { Threads } from '../../core/threads.ts';
import type { Store } from '../../db/store.ts';
import type { SourceRow } from '../../db/tables/catalogue.ts';
import { openGazetteer } from '../../places/index.ts';
import { findSources, type RunRecord } from '../../repositories/runs.ts';
import { READER_VERSION, type FeedInput, type ReadingOptions } from '../formats/index.ts';
import { applyRun } from './apply.ts';
import { readSource } from './read-source.ts';
import { judgeRemovals } from './removals.ts';
import { noCounts, recordFailure } from './report.ts';
import type { Run } from './run.ts';
import { diffSource, type SourceDiff } from './source-diff.ts';
import { Spool } from './spool.ts';

/** A mistyped year would otherwise shut out all of the source's later runs. */
const MAX_LEAD_MS = 31 * DAY_MS;

export interface RunRequest extends Partial<Omit<Job, 'store'>> {
  source: string;
  /** What users see; the source's name by default. It is kept for later runs, as is `staleAfterDays`. */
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

async function perform(
  run: Run,
  { inputs, reading, acceptRemovals = false }: RunRequest,
): Promise<RunRecord> {
  let diff: SourceDiff;
  try {
    checkTime(run);
    diff = await diffSource(run, await readSource(run, inputs, reading));
  } catch (error) {
    return recordFailure({ ...run, counts: noCounts() }, error);
  }
  try {
    return await applyRun(run, diff, await judgeRemovals(run, diff, acceptRemovals));
  } catch (error) {
    // The fault is in storage, which may well refuse this record too.
    await recordFailure(run, error).catch(() => undefined);
    throw error;
  }
}

function sourceFor(sources: SourceRow[], request: RunRequest): SourceRow {
  const source = findSourceNamed(sources, request.source) ?? newSource(request.source);
  const site = request.site ?? source.site;
  const namesake = sources.find(
    (other) => other !== source && sourceKey(other.site) === sourceKey(site),
  );
  return {
    ...source,
    site: namesake?.site ?? site,
    staleAfterDays: request.staleAfterDays ?? source.staleAfterDays,
    firstReading: source.firstReading ?? JSON.stringify(request.reading),
    retiredAt: null,
  };
}

/** One run of one source, recorded whatever its outcome. It throws only if storage fails. */
export function runSource(store: Store, request: RunRequest): Promise<RunRecord> {
  const job = jobOn(store, request);
  return withRunLock(store, job.onProgress, async () => {
    const source = sourceFor(await findSources(store.reader), request);
    const gazetteer = await openGazetteer(store);
    const run: Run = {
      ...job,
      gazetteer,
      spool: new Spool(),
      threads: new Threads({ name: 'run-thread', source: new URL('./thread.ts', import.meta.url) }),
      source,
      at: request.at ?? Date.now(),
      partial: request.partial ?? false,
      // Newly imported places may locate any offer better, and a source's name is in its loose points.
      readingKey: lookUpKey(
        JSON.stringify([READER_VERSION, request.reading, gazetteer.edition, source.name]),
      ),
      counts: noCounts(),
    };
    try {
      return await perform(run, request);
    } finally {
      await run.threads.stop();
      run.spool.close();
    }
  });
}
