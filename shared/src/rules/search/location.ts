import type { CommutePlace } from '../../schemas/travel.ts';
import { cellOfListing, NO_CELL, type Positioned } from '../metro/cells.ts';
import { minutesFromCell } from '../metro/journey.ts';
import type { Metro } from '../metro/metro.ts';
import { DEFAULT_WALK_MINUTES } from '../metro/walking.ts';
import type { PlaceDictionary, PlaceFields } from '../place-names/dictionary.ts';
import { placesInText, placesPicked } from '../place-names/place-text.ts';
import type { LocationCondition } from './filter-types.ts';
import { PICKED_KINDS, PLACE_FILTER_OF_KIND } from './location-filters.ts';
import type { ListingFilters } from './query.ts';

export function locationConditions(filters: ListingFilters): LocationCondition[] {
  const { place: text = '', stations = [], walkMax, commute = [] } = filters;
  const picked = PICKED_KINDS.flatMap((kind) =>
    (filters[PLACE_FILTER_OF_KIND[kind]] ?? []).map((name) => ({ kind, name })),
  );
  const conditions: LocationCondition[] = [];
  if (picked.length > 0 || text.trim())
    conditions.push({ kind: 'place', text, picked, walkMax: walkMax ?? DEFAULT_WALK_MINUTES });
  if (walkMax !== undefined && stations.length === 0)
    conditions.push({ kind: 'nearMetro', walkMax });
  if (commute.length > 0) conditions.push({ kind: 'commute', places: commute });
  return conditions;
}

/** A listing is in one of a search's places if it passes any of these three. */
export interface PlaceChoice {
  /** It names one of these, by their numbers in the dictionary. */
  named: number[];
  /** It has no exact point, and its source names one of these stations. */
  namedIfRough: number[];
  /** Its exact point is within the walk of one of these, by their positions in the metro. */
  stations: number[];
}

export function choosePlaces(
  { text, picked }: Extract<LocationCondition, { kind: 'place' }>,
  dictionary: PlaceDictionary,
  metro: Metro,
): PlaceChoice {
  const named = placesInText(text, dictionary).map(({ number }) => number);
  const choice: PlaceChoice = { named, namedIfRough: [], stations: [] };
  for (const { kind, name } of picked) {
    const platforms = kind === 'station' ? metro.named(name) : [];
    choice.stations.push(...platforms);
    const numbers = platforms.length > 0 ? choice.namedIfRough : choice.named;
    for (const { number } of placesPicked(kind, name, dictionary)) numbers.push(number);
  }
  return choice;
}

/** The minutes to each place; Infinity where there is no way. */
export function minutesTo(metro: Metro, places: readonly CommutePlace[], listing: Positioned) {
  return minutesFromCell(metro, places, cellOfListing(listing));
}

export function locationTest(
  condition: LocationCondition,
  dictionaryOf: () => PlaceDictionary,
  metro: Metro,
): (listing: Positioned & PlaceFields) => boolean {
  switch (condition.kind) {
    case 'place': {
      const dictionary = dictionaryOf();
      const { named, namedIfRough, stations } = choosePlaces(condition, dictionary, metro);
      return (listing) => {
        const cell = cellOfListing(listing);
        const wanted = cell === NO_CELL ? [...named, ...namedIfRough] : named;
        return (
          dictionary.numbersOf(listing).some((number) => wanted.includes(number)) ||
          metro.walksFrom(cell, condition.walkMax, stations).length > 0
        );
      };
    }
    case 'nearMetro':
      return (listing) => metro.walksFrom(cellOfListing(listing), condition.walkMax).length > 0;
    case 'commute':
      return (listing) =>
        minutesTo(metro, condition.places, listing).every(
          (minutes, at) => minutes <= condition.places[at]!.minutes,
        );
  }
}
