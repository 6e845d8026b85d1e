import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import LinkHeader from 'http-link-header';
import { linkError, type Receipt, type SizeLimit } from './download.ts';
import type { Paging } from './fetch-settings.ts';

const MAX_PAGES = 100_000;
const MAX_PAGE_MB = 64;

/** For a page that is parsed whole, to find the next one. */
export const PAGE_LIMIT: SizeLimit = {
  bytes: MAX_PAGE_MB * 2 ** 20,
  complaint: `sent a page over ${MAX_PAGE_MB} MB`,
};

const digestOf = (text: string) => createHash('sha256').update(text).digest('base64');

async function valueInPage(page: URL, path: string, keys: string): Promise<unknown> {
  const text = new TextDecoder().decode(await readFile(path));
  try {
    return keys
      .split('.')
      .filter(Boolean)
      .reduce<unknown>(
        (value, key) => (value as Record<string, unknown> | null)?.[key],
        JSON.parse(text),
      );
  } catch {
    throw linkError(page, 'sent a page that is not plain JSON, which "paging" needs');
  }
}

function withParameter(page: URL, name: string, value: string | number): URL {
  const next = new URL(page);
  next.searchParams.set(name, String(value));
  return next;
}

/** Leads from one page of a link to the next, and stops a link whose pages would never end. */
export class Pager {
  /** As digests, since a link may be long. */
  private readonly visited = new Set<string>();
  private lastRecords = '';

  constructor(
    private readonly first: URL,
    private readonly paging: Paging | undefined,
  ) {}

  /** The page after the one saved at `path`; null after the last. */
  async after(receipt: Receipt, path: string): Promise<URL | null> {
    const { first, visited } = this;
    visited.add(digestOf(receipt.askedUrl));
    const next = await this.find(receipt, path);
    if (!next) return null;
    if (next.origin !== first.origin)
      throw linkError(first, `has a next page on another site, ${next.origin}`);
    if (visited.has(digestOf(next.href))) throw linkError(first, 'has pages that run in a circle');
    if (visited.size >= MAX_PAGES) throw linkError(first, `has over ${MAX_PAGES} pages`);
    return next;
  }

  private async find(receipt: Receipt, path: string): Promise<URL | null> {
    const { paging } = this;
    const page = new URL(receipt.askedUrl);
    if (!paging) {
      const [link] = LinkHeader.parse(receipt.linkHeader ?? '').rel('next');
      return link ? new URL(link.uri, receipt.answeredUrl) : null;
    }
    if ('records' in paging) {
      const records = await valueInPage(page, path, paging.records);
      if (!Array.isArray(records)) throw linkError(page, `has no list at "${paging.records}"`);
      return records.length > 0 ? this.nextByNumber(page, paging.parameter, records) : null;
    }
    const next = await valueInPage(page, path, paging.next);
    if (!next) return null;
    if (typeof next !== 'string' && typeof next !== 'number')
      throw linkError(page, `has neither a link nor a token at "${paging.next}"`);
    return paging.parameter
      ? withParameter(page, paging.parameter, next)
      : new URL(String(next), receipt.answeredUrl);
  }

  private nextByNumber(page: URL, parameter: string, records: unknown[]): URL {
    const number = Number(page.searchParams.get(parameter) ?? 1);
    const digest = digestOf(JSON.stringify(records));
    if (digest === this.lastRecords) {
      throw linkError(page, `sent the same offers for "${parameter}" ${number - 1} and ${number}`);
    }
    this.lastRecords = digest;
    return withParameter(page, parameter, number + 1);
  }
}
