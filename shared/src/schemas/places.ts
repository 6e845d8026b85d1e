import { z } from 'zod';
import { geoPointSchema } from './geo.ts';

export const geocodeMatchSchema = geoPointSchema.extend({
  label: z.string(),
  precision: z.enum(['house', 'complex', 'street', 'station', 'settlement', 'district']),
  needsChoice: z
    .literal(true)
    .optional()
    .describe(
      'It lies outside Moscow, in a town that the text does not name. Never take it unasked',
    ),
});
export type GeocodeMatch = z.infer<typeof geocodeMatchSchema>;

export const placeNameSchema = z.object({
  name: z.string(),
  kind: z.enum(['station', 'district', 'okrug', 'settlement', 'street']),
  value: z.string().describe('What the filter for its kind takes, such as Химки/улица Ленина'),
});
export type PlaceName = z.infer<typeof placeNameSchema>;

/** What the web map draws in place of tiles. Lines are lists of [lng, lat]. */
export const basemapSchema = z.object({
  outlines: z.array(
    z.object({
      name: z.string(),
      kind: z.enum(['district', 'ring', 'road', 'river']),
      lines: z.array(z.array(z.tuple([z.number(), z.number()]))),
    }),
  ),
  labels: z.array(geoPointSchema.extend({ name: z.string(), kind: z.enum(['station', 'town']) })),
});
export type Basemap = z.infer<typeof basemapSchema>;
