import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../../core/operator-error.ts';
import type { FeedInput } from '../formats/index.ts';
import { DownloadCache } from './download-cache.ts';
import { download } from './download.ts';
import { fetchSettingsSchema, type FetchSettings } from './fetch-settings.ts';
import { isLink, parseLink, type Link } from './link.ts';
import { PAGE_LIMIT, Pager } from './paging.ts';
import type { Fetcher, Snapshot } from './snapshot.ts';

const CHUNK_BYTES = 1 << 20;

/** A file's path, or a link. */
export type FeedLocation = string | Link;

export async function fileInput(path: string, name = path): Promise<FeedInput & { size: number }> {
  const file = await stat(path).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new OperatorError(code === 'ENOENT' ? `${name}: no such file` : message);
  });
  // Whole chunks for each small page would keep the garbage collector busy. A pipe has no size.
  const highWaterMark = Math.min(file.size || CHUNK_BYTES, CHUNK_BYTES);
  return { name, size: file.size, open: () => createReadStream(path, { highWaterMark }) };
}

/** A file, or each file in a folder. A browser saves a page's pictures in a folder beside it. */
async function pathInputs(path: string): Promise<FeedInput[]> {
  const entries = await readdir(path, { withFileTypes: true }).catch(() => null);
  if (!entries) return [await fileInput(path)];
  const files = entries.filter((entry) => !entry.isDirectory() && !entry.name.startsWith('.'));
  if (files.length === 0) throw new OperatorError(`${path} is a folder with no files in it`);
  const inputs: FeedInput[] = [];
  for (const name of files.map((file) => file.name).sort()) {
    inputs.push({ ...(await fileInput(join(path, name))), isInFolder: true });
  }
  return inputs;
}

/** An input for each of a link's pages. */
async function downloadPages(first: Link, cache: DownloadCache, settings: FetchSettings) {
  const { paging, maxDownloadMb } = settings;
  const pager = new Pager(first, paging);
  const allowance = {
    bytes: maxDownloadMb * 2 ** 20,
    complaint: `is over the download limit of ${maxDownloadMb} MB (maxDownloadMb)`,
  };
  const inputs: FeedInput[] = [];
  for (let url: URL | null = first.url; url;) {
    const name = first.name + (inputs.length > 0 ? ` (page ${inputs.length + 1})` : '');
    const limit = paging && PAGE_LIMIT.bytes < allowance.bytes ? PAGE_LIMIT : allowance;
    const page = await download({ url, name }, cache, settings, limit);
    const input = await fileInput(page.path, name);
    inputs.push({ ...input, encoding: page.charset, mayBeCutOff: page.mayBeCutOff });
    allowance.bytes -= input.size;
    url = await pager.after(url, page, input.size);
  }
  return { inputs, statedTotal: pager.statedTotal };
}

/** The kind of source whose files and links are together its whole stock. */
export function feedFetcher(locations: FeedLocation[], settings: FetchSettings): Fetcher {
  return async ({ folder }) => {
    const cache = new DownloadCache(folder);
    const inputs: FeedInput[][] = [];
    let statedTotal = 0;
    try {
      for (const location of locations) {
        if (typeof location === 'string') {
          inputs.push(await pathInputs(location));
          continue;
        }
        await mkdir(folder, { recursive: true, mode: 0o700 });
        const pages = await downloadPages(location, cache, settings);
        inputs.push(pages.inputs);
        statedTotal += pages.statedTotal;
      }
    } catch (error) {
      await cache.keepEarlier();
      throw error;
    }
    return {
      inputs: inputs.flat(),
      whole: true,
      statedTotal,
      close: (applied) => (applied ? cache.keepFetched() : cache.keepNone()),
    };
  };
}

/** Files and links as a command line names them. No download is kept. */
export async function fetchOnce(written: string[]): Promise<Snapshot> {
  const locations = written.map((location) => (isLink(location) ? parseLink(location) : location));
  const folder = await mkdtemp(join(tmpdir(), 'kvartal-download-'));
  const close = () => rm(folder, { recursive: true, force: true });
  try {
    const fetch = feedFetcher(locations, fetchSettingsSchema.parse({}));
    return { ...(await fetch({ folder, onProgress: () => undefined })), close };
  } catch (error) {
    await close();
    throw error;
  }
}

export async function* feedInputs(locations: string[]): AsyncGenerator<FeedInput> {
  const snapshot = await fetchOnce(locations);
  try {
    yield* snapshot.inputs;
  } finally {
    await snapshot.close?.(false);
  }
}
