import {
  factsFilteredOn,
  FILTERS,
  numberText,
  parseTypedAmount,
  parseTypedNumber,
  PLACE_FILTER_OF_KIND,
  rangeProblems,
  RANGES,
  type CatalogueQuery,
  type Language,
  type ListingFilters,
  type RangeName,
  type SearchScope,
} from '@kvartal/shared';
import { withTypedPlaces } from '../query/chosen-places';
import { sentQuery } from '../query/edits';
import { isMoney, scaleOf } from '../query/ranges';

export type TypedRange = Exclude<RangeName, 'floor'>;
export type TypedField = `${TypedRange}${'Min' | 'Max'}`;

const TYPED_RANGES = RANGES.filter((range) => range !== 'floor');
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

const DECIMAL_MARK = { en: '.', ru: ',' };

/** Drops the binary dust of a change of unit: 8.2 × 100 is 819.9999999999999. */
const tidy = (value: number) => Number(value.toPrecision(14));

/** What a field shows: the typed text, or until there is one, the query's value. */
export function fieldText(
  { picked, typed }: FilterDraft,
  { range, field }: (typeof TYPED_FIELDS)[number],
  scope: SearchScope,
  language: Language,
): string {
  const value = picked[field];
  if (typed[field] !== undefined || value === undefined) return typed[field] ?? '';
  const shown = tidy(value / scaleOf(range, scope));
  if (isMoney(range)) return numberText(shown, language);
  // Not grouped: an edited "1,200" could be read in two ways.
  return String(shown).replace('.', DECIMAL_MARK[language]);
}

export const EMPTY_DRAFT: FilterDraft = { picked: {}, typed: {} };

/** Cards round a yearly rate or a sotka's price to a rouble, and a limit takes in all that shows as it. */
const ROUNDING_ROUBLES = 0.49;

function readTyped(
  { range, field }: (typeof TYPED_FIELDS)[number],
  text: string,
  scope: SearchScope,
) {
  const units = isMoney(range) ? parseTypedAmount(text) : parseTypedNumber(text);
  if (units === null) return null;
  const scale = scaleOf(range, scope);
  if (range !== 'unitPrice' || scale === 1) return tidy(units * scale);
  const widened = units + (field === 'unitPriceMax' ? ROUNDING_ROUBLES : -ROUNDING_ROUBLES);
  return Number((Math.max(0, widened) * scale).toFixed(4));
}

/** With a scheme, or a site's name and a slash. Closing punctuation is the sentence's. */
const LINK =
  /(?:https?:\/\/|(?<![\wа-яё.-])[\wа-яё.-]+\.(?:[a-z]{2,}|рф)\/)\S*[^\s.,;:!?…)\]>»"']/i;

/** The link in a pasted text. Apps share an advert as a sentence with its link. */
export function linkIn(text: string): string | undefined {
  return LINK.exec(text)?.[0];
}

/** The query that a draft means, and what keeps it from being applied. */
export function readDraft({ picked, typed }: FilterDraft, query: CatalogueQuery) {
  const problems: DraftProblems = {};
  const typedPlace = typed.place && !linkIn(typed.place) ? typed.place : '';
  const filters = { ...picked, ...withTypedPlaces(picked, typedPlace) };
  for (const name of ['place', ...Object.values(PLACE_FILTER_OF_KIND)] as const)
    if (filters[name] && !FILTERS[name].schema.safeParse(filters[name]).success)
      problems.place = 'places';

  for (const { range, field } of TYPED_FIELDS) {
    const text = typed[field]?.trim();
    if (text === undefined) continue;
    filters[field] = text
      ? FILTERS[field].schema.safeParse(readTyped({ range, field }, text, query)).data
      : undefined;
    if (text && filters[field] === undefined) {
      problems[range] = isMoney(range) ? 'amount' : 'number';
    }
  }

  const reversed = rangeProblems(sentQuery({ ...query, filters }).filters);
  for (const range of RANGES) {
    if (reversed.some(({ field }) => field === `${range}Min`)) problems[range] = 'order';
  }
  if (picked.orUnknown)
    filters.orUnknown = factsFilteredOn(filters).filter((fact) => picked.orUnknown?.includes(fact));
  return { query: { ...query, filters }, problems };
}
