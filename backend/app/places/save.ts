import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { COVERED_BOUNDS, isWithin, MOSCOW_CENTRE, type GeoPoint } from '@kvartal/shared';
import { insertRows } from '../db/bulk.ts';
import type { Store } from '../db/store.ts';
import type {
  CoveredRegion,
  OutlineKind,
  OutlineRow,
  PlaceKind,
  PlaceTables,
  SpotRow,
} from '../db/tables/places.ts';
import { findPlaceRows } from '../repositories/places.ts';
import { parseAddress } from './address/parse.ts';
import { knownTown, municipalitySeat } from './address/regions.ts';
import { nameKey } from './address/words.ts';
import { openAtlas } from './atlas.ts';
import type { Line } from './borders.ts';
import { isNear, NOWHERE, sketchPlace, surroundingsOf, type Place } from './place.ts';
import { Survey } from './survey.ts';

interface NamedInput extends GeoPoint {
  kind: PlaceKind;
  /** A complex's comes with its type: «ЖК Спутник», «СНТ Дружба». */
  name: string;
  /** An address for what lies around it: «Московская область, Истра». */
  within?: string;
  population?: number;
}

interface OutlineInput {
  kind: 'outline';
  outline: OutlineKind;
  name: string;
  lines: Line[];
  /** Of a district. Without it, its name and position decide. */
  region?: CoveredRegion;
}

export type PlaceInput =
  (GeoPoint & { kind: 'building'; address: string; district?: string }) | NamedInput | OutlineInput;

export interface SaveCounts {
  added: number;
  updated: number;
  /** Inputs outside the region, with no usable name, or with a point that is not believed. */
  skipped: number;
}

const ROWS_PER_WRITE = 2000;
/** Lets other processes' writes in between two of ours. */
const PAUSE_MS = 10;
const MAX_WEIGHT = 2 ** 31 - 1;
/** Moscow's Дмитровский and Можайский districts lie nearer than this; the oblast's do not. */
const NAMESAKE_DISTRICTS_KM = 20;

type Draft<Table extends keyof PlaceTables> = Omit<PlaceTables[Table], 'revision'> & { id: string };

const differs = (row: object, stored: object) =>
  Object.entries(row).some(([name, value]) => value !== Reflect.get(stored, name));

/** What is learned must be twice as well attested to move, so that points hold still between runs. */
function supersedes(row: SpotRow, stored: SpotRow): boolean {
  if (row.imported !== stored.imported) return row.imported === 1;
  return row.imported
    ? row.weight >= stored.weight && differs(row, stored)
    : row.weight >= Math.max(1, stored.weight * 2);
}

async function writeRows<Table extends keyof PlaceTables>(
  store: Store,
  table: Table,
  rows: Draft<Table>[],
  replaces: (row: Draft<Table>, stored: PlaceTables[Table]) => boolean,
  counts: SaveCounts,
): Promise<void> {
  for (let start = 0; start < rows.length; start += ROWS_PER_WRITE) {
    const batch = rows.slice(start, start + ROWS_PER_WRITE);
    if (start > 0) await sleep(PAUSE_MS);
    await store.write(async (transaction) => {
      const found = await findPlaceRows(
        transaction.db,
        table,
        batch.map(({ id }) => id),
      );
      const stored = new Map(found.map((row) => [row.id, row]));
      let changed = batch.filter((row) => {
        const old = stored.get(row.id);
        return !old || replaces(row, old);
      });
      if (changed.length === 0) return;
      for (const { id } of changed) counts[stored.has(id) ? 'updated' : 'added']++;
      if (table !== 'buildings') {
        const first = await transaction.reserveIds('placeRevisions', changed.length);
        changed = changed.map((row, index) => ({ ...row, revision: first + index }));
      }
      await insertRows<keyof PlaceTables>(
        transaction.db,
        table,
        changed as PlaceTables[Table][],
        'id',
      );
    });
  }
}

export async function saveSurvey(
  store: Store,
  survey: Survey,
  counts: SaveCounts = { added: 0, updated: 0, skipped: 0 },
): Promise<void> {
  const { buildings, places, doubted } = survey.results();
  counts.skipped += doubted;
  await writeRows(store, 'buildings', buildings, supersedes, counts);
  await writeRows(store, 'places', places, supersedes, counts);
}

