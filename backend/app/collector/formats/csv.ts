import { pipeline } from 'node:stream';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';
import { quoted } from '../normalise/faults.ts';
import type { Fingerprints, RecordBatch } from './batches.ts';
import type { CsvHeader } from './csv-header.ts';
import { FileFault } from './faults.ts';
import { cellValue, columnKey } from './layout.ts';

const BATCH_ROWS = 200;

/** pandas writes every whole number so, ids and phones too, once its column has a gap. */
const WHOLE_NUMBER = /^(\d+)[.,]0$/;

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
async function* rowsOf(texts: AsyncIterable<string>, { dialect, line, keys }: CsvHeader) {
  const parser = parse({ ...dialect, from_line: line + 1, info: true, raw: true });
  // A failure on either side surfaces in the loop.
  const rows: AsyncIterable<ParsedRow> = pipeline(texts, parser, () => {});
  const width = keys.findLastIndex(Boolean) + 1;
  try {
    for await (const { record: cells, raw, info } of rows) {
      const filled = cells.findLastIndex((cell) => cell.trim()) + 1;
      // Tools that append to a file repeat its header.
      if (filled === 0 || keys.every((key, at) => key === columnKey(cells[at] ?? ''))) continue;
      if (cells.length < width && !/[\r\n]$/.test(raw))
        throw new FileFault('is cut off in its last row');
      if (hasRunawayQuote(cells, raw, dialect)) {
        throw new FileFault(`a quote is left open in the row that ends at line ${info.lines}`);
      }
      yield { cells, line: info.lines, fits: cells.length >= width && filled <= keys.length };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new FileFault(
      `the CSV is malformed or cut off at line ${parser.info.lines}: ${quoted(error.message.split(':')[0] ?? '')}`,
    );
  }
}

export async function* readCsv(
  texts: AsyncIterable<string>,
  fingerprints: Fingerprints,
  header: CsvHeader,
  onRow: () => void,
): AsyncGenerator<RecordBatch> {
  const { keys, layout } = header;
  const indexes = new Map(keys.map((key, index) => [key, index]));
  const headerPrint = fingerprints.of(JSON.stringify(keys));
  let batch: RecordBatch = [];

  for await (const { cells, line, fits } of rowsOf(texts, header)) {
    onRow();
    const fingerprint = fingerprints.of(JSON.stringify([headerPrint, cells]));
    const cell = (key: string) =>
      cellValue(cells[indexes.get(key) ?? cells.length])?.replace(WHOLE_NUMBER, '$1');
    batch.push(
      fingerprints.unchanged(fingerprint) ?? {
        raw: layout.toRawOffer(cell),
        notation: 'table',
        position: `line ${line}`,
        fingerprint,
        flaw: fits ? undefined : `the row has ${cells.length} cells and the header ${keys.length}`,
      },
    );
    if (batch.length < BATCH_ROWS) continue;
    yield batch;
    batch = [];
  }
  yield batch;
}
