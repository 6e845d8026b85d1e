import { FACTS, factsOfKind, foldText } from '@kvartal/shared';
import { memoize } from '../../core/memo.ts';
import { LIST_SEPARATOR, type OfferField, type RawOffer } from '../normalise/raw-offer.ts';
import { withTitleFacts } from '../normalise/titles.ts';
import type { ColumnRule, Mapping } from './mapping.ts';

/** Gives a row's cell by its column's key; undefined when it is empty or unknown. */
export type Row = (key: string, takesNone?: boolean) => string | undefined;

/** How a table's columns make an offer. */
export interface Layout {
  /** The columns that a table in this layout must have; a list offers alternatives. */
  required: string[][];
  toRawOffer(row: Row): RawOffer;
}

const LIST_FIELDS = ['photos', 'metro', 'phone'];
const FIELDS_TAKING_NONE: string[] = factsOfKind('choice').filter((name) =>
  FACTS[name].options.includes('none'),
);
const UNKNOWN =
  /^(?:[-−]1(?:[.,]0+)?|[-–—]|null|none|nan|#?n\/?a|#?н\/д|неизвестно|не указан[аоы]?)?$/i;

/** The form in which column names are compared: `Deal type`, `deal_type` and `dealType` are one. */
export const columnKey = memoize((name) => foldText(name).replace(/[ _-]/g, ''));

/**
 * A cell's text, unless it is empty or one of the ways in which tables say "unknown". For a fact
 * that `takesNone` as an option, only Python's spelling, `None`, says so.
 */
export function cellValue(cell: string | undefined, takesNone = false): string | undefined {
  const text = cell?.trim();
  if (takesNone && (text === 'none' || text === 'NONE')) return text;
  return !text || UNKNOWN.test(text) ? undefined : text;
}

/** The keys of the columns that a layout reads, which it asks even of an empty row. */
export function usedKeys(layout: Layout): Set<string> {
  const keys = new Set<string>();
  layout.toRawOffer((key) => void keys.add(key));
  return keys;
}

type FieldSource = string | string[] | ColumnRule;

export function columnsOf(source: FieldSource): string[] {
  return typeof source === 'string' ? [source] : Array.isArray(source) ? source : [source.column];
}

function ruleReader({ column, unit, values = {} }: ColumnRule, takesNone: boolean) {
  const key = columnKey(column);
  const replacements = new Map(
    Object.entries(values).map(([word, value]) => [foldText(word), String(value ?? '')]),
  );
  return (row: Row) => {
    const cell = row(key, takesNone);
    if (cell === undefined) return undefined;
    const text = replacements.get(foldText(cell)) ?? replacements.get('*') ?? cell;
    return unit && /^[\d\s.,]+$/.test(text) ? `${text} ${unit}` : text;
  };
}

function fieldReader(field: string, source: FieldSource): (row: Row) => string | undefined {
  const takesNone = FIELDS_TAKING_NONE.includes(field);
  if (typeof source === 'string') {
    const key = columnKey(source);
    return (row) => row(key, takesNone);
  }
  if (!Array.isArray(source)) return ruleReader(source, takesNone);
  const keys = source.map(columnKey);
  const separator = LIST_FIELDS.includes(field) ? LIST_SEPARATOR : ', ';
  return (row) => keys.flatMap((key) => row(key) ?? []).join(separator);
}

/** Reads a row by a mapping. A constant fills what the columns leave open, and the title the rest. */
export function mappedReader({ columns = {}, constants = {} }: Mapping): Layout['toRawOffer'] {
  const readers = Object.entries(columns).map(
    ([field, source]) => [field as OfferField, fieldReader(field, source)] as const,
  );
  const defaults = Object.entries(constants).map(
    ([field, value]) => [field as OfferField, String(value).trim() || undefined] as const,
  );
  return (row) => {
    const raw: RawOffer = {};
    for (const [field, read] of readers) {
      const text = read(row);
      if (text) raw[field] = text;
    }
    for (const [field, text] of defaults) raw[field] ??= text;
    return raw.title ? withTitleFacts(raw, raw.title) : raw;
  };
}
