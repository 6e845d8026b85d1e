import { randomUUID } from 'node:crypto';
import { DAY_MS, toIsoTime } from '@kvartal/shared';
import { runJob, type JobOptions } from '../../catalogue/job.ts';
import { findSourceNamed, newSource } from '../../catalogue/sources.ts';
import { lookUpKey } from '../../core/hash.ts';
import { OperatorError } from '../../core/operator-error.ts';
import { sourceKey } from '../../core/source-name.ts';
import type { Store } from '../../db/store.ts';
import type { SourceRow } from '../../db/tables/catalogue.ts';
import { openGazetteer } from '../../places/index.ts';
import { findSources, type RunRecord } from '../../repositories/runs.ts';
import { READER_VERSION, type FeedInput, type ReadingOptions } from '../formats/index.ts';
import { ReadingTally } from '../tally.ts';
import { finishRun, recordRun, type Recorded } from './apply.ts';
import { figure } from './judging/many.ts';
import { reasonToHoldChanges } from './judging/mass-changes.ts';
import { judgeRemovals } from './judging/missing.ts';
import { checkFeedDate } from './judging/track.ts';
import { readSource } from './read-source.ts';
import { noCounts, recordUnapplied } from './report.ts';
import type { Run } from './run.ts';
import { diffSource } from './source-diff.ts';
import { Spool } from './spool.ts';

/** A mistyped year would otherwise shut out all of the source's later runs. */
const MAX_LEAD_MS = 31 * DAY_MS;

export interface RunRequest extends JobOptions {
  source: string;
  /** What users see; null is the source's name. Left out, it stays as it was, as does `staleAfterDays`. */
  site?: string | null;
  /** It shows only some of its stock, so absence ends nothing. */
  partial?: boolean;
  staleAfterDays?: number | null;
  /** Together, the source's whole stock. */
  inputs: AsyncIterable<FeedInput> | Iterable<FeedInput>;
  reading: ReadingOptions;
  /** When the stock was as the inputs show it; now by default. */
  at?: number;
  acceptRemovals?: boolean;
  /** Applies a run that changes many offers, or whose feed is dated before the last. */
  acceptChanges?: boolean;
  /** How many offers the source says that it has. With fewer, the run is partial. */
  statedTotal?: number;
  /** Why it is partial, for the operator. */
  gap?: string;
  /** Why the run is held before it is read. */
  held?: string;
  /** The caller has more runs to make, and refreshes the estimates after the last. */
  estimatesLater?: boolean;
}

function checkTime({ at, source }: Run): void {
  if (at < source.writtenAt) {
    throw new OperatorError(
      `The run is dated ${toIsoTime(at)}, before the source's last run (${toIsoTime(source.writtenAt)}). If that one was dated wrongly, take it back with "runs undo"`,
    );
  }
  if (at > Date.now() + MAX_LEAD_MS)
    throw new OperatorError(`The run is dated ${toIsoTime(at)}, more than a month ahead`);
}

/** Reads and judges the run, and writes nothing. It throws if the run must fail. */
async function judge(run: Run, request: RunRequest) {
  checkTime(run);
  const diff = await diffSource(run, await readSource(run, request.inputs, request.reading));
  const { read, rejected } = run.counts;
  // When a list shifts between two pages, one offer comes twice and another not at all.
  const shown = read - (rejected['repeated-id'] ?? 0);
  if (shown < run.stated.total) {
    run.partial = true;
    run.gap ??= `it shows ${figure(shown)} of the ${figure(run.stated.total)} offers that it states`;
  }
  if (request.acceptChanges) return { diff, holdReason: null };
  checkFeedDate(run);
  return { diff, holdReason: await reasonToHoldChanges(run, diff) };
}

/** Gives the report of a run that is not applied. */
async function judgeAndRecord(run: Run, request: RunRequest): Promise<RunRecord | Recorded> {
  if (request.held) return recordUnapplied(run, 'held', request.held);
  let verdict;
  try {
    verdict = await judge(run, request);
  } catch (error) {
    return recordUnapplied({ ...run, counts: noCounts() }, 'failed', error);
  }
  const { diff, holdReason } = verdict;
  if (holdReason) return recordUnapplied(run, 'held', holdReason);
  return recordRun(run, diff, await judgeRemovals(run, diff, !!request.acceptRemovals));
}

async function perform(run: Run, request: RunRequest): Promise<RunRecord> {
  try {
    const outcome = await judgeAndRecord(run, request);
    return 'undoable' in outcome ? await finishRun(run, outcome) : outcome;
  } catch (error) {
    // The fault is in storage, which may well refuse this record too.
    await recordUnapplied(run, 'failed', error).catch(() => undefined);
    throw error;
  }
}

function sourceFor(sources: SourceRow[], request: RunRequest): SourceRow {
  const source = findSourceNamed(sources, request.source) ?? newSource(request.source);
  const { site: named = source.site, staleAfterDays = source.staleAfterDays } = request;
  const site = named ?? source.name;
  const namesake = sources.find(
    (other) => other !== source && sourceKey(other.site) === sourceKey(site),
  );
  return {
    ...source,
    site: namesake?.site ?? site,
    staleAfterDays,
    firstReading: source.firstReading ?? JSON.stringify(request.reading),
    retiredAt: null,
  };
}

/** One run of one source, recorded whatever its outcome. It throws only if storage fails. */
export function runSource(store: Store, request: RunRequest): Promise<RunRecord> {
  return runJob(store, request, async (job) => {
    const source = sourceFor(await findSources(store.reader), request);
    const gazetteer = await openGazetteer(store);
    const run: Run = {
      ...job,
      gazetteer,
      spool: new Spool(),
      token: randomUUID(),
      source,
      at: request.at ?? Date.now(),
      partial: request.partial ?? false,
      gap: request.gap,
      estimatesLater: request.estimatesLater,
      // Newly imported places may locate any offer better, and a source's name is in its loose points.
      readingKey: lookUpKey(
        JSON.stringify([READER_VERSION, request.reading, gazetteer.edition, source.name]),
      ),
      counts: noCounts(),
      tally: new ReadingTally(),
      stated: { dates: [], total: request.statedTotal ?? 0 },
    };
    try {
      return await perform(run, request);
    } finally {
      run.spool.close();
    }
  });
}
