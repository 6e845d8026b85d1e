import { createHash } from 'node:crypto';
import {
  COVERED_BOUNDS,
  isWithin,
  MOSCOW_CENTRE,
  type GeoPoint,
  type MetroGraph,
} from '@kvartal/shared';
import type { Store } from '../../db/store.ts';
import type { CoveredRegion, OutlineKind, OutlineRow, PlaceKind } from '../../db/tables/places.ts';
import { parseAddress } from '../address/parse.ts';
import { knownTown, municipalitySeat } from '../address/regions.ts';
import { nameKey } from '../address/words.ts';
import { openPlaceCache } from '../gazetteer/place-cache.ts';
import type { Line } from '../gazetteer/borders.ts';
import {
  isNear,
  MAX_PLACE_NAME_LENGTH,
  NOWHERE,
  sketchPlace,
  parentPlacesOf,
  type Place,
} from '../gazetteer/place.ts';
import { saveTally } from '../learning/save-tally.ts';
import { sightingOf } from '../learning/sighting.ts';
import { PinTally, type BuildingFacts } from '../learning/pin-tally.ts';
import {
  ifDifferent,
  ifBetter,
  writeRows,
  type Draft,
  type SaveCounts,
} from '../gazetteer/write-rows.ts';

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

interface BuildingInput extends GeoPoint {
  kind: 'building';
  address: string;
  district?: string;
  facts?: BuildingFacts;
}

/** A graph replaces the one before it, and its stations become places too. */
interface MetroInput {
  kind: 'metro';
  graph: MetroGraph;
}

export type PlaceInput = BuildingInput | NamedInput | OutlineInput | MetroInput;

/** What one file holds. A null stands for a row or feature that is of no use. */
export interface PlaceFile {
  content: string;
  inputs: (PlaceInput | null)[];
  /** How many entries it has, where that is not the number of inputs. */
  read?: number;
}

const MAX_WEIGHT = 2 ** 31 - 1;
/** Moscow's Дмитровский and Можайский districts lie nearer than this; the oblast's do not. */
const NAMESAKE_DISTRICTS_KM = 20;

function namedPlace({ kind, name, within, population, lat, lng }: NamedInput): Place | null {
  const address = parseAddress(within ?? null);
  if (address.region === 'elsewhere' || !nameKey(name) || !isWithin({ lat, lng }, COVERED_BOUNDS))
    return null;
  if (name.length + (within?.length ?? 0) > MAX_PLACE_NAME_LENGTH || /\p{Cc}/u.test(name))
    return null;
  const around = parentPlacesOf(address);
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
  const tally = new PinTally((await openPlaceCache(store)).borders, 1);
  const outlines = new Map<string, Draft<'outlines'>>();
  const places = new Map<string, Place>();
  let graphs: Draft<'metroGraphs'>[] = [];
  const keep = (place: Place | null) => {
    if (!place) counts.skipped++;
    else if (!places.has(place.id)) places.set(place.id, place);
  };
  for (const input of inputs) {
    if (input.kind === 'building') {
      const sighting = sightingOf({ ...input, district: input.district ?? null, metro: [] });
      if (!sighting || !tally.add(sighting, input.facts)) counts.skipped++;
    } else if (input.kind === 'outline') {
      const row = outlineRow(input);
      outlines.set(row.id, row);
      if (!row.region) continue;
      const sketch = sketchPlace('district', row.name, { ...NOWHERE, region: row.region });
      keep({ ...sketch, ...middleOf(input.lines), imported: 1, weight: 1 });
    } else if (input.kind === 'metro') {
      graphs = [{ id: 'metro', graph: JSON.stringify(input.graph) }];
      for (const { name, lat, lng } of input.graph.stations)
        keep(namedPlace({ kind: 'station', name, lat, lng }));
    } else keep(namedPlace(input));
  }
  await writeRows(store, 'outlines', [...outlines.values()], ifDifferent, counts);
  await writeRows(store, 'places', [...places.values()], ifBetter, counts);
  await writeRows(store, 'metroGraphs', graphs, ifDifferent, counts);
  await saveTally(store, tally, counts);
  return counts;
}
