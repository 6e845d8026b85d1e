import { insertRows } from '../db/bulk.ts';
import type { Db, Transaction } from '../db/store.ts';
import type { RunRow, SourceRow } from '../db/tables/catalogue.ts';

export interface RunCounts {
  read: number;
  accepted: number;
  rejected: Record<string, number>;
  /** Offers that started a listing. */
  created: number;
  /** New offers that joined a listing. */
  merged: number;
  repriced: number;
  /** Offers that ended. */
  removed: number;
  /** Ended offers that came back, under their old id or a new one. */
  republished: number;
  /** Offers, of any source, that it found to have gone unseen for too long. */
  lapsed: number;
}

export interface Occurrences {
  count: number;
  examples: string[];
}

/** How well a source was read. */
export interface RunQuality {
  /** The accepted offers that were counted. */
  offers: number;
  /** How many of them have each field. */
  filled: Record<string, number>;
  dropped: Record<string, Occurrences>;
  rejected: Record<string, Occurrences>;
  unusedColumns: string[];
}

interface RunDetails {
  /** Absent if nothing was read. */
  quality?: RunQuality;
  partial?: boolean;
  /** Why it was partial, unless its source always is. */
  gap?: string;
}

export type RunRecord = Omit<RunRow, 'id' | 'counts'> & RunCounts & RunDetails;

export async function insertRun(transaction: Transaction, run: RunRecord): Promise<number> {
  const { source, status, at, finishedAt, error, ...counts } = run;
  const id = await transaction.reserveIds('runs');
  await insertRows(transaction.db, 'runs', [
    { id, source, status, at, finishedAt, error, counts: JSON.stringify(counts) },
  ]);
  return id;
}

export async function deleteRun(db: Db, id: number): Promise<void> {
  await db.deleteFrom('runs').where('id', '=', id).execute();
}

/** Its `runId` is 0 if it can no longer be undone. */
export async function findLatestAppliedRun(db: Db) {
  const run = await db
    .selectFrom('runs')
    .leftJoin('undoableRuns', 'undoableRuns.reportId', 'runs.id')
    .select(['at', 'undoableRuns.id as runId'])
    .where('status', '=', 'applied')
    .orderBy('at', 'desc')
    .orderBy('runs.id')
    .limit(1)
    .executeTakeFirst();
  return run && { at: run.at, runId: run.runId ?? 0 };
}

const REPORT_COLUMNS = ['source', 'status', 'at', 'finishedAt', 'error', 'counts'] as const;

function toRunRecord({ counts, ...run }: Omit<RunRow, 'id'>): RunRecord {
  return { ...run, lapsed: 0, ...(JSON.parse(counts) as Omit<RunCounts, 'lapsed'>) };
}

/** Each source's latest runs, by source and then newest first. */
export async function recentRuns(db: Db, perSource: number): Promise<RunRecord[]> {
  const aged = db.selectFrom('runs').select(({ fn }) => [
    'id',
    fn
      .agg<number>('row_number')
      .over((over) => over.partitionBy('source').orderBy('id', 'desc'))
      .as('age'),
  ]);
  const rows = await db
    .selectFrom('runs')
    .select(REPORT_COLUMNS)
    .where('id', 'in', db.selectFrom(aged.as('aged')).select('id').where('age', '<=', perSource))
    .orderBy('source')
    .orderBy('id', 'desc')
    .execute();
  return rows.map(toRunRecord);
}

/** Of the source's latest run that applied. */
export async function findLatestQuality(db: Db, source: string): Promise<RunQuality | undefined> {
  const row = await db
    .selectFrom('runs')
    .select(REPORT_COLUMNS)
    .where('source', '=', source)
    .where('status', '=', 'applied')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return row && toRunRecord(row).quality;
}

export function findSources(db: Db): Promise<SourceRow[]> {
  return db.selectFrom('sources').selectAll().execute();
}

export function saveSource(db: Db, source: SourceRow): Promise<void> {
  return insertRows(db, 'sources', [source], 'name');
}

export async function deleteSource(db: Db, name: string): Promise<void> {
  await db.deleteFrom('sources').where('name', '=', name).execute();
}

/** Renames a source wherever it is stored, and its site if that has the same name. */
export async function moveSource(db: Db, from: string, to: string): Promise<void> {
  await db.updateTable('sources').set({ name: to }).where('name', '=', from).execute();
  const isOwnSite = db
    .selectFrom('sources')
    .select('site')
    .where('name', '=', to)
    .where('site', '=', from);
  await db.updateTable('sources').set({ site: to }).where('site', 'in', isOwnSite).execute();
  for (const table of ['offers', 'runs', 'undoableRuns'] as const)
    await db.updateTable(table).set({ source: to }).where('source', '=', from).execute();
  const logged = db.selectFrom('undoableRuns').select(['id', 'sourceBefore']);
  for (const { id, sourceBefore } of await logged.where('source', '=', to).execute()) {
    if (sourceBefore === null) continue;
    const before = JSON.parse(sourceBefore) as SourceRow;
    const renamed = JSON.stringify({
      ...before,
      name: to,
      site: before.site === from ? to : before.site,
    });
    await db
      .updateTable('undoableRuns')
      .set({ sourceBefore: renamed })
      .where('id', '=', id)
      .execute();
  }
}
