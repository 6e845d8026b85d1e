import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { useTranslation } from 'react-i18next';
import { EmptyNotice, Screen } from '@/components/ui';

export default function UnknownRoute() {
  const { t } = useTranslation();
  return (
    <Screen back title={t('notFound.title')}>
      <EmptyNotice
        icon={Signpost}
        title={t('notFound.message')}
        action={{ title: t('notFound.action'), onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
