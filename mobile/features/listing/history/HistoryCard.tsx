import { percentText, type ListingDetail } from '@kvartal/shared';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { Card, Section, Text } from '@/components/ui';
import { IconLine } from '../card/IconLine';
import { useListingWords } from '../useListingWords';
import { historySentence } from './history-texts';
import { PriceChart } from './PriceChart';
import { PriceTable } from './PriceTable';

interface Props {
  listing: ListingDetail;
  /** When the listing was fetched: the line is known to hold until then. */
  knownAt: number;
}

export function HistoryCard({ listing, knownAt }: Props) {
  const words = useListingWords();
  const { t, language } = words;
  const { priceSeries, priceChangePct: pct } = listing;
  if (priceSeries.length === 0) return null;
  return (
    <Card>
      <Section title={t('history.title')}>
        <Text color="heading" testID="history-sentence">
          {historySentence(listing, words)}
        </Text>
        {pct ? (
          <IconLine
            icon={pct < 0 ? TrendingDown : TrendingUp}
            color={pct < 0 ? 'good' : 'bad'}
            weight="semibold"
          >
            {t(pct < 0 ? 'history.below' : 'history.above', {
              percent: percentText(pct, language),
            })}
          </IconLine>
        ) : null}
        <PriceChart listing={listing} now={knownAt} />
        <PriceTable steps={priceSeries} />
      </Section>
    </Card>
  );
}
