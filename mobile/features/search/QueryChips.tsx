import Plus from 'lucide-react-native/icons/plus';
import { memo } from 'react';
import { Chip, ChipRow } from '@/components/ui';
import { useLanguage, useTranslation } from '@/locales';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { constraintsOf } from './query/constraints';
import { missesNewbuilds } from './query/edits';
import { TypeChips } from './TypeChips';

/** The row of property types, and under it each active filter as a chip that removes it. */
export const QueryChips = memo(function QueryChips() {
  const { t } = useTranslation('search');
  const query = useCatalogueQuery();
  const constraints = constraintsOf(query, useLanguage());
  return (
    <>
      <TypeChips />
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
});
