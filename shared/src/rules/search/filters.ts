import { z } from 'zod';
import { sellerKindSchema } from '../../domain/enums.ts';
import type { PropertyTrait } from '../../domain/property-types.ts';
import { DAY_MS } from '../../domain/time.ts';
import type { Measure, Tag } from './attributes.ts';
import { FACT_FILTERS, FILTERED_FACTS } from './fact-filters.ts';
import type { Condition, Filter } from './filter-types.ts';
import { LOCATION_FILTERS } from './location-filters.ts';
import { AS_FLAG, AS_NUMBER, AS_TEXT, asList } from './parameters.ts';

const amount = z.number().min(0).max(1e13);
const floor = z.int().min(-10).max(500);
const days = z.int().min(0).max(36_500);

const ROOM_TAGS: Tag[] = ['studio', 'oneRoom', 'twoRooms', 'threeRooms', 'fourOrMoreRooms'];

export function atLeast(measure: Measure, min: number): Condition {
  return { kind: 'range', measure, min, max: Infinity };
}

function atMost(measure: Measure, max: number): Condition {
  return { kind: 'range', measure, min: -Infinity, max };
}

function storeys(min: number, max: number): Condition {
  return { kind: 'factRange', fact: 'floorsTotal', min, max, orUnknown: false };
}

const filter = <Value>(entry: Filter<Value>) => entry;

function number(
  schema: Filter<number>['schema'],
  about: string,
  condition: Filter<number>['condition'],
  trait?: PropertyTrait,
): Filter<number> {
  return { schema, codec: AS_NUMBER, about, condition, trait };
}

function flag(tag: Tag, about: string, trait?: PropertyTrait): Filter<boolean> {
  const condition = (): Condition => ({ kind: 'anyTag', tags: [tag] });
  return { schema: z.boolean(), codec: AS_FLAG, about, condition, trait };
}

/** The schema, the query string, OpenAPI, the plain search and the index all follow this table. */
export const FILTERS = {
  priceMin: number(amount, 'Roubles; a month for rent', (min) => atLeast('price', min)),
  priceMax: number(amount, 'Roubles; a month for rent', (max) => atMost('price', max)),
  areaMin: number(amount, 'm² of what the price buys', (min) => atLeast('area', min)),
  areaMax: number(amount, 'm² of what the price buys', (max) => atMost('area', max)),
  landMin: number(
    amount,
    'm² of a plot or of a house’s land',
    (min) => atLeast('land', min),
    'land',
  ),
  landMax: number(
    amount,
    'm² of a plot or of a house’s land',
    (max) => atMost('land', max),
    'land',
  ),
  floorMin: number(floor, 'The lowest floor', (min) => atLeast('floor', min), 'floor'),
  floorMax: number(floor, 'The highest floor', (max) => atMost('floor', max), 'floor'),
  unitPriceMin: number(amount, 'Roubles for a m²', (min) => atLeast('unitPrice', min)),
  unitPriceMax: number(amount, 'Roubles for a m²', (max) => atMost('unitPrice', max)),
  floorsTotalMin: number(
    floor,
    'The building’s storeys',
    (min) => storeys(min, Infinity),
    'storeys',
  ),
  floorsTotalMax: number(
    floor,
    'The building’s storeys',
    (max) => storeys(-Infinity, max),
    'storeys',
  ),
  rooms: filter({
    schema: z.array(z.int().min(0).max(4)).max(5),
    codec: asList(AS_NUMBER),
    about: '0 is a studio, and 4 is four or more',
    trait: 'rooms',
    condition: (counts) => ({ kind: 'anyTag', tags: counts.map((count) => ROOM_TAGS[count]!) }),
  }),
  seller: filter({
    schema: z.array(sellerKindSchema).max(3),
    codec: asList(AS_TEXT),
    about: 'The seller type as shown',
    condition: (tags) => ({ kind: 'anyTag', tags }),
  }),
  noAgencies: flag('notAgency', 'Leaves out agencies and probable agencies'),
  notFirstOrLast: flag(
    'middleFloor',
    'Known to be above floor 1 and below the top',
    'notFirstOrLast',
  ),
  newbuildOnly: filter({ ...flag('newbuild', 'New-builds only', 'newbuildOnly'), deal: 'sale' }),
  withPhotos: flag('photographed', 'Has a photo'),
  priceCut: flag('discounted', 'Below its seller’s first price'),
  cheaperElsewhere: flag('dearerElsewhere', 'One site asks less for it than another'),
  belowEstimate: flag('belowEstimate', 'The price is under its estimate’s range'),
  publishedWithin: number(days, 'Listed at most this many days ago', (count, now) =>
    atLeast('listedAt', now - count * DAY_MS),
  ),
  minDaysOnMarket: number(days, 'On the market for at least this many days', (count, now) =>
    atMost('marketStartAt', count === 0 ? Infinity : now - count * DAY_MS),
  ),
  ...LOCATION_FILTERS,
  url: filter({
    schema: z.string().max(2000),
    codec: AS_TEXT,
    about: 'A source’s link to an offer; finds its home in either deal, removed or not',
    condition: (url) => ({ kind: 'link', url: url.trim() }),
  }),
  radiusKm: number(z.number().positive().max(20_000), 'Kilometres from `near`', (km) => ({
    kind: 'radius',
    km,
  })),
  ...FACT_FILTERS,
  orUnknown: filter({
    schema: z.array(z.enum(FILTERED_FACTS)).max(FILTERED_FACTS.length),
    codec: asList(AS_TEXT),
    about: 'Facts whose filters also pass the listings that do not state them',
    condition: () => null,
  }),
};

export type FilterName = keyof typeof FILTERS;
export const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];
