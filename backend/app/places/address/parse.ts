import { addressParts, type NamedPart } from './parts.ts';
import { ZELENOGRAD, type RegionVerdict } from './regions.ts';
import { assignRoles, type Roles } from './roles.ts';
import { nameKey } from './words.ts';

export interface AddressReading {
  region: RegionVerdict;
  /** Equal for all spellings of one building. Null without a house number. */
  key: string | null;
  /** The key less its house: the town, and whatever the house is numbered within. */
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

const MOSCOW_KEY = 'москва';
const ZELENOGRAD_KEY = nameKey(ZELENOGRAD);

export const houseKey = (baseKey: string, house: string) => `${baseKey}|${house}`;

/** True if the key is of Moscow's own streets, as it also is when no town is named. */
export const isMoscowKey = (key: string) => key.startsWith(`${MOSCOW_KEY}|`);

const titled = (part: NamedPart | undefined) => (part ? `${part.type} ${part.name}` : null);

/** In Zelenograd the корпус is the whole address, and its hundreds give the микрорайон. */
function zelenogradBlock({
  region,
  town,
  village,
  quarter,
  street,
  main,
  blocks,
}: Roles): string | null {
  if ((!town && !quarter) || village || (street && main)) return null;
  const number = /^к?(\d{3,4}\D?)$/.exec(main + blocks)?.[1];
  if (!number) return null;
  const inItsQuarter = parseInt(quarter?.key ?? '') === Math.floor(parseInt(number) / 100);
  const isZelenograd = town
    ? town.key === ZELENOGRAD_KEY
    : inItsQuarter && (region === 'moscow' || region === 'unknown');
  return isZelenograd ? `к${number}` : null;
}

/** Which town's streets are meant. Within Moscow, only Zelenograd has its own. */
function townKey({ region, town, village, municipality, estate, afterword }: Roles): string | null {
  if (region === 'elsewhere') return null;
  if (region === 'moscow') return town?.key === ZELENOGRAD_KEY ? ZELENOGRAD_KEY : MOSCOW_KEY;
  const named = (village ?? town ?? afterword)?.key ?? (municipality && nameKey(municipality));
  return named ?? (region === 'unknown' && !estate ? MOSCOW_KEY : null);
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
  town,
}: Roles): string | null {
  const within = estate ? `снт ${estate.key}/` : '';
  if (kilometre) {
    return (
      within +
      `${street?.street.key ?? ''} ${kilometre.street.key}`.trim().split(' ').sort().join(' ')
    );
  }
  if (street) return within + street.street.key;
  if (complex) return `${within}жк ${complex.key}${phase ? `/${phase.street.key}` : ''}`;
  if (quarter) return within + quarter.street.key;
  // A town's houses stand on streets, so «Троицк, 5» has lost its street.
  const settlement = village ?? (town?.kind === 'settlement' ? town : undefined);
  return within || (settlement ? `нп ${settlement.key}` : null);
}

function houseNumber({ street, kilometre, complex, quarter, main, blocks }: Roles): string | null {
  // A developer's «Варшавское ш., стр. 4» numbers a building site, and a street has several of those.
  if (street ?? kilometre) return main ? main + blocks : null;
  if (main) return main.replace(/^уч/, '') + blocks;
  return (complex ?? quarter) && /^[кс]/.test(blocks) ? blocks : null;
}

function streetName({ street, kilometre }: Roles): string | null {
  const names = [street?.street.name, kilometre && `${kilometre.name} км`];
  return names.filter(Boolean).join(' ') || null;
}

export function parseAddress(text: string | null): AddressReading {
  const roles = assignRoles(addressParts(text ?? ''));
  const { town, village, estate, main } = roles;
  const block = zelenogradBlock(roles);
  const [townPart, holder] = block
    ? [ZELENOGRAD_KEY, `нп ${ZELENOGRAD_KEY}`]
    : [townKey(roles), holderKey(roles)];
  const baseKey = townPart && holder && `${townPart}|${holder}`;
  const house = block ?? houseNumber(roles);
  const townName = block ? ZELENOGRAD : (town?.known?.name ?? town?.name);
  const settlement = village?.name ?? townName ?? null;
  const municipality = roles.municipality ?? townName ?? null;
  const isPlot = main.startsWith('уч') || (main !== '' && estate && !roles.street);
  return {
    region: block ? 'moscow' : roles.region,
    key: baseKey && house && houseKey(baseKey, house),
    baseKey,
    municipality: municipality === settlement ? null : municipality,
    settlement,
    district: roles.district?.name ?? null,
    quarter: block ? null : titled(roles.quarter),
    estate: titled(estate),
    complex: titled(roles.complex),
    street: block ? null : streetName(roles),
    house,
    stations: roles.stations.filter(Boolean),
    flatNumber: roles.flat ?? roles.premises,
    plotNumber: isPlot ? main.replace(/^уч/, '') : null,
  };
}
