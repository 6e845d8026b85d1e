import type { Options } from 'csv-parse';
import { parse } from 'csv-parse/sync';
import type { Mapping } from './mapping.ts';
import { headerAmong, MAX_TITLE_ROWS, type TableHeader } from './table.ts';

const DELIMITERS = [',', ';', '\t', '|'];

export interface CsvHeader extends TableHeader {
  line: number;
  dialect: Options;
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

function* candidatesIn(head: string) {
  for (const [index, text] of head.split(/\r\n?|\n/, MAX_TITLE_ROWS + 1).entries()) {
    for (const dialect of text.trim() ? DELIMITERS.map(dialectWith) : []) {
      const [names = []] = parse(text, { ...dialect, skip_records_with_error: true });
      yield { line: index + 1, dialect, names, text };
    }
  }
}

/** The first line that has a layout's columns, under whichever delimiter gives them. */
export function findHeader(head: string, mapping: Mapping | undefined): CsvHeader {
  return headerAmong(candidatesIn(head), mapping, 'is not XML or JSON, and as a table its header');
}
