import type { UserProfile } from '@kvartal/shared';
import { router } from 'expo-router';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionRow } from '@/components/ActionRow';
import { Card, ConfirmPrompt, Screen, Section, Text, toast } from '@/components/ui';
import { useAction } from '@/components/useAction';
import { useRefreshOnFocus } from '@/components/useRefreshOnFocus';
import { space } from '@/constants';
import { useTranslation } from '@/locales';
import { useSessionStore, useSignedInUser } from '@/stores/session';
import { AlertsToggle } from './AlertsToggle';
import { NewPasswordPrompt } from './NewPasswordPrompt';
import { eraseAccount, signOut, useProfileRefresh } from './profile';
import { OperatorLinks } from './OperatorLinks';
import { ProfileForm } from './ProfileForm';
import { SignInInvitation } from './SignInInvitation';

function AccountActions({ user }: { user: UserProfile }) {
  const { t } = useTranslation(['account', 'common', 'moderation']);
  const [dialog, setDialog] = useState<'password' | 'deletion' | null>(null);
  // A dialog would cover Sign in, so it steps aside while an expired session is renewed.
  const signedIn = useSignedInUser() !== null;
  const close = () => setDialog(null);
  const deletion = useAction(async () => {
    await eraseAccount().finally(close);
    toast(t('deleted'));
  });
  return (
    <Card style={styles.menu}>
      {user.isModerator && (
        <ActionRow
          icon={ShieldCheck}
          title={t('moderation:queue')}
          onPress={() => router.push('/queue')}
        />
      )}
      {user.hasPassword && (
        <ActionRow
          icon={KeyRound}
          title={t('changePassword')}
          onPress={() => setDialog('password')}
        />
      )}
      <ActionRow icon={LogOut} title={t('signOut')} onPress={signOut} />
      <ActionRow
        destructive
        icon={Trash}
        title={t('deleteAccount')}
        onPress={() => setDialog('deletion')}
      />
      {dialog === 'password' && <NewPasswordPrompt open={signedIn} onClose={close} />}
      <ConfirmPrompt
        destructive
        open={dialog === 'deletion' && signedIn}
        title={t('deleteTitle')}
        message={t('deleteMessage')}
        confirmTitle={t('common:delete')}
        loading={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        onCancel={close}
      />
    </Card>
  );
}

function OwnProfile({ user }: { user: UserProfile }) {
  const { t } = useTranslation('account');
  useRefreshOnFocus(useProfileRefresh().refetch);
  return (
    <>
      <Card style={styles.details}>
        <Text variant="subheading">{user.email ?? t('appleAccount')}</Text>
        <ProfileForm user={user} />
      </Card>
      <Section title={t('notifications')}>
        <Card>
          <AlertsToggle user={user} />
        </Card>
      </Section>
      <Section title={t('account')}>
        <AccountActions user={user} />
      </Section>
      <OperatorLinks />
    </>
  );
}

export function OwnProfileScreen() {
  const { t } = useTranslation(['account', 'common']);
  // The forms outlast an expired session, to show what came of the call that met it.
  const user = useSessionStore((session) => session.user ?? session.lapsedUser);
  return (
    <Screen title={t('common:tabs.profile')} scroll={user !== null}>
      {user ? (
        <OwnProfile key={user.id} user={user} />
      ) : (
        <SignInInvitation icon={UserRound} title={t('guest')} message={t('intro.signIn')}>
          <OperatorLinks />
        </SignInInvitation>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { gap: space.md },
  menu: { gap: 0, paddingVertical: space.xs },
});
