import { isOrganisation, sellerKey, type Offer } from '@kvartal/shared';
import { memoize } from '../core/memo.ts';
import type { MemberRow } from '../db/tables/offers.ts';

const firmNamed = memoize((name) => (isOrganisation(name) ? sellerKey(name)! : null));

/** The seller's name as the five-listing rule counts it; null unless it is an organisation's. */
export const firmOf = ({ sellerName }: Offer) => (sellerName ? firmNamed(sellerName) : null);

export function marksOf(offers: readonly { offer: Offer }[]): string[] {
  const marks = offers.flatMap(({ offer }) => [offer.phone, firmOf(offer)]);
  return [...new Set(marks)].filter((mark) => mark !== null);
}

export type LiveMarks = Pick<MemberRow, 'livePhone' | 'liveFirm'>;

export const liveMarksOf = ({ livePhone, liveFirm }: LiveMarks) =>
  [livePhone, liveFirm].filter((mark) => mark !== null);
