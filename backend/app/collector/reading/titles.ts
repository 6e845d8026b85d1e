import { foldText } from '@kvartal/shared';
import { fractionNamedIn } from './fractions.ts';
import type { RawOffer } from './raw-offer.ts';

const MAX_TITLE_LENGTH = 300;

/** The word that comes first names the type: «комната в квартире», «дом на участке». */
const TYPE_WORDS = Object.entries({
  share: 'дол[яию](?![а-я])|част[ьи] дома|\\d+/\\d+ (?:квартиры|дома)',
  bed: 'койко',
  room: 'комнат[аыу](?![а-я])',
  flat: 'квартир|апарт|студи|своб[а-я.]* планировк|\\d+-?к(?![в])',
  townhouse: 'таунхаус|дуплекс',
  cottage: 'коттедж(?!н)',
  house: 'дома?(?![а-я])|дач[аиу](?![а-я])',
  plot: 'участ[ок]',
  office: 'офис',
  garage: 'гараж|машино-?мест',
  premises: 'склад|торгов|свободного назначения',
}).map(([type, words]) => ({ type, pattern: new RegExp(`(?<![а-я])(?:${words})`) }));

/** Thousands may be set apart, but the 2 of «корпус 2 140 м²» is indistinguishable from that. */
const NUMBER = String.raw`(?<![\d.,/])(?:\d{1,3}(?: \d{3})+|\d+)(?:[.,]\d+)?`;
const AREA = new RegExp(String.raw`${NUMBER} ?(?:м²|м2|кв\.? ?м)`, 'g');
const LAND = new RegExp(String.raw`${NUMBER} ?(?:сот|га(?![а-я]))`);
const FLOORS =
  /(?<![\d/])(-?\d{1,3}) ?(?:\/|из) ?(\d{1,3}) ?эт|этаж:? (-?\d{1,3}) ?(?:\/|из) ?(\d{1,3})/;

function typeNamedFirst(title: string): string | undefined {
  return TYPE_WORDS.map(({ type, pattern }) => ({ type, at: title.search(pattern) }))
    .filter(({ at }) => at >= 0)
    .sort((a, b) => a.at - b.at)[0]?.type;
}

/** The facts in a portal's title, such as «2-к. квартира, 54,3 м², 5/12 эт.». */
export function readTitle(written: string): RawOffer {
  const title = foldText(written.slice(0, MAX_TITLE_LENGTH));
  const propertyType = typeNamedFirst(title);
  const [firstArea, secondArea] = title.match(AREA) ?? [];
  const floors = FLOORS.exec(title);
  const rooms = /(?<![\d/.,])(\d\d?)(?:-?х)?[- ]?(?:к(?![а-я\d])|комн(?!ат[аы]? \d))/.exec(
    title,
  )?.[1];
  return {
    dealType: /посуточно|^(?:продажа|продам|аренда|сдам)/.exec(title)?.[0],
    propertyType,
    rooms: rooms ?? (title.includes('студи') ? '0' : undefined),
    areaM2: propertyType === 'room' ? firstArea : undefined,
    wholeAreaM2: propertyType === 'room' ? secondArea : firstArea,
    landM2: LAND.exec(title)?.[0],
    landStatus: /ижс|снт|днп|лпх/.exec(title)?.[0].toUpperCase(),
    floor: floors?.[1] ?? floors?.[3],
    floorsTotal: floors?.[2] ?? floors?.[4] ?? /(?<!\d)(\d\d?)-этажн/.exec(title)?.[1],
    shareFraction: fractionNamedIn(title),
    isApartments: title.includes('апарт') ? 'true' : undefined,
  };
}
