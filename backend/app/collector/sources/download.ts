import { createWriteStream, existsSync } from 'node:fs';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { setTimeout as sleep } from 'node:timers/promises';
import { createGunzip } from 'node:zlib';
import { OperatorError } from '../../core/operator-error.ts';
import type { FetchSettings } from './fetch-settings.ts';
import { headerOf, PassingFailure, requestFeed, type Answer } from './request.ts';

const MAX_RETRY_AFTER_MS = 300_000;

/** What is kept beside a complete download, to ask next time whether it has changed. */
export interface Receipt {
  askedUrl: string;
  answeredUrl: string;
  conditions: Record<string, string>;
  linkHeader?: string;
}

const CAUSES: Record<string, string> = {
  UND_ERR_HEADERS_TIMEOUT: 'timed out before it answered',
  UND_ERR_BODY_TIMEOUT: 'timed out in the middle of its answer',
  UND_ERR_SOCKET: 'was cut off',
  UND_ERR_RES_CONTENT_LENGTH_MISMATCH: 'was cut off',
  Z_BUF_ERROR: 'was cut off',
};

/** A link without its query and password, which may be secret. */
export function nameOfLink({ origin, pathname }: URL): string {
  return origin + pathname;
}

async function saveBody(answer: Answer, path: string, maxBytes: number): Promise<void> {
  const tooLarge = new OperatorError('is over the download limit (maxDownloadMb)');
  await pipeline(
    answer.body,
    headerOf(answer, 'content-encoding') === 'gzip' ? createGunzip() : new PassThrough(),
    async function* (chunks: AsyncIterable<Buffer>) {
      if (Number(headerOf(answer, 'content-length')) > maxBytes) throw tooLarge;
      let bytes = 0;
      for await (const chunk of chunks) {
        if ((bytes += chunk.length) > maxBytes) throw tooLarge;
        yield chunk;
      }
    },
    createWriteStream(path, { flush: true }),
  );
}

async function downloadOnce(
  url: URL,
  path: string,
  settings: FetchSettings,
  maxBytes: number,
): Promise<Receipt> {
  const receiptPath = `${path}.json`;
  const keptText =
    existsSync(path) && existsSync(receiptPath) && (await readFile(receiptPath, 'utf8'));
  const last = keptText ? (JSON.parse(keptText) as Receipt) : null;
  const kept = last?.askedUrl === url.href ? last : null;
  const answer = await requestFeed(url, settings, kept?.conditions ?? {});
  if (kept && answer.statusCode === 304) return kept;

  // Without its receipt, a half-written file is never taken for the source's stock.
  await rm(receiptPath, { force: true });
  await saveBody(answer, path, maxBytes);
  const [tag, modified] = [headerOf(answer, 'etag'), headerOf(answer, 'last-modified')];
  const receipt = {
    askedUrl: url.href,
    answeredUrl: answer.url.href,
    conditions: {
      ...(tag && { 'if-none-match': tag }),
      ...(modified && { 'if-modified-since': modified }),
    },
    linkHeader: headerOf(answer, 'link'),
  };
  await writeFile(receiptPath, JSON.stringify(receipt), { mode: 0o600 });
  return receipt;
}

/** Brings the whole of `url` to `path`, trying again after failures that may pass. */
export async function download(
  url: URL,
  path: string,
  settings: FetchSettings,
  maxBytes: number,
): Promise<Receipt> {
  for (let attempt = 1; ; attempt++) {
    try {
      return await downloadOnce(url, path, settings, maxBytes);
    } catch (error) {
      const { code = '', message } = error as NodeJS.ErrnoException;
      if (code === 'ENOSPC') throw error;
      const failure = `${nameOfLink(url)} ${CAUSES[code] ?? (code ? `failed: ${message || code}` : message)}`;
      if (error instanceof OperatorError) throw new OperatorError(failure);
      if (attempt >= settings.attempts)
        throw new OperatorError(`${failure} (attempts: ${attempt})`);
      const askedMs = error instanceof PassingFailure ? error.retryAfterMs : 0;
      if (askedMs > MAX_RETRY_AFTER_MS) {
        throw new OperatorError(
          `${failure} and asks for a wait of ${Math.round(askedMs / 60_000)} minutes`,
        );
      }
      await sleep(Math.max(askedMs, settings.backOffSeconds * 1000 * 2 ** (attempt - 1)));
    }
  }
}
