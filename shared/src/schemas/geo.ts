import { z } from 'zod';

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

export const geoPointSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export type GeoPoint = z.infer<typeof geoPointSchema>;

export const geoBoundsSchema = z
  .object({
    west: longitudeSchema,
    south: latitudeSchema,
    east: longitudeSchema,
    north: latitudeSchema,
  })
  .refine(
    ({ west, south, east, north }) => west <= east && south <= north,
    'must be west,south,east,north, with west ≤ east and south ≤ north',
  );
export type GeoBounds = z.infer<typeof geoBoundsSchema>;
