import { latitudeSchema, longitudeSchema } from '@kvartal/shared';
import { z } from 'zod';
import { knownTown } from '../address/regions.ts';
import { nameKey } from '../address/words.ts';
import type { Line } from '../gazetteer/borders.ts';
import { checkerOf } from './checked.ts';
import type { PlaceFile, PlaceInput } from './save.ts';

const lineSchema = z
  .array(
    z
      .tuple([longitudeSchema, latitudeSchema], z.number())
      .transform(([lng, lat]): Line[number] => [lng, lat]),
  )
  .min(2);

const collectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(z.unknown()),
});

const featureSchema = z.object({
  properties: z
    .object({
      name: z.string().max(200).nullish(),
      kind: z.unknown().optional(),
      region: z.unknown().optional(),
    })
    .nullish(),
  geometry: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('LineString'), coordinates: lineSchema }),
      z.object({
        type: z.enum(['MultiLineString', 'Polygon']),
        coordinates: z.array(lineSchema).min(1),
      }),
      z.object({
        type: z.literal('MultiPolygon'),
        coordinates: z.array(z.array(lineSchema).min(1)).min(1),
      }),
      z.object({ type: z.enum(['Point', 'MultiPoint', 'GeometryCollection']) }),
    ])
    .nullable(),
});
type Feature = z.infer<typeof featureSchema>;

const DISTRICT_WORDS = /(?:городской|муниципальный) округ|район|поселение|["«»]/gi;

function linesOfFeature({ geometry }: Feature): Line[] | null {
  if (!geometry || !('coordinates' in geometry)) return null;
  if (geometry.type === 'LineString') return [geometry.coordinates];
  return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : geometry.coordinates;
}

function readFeature(feature: Feature): PlaceInput | null {
  const lines = linesOfFeature(feature);
  if (!lines) return null;
  const { kind, region } = feature.properties ?? {};
  const written = feature.properties?.name?.replace(/\p{Cc}/gu, '') ?? '';
  const drawn = kind === 'ring' || kind === 'river' ? kind : 'road';
  if (!feature.geometry?.type.endsWith('Polygon') || drawn !== 'road') {
    return {
      kind: 'outline',
      outline: drawn,
      name: written.startsWith('noname') ? '' : written,
      lines,
    };
  }
  const name = written
    .replace(DISTRICT_WORDS, '')
    .trim()
    .replace(/-\p{Ll}/gu, (start) => start.toUpperCase());
  if (!name) return null;
  const isOblast =
    /област/i.test(String(region)) ||
    (/городской округ/i.test(written) && knownTown(nameKey(name))?.region !== 'moscow');
  return {
    kind: 'outline',
    outline: 'district',
    name,
    lines,
    region: isOblast ? 'oblast' : undefined,
  };
}

const checked = checkerOf('a GeoJSON FeatureCollection in degrees');

/** Named polygons are districts; lines are rings, roads and rivers for the web map. */
export function readGeoJson(json: unknown): PlaceFile {
  const { features } = checked(collectionSchema, json, []);
  // One at a time, since zod would list every fault of the file before giving the first.
  const inputs = features.map((feature, index) =>
    readFeature(checked(featureSchema, feature, ['features', index])),
  );
  // An exclave may come as a feature of its own.
  const districts = new Map<string, Line[]>();
  for (const input of inputs) {
    if (input?.kind !== 'outline' || input.outline !== 'district') continue;
    const key = `${input.region}|${input.name}`;
    const rings = districts.get(key) ?? [];
    for (const ring of input.lines) rings.push(ring);
    districts.set(key, rings);
    input.lines = rings;
  }
  return { content: 'outlines', inputs };
}
