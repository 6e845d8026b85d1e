import {
  activeFilterNames,
  FACTS,
  factsFilteredOn,
  numberText,
  propertyKindText,
  RANGES,
  type CatalogueQuery,
  type FactFilterName,
  type FactValue,
  type FilteredFact,
  type FilterName,
  type Language,
  type LOCATION_FILTERS,
  type RangeName,
} from '@kvartal/shared';
import { factLabel, factValueText, factWord } from '@/locales/fact-texts';
import { i18n } from '@/locales';
import { locationChips } from './chosen-places';
import { sentQuery, withoutFact, withoutFilters } from './edits';
import { isRangeFact, rangeWordsOf } from './ranges';

/** One thing that narrows a search, in words, with the query that is left when it is dropped. */
interface Constraint {
  id: string;
  label: string;
  without: CatalogueQuery;
}

type RangeEnd = `${RangeName}${'Min' | 'Max'}`;
type LocationFilter = keyof typeof LOCATION_FILTERS;
type Words = ReturnType<typeof wordsOf>;

const wordsOf = (language: Language) => i18n.getFixedT(language, 'search');

export const roomsLabel = (count: number) => (count === 4 ? '4+' : String(count));

function rangeText(t: Words, write: (value: number) => string, min?: number, max?: number) {
  if (max === undefined) return min === undefined ? null : t('chips.from', { value: write(min) });
  if (min === undefined) return t('chips.upTo', { value: write(max) });
  if (min === max) return write(max);
  // "8–12 sotki": a unit that both ends share is written once.
  const [low, high] = [write(min), write(max)];
  // Its first letters are compared, since «сотка» and «соток» are one unit.
  const unitOf = (text: string) => text.replace(/^.*\d/, '');
  const sharesUnit = unitOf(low).slice(0, 4) === unitOf(high).slice(0, 4);
  return `${sharesUnit ? low.slice(0, low.length - unitOf(low).length) : low}–${high}`;
}

function rangeLabel(range: RangeName, query: CatalogueQuery, language: Language) {
  const { [`${range}Min` as const]: min, [`${range}Max` as const]: max } = query.filters;
  if (min === undefined && max === undefined) return null;
  const { name, write } = rangeWordsOf(range, query, language);
  const zero = isRangeFact(range) && max === 0 && factWord(range, 'zero', language);
  const text = rangeText(wordsOf(language), write, min, max);
  if (range === 'area') return text;
  return range === 'price' ? `${text} ₽` : zero || `${name} ${text}`;
}

/** "Kitchen from 10 m²", "No apartments", "Brick, Monolith, or not stated", "Class: A". */
function factFilterLabel(fact: FilteredFact, query: CatalogueQuery, language: Language) {
  const chosen = () => {
    const values = [query.filters[fact as FactFilterName]].flat() as FactValue[];
    const text = values.map((value) => factValueText(fact, value, language)).join(', ');
    return FACTS[fact].kind === 'name' ? `${factLabel(fact, language)}: ${text}` : text;
  };
  const filter = isRangeFact(fact) ? rangeLabel(fact, query, language) : chosen();
  const isLenient = query.filters.orUnknown?.includes(fact);
  return isLenient ? wordsOf(language)('chips.orUnstated', { filter }) : filter;
}

function otherLabels({ filters }: CatalogueQuery, language: Language) {
  const t = wordsOf(language);
  const { rooms = [], seller = [], publishedWithin, minDaysOnMarket, radiusKm = 0 } = filters;
  const counts = rooms.filter(Boolean).sort().map(roomsLabel).join(', ');
  const countsText = () => (counts === '1' ? t('chips.oneRoom') : t('chips.rooms', { counts }));
  return {
    rooms: () =>
      [rooms.includes(0) && t('filters.studio'), counts && countsText()].filter(Boolean).join(', '),
    seller: () => seller.map((kind) => i18n.getFixedT(language)(`seller.${kind}`)).join(', '),
    notFirstOrLast: () => t('filters.notFirstOrLast'),
    noAgencies: () => t('filters.noAgencies'),
    newbuildOnly: () => t('filters.newbuildOnly'),
    withPhotos: () => t('filters.withPhotos'),
    priceCut: () => t('filters.priceCut'),
    belowEstimate: () => t('filters.belowEstimate'),
    cheaperElsewhere: () => t('filters.cheaperElsewhere'),
    publishedWithin: () => t('chips.published', { count: publishedWithin ?? 0 }),
    minDaysOnMarket: () => t('chips.onMarket', { count: minDaysOnMarket ?? 0 }),
    radiusKm: () => t('chips.radius', { km: numberText(radiusKm, language, 2) }),
    url: () => t('chips.link'),
  } satisfies Record<
    Exclude<FilterName, RangeEnd | FactFilterName | LocationFilter | 'orUnknown'>,
    () => string
  >;
}

/** Every filter that is sent, and the map's bounds. */
export function constraintsOf(query: CatalogueQuery, language: Language): Constraint[] {
  const sent = sentQuery(query);
  const labels: Partial<Record<FilterName, () => string>> = otherLabels(sent, language);
  const others = activeFilterNames(sent.filters).map((name) => ({
    id: name,
    label: labels[name]?.(),
    without: withoutFilters(query, name),
  }));
  const ranges = RANGES.filter((range) => !isRangeFact(range)).map((name) => ({
    id: name,
    label: rangeLabel(name, sent, language),
    without: withoutFilters(query, `${name}Min`, `${name}Max`),
  }));
  const facts = factsFilteredOn(sent.filters).map((fact) => ({
    id: fact,
    label: factFilterLabel(fact, sent, language),
    without: withoutFact(query, fact),
  }));
  const places = locationChips(sent.filters, language).map(({ id, label, removal }) => ({
    id,
    label,
    without: { ...query, filters: { ...query.filters, ...removal } },
  }));
  const bounds = {
    id: 'bounds',
    label: query.bounds && wordsOf(language)('chips.bounds'),
    without: { ...query, bounds: null },
  };
  return [bounds, ...places, ...ranges, ...others, ...facts].flatMap(({ label, ...rest }) =>
    label ? [{ label, ...rest }] : [],
  );
}

export function typesLabel({ types }: CatalogueQuery, language: Language): string {
  return types.map((type) => propertyKindText(type, language)).join(', ');
}

/** "Rent · Flat · up to 60,000 ₽". */
export function searchName(query: CatalogueQuery, language: Language): string {
  return [
    i18n.getFixedT(language)(`deal.${query.dealType}`),
    typesLabel(query, language) || wordsOf(language)('everything'),
    ...constraintsOf(query, language).map(({ label }) => label),
  ].join(' · ');
}
