import { passwordChangeSchema, type PasswordChangeInput } from '@kvartal/shared';
import { FormFailure, useServerForm } from '@/components/form';
import { ConfirmPrompt, toast } from '@/components/ui';
import { useTranslation } from '@/locales';
import { api } from '@/services/api';
import { withRecovery } from '@/services/retries';
import { PasswordField } from './PasswordField';

const changePassword = withRecovery(
  (input: PasswordChangeInput) => api.changePassword(input),
  'wrongPassword',
  (unanswered, input) => api.changePassword({ ...input, currentPassword: unanswered.newPassword }),
);

export function NewPasswordPrompt({ open, onClose }: { open: boolean; onClose: () => void }) {
  const { t } = useTranslation(['account', 'common']);
  const { control, busy, failure, submitWith } = useServerForm(passwordChangeSchema, {
    currentPassword: '',
    newPassword: '',
  });
  const submit = submitWith(async (input) => {
    await changePassword(input);
    onClose();
    toast(t('passwordChanged'));
  });
  return (
    <ConfirmPrompt
      open={open}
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
