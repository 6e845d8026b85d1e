import { propertyKindSchema, propertyKindText } from '@kvartal/shared';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/ui';
import { space } from '@/constants';
import { useLanguage } from '@/locales';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { constraintsOf } from './query/constraints';
import { missesNewbuilds, toggled } from './query/edits';

/** The row of property types, and under it each active filter as a chip that removes it. */
export function QueryChips() {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const query = useCatalogueQuery();
  const constraints = constraintsOf(query, language);
  return (
    <>
      <ChipRow label={t('types')}>
        {propertyKindSchema.options.map((type) => (
          <Chip
            key={type}
            label={propertyKindText(type, language)}
            selected={query.types.includes(type)}
            onPress={() => changeQuery({ types: toggled(query.types, type) })}
          />
        ))}
      </ChipRow>
      {(constraints.length > 0 || missesNewbuilds(query)) && (
        <ChipRow label={t('activeFilters')}>
          {constraints.map(({ id, label, without }) => (
            <Chip key={id} removable label={label} onPress={() => changeQuery(without)} />
          ))}
          {missesNewbuilds(query) && (
            <Chip
              icon={Plus}
              label={t('addNewbuilds')}
              onPress={() => changeQuery({ types: [...query.types, 'newbuild'] })}
            />
          )}
        </ChipRow>
      )}
    </>
  );
}

function ChipRow({ label, children }: { label: string; children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.md },
});
