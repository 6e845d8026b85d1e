import { open, readFile, stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { OperatorError } from '../../core/operator-error.ts';
import type { ProgressListener } from '../../core/progress.ts';
import type { Store } from '../../db/store.ts';
import { openPlaceCache } from '../gazetteer/place-cache.ts';
import { savePlaces, type PlaceFile } from './save.ts';
import type { SaveCounts } from '../gazetteer/write-rows.ts';
import { readGeoJson } from './geojson.ts';
import { isMetroScheme, readMetroScheme } from './metro-graph.ts';
import { readOsm } from './osm.ts';
import { readPlaceTable } from './table.ts';

/** A file is held whole, and takes some twenty times its size. */
const MAX_TEXT_MB = 50;
const HEAD_BYTES = 64;

/** Outlines go first, since they tell the region of what follows. */
const FORMATS = ['json', 'table', 'osm'] as const;

type PlaceFileOutcome = { path: string } & (
  { refusal: string } | ({ content: string; read: number } & SaveCounts)
);

async function readText(path: string): Promise<string> {
  const maxOutputLength = MAX_TEXT_MB * 2 ** 20;
  const tooLarge = new OperatorError(`larger than ${MAX_TEXT_MB} MB: split it`);
  if ((await stat(path)).size > maxOutputLength) throw tooLarge;
  let bytes = await readFile(path);
  if (bytes[0] === 0x1f && bytes[1] === 0x8b) {
    bytes = await promisify(gunzip)(bytes, { maxOutputLength }).catch((error: unknown) => {
      throw error instanceof RangeError ? tooLarge : error;
    });
  }
  return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
}

async function formatOf(path: string): Promise<(typeof FORMATS)[number]> {
  const file = await open(path);
  const head = await file.read(Buffer.alloc(HEAD_BYTES), 0, HEAD_BYTES).finally(() => file.close());
  if (head.buffer.includes('OSMHeader')) return 'osm';
  return /^\s*[{[]/.test(await readText(path)) ? 'json' : 'table';
}

function readJson(text: string): PlaceFile {
  const json: unknown = JSON.parse(text);
  return isMetroScheme(json) ? readMetroScheme(json) : readGeoJson(json);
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
  const formats: unknown[] = [];
  for (const path of paths) formats.push(await formatOf(path).catch(refuse(path)));
  for (const format of FORMATS) {
    for (const path of paths.filter((_, index) => formats[index] === format)) {
      onProgress?.(path, outcomes.length, paths.length);
      const { borders } = await openPlaceCache(store);
      const reading: Promise<PlaceFile> =
        format === 'osm'
          ? readOsm(path, borders)
          : readText(path).then(format === 'table' ? readPlaceTable : readJson);
      const file = await reading.catch(refuse(path));
      if (!file) continue;
      const usable = file.inputs.filter((input) => input !== null);
      const counts = await savePlaces(store, usable);
      const read = file.read ?? file.inputs.length;
      const skipped = counts.skipped + file.inputs.length - usable.length;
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
