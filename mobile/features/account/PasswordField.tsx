import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { MIN_PASSWORD_LENGTH } from '@kvartal/shared';
import { FormField, type BoundFieldProps } from '@/components/form';
import { IconButton } from '@/components/ui';
import { useTranslation } from '@/locales';

export function PasswordField<Values extends FieldValues, Checked>({
  isNew,
  ...props
}: BoundFieldProps<Values, Checked> & { isNew?: boolean }) {
  const { t } = useTranslation('account');
  const [shown, setShown] = useState(false);
  return (
    <FormField
      secureTextEntry={!shown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('passwordHint', { length: MIN_PASSWORD_LENGTH }) : undefined}
      accessory={
        <IconButton
          icon={shown ? EyeOff : Eye}
          color="secondary"
          label={t(shown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}
