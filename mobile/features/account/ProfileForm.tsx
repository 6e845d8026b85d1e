import type { UserProfile } from '@kvartal/shared';
import { ClashNotice, FormFailure, PhoneField } from '@/components/form';
import { Button, toast } from '@/components/ui';
import { useTranslation } from '@/locales';
import { NameField } from './NameField';
import { typedProfile, useProfileForm } from './useProfileForm';

export function ProfileForm({ user }: { user: UserProfile }) {
  const { t } = useTranslation(['account', 'common']);
  const { control, busy, failure, isDirty, submit, clashing, settle } = useProfileForm(user, () =>
    toast(t('saved')),
  );
  const theirs = clashing.map((name) => ({
    label: t(name === 'phone' ? 'phone' : 'name'),
    value: typedProfile(user)[name],
  }));
  return (
    <>
      <NameField control={control} name="displayName" />
      <PhoneField
        control={control}
        name="phone"
        label={t('phone')}
        hint={t('phoneHint')}
        onSubmitEditing={submit}
      />
      <FormFailure error={failure} />
      {theirs.length > 0 ? (
        <ClashNotice theirs={theirs} onChoose={settle} />
      ) : (
        isDirty && <Button title={t('common:save')} loading={busy} onPress={submit} />
      )}
    </>
  );
}
