import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { StyleProp, ViewStyle } from 'react-native';
import { useTranslation } from '@/locales';
import { useBackendReachable } from '@/services/connectivity';
import { Banner } from './ui';

export function ConnectionBanner({ style }: { style?: StyleProp<ViewStyle> }) {
  const { t } = useTranslation('account');
  if (useBackendReachable()) return null;
  return (
    <Banner
      tone="warning"
      icon={CloudOff}
      title={t('offline')}
      detail={t('offlineDetail')}
      style={style}
    />
  );
}
