import { pipeline } from 'node:stream';
import { CsvError, parse, type Info } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';
import { FileFault, quoted } from '../reading/faults.ts';
import type { Mapping } from '../reading/mapping.ts';
import type { Fingerprints, RecordBatch } from '../reading/raw-offer.ts';
import { cellValue, columnKey, type Layout } from './layout.ts';
import { layoutsFor, missingColumns, missingColumnsFault } from './layouts.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 20;
const BATCH_ROWS = 200;

const DIALECT = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
};

interface Header {
  line: number;
  delimiter: string;
  keys: string[];
  layout: Layout;
}

function keysOf(line: string, delimiter: string): string[] {
  const options = {
    ...DIALECT,
    delimiter,
    ltrim: delimiter !== '\t',
    skip_records_with_error: true,
  };
  return parseWhole(line, options)[0]?.map((name) => columnKey(name)) ?? [];
}

/** The first line that has a layout's columns, under whichever delimiter gives them. */
function findHeader(head: string, mapping: Mapping | undefined): Header {
  const layouts = layoutsFor(mapping);
  let closest: string[][] | undefined;
  for (const [index, line] of head.split(/\r\n?|\n/, MAX_TITLE_LINES + 1).entries()) {
    for (const delimiter of DELIMITERS) {
      const keys = keysOf(line, delimiter);
      for (const layout of layouts) {
        const missing = missingColumns(layout, (key) => keys.includes(key));
        if (missing.length === 0) return { line: index + 1, delimiter, keys, layout };
        if (layout === layouts.at(-1) && missing.length < (closest?.length ?? Infinity))
          closest = missing;
      }
    }
  }
  throw missingColumnsFault(closest ?? [], mapping);
}

function columnIndexes({ keys, layout }: Header): Map<string, number> {
  layout.toRawOffer((key) => {
    if (keys.indexOf(key) === keys.lastIndexOf(key)) return undefined;
    throw new FileFault(`has two columns named ${quoted(key)}; remove or rename one`);
  });
  return new Map(keys.map((key, index) => [key, index]));
}

export async function* readCsv(
  head: string,
  texts: AsyncIterable<string>,
  fingerprints: Fingerprints,
  mapping: Mapping | undefined,
  onRow: () => void,
): AsyncGenerator<RecordBatch> {
  const header = findHeader(head, mapping);
  const { keys, delimiter, layout } = header;
  const indexes = columnIndexes(header);
  const width = keys.findLastIndex(Boolean) + 1;
  const headerText = keys.join('\0');

  let endsWithLineBreak = false;
  async function* watched() {
    for await (const text of texts) {
      endsWithLineBreak = /[\r\n]/.test(text.slice(-1));
      yield text;
    }
  }
  const options = {
    ...DIALECT,
    delimiter,
    ltrim: delimiter !== '\t',
    from_line: header.line + 1,
    info: true,
  };
  // A failure on either side surfaces in the loop.
  const rows: AsyncIterable<{ record: string[]; info: Info }> = pipeline(
    watched(),
    parse(options),
    () => {},
  );

  let batch: RecordBatch = [];
  let isLastRowShort = false;
  try {
    for await (const { record: cells, info } of rows) {
      const filled = cells.findLastIndex((cell) => cell.trim()) + 1;
      // Tools that append to a file repeat its header.
      if (filled === 0 || keys.every((key, at) => key === columnKey(cells[at] ?? ''))) continue;
      onRow();
      isLastRowShort = cells.length < width;
      const fingerprint = fingerprints.of(`${headerText}\n${JSON.stringify(cells)}`);
      if (fingerprints.isKnown(fingerprint)) batch.push({ unchanged: fingerprint });
      else {
        batch.push({
          raw: layout.toRawOffer((key) => cellValue(cells[indexes.get(key) ?? cells.length])),
          notation: 'table',
          position: `line ${info.lines}`,
          fingerprint,
          flaw:
            isLastRowShort || filled > keys.length
              ? `the row has ${cells.length} cells and the header ${keys.length}`
              : undefined,
        });
      }
      if (batch.length < BATCH_ROWS) continue;
      yield batch;
      batch = [];
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileFault(`the CSV is malformed or cut off: ${quoted(error.message)}`);
  }
  if (isLastRowShort && !endsWithLineBreak) throw new FileFault('is cut off in its last row');
  yield batch;
}
