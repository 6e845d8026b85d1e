import { dealKindSchema, type CatalogueQuery } from '@kvartal/shared';
import { usePrefetchQuery } from '@tanstack/react-query';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { memo, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Segmented, Tappable, Text, useSettled } from '@/components/ui';
import { corner, size, space, themedStyles } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { FiltersSheet } from './filters/DeferredFiltersSheet';
import type { FilterDraft } from './filters/draft';
import type { FilterScope } from './filters/FiltersSheet';
import { placeChips } from './query/chosen-places';
import { constraintsOf } from './query/constraints';
import { sentQuery, withDeal } from './query/edits';
import { facetsOptions } from './query/requests';

const LEAST_WIDTH_FOR_TEXT = 340;

type Unapplied = { query?: CatalogueQuery } & Partial<Record<FilterScope, FilterDraft>>;

/** The top of a screen: the deal toggle, and the two ways into the filters. */
export const SearchBar = memo(function SearchBar() {
  const styles = useStyles();
  const { t } = useTranslation(['search', 'common']);
  const query = useCatalogueQuery();
  // So that the sheet opens with its rows, and none appears or goes under a finger. The
  // results go first.
  usePrefetchQuery(facetsOptions(sentQuery(useSettled(query))));
  const language = useLanguage();
  const count = constraintsOf(query, language).length;
  const places = placeChips(query.filters, language)
    .map(({ label }) => label)
    .join(', ');
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= LEAST_WIDTH_FOR_TEXT;
  const insets = useSafeAreaInsets();
  const [scope, setScope] = useState<FilterScope>();
  // A stray drag closes a sheet, so what it held is kept for as long as the search stays the same.
  const [left, setLeft] = useState<Unapplied>({});
  const unapplied = left.query === query ? left : {};
  return (
    <View style={[styles.bar, { paddingTop: Math.max(insets.top + space.sm, space.md) }]}>
      <Segmented
        label={t('deal')}
        options={dealKindSchema.options.map((value) => ({
          value,
          label: t(`common:deal.${value}`),
        }))}
        value={query.dealType}
        onChange={(deal) => changeQuery(withDeal(query, deal))}
      />
      <View style={styles.ways}>
        <Tappable
          aria-label={places ? `${t('where')}: ${places}` : t('where')}
          onPress={() => setScope('place')}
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
          onPress={() => setScope('all')}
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
      {scope && (
        <FiltersSheet
          scope={scope}
          resumed={unapplied[scope]}
          onClosed={(draft) => {
            setLeft({ ...unapplied, query, [scope]: draft });
            setScope(undefined);
          }}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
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
