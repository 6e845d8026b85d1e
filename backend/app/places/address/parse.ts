import { readParts, type NamedPart, type Part } from './parts.ts';
import { municipalitySeat, nameKey, ZELENOGRAD, type RegionVerdict } from './regions.ts';

export interface ParsedAddress {
  region: RegionVerdict;
  /** Equal for all spellings of one building. Null without a house number. */
  key: string | null;
  /** The key less its house: the town and whatever the house is numbered within. */
  baseKey: string | null;
  municipality: string | null;
  settlement: string | null;
  district: string | null;
  /** «микрорайон Павшино». */
  quarter: string | null;
  /** A garden or cottage village: «СНТ Дружба». */
  estate: string | null;
  /** «ЖК Спутник». */
  complex: string | null;
  street: string | null;
  /** «12Ак1», «вл9», «к527». */
  house: string | null;
  stations: string[];
  flatNumber: string | null;
  plotNumber: string | null;
}

const MAX_ADDRESS_LENGTH = 500;
const MAX_SEGMENT_LENGTH = 200;
const MEMO_SIZE = 30_000;

const LATIN = 'acekopxyABCEHKMOPTX';
const CYRILLIC = 'асекорхуАВСЕНКМОРТХ';

function repairLatin(segment: string): string {
  return segment.replace(/[\p{L}\d]+/gu, (word) =>
    /[а-яё]/i.test(word)
      ? word.replace(/[a-z]/gi, (letter) => CYRILLIC[LATIN.indexOf(letter)] ?? letter)
      : word,
  );
}

// Streets and house numbers recur far more often than whole addresses do.
const memo = new Map<string, Part[]>();

function segmentParts(segment: string): Part[] {
  let parts = memo.get(segment);
  if (!parts) {
    if (memo.size >= MEMO_SIZE) memo.clear();
    // The copy lets go of the feed chunk that V8 would keep alive behind a substring.
    const own = Buffer.from(segment).toString();
    parts = readParts(repairLatin(own.normalize().replace(/\s+/g, ' ').replace(/[‐-―]/g, '-')));
    memo.set(own, parts);
  }
  return parts;
}

export function addressParts(text: string): Part[] {
  if (text.length > MAX_ADDRESS_LENGTH) return [];
  const segments = text.replace(/,(?=\s*олимпийская деревня)/i, ' ').split(/[,;()]/);
  if (segments.some((segment) => segment.length > MAX_SEGMENT_LENGTH)) return [];
  const parts: Part[] = [];
  for (const segment of segments) {
    for (const part of segmentParts(segment)) {
      const previous = parts.at(-1);
      // A house of its own shows that the number before it belonged to a name: «Горки 10, 5».
      if (
        part.kind === 'house' &&
        part.numbers.main &&
        previous?.kind === 'house' &&
        previous.orNamed
      ) {
        parts.splice(-2, 2, previous.orNamed);
      }
      parts.push(part);
    }
  }
  return parts;
}

const isAdjective = (part: NamedPart) => /[ая]я$/.test(part.key);

function judgeRegion(parts: Part[]): RegionVerdict {
  let stated: RegionVerdict | undefined;
  let implied: RegionVerdict | undefined;
  for (const part of parts) {
    if (part.kind === 'region') {
      if (part.region === 'elsewhere') return 'elsewhere';
      // «Москва, Московская область, Химки» is in the oblast.
      if (stated !== 'oblast') stated = part.region;
    } else if (part.kind === 'town') {
      // The towns of Moscow and its oblast are all known, so any other lies elsewhere.
      implied ??= part.known?.region ?? 'elsewhere';
    } else if (part.kind === 'bare') implied ??= part.known?.region;
    else if (part.kind === 'okrug') implied ??= 'moscow';
    else if (part.kind === 'municipality' || part.kind === 'settlement') {
      if (part.known?.region === 'moscow') implied ??= 'moscow';
      else if (part.kind === 'municipality' && municipalitySeat(part.name)) implied ??= 'oblast';
    }
  }
  return stated ?? implied ?? 'unknown';
}

interface Found {
  town?: NamedPart;
  village?: NamedPart;
  municipality?: string;
  district?: NamedPart;
  quarter?: NamedPart;
  estate?: NamedPart;
  complex?: NamedPart;
  street?: NamedPart;
  /** «22-й км» after a highway, or «2-я очередь» of a complex. */
  kilometre?: NamedPart;
  phase?: NamedPart;
  stations: string[];
  main: string;
  blocks: string;
  flat: string | null;
}

/** Decides what a name with no type word is, from its neighbours. */
function kindOfBare(parts: Part[], index: number, found: Found, region: RegionVerdict) {
  const part = parts[index] as NamedPart;
  const next = parts[index + 1]?.kind;
  const pastHouse = found.main !== '' || found.blocks !== '';
  const hasStreet = found.street !== undefined || parts.some(({ kind }) => kind === 'street');
  const leadsToHouse = !hasStreet && !pastHouse && (next === 'house' || next === 'kilometre');
  if (part.known?.region === region && !(leadsToHouse && found.town)) {
    // In «Москва, Кубинка, 14» the town's namesake is a street; Zelenograd has houses of its own.
    if (found.stations.length === 0 || next === 'street' || part.name === ZELENOGRAD) return 'town';
  }
  if (pastHouse && /\d/.test(part.key)) return 'house';
  if (pastHouse && (region === 'moscow' || isAdjective(part))) return 'station';
  if (leadsToHouse || (!hasStreet && next === undefined && !pastHouse)) {
    const needsSettlement = region === 'oblast' && !found.town && !found.village && !found.estate;
    if (needsSettlement && !isAdjective(part)) return 'settlement';
    if (leadsToHouse || found.stations.length === 0) return 'street';
  }
  return found.stations.length > 0 ? 'station' : 'settlement';
}

