import type { PageRequest } from '../../schemas/api.ts';
import type { CatalogueQuery } from '../../schemas/search-query.ts';
import type { ResultCounts, ResultPage } from '../../schemas/search-results.ts';
import { comparedAs } from '../facts/names.ts';
import { greatCircleKm, isWithin, pointOf } from '../geo.ts';
import { factOf, MEASURES, TAGS, type SearchableListing } from './attributes.ts';
import { conditionsOf } from './conditions.ts';
import type { Condition } from './filter-types.ts';
import { cursorAfter, MEASURED_ORDERS, rankOfCursor, type Rank } from './order.ts';
import { placeKeysMeant, placeNameKey, placeNamesOf, type PlaceVocabulary } from './place-match.ts';
import { DEFAULT_PAGE_SIZE } from './query-string.ts';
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

const placeKeysOf = (listing: Candidate) => placeNamesOf(listing).map(placeNameKey);

function vocabularyOf(listings: Candidate[]): PlaceVocabulary {
  const known = new Set(listings.flatMap(placeKeysOf));
  return { has: (key) => known.has(key), candidates: () => known };
}

function testOf(
  condition: Condition,
  query: CatalogueQuery,
  vocabulary: () => PlaceVocabulary,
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
    case 'place': {
      const meant = placeKeysMeant(condition.text, vocabulary());
      return (listing) => placeKeysOf(listing).some((key) => meant.has(key));
    }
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
 * Pass the catalogue's `vocabulary` when `listings` are only a part of it.
 */
export function matchPlainly(
  listings: readonly PlainListing[],
  query: CatalogueQuery,
  now: number,
  vocabulary?: PlaceVocabulary,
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
    from.filter(testOf(condition, query, () => vocabulary ?? vocabularyOf(searched)));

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
): ResultCounts {
  const { matches, withoutPosition } = matchPlainly(listings, query, now);
  return { total: matches.length, withoutPosition };
}

export function sortKeyOf(listing: Candidate, query: CatalogueQuery): number {
  if (query.sort === 'distance') return distanceFrom(query, listing);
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
): ResultPage {
  const after = rankOfCursor(query, cursor);
  const { matches, withoutPosition } = matchPlainly(listings, query, now);
  const rest = matches
    .map((listing) => ({ listing, id: listing.id, key: sortKeyOf(listing, query) }))
    .filter((rank) => !after || compareRanks(rank, after) > 0)
    .sort(compareRanks);
  return {
    items: rest.slice(0, limit).map(({ listing }) => summariseListing(listing, now, query.near)),
    total: matches.length,
    nextCursor: rest.length > limit ? cursorAfter(query, rest[limit - 1]!) : null,
    withoutPosition,
  };
}
