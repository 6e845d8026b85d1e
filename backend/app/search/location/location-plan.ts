import {
  choosePlaces,
  type LocationCondition,
  type Metro,
  type PlaceChoice,
  type PlaceDictionary,
} from '@kvartal/shared';
import { CellSet } from './cell-set.ts';
import { CommuteArea } from './commute-area.ts';
import { stationFootprint } from './footprints.ts';

/** Where a query wants its listings, in the terms of a segment. All three must hold. */
export interface LocationPlan {
  places?: Omit<PlaceChoice, 'stations'> & { walks: CellSet | null };
  nearMetro?: CellSet;
  commute?: { area: CommuteArea; cells: CellSet };
}

/** Queries are synchronous, and each walks either to chosen stations or to any, so one serves all. */
const WALKS = new CellSet();

function walksTo(metro: Metro, stations: Iterable<number>, minutes: number): CellSet {
  WALKS.clear();
  for (const station of stations) WALKS.add(stationFootprint(metro.stations[station]!, minutes));
  return WALKS;
}

/** Good until the next query is planned. */
export function planLocation(
  condition: LocationCondition,
  dictionary: PlaceDictionary,
  metro: Metro,
): LocationPlan {
  switch (condition.kind) {
    case 'place': {
      const { stations, ...names } = choosePlaces(condition, dictionary, metro);
      const walks = stations.length > 0 ? walksTo(metro, stations, condition.walkMax) : null;
      return { places: { ...names, walks } };
    }
    case 'nearMetro':
      return { nearMetro: walksTo(metro, metro.stations.keys(), condition.walkMax) };
    case 'commute': {
      const area = new CommuteArea(metro, condition.places);
      return { commute: { area, cells: area.cellsWithin() } };
    }
  }
}
