import { readFile, stat } from 'node:fs/promises';
import LinkHeader from 'http-link-header';
import { OperatorError } from '../../core/operator-error.ts';
import { nameOfLink, type Receipt } from './download.ts';
import type { Paging } from './fetch-settings.ts';

/** A page is parsed whole, to find the next one. */
const MAX_PAGE_MB = 64;

async function valueInPage(page: URL, path: string, keys: string): Promise<unknown> {
  if ((await stat(path)).size > MAX_PAGE_MB * 2 ** 20) {
    throw new OperatorError(`${nameOfLink(page)} sent a page over ${MAX_PAGE_MB} MB`);
  }
  const json: unknown = JSON.parse(await readFile(path, 'utf8'));
  return keys
    .split('.')
    .filter(Boolean)
    .reduce((value, key) => (value as Record<string, unknown> | null)?.[key], json);
}

function withParameter(page: URL, name: string, value: string | number): URL {
  const next = new URL(page);
  next.searchParams.set(name, String(value));
  return next;
}

/** The page after the one saved at `path`; null after the last. */
export async function nextPage(
  receipt: Receipt,
  path: string,
  paging?: Paging,
): Promise<URL | null> {
  const page = new URL(receipt.askedUrl);
  if (!paging) {
    const [link] = LinkHeader.parse(receipt.linkHeader ?? '').rel('next');
    return link ? new URL(link.uri, receipt.answeredUrl) : null;
  }
  if ('records' in paging) {
    const records = await valueInPage(page, path, paging.records);
    if (!Array.isArray(records))
      throw new OperatorError(`${nameOfLink(page)} has no list at "${paging.records}"`);
    const number = Number(page.searchParams.get(paging.parameter) ?? 1);
    return records.length > 0 ? withParameter(page, paging.parameter, number + 1) : null;
  }
  const next = await valueInPage(page, path, paging.next);
  if (!next) return null;
  if (typeof next !== 'string' && typeof next !== 'number') {
    throw new OperatorError(
      `${nameOfLink(page)} has neither a link nor a token at "${paging.next}"`,
    );
  }
  return paging.parameter
    ? withParameter(page, paging.parameter, next)
    : new URL(String(next), receipt.answeredUrl);
}
