import type { SellerKind } from '../../domain/enums.ts';
import { foldText } from '../../domain/text.ts';

/** What portals print when a seller gave no name. */
const NO_NAME = new Set(['', 'пользователь', 'частное лицо', 'собственник', 'агентство', 'агент']);

/** A seller's name in the form in which names are compared; undefined if it names nobody. */
export function sellerKey(name: string | null): string | undefined {
  const folded = foldText(name ?? '');
  return NO_NAME.has(folded) ? undefined : folded;
}

export interface Seller {
  site: string;
  phone: string | null;
  sellerType: SellerKind;
  /** As `sellerKey` gives it. */
  name: string | undefined;
}

/** Whether two offers for one home are from one seller. */
export function sameSeller(a: Seller, b: Seller): boolean {
  if (a.phone !== null && a.phone === b.phone) return true;
  if (a.sellerType === 'owner' && b.sellerType === 'owner') return true;
  if (a.site !== b.site || a.name !== b.name) return false;
  // A phone names a seller too, so two different ones are not "nobody".
  return a.name !== undefined || a.phone === null || b.phone === null;
}
