import {
  dayText,
  moneyChangeText,
  moneyText,
  phoneText,
  type ListingDetail,
  type SourceOffer,
} from '@kvartal/shared';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { Button, Card, Section, Text } from '@/components/ui';
import { space } from '@/constants';
import { Folded } from '../Folded';
import { callPhone, openOriginal, originalLinkOf } from '../outside-actions';
import { useListingWords } from '../useListingWords';
import { useTableStyles } from '../useTableStyles';
import { inTableOrder, measuresText, sellerText } from './offer-texts';

export function SourcesCard({ listing: { sources, price } }: { listing: ListingDetail }) {
  const { t } = useListingWords();
  if (sources.length === 0) return null;
  const compared = sources.some((offer) => offer.active && offer.believedPrice !== price);
  return (
    <Card style={styles.card}>
      <Section title={t('sources.title')}>
        <Folded rows={inTableOrder(sources)}>
          {(offers) => (
            <View role="table" aria-label={t('sources.title')}>
              {offers.map((offer, index) => (
                <SourceRow
                  key={offer.id}
                  offer={offer}
                  excess={compared && !offer.likelyTypo ? offer.price - price : null}
                  ruled={index > 0}
                />
              ))}
            </View>
          )}
        </Folded>
      </Section>
    </Card>
  );
}

interface RowProps {
  offer: SourceOffer;
  /** Its price less the headline; null when all live offers agree. */
  excess: number | null;
  ruled: boolean;
}

function SourceRow({ offer, excess, ruled }: RowProps) {
  const table = useTableStyles();
  const words = useListingWords();
  const { t, language } = words;
  const measures = measuresText(offer, words);
  const { active, sourceSite: site, phone } = offer;
  const ink = active ? 'heading' : 'label';
  const link = originalLinkOf(offer);
  return (
    <View role="row" style={[table.row, ruled && table.ruled]}>
      <View role="rowheader" style={table.words}>
        <Text variant="subheading" color={ink}>
          {site}
        </Text>
        <Text variant="caption" color={active ? 'body' : 'label'}>
          {sellerText(offer, words)}
        </Text>
        {measures !== '' && (
          <Text variant="caption" color={active ? 'body' : 'label'}>
            {measures}
          </Text>
        )}
      </View>
      <View role="cell" style={table.figures}>
        <Text variant="subheading" color={offer.likelyTypo ? 'warning' : ink} tabular>
          {moneyText(offer.price, language)}
        </Text>
        {offer.likelyTypo && (
          <Text variant="caption" color="warning" weight="semibold">
            {t('history.cause.typo')}
          </Text>
        )}
        {!active && (
          <Text variant="caption" color="label" weight="semibold">
            {t(offer.lapsed ? 'sources.lapsed' : 'sources.ended')}
          </Text>
        )}
        {active && excess !== null && (
          <Text variant="caption" color={excess ? 'bad' : 'good'} weight="semibold" tabular>
            {excess ? moneyChangeText(excess, language) : t('sources.lowest')}
          </Text>
        )}
      </View>
      <View role="cell" style={table.wholeLine}>
        {offer.likelyTypo && active && (
          <Text variant="caption" color="warning">
            {t('sources.believed', { price: moneyText(offer.believedPrice, language) })}
          </Text>
        )}
        <Text variant="caption" color={active ? 'secondary' : 'label'}>
          {t('sources.seen', {
            first: dayText(offer.firstSeenAt, language),
            last: dayText(offer.lastSeenAt, language),
          })}
        </Text>
        <View style={styles.buttons}>
          {link !== null && (
            <Button
              {...FLUSH_BUTTON}
              icon={ExternalLink}
              title={t('sources.open')}
              aria-label={t('sources.openOn', { site })}
              onPress={() => void openOriginal(link)}
            />
          )}
          {active && phone !== null && (
            <Button
              {...FLUSH_BUTTON}
              icon={Phone}
              title={phoneText(phone)}
              aria-label={t('seller.callNumber', { phone: phoneText(phone) })}
              onPress={() => void callPhone(phone)}
            />
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.xs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  flush: { paddingHorizontal: 0 },
});

const FLUSH_BUTTON = { small: true, variant: 'ghost', style: styles.flush } as const;
