import {
  FILTERS,
  M2_PER_SOTKA,
  numberText,
  parseTypedAmount,
  parseTypedNumber,
  rangeProblems,
  type CatalogueQuery,
  type Language,
  type ListingFilters,
  type PropertyKind,
} from '@kvartal/shared';
import { RANGES, type RangeName } from '../query/constraints';
import { areaUnitOf, placesOf, sentQuery, withPlaces } from '../query/edits';

const TYPED_RANGES = ['price', 'area', 'land'] as const;
export type TypedRange = (typeof TYPED_RANGES)[number];
export type TypedField = `${TypedRange}${'Min' | 'Max'}`;

const TYPED_FIELDS = TYPED_RANGES.flatMap((range) =>
  (['Min', 'Max'] as const).map((end) => ({ range, field: `${range}${end}` as const })),
);

/** The sheet's form: what has been picked, and what has been typed but not yet read. */
export interface FilterDraft {
  picked: ListingFilters;
  typed: Partial<Record<TypedField | 'place', string>>;
}

export type DraftProblem = 'amount' | 'number' | 'order' | 'places';
export type DraftProblems = Partial<Record<RangeName | 'place', DraftProblem>>;

export function unitOf(range: 'area' | 'land', types: readonly PropertyKind[]) {
  return range === 'land' ? 'sotka' : areaUnitOf(types);
}

const m2PerUnit = (range: 'area' | 'land', types: readonly PropertyKind[]) =>
  unitOf(range, types) === 'sotka' ? M2_PER_SOTKA : 1;

const DECIMAL_MARK = { en: '.', ru: ',' };

/** Drops the binary dust of a change of unit: 8.2 × 100 is 819.9999999999999. */
const tidy = (value: number) => Number(value.toPrecision(14));

/** What a field shows: the typed text, or until there is one, the query's value. */
export function fieldText(
  { picked, typed }: FilterDraft,
  { range, field }: (typeof TYPED_FIELDS)[number],
  types: readonly PropertyKind[],
  language: Language,
): string {
  const value = picked[field];
  if (typed[field] !== undefined || value === undefined) return typed[field] ?? '';
  if (range === 'price') return numberText(value, language);
  // Not grouped: an edited "1,200" could be read in two ways.
  return String(tidy(value / m2PerUnit(range, types))).replace('.', DECIMAL_MARK[language]);
}

/** Reset clears what the sheet shows, and the radius is not in the sheet. */
export function emptyDraft({ filters }: CatalogueQuery): FilterDraft {
  return { picked: { radiusKm: filters.radiusKm }, typed: {} };
}

function readTyped(range: TypedRange, text: string, types: readonly PropertyKind[]) {
  if (range === 'price') return parseTypedAmount(text);
  const units = parseTypedNumber(text);
  return units === null ? null : tidy(units * m2PerUnit(range, types));
}

/** The link in a pasted text. Apps share an advert as a sentence with its link. */
export function linkIn(text: string): string | undefined {
  return /https?:\/\/\S*[^\s.,;)»"]/i.exec(text)?.[0];
}

/** The query that a draft means, and what keeps it from being applied. */
export function readDraft({ picked, typed }: FilterDraft, query: CatalogueQuery) {
  const problems: DraftProblems = {};
  const typedPlace = typed.place && !linkIn(typed.place) ? [typed.place] : [];
  const filters = withPlaces(picked, [...placesOf(picked), ...typedPlace]);
  if (!FILTERS.place.schema.safeParse(filters.place).success) problems.place = 'places';

  for (const { range, field } of TYPED_FIELDS) {
    const text = typed[field]?.trim();
    if (text === undefined) continue;
    filters[field] = text
      ? FILTERS[field].schema.safeParse(readTyped(range, text, query.types)).data
      : undefined;
    if (text && filters[field] === undefined) {
      problems[range] = range === 'price' ? 'amount' : 'number';
    }
  }

  const reversed = rangeProblems(sentQuery({ ...query, filters }).filters);
  for (const range of RANGES) {
    if (reversed.some(({ field }) => field === `${range}Min`)) problems[range] = 'order';
  }
  return { query: { ...query, filters, types: typesFor(filters, query.types) }, problems };
}

/** "New-build only" among flats alone could never find anything, so it brings its own type. */
function typesFor({ newbuildOnly }: ListingFilters, types: PropertyKind[]): PropertyKind[] {
  const missing = newbuildOnly && types.includes('flat') && !types.includes('newbuild');
  return missing ? [...types, 'newbuild'] : types;
}
