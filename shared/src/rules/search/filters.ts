import { z } from 'zod';
import { sellerKindSchema } from '../../schemas/enums.ts';
import type { PropertyTrait } from '../property-types.ts';
import { DAY_MS } from '../time.ts';
import type { Measure, Tag } from './attributes.ts';
import { AS_FLAG, AS_NUMBER, AS_TEXT, asList, type Spelling } from './parameters.ts';

/** What a filter asks of a listing, in the few forms that the plain search and the index know. */
export type Condition =
  | { kind: 'range'; measure: Measure; min: number; max: number }
  | { kind: 'anyTag'; tags: Tag[] }
  | { kind: 'place'; text: string }
  | { kind: 'link'; url: string }
  | { kind: 'radius'; km: number };

export interface Filter<Value> {
  schema: z.ZodType<Value, Value>;
  spelling: Spelling;
  about: string;
  /** Without one, the filter fits every property type. */
  trait?: PropertyTrait;
  condition(value: Value, now: number): Condition;
}

const amount = z.number().min(0).max(1e13);
const floor = z.int().min(-10).max(500);
const days = z.int().min(0).max(36_500);

const ROOM_TAGS: Tag[] = ['studio', 'oneRoom', 'twoRooms', 'threeRooms', 'fourOrMoreRooms'];
const MAX_PLACES = 30;

export function atLeast(measure: Measure, min: number): Condition {
  return { kind: 'range', measure, min, max: Infinity };
}

function atMost(measure: Measure, max: number): Condition {
  return { kind: 'range', measure, min: -Infinity, max };
}

const filter = <Value>(entry: Filter<Value>) => entry;

function number(
  schema: Filter<number>['schema'],
  about: string,
  condition: Filter<number>['condition'],
  trait?: PropertyTrait,
): Filter<number> {
  return { schema, spelling: AS_NUMBER, about, condition, trait };
}

function flag(tag: Tag, about: string, trait?: PropertyTrait): Filter<boolean> {
  const condition = (): Condition => ({ kind: 'anyTag', tags: [tag] });
  return { schema: z.boolean(), spelling: AS_FLAG, about, condition, trait };
}

/** The schema, the query string, OpenAPI, the plain search and the index all follow this table. */
export const FILTERS = {
  priceMin: number(amount, 'Roubles; a month for rent', (min) => atLeast('price', min)),
  priceMax: number(amount, 'Roubles; a month for rent', (max) => atMost('price', max)),
  areaMin: number(amount, 'm² of what the price buys', (min) => atLeast('area', min)),
  areaMax: number(amount, 'm² of what the price buys', (max) => atMost('area', max)),
  landMin: number(amount, 'm² of a house’s land', (min) => atLeast('land', min), 'land'),
  landMax: number(amount, 'm² of a house’s land', (max) => atMost('land', max), 'land'),
  floorMin: number(floor, 'The lowest floor', (min) => atLeast('floor', min), 'floor'),
  floorMax: number(floor, 'The highest floor', (max) => atMost('floor', max), 'floor'),
  rooms: filter({
    schema: z.array(z.int().min(0).max(4)).max(5),
    spelling: asList(AS_NUMBER),
    about: '0 is a studio, and 4 is four or more',
    trait: 'rooms',
    condition: (counts) => ({ kind: 'anyTag', tags: counts.map((count) => ROOM_TAGS[count]!) }),
  }),
  seller: filter({
    schema: z.array(sellerKindSchema).max(3),
    spelling: asList(AS_TEXT),
    about: 'The seller type as shown',
    condition: (tags) => ({ kind: 'anyTag', tags }),
  }),
  notFirstOrLast: flag(
    'middleFloor',
    'Known to be above floor 1 and below the top',
    'notFirstOrLast',
  ),
  newbuildOnly: flag('newbuild', 'New-builds only', 'newbuildOnly'),
  withPhotos: flag('photographed', 'Has a photo'),
  priceCut: flag('discounted', 'Below its seller’s first price'),
  cheaperElsewhere: flag('dearerElsewhere', 'One site asks less for it than another'),
  publishedWithin: number(days, 'First seen at most this many days ago', (count, now) =>
    atLeast('firstSeenAt', now - count * DAY_MS),
  ),
  minDaysOnMarket: number(days, 'First seen at least this many days ago', (count, now) =>
    atMost('firstSeenAt', count === 0 ? Infinity : now - count * DAY_MS),
  ),
  place: filter({
    schema: z
      .string()
      .max(500)
      .refine((text) => text.split(',').length <= MAX_PLACES, `at most ${MAX_PLACES} names`),
    spelling: AS_TEXT,
    about: 'Station, district, town or street names; a comma means “or”',
    condition: (text) => ({ kind: 'place', text }),
  }),
  url: filter({
    schema: z.string().max(2000),
    spelling: AS_TEXT,
    about: 'A source’s link to an offer; finds its home in either deal, removed or not',
    condition: (url) => ({ kind: 'link', url: url.trim() }),
  }),
  radiusKm: number(z.number().positive().max(20_000), 'Kilometres from `near`', (km) => ({
    kind: 'radius',
    km,
  })),
};

export type FilterName = keyof typeof FILTERS;
export const FILTER_NAMES = Object.keys(FILTERS) as FilterName[];
