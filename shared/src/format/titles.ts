import type { Language, PropertyKind } from '../domain/enums.ts';
import { countText, NBSP, numberText, type NounForms } from '../domain/numbers.ts';
import { PROPERTY_KIND_RULES, type PropertyKindRules } from '../domain/property-types.ts';
import type { ListingSummary } from '../schemas/listing.ts';
import { areaText, landText } from './measures.ts';

type TitledListing = Pick<
  ListingSummary,
  'propertyType' | 'areaM2' | 'landM2' | 'rooms' | 'floor' | 'floorsTotal' | 'facts'
>;

interface TitleWords {
  kinds: Record<PropertyKind, string>;
  flat(rooms: number, isNewbuild: boolean): string;
  inFlat(rooms: number): string;
  share(fraction: string | undefined, rooms: number | null): string;
  houseShare(fraction: string | undefined): string;
  outOf: string;
  inAll(area: string): string;
  floor(position: string): string;
  basement: string;
  storeys: NounForms;
  officeClass: string;
}

function aFlatOf(rooms: number): string {
  if (rooms === 0) return 'a studio';
  return `${[8, 11, 18].includes(rooms) ? 'an' : 'a'} ${rooms}-room flat`;
}

const inRussianFlat = (rooms: number) => (rooms === 0 ? 'в студии' : `в ${rooms}-комн. квартире`);

const WORDS: Record<Language, TitleWords> = {
  en: {
    kinds: {
      flat: 'Flat',
      newbuild: 'New-build',
      room: 'Room',
      share: 'Share',
      house: 'House',
      cottage: 'Cottage',
      townhouse: 'Townhouse',
      plot: 'Plot',
      office: 'Office',
    },
    flat: (rooms, isNewbuild) => {
      if (rooms === 0) return isNewbuild ? 'New-build studio' : 'Studio';
      return `${rooms}-room ${isNewbuild ? 'new-build' : 'flat'}`;
    },
    inFlat: (rooms) => `in ${aFlatOf(rooms)}`,
    share: (fraction, rooms) =>
      (fraction ? `${fraction} share` : 'Share') + (rooms === null ? '' : ` of ${aFlatOf(rooms)}`),
    houseShare: (fraction) => (fraction ? `${fraction} share of a house` : 'Part of a house'),
    outOf: 'of',
    inAll: (area) => `${area} in all`,
    floor: (position) => `floor${NBSP}${position}`,
    basement: 'basement',
    storeys: ['storey', 'storeys'],
    officeClass: 'class',
  },
  ru: {
    kinds: {
      flat: 'Квартира',
      newbuild: 'Новостройка',
      room: 'Комната',
      share: 'Доля',
      house: 'Дом',
      cottage: 'Коттедж',
      townhouse: 'Таунхаус',
      plot: 'Участок',
      office: 'Офис',
    },
    flat: (rooms, isNewbuild) => {
      if (rooms === 0) return isNewbuild ? 'Студия в новостройке' : 'Студия';
      return `${rooms}-комн. ${isNewbuild ? 'в новостройке' : 'квартира'}`;
    },
    inFlat: inRussianFlat,
    share: (fraction, rooms) => phrase('Доля', fraction, rooms !== null && inRussianFlat(rooms)),
    houseShare: (fraction) => (fraction ? `Доля ${fraction} в доме` : 'Часть дома'),
    outOf: 'из',
    inAll: (area) => `общая площадь ${area}`,
    floor: (position) => `${position}${NBSP}этаж`,
    basement: 'цоколь',
    storeys: ['этаж', 'этажа', 'этажей'],
    officeClass: 'класс',
  },
};

/** Unknown values drop out of a title, so a part may be any falsy value. */
type Part = string | false | 0 | null | undefined;

function phrase(...parts: Part[]): string {
  return parts.filter(Boolean).join(' ');
}

/** "Flat", "Участок". */
export function propertyKindText(kind: PropertyKind, language: Language): string {
  return WORDS[language].kinds[kind];
}

function floorPart({ floor, floorsTotal }: TitledListing, language: Language): Part {
  if (floor === null) return null;
  if (floor === 0 || floor === -1) return WORDS[language].basement;
  return WORDS[language].floor(
    numberText(floor, language) + (floorsTotal ? `/${floorsTotal}` : ''),
  );
}

function shareAreaPart({ areaM2, facts }: TitledListing, language: Language): Part {
  const whole = facts.wholeAreaM2 && areaText(facts.wholeAreaM2, language);
  if (!areaM2) return whole && WORDS[language].inAll(whole);
  if (!whole) return `≈${areaText(areaM2, language)}`;
  return [`≈${numberText(areaM2, language, 1)}`, WORDS[language].outOf, whole].join(NBSP);
}

function titleParts(listing: TitledListing, language: Language, showPlotM2: boolean): Part[] {
  const { propertyType, areaM2, landM2, rooms, floorsTotal, facts } = listing;
  const words = WORDS[language];
  const kind = words.kinds[propertyType];
  const area = areaM2 && areaText(areaM2, language);
  const floor = floorPart(listing, language);
  const byStyle: Record<PropertyKindRules['title'], () => Part[]> = {
    flat: () => [
      rooms === null ? kind : words.flat(rooms, propertyType === 'newbuild'),
      area,
      floor,
    ],
    room: () => [phrase(kind, area, rooms && words.inFlat(rooms)), floor],
    share: () => [
      landM2 ? words.houseShare(facts.shareFraction) : words.share(facts.shareFraction, rooms),
      shareAreaPart(listing, language),
      landM2 && landText(landM2, language),
    ],
    house: () => [
      phrase(kind, area),
      landM2 && landText(landM2, language),
      floorsTotal && countText(floorsTotal, words.storeys, language),
    ],
    plot: () => [
      phrase(kind, areaM2 && landText(areaM2, language)),
      showPlotM2 && area,
      facts.landStatus,
    ],
    office: () => [
      phrase(kind, area),
      facts.officeClass && words.officeClass + NBSP + facts.officeClass,
      floor,
    ],
  };
  return byStyle[PROPERTY_KIND_RULES[propertyType].title]();
}

/** "2-room flat · 54 m² · floor 7/12". Among other types a plot shows m² too, to compare by. */
export function listingTitle(
  listing: TitledListing,
  language: Language,
  { showPlotM2 = false } = {},
): string {
  return titleParts(listing, language, showPlotM2).filter(Boolean).join(`${NBSP}· `);
}
