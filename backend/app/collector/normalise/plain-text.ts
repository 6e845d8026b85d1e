import { decodeHTMLStrict } from 'entities/decode';
import { detached } from '../../core/memo.ts';
import { MAX_FEED_DESCRIPTION_LENGTH, MAX_NAME_LENGTH, MAX_URL_LENGTH } from './limits.ts';

/** Feeds escape their markup twice at most. */
const MAX_ESCAPING_DEPTH = 4;

const HIDDEN_MARKUP = /<(?:script|style)\b[^<>]*>[^<]*|<![^<>]*>/gi;
const LINE_MARKUP = /<(?:br|li|\/?(?:p|div|ul|ol|h[1-6]|tr))\b[^<>]*>/gi;
const OTHER_MARKUP = /<\/?[a-z][^<>]*>/gi;

/** Control characters and halves of surrogate pairs, which PostgreSQL and terminals do not take. */
const UNPRINTABLE = /[^\P{Cc}\s]|\p{Cs}/gu;
/** Anything but common printable characters, or a second space. Most text has neither. */
const UNTIDY = /[^ -~¡-ӿ‐-‧₽№]| {2}/;
const UNTIDY_LINES = /[^\n -~¡-ӿ‐-‧₽№]| [ \n]|\n(?: |\n\n)/;

function bounded(text: string, maxLength: number): string {
  return detached(text.slice(0, maxLength).replace(UNPRINTABLE, '').trim());
}

/** One line of printable text, cut to length. */
export function plainLine(text: string | undefined, maxLength = MAX_NAME_LENGTH): string | null {
  if (!text) return null;
  if (text.length <= maxLength && !UNTIDY.test(text)) return detached(text.trim()) || null;
  return bounded(text.replace(UNPRINTABLE, '').replace(/\s+/g, ' ').trim(), maxLength) || null;
}

function withoutMarkup(html: string): string {
  let text = html;
  for (let depth = 0; text.includes('<') || text.includes('&'); depth += 1) {
    if (depth > MAX_ESCAPING_DEPTH) return text.replace(/[<&]/g, ' ');
    // Dropping a control character later could join the halves of a tag.
    const decoded = text.includes('&') ? decodeHTMLStrict(text) : text;
    const stripped = (UNTIDY_LINES.test(decoded) ? decoded.replace(UNPRINTABLE, '') : decoded)
      .replace(HIDDEN_MARKUP, '')
      .replace(LINE_MARKUP, '\n')
      .replace(OTHER_MARKUP, '');
    if (stripped === text) break;
    text = stripped;
  }
  return text;
}

/** A name or an address. Scrapers leave entities in them, as in ГК &quot;А101&quot;. */
export function plainName(text: string | undefined, maxLength?: number): string | null {
  return plainLine(text?.includes('&') ? withoutMarkup(text) : text, maxLength);
}

/** Tags go and line breaks stay. */
export function plainDescription(html: string | undefined): string {
  if (!html) return '';
  const text = withoutMarkup(html).trim();
  if (text.length <= MAX_FEED_DESCRIPTION_LENGTH && !UNTIDY_LINES.test(text)) return detached(text);
  const lines = text
    .split(/\r\n?|\n/)
    .map((line) => plainLine(line, MAX_FEED_DESCRIPTION_LENGTH) ?? '');
  const joined = lines.filter((line, index) => line || lines[index - 1]).join('\n');
  return joined.length > MAX_FEED_DESCRIPTION_LENGTH
    ? bounded(joined, MAX_FEED_DESCRIPTION_LENGTH)
    : joined.trim();
}

export function webUrl(text: string | undefined): string | null {
  if (!text || text.length > MAX_URL_LENGTH || !/^https?:\/\/[^\s/?#]/i.test(text)) return null;
  if (!/[^!-~]/.test(text)) return detached(text);
  const url = plainLine(text, MAX_URL_LENGTH)?.replaceAll(' ', '%20');
  return url && url.length <= MAX_URL_LENGTH ? url : null;
}
