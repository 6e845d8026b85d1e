import { once } from 'node:events';
import { createWriteStream, existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../core/operator-error.ts';
import type { FetchSettings } from './fetch-settings.ts';
import { headerOf, RetryableError, requestFeed, type Answer } from './request.ts';

const MAX_RETRY_AFTER_MINUTES = 5;

/** What is kept beside a complete download, to ask next time whether it has changed. */
export interface Receipt {
  askedUrl: string;
  answeredUrl: string;
  conditions: Record<string, string>;
  linkHeader?: string;
}

export interface SizeLimit {
  bytes: number;
  /** Follows the link's name in the error. */
  complaint: string;
}

/** By an error's code. */
const CAUSES: Record<string, string> = {
  UND_ERR_HEADERS_TIMEOUT: 'timed out before it answered',
  UND_ERR_BODY_TIMEOUT: 'timed out in the middle of its answer',
  UND_ERR_SOCKET: 'was cut off',
  UND_ERR_RES_CONTENT_LENGTH_MISMATCH: 'was cut off',
  Z_BUF_ERROR: 'was cut off',
  [DOMException.TIMEOUT_ERR]: 'took over an hour to download',
};

/** A link without its query and password, which may be secret. */
export function nameOfLink({ origin, pathname }: URL): string {
  return origin + pathname;
}

export function linkError(url: URL, problem: string): OperatorError {
  return new OperatorError(`${nameOfLink(url)} ${problem}`);
}

export const receiptPathOf = (path: string) => `${path}.json`;

/** With neither an ETag nor a date, the next run has to download it again. */
export const isWorthKeeping = ({ conditions }: Receipt) => Object.keys(conditions).length > 0;

async function keptReceipt(url: URL, path: string): Promise<Receipt | null> {
  const receiptPath = receiptPathOf(path);
  // A power cut can leave the receipt empty.
  const text = existsSync(path) && existsSync(receiptPath) && (await readFile(receiptPath, 'utf8'));
  const receipt = text ? (JSON.parse(text) as Receipt) : null;
  return receipt?.askedUrl === url.href ? receipt : null;
}

function receiptFor(url: URL, answer: Answer): Receipt {
  const [tag, modified] = [headerOf(answer, 'etag'), headerOf(answer, 'last-modified')];
  return {
    askedUrl: url.href,
    answeredUrl: answer.url.href,
    conditions: {
      ...(tag && { 'if-none-match': tag }),
      ...(modified && { 'if-modified-since': modified }),
    },
    linkHeader: headerOf(answer, 'link'),
  };
}

async function saveBody(answer: Answer, path: string, limit: SizeLimit, flush: boolean) {
  function check(bytes: number): void {
    if (bytes > limit.bytes) throw new OperatorError(limit.complaint);
  }
  async function* limited(chunks: AsyncIterable<Buffer>) {
    check(Number(headerOf(answer, 'content-length')));
    let received = 0;
    for await (const chunk of chunks) {
      check((received += chunk.length));
      yield chunk;
    }
  }
  const isPacked = headerOf(answer, 'content-encoding') === 'gzip';
  const file = createWriteStream(path, { flush });
  try {
    // Or an early failure would delete the file before it is made.
    await once(file, 'open');
    await pipeline(answer.body, isPacked ? createGunzip() : new PassThrough(), limited, file);
  } catch (error) {
    await rm(path, { force: true });
    throw error;
  }
}

async function downloadOnce(
  url: URL,
  path: string,
  settings: FetchSettings,
  limit: SizeLimit,
): Promise<Receipt> {
  const kept = await keptReceipt(url, path);
  const answer = await requestFeed(url, settings, kept?.conditions ?? {});
  if (kept && answer.statusCode === 304) return kept;

  // Without its receipt, a half-written file is never taken for the source's stock.
  await rm(receiptPathOf(path), { force: true });
  const receipt = receiptFor(url, answer);
  const keeps = isWorthKeeping(receipt);
  await saveBody(answer, path, limit, keeps);
  if (keeps) await writeFile(receiptPathOf(path), JSON.stringify(receipt), { mode: 0o600 });
  return receipt;
}

/** Brings the whole of `url` to `path`, trying again after failures that may pass. */
export async function download(
  url: URL,
  path: string,
  settings: FetchSettings,
  limit: SizeLimit,
): Promise<Receipt> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await downloadOnce(url, path, settings, limit);
    } catch (error) {
      const { code = '', message } = error as NodeJS.ErrnoException;
      if (code === 'ENOSPC') throw error;
      const cause = CAUSES[code] ?? (code ? `failed: ${message || code}` : message);
      if (error instanceof OperatorError) throw linkError(url, cause);
      if (attempt >= settings.attempts) throw linkError(url, `${cause} (attempts: ${attempt})`);
      const askedMs = error instanceof RetryableError ? error.retryAfterMs : 0;
      if (askedMs > MAX_RETRY_AFTER_MINUTES * 60_000) {
        const wait = `a wait of ${Math.ceil(askedMs / 60_000)} minutes`;
        throw linkError(
          url,
          `${cause} and asks for ${wait}, over the limit of ${MAX_RETRY_AFTER_MINUTES}`,
        );
      }
      await sleep(Math.max(askedMs, settings.backOffSeconds * 1000 * 2 ** (attempt - 1)));
    }
  }
}
