import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Icon, Tappable, Text } from '@/components/ui';
import { corner, size, space, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import type { FilterScope } from './filters/FiltersSheet';

const LEAST_WIDTH_FOR_TEXT = 340;

interface Props {
  /** The chosen places, in words. */
  places: string;
  /** Of the active filters. */
  count: number;
  onOpen: (scope: FilterScope) => void;
}

/** The two ways into the filters: by place, and all of them. */
export const FilterButtons = memo(function FilterButtons({ places, count, onOpen }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= LEAST_WIDTH_FOR_TEXT;
  return (
    <View style={styles.ways}>
      <Tappable
        aria-label={places ? `${t('where')}: ${places}` : t('where')}
        onPress={() => onOpen('place')}
        style={[styles.pill, styles.place]}
      >
        <Icon icon={Search} size={18} />
        {roomy && (
          <Text
            variant="small"
            color={places ? 'heading' : 'secondary'}
            numberOfLines={1}
            style={styles.placeText}
          >
            {places || t('where')}
          </Text>
        )}
      </Tappable>
      <Tappable
        aria-label={count ? t('filters.titleWithCount', { count }) : t('filters.title')}
        onPress={() => onOpen('all')}
        style={[styles.pill, count > 0 && styles.active]}
      >
        <Icon icon={SlidersHorizontal} size={18} color={count ? 'link' : 'heading'} />
        {count > 0 && (
          <Text variant="small" weight="bold" color="link">
            {count}
          </Text>
        )}
      </Tappable>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  // With large text this no longer fits beside the toggle, and takes a row of its own.
  ways: { flexDirection: 'row', flexGrow: 1, flexBasis: 120, gap: space.sm },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingHorizontal: 12,
    borderRadius: corner.full,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  place: { flex: 1 },
  placeText: { flex: 1 },
  active: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
