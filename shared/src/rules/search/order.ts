import type { ResultOrder } from '../../domain/enums.ts';
import { Refusal } from '../../schemas/errors.ts';
import type { Measure } from './attributes.ts';
import { toQueryString } from './query-string.ts';
import type { CatalogueQuery } from './query.ts';

/** Every order but distance and commute: a listing's sort key is its measure times the sign. */
export const MEASURED_ORDERS: Record<
  Exclude<ResultOrder, 'distance' | 'commute'>,
  { measure: Measure; sign: 1 | -1 }
> = {
  newest: { measure: 'listedAt', sign: -1 },
  priceAsc: { measure: 'price', sign: 1 },
  priceDesc: { measure: 'price', sign: -1 },
  areaAsc: { measure: 'area', sign: 1 },
  areaDesc: { measure: 'area', sign: -1 },
  unitPriceAsc: { measure: 'unitPrice', sign: 1 },
  biggestCut: { measure: 'priceChange', sign: 1 },
  bestValue: { measure: 'vsEstimate', sign: 1 },
};

/** A place in an order: by rising key, then by rising id. A missing value has the key Infinity. */
export interface Rank<Id = string> {
  key: number;
  id: Id;
}

const CURSOR = /^([a-z\d]+)~(-?\d[\d.e-]*|Infinity)~([\w-]+)$/;

/** FNV-1a. It catches a cursor sent with the wrong query; a cursor holds nothing to protect. */
function fingerprint(query: CatalogueQuery): string {
  const text = toQueryString(query);
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x1000193);
  return (hash >>> 0).toString(36);
}

export function cursorAfter(query: CatalogueQuery, { key, id }: Rank<string | number>): string {
  return `${fingerprint(query)}~${String(key).replace('+', '')}~${id}`;
}

export function rankOfCursor(query: CatalogueQuery, cursor: string | undefined): Rank | null {
  if (!cursor) return null;
  const [, print, key, id] = CURSOR.exec(cursor) ?? [];
  if (id && print === fingerprint(query) && !Number.isNaN(Number(key)))
    return { key: Number(key), id };
  const message = 'is not from this search; start again from the first page';
  throw new Refusal('invalid', `cursor: ${message}`, [{ field: 'cursor', message }]);
}
