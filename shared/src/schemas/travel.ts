import { z } from 'zod';
import { geoPointSchema } from './geo.ts';

const stopSchema = z.object({
  name: z.string(),
  line: z.string().nullable(),
  color: z.string().nullable().describe('The line’s, as #rrggbb'),
});

export const nearestStationSchema = stopSchema.extend({
  walkMinutes: z.int().nullable().describe('An estimate; null if only the source names it'),
});
export type NearestStation = z.infer<typeof nearestStationSchema>;

const nearbyStationSchema = stopSchema.extend({ ...geoPointSchema.shape, walkMinutes: z.int() });
export type NearbyStation = z.infer<typeof nearbyStationSchema>;

const routeLegSchema = z.object({
  kind: z.enum(['walk', 'wait', 'ride', 'change']),
  minutes: z.int(),
  to: stopSchema.nullable().describe('The station at its end; null for waiting and the last walk'),
  stops: z.int().optional(),
});
export type RouteLeg = z.infer<typeof routeLegSchema>;

const routeSchema = z.object({ minutes: z.int(), legs: z.array(routeLegSchema) });
export type Route = z.infer<typeof routeSchema>;

/** How to get around from one point. All minutes are estimates. */
export const travelSchema = z.object({
  stations: z.array(nearbyStationSchema),
  routes: z.array(routeSchema.nullable()).describe('One for each place; null if there is no way'),
});
export type Travel = z.infer<typeof travelSchema>;

export const MAX_COMMUTE_PLACES = 3;
export const MAX_COMMUTE_MINUTES = 240;

export const commutePlaceSchema = geoPointSchema.extend({
  minutes: z.int().min(1).max(MAX_COMMUTE_MINUTES),
  label: z.string().max(300).optional(),
});
export type CommutePlace = z.infer<typeof commutePlaceSchema>;
