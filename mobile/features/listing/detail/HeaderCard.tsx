import { listingTitle, type ListingSummary } from '@kvartal/shared';
import { StyleSheet } from 'react-native';
import { Card, Text } from '@/components/ui';
import { space } from '@/constants';
import { AskingPrice } from '../card/AskingPrice';
import { termsText } from '../card/card-texts';
import { Findings } from '../card/Findings';
import { MarketBadges } from '../card/MarketBadges';
import { Whereabouts } from '../card/Whereabouts';
import { FactWarnings } from '../card/CardFacts';
import { useListingWords } from '../useListingWords';
import { mainFactsText } from './fact-rows';

export function HeaderCard({ listing }: { listing: ListingSummary }) {
  const words = useListingWords();
  const terms = termsText(listing, words);
  const mainFacts = mainFactsText(listing, words);
  return (
    <Card style={styles.card} testID="listing-header">
      <AskingPrice listing={listing} variant="display" testID="headline-price" />
      {terms !== '' && <Text variant="small">{terms}</Text>}
      <FactWarnings listing={listing} />
      <Findings listing={listing} withVerdictAlways />
      <Text role="heading" aria-level={2} variant="heading" style={styles.title}>
        {listingTitle(listing, words.language)}
      </Text>
      {mainFacts !== '' && (
        <Text variant="small" testID="main-facts">
          {mainFacts}
        </Text>
      )}
      <Whereabouts listing={listing} inFull />
      <MarketBadges listing={listing} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs }, title: { marginTop: space.sm } });
