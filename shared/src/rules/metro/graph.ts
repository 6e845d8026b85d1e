import type { GeoPoint } from '../../schemas/geo.ts';

/** The platform of one line. An interchange has several, which may share a name. */
export interface MetroStation extends GeoPoint {
  name: string;
  line: string | null;
  /** `#rrggbb`. */
  color: string | null;
  /** At least one. Walks end at the nearest. */
  exits: GeoPoint[];
  /** From the street into a train, waiting included. */
  enterSeconds: number;
  exitSeconds: number;
}

/** One way, between two positions in the list of stations. */
export interface MetroLink {
  kind: 'ride' | 'change';
  from: number;
  to: number;
  seconds: number;
}

/** With no links it is only a list of stations, which is enough for minutes on foot. */
export interface MetroGraph {
  stations: MetroStation[];
  links: MetroLink[];
}

/** A station of which only the point is known: two minutes to the platform, and three of waiting. */
export function plainStation(name: string, { lat, lng }: GeoPoint): MetroStation {
  const exits = [{ lat, lng }];
  return { name, lat, lng, line: null, color: null, exits, enterSeconds: 300, exitSeconds: 120 };
}
