import { foldText } from '@kvartal/shared';

/** Parts of an address that lie inside its house, with their number on either side: «подъезд 2», «2-й подъезд». */
const INSIDE =
  '(?:подъезд|под|этаж|эт|квартира|кв|офис|оф|комната|комн|помещение|пом|домофон|вход)(?![а-я])';
const INSIDE_PART = new RegExp(
  String.raw`(?:^|[^а-я])${INSIDE}[\s.№]*\d+[а-я]?|,\s*\d+(?:-?[а-я]{1,2})?\s*${INSIDE}`,
  'g',
);

const wordsOf = (text: string): string[] => foldText(text).match(/[a-zа-я]+|\d+/g) ?? [];

const isNumber = (word: string) => /\d/.test(word);

/** The words up to the house's number and letter. Null if the address has no number. */
function houseOf(address: string): string | null {
  const words = wordsOf(foldText(address).replace(INSIDE_PART, ' '));
  const end = words.map(isNumber).lastIndexOf(true) + 1;
  return end === 0 ? null : words.slice(0, words[end]?.length === 1 ? end + 1 : end).join(' ');
}

/** Whether a pin that was placed for one text still holds: the house is the same, or is only now being named. */
export function isSamePlace(pinnedAt: string, typed: string): boolean {
  const house = houseOf(pinnedAt);
  if (house !== null) return house === houseOf(typed);
  return wordsOf(pinnedAt).every((word) => wordsOf(typed).includes(word));
}

/** Whether the text names more than a suggestion's label does, such as a street in the suggested town. */
export function saysMore(typed: string, label: string): boolean {
  return wordsOf(typed).some((start) => !wordsOf(label).some((word) => word.startsWith(start)));
}
