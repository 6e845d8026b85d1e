import { STATUS_CODES } from 'node:http';
import type { Dispatcher } from 'undici';
import { OperatorError } from '../../core/operator-error.ts';
import type { FetchSettings } from './fetch-settings.ts';

const MAX_REDIRECTS = 5;
const MAX_DOWNLOAD_MS = 3_600_000;
const REDIRECTS = [301, 302, 303, 307, 308];

/** A failure that another attempt may not meet. */
export class RetryableError extends Error {
  constructor(
    message: string,
    readonly retryAfterMs = 0,
  ) {
    super(message);
  }
}

export interface Answer extends Dispatcher.ResponseData {
  /** Where the redirects led. */
  url: URL;
}

export function headerOf({ headers }: Dispatcher.ResponseData, name: string): string | undefined {
  const value = headers[name];
  return Array.isArray(value) ? value.join(', ') : value;
}

/** Retry-After is a number of seconds or a date. */
function retryAfterMs(answer: Answer): number {
  const value = headerOf(answer, 'retry-after') ?? '0';
  return (/^\d+$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now()) || 0;
}

function isOwnSite(target: URL, home: URL): boolean {
  return target.origin === home.origin || (!home.port && target.origin === `https://${home.host}`);
}

async function followRedirects(
  home: URL,
  settings: FetchSettings,
  conditions: Record<string, string>,
): Promise<Answer> {
  // Loaded here, so that a run from files does not wait for it.
  const { request } = await import('undici');
  const silenceMs = Math.ceil(settings.timeoutSeconds * 1000);
  let url = home;
  for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
    const answer = await request(url, {
      headers: {
        'user-agent': 'Kvartal',
        'accept-encoding': 'gzip',
        ...conditions,
        // The source's secrets go to the source alone.
        ...(isOwnSite(url, home) && settings.headers),
      },
      headersTimeout: silenceMs,
      bodyTimeout: silenceMs,
      signal: AbortSignal.timeout(MAX_DOWNLOAD_MS),
    });
    const location = headerOf(answer, 'location');
    if (!REDIRECTS.includes(answer.statusCode) || !location) return { ...answer, url };
    await answer.body.dump();
    url = new URL(location, url);
    if (!isOwnSite(url, home) && !settings.mayRedirectTo.includes(url.origin)) {
      throw new OperatorError(
        `redirects to another site, ${url.origin}. Use that address, or list it under mayRedirectTo in the sources file`,
      );
    }
  }
  throw new OperatorError(`redirects more than ${MAX_REDIRECTS} times`);
}

/** One GET, which gives a 200, a 304 if `conditions` allow one, or an error that says why not. */
export async function requestFeed(
  url: URL,
  settings: FetchSettings,
  conditions: Record<string, string>,
): Promise<Answer> {
  const answer = await followRedirects(url, settings, conditions);
  const status = answer.statusCode;
  if (status === 200 || (status === 304 && Object.keys(conditions).length > 0)) return answer;
  await answer.body.dump();
  const message = `answered ${status} ${STATUS_CODES[status] ?? ''}`.trim();
  if (status === 408 || status === 429 || status >= 500)
    throw new RetryableError(message, retryAfterMs(answer));
  throw new OperatorError(message);
}
