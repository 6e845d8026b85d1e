import {
  changedFields,
  clashingFields,
  confirmedBase,
  isRefusal,
  parseOrRefuse,
  phoneText,
  pickFields,
  profileChangeSchema,
  type ProfileChange,
  type UserProfile,
} from '@kvartal/shared';
import { useEffect, useRef, useState } from 'react';
import { z } from 'zod';
import { useServerForm } from '@/components/form';
import { api } from '@/services/api';
import { rememberProfile } from '@/stores/session';
import { saveProfile } from './profile';

const FIELDS = ['displayName', 'phone'] as const;
export type ProfileField = (typeof FIELDS)[number];
type Details = Pick<UserProfile, ProfileField>;

const typedProfileSchema = z
  .object({ displayName: z.string(), phone: z.string() })
  .transform(({ displayName, phone }): ProfileChange => ({
    displayName,
    phone: phone.trim() || null,
  }))
  .pipe(profileChangeSchema);

export const typedProfile = ({ displayName, phone }: Details) => ({
  displayName,
  phone: phoneText(phone ?? ''),
});

/** A field follows the profile until it is typed in. It is then sent with the value that it started from. */
export function useProfileForm(user: UserProfile, onSaved: () => void) {
  const { form, submitWith, ...state } = useServerForm(typedProfileSchema, typedProfile(user));
  const base = useRef<Details>(pickFields(user, FIELDS));
  const sent = useRef<Partial<Details>>({});
  const [clashing, setClashing] = useState<ProfileField[]>([]);

  useEffect(() => {
    const started = typedProfile(base.current);
    for (const name of FIELDS.filter((field) => form.getValues(field) === started[field])) {
      base.current = { ...base.current, [name]: user[name] };
      form.resetField(name, { defaultValue: typedProfile(user)[name] });
    }
  }, [form, user]);

  async function save(): Promise<void> {
    const current = await api.profile();
    // Read after the wait, since an untouched field and its base may both have followed the profile.
    const texts = { ...form.getValues() };
    const { displayName = '', phone = null } = parseOrRefuse(typedProfileSchema, texts);
    const typed = { displayName, phone };
    base.current = confirmedBase(base.current, sent.current, current);
    const edited = changedFields(base.current, typed);
    const edit = { ...pickFields(typed, edited), base: pickFields(base.current, edited) };
    const clashes = clashingFields(current, edit, edit.base) as ProfileField[];
    setClashing(clashes);
    if (clashes.length > 0) return rememberProfile(current);

    sent.current = pickFields(typed, edited);
    const saved = await saveProfile(edit);
    [base.current, sent.current] = [pickFields(saved, FIELDS), {}];
    const typedSince = pickFields(form.getValues(), changedFields(texts, form.getValues()));
    form.reset(typedProfile(saved));
    form.reset({ ...typedProfile(saved), ...typedSince }, { keepDefaultValues: true });
    onSaved();
  }

  const submit = () =>
    submitWith(() =>
      save().catch((error: unknown) => {
        // The other device saved between the two calls, so asking again shows what it wrote.
        if (!isRefusal(error, 'changedElsewhere')) throw error;
        return save();
      }),
    )();

  function settle(side: 'mine' | 'theirs'): void {
    base.current = { ...base.current, ...pickFields(user, clashing) };
    setClashing([]);
    if (side === 'mine') return submit();
    for (const name of clashing) form.resetField(name, { defaultValue: typedProfile(user)[name] });
  }

  return { ...state, isDirty: form.formState.isDirty, submit, clashing, settle };
}
