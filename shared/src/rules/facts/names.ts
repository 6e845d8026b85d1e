import { foldText } from '../text.ts';
import { FACTS, type FactName } from './table.ts';

/** Words that sites add or drop freely: «Каширское шоссе» is «Каширское», «ЖК Весна» is «Весна». */
const OPTIONAL_WORDS = new Set(['шоссе', 'ш', 'жк', 'класс']);

/** An office's class is typed in either alphabet. */
const LATIN_CLASSES: Record<string, string> = { а: 'a', б: 'b', в: 'b', с: 'c' };

/** The form in which the spellings of a highway, complex, class or land status are compared. */
export function factNameKey(name: string): string {
  const words = foldText(name)
    .replace(/ ?\+/g, '+')
    .replace(/(^| )([абвс])(?=[+-]?$)/, (_, space, letter: string) => space + LATIN_CLASSES[letter])
    .split(/[^\p{L}\d+]+/u)
    .filter(Boolean);
  const telling = words.filter((word) => !OPTIONAL_WORDS.has(word));
  return (telling.length > 0 ? telling : words).join(' ');
}

/** What stands for a value when a filter compares it. */
export function comparedAs<Value>(fact: FactName, value: Value): Value | string {
  return FACTS[fact].kind === 'name' ? factNameKey(value as string) : value;
}
