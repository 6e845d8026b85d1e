/** What the numbers at the end of an address say. */
export interface HouseNumbers {
  /** As it is shown and compared: «12А/1», «вл9». Empty if the text gives only a корпус. */
  main: string;
  /** The корпус, строение and the like: «к2с4». */
  blocks: string;
  /** A flat's or an office's number. */
  flat: string | null;
  /** A «помещение» may hold several of those, or be a part of one. */
  premises: string | null;
}

const INNER_UNIT =
  /(?<![а-я])(кв|квартира|ап|апарт|апартаменты?|пом|помещ|помещение|оф|офис|ком|комн|комната|эт|этаж|под|подъезд|секц|секция)[\s№]*(\d[\d/-]*[а-я]?(?![а-я\d])|[ivx]+)/g;
const NUMBERED_UNIT = /(?<![\d/.-])\d+(?:-?й)?\s*(?:эт|этаж|подъезд|секция)$/;

// Markers become Latin capitals, so that they cannot be taken for a house letter afterwards.
const MARKERS: [RegExp, string][] = [
  [/^(?:жилой\s+)?(?:дом|д|здание|зд)\s*(?=\d|вл)/, ''],
  [/^(?:домовладение|владение|домовл|влад|двлд|влд|вл|дв)\s*(?=\d)/, 'V'],
  [/^(?:земельный\s+участок|участок|уч-к|уч|з\/у|зу)\s*(?=\d)/, 'U'],
  [/корпус|корп|кор/g, 'K'],
  [/строение|строен|стр/g, 'S'],
  [/сооружение|соор/g, 'O'],
  [/здание|зд/g, 'Z'],
  [/литера|литер|лит/g, 'L'],
  [/к(?=\s*\d)/g, 'K'],
  [/с(?=\s*\d)/g, 'S'],
  // «4кБ» and «1ГсА», but not «22 км».
  [/(?:(?<=\d\s?[а-я]?)к\s?|^к\s)(?=[a-zа-лн-я](?![а-я]))/g, 'K'],
  [/(?:(?<=(?:\d|K)\s?[а-я]?)с\s?|^с\s)(?=[a-zа-я](?![а-я]))/g, 'S'],
];
const SHOWN: Record<string, string> = {
  V: 'вл',
  U: 'уч',
  K: 'к',
  S: 'с',
  O: 'соор',
  Z: 'зд',
  L: 'лит',
};

const VALUE = String.raw`\d{1,5}[а-я]?(?:[/.-]\d{1,5}[а-я]?){0,3}`;
const WELL_FORMED = new RegExp(`^([VU]?${VALUE})?((?:[KSOZL](?:${VALUE}|[a-zа-я]\\d{0,2})){0,4})$`);
const LATIN_LETTERS: Record<string, string> = { a: 'а', c: 'с', e: 'е', k: 'к' };

const show = (marked = '') =>
  marked.replace(/\p{L}/gu, (sign) => SHOWN[sign] ?? sign.toUpperCase());

/** Reads folded words that are a house's numbers and nothing else, such as «д 12а корп 1 кв 5». */
export function readHouse(folded: string): HouseNumbers | null {
  let flat: string | null = null;
  let premises: string | null = null;
  let text = folded
    .replace(INNER_UNIT, (_, unit: string, value: string) => {
      if (/^(?:кв|ап|оф)/.test(unit)) flat = value;
      else if (unit.startsWith('пом') && /^\d/.test(value)) premises = value;
      return '';
    })
    .replace(NUMBERED_UNIT, '')
    .replace(/[acek]/g, (letter) => LATIN_LETTERS[letter] ?? letter)
    .replace(/№|\bno?(?=\s*\d)/g, ' ')
    .trim();
  // Spaces are dropped below, which must not turn «5 7» into 57, nor the ordinal «2-я» into a house.
  if (/\d\s+\d|\d-?[яй](?![а-я])/.test(text)) return null;
  for (const [marker, sign] of MARKERS) text = text.replace(marker, sign);
  const match = WELL_FORMED.exec(text.replace(/\s|-(?=[а-яKS])/g, '').replace(/([KS])\1/, '$1'));
  // House 0 fills a required field.
  return (
    match && {
      main: match[1] === '0' ? '' : show(match[1]),
      blocks: show(match[2]),
      flat,
      premises,
    }
  );
}

/** The number by which a house is ordered along its street. */
export const houseNumberOf = (house: string) => Number(/\d+/.exec(house)?.[0] ?? 0);
