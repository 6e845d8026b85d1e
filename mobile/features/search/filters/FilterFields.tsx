import { activeFilterNames, filterNamesOf, sellerKindSchema } from '@kvartal/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Section } from '@/components/ui';
import { space } from '@/constants';
import { useTranslation } from '@/locales';
import { including, toggled } from '../query/edits';
import { Choices } from './Choices';
import type { FilterForm } from './form';
import { isFact, sheetLayout, type SheetRow } from './layout';
import { SheetRows } from './SheetRows';
import { SwitchRow } from './SwitchRow';

const DAY_COUNTS = { publishedWithin: [1, 7, 30], minDaysOnMarket: [30, 60, 90] };

/** Every filter but the place, of those that fit the chosen types and that some listing can meet. */
export function FilterFields({ form }: { form: FilterForm }) {
  const { t } = useTranslation(['search', 'common']);
  const { picked, pick, offered } = form;
  const { seller = [] } = picked;
  const isOffered = (row: SheetRow) => !isFact(row) || offered.hasFact(row);
  const { first, more } = sheetLayout(form.query);

  const days = (name: keyof typeof DAY_COUNTS, label: string) => (
    <Choices
      label={label}
      values={including(DAY_COUNTS[name], picked[name])}
      labelOf={(count) => t('filters.days', { count })}
      isChosen={(count) => count === picked[name]}
      onPress={(count) => pick({ [name]: count === picked[name] ? undefined : count })}
    />
  );

  return (
    <>
      <SheetRows rows={first.filter(isOffered)} form={form} />
      <Choices
        label={t('filters.seller')}
        values={sellerKindSchema.options}
        labelOf={(kind) => t(`common:seller.${kind}`)}
        isChosen={(kind) => seller.includes(kind)}
        onPress={(kind) => pick({ seller: toggled(seller, kind) })}
      />
      <View>
        <SwitchRow name="noAgencies" hint={t('filters.noAgenciesHint')} form={form} />
        <SwitchRow name="newbuildOnly" form={form} />
        <SwitchRow name="withPhotos" form={form} />
      </View>
      {days('publishedWithin', t('filters.published'))}
      <Section title={t('filters.history')}>
        <SwitchRow name="belowEstimate" hint={t('filters.belowEstimateHint')} form={form} />
        <SwitchRow name="priceCut" hint={t('filters.priceCutHint')} form={form} />
        <SwitchRow name="cheaperElsewhere" hint={t('filters.cheaperElsewhereHint')} form={form} />
        {days('minDaysOnMarket', t('filters.onMarket'))}
      </Section>
      <MoreFilters rows={more.filter(isOffered)} form={form} />
    </>
  );
}

/** It starts open if one of its filters is set or wrong, so that none narrows the search unseen. */
function MoreFilters({ rows, form }: { rows: SheetRow[]; form: FilterForm }) {
  const { t } = useTranslation('search');
  const [open, setOpen] = useState(() => {
    const inUse = new Set<string>([...activeFilterNames(form.meant), ...Object.keys(form.typed)]);
    return rows
      .flatMap((row) => (isFact(row) ? filterNamesOf(row) : [`${row}Min`, `${row}Max`]))
      .some((name) => inUse.has(name));
  });
  if (rows.length === 0) return null;
  return open ? (
    <Section title={t('filters.more')}>
      <View style={styles.rows}>
        <SheetRows rows={rows} form={form} />
      </View>
    </Section>
  ) : (
    <Button
      small
      variant="secondary"
      icon={ChevronDown}
      title={t('filters.more')}
      onPress={() => setOpen(true)}
    />
  );
}

const styles = StyleSheet.create({ rows: { gap: space.md } });
