import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, leaveScreen, Screen, Text } from '@/components/ui';
import { noteSignInClosed, useSessionStore, useSignedInUser } from '@/stores/session';
import { AppleButton } from './AppleButton';
import { ResetForm, SignInForm, SignUpForm } from './CredentialForms';

const MODES = {
  signIn: { Form: SignInForm, links: ['signUp', 'reset'] },
  signUp: { Form: SignUpForm, links: ['signIn'] },
  reset: { Form: ResetForm, links: ['signIn'] },
} as const;

export function SignInScreen() {
  const { t } = useTranslation('account');
  const [mode, setMode] = useState<keyof typeof MODES>('signIn');
  const [email, setEmail] = useState('');
  const [expired] = useState(() => useSessionStore.getState().accountId !== null);
  const signedIn = useSignedInUser() !== null;

  useEffect(() => {
    if (signedIn) leaveScreen();
  }, [signedIn]);
  // The waiting action runs once this screen is gone, so it is free to navigate or open a sheet.
  useEffect(() => noteSignInClosed, []);

  const { Form, links } = MODES[mode];
  return (
    <Screen back title={t(`title.${mode}`)}>
      <Text color="secondary">{t(expired && mode === 'signIn' ? 'expired' : `intro.${mode}`)}</Text>
      <Form email={email} onEmail={setEmail} />
      {mode !== 'reset' && <AppleButton />}
      <View>
        {links.map((link) => (
          <Button
            key={link}
            title={t(`link.${link}`)}
            variant="ghost"
            small
            onPress={() => setMode(link)}
          />
        ))}
      </View>
    </Screen>
  );
}
