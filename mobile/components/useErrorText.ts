import { Refusal } from '@kvartal/shared';
import { useTranslation } from 'react-i18next';

/** A sentence for the user about a failed call. */
export function useErrorText() {
  const { t } = useTranslation();
  return (error: unknown) => (error instanceof Refusal ? error.message : t('checkConnection'));
}
