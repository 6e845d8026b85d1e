import type { ListingDetail } from '@kvartal/shared';
import { StyleSheet, View } from 'react-native';
import { Card, Section, Text } from '@/components/ui';
import { space } from '@/constants';
import { useListingWords } from '../useListingWords';
import { factRows } from './fact-rows';

export function FactsCard({ listing }: { listing: ListingDetail }) {
  const words = useListingWords();
  return (
    <Card>
      <Section title={words.t('facts.title')}>
        <View role="list" aria-label={words.t('facts.title')} style={styles.grid}>
          {factRows(listing, words).map(({ label, value, note }) => (
            <View key={label} accessible role="listitem" style={styles.fact}>
              <Text variant="caption">{label}</Text>
              <Text variant="subheading">{value}</Text>
              {note ? <Text variant="caption">{note}</Text> : null}
            </View>
          ))}
        </View>
      </Section>
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 12 },
  fact: { minWidth: '50%', maxWidth: '100%', paddingRight: space.sm },
});
