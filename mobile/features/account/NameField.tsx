import type { FieldValues } from 'react-hook-form';
import { FormField, type BoundFieldProps } from '@/components/form';
import { useTranslation } from '@/locales';

export function NameField<Values extends FieldValues, Checked>(
  props: Omit<BoundFieldProps<Values, Checked>, 'label'>,
) {
  const { t } = useTranslation('account');
  return <FormField label={t('name')} hint={t('nameHint')} autoComplete="name" {...props} />;
}
