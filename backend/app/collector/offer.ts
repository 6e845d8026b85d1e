import type { Offer } from '@kvartal/shared';
import type { AddressReading } from '../places/index.ts';

export type RejectionReason =
  | 'no-id'
  | 'repeated-id'
  | 'no-price'
  | 'doubtful-price'
  | 'foreign-currency'
  | 'nightly-or-bed-rent'
  | 'deal-not-covered'
  | 'type-not-covered'
  | 'outside-region'
  | 'unreadable-value';

export interface Rejection {
  /** Null when even the id could not be read. */
  id: string | null;
  /** What the run counts it under. */
  reason: RejectionReason;
  /** The value at fault and where it stands, for a person. */
  detail: string;
}

/**
 * A fingerprint is a 52-bit hash of a record's text, the reading options and the reader's version.
 * It is null for a record whose text cannot be told from its neighbours'.
 */
export type OfferReading =
  { offer: Offer; address: AddressReading; fingerprint: number | null } | { rejection: Rejection };

/** A record whose fingerprint the caller knows, so it was not read again. */
export interface UnchangedRecord {
  unchanged: number;
}

export function repeatedId(id: string): Rejection {
  return { id, reason: 'repeated-id', detail: 'an earlier offer has this id' };
}
