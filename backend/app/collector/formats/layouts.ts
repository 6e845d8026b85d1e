import { FileFault, quoted } from '../reading/faults.ts';
import type { Mapping } from '../reading/mapping.ts';
import { cianparserLayout } from './cianparser.ts';
import { columnKey, columnsOf, mappedReader, type Layout } from './layout.ts';
import { ownLayout } from './own.ts';

const MAX_NAMED_COLUMNS = 8;

type HasColumn = (key: string) => boolean;

/** The layouts that a table may be in, the most particular first. */
export function layoutsFor(mapping: Mapping = {}): Layout[] {
  if (!mapping.columns) return [cianparserLayout(mapping.constants), ownLayout(mapping.constants)];
  const names = new Set(Object.values(mapping.columns).flatMap(columnsOf));
  return [{ required: [...names].map((name) => [name]), toRawOffer: mappedReader(mapping) }];
}

export function missingColumns(layout: Layout, has: HasColumn): string[][] {
  return layout.required.filter((names) => !names.some((name) => has(columnKey(name))));
}

export function missingColumnsFault(missing: string[][], mapping?: Mapping): FileFault {
  const names = missing.slice(0, MAX_NAMED_COLUMNS).map((it) => it.map(quoted).join(' or '));
  const advice = mapping?.columns
    ? 'which the mapping names'
    : 'so it needs a --mapping that names its columns';
  return new FileFault(`has no column ${names.join(', ')}, ${advice}`);
}
