import { addressParts } from './parts.ts';
import { capitalise } from './words.ts';

/** «р-н Сокол» is searched for as «Сокол». An okrug is no district. */
export function districtName(text: string | null): string | null {
  const part = text
    ? addressParts(text).find(({ kind }) => kind !== 'region' && kind !== 'okrug')
    : undefined;
  if (!part || !('name' in part)) return null;
  // «Проспект Вернадского» is a district too.
  return part.kind === 'street' ? capitalise(part.street.name) : part.name;
}
