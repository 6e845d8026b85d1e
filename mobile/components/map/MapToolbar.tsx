import type { ReactNode } from 'react';
import { View } from 'react-native';
import { size, space, themedStyles } from '@/constants';

export function MapToolbar({ children }: { children: ReactNode }) {
  return <View style={useStyles().bar}>{children}</View>;
}

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    minHeight: size.touch + space.sm,
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
}));
