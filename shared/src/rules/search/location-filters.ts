import { z } from 'zod';
import { commutePlaceSchema, MAX_COMMUTE_PLACES } from '../../schemas/travel.ts';
import { DEFAULT_WALK_MINUTES, LONGEST_WALK_MINUTES } from '../metro/walking.ts';
import type { Filter } from './filter-types.ts';
import { AS_NUMBER, AS_TEXT, asCoordinates, asList, asSeries } from './parameters.ts';

const MAX_PLACES = 30;

/** These act together, so `locationConditions` reads them all at once. */
const together = <Value>(entry: Omit<Filter<Value>, 'condition'>): Filter<Value> => ({
  ...entry,
  condition: () => null,
});

const names = (about: string) =>
  together({
    schema: z.array(z.string().trim().min(1).max(200)).max(MAX_PLACES),
    codec: asList(AS_TEXT),
    about,
  });

export const LOCATION_FILTERS = {
  place: together({
    schema: z
      .string()
      .max(500)
      .refine((text) => text.split(',').length <= MAX_PLACES, `at most ${MAX_PLACES} names`),
    codec: AS_TEXT,
    about: 'Typed names of places of any kind; a comma means “or”, except within an address',
  }),
  stations: names('Metro stations, within `walkMax` of any of them'),
  districts: names('Districts, such as Сокол or Москва/Сокол'),
  okrugs: names('Moscow’s okrugs, such as ЦАО'),
  settlements: names('Towns and villages'),
  streets: names('Streets, such as Химки/улица Ленина'),
  walkMax: together({
    schema: z.int().min(1).max(LONGEST_WALK_MINUTES),
    codec: AS_NUMBER,
    about: `Minutes on foot to one of \`stations\` (${DEFAULT_WALK_MINUTES} by default), or to any station`,
  }),
  commute: together({
    schema: z.array(commutePlaceSchema).max(MAX_COMMUTE_PLACES),
    codec: asSeries(asCoordinates('lat', 'lng', 'minutes')),
    about: `lat,lng,minutes for each of up to ${MAX_COMMUTE_PLACES} places, joined by “;”`,
  }),
};

/** The filter that takes the picked places of each kind. */
export const PLACE_FILTER_OF_KIND = {
  station: 'stations',
  district: 'districts',
  okrug: 'okrugs',
  settlement: 'settlements',
  street: 'streets',
} as const;
export type PickedKind = keyof typeof PLACE_FILTER_OF_KIND;
export const PICKED_KINDS = Object.keys(PLACE_FILTER_OF_KIND) as PickedKind[];
