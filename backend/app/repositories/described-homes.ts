import type { DescribedHome, Standing } from '@kvartal/shared';
import { CompiledQuery } from 'kysely';
import { numberList } from '../db/bulk.ts';
import { JSON_SQL, JsonFields } from '../db/json-sql.ts';
import type { Db, Store } from '../db/store.ts';

type SurveyedListing = DescribedHome &
  Standing & { id: number; price: number; address: string | null };

const SURVEYED = new JsonFields<SurveyedListing>({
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

/** The listings with an exact point in a range of ids. */
export async function findDescribedHomes(
  { kind, reader }: Store,
  { from, before }: { from: number; before: number },
): Promise<SurveyedListing[]> {
  const dialect = JSON_SQL[kind];
  const { rows } = await reader.executeQuery<{ json: string }>(
    CompiledQuery.raw(
      `select cast(${dialect.arrayOfRows(SURVEYED.asArray(dialect))} as text) as json from listings
        where id >= ${from} and id < ${before} and "locationPrecision" = 'house'`,
    ),
  );
  return (JSON.parse(rows[0]!.json) as unknown[]).map(SURVEYED.rowOf);
}

const selectAmong = (db: Db, ids: readonly number[]) =>
  db.selectFrom('listings').select('id').where('id', 'in', numberList(db, ids));

export async function findAddresses(db: Db, ids: readonly number[]) {
  const rows = await selectAmong(db, ids).select('address').execute();
  return new Map(rows.map(({ id, address }) => [id, address]));
}

export function findAskingHistories(db: Db, ids: readonly number[]) {
  return selectAmong(db, ids)
    .select(['areaM2', 'facts', 'askingSpans', 'checkedAt', 'shownBy'])
    .where('state', '<>', 'hidden')
    .execute();
}
