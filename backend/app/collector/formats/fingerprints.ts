import { hash } from 'node:crypto';
import type { Fingerprints } from './batches.ts';
import type { ReadingOptions } from './options.ts';

/** Raise it with any change to what a record is read as, so that stored offers are read again. */
const READER_VERSION = 1;

const HEX_DIGITS = 13;
const RANGE = 16 ** HEX_DIGITS;

/** SHA-1 for its speed: a source gains nothing by making two of its own records collide. */
function digest(data: string | Uint8Array): number {
  return parseInt(hash('sha1', data).slice(0, HEX_DIGITS), 16);
}

export function fingerprintsFor(
  options: ReadingOptions,
  isKnown: (fingerprint: number) => boolean,
): Fingerprints {
  const settings = Object.entries(options).filter(([, value]) => value);
  const salt = digest(
    JSON.stringify([READER_VERSION, settings.sort(([a], [b]) => (a < b ? -1 : 1))]),
  );
  return { of: (record) => (digest(record) + salt) % RANGE, isKnown };
}
