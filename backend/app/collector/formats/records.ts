import { FileFault } from '../file-faults.ts';
import { MAX_RECORD_MB } from '../file-limits.ts';
import { quoted } from '../normalise/faults.ts';
import { linkTo } from '../portals/page.ts';
import type { Fingerprints, LonePieces, ReadAside, RecordBatch } from './batches.ts';
import { findHeader } from './csv-header.ts';
import { readCsv } from './csv.ts';
import { decoding, textOf } from './decoding.ts';
import { readJsonLines } from './json-lines.ts';
import { JsonRecords } from './json-record.ts';
import { readJson } from './json.ts';
import type { FeedFormat, FeedInput, ReadingOptions } from './options.ts';
import { isHtml, isPage, loadPage, readSavedPage } from './pages.ts';
import { checkColumns } from './table.ts';
import { readWorkbook } from './workbook.ts';
import { readXml } from './xml.ts';

/** A bracket may also open a title above a table's header. */
const JSON_START = /^\s*(?:\{|\[\s*(?:[[\]{"\d]|null|$))/;

/** A table cut inside its last cell looks whole, with 10599000 as 105990. */
async function* endingInLineEnd(texts: AsyncIterable<string>): AsyncGenerator<string> {
  let last = '';
  for await (const text of texts) {
    last = text || last;
    yield text;
  }
  if (/[\r\n]$/.test(last.slice(-1))) return;
  throw new FileFault(
    'may be cut off: it came with no length, and its last line has no end. Have the server send either',
  );
}

/** The records of a file in any format, which its first characters tell. */
export async function* readRecords<Aside>(
  content: { head: Buffer; chunks: AsyncIterable<Buffer>; workbook?: Buffer } & Pick<
    FeedInput,
    'name' | 'mayBeCutOff' | 'onUnusedColumn' | 'onStated'
  >,
  { format: expected, mapping, encoding }: ReadingOptions & { encoding: string },
  fingerprints: Fingerprints,
  readAside?: ReadAside<LonePieces, Aside>,
): AsyncGenerator<(RecordBatch[number] | Aside)[]> {
  let sinceLastRecord = 0;
  const onRecord = () => void (sinceLastRecord = 0);

  function onChunk(size: number): void {
    if (sinceLastRecord > MAX_RECORD_MB * 1024 ** 2) {
      throw new FileFault(`one offer, or the text between two, is over ${MAX_RECORD_MB} MB`);
    }
    sinceLastRecord += size;
  }

  async function* limited() {
    for await (const chunk of content.chunks) {
      onChunk(chunk.length);
      yield chunk;
    }
  }

  const onUnusedColumn = (name: string) => content.onUnusedColumn?.(quoted(name.trim()));

  function confirm(found: FeedFormat): void {
    if (expected && expected !== found) throw new FileFault(`is ${found}, not ${expected}`);
  }

  function startReading(head: string) {
    if (!expected && !mapping && isPage(head)) {
      const onTotal = (total?: number) => content.onStated?.({ total });
      // A download's name is its link, without any secret.
      const page = loadPage(content.chunks, encoding, linkTo(content.name));
      return readSavedPage(page, fingerprints, onTotal);
    }
    if (isHtml(head)) throw new FileFault('is an HTML page, not a feed of offers');
    if (/^\s*</.test(head)) {
      const decode = decoding(encoding);
      return readXml(content.chunks, {
        decode,
        fingerprints,
        readAside,
        onFormat: confirm,
        onChunk,
        onRecord,
        onDate: (date) => content.onStated?.({ date }),
      });
    }
    const texts = textOf(limited(), decoding(encoding));
    if (!JSON_START.test(head)) {
      confirm('csv');
      const header = findHeader(head, mapping);
      checkColumns(header, onUnusedColumn);
      return readCsv(
        content.mayBeCutOff ? endingInLineEnd(texts) : texts,
        fingerprints,
        header,
        onRecord,
      );
    }
    const isLines = /^\s*\{/.test(head) && !mapping?.records;
    confirm(isLines ? 'jsonl' : 'json');
    const records = new JsonRecords(fingerprints, mapping, onUnusedColumn);
    return isLines ? readJsonLines(texts, records) : readJson(texts, records, mapping?.records);
  }

  if (content.workbook) {
    confirm('xlsx');
    yield* readWorkbook(content.workbook, fingerprints, mapping, onUnusedColumn);
    return;
  }
  for await (const batch of startReading(decoding(encoding)(content.head))) {
    if (batch.length === 0) continue;
    onRecord();
    yield batch;
  }
}
