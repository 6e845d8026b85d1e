import { dealKindSchema, type CatalogueQuery } from '@kvartal/shared';
import { usePrefetchQuery } from '@tanstack/react-query';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Segmented, useSettled } from '@/components/ui';
import { space } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { changeQuery, currentQuery, useCatalogueQuery, useQueryPart } from '@/stores/query';
import { FilterButtons } from './FilterButtons';
import { FiltersSheet } from './filters/DeferredFiltersSheet';
import type { FilterDraft } from './filters/draft';
import type { FilterScope } from './filters/FiltersSheet';
import { placeChips } from './query/chosen-places';
import { constraintsOf } from './query/constraints';
import { sentQuery, withDeal } from './query/edits';
import { facetsOptions } from './query/requests';

type Unapplied = { query?: CatalogueQuery } & Partial<Record<FilterScope, FilterDraft>>;

const DealToggle = memo(function DealToggle() {
  const { t } = useTranslation(['search', 'common']);
  const dealType = useQueryPart((query) => query.dealType);
  return (
    <Segmented
      label={t('deal')}
      options={dealKindSchema.options.map((value) => ({
        value,
        label: t(`common:deal.${value}`),
      }))}
      value={dealType}
      onChange={(deal) => changeQuery(withDeal(currentQuery(), deal))}
    />
  );
});

/** The top of a screen: the deal toggle, and the two ways into the filters. */
export const SearchBar = memo(function SearchBar() {
  const query = useCatalogueQuery();
  // So that the sheet opens with its rows, and none appears or goes under a finger. The
  // results go first.
  usePrefetchQuery(facetsOptions(sentQuery(useSettled(query))));
  const language = useLanguage();
  const count = constraintsOf(query, language).length;
  const places = placeChips(query.filters, language)
    .map(({ label }) => label)
    .join(', ');
  const insets = useSafeAreaInsets();
  const [scope, setScope] = useState<FilterScope>();
  // A stray drag closes a sheet, so what it held is kept for as long as the search stays the same.
  const [left, setLeft] = useState<Unapplied>({});
  const unapplied = left.query === query ? left : {};
  return (
    <View style={[styles.bar, { paddingTop: Math.max(insets.top + space.sm, space.md) }]}>
      <DealToggle />
      <FilterButtons places={places} count={count} onOpen={setScope} />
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

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingBottom: space.xs,
  },
});
