import { detached } from '../../core/memo.ts';
import type { ValueContext } from './context.ts';
import { MAX_LIST_LENGTH, MAX_URL_LENGTH } from './limits.ts';
import { plainLine, webUrl } from './plain-text.ts';
import { LIST_SEPARATOR } from './raw-offer.ts';

const LOCAL_PHOTO = /^\/demo\/[!-~]{1,200}$/;
/** A link may hold commas and spaces itself, so only the start of the next one ends it. */
const BETWEEN_LINKS = /\||[\s,;'"[](?=(?:https?:)?\/\/)/i;
const PUNCTUATION = ' \t\r\n,;\'"[]';

function readList(written: string[], readItem: (item: string) => string | null): string[] {
  const items: string[] = [];
  for (const text of written) {
    const item = readItem(text.trim());
    if (item && !items.includes(item) && items.push(item) === MAX_LIST_LENGTH) break;
  }
  return items;
}

export function readStations(text: string | undefined): string[] {
  const names = text?.split(LIST_SEPARATOR) ?? [];
  return readList(names, (name) => plainLine(name.replace(/^(?:м\.|метро )/i, '')));
}

function withoutLastPunctuation(text: string): string {
  let end = text.length;
  while (end > 0 && PUNCTUATION.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(0, end);
}

/** The links in a cell, joined by anything or written as a program prints a list. */
export function readPhotos(
  text: string | undefined,
  keepLocal: boolean | undefined,
  context: ValueContext,
): string[] {
  return readList(text?.split(BETWEEN_LINKS) ?? [], (item) => {
    const link = withoutLastPunctuation(item);
    if (!link) return null;
    if (keepLocal && LOCAL_PHOTO.test(link)) return detached(link);
    return (
      webUrl(link.startsWith('//') ? `https:${link}` : link) ??
      context.drop('photos', link, `is not an http link of up to ${MAX_URL_LENGTH} characters`)
    );
  });
}
