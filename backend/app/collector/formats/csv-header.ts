import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import { quoted } from '../normalise/faults.ts';
import { FileFault } from './faults.ts';
import { columnKey, usedKeys, type Layout } from './layout.ts';
import { closestLayout, layoutsFor, missingColumnsFault } from './layouts.ts';
import type { Mapping } from './mapping.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 20;

export interface CsvHeader {
  line: number;
  dialect: Options;
  names: string[];
  keys: string[];
  layout: Layout;
}

function dialectWith(delimiter: string): Options {
  return {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    skip_empty_lines: true,
    relax_column_count: true,
    // People type ЖК "Свет" into a cell without quoting the cell.
    relax_quotes: true,
    ltrim: delimiter !== '\t',
  };
}

function refuseRepeatedColumns({ keys, layout }: CsvHeader): void {
  for (const key of usedKeys(layout)) {
    if (keys.indexOf(key) === keys.lastIndexOf(key)) continue;
    throw new FileFault(`has two columns named ${quoted(key)}; remove or rename one`);
  }
}

export function unusedColumns({ names, layout }: CsvHeader): string[] {
  const used = usedKeys(layout);
  return names.filter((name) => name.trim() && !used.has(columnKey(name)));
}

/** The first line that has a layout's columns, under whichever delimiter gives them. */
export function findHeader(head: string, mapping: Mapping | undefined): CsvHeader {
  const layouts = layoutsFor(mapping);
  const lines = head.split(/\r\n?|\n/, MAX_TITLE_LINES + 1);
  let closest: { missing: string[][]; text: string } | undefined;
  for (const [index, text] of lines.entries()) {
    for (const dialect of text.trim() ? DELIMITERS.map(dialectWith) : []) {
      const [names = []] = parse(text, { ...dialect, skip_records_with_error: true });
      const keys = names.map((name) => columnKey(name));
      const { layout, missing } = closestLayout(layouts, (key) => keys.includes(key));
      if (missing.length === 0) {
        const header = { line: index + 1, dialect, names, keys, layout };
        refuseRepeatedColumns(header);
        return header;
      }
      if (!closest || missing.length < closest.missing.length) closest = { missing, text };
    }
  }
  const subject = `is not XML or JSON, and as a table its header ${quoted(closest?.text ?? '')}`;
  throw missingColumnsFault(subject, closest?.missing ?? [], mapping);
}
