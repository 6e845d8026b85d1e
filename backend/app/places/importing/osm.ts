import type { GeoPoint } from '@kvartal/shared';
import { addressParts } from '../address/parts.ts';
import { isNear } from '../gazetteer/place.ts';
import { REGION_NAMES } from '../address/regions.ts';
import type { Borders } from '../gazetteer/borders.ts';
import { indexSpots } from '../gazetteer/nearby.ts';
import type { PlaceFile, PlaceInput } from './save.ts';
import { visitOsm, type OsmTags } from './osm-reader.ts';

/** How far from its centre a settlement's buildings are taken to reach, in km. */
const SETTLEMENT_REACH = new Map([
  ['city', 3],
  ['town', 2],
  ['village', 0.8],
  ['hamlet', 0.5],
]);
const LONGEST_REACH = Math.max(...SETTLEMENT_REACH.values());

interface Feature extends GeoPoint {
  tags: OsmTags;
}

const isSettlement = (tags: OsmTags) =>
  tags.name !== undefined && SETTLEMENT_REACH.has(tags.place ?? '');
const isStation = (tags: OsmTags) =>
  tags.name !== undefined &&
  tags.railway === 'station' &&
  (tags.station === 'subway' || /МЦ[ДК]/.test(tags.network ?? ''));
const isBuilding = (tags: OsmTags) => tags['addr:housenumber'] !== undefined;

/** Two opposite corners, whose middle is near enough to the building's. */
const cornersOf = (refs: number[]) =>
  [refs[0], refs[(refs.length - 1) >> 1]].filter((ref) => ref !== undefined);

/** An extract lists nodes, then ways, then relations, and each refers back, so it is read three times. */
async function readFeatures(path: string): Promise<Feature[]> {
  const features: Feature[] = [];
  const outlined: { tags: OsmTags; corners: number[] }[] = [];
  const tagsByOuterWay = new Map<number, OsmTags>();
  await visitOsm(path, (element) => {
    const { tags } = element;
    if (!tags) return;
    if (element.type === 'node' && (isBuilding(tags) || isSettlement(tags) || isStation(tags))) {
      features.push({ tags, lat: element.lat, lng: element.lon });
    } else if (element.type === 'relation' && isBuilding(tags)) {
      const outer = element.members.find(({ type, role }) => type === 'way' && role === 'outer');
      if (outer) tagsByOuterWay.set(outer.ref, tags);
    }
  });

  const corners = new Map<number, GeoPoint | null>();
  await visitOsm(path, (element) => {
    if (element.type !== 'way') return;
    const tags =
      element.tags && isBuilding(element.tags) ? element.tags : tagsByOuterWay.get(element.id);
    if (!tags) return;
    outlined.push({ tags, corners: cornersOf(element.refs) });
    for (const ref of cornersOf(element.refs)) corners.set(ref, null);
  });

  await visitOsm(path, (element) => {
    if (element.type === 'node' && corners.has(element.id))
      corners.set(element.id, { lat: element.lat, lng: element.lon });
  });
  for (const { tags, corners: refs } of outlined) {
    const [a, b] = refs.flatMap((ref) => corners.get(ref) ?? []);
    if (a)
      features.push({ tags, lat: (a.lat + (b ?? a).lat) / 2, lng: (a.lng + (b ?? a).lng) / 2 });
  }
  return features;
}

/** Reads addressed buildings, settlements and stations. `borders` tell Moscow from the oblast. */
export async function readOsm(path: string, borders: Borders): Promise<PlaceFile> {
  const features = await readFeatures(path);
  const settlementsNear = indexSpots(
    features.filter(({ tags }) => isSettlement(tags) && tags.name !== REGION_NAMES.moscow),
  );

  /** Most buildings have no `addr:city`. One that might be of either of two settlements gets neither. */
  function settlementAround(point: GeoPoint): string | undefined {
    const reaching = settlementsNear(point, LONGEST_REACH).filter((settlement) =>
      isNear(settlement, point, SETTLEMENT_REACH.get(settlement.tags.place ?? '') ?? 0),
    );
    return reaching.length === 1 ? reaching[0]?.tags.name : undefined;
  }

  const inputs = features.map((feature): PlaceInput | null => {
    const { tags, lat, lng } = feature;
    const name = tags.name ?? '';
    const region = borders.regionAt(feature);
    const municipality = borders.districtAt(feature)?.municipality;
    const within = [region && REGION_NAMES[region], municipality && `поселение ${municipality}`]
      .filter(Boolean)
      .join(', ');
    if (isStation(tags)) return { kind: 'station', name, lat, lng };
    if (isSettlement(tags))
      return {
        kind: 'settlement',
        name,
        within,
        population: Number(tags.population) || 0,
        lat,
        lng,
      };
    const town = tags['addr:city'] ?? (tags['addr:street'] && settlementAround(feature));
    const holder = tags['addr:street'] ?? tags['addr:place'];
    if (!holder || (!town && region !== 'moscow' && tags['addr:street'])) return null;
    const address = [
      within,
      town && asSettlement(town),
      tags['addr:street'] ?? asSettlement(holder),
      tags['addr:housenumber'],
    ]
      .filter(Boolean)
      .join(', ');
    return { kind: 'building', address, lat, lng };
  });
  return { content: 'OpenStreetMap places', inputs };
}

/** A bare village name would be read as a street. */
function asSettlement(name: string): string {
  const [part] = addressParts(name);
  return part?.kind === 'bare' && !part.known ? `посёлок ${name}` : name;
}
