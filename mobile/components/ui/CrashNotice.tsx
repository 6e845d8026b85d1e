import type { ErrorBoundaryProps } from 'expo-router';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import { EmptyNotice } from './EmptyNotice';

/** Stands in for the app when drawing it has thrown. */
export function CrashNotice({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  const action = { title: t('retry'), onPress: () => void retry() };
  return (
    <View style={useStyles().page}>
      <EmptyNotice icon={TriangleAlert} title={t('failed')} action={action} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, justifyContent: 'center', backgroundColor: colors.page },
}));
