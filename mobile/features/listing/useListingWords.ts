import type { Language } from '@kvartal/shared';
import type { TFunction } from 'i18next';
import { useLanguage, useTranslation } from '@/locales';

/** What a plain function needs to write about a listing. */
export interface ListingWords {
  t: TFunction<'listing'>;
  language: Language;
}

export function useListingWords(): ListingWords {
  return { t: useTranslation('listing').t, language: useLanguage() };
}

/** Joins whatever is known with dots. */
export function dotted(parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join('\u00a0· ');
}
