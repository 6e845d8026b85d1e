import { sql, type Expression } from 'kysely';
import { numberList } from '../db/bulk.ts';
import type { Db } from '../db/store.ts';

/** Work that is still to do is stored, so that a process which is killed loses none of it. */
type Queue = 'changedOffers' | 'staleListings';

/** A query that gives one column, `id`. */
export type IdQuery = Expression<{ id: number }>;

export async function enqueue(db: Db, queue: Queue, ids: readonly number[] | IdQuery) {
  if ('length' in ids && ids.length === 0) return;
  const source = 'length' in ids ? numberList(db, ids) : ids;
  // Without a `where`, SQLite would read `on` as the start of a join's condition.
  await sql`insert into ${sql.id(queue)} select * from ${source} as asked where true on conflict do nothing`.execute(
    db,
  );
}

export async function dequeue(db: Db, queue: Queue, ids: readonly number[]): Promise<void> {
  await db.deleteFrom(queue).where('id', 'in', numberList(db, ids)).execute();
}

/** In rising order. One long text costs far less than many rows. */
export async function listIds(db: Db, query: IdQuery): Promise<number[]> {
  const { rows } = await sql<{ ids: string | null }>`
    select string_agg(cast(id as text), ',') as ids from ${query} as asked`.execute(db);
  return (JSON.parse(`[${rows[0]?.ids ?? ''}]`) as number[]).sort((a, b) => a - b);
}

export const listQueued = (db: Db, queue: Queue) => listIds(db, db.selectFrom(queue).select('id'));
