import { foldText } from '@kvartal/shared';
import { fractionNamedIn } from './fractions.ts';
import type { OfferField, RawOffer } from './raw-offer.ts';
import { dealNamed, propertyNamed } from './vocabulary.ts';

const MAX_TITLE_LENGTH = 300;
const NIGHTLY = 'посуточно';

/** The word that comes first names the type: «комната в квартире», «дом на участке». */
const PROPERTY_PATTERNS = Object.entries({
  'house-part': 'част[ьи] дома',
  share: 'дол[яию](?![а-я])|\\d+/\\d+ (?:квартиры|дома)',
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

const NUMBER = String.raw`(?<![\d.,/])(?:\d{1,3}(?: \d{3})+|\d+)(?:[.,]\d+)?`;
const AREA = new RegExp(String.raw`${NUMBER} ?(?:м²|м2|кв\.? ?м)`, 'g');
const LAND = new RegExp(String.raw`${NUMBER} ?(?:сот|га(?![а-я]))`);
const AUCTION = /(?<!не |без )аукцион|с торгов(?![а-я])/;
const FLOORS =
  /(?<![\d/])(-?\d{1,3}) ?(?:\/|из) ?(\d{1,3}) ?эт|этаж:? (-?\d{1,3}) ?(?:\/|из) ?(\d{1,3})/;

function typeNamedFirst(title: string): string | undefined {
  return PROPERTY_PATTERNS.map(({ type, pattern }) => ({ type, at: title.search(pattern) }))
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
    dealType:
      title.includes(NIGHTLY) && !title.includes('не посуточно')
        ? NIGHTLY
        : /^(?:продажа|продам|аренда|сдам)/.exec(title)?.[0],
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
    isAuction: AUCTION.test(title) ? 'true' : undefined,
  };
}

/** Fills an offer's gaps from its title. */
export function withTitleFacts(raw: RawOffer, title: string): RawOffer {
  const facts = readTitle(title);
  const offer = { ...raw };
  for (const [field, text] of Object.entries(facts) as [OfferField, string | undefined][]) {
    if (text) offer[field] ??= text;
  }
  if (facts.dealType === NIGHTLY && dealNamed(raw.dealType) === 'rent') offer.dealType = NIGHTLY;
  if (facts.isAuction) offer.isAuction = facts.isAuction;

  // Portals file a part under the whole one's type, so its price would pass for the whole one's.
  const stated = propertyNamed(raw.propertyType);
  const part = facts.propertyType;
  if (propertyNamed(part) === 'share' && stated !== 'share' && (stated || !raw.propertyType)) {
    return { ...offer, propertyType: part, wholeAreaM2: offer.wholeAreaM2 ?? raw.areaM2 };
  }
  if ((part === 'room' || part === 'bed') && stated === 'flat') {
    return { ...offer, propertyType: part, areaM2: facts.areaM2 };
  }
  return offer;
}
