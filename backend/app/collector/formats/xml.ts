import type { Decode } from '../reading/decoding.ts';
import { FileFault, quoted } from '../reading/faults.ts';
import type { FeedFormat } from '../reading/options.ts';
import type { Fingerprints, RecordBatch } from '../reading/raw-offer.ts';
import { avito } from './avito.ts';
import { cian } from './cian.ts';
import { XmlFeedParser } from './xml-parser.ts';
import type { XmlFormat } from './xml-record.ts';
import { yrl } from './yrl.ts';

const XML_FORMATS = [yrl, cian, avito];

/** An end tag that is spelled with spaces, or in UTF-16, is never found; its bytes are then parsed. */
const MAX_HELD_BACK = 128 * 1024;
const LOOK_AHEAD = 256;

function formatOfRoot(root: string): XmlFormat {
  const format = XML_FORMATS.find((known) => known.root === root);
  if (format) return format;
  const roots = XML_FORMATS.map((known) => `<${known.root}>`).join(', ');
  throw new FileFault(`its root element ${quoted(root)} is none of ${roots}`);
}

/**
 * Most of a daily feed is yesterday's, and parsing is the main cost of a run. So the bytes are cut
 * at each offer's end tag, and a piece with a known fingerprint is not even decoded. That is sound
 * because a piece gets a fingerprint only when the parser has found it to be exactly one offer.
 */
export async function* readXml(
  chunks: AsyncIterable<Buffer>,
  decode: Decode,
  fingerprints: Fingerprints,
  onFormat: (format: FeedFormat) => void,
): AsyncGenerator<RecordBatch> {
  const parser = new XmlFeedParser((root) => {
    const format = formatOfRoot(root);
    onFormat(format.name);
    return format;
  });
  /** Unknown until the first offer: the head is cut at every tag, so that offer is a piece too. */
  let endTag: Buffer | undefined;

  function endOfPiece(bytes: Buffer, from: number): number {
    if (!endTag && parser.format) {
      const nextTag = /^\s*<(\w+)[\s>]/.exec(bytes.toString('latin1', from, from + LOOK_AHEAD));
      if (nextTag?.[1] === parser.format.item) endTag = Buffer.from(`</${nextTag[1]}>`);
    }
    const mark = endTag ?? '>';
    const at = bytes.indexOf(mark, from);
    return at < 0 ? -1 : at + mark.length;
  }

  function readPiece(piece: Buffer): RecordBatch {
    const fingerprint = endTag && parser.isBetweenOffers ? fingerprints.of(piece) : null;
    if (fingerprint === null || !fingerprints.isKnown(fingerprint)) {
      return parser.write(decode(piece), fingerprint);
    }
    parser.skip(piece);
    return [{ unchanged: fingerprint }];
  }

  let heldBack: Buffer = Buffer.alloc(0);
  for await (const chunk of chunks) {
    const bytes = Buffer.concat([heldBack, chunk]);
    const batches: RecordBatch[] = [];
    let from = 0;
    for (let end; (end = endOfPiece(bytes, from)) >= 0; from = end) {
      batches.push(readPiece(bytes.subarray(from, end)));
    }
    if (bytes.length - from > MAX_HELD_BACK) {
      batches.push(parser.write(decode(bytes.subarray(from)), null));
      from = bytes.length;
    }
    heldBack = bytes.subarray(from);
    yield batches.flat();
  }
  const last = parser.write(decode(heldBack) + decode(), null);
  parser.end();
  yield last;
}
