import { useImperativeHandle, useRef, type Ref, type RefObject } from 'react';
import { Animated, Platform, type ScrollView, type ScrollViewProps } from 'react-native';

interface Props extends ScrollViewProps {
  /** Modalize adds it, with most of the other props. */
  ref?: Ref<ScrollView>;
  scrollRef?: RefObject<number>;
}

/** The scrolling part of a sheet. */
export function SheetScroller({ ref, scrollRef, keyboardDismissMode, onLayout, ...rest }: Props) {
  const view = useRef<ScrollView>(null);
  useImperativeHandle(ref, () => view.current as ScrollView, []);
  const started = useRef(false);
  return (
    <Animated.ScrollView
      {...rest}
      ref={view}
      keyboardShouldPersistTaps="handled"
      // Modalize asks that a drag hide the keyboard. react-native-web takes any scroll for a drag,
      // even the one that brings a focused field into view, which would then lose its keyboard.
      keyboardDismissMode={Platform.OS === 'web' ? 'none' : keyboardDismissMode}
      // The panel gets its height over several layouts, and cannot scroll until it has it.
      onLayout={(event) => {
        onLayout?.(event);
        const y = scrollRef?.current;
        if (y && !started.current) view.current?.scrollTo({ y, animated: false });
      }}
      onScroll={({ nativeEvent }) => {
        started.current = true;
        if (scrollRef) scrollRef.current = nativeEvent.contentOffset.y;
      }}
    />
  );
}
