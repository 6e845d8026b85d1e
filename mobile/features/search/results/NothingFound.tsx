import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import { StyleSheet, View } from 'react-native';
import { Button, Card, EmptyNotice, Icon, Tappable, Text } from '@/components/ui';
import { space } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { constraintsOf } from '../query/constraints';
import { useAdvice } from './useAdvice';

/** An empty result, with the filters whose removal would find the most. */
export function NothingFound() {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const query = useCatalogueQuery();
  const filters = constraintsOf(query, language);
  const advice = useAdvice(query, language);
  const deadEnd = filters.length > 0 ? 'empty.tooNarrow' : 'empty.noListings';

  return (
    <EmptyNotice
      icon={SearchX}
      title={t('empty.title')}
      message={t(advice.length > 0 ? 'empty.loosen' : deadEnd)}
    >
      {advice.map(({ labels: [name, other], count, query: loosened }) => (
        <Tappable
          key={`${name} ${other}`}
          onPress={() => changeQuery(loosened)}
          style={styles.advice}
        >
          <Card style={styles.card}>
            <View style={styles.text}>
              <Text variant="subheading">
                {t(other ? 'empty.dropBoth' : 'empty.drop', { name, other })}
              </Text>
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
