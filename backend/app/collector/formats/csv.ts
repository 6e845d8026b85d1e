import { pipeline } from 'node:stream';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';
import { FileFault } from '../file-faults.ts';
import { quoted } from '../normalise/faults.ts';
import type { Fingerprints, RecordBatch } from './batches.ts';
import type { CsvHeader } from './csv-header.ts';
import { holdsNoOffer, readRows, type TableRow } from './table.ts';

interface ParsedRow {
  record: string[];
  raw: string;
  info: Info;
}

/** A quote left open runs on into later rows, and would give this offer their values. */
function hasRunawayQuote(cells: string[], raw: string, dialect: Options): boolean {
  if (!cells.some((cell) => cell.startsWith('"') && /[\r\n]/.test(cell))) return false;
  try {
    parseWhole(raw, { ...dialect, relax_quotes: false });
    return false;
  } catch {
    return true;
  }
}

/** The cells of each row that holds something. */
async function* rowsOf(
  texts: AsyncIterable<string>,
  header: CsvHeader,
  onRow: () => void,
): AsyncGenerator<TableRow> {
  const { dialect, line, keys } = header;
  const parser = parse({ ...dialect, from_line: line + 1, info: true, raw: true });
  // A failure on either side surfaces in the loop.
  const rows: AsyncIterable<ParsedRow> = pipeline(texts, parser, () => {});
  const width = keys.findLastIndex(Boolean) + 1;
  try {
    for await (const { record: cells, raw, info } of rows) {
      if (holdsNoOffer(cells, header)) continue;
      if (cells.length < width && !/[\r\n]$/.test(raw))
        throw new FileFault('is cut off in its last row');
      if (hasRunawayQuote(cells, raw, dialect)) {
        throw new FileFault(`a quote is left open in the row that ends at line ${info.lines}`);
      }
      const fits = cells.length >= width && cells.findLastIndex((it) => it.trim()) < keys.length;
      const flaw = fits
        ? undefined
        : `the row has ${cells.length} cells and the header ${keys.length}`;
      onRow();
      yield { cells, position: `line ${info.lines}`, flaw };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileFault(
      `the CSV is malformed or cut off at line ${parser.info.lines}: ${quoted(error.message.split(':')[0] ?? '')}`,
    );
  }
}

export function readCsv(
  texts: AsyncIterable<string>,
  fingerprints: Fingerprints,
  header: CsvHeader,
  onRow: () => void,
): AsyncGenerator<RecordBatch> {
  return readRows(rowsOf(texts, header, onRow), fingerprints, header);
}
