import type { AskingSpan, DescribedHome, RoleFields } from '@kvartal/shared';
import { CompiledQuery } from 'kysely';
import { isSqlite, numberList } from '../db/bulk.ts';
import { JSON_SQL, JsonFields } from '../db/json-sql.ts';
import type { Db } from '../db/store.ts';

type EstimatedListing = DescribedHome &
  RoleFields & { id: number; price: number; address: string | null };

const ESTIMATED_FIELDS = new JsonFields<EstimatedListing>({
  id: 'column',
  origin: 'column',
  state: 'column',
  lapsed: { holds: 'lapsed = 1' },
  unsettled: { holds: 'unsettled = 1' },
  dealType: 'column',
  propertyType: 'column',
  price: 'column',
  areaM2: 'column',
  landM2: 'column',
  rooms: 'column',
  floor: 'column',
  floorsTotal: 'column',
  facts: 'json',
  address: 'column',
  lat: 'column',
  lng: 'column',
  locationPrecision: 'column',
});

const dialectOf = (db: Db) => JSON_SQL[isSqlite(db) ? 'sqlite' : 'postgres'];

async function selectListings<Row>(
  db: Db,
  fields: JsonFields<Row>,
  where: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const dialect = dialectOf(db);
  const all = dialect.arrayOfRows(fields.asArray(dialect));
  const { rows } = await db.executeQuery<{ json: string }>(
    CompiledQuery.raw(
      `select cast(${all} as text) as json from listings where ${where}`,
      parameters,
    ),
  );
  return (JSON.parse(rows[0]!.json) as unknown[]).map(fields.rowOf);
}

/** The listings with an exact point in a range of ids. */
export function findDescribedHomes(db: Db, { from, before }: { from: number; before: number }) {
  const where = `id >= ${from} and id < ${before} and "locationPrecision" = 'house'`;
  return selectListings(db, ESTIMATED_FIELDS, where);
}

export async function findAddresses(db: Db, ids: readonly number[]) {
  const rows = await db
    .selectFrom('listings')
    .select(['id', 'address'])
    .where('id', 'in', numberList(db, ids))
    .execute();
  return new Map(rows.map(({ id, address }) => [id, address]));
}

interface AskingHistory {
  id: number;
  areaM2: number;
  askingSpans: AskingSpan[];
  checkedAt: number;
  shownBy: string[];
}

const HISTORY = new JsonFields<AskingHistory>({
  id: 'column',
  areaM2: 'column',
  askingSpans: 'json',
  checkedAt: 'column',
  shownBy: 'json',
});

/** Of those among `ids` that were collected, and are neither hidden nor auctions. */
export function findAskingHistories(db: Db, ids: readonly number[]): Promise<AskingHistory[]> {
  const dialect = dialectOf(db);
  const where = `${dialect.amongIds} and "askingSpans" is not null and "areaM2" > 0
    and state <> 'hidden' and facts not like '%"isAuction":true%'`;
  return selectListings(db, HISTORY, where, [dialect.idList(ids)]);
}
