import { passwordChangeSchema } from '@kvartal/shared';
import { useTranslation } from 'react-i18next';
import { FormFailure, useServerForm } from '@/components/form';
import { ConfirmPrompt, toast } from '@/components/ui';
import { api } from '@/services/api';
import { PasswordField } from './PasswordField';

export function NewPasswordPrompt({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const { control, busy, failure, submitWith } = useServerForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const submit = submitWith(async (input) => {
    await api.changePassword(input);
    onClose();
    toast(t('passwordChanged'));
  });
  return (
    <ConfirmPrompt
      open
      title={t('changePassword')}
      confirmTitle={t('common:save')}
      loading={busy}
      onConfirm={submit}
      onCancel={onClose}
    >
      <PasswordField control={control} name="currentPassword" label={t('currentPassword')} />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('newPassword')}
        onSubmitEditing={submit}
      />
      <FormFailure error={failure} />
    </ConfirmPrompt>
  );
}
