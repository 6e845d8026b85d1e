import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { rm } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../core/operator-error.ts';
import type { DownloadCache, Receipt } from './download-cache.ts';
import type { FetchSettings } from './fetch-settings.ts';
import { linkError, type Link } from './link.ts';
import { charsetOf, headerOf, requestFeed, RetryableError, type Answer } from './request.ts';
import { FetchRefused } from './snapshot.ts';

/** A longer wait is left to the scheduler. */
const MAX_WAIT_MS = 5 * 60_000;

export interface SizeLimit {
  bytes: number;
  /** Follows the link's name in the error. */
  complaint: string;
}

export interface Download extends Receipt {
  path: string;
  /** Where the redirects led. */
  answeredUrl: URL;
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

const isPacked = (answer: Answer) => headerOf(answer, 'content-encoding') === 'gzip';

/** The headers with which to ask next time whether it has changed. */
export function conditionsOf(answer: Answer): Record<string, string> {
  const [tag, modified] = [headerOf(answer, 'etag'), headerOf(answer, 'last-modified')];
  return {
    ...(tag && { 'if-none-match': tag }),
    ...(modified && { 'if-modified-since': modified }),
  };
}

function receiptFor(answer: Answer): Receipt {
  const isFramed = headerOf(answer, 'content-length') ?? headerOf(answer, 'transfer-encoding');
  return {
    conditions: conditionsOf(answer),
    linkHeader: headerOf(answer, 'link'),
    totalHeader: headerOf(answer, 'x-total-count'),
    charset: charsetOf(answer),
    mayBeCutOff: !isFramed && !isPacked(answer),
  };
}

export async function saveBody(answer: Answer, path: string, limit: SizeLimit, flush = false) {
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
  const file = createWriteStream(path, { flush, mode: 0o600 });
  try {
    // Or an early failure would delete the file before it is made.
    await once(file, 'open');
    await pipeline(
      answer.body,
      isPacked(answer) ? createGunzip() : new PassThrough(),
      limited,
      file,
    );
  } catch (error) {
    await rm(path, { force: true });
    throw error;
  }
}

/** Tries `attempt` again after failures that may pass. Its error names the link and the cause. */
export async function withRetries<Result>(
  link: Link,
  { attempts, backOffSeconds }: FetchSettings,
  attempt: () => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt();
    } catch (error) {
      const { code = '', message } = error as NodeJS.ErrnoException;
      if (code === 'ENOSPC' || error instanceof FetchRefused) throw error;
      const cause = CAUSES[code] ?? (code ? `failed: ${message || code}` : message);
      if (error instanceof OperatorError) throw linkError(link, cause);
      const askedMs = error instanceof RetryableError ? error.retryAfterMs : 0;
      if (askedMs > MAX_WAIT_MS) {
        throw new FetchRefused(
          `${link.name} ${cause} and asks for a wait of ${Math.ceil(askedMs / 60_000)} minutes`,
          { retryAt: Date.now() + askedMs },
        );
      }
      if (tries >= attempts) throw linkError(link, `${cause} (attempts: ${tries})`);
      await sleep(Math.max(askedMs, backOffSeconds * 1000 * 2 ** (tries - 1)));
    }
  }
}

/** Brings the whole of a link into the cache, unless the copy there is still good. */
export function download(
  link: Link,
  cache: DownloadCache,
  settings: FetchSettings,
  limit: SizeLimit,
): Promise<Download> {
  const path = cache.pathOf(link.url);
  return withRetries(link, settings, async () => {
    const kept = await cache.receiptOf(path);
    const answer = await requestFeed(link.url, settings, kept?.conditions ?? {});
    let receipt = receiptFor(answer);
    if (kept && answer.statusCode === 304) {
      // The body is as it was, but there may now be a page after it.
      const { linkHeader = kept.linkHeader, totalHeader = kept.totalHeader } = receipt;
      receipt = { ...kept, linkHeader, totalHeader };
    } else {
      await cache.forget(path);
      await saveBody(answer, path, limit, Object.keys(receipt.conditions).length > 0);
    }
    cache.add(path, receipt);
    return { ...receipt, path, answeredUrl: answer.url };
  });
}
