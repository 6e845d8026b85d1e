import { foldText } from '../text.ts';
import { FACTS, type FactName } from './table.ts';

const LAND_STATUSES: [key: string, words: RegExp][] = [
  ['ижс', /ижс|индивидуальное жилищное/],
  ['снт', /снт|садоводство|садов(од|ое)/],
  ['днп', /днп|дачное/],
  ['лпх', /лпх|личное подсобное/],
];

const LATIN_CLASSES: Record<string, string> = { а: 'a', б: 'b', в: 'b', с: 'c' };

/** How sites spell one name in many ways. Each rule is given the name's folded words. */
const SPELLING_RULES: Partial<Record<FactName, (words: string) => string>> = {
  highway: (words) => words.replace(/^(шоссе|ш) | (шоссе|ш)$/, ''),
  complex: (words) => words.replace(/^(жк|жилой комплекс) | жк$/, ''),
  officeClass: (words) =>
    words.replace(/^класс /, '').replace(/^[абвс](?=\+?$)/, (letter) => LATIN_CLASSES[letter]!),
  landStatus: (words) => LAND_STATUSES.find(([, pattern]) => pattern.test(words))?.[0] ?? words,
};

/** The form in which names are compared: «Каширское шоссе» is «каширское», and «В +» is «b+». */
export function factNameKey(fact: FactName, name: string): string {
  const words = foldText(name)
    .replaceAll(' +', '+')
    .replace(/[^\p{L}\d+]+/gu, ' ')
    .trim();
  return SPELLING_RULES[fact]?.(words) ?? words;
}

/** What stands for a value when a filter compares it. */
export function comparedAs<Value>(fact: FactName, value: Value): Value | string {
  return FACTS[fact].kind === 'name' ? factNameKey(fact, value as string) : value;
}
