import { z } from 'zod';
import { geoPointSchema, type GeoPoint } from '../../schemas/geo.ts';
import { MAX_COMMUTE_PLACES, type Travel } from '../../schemas/travel.ts';
import { cellAt } from '../metro/cells.ts';
import { Journeys } from '../metro/journey.ts';
import type { Metro } from '../metro/metro.ts';
import { stationsAround } from '../metro/nearest-station.ts';
import { asCoordinates, asSeries } from './parameters.ts';

const STATIONS_SHOWN = 3;
const AS_POINT = asCoordinates('lat', 'lng');

export const TRAVEL_PARAMETERS = {
  from: { schema: geoPointSchema, codec: AS_POINT, about: 'lat,lng' },
  to: {
    schema: z.array(geoPointSchema).max(MAX_COMMUTE_PLACES),
    codec: asSeries(AS_POINT),
    about: `lat,lng for each of up to ${MAX_COMMUTE_PLACES} places, joined by “;”`,
  },
};

export function travelQueryString(from: GeoPoint, to: readonly GeoPoint[]): string {
  return `from=${AS_POINT.write(from)}&to=${encodeURIComponent(TRAVEL_PARAMETERS.to.codec.write(to))}`;
}

/** The stations near a point, and its routes to some places, with the minutes that its card has. */
export function travelFrom(metro: Metro, from: GeoPoint, to: readonly GeoPoint[]): Travel {
  const cell = cellAt(from.lat, from.lng);
  return {
    stations: stationsAround(metro, cell, STATIONS_SHOWN),
    routes: to.map((place) => new Journeys(metro, place).routeFrom(cell)),
  };
}
