import type { Engine } from './engine.ts';
import { rowMaker } from './row-maker.ts';

type Kind = Engine['kind'];

/**
 * SQL that has the database write JSON. The drivers and the query builder spend longer on each
 * value than `JSON.parse` does, and search reads many values.
 */
export const JSON_SQL = {
  sqlite: {
    quote: (value: string) => `json_quote(${value})`,
    embed: (json: string) => `json(${json})`,
    array: (values: string) => `json_array(${values})`,
    arrayOfRows: (row: string) => `json_group_array(${row})`,
    bytes: (text: string) => `cast(${text} as blob)`,
    parameter: '?',
    amongIds: 'id in (select value from json_each(?))',
    idList: (ids: readonly number[]) => JSON.stringify(ids),
  },
  postgres: {
    quote: (value: string) => `coalesce(to_json(${value})::text, 'null')`,
    embed: (json: string) => `(${json})::json`,
    array: (values: string) => `json_build_array(${values})`,
    arrayOfRows: (row: string) => `coalesce(json_agg(${row}), '[]')`,
    bytes: (text: string) => `convert_to(${text}, 'UTF8')`,
    parameter: '$1',
    amongIds: 'id = any($1::integer[])',
    idList: (ids: readonly number[]) => ids,
  },
};

export type JsonSql = (typeof JSON_SQL)[Kind];

/** Writes a statement once for each engine. */
export function forEachEngine(write: (dialect: JsonSql) => string): Record<Kind, string> {
  return { sqlite: write(JSON_SQL.sqlite), postgres: write(JSON_SQL.postgres) };
}

/** A column of the field's name, plain or holding JSON; a condition; or any other SQL. */
type Field = 'column' | 'json' | { holds: string } | { sql: string };

function valueOf(name: string, field: Field): { sql: string; isJson: boolean } {
  if (typeof field === 'string') return { sql: `"${name}"`, isJson: field === 'json' };
  if ('sql' in field) return { sql: field.sql, isJson: false };
  return { sql: `case when ${field.holds} then 'true' else 'false' end`, isJson: true };
}

/** The fields of a row, and two ways to select them as JSON. */
export class JsonFields<Row> {
  private readonly names: string[];
  private readonly values: ReturnType<typeof valueOf>[];
  readonly rowOf: (values: unknown) => Row;

  constructor(fields: Record<keyof Row, Field>) {
    this.names = Object.keys(fields);
    this.values = Object.entries<Field>(fields).map(([name, field]) => valueOf(name, field));
    this.rowOf = rowMaker(this.names);
  }

  /** The text of an object, fit to be sent as it is. */
  asObject({ quote }: JsonSql): string {
    const members = this.values.map(({ sql, isJson }, at) => {
      const key = `'${at === 0 ? '{' : ','}"${this.names[at]}":'`;
      return `${key}, ${isJson ? `coalesce(${sql}, 'null')` : quote(sql)}`;
    });
    return `concat(${members.join()}, '}')`;
  }

  /** The values alone, which are quicker to parse. `rowOf` names them again. */
  asArray({ array, embed }: JsonSql): string {
    return array(this.values.map(({ sql, isJson }) => (isJson ? embed(sql) : sql)).join());
  }
}
