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
  type ListingSummary,
} from '@kvartal/shared';
import { completionText } from '../card/card-texts';
import { factLabel, factValueText, factWord } from '@/locales/fact-texts';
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
    [t('facts.land'), hasTrait(propertyType, 'land') && landM2 && landText(landM2, language)],
    [
      t(partOfFlat ? 'facts.roomsInFlat' : 'facts.rooms'),
      hasTrait(propertyType, 'rooms') && rooms !== null && (rooms ? `${rooms}` : t('facts.studio')),
    ],
    level
      ? [t('facts.floor'), floorsTotal ? t('facts.floorOf', { level, floorsTotal }) : level]
      : [t('facts.floorsTotal'), floorsTotal && `${floorsTotal}`],
  ];
}

function factRow(fact: FactName, { facts }: ListingSummary, words: ListingWords): Row {
  const { t, language } = words;
  const row = FACTS[fact];
  const label = factLabel(fact, language);
  const value = facts[fact];
  if (value === undefined || fact === 'completionQuarter') return [label, null];
  if (fact === 'completionYear') return [label, completionText(facts, words)];
  if (row.kind === 'flag' && !row.warning) return [label, t(value ? 'facts.yes' : 'facts.no')];
  const isNone = value === 0 && factWord(fact, 'zero', language);
  const text = isNone ? t('facts.none') : factValueText(fact, value, language);
  return row.kind === 'flag'
    ? [label, value === true && text, factWord(fact, 'hint', language)]
    : [label, text];
}

/** The known facts that matter for this type of property, in the order of the table of facts. */
export function factRows(listing: ListingSummary, words: ListingWords) {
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
