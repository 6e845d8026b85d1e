import type { NamedPart, Part } from './parts.ts';
import { municipalitySeat, ZELENOGRAD, type RegionVerdict } from './regions.ts';
import type { NameKind } from './words.ts';

/** The parts of one address, by what each stands for. */
export interface Roles {
  region: RegionVerdict;
  municipality?: string;
  town?: NamedPart;
  village?: NamedPart;
  district?: NamedPart;
  quarter?: NamedPart;
  estate?: NamedPart;
  complex?: NamedPart;
  /** «2-я очередь» of a complex. */
  phase?: NamedPart;
  street?: NamedPart;
  /** «22-й км» of a highway. */
  kilometre?: NamedPart;
  /** A name after the house, with no region given: Avito's station, or somebody's village. */
  afterword?: NamedPart;
  stations: string[];
  main: string;
  blocks: string;
  flat: string | null;
  premises: string | null;
}

const isAdjective = (part: NamedPart) => /[ая]я$/.test(part.key);

function impliedRegion(part: NamedPart): RegionVerdict | undefined {
  // The towns of Moscow and its oblast are all known, so any other lies elsewhere.
  if (part.kind === 'town') return part.known?.region ?? 'elsewhere';
  if (part.kind === 'bare') return part.known?.region;
  if (part.kind === 'okrug') return 'moscow';
  if (part.kind !== 'municipality' && part.kind !== 'settlement') return undefined;
  if (part.known?.region === 'moscow') return 'moscow';
  return part.kind === 'municipality' && municipalitySeat(part.key) ? 'oblast' : undefined;
}

/** Portals file border towns under the wrong region: «Москва, Химки», «Московская область, Зеленоград». */
function regionOfLeadingTown(parts: Part[]): RegionVerdict | undefined {
  const index = parts.findIndex(({ kind }) => kind !== 'region');
  const part = parts[index];
  if ((part?.kind !== 'town' && part?.kind !== 'bare') || part.known?.kind !== 'settlement')
    return undefined;
  // In «Москва, Кубинка, 14» the town's namesake is a street.
  const mayBeStreet = part.kind === 'bare' && (parts[index + 1]?.kind ?? 'house') === 'house';
  if (part.known.region === 'elsewhere' || (mayBeStreet && part.known.name !== ZELENOGRAD))
    return undefined;
  return part.known.region;
}

function judgeRegion(parts: Part[]): RegionVerdict {
  let stated: RegionVerdict | undefined;
  let implied: RegionVerdict | undefined;
  for (const part of parts) {
    if (part.kind === 'region') {
      if (part.region === 'elsewhere') return 'elsewhere';
      stated = part.region;
    } else if (part.kind !== 'house') implied ??= impliedRegion(part);
  }
  return stated ? (regionOfLeadingTown(parts) ?? stated) : (implied ?? 'unknown');
}

type Role = NameKind | 'afterword' | 'unreadable';

/** Decides what a name with no type word is, from its neighbours. */
function roleOfBare(part: NamedPart, later: Part[], roles: Roles): Role {
  const { region, town, village, estate, street, stations } = roles;
  const next = later[0]?.kind;
  const pastHouse = roles.main !== '' || roles.blocks !== '';
  if (
    !/\p{L}{3}/u.test(part.key) ||
    (pastHouse && /\d|^(?:корп|стр|лит|блок|башня)/.test(part.key))
  ) {
    return 'unreadable';
  }
  const needsStreet = !street && !pastHouse && !later.some(({ kind }) => kind === 'street');
  const leadsToHouse = needsStreet && (next === 'house' || next === 'kilometre');
  const amongStations = stations.length > 0 && !leadsToHouse;
  if (part.known?.region === region && !amongStations) {
    if (!leadsToHouse || !town || part.known.name === ZELENOGRAD) return 'town';
  }
  if (amongStations) return 'station';
  if (pastHouse && (region === 'moscow' || isAdjective(part))) return 'station';
  if (pastHouse && region === 'unknown') return 'afterword';
  const needsSettlement = region === 'oblast' && !town && !village && !estate && !isAdjective(part);
  return (leadsToHouse || (needsStreet && !next)) && !needsSettlement ? 'street' : 'settlement';
}

function assignSettlement(
  roles: Roles,
  part: NamedPart,
  role: 'town' | 'settlement' | 'municipality',
) {
  const inMoscow = roles.region === 'moscow';
  const known = part.known?.region === roles.region ? part.known : undefined;
  if (role === 'municipality' || known?.kind === 'municipality') {
    roles.municipality =
      (inMoscow ? undefined : municipalitySeat(part.key)) ??
      roles.municipality ??
      known?.name ??
      part.name;
  } else if (role === 'town' || (inMoscow && known)) {
    roles.town = part;
  } else {
    // «п. Сосенское, д. Столбово»: the first of two holds the second.
    if (!roles.town && roles.village?.kind === 'settlement')
      roles.municipality ??= roles.village.name;
    roles.village = part;
  }
}

function assign(roles: Roles, part: NamedPart, role: Role): void {
  if (role === 'okrug') return;
  // In «Новорижское шоссе, д. Покровское, 5» the highway only gives the direction.
  if (
    (role === 'settlement' || role === 'estate') &&
    roles.street?.type === 'шоссе' &&
    !roles.main
  ) {
    if (part.kind !== 'bare' && !roles.kilometre) roles.street = undefined;
  }
  const isMunicipalDistrict =
    role === 'district' && roles.region === 'oblast' && !roles.town && municipalitySeat(part.key);
  if (role === 'town' || role === 'settlement' || role === 'municipality')
    assignSettlement(roles, part, role);
  else if (isMunicipalDistrict) assignSettlement(roles, part, 'municipality');
  else if (role === 'station') roles.stations.push(part.name);
  // What is not understood («блок 3») may be just what tells two buildings apart.
  else if (role === 'unreadable') roles.blocks += `, ${part.name}`;
  else if (role !== 'street' || !roles.main) roles[role] = part;
}

export function assignRoles(parts: Part[]): Roles {
  const roles: Roles = {
    region: judgeRegion(parts),
    stations: [],
    main: '',
    blocks: '',
    flat: null,
    premises: null,
  };
  for (let index = 0; index < parts.length; index++) {
    const part = parts[index] as Part;
    if (part.kind === 'region') continue;
    if (part.kind === 'house') {
      const { main, blocks, flat, premises } = part.numbers;
      roles.blocks += (main && roles.main ? `, ${main}` : '') + blocks;
      roles.main ||= main;
      roles.flat ??= flat;
      roles.premises ??= premises;
      continue;
    }
    const role = part.kind === 'bare' ? roleOfBare(part, parts.slice(index + 1), roles) : part.kind;
    const next = parts[index + 1];
    // «Горки 10» is a village, and no house.
    const longerName =
      role === 'settlement' && !part.known && next?.kind === 'house' && next.orNamed;
    assign(roles, longerName || part, role);
    if (longerName) index++;
  }
  return roles;
}
