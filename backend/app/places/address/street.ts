import { foldText } from '@kvartal/shared';
import { nameKey } from './regions.ts';

export interface Street {
  /** As people search for it: «2-я Владимирская улица», «проспект Мира». */
  name: string;
  /** Equal for all spellings of one street. */
  key: string;
}

/** Each type with its other spellings. «Пр.» is проезд, as on Avito. */
export const STREET_TYPES: Record<string, string> = {
  улица: 'ул',
  переулок: 'пер',
  проспект: 'просп пр-т пр-кт пркт',
  проезд: 'пр пр-д пр-зд',
  бульвар: 'б-р бул бульв',
  шоссе: 'ш',
  набережная: 'наб',
  площадь: 'пл',
  аллея: 'ал',
  тупик: 'туп',
  линия: 'лн',
  просек: '',
  просека: '',
  магистраль: '',
  тракт: '',
};

type Genders = [feminine: string, masculine: string, neuter: string];

const MODIFIERS: [RegExp, Genders][] = [
  [/^(?:б|бол|больш(?:ая|ой|ое)?)$/, ['Большая', 'Большой', 'Большое']],
  [/^(?:м|мал(?:ая|ый|ое)?)$/, ['Малая', 'Малый', 'Малое']],
  [/^верх(?:н(?:яя|ий|ее)?)?$/, ['Верхняя', 'Верхний', 'Верхнее']],
  [/^ср(?:ед(?:н(?:яя|ий|ее)?)?)?$/, ['Средняя', 'Средний', 'Среднее']],
  [/^ниж(?:н(?:яя|ий|ее)?)?$/, ['Нижняя', 'Нижний', 'Нижнее']],
  [/^нов(?:ая|ый|ое)?$/, ['Новая', 'Новый', 'Новое']],
  [/^ст(?:ар(?:ая|ый|ое)?)?$/, ['Старая', 'Старый', 'Старое']],
];
const TITLES = new Map([
  ['акад', 'Академика'],
  ['ак', 'Академика'],
  ['ген', 'Генерала'],
  ['марш', 'Маршала'],
  ['адм', 'Адмирала'],
]);
const ORDINAL_STEMS = 'перв втор трет четверт пят шест седьм восьм девят десят'.split(' ');
const ORDINAL_ENDINGS: Genders = ['я', 'й', 'е'];
const ORDINAL = /^(\d+)-?(?:[аь]?я|[иоы]?й|о?е)$/;
const COUNT = /^(\d+)-?(?:ти|и|о?го|х)$/;
const ADJECTIVE = /(?:[ая]я|[иы]й|[ое]е|[вдкнст]ой)$/;
const POSSESSIVE = /(?:ов|ев|ин)$/;
const SURNAME = /(?:ого|[ое]ва|ина|[ое]вой)$/;

export const capitalise = (word: string) => word.charAt(0).toUpperCase() + word.slice(1);

const modifierOf = (folded: string) => MODIFIERS.find(([spelling]) => spelling.test(folded))?.[1];

function ordinalOf(folded: string): string | undefined {
  const inWords = ORDINAL_STEMS.indexOf(folded.replace(/(?:ая|ья|ый|ий|ое|ье)$/, ''));
  return inWords >= 0 ? String(inWords + 1) : ORDINAL.exec(folded)?.[1];
}

/** True for an ordinal or a word like «Большая», which cannot name a street alone. */
export function isQualifier(word: string): boolean {
  const folded = foldText(word);
  return modifierOf(folded) !== undefined || ordinalOf(folded) !== undefined;
}

function genderOf(type: string): 0 | 1 | 2 {
  if (type === 'шоссе') return 2;
  return /[аяь]$/.test(type) ? 0 : 1;
}

/** One form for a word of a street's name, however it is inflected or cut short. */
export function streetWord(word: string): string {
  const folded = foldText(word);
  const full = modifierOf(folded)?.[0] ?? TITLES.get(folded);
  return ordinalOf(folded) ?? COUNT.exec(folded)?.[1] ?? nameKey(full ?? word);
}

function showStreet(words: string[], type: string): string {
  const gender = genderOf(type);
  const ordinals: string[] = [];
  const modifiers: string[] = [];
  const rest: string[] = [];
  // In «ул. М. Горького» the letter is an initial.
  const ofPerson = words.some((word) => SURNAME.test(word));
  for (const word of words) {
    const folded = foldText(word);
    const ordinal = ORDINAL.exec(folded)?.[1];
    const modifier = words.length > 1 ? modifierOf(folded) : undefined;
    if (ordinal) ordinals.push(`${ordinal}-${ORDINAL_ENDINGS[gender]}`);
    else if (word.length === 1 && ofPerson && /\D/.test(word)) rest.push(`${capitalise(word)}.`);
    else if (modifier) modifiers.push(ADJECTIVE.test(folded) ? capitalise(word) : modifier[gender]);
    else rest.push(TITLES.get(folded) ?? (/^(?:года|лет)$/.test(word) ? word : capitalise(word)));
  }
  const last = foldText(rest.at(-1) ?? '');
  const agrees = ADJECTIVE.test(last) && (gender === 1 || !last.endsWith('й'));
  const typeLast = rest.length <= 1 && (agrees || (gender === 1 && POSSESSIVE.test(last)));
  const named = [...modifiers, ...rest];
  return [...ordinals, ...(typeLast ? [...named, type] : [type, ...named])].join(' ');
}

/** A street with no type word is a улица, never a wildcard. */
export function nameStreet(words: string[], type = 'улица'): Street {
  const spoken = words.filter((word, index) => index > 0 || !/^(?:им|имени)$/i.test(word));
  const keyWords = spoken.flatMap((word) => streetWord(word).split(' '));
  return { name: showStreet(spoken, type), key: [...keyWords.sort(), type].join(' ') };
}
