import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { EmptyNotice, Screen } from '@/components/ui';
import { useTranslation } from '@/locales';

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
