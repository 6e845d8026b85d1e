import type { Job } from '../../catalogue/job.ts';
import type { ThreadEntry } from '../../core/threads.ts';
import type { SourceRow } from '../../db/tables/catalogue.ts';
import type { Gazetteer } from '../../places/index.ts';
import type { RunCounts } from '../../repositories/runs.ts';
import type { ReadingTally } from '../tally.ts';
import type { Spool } from './spool.ts';
import type { RunTasks } from './thread.ts';

export const RUN_THREAD: ThreadEntry<RunTasks> = {
  name: 'run-thread',
  source: new URL('./thread.ts', import.meta.url),
};

/** What the stages of one run share. */
export interface Run extends Job {
  gazetteer: Gazetteer;
  spool: Spool;
  /** Tells it from the other runs that its threads serve. */
  token: string;
  /** As it was before the run, but for the settings that the run gives it. */
  source: SourceRow;
  at: number;
  /** It shows only some of its stock, so absence ends nothing. Reading may find that it does. */
  partial: boolean;
  estimatesLater?: boolean;
  gap?: string;
  /** Of all but the record's text that decides what an offer is read as. */
  readingKey: number;
  counts: RunCounts;
  tally: ReadingTally;
  /** Some records were unchanged, and so were not parsed. */
  skipped?: boolean;
  /** What the source says of itself: its files' own dates, and how many offers it has. */
  stated: { dates: number[]; total: number };
}

/** A run that has begun to write. */
export interface WritingRun extends Run {
  id: number;
}
