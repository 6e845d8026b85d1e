import { Refusal } from '@kvartal/shared';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '@/locales';
import { knownMessage } from '@/locales/messages';
import { UnreachableError } from '@/services/http-client';

/** Translates a schema's or the server's message. An unknown one is shown as it came. */
export function useMessageText() {
  const language = useLanguage();
  return (message: string | undefined) => message && (knownMessage(message, language) ?? message);
}

/** A sentence for the user about a failed call. */
export function useErrorText() {
  const { t } = useTranslation(['common', 'account']);
  const language = useLanguage();
  return (error: unknown): string => {
    if (error instanceof UnreachableError) return t('checkConnection');
    if (!(error instanceof Refusal)) return t('failed');
    const known = knownMessage(error.message, language);
    if (known) return known;
    // These two are worded by libraries and drivers, so no list can hold them all.
    const passing = error.code === 'rateLimited' || error.code === 'unavailable';
    return passing ? t('account:serverBusy') : error.message;
  };
}
