import { memo } from 'react';
import { View } from 'react-native';
import { PageTitle } from '@/components/ui';
import { size, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import { PointSheet } from './point/PointSheet';
import { usePointChoice } from './point/usePointChoice';
import { QueryInUrl } from './query/QueryInUrl';
import { ResultList } from './results/ResultList';
import { ResultsHeader } from './results/ResultsHeader';
import { SearchActions, type SearchActionsProps } from './SearchActions';
import { SearchBar } from './SearchBar';

export const CatalogueScreen = memo(function CatalogueScreen(props: SearchActionsProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const choice = usePointChoice();
  return (
    <View style={styles.page}>
      <PageTitle title={t('tabs.search')} />
      <QueryInUrl />
      <View style={styles.bar}>
        <SearchBar />
      </View>
      <ResultList
        header={<ResultsHeader choice={choice} actions={<SearchActions {...props} />} />}
      />
      <PointSheet choice={choice} />
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { width: '100%', maxWidth: size.grid, alignSelf: 'center' },
}));
