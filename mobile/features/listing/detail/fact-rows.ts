import {
  areaText,
  FACTS,
  factNamesOf,
  hasTrait,
  landText,
  numberText,
  PROPERTY_KIND_RULES,
  propertyKindText,
  type FactName,
  type ListingDetail,
  type ListingSummary,
} from '@kvartal/shared';
import { completionText } from '../card/card-texts';
import { factLabel, factPhrase, factValueText, factWord } from '@/locales/fact-texts';
import { dotted, type ListingWords } from '../useListingWords';

type Row = [label: string, value: string | false | 0 | null | undefined, note?: string];

function measureRows(listing: ListingSummary, { t, language }: ListingWords): Row[] {
  const { propertyType, areaM2, landM2, rooms, floor, floorsTotal } = listing;
  const { title, areaUnit } = PROPERTY_KIND_RULES[propertyType];
  const partOfFlat = title === 'room' || title === 'share';
  const inSotki = areaUnit === 'sotka' && areaM2 && landText(areaM2, language);
  const level = floor !== null && hasTrait(propertyType, 'floor') && numberText(floor, language);
  return [
    [
      t(partOfFlat ? `facts.${title}Area` : 'facts.area'),
      areaM2 && dotted([inSotki || null, areaText(areaM2, language)]),
    ],
    [t('facts.land'), areaUnit !== 'sotka' && landM2 && landText(landM2, language)],
    [
      t(partOfFlat ? 'facts.roomsInFlat' : 'facts.rooms'),
      hasTrait(propertyType, 'rooms') && rooms !== null && (rooms ? `${rooms}` : t('facts.studio')),
    ],
    level
      ? [t('facts.floor'), floorsTotal ? t('facts.floorOf', { level, floorsTotal }) : level]
      : [t('facts.floorsTotal'), floorsTotal && `${floorsTotal}`],
  ];
}

function factText(fact: FactName, { facts }: ListingSummary, words: ListingWords): Row[1] {
  const { t, language } = words;
  const row = FACTS[fact];
  const value = facts[fact];
  if (value === undefined || fact === 'completionQuarter') return null;
  if (fact === 'completionYear') return completionText(facts, words);
  if (row.kind === 'flag' && !row.warning) return t(value ? 'facts.yes' : 'facts.no');
  if (value === 0 && factWord(fact, 'zero', language)) return t('facts.none');
  return value !== false && factValueText(fact, value, language);
}

/** With one site, it goes without saying that a fact is that site's. */
function originText(fact: FactName, { factOrigins, sources }: ListingDetail, { t }: ListingWords) {
  const origin = factOrigins?.[fact];
  if (!origin) return null;
  if (origin.from !== 'offer')
    return t(origin.from === 'map' ? 'facts.fromMap' : 'facts.fromBuilding');
  const site = origin.sourceSite;
  return sources.some(({ sourceSite }) => sourceSite !== site) && t('facts.fromSite', { site });
}

function factRow(fact: FactName, listing: ListingDetail, words: ListingWords): Row {
  const hint = FACTS[fact].kind === 'flag' && factWord(fact, 'hint', words.language);
  const note = dotted([hint, originText(fact, listing, words)]);
  return [factLabel(fact, words.language), factText(fact, listing, words), note];
}

/** What buyers ask right after the title and the address. */
const MAIN_FACTS: FactName[] = [
  'kitchenM2',
  'repair',
  'material',
  'yearBuilt',
  'landStatus',
  'hasGas',
  'furnished',
];

/** "Kitchen 10 m² · Brick · Year built 2005". */
export function mainFactsText({ facts }: ListingSummary, { language }: ListingWords): string {
  return dotted(
    MAIN_FACTS.map(
      (fact) =>
        facts[fact] !== undefined &&
        factPhrase(fact, facts[fact], language).replace(/ /g, '\u00a0'),
    ),
  );
}

/** The known facts that matter for this type of property, in the order of the table of facts. */
export function factRows(listing: ListingDetail, words: ListingWords) {
  const { t, language } = words;
  const { dealType, propertyType } = listing;
  const rows: Row[] = [
    [t('facts.deal'), t(`deal.${dealType}`)],
    [t('facts.type'), propertyKindText(propertyType, language)],
    ...measureRows(listing, words),
    ...factNamesOf(propertyType, dealType).map((fact) => factRow(fact, listing, words)),
    [t('facts.district'), listing.district],
  ];
  return rows.flatMap(([label, value, note]) => (value ? [{ label, value, note }] : []));
}
