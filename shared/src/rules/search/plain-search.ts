import { comparedAs } from '../../domain/facts/names.ts';
import type { PageRequest, ResultCounts, ResultPage } from '../../schemas/search-results.ts';
import { greatCircleKm, isWithin, pointOf } from '../geo.ts';
import { NO_METRO, type Metro } from '../metro/metro.ts';
import { PlaceDictionary } from '../place-names/dictionary.ts';
import { factOf, MEASURES, TAGS, type SearchableListing } from './attributes.ts';
import { conditionsOf } from './conditions.ts';
import type { Condition } from './filter-types.ts';
import { locationTest, minutesTo } from './location.ts';
import { cursorAfter, MEASURED_ORDERS, rankOfCursor, type Rank } from './order.ts';
import { DEFAULT_PAGE_SIZE } from './query-string.ts';
import type { CatalogueQuery } from './query.ts';
import { summariseListing, type StoredListing } from './summary.ts';

export interface PlainListing extends StoredListing {
  settlement: string | null;
  street: string | null;
  /** Its offers' links, live or ended. */
  links?: string[];
}

type Candidate = PlainListing & SearchableListing;
type Test = (listing: Candidate) => boolean;

export function toSearchable(listing: PlainListing): Candidate {
  return { ...listing, hasPhotos: listing.photos.length > 0, hasSaving: listing.saving !== null };
}

function dictionaryOf(listings: Candidate[]): PlaceDictionary {
  const dictionary = new PlaceDictionary();
  for (const listing of listings) dictionary.numbersOf(listing);
  return dictionary;
}

function testOf(
  condition: Condition,
  query: CatalogueQuery,
  dictionary: () => PlaceDictionary,
  metro: Metro,
): Test {
  switch (condition.kind) {
    case 'range':
      return (listing) => {
        const value = MEASURES[condition.measure](listing);
        return value !== null && value >= condition.min && value <= condition.max;
      };
    case 'anyTag':
      return (listing) => condition.tags.some((tag) => TAGS[tag](listing));
    case 'factRange':
      return (listing) => {
        const value = factOf(listing, condition.fact) as number | undefined;
        if (value === undefined) return condition.orUnknown;
        return value >= condition.min && value <= condition.max;
      };
    case 'factIn': {
      const { fact, values, orUnknown } = condition;
      const wanted: unknown[] = values.map((value) => comparedAs(fact, value));
      return ({ facts }) =>
        facts[fact] === undefined ? orUnknown : wanted.includes(comparedAs(fact, facts[fact]));
    }
    case 'place':
    case 'nearMetro':
    case 'commute':
      return locationTest(condition, dictionary, metro);
    case 'link':
      return ({ links }) => links?.includes(condition.url) ?? false;
    case 'radius':
      return (listing) => distanceFrom(query, listing) <= condition.km;
  }
}

function distanceFrom({ near }: CatalogueQuery, listing: Candidate): number {
  const point = pointOf(listing);
  return near && point ? greatCircleKm(near, point) : Infinity;
}

/**
 * The definition of which listings a query finds. The server's index is tested against it.
 * Pass the catalogue's `dictionary` when `listings` are only a part of it.
 */
export function matchPlainly(
  listings: readonly PlainListing[],
  query: CatalogueQuery,
  now: number,
  metro = NO_METRO,
  dictionary?: PlaceDictionary,
) {
  const { dealType, types, bounds } = query;
  const conditions = conditionsOf(query.filters, now);
  const byLink = conditions.some(({ kind }) => kind === 'link');
  const searched = listings
    .filter(({ state, lapsed }) =>
      byLink ? state === 'active' || state === 'removed' : state === 'active' && !lapsed,
    )
    .map(toSearchable);
  const narrow = (from: Candidate[], condition: Condition) =>
    from.filter(testOf(condition, query, () => dictionary ?? dictionaryOf(searched), metro));

  const anywhere = conditions
    .filter(({ kind }) => kind !== 'radius')
    .reduce(narrow, searched)
    .filter((listing) => byLink || listing.dealType === dealType)
    .filter(({ propertyType }) => types.length === 0 || types.includes(propertyType));
  const matches = conditions
    .filter(({ kind }) => kind === 'radius')
    .reduce(narrow, anywhere)
    .filter((listing) => {
      const point = pointOf(listing);
      return !bounds || (point !== null && isWithin(point, bounds));
    });
  return { matches, withoutPosition: anywhere.filter((listing) => !pointOf(listing)).length };
}

export function countPlainly(
  listings: readonly PlainListing[],
  query: CatalogueQuery,
  now: number,
  metro = NO_METRO,
): ResultCounts {
  const { matches, withoutPosition } = matchPlainly(listings, query, now, metro);
  return { total: matches.length, withoutPosition };
}

export function sortKeyOf(listing: Candidate, query: CatalogueQuery, metro = NO_METRO): number {
  if (query.sort === 'distance') return distanceFrom(query, listing);
  if (query.sort === 'commute')
    return Math.max(...minutesTo(metro, query.filters.commute ?? [], listing));
  const { measure, sign } = MEASURED_ORDERS[query.sort];
  const value = MEASURES[measure](listing);
  return value === null ? Infinity : value * sign;
}

function compareRanks(one: Rank, other: Rank): number {
  if (one.key !== other.key) return one.key < other.key ? -1 : 1;
  return Number(one.id > other.id) - Number(one.id < other.id);
}

export function searchPlainly(
  listings: readonly PlainListing[],
  query: CatalogueQuery,
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageRequest,
  now: number,
  metro = NO_METRO,
): ResultPage {
  const after = rankOfCursor(query, cursor);
  const { matches, withoutPosition } = matchPlainly(listings, query, now, metro);
  const rest = matches
    .map((listing) => ({ listing, id: listing.id, key: sortKeyOf(listing, query, metro) }))
    .filter((rank) => !after || compareRanks(rank, after) > 0)
    .sort(compareRanks);
  return {
    items: rest
      .slice(0, limit)
      .map(({ listing }) => summariseListing(listing, now, { ...query, metro })),
    total: matches.length,
    nextCursor: rest.length > limit ? cursorAfter(query, rest[limit - 1]!) : null,
    withoutPosition,
  };
}
