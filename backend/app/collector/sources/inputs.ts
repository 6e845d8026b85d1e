import { createReadStream } from 'node:fs';
import { mkdir, mkdtemp, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../../core/operator-error.ts';
import type { FeedInput } from '../reading/index.ts';
import { download, nameOfLink } from './download.ts';
import { fetchSettingsSchema, type FetchSettings } from './fetch-settings.ts';
import { nextPage } from './paging.ts';

const CHUNK_BYTES = 1 << 20;
const MAX_PAGES = 100_000;

const isLink = (location: string) => /^https?:\/\//i.test(location);

async function fileInput(path: string, name = path): Promise<FeedInput & { size: number }> {
  const file = await stat(path).catch(({ code, message }: NodeJS.ErrnoException) => {
    throw new OperatorError(code === 'ENOENT' ? `${name}: no such file` : message);
  });
  if (file.isDirectory()) throw new OperatorError(`${name} is a folder. Name the files in it.`);
  return {
    name,
    size: file.size,
    open: () => createReadStream(path, { highWaterMark: CHUNK_BYTES }),
  };
}

async function* pageInputs(
  first: URL,
  pathPrefix: string,
  settings: FetchSettings,
): AsyncGenerator<FeedInput> {
  const seen = new Set<string>();
  let bytesLeft = settings.maxDownloadMb * 2 ** 20;
  for (let url: URL | null = first; url;) {
    if (url.origin !== first.origin) {
      throw new OperatorError(
        `${nameOfLink(first)} has a next page on another site, ${url.origin}`,
      );
    }
    if (seen.has(url.href))
      throw new OperatorError(`${nameOfLink(first)} has pages that run in a circle`);
    if (seen.add(url.href).size > MAX_PAGES)
      throw new OperatorError(`${nameOfLink(first)} has over ${MAX_PAGES} pages`);
    const path = `${pathPrefix}-${seen.size}`;
    const receipt = await download(url, path, settings, bytesLeft);
    const input = await fileInput(
      path,
      nameOfLink(url) + (seen.size > 1 ? ` (page ${seen.size})` : ''),
    );
    bytesLeft -= input.size;
    yield input;
    url = await nextPage(receipt, path, settings.paging);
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
  for (const [index, location] of locations.entries()) {
    if (!isLink(location)) {
      yield await fileInput(location);
      continue;
    }
    if (!URL.canParse(location)) throw new OperatorError(`Link ${index + 1} is not a valid URL`);
    const folder = keepIn ?? (await mkdtemp(join(tmpdir(), 'kvartal-download-')));
    try {
      await mkdir(folder, { recursive: true, mode: 0o700 });
      yield* pageInputs(new URL(location), join(folder, String(index + 1)), settings);
    } finally {
      if (!keepIn) await rm(folder, { recursive: true });
    }
  }
}
