import { getRandomBytes } from 'expo-crypto';

/** Not `randomUUID`, which browsers withhold from pages served over plain HTTP. */
export function randomId(): string {
  return Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0')).join('');
}
