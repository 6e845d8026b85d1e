import { fromMessage, problemText, Refusal } from '@kvartal/shared';
import { useLanguage, useTranslation } from '@/locales';
import { UnreachableError } from '@/services/http-client';

/** Words the error that a form holds for one of its fields. */
export function useMessageText() {
  const language = useLanguage();
  return (message: string | undefined) => message && problemText(fromMessage(message), language);
}

/** A sentence for the user about a failed call. */
export function useErrorText() {
  const { t } = useTranslation();
  const language = useLanguage();
  return (error: unknown): string => {
    if (error instanceof UnreachableError) return t('checkConnection');
    if (!(error instanceof Refusal)) return t('failed');
    return problemText(error, language) ?? error.message;
  };
}
