import { FIRST_ID, type Db } from '../db/store.ts';

export async function readCounter(db: Db, name: string): Promise<number> {
  const counter = await db
    .selectFrom('counters')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return counter?.value ?? 0;
}

/** The id that `reserveIds` would give now. */
export async function nextId(db: Db, kind: string): Promise<number> {
  return FIRST_ID + (await readCounter(db, kind));
}
