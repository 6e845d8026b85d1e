import {
  areaText,
  hasTrait,
  landText,
  moneyText,
  numberText,
  percentText,
  PROPERTY_KIND_RULES,
  propertyKindText,
  factNamesOf,
  type ListingFacts,
  type ListingSummary,
} from '@kvartal/shared';
import { completionText } from '../card/card-texts';
import { dotted, type ListingWords } from '../useListingWords';

type Row = [label: string, value: string | false | 0 | null | undefined];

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

function extraValues(facts: ListingFacts, words: ListingWords) {
  const { t, language } = words;
  const { mkadKm, deposit, feePct } = facts;
  return {
    kitchenM2: facts.kitchenM2 && areaText(facts.kitchenM2, language),
    isApartments: facts.isApartments && t('facts.apartments'),
    complex: facts.complex,
    completionYear: completionText(facts, words),
    wholeAreaM2: facts.wholeAreaM2 && areaText(facts.wholeAreaM2, language),
    shareFraction: facts.shareFraction,
    landStatus: facts.landStatus,
    highway: facts.highway,
    mkadKm: mkadKm !== undefined && t('facts.km', { km: numberText(mkadKm, language, 1) }),
    officeClass: facts.officeClass,
    deposit: deposit === 0 ? t('facts.none') : deposit && moneyText(deposit, language),
    feePct: feePct === 0 ? t('facts.none') : feePct && percentText(feePct, language),
  };
}

/** The known facts that matter for this type of property, in the type table's order. */
export function factRows(listing: ListingSummary, words: ListingWords) {
  const { t, language } = words;
  const { dealType, propertyType } = listing;
  const extras = extraValues(listing.facts, words);
  const names = factNamesOf(propertyType, dealType).filter(
    (name): name is keyof typeof extras => name in extras,
  );
  const rows: Row[] = [
    [t('facts.deal'), t(`deal.${dealType}`)],
    [t('facts.type'), propertyKindText(propertyType, language)],
    ...measureRows(listing, words),
    ...names.map((name): Row => [t(`facts.${name}`), extras[name]]),
    [t('facts.district'), listing.district],
  ];
  return rows.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}
