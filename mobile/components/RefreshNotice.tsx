import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useBackendReachable } from '@/services/connectivity';
import { ConnectionBanner } from './ConnectionBanner';
import { FormFailure } from './form/FormFailure';
import { SlowNotice } from './ui';

interface Props {
  /** The part of a TanStack Query result that is needed here. */
  request: { isRefetching: boolean; isRefetchError: boolean; error: Error | null };
  /** Must abandon a request that hangs, as `refetch` does once there is data. */
  onRetry: () => void;
  style?: StyleProp<ViewStyle>;
}

/** Says why the data on screen may be old: the app is offline, or a refresh is slow or has failed. */
export function RefreshNotice({ request, onRetry, style }: Props) {
  if (!useBackendReachable()) return <ConnectionBanner style={style} />;
  if (request.isRefetching) return <SlowNotice onRetry={onRetry} style={style} />;
  if (!request.isRefetchError) return null;
  return (
    <View style={style}>
      <FormFailure error={request.error} onRetry={onRetry} />
    </View>
  );
}
