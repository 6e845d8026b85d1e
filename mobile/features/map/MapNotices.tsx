import type { ClusterPage } from '@kvartal/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Banner, SlowNotice } from '@/components/ui';
import { useErrorText } from '@/components/useErrorText';
import { corner, themedStyles } from '@/constants';
import { useBackendReachable } from '@/services/connectivity';

interface Props {
  request: UseQueryResult<ClusterPage>;
  onRetry: () => void;
  onShowAll: () => void;
}

/** What the pins cannot say: that they are slow, failed, absent or incomplete. */
export function MapNotices({ request, onRetry, onShowAll }: Props) {
  const styles = useStyles();
  const { t } = useTranslation(['map', 'common']);
  const errorText = useErrorText();
  const online = useBackendReachable();
  const { data, error, isFetching } = request;

  if (!online || (error && !isFetching)) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        title={t(online ? 'failed' : 'common:noConnection')}
        detail={online ? errorText(error) : undefined}
        action={{ title: t('common:retry'), onPress: onRetry }}
        style={styles.banner}
      />
    );
  }
  return (
    <>
      {data && data.withoutPosition > 0 && (
        <View role="status" style={styles.badge}>
          <Badge
            tone="plate"
            icon={MapPinOff}
            label={t('withoutPosition', { count: data.withoutPosition })}
          />
        </View>
      )}
      {isFetching && (
        <View style={[styles.banner, styles.slow]}>
          <SlowNotice onRetry={onRetry} />
        </View>
      )}
      {data?.total === 0 && !isFetching && (
        <Banner
          title={t('nothingHere')}
          action={{ title: t('showAll'), onPress: onShowAll }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { width: '100%', maxWidth: 420 },
  badge: { maxWidth: '100%', pointerEvents: 'none' },
  slow: { paddingHorizontal: 12, borderRadius: corner.md, backgroundColor: colors.card },
}));
