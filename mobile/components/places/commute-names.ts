import type { CommutePlace, Language } from '@kvartal/shared';
import { i18n } from '@/locales';

/** A place from a link may have no name, and then goes by its number. */
export function commutePlaceName(place: CommutePlace | undefined, at: number, language: Language) {
  const unnamed = i18n.getFixedT(language, 'places')('commute.unnamed', { number: at + 1 });
  return place?.label?.trim() || unnamed;
}
