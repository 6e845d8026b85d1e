import { STATUS_CODES } from 'node:http';
import { unescape } from 'node:querystring';
import { MIMEType } from 'node:util';
import { HOUR_MS } from '@kvartal/shared';
import type { Dispatcher } from 'undici';
import { OperatorError } from '../../core/operator-error.ts';
import type { FetchSettings } from './fetch-settings.ts';
import { eachHop } from './redirects.ts';

export const MAX_REDIRECTS = 5;
const MAX_DOWNLOAD_MS = HOUR_MS;
/** Servers say this when they have been told nothing, and it cannot hold Russian. */
const SERVERS_DEFAULT_CHARSET = /^(iso-8859-1|us-ascii)$/i;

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
export function retryAfterMs(answer: Answer): number {
  const value = headerOf(answer, 'retry-after') ?? '0';
  return (/^\d{1,9}$/.test(value) ? Number(value) * 1000 : Date.parse(value) - Date.now()) || 0;
}

export function charsetOf(answer: Answer): string | undefined {
  try {
    const charset = new MIMEType(headerOf(answer, 'content-type') ?? '').params.get('charset');
    return charset && !SERVERS_DEFAULT_CHARSET.test(charset) ? charset : undefined;
  } catch {
    return undefined;
  }
}

function basicAuthentication({ username, password }: URL): Record<string, string> {
  if (!username && !password) return {};
  const credentials = Buffer.from(`${unescape(username)}:${unescape(password)}`);
  return { authorization: `Basic ${credentials.toString('base64')}` };
}

/** Loaded late, so that a run from files does not wait for it. */
const loadUndici = () => import('undici');

/** A source's requests share their connections. */
const agents = new WeakMap<FetchSettings, Dispatcher>();

function agentFor(settings: FetchSettings, undici: typeof import('undici')): Dispatcher {
  try {
    // Most proxies open a tunnel only for HTTPS.
    const agent = agents.get(settings) ?? new undici.EnvHttpProxyAgent({ proxyTunnel: false });
    agents.set(settings, agent);
    return agent;
  } catch {
    throw new OperatorError('needs HTTPS_PROXY and HTTP_PROXY to be links, as in http://host:3128');
  }
}

function limitsOf({ timeoutSeconds }: FetchSettings) {
  const silenceMs = Math.ceil(timeoutSeconds * 1000);
  const signal = AbortSignal.timeout(MAX_DOWNLOAD_MS);
  return { headersTimeout: silenceMs, bodyTimeout: silenceMs, signal };
}

/** One GET through any proxy, with only these headers. It gives any status, a redirect too. */
export async function getOneHop(
  url: URL,
  settings: FetchSettings,
  headers: Record<string, string>,
): Promise<Answer> {
  const undici = await loadUndici();
  const dispatcher = agentFor(settings, undici);
  return { ...(await undici.request(url, { dispatcher, headers, ...limitsOf(settings) })), url };
}

/** One GET, through any proxy and the allowed redirects. It gives an answer of any status. */
async function get(
  home: URL,
  settings: FetchSettings,
  headers: Record<string, string> = {},
): Promise<Answer> {
  const undici = await loadUndici();
  const hops: URL[] = [];
  const dispatcher = agentFor(settings, undici).compose(
    eachHop({
      home,
      mayRedirectTo: settings.mayRedirectTo,
      headers: { 'user-agent': 'Kvartal', 'accept-encoding': 'gzip', ...headers },
      secrets: { ...basicAuthentication(home), ...settings.headers },
      onHop(url) {
        if (hops.push(url) > MAX_REDIRECTS + 1)
          throw new OperatorError(`redirects more than ${MAX_REDIRECTS} times`);
      },
    }),
    undici.interceptors.redirect({ maxRedirections: MAX_REDIRECTS + 1 }),
  );
  const answer = await undici.request(home, { dispatcher, ...limitsOf(settings) });
  return { ...answer, url: hops.at(-1) ?? home };
}

/** Gives a 200, a 304 if `conditions` allow one, or an error that says why not. */
export async function requestFeed(
  url: URL,
  settings: FetchSettings,
  conditions: Record<string, string>,
): Promise<Answer> {
  const answer = await get(url, settings, conditions);
  const status = answer.statusCode;
  if (status === 200 || (status === 304 && Object.keys(conditions).length > 0)) return answer;
  await answer.body.dump();
  const message = `answered ${status} ${STATUS_CODES[status] ?? ''}`.trim();
  if (status === 408 || status === 429 || status >= 500)
    throw new RetryableError(message, retryAfterMs(answer));
  throw new OperatorError(message);
}
