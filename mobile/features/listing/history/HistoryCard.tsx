import type { ListingDetail } from '@kvartal/shared';
import { Card, Section, Text } from '@/components/ui';
import { Discount } from '../card/Findings';
import { MarketMonths } from '../market/MarketMonths';
import { useListingWords } from '../useListingWords';
import { drawnPrices } from './chart-geometry';
import { historySentence } from './history-sentence';
import { PriceChart } from './PriceChart';
import { PriceTable } from './PriceTable';

interface Props {
  listing: ListingDetail;
  fetchedAt: number;
}

const differ = (prices: number[]) => new Set(prices).size > 1;

/** The sentence says all there is to a history of one price, so that has no chart or table. */
export function HistoryCard({ listing, fetchedAt }: Props) {
  const words = useListingWords();
  const { priceSeries, priceEvents, priceChangePct, market } = listing;
  if (priceSeries.length === 0) return null;
  return (
    <Card>
      <Section title={words.t('history.title')}>
        <Text color="heading" testID="history-sentence">
          {historySentence(listing, words)}
        </Text>
        <Discount pct={priceChangePct} />
        {differ(drawnPrices(listing)) && <PriceChart listing={listing} fetchedAt={fetchedAt} />}
        {differ(priceEvents.map(({ newPrice }) => newPrice)) && <PriceTable events={priceEvents} />}
        {market && <MarketMonths market={market} />}
      </Section>
    </Card>
  );
}
