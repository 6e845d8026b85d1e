import { Refusal } from '@kvartal/shared';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space, useAppTheme } from '@/constants';
import { useTranslation } from '@/locales';
import { queryClient } from '@/services/query-cache';
import { useErrorText } from '../useErrorText';
import { Button } from './Button';
import { EmptyNotice } from './EmptyNotice';
import { Text } from './Text';

const SLOW_AFTER_MS = 5000;

/** The part of a TanStack Query result that is needed here. */
interface Request<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: 'fetching' | 'paused' | 'idle';
  refetch: () => unknown;
}

interface Props<Data> {
  request: Request<Data>;
  skeleton: ReactNode;
  children: (data: Data) => ReactNode;
}

/** `refetch` would only join a first load that hangs, so such loads are cancelled and begun anew. */
function restartFirstLoads() {
  void queryClient.resetQueries({
    type: 'active',
    fetchStatus: 'fetching',
    predicate: ({ state }) => state.data === undefined,
  });
}

/** The loading, slow, offline and failed states of a request. Data at hand always shows. */
export function Loadable<Data>({ request, skeleton, children }: Props<Data>) {
  const { data, error, fetchStatus, refetch } = request;
  if (data !== undefined) return children(data);
  if (fetchStatus === 'paused' || (error && fetchStatus === 'idle')) {
    return <FailureNotice error={error} onRetry={() => void refetch()} />;
  }
  return (
    <>
      <SlowNotice onRetry={restartFirstLoads} />
      {skeleton}
    </>
  );
}

export function FailureNotice({ error, onRetry }: { error: Error | null; onRetry: () => void }) {
  const { t } = useTranslation();
  const errorText = useErrorText();
  const refused = error instanceof Refusal;
  return (
    <EmptyNotice
      icon={refused ? TriangleAlert : CloudOff}
      title={t(refused ? 'failed' : 'noConnection')}
      message={errorText(error)}
      action={{ title: t('retry'), onPress: onRetry }}
    />
  );
}

interface SlowProps {
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Mount it when a wait starts: after five seconds it shows a spinner and Retry. */
export function SlowNotice({ onRetry, style }: SlowProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const [slow, setSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), SLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!slow) return null;
  return (
    <View role="status" style={[styles.slow, style]}>
      <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
      <Text variant="small" style={styles.text}>
        {t('slow')}
      </Text>
      <Button title={t('retry')} variant="secondary" small onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  slow: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: space.sm },
  text: { flex: 1 },
});
