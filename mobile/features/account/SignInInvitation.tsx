import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { EmptyNotice } from '@/components/ui';
import { useTranslation } from '@/locales';
import { askToSignIn } from '@/stores/session';

interface Props {
  icon: LucideIcon;
  title: string;
  message: string;
  children?: ReactNode;
}

/** What a guest sees in place of a screen that needs an account. */
export function SignInInvitation(notice: Props) {
  const { t } = useTranslation('account');
  return (
    <ScrollView>
      <EmptyNotice {...notice} action={{ title: t('signIn'), onPress: () => void askToSignIn() }} />
    </ScrollView>
  );
}
