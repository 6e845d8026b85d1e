import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import {
  Easing,
  KeyboardAvoidingView,
  Modal,
  Platform,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Modalize } from 'react-native-modalize';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { corner, size, space, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import type { Action } from './Banner';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { SheetScroller } from './SheetScroller';
import { InsideSheet } from './Tappable';
import { Text } from './Text';

interface Props {
  open: boolean;
  /** The user closed it, by the button, a drag, the backdrop or Back. Set `open` to false. */
  onClose: () => void;
  /** It has left the screen. Navigate here, not before. */
  onClosed?: () => void;
  title: string;
  /** A quiet button beside the title. */
  action?: Action;
  /** Stays in view below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Takes the whole height, so that it keeps still while its content changes. */
  tall?: boolean;
  /** Holds how far the content is scrolled, so that the next showing starts there. */
  scrollRef?: RefObject<number>;
  children: ReactNode;
}

const SLIDE = { timing: { duration: 220, easing: Easing.out(Easing.cubic) } };

/** A modal bottom sheet. Its children are mounted afresh each time that it opens. */
export function SlidingSheet(props: Props) {
  const { title, onClose, onClosed } = props;
  // A Modal covers every screen, and its own can go behind, as by the browser's Back.
  const open = useIsFocused() && props.open;
  const styles = useStyles();
  const [stage, setStage] = useState<'gone' | 'shown' | 'dismissing'>(open ? 'shown' : 'gone');
  // Each showing has its own panel, so a sheet that is opened while it closes comes back.
  const [showing, setShowing] = useState(0);
  const presented = useRef(false);
  if (open && stage === 'gone') setStage('shown');
  if (stage === 'gone') return null;

  const leave = () => {
    presented.current = false;
    setStage('gone');
    setShowing((count) => count + 1);
    onClosed?.();
  };
  // iOS cannot present a Modal while another is still being dismissed, and only iOS says when it is.
  const dismiss = () =>
    Platform.OS === 'ios' && presented.current ? setStage('dismissing') : leave();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={stage === 'shown'}
      onShow={() => (presented.current = true)}
      onDismiss={stage === 'dismissing' ? leave : undefined}
      onRequestClose={onClose}
    >
      {/* On Android a Modal is a window of its own, which the app's gesture root does not reach. */}
      <GestureHandlerRootView style={styles.fill}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <InsideSheet value>
            <View style={styles.fill}>
              <Panel key={showing} {...props} open={open} onClosed={dismiss} />
            </View>
          </InsideSheet>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Panel(props: Props) {
  const { open, onClose, onClosed, title, action, footer, tall, scrollRef, children } = props;
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalize = useRef<Modalize>(null);
  const closing = useRef(false);

  useEffect(() => {
    if (closing.current) return;
    if (open) modalize.current?.open();
    else modalize.current?.close();
  }, [open]);

  // The sheet stops short of the status bar, also when the keyboard pushes it up.
  const top = insets.top + space.md;
  const foot = { paddingBottom: Math.max(insets.bottom, space.md) };
  return (
    <Modalize
      ref={modalize}
      adjustToContentHeight={!tall}
      disableScrollIfPossible={false}
      // The Android workaround, with Tappable: a tap handler over the sheet steals its presses.
      tapGestureEnabled={false}
      avoidKeyboardLikeIOS={false}
      useNativeDriver={Platform.OS !== 'web'}
      handlePosition="inside"
      modalTopOffset={insets.top}
      rootStyle={{ top }}
      openAnimationConfig={SLIDE}
      closeAnimationConfig={SLIDE}
      onClose={() => {
        closing.current = true;
        if (open) onClose();
      }}
      onClosed={onClosed}
      modalStyle={[styles.panel, tall && styles.tall]}
      handleStyle={styles.handle}
      overlayStyle={[styles.scrim, { top: -top, height }]}
      customRenderer={
        <SheetScroller
          scrollRef={scrollRef}
          contentContainerStyle={[styles.content, !footer && foot]}
        >
          {children}
        </SheetScroller>
      }
      HeaderComponent={
        <View style={styles.header}>
          <Text role="heading" variant="title" maxFontSizeMultiplier={1.3} style={styles.fill}>
            {title}
          </Text>
          {action && <Button {...action} small variant="ghost" />}
          <IconButton icon={X} label={t('close')} onPress={onClose} />
        </View>
      }
      FooterComponent={footer ? <View style={[styles.footer, foot]}>{footer}</View> : undefined}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: corner.lg,
    borderTopRightRadius: corner.lg,
    borderTopWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  tall: { flexGrow: 1 },
  handle: { width: 36, height: 4, backgroundColor: colors.inputBorder },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.md,
    paddingRight: space.xs,
  },
  content: { gap: space.md, padding: space.md, paddingTop: space.sm },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: colors.divider,
  },
}));
