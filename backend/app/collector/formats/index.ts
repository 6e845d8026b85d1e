import { FileFault } from '../reading/faults.ts';
import { MAX_RECORD_CHARACTERS } from '../reading/limits.ts';
import type { FeedFormat, ReadingOptions } from '../reading/options.ts';
import type { Fingerprints, RecordBatch } from '../reading/raw-offer.ts';
import { peek } from '../reading/text-stream.ts';
import { findHeader } from './csv-header.ts';
import { readCsv } from './csv.ts';
import { readJsonLines } from './json-lines.ts';
import { readJson } from './json.ts';
import { readXml } from './xml.ts';

const WEB_PAGE = /^\s*(?:<\?xml[^>]*>\s*)?<(?:!doctype\s+html|html|head|body|h1|br|title)\b/i;

/** The records of a file in any format, which its first characters tell. */
export async function* readRecords(
  text: AsyncGenerator<string>,
  { format: expected, mapping }: ReadingOptions,
  fingerprints: Fingerprints,
): AsyncGenerator<RecordBatch> {
  const { first: head = '', whole } = await peek(text);
  let sinceLastRecord = 0;
  const onRecord = () => void (sinceLastRecord = 0);

  async function* limited() {
    for await (const chunk of whole) {
      if (sinceLastRecord > MAX_RECORD_CHARACTERS) {
        const limit = MAX_RECORD_CHARACTERS.toLocaleString('en');
        throw new FileFault(`one offer, or the text between two, is over ${limit} characters long`);
      }
      sinceLastRecord += chunk.length;
      yield chunk;
    }
  }

  function confirm(found: FeedFormat): void {
    if (expected && expected !== found) throw new FileFault(`is ${found}, not ${expected}`);
  }

  function startReading(): AsyncIterable<RecordBatch> {
    if (!head.trim()) throw new FileFault('is empty');
    if (WEB_PAGE.test(head)) throw new FileFault('is an HTML page, not a feed of offers');
    if (/^\s*</.test(head)) return readXml(limited(), fingerprints, confirm);
    if (!/^\s*(?:\{|\[\s*(?:[[\]{"\d]|null|$))/.test(head)) {
      confirm('csv');
      return readCsv(limited(), fingerprints, findHeader(head, mapping), onRecord);
    }
    const isLines = /^\s*\{/.test(head) && !mapping?.records;
    confirm(isLines ? 'jsonl' : 'json');
    return (isLines ? readJsonLines : readJson)(limited(), fingerprints, mapping);
  }

  try {
    for await (const batch of startReading()) {
      if (batch.length === 0) continue;
      onRecord();
      yield batch;
    }
  } finally {
    // A file refused for its head has not been iterated, which is what would close it.
    await text.return(undefined);
  }
}
