import type { Offer } from '@kvartal/shared';
import type { AddressReading } from '../places/index.ts';

export type RejectionReason =
  | 'no-id'
  | 'repeated-id'
  | 'not-on-offer'
  | 'no-price'
  | 'doubtful-price'
  | 'foreign-currency'
  | 'nightly-or-bed-rent'
  | 'deal-not-covered'
  | 'type-not-covered'
  | 'outside-region'
  | 'unreadable-value'
  | 'unreadable-page';

export interface Rejection {
  /** Null when even the id could not be read. */
  id: string | null;
  /** What the run counts it under. */
  reason: RejectionReason;
  /** The value at fault and where it stands, for a person. */
  detail: string;
}

/** An optional value that could not be read or believed. Its offer stays, without it. */
export interface DroppedValue {
  field: string;
  /** The value and where it stands, for a person. */
  detail: string;
}

export interface AcceptedReading {
  offer: Offer;
  address: AddressReading;
  /**
   * A 52-bit hash of the record's text and the reading options. It is null for a record that must
   * be read on every run: its text cannot be told from its neighbours', or it will expire.
   */
  fingerprint: number | null;
  dropped: DroppedValue[];
}

export type OfferReading = AcceptedReading | { rejection: Rejection };

/** A record whose fingerprint the caller knows, so it was not read again. */
export interface UnchangedRecord {
  unchanged: number;
}

export function repeatedId(id: string): Rejection {
  return { id, reason: 'repeated-id', detail: 'an earlier offer has this id' };
}
