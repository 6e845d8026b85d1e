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
    array: (values: string) => `json_array(${values})`,
    arrayOfRows: (row: string) => `json_group_array(${row})`,
    bytes: (text: string) => `cast(${text} as blob)`,
    parameter: '?',
    amongIds: 'id in (select value from json_each(?))',
    idList: (ids: readonly number[]) => JSON.stringify(ids),
  },
  postgres: {
    quote: (value: string) => `coalesce(to_json(${value})::text, 'null')`,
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

/**
 * A column of the field's name, or a condition. A `word` is never null and needs no escaping,
 * and `json` is a number or a text of JSON.
 */
type Field = 'text' | 'word' | 'json' | { holds: string };

/** As arguments of `concat`. */
function jsonOf({ quote }: JsonSql, name: string, field: Field): string {
  if (field === 'text') return quote(`"${name}"`);
  if (field === 'word') return `'"', "${name}", '"'`;
  if (field !== 'json') return `case when ${field.holds} then 'true' else 'false' end`;
  return `coalesce(cast("${name}" as text), 'null')`;
}

/** Neighbouring constants are joined, since PostgreSQL allows a function only 100 arguments. */
const concat = (parts: string[]) => `concat(${parts.join(', ').replaceAll(`', '`, '')})`;

/** The fields of a row, selected as JSON. */
export class JsonFields<Row> {
  private readonly fields: [string, Field][];
  private readonly rowOf: (values: unknown) => Row;

  constructor(fields: Record<keyof Row, Field>) {
    this.fields = Object.entries(fields);
    this.rowOf = rowMaker(Object.keys(fields));
  }

  /** All the rows as one text of their values alone, which are quicker to parse. */
  asList(dialect: JsonSql): string {
    const values = this.fields.flatMap(([name, field], at) => [
      at === 0 ? `'['` : `','`,
      jsonOf(dialect, name, field),
    ]);
    return `concat('[', string_agg(${concat([...values, `']'`])}, ','), ']')`;
  }

  readList(text: string): Row[] {
    return (JSON.parse(text) as unknown[]).map(this.rowOf);
  }
}
