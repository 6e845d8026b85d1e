import {
  FACTS,
  FILTERED_FACTS,
  filterFits,
  filterNamesOf,
  type FilteredFact,
  type PropertyKind,
  type SearchScope,
} from '@kvartal/shared';

export type SheetRow =
  FilteredFact | 'price' | 'unitPrice' | 'rooms' | 'area' | 'land' | 'floor' | 'floorsTotal';

const UTILITIES = ['hasGas', 'hasWater', 'hasElectricity', 'hasSewer'] as const;
const TENANTS = ['petsAllowed', 'childrenAllowed'] as const;

/** The rows that every sheet has wherever they fit, and so never puts under "More". */
const BASICS: SheetRow[] = ['price', 'rooms', 'area', 'land', 'floor'];

const FLAT: SheetRow[] = ['rooms', 'area', 'kitchenM2', 'floor', 'yearBuilt', 'material'];
const PART: SheetRow[] = ['area', 'rooms', 'floor', 'isAuction'];
const HOUSE: SheetRow[] = ['area', 'land', 'highway', 'mkadKm', ...UTILITIES];

/** What each type is chosen for, after its price. */
const CHOSEN_FOR: Record<PropertyKind, SheetRow[]> = {
  flat: [...FLAT, 'isApartments'],
  newbuild: ['rooms', 'area', 'completionYear', 'complex', 'repair', 'isApartments'],
  room: PART,
  share: PART,
  house: HOUSE,
  cottage: HOUSE,
  townhouse: HOUSE,
  plot: ['area', 'highway', 'mkadKm', 'landStatus', ...UTILITIES],
  office: ['unitPrice', 'area', 'officeClass'],
};
const ANY_TYPE: SheetRow[] = ['rooms', 'area', 'floor', 'isApartments'];
/** Tenants ask about the terms, and care less what the house is made of. */
const RENTED_FLAT: SheetRow[] = ['rooms', 'area', 'deposit', ...TENANTS];

export const isFact = (row: SheetRow): row is FilteredFact => row in FACTS;

function rowFits(row: SheetRow, scope: SearchScope): boolean {
  if (isFact(row)) return filterFits(filterNamesOf(row)[0]!, scope);
  return filterFits(row === 'rooms' ? row : `${row}Min`, scope);
}

/** The rows of a search's sheet. A fact that is named nowhere above goes under "More". */
export function sheetLayout(scope: SearchScope): { first: SheetRow[]; more: SheetRow[] } {
  const { dealType, types } = scope;
  const chosenFor = types.flatMap((type) =>
    dealType === 'rent' && type === 'flat' ? RENTED_FLAT : CHOSEN_FOR[type],
  );
  const first = new Set<SheetRow>([
    'price',
    'feePct',
    ...(types.length > 0 ? chosenFor : ANY_TYPE),
    ...BASICS,
  ]);
  const all: SheetRow[] = ['unitPrice', 'floorsTotal', ...FILTERED_FACTS];
  return {
    first: [...first].filter((row) => rowFits(row, scope)),
    more: all.filter((row) => !first.has(row) && rowFits(row, scope)),
  };
}

/** A plain yes-or-no fact is one chip among others, where the rest each have a row. */
export function isFeature(row: SheetRow): row is FilteredFact {
  const fact = isFact(row) ? FACTS[row] : undefined;
  return fact?.kind === 'flag' && !fact.warning && fact.filter !== 'either';
}
