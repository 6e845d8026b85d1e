import { View } from 'react-native';
import { corner, themedStyles } from '@/constants';

/** A metro line's colour, which comes with the graph. The ring keeps a pale line visible. */
export function LineDot({ color, size = 12 }: { color: string | null; size?: number }) {
  const styles = useStyles();
  return (
    <View
      testID="line-dot"
      style={[
        styles.dot,
        { width: size, height: size },
        color !== null && { backgroundColor: color },
      ]}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  dot: {
    borderRadius: corner.full,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.label,
  },
}));
