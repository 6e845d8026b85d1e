import { foldText, type DealKind, type PropertyKind, type SellerKind } from '@kvartal/shared';
import { memoize } from '../../core/memo.ts';

const comparable = (word: string) => foldText(word.normalize('NFKC')).replace(/\.$/, '');

/** Looks a word up, whatever its case, among each meaning's comma-separated spellings. */
export function vocabulary<Meaning extends string>(
  spellings: Record<Meaning, string>,
): (word: string | undefined) => Meaning | undefined {
  const meanings = new Map(
    Object.entries<string>(spellings).flatMap(([meaning, words]) =>
      [meaning, ...words.split(',')].map((word) => [comparable(word), meaning as Meaning]),
    ),
  );
  const lookUp = memoize((word) => meanings.get(comparable(word)));
  return (word) => (word ? lookUp(word) : undefined);
}

export const dealNamed = vocabulary<DealKind | 'nightly'>({
  sale: 'продажа, продам, sell',
  rent: 'аренда, сдам, rent_long',
  nightly: 'посуточно, rent_short',
});

const HOUSE_PART = 'часть дома, house-part, houseShare';

export const propertyNamed = vocabulary<PropertyKind | 'bed'>({
  flat: 'квартира, квартиры, апартаменты, студия, apartment',
  newbuild: 'новостройка, newBuildingFlat',
  room: 'комната, комнаты',
  share: `доля, flatShare, ${HOUSE_PART}`,
  house: 'дом, дом с участком, house with lot, дача',
  cottage: 'коттедж',
  townhouse: 'таунхаус, дуплекс, duplex',
  plot: 'участок, земельный участок, земельные участки, lot, land, land-plot',
  office: 'офис, офисное помещение',
  bed: 'койко-место',
});

const partNamed = vocabulary({ 'house-part': HOUSE_PART });

export function isHousePart(word: string | undefined): boolean {
  return partNamed(word) !== undefined;
}

export const sellerNamed = vocabulary<Exclude<SellerKind, 'unknown'>>({
  owner: 'собственник, владелец, хозяин, homeowner',
  agency: `агентство, агент, риелтор, риэлтор, посредник, застройщик, представитель, agent, realtor,
    developer, representative, real_estate_agent, official_representative, representative_developer`,
});

const answerNamed = vocabulary({
  yes: 'да, true, истина, 1, 1.0, +, новостройка, новостройка апартаменты, новостройка пентхаус',
  no: 'нет, false, ложь, 0, 0.0, -',
});

export function isYes(word: string | undefined): boolean {
  return answerNamed(word) === 'yes';
}
