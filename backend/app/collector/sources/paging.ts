import { hash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import LinkHeader from 'http-link-header';
import type { Download, SizeLimit } from './download.ts';
import type { Paging } from './fetch-settings.ts';
import { linkError, type Link } from './link.ts';
import { asLink } from './redirects.ts';

const MAX_PAGES = 100_000;
const MAX_PAGE_MB = 64;
/** Without `paging`, a larger answer is a whole feed, which is not worth parsing twice. */
const MAX_UNANNOUNCED_PAGE_BYTES = 4 * 2 ** 20;
const USUAL_TOTALS = ['', 'meta.', 'pagination.', 'data.'].flatMap((holder) =>
  ['total', 'totalCount', 'total_count'].map((key) => holder + key),
);

/** For a page that is parsed whole, to find the next one. */
export const PAGE_LIMIT: SizeLimit = {
  bytes: MAX_PAGE_MB * 2 ** 20,
  complaint: `sent a page over ${MAX_PAGE_MB} MB`,
};

const digestOf = (text: string) => hash('sha256', text, 'base64');

async function jsonOf({ path, charset }: Download): Promise<unknown> {
  const bytes = await readFile(path);
  try {
    return JSON.parse(new TextDecoder(charset).decode(bytes));
  } catch {
    return undefined;
  }
}

function valueAt(content: unknown, keys: string): unknown {
  return keys
    .split('.')
    .filter(Boolean)
    .reduce((value, key) => (value as Record<string, unknown> | null)?.[key], content);
}

function withParameter(page: URL, name: string, value: string | number): URL {
  const next = new URL(page);
  next.searchParams.set(name, String(value));
  return next;
}

/** Leads from one page of a link to the next, and stops a link whose pages would never end. */
export class Pager {
  /** The most offers that any page has said that the link has. */
  statedTotal = 0;
  /** As digests, since a link may be long. */
  private readonly visited = new Set<string>();
  private lastRecords = '';

  constructor(
    private readonly first: Link,
    private readonly paging: Paging | undefined,
  ) {}

  /** The page after the one that `url` gave; null after the last. */
  async after(url: URL, page: Download, bytes: number): Promise<URL | null> {
    const { first, visited, paging } = this;
    visited.add(digestOf(url.href));
    const content = paging || bytes <= MAX_UNANNOUNCED_PAGE_BYTES ? await jsonOf(page) : undefined;
    if (paging && content === undefined)
      throw linkError(first, 'sent a page that is not plain JSON, which "paging" needs');
    const totals = (paging?.total ? [paging.total] : USUAL_TOTALS).map((at) =>
      valueAt(content, at),
    );
    this.statedTotal = Math.max(
      this.statedTotal,
      ...[page.totalHeader, ...totals].map(Number).filter(Number.isInteger),
    );

    const next = this.find(url, page, content);
    if (!next) return null;
    if (next.origin !== first.url.origin)
      throw linkError(first, `has a next page on another site, ${next.origin}`);
    Object.assign(next, { username: first.url.username, password: first.url.password });
    if (visited.has(digestOf(next.href))) throw linkError(first, 'has pages that run in a circle');
    if (visited.size >= MAX_PAGES) throw linkError(first, `has over ${MAX_PAGES} pages`);
    return next;
  }

  private find(url: URL, page: Download, content: unknown): URL | null {
    const { first, paging } = this;
    if (!paging) {
      const [link] = LinkHeader.parse(asLink(page.linkHeader ?? '')).rel('next');
      return link ? new URL(link.uri, page.answeredUrl) : null;
    }
    if ('records' in paging) {
      const records = valueAt(content, paging.records);
      if (!Array.isArray(records)) throw linkError(first, `has no list at "${paging.records}"`);
      return records.length > 0 ? this.nextByNumber(url, paging.parameter, records) : null;
    }
    const next = valueAt(content, paging.next);
    if (!next) return null;
    if (typeof next !== 'string' && typeof next !== 'number')
      throw linkError(first, `has neither a link nor a token at "${paging.next}"`);
    return paging.parameter
      ? withParameter(url, paging.parameter, next)
      : new URL(String(next), page.answeredUrl);
  }

  private nextByNumber(url: URL, parameter: string, records: unknown[]): URL {
    const number = Number(url.searchParams.get(parameter) ?? 1);
    const digest = digestOf(JSON.stringify(records));
    if (digest === this.lastRecords) {
      const pages = `"${parameter}" ${number - 1} and ${number}`;
      throw linkError(this.first, `sent the same offers for ${pages}`);
    }
    this.lastRecords = digest;
    return withParameter(url, parameter, number + 1);
  }
}
