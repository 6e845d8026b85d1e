import { useEffect, useState } from 'react';
import { Animated, Platform, type ViewStyle } from 'react-native';
import { corner, useAppTheme } from '@/constants';

type Props = Pick<ViewStyle, 'width' | 'height' | 'aspectRatio' | 'borderRadius'>;

/** A pulsing block in the shape of content that is on its way. */
export function Skeleton({ borderRadius = corner.sm, ...shape }: Props) {
  const backgroundColor = useAppTheme().colors.skeleton;
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 700, useNativeDriver: Platform.OS !== 'web' });
    const pulse = Animated.loop(Animated.sequence([fade(0.45), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return <Animated.View aria-hidden style={{ ...shape, borderRadius, backgroundColor, opacity }} />;
}
