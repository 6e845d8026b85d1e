// A portal's page, or the JSON behind it, as a format.
import { isPageJson, readPage, type PageReading } from '../portals/index.ts';
import { MAX_PAGE_MB, PageFault, parsePage, type Page } from '../portals/page.ts';
import type { Fingerprints, RecordBatch } from './batches.ts';

const WEB_PAGE =
  /^\s*(?:<\?xml[^>]*>\s*)?(?:<!--.{0,2000}?-->\s*){0,3}<(?:!doctype\s+html|html|head|body|h1|br|title|meta|script|div)\b/is;

export const isHtml = (head: string) => WEB_PAGE.test(head);
export const isPage = (head: string) => isHtml(head) || (/^\s*\{/.test(head) && isPageJson(head));

/** A page is parsed whole. As in a browser, a stray byte spoils only its own character. */
export async function loadPage(
  chunks: AsyncIterable<Buffer>,
  encoding: string,
  fetchedFrom?: URL,
): Promise<Page> {
  const parts: Buffer[] = [];
  let size = 0;
  for await (const chunk of chunks) {
    if ((size += chunk.length) > MAX_PAGE_MB * 2 ** 20) {
      throw new PageFault(`is a page of over ${MAX_PAGE_MB} MB`);
    }
    parts.push(chunk);
  }
  return parsePage(new TextDecoder(encoding).decode(Buffer.concat(parts)), fetchedFrom);
}

function recordsOf({ offers }: PageReading, fingerprints: Fingerprints): RecordBatch {
  return offers.map((raw, index) => {
    const fingerprint = fingerprints.of(JSON.stringify(raw));
    const position = `offer ${index + 1}`;
    return fingerprints.unchanged(fingerprint) ?? { raw, notation: 'feed', position, fingerprint };
  });
}

/** `onTotal` hears how many offers a page says that its whole search has. */
export async function* readSavedPage(
  loading: Promise<Page>,
  fingerprints: Fingerprints,
  onTotal: (total?: number) => void,
): AsyncGenerator<RecordBatch> {
  const reading = readPage(await loading);
  if (reading.list?.links?.length && reading.offers.length === 0) {
    throw new PageFault('only links to offers; a "pages" source can follow the links');
  }
  if (reading.list) onTotal(reading.list.total);
  yield recordsOf(reading, fingerprints);
}
