import type { ListingDetail } from '@kvartal/shared';
import { Card, Section, Text } from '@/components/ui';
import { Discount } from '../card/Findings';
import { useListingWords } from '../useListingWords';
import { historySentence } from './history-sentence';
import { PriceChart } from './PriceChart';
import { PriceTable } from './PriceTable';

interface Props {
  listing: ListingDetail;
  fetchedAt: number;
}

export function HistoryCard({ listing, fetchedAt }: Props) {
  const words = useListingWords();
  const { priceSeries, priceEvents, priceChangePct } = listing;
  if (priceSeries.length === 0) return null;
  return (
    <Card>
      <Section title={words.t('history.title')}>
        <Text color="heading" testID="history-sentence">
          {historySentence(listing, words)}
        </Text>
        <Discount pct={priceChangePct} />
        <PriceChart listing={listing} fetchedAt={fetchedAt} />
        <PriceTable events={priceEvents} />
      </Section>
    </Card>
  );
}
