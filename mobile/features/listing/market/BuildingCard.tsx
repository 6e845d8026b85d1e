import {
  listingTitle,
  priceText,
  unitPriceTexts,
  type ListingDetail,
  type ListingSummary,
} from '@kvartal/shared';
import { View } from 'react-native';
import { Card, Section, Tappable, Text } from '@/components/ui';
import { useTranslation } from '@/locales';
import { marketTimeText } from '../card/card-texts';
import { Folded } from '../Folded';
import { openListing } from '../queries';
import { dotted, useListingWords } from '../useListingWords';
import { useTableStyles } from '../useTableStyles';

export function BuildingCard({ listing: { building } }: { listing: ListingDetail }) {
  const { t } = useTranslation('market');
  if (!building || building.homes.length === 0) return null;
  const { liveCount, goneCount, homes } = building;
  return (
    <Card testID="building-card">
      <Section title={t('building.title')}>
        <Text color="heading">
          {dotted([
            liveCount > 0 && t('building.live', { count: liveCount }),
            goneCount > 0 && t('building.gone', { count: goneCount }),
          ])}
        </Text>
        {homes.length < liveCount + goneCount && (
          <Text variant="caption">{t('building.closest')}</Text>
        )}
        <Folded rows={homes}>
          {(shown) => (
            <View>
              {shown.map((home) => (
                <Neighbour key={home.id} home={home} />
              ))}
            </View>
          )}
        </Folded>
      </Section>
    </Card>
  );
}

function Neighbour({ home }: { home: ListingSummary }) {
  const table = useTableStyles();
  const { t } = useTranslation('market');
  const words = useListingWords();
  const { language } = words;
  const ending = home.lapsed ? 'lapsed' : home.state !== 'active' && 'removed';
  const ink = ending ? 'secondary' : 'heading';
  return (
    <Tappable role="link" onPress={() => openListing(home)} style={[table.row, table.ruled]}>
      <View style={table.words}>
        <Text variant="small" weight="semibold" color={ending ? ink : 'link'}>
          {listingTitle(home, language)}
        </Text>
        <Text variant="caption">
          {dotted([ending && t(`building.${ending}`), marketTimeText(home.daysOnMarket, words)])}
        </Text>
      </View>
      <View style={table.figures}>
        <Text variant="small" weight="semibold" color={ink} tabular>
          {priceText(home.price, home.dealType, language)}
        </Text>
        <Text variant="caption" tabular>
          {unitPriceTexts(home, language)[0]}
        </Text>
      </View>
    </Tappable>
  );
}
