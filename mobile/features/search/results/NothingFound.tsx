import { useQueries } from '@tanstack/react-query';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Card, EmptyNotice, Icon, Tappable, Text } from '@/components/ui';
import { space } from '@/constants';
import { useLanguage } from '@/locales';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { constraintsOf, typesLabel } from '../query/constraints';
import { totalOptions } from '../query/requests';

const MOST_ADVICE = 3;

/** An empty result, with the filters whose removal would find the most. */
export function NothingFound() {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const query = useCatalogueQuery();
  const filters = constraintsOf(query, language);
  const types = {
    id: 'types',
    label: typesLabel(query, language),
    without: { ...query, types: [] },
  };
  const constraints = types.label ? [...filters, types] : filters;
  const totals = useQueries({ queries: constraints.map(({ without }) => totalOptions(without)) });

  // The rows wait for every count, so that they do not reorder under the finger.
  const advice = (totals.some(({ isLoading }) => isLoading) ? [] : constraints)
    .map((constraint, index) => ({ ...constraint, count: totals[index]?.data ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .slice(0, MOST_ADVICE);
  const deadEnd = filters.length > 0 ? 'empty.tooNarrow' : 'empty.noListings';

  return (
    <EmptyNotice
      icon={SearchX}
      title={t('empty.title')}
      message={t(advice.length > 0 ? 'empty.loosen' : deadEnd)}
    >
      {advice.map(({ id, label, count, without }) => (
        <Tappable key={id} onPress={() => changeQuery(without)} style={styles.advice}>
          <Card style={styles.card}>
            <View style={styles.text}>
              <Text variant="subheading">{t('empty.drop', { name: label })}</Text>
              <Text variant="small" color="link">
                {t('found', { count })}
              </Text>
            </View>
            <Icon icon={ChevronRight} />
          </Card>
        </Tappable>
      ))}
      {filters.length > 1 && (
        <Button
          small
          variant="ghost"
          title={t('empty.clear')}
          onPress={() => changeQuery({ filters: {}, bounds: null })}
        />
      )}
    </EmptyNotice>
  );
}

const styles = StyleSheet.create({
  advice: { alignSelf: 'stretch' },
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.sm },
  text: { flex: 1 },
});
