import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField, type BoundFieldProps } from '@/components/form';

export function NameField<Values extends FieldValues, Checked>(
  props: Omit<BoundFieldProps<Values, Checked>, 'label'>,
) {
  const { t } = useTranslation('account');
  return <FormField label={t('name')} hint={t('nameHint')} autoComplete="name" {...props} />;
}
