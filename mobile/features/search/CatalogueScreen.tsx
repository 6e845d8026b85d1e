import type { CatalogueQuery } from '@kvartal/shared';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { memo, useDeferredValue, useMemo, type ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, PageTitle } from '@/components/ui';
import { size, themedStyles } from '@/constants';
import { useLanguage } from '@/locales';
import { PointSheet } from './point/PointSheet';
import { usePointChoice } from './point/usePointChoice';
import { searchName } from './query/constraints';
import { QueryInUrl } from './query/useQueryInUrl';
import { useSentQuery } from './query/useSentQuery';
import { ResultList } from './results/ResultList';
import { SearchBar } from './SearchBar';

interface Props {
  SaveButton: ComponentType<{ query: CatalogueQuery; defaultName: string }>;
}

export const CatalogueScreen = memo(function CatalogueScreen({ SaveButton }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  // These buttons can wait for the results.
  const sent = useDeferredValue(useSentQuery());
  const choice = usePointChoice();
  const actions = useMemo(
    () => (
      <View style={styles.actions}>
        <SaveButton query={sent} defaultName={searchName(sent, language)} />
        <IconButton
          icon={MapIcon}
          color="link"
          label={t('tabs.map')}
          onPress={() => router.navigate('/map')}
        />
      </View>
    ),
    [SaveButton, sent, language, styles, t],
  );
  return (
    <View style={styles.page}>
      <PageTitle title={t('tabs.search')} />
      <QueryInUrl />
      <View style={styles.bar}>
        <SearchBar />
      </View>
      <ResultList choice={choice} actions={actions} />
      <PointSheet choice={choice} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { width: '100%', maxWidth: size.grid, alignSelf: 'center' },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', width: 2 * size.touch },
}));
