import type { FieldValues } from 'react-hook-form';
import { FormField, type BoundFieldProps } from './FormField';

export function PhoneField<Values extends FieldValues, Checked>(
  props: BoundFieldProps<Values, Checked>,
) {
  return (
    <FormField inputMode="tel" autoComplete="tel" placeholder="+7" maxLength={30} {...props} />
  );
}
