import { FileFault } from '../file-faults.ts';
import { quoted } from '../normalise/faults.ts';
import type { Fingerprints, RecordBatch } from './batches.ts';
import { closestLayout, layoutsFor, missingColumnsFault } from './layouts.ts';
import { cellValue, columnKey, usedKeys, type Layout, type Row } from './layout.ts';
import type { Mapping } from './mapping.ts';

export const MAX_TITLE_ROWS = 20;
const BATCH_ROWS = 200;

/** pandas writes every whole number so, ids and phones too, once its column has a gap. */
const WHOLE_NUMBER = /^\d+[.,]0$/;

export interface TableHeader {
  names: string[];
  keys: string[];
  layout: Layout;
}

export interface TableRow {
  cells: string[];
  position: string;
  flaw?: string;
}

/** The first candidate that has a layout's columns. `subject` begins the complaint if none has. */
export function headerAmong<Candidate extends { names: string[]; text: string }>(
  candidates: Iterable<Candidate>,
  mapping: Mapping | undefined,
  subject: string,
): Candidate & TableHeader {
  const layouts = layoutsFor(mapping);
  let closest: { missing: string[][]; text: string } | undefined;
  for (const candidate of candidates) {
    const keys = candidate.names.map((name) => columnKey(name));
    const { layout, missing } = closestLayout(layouts, (key) => keys.includes(key));
    if (missing.length === 0) return { ...candidate, keys, layout };
    if (!closest || missing.length < closest.missing.length) closest = { ...candidate, missing };
  }
  const header = `${subject} ${quoted(closest?.text ?? '')}`;
  throw missingColumnsFault(header, closest?.missing ?? [], mapping);
}

/** Refuses a column that is read and stands twice, and reports those that are not read. */
export function checkColumns(
  { names, keys, layout }: TableHeader,
  onUnusedColumn: (name: string) => void,
): void {
  const used = usedKeys(layout);
  keys.forEach((key, at) => {
    if (!used.has(key)) return void (key && onUnusedColumn(names[at] ?? key));
    if (keys.indexOf(key) === at) return;
    throw new FileFault(`has two columns named ${quoted(key)}; remove or rename one`);
  });
}

/** Tools that append to a file repeat its header. */
export function holdsNoOffer(cells: string[], { keys }: TableHeader): boolean {
  return (
    cells.every((cell) => !cell.trim()) ||
    keys.every((key, at) => key === columnKey(cells[at] ?? ''))
  );
}

export async function* readRows(
  rows: AsyncIterable<TableRow> | Iterable<TableRow>,
  fingerprints: Fingerprints,
  { keys, layout }: TableHeader,
): AsyncGenerator<RecordBatch> {
  const indexes = new Map(keys.map((key, index) => [key, index]));
  const headerPrint = fingerprints.of(JSON.stringify(keys));
  let batch: RecordBatch = [];

  for await (const { cells, position, flaw } of rows) {
    const fingerprint = fingerprints.of(JSON.stringify([headerPrint, cells]));
    const cell: Row = (key, takesNone) => {
      const index = indexes.get(key);
      const text = index === undefined ? index : cellValue(cells[index], takesNone);
      return text && WHOLE_NUMBER.test(text) ? text.slice(0, -2) : text;
    };
    batch.push(
      fingerprints.unchanged(fingerprint) ?? {
        raw: layout.toRawOffer(cell),
        notation: 'table',
        position,
        fingerprint,
        flaw,
      },
    );
    if (batch.length < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}
