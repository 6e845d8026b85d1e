import {
  phoneText,
  profileChangeSchema,
  type ProfileChange,
  type UserProfile,
} from '@kvartal/shared';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormFailure, PhoneField, useServerForm } from '@/components/form';
import { Button, toast } from '@/components/ui';
import { NameField } from './NameField';
import { saveProfile } from './profile';

const typedProfileSchema = z
  .object({ displayName: z.string(), phone: z.string() })
  .transform(({ displayName, phone }): ProfileChange => ({
    displayName,
    phone: phone.trim() || null,
  }))
  .pipe(profileChangeSchema);

const typedProfile = ({ displayName, phone }: ProfileChange) => ({
  displayName,
  phone: phoneText(phone ?? ''),
});

export function ProfileForm({ user }: { user: UserProfile }) {
  const { t } = useTranslation(['account', 'common']);
  const { form, control, busy, failure, submitWith } = useServerForm(
    typedProfileSchema,
    typedProfile(user),
  );
  const submit = submitWith(async (change) => {
    await saveProfile(change);
    form.reset(typedProfile(change));
    toast(t('saved'));
  });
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
      {form.formState.isDirty && (
        <Button title={t('common:save')} loading={busy} onPress={submit} />
      )}
    </>
  );
}
