import { passwordResetSchema, signInSchema, signUpSchema } from '@kvartal/shared';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormFailure, FormField, useServerForm, type BoundFieldProps } from '@/components/form';
import { Button } from '@/components/ui';
import { api } from '@/services/api';
import { beginSession } from '@/stores/session';
import { PasswordField } from './PasswordField';

/** The email follows the user from one form to the next. */
interface Props {
  email: string;
  onEmail: (email: string) => void;
}

function EmailField<Values extends FieldValues, Checked>({
  onEmail,
  ...props
}: Omit<BoundFieldProps<Values, Checked>, 'label'> & Pick<Props, 'onEmail'>) {
  const { t } = useTranslation('account');
  return (
    <FormField
      label={t('email')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="next"
      submitBehavior="submit"
      onChangeText={onEmail}
      {...props}
    />
  );
}

export function SignInForm({ email, onEmail }: Props) {
  const { t } = useTranslation('account');
  const { form, control, busy, failure, submitWith } = useServerForm(signInSchema, {
    email,
    password: '',
  });
  const submit = submitWith((input) => api.signIn(input).then(beginSession));
  return (
    <>
      <EmailField
        control={control}
        name="email"
        onEmail={onEmail}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormFailure error={failure} />
      <Button title={t('signIn')} loading={busy} onPress={submit} />
    </>
  );
}

export function SignUpForm({ email, onEmail }: Props) {
  const { t } = useTranslation('account');
  const { form, control, busy, failure, submitWith } = useServerForm(signUpSchema, {
    displayName: '',
    email,
    password: '',
  });
  const submit = submitWith((input) => api.signUp(input).then(beginSession));
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={t('name')}
        hint={t('nameHint')}
        autoComplete="name"
      />
      <EmailField
        control={control}
        name="email"
        onEmail={onEmail}
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        isNew
        control={control}
        name="password"
        label={t('password')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormFailure error={failure} />
      <Button title={t('signUp')} loading={busy} onPress={submit} />
    </>
  );
}

export function ResetForm({ email, onEmail }: Props) {
  const { t } = useTranslation('account');
  const { form, control, busy, failure, submitWith } = useServerForm(passwordResetSchema, {
    email,
    code: '',
    newPassword: '',
  });
  const submit = submitWith((input) => api.resetPassword(input).then(beginSession));
  return (
    <>
      <EmailField
        control={control}
        name="email"
        onEmail={onEmail}
        onSubmitEditing={() => form.setFocus('code')}
      />
      <FormField
        control={control}
        name="code"
        label={t('resetCode')}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="one-time-code"
      />
      <PasswordField
        isNew
        control={control}
        name="newPassword"
        label={t('newPassword')}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormFailure error={failure} />
      <Button title={t('setPassword')} loading={busy} onPress={submit} />
    </>
  );
}
