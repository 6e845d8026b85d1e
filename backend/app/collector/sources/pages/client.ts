// Every request of a walk goes through here, so that none can break the site's rules or the pace.
import { createReadStream } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { DAY_MS } from '@kvartal/shared';
import robotsParser from 'robots-parser';
import { OperatorError } from '../../../core/operator-error.ts';
import { VERSION } from '../../../core/version.ts';
import { FileFault } from '../../file-faults.ts';
import { openContent } from '../../formats/content.ts';
import { declaredEncoding } from '../../formats/decoding.ts';
import { isHtml, loadPage } from '../../formats/pages.ts';
import { isBlockPage, isChallenge } from '../../portals/blocks.ts';
import { linkTo, MAX_PAGE_MB, type Page } from '../../portals/page.ts';
import { conditionsOf, saveBody, withRetries } from '../download.ts';
import type { FetchSettings } from '../fetch-settings.ts';
import { parseLink } from '../link.ts';
import { asLink } from '../redirects.ts';
import {
  charsetOf,
  getOneHop,
  headerOf,
  MAX_REDIRECTS,
  RetryableError,
  retryAfterMs,
} from '../request.ts';
import { FetchRefused } from '../snapshot.ts';
import { Pace } from './pace.ts';
import type { PagesSettings } from './settings.ts';

const ROBOT = 'Kvartal';
const MAX_CRAWL_DELAY_SECONDS = 300;
/** As much of robots.txt as RFC 9309 has a crawler read. */
const MAX_ROBOTS_LENGTH = 512 * 1024;
const REDIRECTS = [301, 302, 303, 307, 308];
/** Avito's firewall answers 439. */
const REFUSALS = [401, 403, 439, 451];

type Conditions = Record<string, string>;

/** The body of a `saved` answer is at the client's `path` until its next request. */
export type Fetched =
  | { outcome: 'saved'; url: URL; charset: string | undefined; conditions: Conditions }
  | { outcome: 'unchanged' }
  | { outcome: 'gone' | 'barred' | 'failed'; problem: string; status?: number };

type Hop = Fetched | { outcome: 'moved'; to: URL };

export const nameOf = (url: URL) => parseLink(url.href).name;

export function blockAt(url: URL, sign: string): FetchRefused {
  const message = `${nameOf(url)} ${sign}. The site is blocking the collector, so it stopped`;
  return new FetchRefused(message, { blocked: true });
}

export class PoliteClient {
  private readonly pace: Pace;
  /** These are sent the source's headers, which may be secret. */
  private readonly ownOrigins: string[];
  private readonly origins: string[];
  private readonly headers: Conditions;
  private readonly robots = new Map<
    string,
    { rules: ReturnType<typeof robotsParser>; at: number }
  >();

  constructor(
    { start, sitemaps, origins, contact, secondsBetweenRequests }: PagesSettings,
    private readonly settings: FetchSettings,
    readonly path: string,
  ) {
    const originsOf = (links: string[]) => links.map((link) => new URL(link).origin);
    this.ownOrigins = originsOf([...start, ...sitemaps]);
    this.origins = [...this.ownOrigins, ...originsOf(origins), ...settings.mayRedirectTo];
    this.pace = new Pace(secondsBetweenRequests);
    const userAgent = `${ROBOT}/${VERSION}${contact ? ` (+${contact})` : ''}`;
    this.headers = { 'user-agent': userAgent, 'accept-encoding': 'gzip' };
  }

  /** Throws FetchRefused at a block. Any other trouble is only this link's. */
  fetch(url: URL, conditions: Conditions = {}, maxMb = MAX_PAGE_MB): Promise<Fetched> {
    return this.follow(url, async (hop) => {
      const rules = await this.rulesOf(hop.origin);
      if (rules.isAllowed(hop.href, ROBOT)) return this.ask(hop, conditions, maxMb);
      return { outcome: 'barred', problem: `${nameOf(hop)} is disallowed by robots.txt` };
    });
  }

  /** The last saved answer. */
  async page(url: URL, charset?: string): Promise<Page> {
    const { head, chunks, close } = await openContent(createReadStream(this.path));
    return loadPage(chunks, declaredEncoding(head, charset), url).finally(close);
  }

