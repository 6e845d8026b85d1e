import { foldText } from '@kvartal/shared';
import { capitalise, nameKey, typeOf } from './words.ts';

export interface Street {
  /** As people search for it: «2-я Владимирская улица», «проспект Мира». */
  name: string;
  /** Equal for all spellings of one street. */
  key: string;
}

/** Feminine, masculine, neuter and plural, after the short forms. */
const MODIFIERS = [
  ['б бол больш', 'Большая Большой Большое Большие'],
  ['м мал', 'Малая Малый Малое Малые'],
  ['верх верхн', 'Верхняя Верхний Верхнее Верхние'],
  ['ср сред средн', 'Средняя Средний Среднее Средние'],
  ['ниж нижн', 'Нижняя Нижний Нижнее Нижние'],
  ['нов', 'Новая Новый Новое Новые'],
  ['ст стар', 'Старая Старый Старое Старые'],
] as const;
const MODIFIER_FORMS = new Map(
  MODIFIERS.flatMap(([short, full]) =>
    foldText(`${short} ${full}`)
      .split(' ')
      .map((spelling) => [spelling, full.split(' ')] as const),
  ),
);
const TITLES = new Map([
  ['акад', 'Академика'],
  ['ак', 'Академика'],
  ['ген', 'Генерала'],
  ['марш', 'Маршала'],
  ['адм', 'Адмирала'],
]);
const ORDINAL_STEMS = 'перв втор трет четверт пят шест седьм восьм девят десят'.split(' ');
const ORDINAL_ENDINGS = 'яйе';
const ORDINAL = /^(\d+)-?(?:[аь]?я|[иоы]?й|о?е)$/;
const COUNT = /^(\d+)-?(?:ти|и|о?го|х)$/;
const MASCULINE = /(?:[иыо]й|ов|ев|ин)$/;
const SURNAME = /(?:ого|[ое]ва|ина|[ое]вой)$/;

function ordinalOf(folded: string): string | undefined {
  const inWords = ORDINAL_STEMS.indexOf(folded.replace(/(?:ая|ья|ый|ий|ое|ье)$/, ''));
  return inWords >= 0 ? String(inWords + 1) : ORDINAL.exec(folded)?.[1];
}

/** True for an ordinal or a word like «Большая», which cannot name a street alone. */
export function isQualifier(word: string): boolean {
  const folded = foldText(word);
  return MODIFIER_FORMS.has(folded) || ordinalOf(folded) !== undefined;
}

function genderOf(type: string): 0 | 1 | 2 {
  if (type === 'шоссе') return 2;
  return /[аяь]$/.test(type) ? 0 : 1;
}

/** One form for a word of a street's name, however it is inflected or cut short. */
export function streetWord(word: string): string {
  const folded = foldText(word);
  const type = typeOf(folded);
  const full =
    MODIFIER_FORMS.get(folded)?.[0] ?? (type?.kind === 'street' ? type.type : TITLES.get(folded));
  return ordinalOf(folded) ?? COUNT.exec(folded)?.[1] ?? nameKey(full ?? word);
}

function showStreet(words: string[], type: string): string {
  const gender = genderOf(type);
  // In «ул. М. Горького» the letter is an initial.
  const ofPerson = words.some((word) => SURNAME.test(word));
  const plural = words.some((word) => /[^и]ки$/.test(word));
  const ordinals: string[] = [];
  const modifiers: string[] = [];
  const rest: string[] = [];
  for (const word of words) {
    const folded = foldText(word);
    // «улица 100-й Дивизии» is not the hundredth street.
    const ordinal = gender === 0 && folded.endsWith('й') ? undefined : ORDINAL.exec(folded)?.[1];
    const modifier = MODIFIER_FORMS.get(folded)?.[plural ? 3 : gender];
    if (ordinal) ordinals.push(`${ordinal}-${ORDINAL_ENDINGS[gender]}`);
    else if (ofPerson && /^\p{L}$/u.test(word)) rest.push(`${capitalise(word)}.`);
    else if (modifier) modifiers.push(/[яйе]$/.test(folded) ? capitalise(word) : modifier);
    else rest.push(TITLES.get(folded) ?? (/^(?:года|лет)$/.test(word) ? word : capitalise(word)));
  }
  const name = [...modifiers, ...rest];
  const last = foldText(name.at(-1) ?? '');
  const agrees = gender === 1 ? MASCULINE.test(last) : /[ая]я$|[ое]е$/.test(last);
  const typeLast = rest.length <= 1 && agrees;
  return [...ordinals, ...(typeLast ? [...name, type] : [type, ...name])].join(' ');
}

/** A street with no type word is a улица, never a wildcard. */
export function nameStreet(words: string[], type = 'улица'): Street {
  const spoken = words.filter((word) => !/^(?:им|имени|№)$/i.test(word));
  const keyWords = spoken.flatMap((word) => streetWord(word).split(' '));
  return { name: showStreet(spoken, type), key: [...keyWords.sort(), type].join(' ') };
}
