import { decodeHTMLStrict } from 'entities/decode';
import { FileFault, MalformedXml } from '../file-faults.ts';
import type { SourceRecord } from '../normalise/raw-offer.ts';
import type { XmlFeedParser } from './xml-parser.ts';

const VERBATIM = String.raw`<!\[CDATA\[[^]*?(?:\]\]>|$)|<!--[^]*?(?:-->|$)`;
const ENTITY = String.raw`&(?:#\d{1,7};|#x[\da-fA-F]{1,6};|\w{1,40};)?`;
/** Characters that XML forbids, even as numbered entities. */
const FORBIDDEN = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

function mendedEntity(entity: string): string {
  const decoded = decodeHTMLStrict(entity);
  if (decoded === entity) return `&amp;${entity.slice(1)}`;
  return [...decoded.replace(FORBIDDEN, ' ')].map((it) => `&#${it.codePointAt(0)};`).join('');
}

/** Escapes what people paste into an offer: a bare `&` or `<`, and HTML in its description. */
function mended(text: string, prose: string): string {
  const marks = new RegExp(
    `${VERBATIM}|</?${prose}(?:\\s[^<>]{0,200})?/?>|<[\\w/?]?|${ENTITY}`,
    'g',
  );
  let isInProse = false;
  return text.replace(FORBIDDEN, ' ').replace(marks, (mark) => {
    if (mark.startsWith('&')) return mendedEntity(mark);
    if (mark.startsWith('<!')) return mark;
    if (!mark.endsWith('>')) return isInProse || mark === '<' ? `&lt;${mark.slice(1)}` : mark;
    isInProse = !mark.startsWith('</') && !mark.endsWith('/>');
    return mark;
  });
}

/**
 * Parses text that begins between offers and ends on an offer's end tag. If it is malformed, it is
 * mended and parsed again, and if that fails too, its offer alone is rejected. An offer whose id
 * cannot be told fails the file, since going on would end that offer by mistake.
 */
export function parseOrMend(
  parser: XmlFeedParser,
  text: string,
  fingerprint: number,
): SourceRecord[] {
  const start = parser.checkpoint();
  try {
    const records = parser.write(text, fingerprint);
    // A bare & raises no error until the next semicolon, which may be many offers away.
    if (parser.isBetweenOffers) return records;
  } catch (error) {
    if (!(error instanceof FileFault)) throw error;
  }
  const { item = '', prose = '' } = parser.format ?? {};
  parser.restartFrom(start);
  try {
    return parser.write(mended(text, prose), fingerprint);
  } catch (error) {
    const isOneOffer =
      text.trimStart().startsWith(`<${item}`) &&
      text.split(new RegExp(`<${item}[\\s>]`)).length === 2;
    const begun = error instanceof MalformedXml && isOneOffer ? parser.lastBegun() : null;
    if (!begun?.raw.id) throw error;
    parser.restartFrom({ ...start, line: start.line + text.split('\n').length - 1 });
    return [{ ...begun, flaw: (error as Error).message }];
  }
}
