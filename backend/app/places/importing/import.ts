import { open, readFile } from 'node:fs/promises';
import { OperatorError } from '../../core/operator-error.ts';
import type { ProgressListener } from '../../core/progress.ts';
import type { Store } from '../../db/store.ts';
import { openPlaceCache } from '../gazetteer/place-cache.ts';
import { savePlaces } from './save.ts';
import type { SaveCounts } from '../gazetteer/write-rows.ts';
import { readGeoJson } from './geojson.ts';
import { readOsm } from './osm.ts';
import { readPlaceTable, type PlaceFile } from './table.ts';

/** A file is held whole, and takes some twenty times its size. */
const MAX_TEXT_MB = 50;
const HEAD_BYTES = 64;

/** Outlines go first, since they tell the region of what follows. */
const FORMATS = ['geojson', 'table', 'osm'] as const;

type PlaceFileOutcome = { path: string } & (
  { refusal: string } | ({ content: string; read: number } & SaveCounts)
);

async function formatOf(path: string): Promise<(typeof FORMATS)[number]> {
  const file = await open(path);
  try {
    const { buffer } = await file.read(Buffer.alloc(HEAD_BYTES), 0, HEAD_BYTES);
    if (buffer.includes('OSMHeader')) return 'osm';
    if ((await file.stat()).size > MAX_TEXT_MB * 2 ** 20)
      throw new OperatorError(`larger than ${MAX_TEXT_MB} MB: split it`);
    return /^\s*[{[]/.test(buffer.toString()) ? 'geojson' : 'table';
  } finally {
    await file.close();
  }
}

async function readText(path: string): Promise<string> {
  return new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path));
}

/** Imports each file that can be read, whole. One that cannot changes nothing and stops no other. */
export async function importPlaceFiles(
  store: Store,
  paths: string[],
  onProgress?: ProgressListener,
): Promise<PlaceFileOutcome[]> {
  const outcomes: PlaceFileOutcome[] = [];
  const refuse = (path: string) => (error: Error) =>
    void outcomes.push({ path, refusal: error.message });
  const formats = await Promise.all(paths.map((path) => formatOf(path).catch(refuse(path))));
  for (const format of FORMATS) {
    for (const path of paths.filter((_, index) => formats[index] === format)) {
      onProgress?.(path, outcomes.length, paths.length);
      const { borders } = await openPlaceCache(store);
      const reading: Promise<PlaceFile> =
        format === 'osm'
          ? readOsm(path, borders)
          : readText(path).then(format === 'table' ? readPlaceTable : readGeoJson);
      const file = await reading.catch(refuse(path));
      if (!file) continue;
      const usable = file.inputs.filter((input) => input !== null);
      const counts = await savePlaces(store, usable);
      const read = file.inputs.length;
      const skipped = counts.skipped + read - usable.length;
      if (skipped < read) outcomes.push({ path, content: file.content, read, ...counts, skipped });
      else
        outcomes.push({
          path,
          refusal: `none of its ${read} entries is a named place in Moscow or its oblast (are lat and lng swapped?)`,
        });
    }
  }
  return outcomes;
}
