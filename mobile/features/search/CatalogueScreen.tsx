import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, PageTitle } from '@/components/ui';
import { corner, size, space, themedStyles } from '@/constants';
import { SaveSearchButton } from '@/features/favourites';
import { useLanguage } from '@/locales';
import { PointSheet } from './point/PointSheet';
import { usePointChoice } from './point/usePointChoice';
import { searchName } from './query/constraints';
import { useQueryInUrl } from './query/useQueryInUrl';
import { useSentQuery } from './query/useSentQuery';
import { ResultList } from './results/ResultList';
import { SearchBar } from './SearchBar';

export function CatalogueScreen() {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const sent = useSentQuery();
  const choice = usePointChoice();
  useQueryInUrl();
  return (
    <View style={styles.page}>
      <PageTitle title={t('tabs.search')} />
      <View style={styles.bar}>
        <SearchBar />
      </View>
      <ResultList choice={choice} />
      <View style={styles.floating}>
        <Button
          small
          icon={MapIcon}
          title={t('tabs.map')}
          onPress={() => router.navigate('/map')}
          style={styles.lifted}
        />
        <View style={[styles.disc, styles.lifted]}>
          <SaveSearchButton query={sent} defaultName={searchName(sent, language)} />
        </View>
      </View>
      <PointSheet choice={choice} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  bar: { width: '100%', maxWidth: size.grid, alignSelf: 'center' },
  floating: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  disc: {
    borderRadius: corner.full,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  lifted: { boxShadow: colors.floatingShadow },
}));
