import { View, type ViewProps } from 'react-native';
import { corner, space, themedStyles } from '@/constants';

interface Props extends ViewProps {
  /** No padding, for content that runs to the edge, such as a photo. */
  flush?: boolean;
}

export function Card({ flush, style, ...rest }: Props) {
  const styles = useStyles();
  return <View {...rest} style={[styles.card, flush ? styles.flush : styles.padded, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
    boxShadow: colors.cardShadow,
  },
  flush: { overflow: 'hidden' },
  padded: { gap: space.sm, padding: space.md },
}));
