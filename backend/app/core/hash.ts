import { crc32 } from 'node:zlib';

/** A 32-bit look-up key. Keys can collide, so whatever is found by one is compared in full. */
export function lookUpKey(text: string): number {
  return crc32(text);
}
