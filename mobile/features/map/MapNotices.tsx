import type { ClusterPage } from '@kvartal/shared';
import type { UseQueryResult } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner, SlowNotice } from '@/components/ui';
import { useErrorText } from '@/components/useErrorText';
import { corner, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import { useBackendReachable } from '@/services/connectivity';

interface Props {
  request: UseQueryResult<ClusterPage>;
  /** The map may be about to move to the results. */
  mayFit: boolean;
  /** No other view would show any either. */
  foundNowhere: boolean;
  onRetry: () => void;
  onShowAll: () => void;
}

/** What the pins cannot say: that they are slow, failed or absent. */
export function MapNotices({ request, mayFit, foundNowhere, onRetry, onShowAll }: Props) {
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
      {isFetching && <SlowNotice onRetry={onRetry} style={[styles.banner, styles.slow]} />}
      {data?.total === 0 && !isFetching && !mayFit && (
        <Banner
          title={t(foundNowhere ? 'nothingAnywhere' : 'nothingHere')}
          action={foundNowhere ? undefined : { title: t('showAll'), onPress: onShowAll }}
          style={styles.banner}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { width: '100%', maxWidth: 420 },
  slow: { paddingHorizontal: 12, borderRadius: corner.md, backgroundColor: colors.card },
}));
