import { FileFault, quoted } from '../reading/faults.ts';
import type { FeedFormat } from '../reading/options.ts';
import type { Fingerprints, RecordBatch } from '../reading/raw-offer.ts';
import { avito } from './avito.ts';
import { cian } from './cian.ts';
import { XmlFeedParser } from './xml-parser.ts';
import type { XmlFormat } from './xml-record.ts';
import { yrl } from './yrl.ts';

const XML_FORMATS = [yrl, cian, avito];

/** Text held back while looking for an offer's end tag, which a feed may spell with spaces. */
const MAX_HELD_BACK = 128 * 1024;

function formatOfRoot(root: string): XmlFormat {
  const format = XML_FORMATS.find((known) => known.root === root);
  if (format) return format;
  const roots = XML_FORMATS.map((known) => `<${known.root}>`).join(', ');
  throw new FileFault(`its root element ${quoted(root)} is none of ${roots}`);
}

/**
 * Most of a daily feed is yesterday's, and parsing is the main cost of a run. So the text is cut
 * at each offer's end tag, and a piece with a known fingerprint is not parsed. That is sound because
 * a piece gets a fingerprint only when the parser has found it to be exactly one whole offer.
 */
export async function* readXml(
  texts: AsyncIterable<string>,
  fingerprints: Fingerprints,
  onFormat: (format: FeedFormat) => void,
): AsyncGenerator<RecordBatch> {
  const parser = new XmlFeedParser((root) => {
    const format = formatOfRoot(root);
    onFormat(format.name);
    return format;
  });
  let hasPassedHead = false;

  /** The head is cut at every tag, so that the first offer is a piece of its own too. */
  function endOfPiece(text: string, from: number): number {
    const item = parser.format?.item;
    hasPassedHead ||= !!item && new RegExp(`^\\s*<${item}[\\s>]`).test(text.slice(from));
    const endTag = hasPassedHead ? `</${item}>` : '>';
    const at = text.indexOf(endTag, from);
    return at < 0 ? -1 : at + endTag.length;
  }

  function readPiece(piece: string): RecordBatch {
    const fingerprint = hasPassedHead && parser.isBetweenOffers ? fingerprints.of(piece) : null;
    if (fingerprint === null || !fingerprints.isKnown(fingerprint)) {
      return parser.write(piece, fingerprint);
    }
    parser.skip(piece);
    return [{ unchanged: fingerprint }];
  }

  let heldBack: string | undefined;
  for await (const chunk of texts) {
    // Exporters print blank lines before the declaration, which XML forbids.
    const text = heldBack === undefined ? chunk.trimStart() : heldBack + chunk;
    const batches: RecordBatch[] = [];
    let from = 0;
    for (let end; (end = endOfPiece(text, from)) >= 0; from = end) {
      batches.push(readPiece(text.slice(from, end)));
    }
    heldBack = text.slice(from);
    if (heldBack.length > MAX_HELD_BACK) {
      batches.push(parser.write(heldBack, null));
      heldBack = '';
    }
    yield batches.flat();
  }
  const last = parser.write(heldBack ?? '', null);
  parser.end();
  yield last;
}
