import type { SourceRecord } from '../normalise/raw-offer.ts';
import type { UnchangedRecord } from '../offer.ts';

export type RecordBatch = (SourceRecord | UnchangedRecord)[];

/** Pieces of an XML feed, each of which is expected to be exactly one offer under the root. */
export interface LonePieces {
  /** What a parser must be given before them. */
  opening: string;
  /** Of all the pieces, end to end. */
  bytes: Uint8Array;
  pieces: { size: number; fingerprint: number | null }[];
}

/**
 * Has another thread read the pieces, or declines with null. In the answer, null stands for a piece
 * that is not one well-formed offer.
 */
export type ReadAside<Pieces, Result> = (lone: Pieces) => Promise<(Result | null)[]> | null;

export interface Fingerprints {
  of(record: string | Uint8Array): number;
  /** Null unless an earlier run has read the record with this fingerprint. */
  unchanged(fingerprint: number): UnchangedRecord | null;
}
