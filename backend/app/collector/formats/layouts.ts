import { FileFault } from '../file-faults.ts';
import { quoted } from '../normalise/faults.ts';
import { avitoLayout } from './avito-table.ts';
import { cianparserLayout } from './cianparser.ts';
import { columnKey, columnsOf, mappedReader, type Layout } from './layout.ts';
import type { Mapping } from './mapping.ts';
import { ownLayout } from './own.ts';

const MAX_NAMED_COLUMNS = 8;

/** The layouts that a table may be in, the most particular first. */
export function layoutsFor(mapping: Mapping = {}): Layout[] {
  if (!mapping.columns) {
    return [cianparserLayout, avitoLayout, ownLayout].map((layout) => layout(mapping.constants));
  }
  const names = new Set(Object.values(mapping.columns).flatMap(columnsOf));
  return [{ required: [...names].map((name) => [name]), toRawOffer: mappedReader(mapping) }];
}

/** The first layout that has all its columns, or else the last, with those that it lacks. */
export function closestLayout(layouts: Layout[], has: (key: string) => boolean) {
  return layouts
    .map((layout) => ({
      layout,
      missing: layout.required.filter((names) => !names.some((name) => has(columnKey(name)))),
    }))
    .reduce((chosen, next) => (chosen.missing.length === 0 ? chosen : next));
}

export function missingColumnsFault(
  subject: string,
  missing: string[][],
  mapping?: Mapping,
): FileFault {
  const names = missing.slice(0, MAX_NAMED_COLUMNS).map((it) => it.map(quoted).join(' or '));
  const advice = mapping?.columns ? 'which the mapping names' : 'so it needs a --mapping';
  return new FileFault(`${subject} has no ${names.join(', ')}, ${advice}`);
}
