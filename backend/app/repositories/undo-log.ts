import { insertRows } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';
import type { UndoableRunRow, UndoRow } from '../db/tables/offers.ts';

export function findLatestUndoable(db: Db, source: string): Promise<UndoableRunRow | undefined> {
  return db
    .selectFrom('undoableRuns')
    .selectAll()
    .where('source', '=', source)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
}

export function saveUndoable(db: Db, run: UndoableRunRow): Promise<void> {
  return insertRows(db, 'undoableRuns', [run], 'id');
}

export async function findUndoablesBefore(db: Db, time: number): Promise<number[]> {
  const rows = await db
    .selectFrom('undoableRuns')
    .select('id')
    .where('startedAt', '<', time)
    .execute();
  return rows.map(({ id }) => id);
}

export async function deleteUndoable(db: Db, id: number): Promise<void> {
  await db.deleteFrom('undoableRuns').where('id', '=', id).execute();
}

export function insertUndoRows(db: Db, rows: UndoRow[]): Promise<void> {
  return insertRows(db, 'undoLog', rows);
}

/** The latest first. */
export async function listUndoSteps(db: Db, runId: number): Promise<number[]> {
  const rows = await db
    .selectFrom('undoLog')
    .select('step')
    .distinct()
    .where('runId', '=', runId)
    .orderBy('step', 'desc')
    .execute();
  return rows.map(({ step }) => step);
}

/** Removes the step from the log. */
export function takeUndoStep(db: Db, runId: number, step: number): Promise<UndoRow[]> {
  return db
    .deleteFrom('undoLog')
    .where('runId', '=', runId)
    .where('step', '=', step)
    .returningAll()
    .execute();
}

/** The steps of runs that can no longer be undone. */
export function listForgottenSteps(db: Db) {
  return db
    .selectFrom('undoLog')
    .select(['runId', 'step'])
    .distinct()
    .where('runId', 'not in', db.selectFrom('undoableRuns').select('id'))
    .execute();
}