function gather(parts: Part[], region: RegionVerdict): Found {
  const found: Found = { stations: [], main: '', blocks: '', flat: null };
  parts.forEach((part, index) => {
    if (part.kind === 'region' || part.kind === 'okrug') return;
    if (part.kind === 'house') {
      const { main, blocks, flat } = part.numbers;
      if (main && found.main) found.blocks += `,${main}`;
      found.main ||= main;
      found.blocks += blocks;
      found.flat ??= flat;
      return;
    }
    const kind = part.kind === 'bare' ? kindOfBare(parts, index, found, region) : part.kind;
    const seat = region === 'moscow' ? undefined : municipalitySeat(part.name);
    const isMunicipality = region === 'moscow' && part.known?.kind === 'municipality';
    // What is not understood after the house («блок 3») may be what tells two buildings apart.
    if (kind === 'house') found.blocks += `,${part.key}`;
    else if (kind === 'station') found.stations.push(part.name);
    else if (kind === 'district' && seat && region === 'oblast' && !found.town)
      found.municipality = seat;
    else if (
      kind === 'municipality' ||
      (isMunicipality && (kind === 'town' || kind === 'settlement'))
    ) {
      if (seat) found.municipality = seat;
      else found.municipality ??= part.known?.name ?? part.name;
    } else if (kind === 'town' || kind === 'settlement') {
      if (kind === 'town' || (region === 'moscow' && part.known?.region === region))
        found.town = part;
      else found.village = part;
    } else if (kind !== 'street' || !found.main) found[kind] = part;
    // In «Новорижское шоссе, д. Покровское, 5» the highway only gives the direction.
    const holdsHouse = kind === 'settlement' || kind === 'estate';
    if (holdsHouse && found.street?.type === 'шоссе' && !found.main) found.street = undefined;
  });
  return found;
}

const titled = (part: NamedPart | undefined) => (part ? `${part.type} ${part.name}` : null);

/** In Zelenograd the корпус is the whole address, and its hundreds give the микрорайон. */
function zelenogradBlock(
  { town, village, quarter, street, main, blocks }: Found,
  region: RegionVerdict,
) {
  const number = /^к?(\d{3,4}\D?)$/.exec(main + blocks)?.[1];
  if (!number || street || village) return null;
  if (town) return town.known?.name === ZELENOGRAD ? `к${number}` : null;
  const inItsQuarter = parseInt(quarter?.key ?? '') === Math.floor(parseInt(number) / 100);
  return inItsQuarter && (region === 'moscow' || region === 'unknown') ? `к${number}` : null;
}

/** The part of the key that says which town's streets are meant. With no town, it is Moscow. */
function townKey(
  { town, village, municipality, estate }: Found,
  region: RegionVerdict,
): string | null {
  if (region === 'elsewhere') return null;
  if (region === 'moscow') return town?.known?.name === ZELENOGRAD ? town.key : 'москва';
  const named = village?.key ?? town?.key ?? (municipality && nameKey(municipality));
  return named ?? (region === 'unknown' && !estate ? 'москва' : null);
}

/** What the house is numbered within. */
function holderKey({
  street,
  kilometre,
  complex,
  phase,
  quarter,
  estate,
  village,
}: Found): string | null {
  const within = estate ? `снт ${estate.key}/` : '';
  if (street || kilometre) {
    return within + (street?.street.key ?? '') + (kilometre ? ` ${kilometre.street.key} км` : '');
  }
  if (complex) return `${within}жк ${complex.key}${phase ? ` ${parseInt(phase.key)} этап` : ''}`;
  if (quarter) return `${within}${quarter.type} ${quarter.street.key}`;
  return within || (village ? `нп ${village.key}` : null);
}

export function parseAddress(text: string | null): ParsedAddress {
  const parts = addressParts(text ?? '');
  const stated = judgeRegion(parts);
  const found = gather(parts, stated);
  const { town, village, street, kilometre, main, blocks } = found;
  const block = zelenogradBlock(found, stated);
  const region = block ? 'moscow' : stated;

  const holder = holderKey(found);
  const townPart = townKey(found, region);
  const baseKey = block ? 'зеленоград|' : townPart && holder && `${townPart}|${holder}`;
  const onStreet = street !== undefined || kilometre !== undefined;
  // A developer's «Варшавское ш., стр. 4» numbers a building site, not the street.
  const numbered =
    main !== '' || (!onStreet && Boolean(found.complex ?? found.quarter) && /^[кс]/.test(blocks));
  const house = block ?? (numbered ? (onStreet ? main : main.replace(/^уч/, '')) + blocks : null);
  const townName = block ? ZELENOGRAD : (town?.known?.name ?? town?.name);
  const isPlot = main.startsWith('уч') || (found.estate !== undefined && !onStreet);
  return {
    region,
    key: baseKey && house && `${baseKey}|${house}`,
    baseKey,
    municipality: found.municipality ?? (village && townName) ?? null,
    settlement: village?.name ?? townName ?? null,
    district: found.district?.name ?? null,
    quarter: block ? null : titled(found.quarter),
    estate: titled(found.estate),
    complex: titled(found.complex),
    street: onStreet
      ? [street?.street.name, kilometre && `${kilometre.name} км`].filter(Boolean).join(', ')
      : null,
    house,
    stations: found.stations,
    flatNumber: found.flat,
    plotNumber: isPlot && main ? main.replace(/^уч/, '') : null,
  };
}
