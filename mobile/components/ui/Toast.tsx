import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { corner, size, space, themedStyles } from '@/constants';
import type { Action } from './Banner';
import { ShiftGuard } from './ShiftGuard';
import { Tappable } from './Tappable';
import { Text } from './Text';

const SHOWN_MS = 3500;
const WITH_ACTION_MS = 8000;
const ABOVE_BARS = 132;

const useShown = create<{ shown: { message: string; action?: Action } | null }>(() => ({
  shown: null,
}));

const dismiss = () => useShown.setState({ shown: null });

/** Shows a short message above the tab bar, in place of the one before. */
export function toast(message: string, action?: Action) {
  useShown.setState({ shown: { message, action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost() {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + ABOVE_BARS;
  const { shown } = useShown();
  const action = shown?.action;

  useEffect(() => {
    if (!shown) return;
    const timer = setTimeout(dismiss, shown.action ? WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  return (
    <View role="status" style={[styles.host, { bottom }, !action && styles.untouchable]}>
      <ShiftGuard keys={[action?.title ?? '']} style={styles.frame}>
        {shown && (
          <View style={styles.toast}>
            <Text
              variant="small"
              weight="semibold"
              color="page"
              centered={!action}
              style={styles.message}
            >
              {shown.message}
            </Text>
            {action && (
              <Tappable
                onPress={() => {
                  dismiss();
                  action.onPress();
                }}
                style={styles.action}
              >
                <Text variant="small" weight="bold" color="page" style={styles.actionTitle}>
                  {action.title}
                </Text>
              </Tappable>
            )}
          </View>
        )}
      </ShiftGuard>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  host: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
  frame: { maxWidth: 480, flexShrink: 1 },
  message: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: 12 },
  action: { justifyContent: 'center', minHeight: size.touch, paddingHorizontal: space.md },
  actionTitle: { textDecorationLine: 'underline' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.md,
    backgroundColor: colors.heading,
    boxShadow: colors.floatingShadow,
  },
}));
