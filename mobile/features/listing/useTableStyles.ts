import { space, themedStyles } from '@/constants';

/** Rows with words on the left and figures on the right, which wrap when the text is large. */
export const useTableStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingVertical: 10,
  },
  ruled: { borderTopWidth: 1, borderColor: colors.divider },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  figures: { marginLeft: 'auto', alignItems: 'flex-end' },
  wholeLine: { width: '100%' },
}));
