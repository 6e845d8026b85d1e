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
}

export type RunRecord = Omit<RunRow, 'id' | 'counts'> & RunCounts;

export async function insertRun(transaction: Transaction, run: RunRecord): Promise<void> {
  const { source, status, at, finishedAt, error, ...counts } = run;
  const id = await transaction.reserveIds('runs');
  await insertRows(transaction.db, 'runs', [
    { id, source, status, at, finishedAt, error, counts: JSON.stringify(counts) },
  ]);
}

/** Each source's latest runs, by source and then newest first. */
export async function recentRuns(db: Db, perSource: number): Promise<RunRecord[]> {
  const rows = await db
    .selectFrom((query) =>
      query
        .selectFrom('runs')
        .selectAll()
        .select(({ fn }) =>
          fn
            .agg<number>('row_number')
            .over((over) => over.partitionBy('source').orderBy('id', 'desc'))
            .as('age'),
        )
        .as('runs'),
    )
    .select(['source', 'status', 'at', 'finishedAt', 'error', 'counts'])
    .where('age', '<=', perSource)
    .orderBy('source')
    .orderBy('age')
    .execute();
  return rows.map(({ counts, ...run }) => ({ ...run, ...(JSON.parse(counts) as RunCounts) }));
}

export function findSources(db: Db): Promise<SourceRow[]> {
  return db.selectFrom('sources').selectAll().execute();
}

export function saveSource(db: Db, source: SourceRow): Promise<void> {
  return insertRows(db, 'sources', [source], 'name');
}
