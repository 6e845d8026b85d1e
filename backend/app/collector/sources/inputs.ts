import { createReadStream, existsSync } from 'node:fs';
import { mkdir, mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../../core/operator-error.ts';
import type { FeedInput } from '../reading/index.ts';
import { download, isWorthKeeping, nameOfLink, receiptPathOf } from './download.ts';
import { fetchSettingsSchema, type FetchSettings } from './fetch-settings.ts';
import { PAGE_LIMIT, Pager } from './paging.ts';

const CHUNK_BYTES = 1 << 20;

const isLink = (location: string) => /^https?:\/\//i.test(location);

async function fileInput(path: string, name = path): Promise<FeedInput & { size: number }> {
  const file = await stat(path).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new OperatorError(code === 'ENOENT' ? `${name}: no such file` : message);
  });
  if (file.isDirectory()) throw new OperatorError(`${name} is a folder. Name the files in it.`);
  // Whole chunks for each small page would keep the garbage collector busy. A pipe has no size.
  const highWaterMark = Math.min(file.size || CHUNK_BYTES, CHUNK_BYTES);
  return { name, size: file.size, open: () => createReadStream(path, { highWaterMark }) };
}

/** Adds to `kept` the paths that the next run can use. */
async function* pageInputs(
  first: URL,
  pathPrefix: string,
  settings: FetchSettings,
  kept: Set<string>,
): AsyncGenerator<FeedInput> {
  const { paging, maxDownloadMb } = settings;
  const pager = new Pager(first, paging);
  const allowance = {
    bytes: maxDownloadMb * 2 ** 20,
    complaint: `is over the download limit of ${maxDownloadMb} MB (maxDownloadMb)`,
  };
  let url: URL | null = first;
  for (let number = 1; url; number++) {
    const path = `${pathPrefix}-${number}`;
    const limit = paging && PAGE_LIMIT.bytes < allowance.bytes ? PAGE_LIMIT : allowance;
    const receipt = await download(url, path, settings, limit);
    try {
      const input = await fileInput(
        path,
        nameOfLink(url) + (number > 1 ? ` (page ${number})` : ''),
      );
      allowance.bytes -= input.size;
      yield input;
      url = await pager.after(receipt, path);
    } finally {
      if (isWorthKeeping(receipt)) kept.add(path).add(receiptPathOf(path));
      else await rm(path);
    }
  }
}

/** Pages and links that the source no longer has would otherwise stay for ever. */
async function deleteAllBut(kept: Set<string>, folder: string): Promise<void> {
  for (const name of await readdir(folder)) {
    if (!kept.has(join(folder, name))) await rm(join(folder, name));
  }
}

interface Fetching {
  settings?: FetchSettings;
  /** Keeps the downloads, so that the next run can ask whether they have changed. */
  keepIn?: string;
}

/** A source's files and links as inputs; a paged link gives one for each page. */
export async function* feedInputs(
  locations: string[],
  { settings = fetchSettingsSchema.parse({}), keepIn }: Fetching = {},
): AsyncGenerator<FeedInput> {
  const kept = new Set<string>();
  for (const [index, location] of locations.entries()) {
    if (!isLink(location)) {
      yield await fileInput(location);
      continue;
    }
    if (!URL.canParse(location)) throw new OperatorError(`Link ${index + 1} is not a valid URL`);
    const folder = keepIn ?? (await mkdtemp(join(tmpdir(), 'kvartal-download-')));
    try {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      yield* pageInputs(new URL(location), join(folder, String(index + 1)), settings, kept);
    } finally {
      if (!keepIn) await rm(folder, { recursive: true });
    }
  }
  if (keepIn && existsSync(keepIn)) await deleteAllBut(kept, keepIn);
}
