import {
  choosePlaces,
  journeysTo,
  LONGEST_WALK_MINUTES,
  LONGEST_WALK_TO_TRAIN_MINUTES,
  type CommutePlace,
  type LocationCondition,
  type Metro,
  type PlaceChoice,
  type PlaceDictionary,
} from '@kvartal/shared';
import { MinutesGrid } from './minutes-grid.ts';

/** Where a query wants its listings, in the terms of a segment. All three must hold. */
export interface LocationPlan {
  places?: Omit<PlaceChoice, 'stations'> & { walks: MinutesGrid | null };
  nearMetro?: MinutesGrid;
  commute?: MinutesGrid[];
}

/** Queries are synchronous, so these serve them all: one for walks, and one for each place. */
const grids: MinutesGrid[] = [];
const emptyGrid = (number: number) => (grids[number] ??= new MinutesGrid()).clear();

function walksTo(metro: Metro, stations: Iterable<number>, minutes: number): MinutesGrid {
  const grid = emptyGrid(0);
  for (const station of stations) grid.addStation(metro.stations[station]!, minutes);
  return grid;
}

function journeysWithin(metro: Metro, place: CommutePlace, grid: MinutesGrid): MinutesGrid {
  if (!metro.hasRides) return grid;
  const journeys = journeysTo(metro, place);
  grid.addWalksTo(place, Math.min(place.minutes, LONGEST_WALK_MINUTES));
  metro.stations.forEach((station, at) => {
    const onward = journeys.minutesFromStation(at);
    grid.addStation(
      station,
      Math.min(place.minutes - onward, LONGEST_WALK_TO_TRAIN_MINUTES),
      onward,
    );
  });
  return grid;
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
    case 'commute':
      return {
        commute: condition.places.map((place, at) =>
          journeysWithin(metro, place, emptyGrid(at + 1)),
        ),
      };
  }
}
