import { CompiledQuery } from 'kysely';
import type { Store } from '../db/store.ts';

export type Reader = Pick<Store, 'kind' | 'reader'>;

const DIALECTS = {
  sqlite: {
    rows: (values: string) => `json_group_array(json_array(${values}))`,
    json: (text: string) => `json(${text})`,
    amongIds: 'id in (select value from json_each(?))',
    idList: (ids: readonly number[]) => JSON.stringify(ids),
    afterId: 'id > ?',
  },
  postgres: {
    rows: (values: string) => `coalesce(json_agg(json_build_array(${values})), '[]')::text`,
    json: (text: string) => `(${text})::json`,
    amongIds: 'id = any($1::integer[])',
    idList: (ids: readonly number[]) => ids,
    afterId: 'id > $1',
  },
};

/** A column of the field's name, plain or holding JSON; a condition; or any other SQL. */
type Field = 'column' | 'json' | { holds: string } | { sql: string };

/**
 * Reads listings as one JSON text, with statements written once. The drivers and the query
 * builder spend longer on each value than `JSON.parse` does, and this is most of a search's time.
 */
export class ListingReader<Listing> {
  private readonly names: string[];
  private readonly blank: Record<string, unknown>;
  private readonly selects: Record<Store['kind'], string>;

  constructor(fields: Record<keyof Listing, Field>) {
    this.names = Object.keys(fields);
    this.blank = JSON.parse(`{${this.names.map((name) => `"${name}":null`).join()}}`) as Record<
      string,
      null
    >;
    const select = ({ rows, json }: (typeof DIALECTS)[Store['kind']]) => {
      const values = Object.entries<Field>(fields).map(([name, field]) => {
        if (typeof field === 'string') return field === 'json' ? json(`"${name}"`) : `"${name}"`;
        return 'sql' in field
          ? field.sql
          : json(`case when ${field.holds} then 'true' else 'false' end`);
      });
      return `select ${rows(values.join())} as listings,
        (select value from counters where name = 'changes') as version`;
    };
    this.selects = { sqlite: select(DIALECTS.sqlite), postgres: select(DIALECTS.postgres) };
  }

  /** The listings with these ids, in no order, and the change log's version as they were read. */
  among(store: Reader, ids: readonly number[], condition = 'true') {
    const { amongIds, idList } = DIALECTS[store.kind];
    return this.read(store, `listings where ${amongIds} and ${condition}`, idList(ids));
  }

  /** The `limit` listings with the next ids, in no order. */
  after(store: Reader, id: number, limit: number, condition: string) {
    const where = `${DIALECTS[store.kind].afterId} and ${condition}`;
    return this.read(
      store,
      `(select * from listings where ${where} order by id limit ${limit}) as next`,
      id,
    );
  }

  private async read({ kind, reader }: Reader, from: string, parameter: unknown) {
    const { rows } = await reader.executeQuery<{ listings: string; version: number | null }>(
      CompiledQuery.raw(`${this.selects[kind]} from ${from}`, [parameter]),
    );
    const { names, blank } = this;
    const listings = (JSON.parse(rows[0]!.listings) as unknown[][]).map((values) => {
      // Copying an object that has every key is quicker than adding the keys one by one.
      const listing = { ...blank };
      for (let at = 0; at < names.length; at++) listing[names[at]!] = values[at];
      return listing as Listing;
    });
    return { listings, version: rows[0]!.version ?? 0 };
  }
}