  /** For an answer that should not have been a page at all. */
  async stopIfBlockPage(url: URL, charset?: string): Promise<void> {
    const page = await this.page(url, charset).catch((error: unknown) => {
      if (!(error instanceof FileFault)) throw error;
    });
    if (page && isBlockPage(page)) throw blockAt(url, 'is a captcha or a block page');
  }

  private async follow(first: URL, visit: (url: URL) => Promise<Hop>): Promise<Fetched> {
    let url = first;
    for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
      if (!this.origins.includes(url.origin)) {
        return { outcome: 'barred', problem: `${url.origin} is not one of the source's origins` };
      }
      const hop = await visit(url);
      if (hop.outcome !== 'moved') return hop;
      if (isChallenge(hop.to)) throw blockAt(url, 'redirects to a captcha');
      url = hop.to;
    }
    return { outcome: 'failed', problem: `${nameOf(first)} redirects over ${MAX_REDIRECTS} times` };
  }

  /** As RFC 9309 has it: a missing file allows all, one that cannot be had allows nothing. */
  private async rulesOf(origin: string) {
    const known = this.robots.get(origin);
    if (known && Date.now() - known.at < DAY_MS) return known.rules;
    const url = new URL('/robots.txt', origin);
    const file = await this.follow(url, (hop) => this.ask(hop, {}, MAX_PAGE_MB));
    if ('problem' in file && !(file.status && file.status < 500)) {
      throw new FetchRefused(`${file.problem}. Without robots.txt, nothing may be asked for`, {});
    }
    const text = file.outcome === 'saved' ? await readFile(this.path, 'utf8') : '';
    if (isHtml(text)) await this.stopIfBlockPage(url);
    const rules = robotsParser(url.href, text.slice(0, MAX_ROBOTS_LENGTH));
    if ((rules.getCrawlDelay(ROBOT) ?? 0) > MAX_CRAWL_DELAY_SECONDS) {
      const delay = `a Crawl-delay of over ${MAX_CRAWL_DELAY_SECONDS} seconds`;
      throw new FetchRefused(`${url.href} asks for ${delay}, at which no walk would end`, {});
    }
    this.robots.set(origin, { rules, at: Date.now() });
    return rules;
  }

  private async ask(url: URL, conditions: Conditions, maxMb: number): Promise<Hop> {
    const crawlDelay = this.robots.get(url.origin)?.rules.getCrawlDelay(ROBOT) ?? 0;
    const last = { status: 0 };
    try {
      return await withRetries(parseLink(url.href), this.settings, () =>
        this.pace.inTurn(crawlDelay, () => this.askOnce(url, conditions, maxMb, last)),
      );
    } catch (error) {
      if (error instanceof FetchRefused || !(error instanceof OperatorError)) throw error;
      if (last.status === 429) throw blockAt(url, 'keeps answering 429');
      return { outcome: 'failed', problem: error.message };
    }
  }

  private async askOnce(url: URL, conditions: Conditions, maxMb: number, last: { status: number }) {
    const answer = await getOneHop(url, this.settings, {
      ...(this.ownOrigins.includes(url.origin) && this.settings.headers),
      ...this.headers,
      ...conditions,
    });
    const status = (last.status = answer.statusCode);
    const charset = charsetOf(answer);
    const isPassing = status === 408 || status === 429 || status >= 500;
    if (status === 200 || isPassing) {
      const limit = { bytes: maxMb * 2 ** 20, complaint: `is over ${maxMb} MB` };
      await saveBody(answer, this.path, limit);
    } else await answer.body.dump();

    if (status === 200) {
      return { outcome: 'saved', url, charset, conditions: conditionsOf(answer) } as const;
    }
    if (REFUSALS.includes(status)) throw blockAt(url, `answered ${status}`);
    if (isPassing) {
      // A captcha may come with such a status, and asking again would be working round it.
      await this.stopIfBlockPage(url, charset);
      throw new RetryableError(`answered ${status}`, retryAfterMs(answer));
    }
    const to = linkTo(asLink(headerOf(answer, 'location') ?? ''), url);
    if (to && REDIRECTS.includes(status)) return { outcome: 'moved', to } as const;
    if (status === 304 && Object.keys(conditions).length > 0)
      return { outcome: 'unchanged' } as const;
    const outcome = status === 404 || status === 410 ? 'gone' : 'failed';
    return { outcome, status, problem: `${nameOf(url)} answered ${status}` } as const;
  }
}