function namedPlace({ kind, name, within, population, lat, lng }: NamedInput): Place | null {
  const address = parseAddress(within ?? null);
  if (address.region === 'elsewhere' || !nameKey(name) || !isWithin({ lat, lng }, COVERED_BOUNDS))
    return null;
  const around = surroundingsOf(address);
  if (kind === 'settlement') {
    // «Московская область, Истра» around a village is its municipality.
    const municipality = around.municipality ?? around.settlement;
    const town = knownTown(nameKey(name))?.region;
    around.region ??= town === 'moscow' || town === 'oblast' ? town : null;
    const headsItsOwn =
      nameKey(municipality ?? '') === nameKey(name) ||
      (town === 'moscow' && around.region === 'moscow');
    around.municipality = headsItsOwn ? null : municipality;
    around.settlement = null;
  }
  const sketch = sketchPlace(kind, name, around);
  // Villages, garden villages and stations have namesakes that only their points tell apart.
  const id =
    kind === 'street' || kind === 'district'
      ? sketch.id
      : `${sketch.id}|${lat.toFixed(2)},${lng.toFixed(2)}`;
  return {
    ...sketch,
    id,
    lat,
    lng,
    imported: 1,
    weight: Math.min(Math.round(population ?? 0) || 1, MAX_WEIGHT),
  };
}

function middleOf(lines: Line[]): GeoPoint {
  const longest = lines.reduce((best, line) => (line.length > best.length ? line : best), []);
  const middle = (axis: 0 | 1) => {
    const values = longest.map((position) => position[axis]).sort((a, b) => a - b);
    return Number((((values[0] ?? 0) + (values.at(-1) ?? 0)) / 2).toFixed(6));
  };
  return { lat: middle(1), lng: middle(0) };
}

function outlineRegion({ name, lines, region }: OutlineInput): CoveredRegion {
  const isMunicipality = municipalitySeat(nameKey(name)) !== undefined;
  return (
    region ??
    (isMunicipality && !isNear(middleOf(lines), MOSCOW_CENTRE, NAMESAKE_DISTRICTS_KM)
      ? 'oblast'
      : 'moscow')
  );
}

function outlineRow(input: OutlineInput): Omit<OutlineRow, 'revision'> {
  const { outline: kind, name } = input;
  const region = kind === 'district' ? outlineRegion(input) : null;
  const lines = JSON.stringify(input.lines);
  // A district has one outline, while a road or a river comes in pieces.
  const id = region
    ? `${region}|${nameKey(name)}`
    : createHash('sha256').update(lines).digest('base64url');
  return { id, kind, name, region, lines };
}

/** Stores an operator's places. They overrule learned ones, and saving them again changes nothing. */
export async function savePlaces(store: Store, inputs: Iterable<PlaceInput>): Promise<SaveCounts> {
  const counts = { added: 0, updated: 0, skipped: 0 };
  const survey = new Survey((await openAtlas(store)).borders, 1);
  const outlines = new Map<string, Draft<'outlines'>>();
  const places = new Map<string, Place>();
  const keep = (place: Place | null) => {
    if (!place) counts.skipped++;
    else if (!places.has(place.id)) places.set(place.id, place);
  };
  for (const input of inputs) {
    if (input.kind === 'building') {
      if (!survey.add(input.address, input, input.district ?? null)) counts.skipped++;
    } else if (input.kind === 'outline') {
      const row = outlineRow(input);
      outlines.set(row.id, row);
      if (!row.region) continue;
      const sketch = sketchPlace('district', row.name, { ...NOWHERE, region: row.region });
      keep({ ...sketch, ...middleOf(input.lines), imported: 1, weight: 1 });
    } else keep(namedPlace(input));
  }
  await writeRows(store, 'outlines', [...outlines.values()], differs, counts);
  await writeRows(store, 'places', [...places.values()], supersedes, counts);
  await saveSurvey(store, survey, counts);
  return counts;
}
