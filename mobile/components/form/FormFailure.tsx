import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from '@/locales';
import { Banner } from '../ui';
import { useErrorText } from '../useErrorText';

export function FormFailure({ error, onRetry }: { error: unknown; onRetry?: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  if (!error) return null;
  const action = onRetry && { title: t('retry'), onPress: onRetry };
  return <Banner tone="bad" icon={TriangleAlert} title={errorText(error)} action={action} />;
}
