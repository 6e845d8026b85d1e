import { foldText } from '../../domain/text.ts';

/** Words that people add or drop freely: «Тверская» is the station and «ул. Тверская» alike. */
const OPTIONAL_WORDS = new Set(
  'ул улица м метро ст станция рн район г город пос поселок п пгт д дер деревня с село'.split(' '),
);

const FULL_WORDS = new Map(
  Object.entries({
    прт: 'проспект',
    пркт: 'проспект',
    просп: 'проспект',
    ш: 'шоссе',
    пер: 'переулок',
    бр: 'бульвар',
    бул: 'бульвар',
    наб: 'набережная',
    пл: 'площадь',
    прд: 'проезд',
    мкр: 'микрорайон',
    обл: 'область',
  }),
);

/** A name's words, folded and sorted, so that «пр-т Мира» and «Мира проспект» are one name. */
export function placeNameKey(name: string): string {
  const words = foldText(name)
    .replace(/(^| )(р|пр|б)-(н|к?т|д|р)(?![а-я])/g, '$1$2$3')
    .split(/[^a-zа-я\d]+/)
    .filter(Boolean)
    .map((word) => FULL_WORDS.get(word) ?? word);
  const telling = words.filter((word) => !OPTIONAL_WORDS.has(word));
  return (telling.length > 0 ? telling : words).sort().join(' ');
}

/** Sites add the line to an interchange's name: «Кунцевская (ФЛ)». */
export const plainStationName = (name: string) => name.replace(/ ?\([^()]*\)$/, '') || name;

export function stationNameKey(name: string): string {
  return placeNameKey(plainStationName(name).replace(/ (?:имени|им\.?) /i, ' '));
}
