import {
  passwordResetSchema,
  signInSchema,
  signUpSchema,
  type PasswordResetInput,
  type SignedIn,
  type SignUpInput,
} from '@kvartal/shared';
import { useEffect } from 'react';
import { z } from 'zod';
import { FormFailure, FormField, useServerForm } from '@/components/form';
import { Button } from '@/components/ui';
import { useTranslation } from '@/locales';
import { api } from '@/services/api';
import { withRecovery } from '@/services/retries';
import { signInBy } from '@/stores/session';
import { NameField } from './NameField';
import { PasswordField } from './PasswordField';

const BLANK = { displayName: '', email: '', password: '', code: '', newPassword: '' };

/** Checks the fields that one way of signing in needs, and gives the call that sends them. */
function wayIn<Input>(schema: z.ZodType<Input>, send: (input: Input) => Promise<SignedIn>) {
  return z
    .preprocess((typed: typeof BLANK) => typed, schema)
    .transform((input) => () => send(input));
}

const signUp = withRecovery(
  (input: SignUpInput) => api.signUp(input),
  'emailTaken',
  (_, { email, password }) => api.signIn({ email, password }),
);

const resetPassword = withRecovery(
  (input: PasswordResetInput) => api.resetPassword(input),
  'wrongResetCode',
  (_, { email, newPassword }) => api.signIn({ email, password: newPassword }),
);

const WAYS_IN = {
  signIn: wayIn(signInSchema, (input) => api.signIn(input)),
  signUp: wayIn(signUpSchema, signUp),
  reset: wayIn(passwordResetSchema, resetPassword),
};

export type SignInMode = keyof typeof WAYS_IN;

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

/** One form for all three modes, so that what was typed follows the user between them. */
export function CredentialsForm({ mode }: { mode: SignInMode }) {
  const { t } = useTranslation('account');
  const { form, control, busy, failure, clearFailure, submitWith } = useServerForm(
    WAYS_IN[mode],
    BLANK,
  );
  useEffect(() => {
    form.reset(undefined, { keepValues: true });
    clearFailure();
  }, [mode, form, clearFailure]);

  const submit = submitWith((send) => signInBy(send()));
  const resetting = mode === 'reset';
  const password = resetting ? 'newPassword' : 'password';
  return (
    <>
      {mode === 'signUp' && <NameField control={control} name="displayName" />}
      <FormField
        {...VERBATIM}
        control={control}
        name="email"
        label={t('email')}
        inputMode="email"
        autoComplete="email"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(resetting ? 'code' : 'password')}
      />
      {resetting && (
        <FormField
          {...VERBATIM}
          control={control}
          name="code"
          label={t('resetCode')}
          autoComplete="one-time-code"
        />
      )}
      <PasswordField
        key={password}
        isNew={mode !== 'signIn'}
        control={control}
        name={password}
        label={t(password)}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <FormFailure error={failure} />
      <Button title={t(resetting ? 'setPassword' : mode)} loading={busy} onPress={submit} />
    </>
  );
}
