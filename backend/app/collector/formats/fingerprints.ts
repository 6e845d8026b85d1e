import { hash } from 'node:crypto';
import { FACT_NAMES } from '@kvartal/shared';
import type { Fingerprints } from './batches.ts';
import type { ReadingOptions } from './options.ts';

/** Raise it with any change to what a record is read as. A new fact needs no raise. */
export const READING_RULES_VERSION = 2;

/** An offer that another version has read is read again, though its record is the same. */
export const READER_VERSION = READING_RULES_VERSION * 1000 + FACT_NAMES.length;

/** Stored fingerprints tell a record that changed from a reader that did, so this never changes. */
const SALT_VERSION = 1;
const HEX_DIGITS = 13;
const RANGE = 16 ** HEX_DIGITS;

/** The records that an earlier run has read. */
export interface KnownRecords {
  isKnown: (fingerprint: number) => boolean;
  /** The options that their fingerprints were made with, if they were not today's. */
  saltedWith?: ReadingOptions;
}

/** SHA-1 for its speed: a source gains nothing by making two of its own records collide. */
function digest(data: string | Uint8Array): number {
  return parseInt(hash('sha1', data).slice(0, HEX_DIGITS), 16);
}

export function fingerprintsFor(
  options: ReadingOptions,
  isKnown: KnownRecords['isKnown'],
): Fingerprints {
  const settings = Object.entries(options).filter(([name, value]) => value && name !== 'at');
  const salt = digest(
    JSON.stringify([SALT_VERSION, settings.sort(([a], [b]) => (a < b ? -1 : 1))]),
  );
  return {
    of: (record) => (digest(record) + salt) % RANGE,
    unchanged: (fingerprint) => (isKnown(fingerprint) ? { unchanged: fingerprint } : null),
  };
}
