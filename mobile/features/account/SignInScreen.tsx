import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button, leaveScreen, Screen, Text } from '@/components/ui';
import { useTranslation } from '@/locales';
import { noteSignInClosed, useSessionStore, useSignedInUser } from '@/stores/session';
import { AppleButton } from './AppleButton';
import { CredentialsForm, type SignInMode } from './CredentialsForm';
import { OperatorLinks } from './OperatorLinks';

export function SignInScreen() {
  const { t } = useTranslation('account');
  const [mode, setMode] = useState<SignInMode>('signIn');
  const [expired] = useState(() => useSessionStore.getState().accountId !== null);
  const signedIn = useSignedInUser() !== null;

  useEffect(() => {
    if (signedIn) leaveScreen();
  }, [signedIn]);
  // The waiting action runs once this screen is gone, so it is free to navigate or open a sheet.
  useEffect(() => noteSignInClosed, []);

  const links: SignInMode[] = mode === 'signIn' ? ['signUp', 'reset'] : ['signIn'];
  return (
    <Screen back title={t(`title.${mode}`)}>
      <Text color="secondary">{t(expired && mode === 'signIn' ? 'expired' : `intro.${mode}`)}</Text>
      <CredentialsForm mode={mode} />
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
      <OperatorLinks />
    </Screen>
  );
}
