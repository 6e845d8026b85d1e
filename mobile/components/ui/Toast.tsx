import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { corner, space, themedStyles } from '@/constants';
import { Text } from './Text';

const SHOWN_MS = 3500;
const ABOVE_BARS = 132;

const useShown = create<{ shown: { message: string } | null }>(() => ({ shown: null }));

/** Shows a short message above the tab bar, in place of the one before. */
export function toast(message: string) {
  useShown.setState({ shown: { message } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + ABOVE_BARS;
  const { shown } = useShown();

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(() => useShown.setState({ shown: null }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" style={[styles.host, { bottom }]}>
      {shown && (
        <View style={styles.toast}>
          <Text variant="small" weight="semibold" color="page" centered>
            {shown.message}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    paddingHorizontal: space.md,
    paddingVertical: 12,
    borderRadius: corner.md,
    backgroundColor: colors.heading,
    boxShadow: colors.floatingShadow,
  },
}));
