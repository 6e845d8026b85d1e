import {
  distanceText,
  listingTitle,
  percentText,
  type Adjustment,
  type ListingSummary,
} from '@kvartal/shared';
import { Platform, ScrollView, useWindowDimensions, View } from 'react-native';
import { Tappable, Text } from '@/components/ui';
import { corner, space, themedStyles } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { AskingPrice } from '../card/AskingPrice';
import { addressText } from '../card/card-texts';
import { ListingPhoto } from '../card/ListingPhoto';
import { openListing } from '../queries';
import { useListingWords } from '../useListingWords';
import { mainParts, roughMoneyText, signedPercentText } from './market-texts';

type Comparable = ListingSummary & { adjustment: Adjustment };

/** On the narrowest phone the next card still shows, which says that the row scrolls. */
const CARD_WIDTH = 232;

/** They scroll sideways, so that the working does not push the price history down the page. */
export function Comparables({ homes }: { homes: Comparable[] }) {
  const styles = useStyles();
  const { t } = useTranslation('market');
  const width = CARD_WIDTH * Math.max(1, Math.min(1.25, useWindowDimensions().fontScale));
  if (homes.length === 0) return null;
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" aria-level={3} variant="subheading">
          {t('comparables.title', { count: homes.length })}
        </Text>
        <Text variant="caption">{t('comparables.hint')}</Text>
      </View>
      <ScrollView
        horizontal
        snapToInterval={width + space.sm}
        decelerationRate="fast"
        // A mouse has no other way to scroll sideways.
        showsHorizontalScrollIndicator={Platform.OS === 'web'}
        style={styles.scroller}
        contentContainerStyle={styles.cards}
      >
        {homes.map((home) => (
          <Tappable
            key={home.id}
            role="link"
            testID="comparable"
            onPress={() => openListing(home)}
            style={[styles.card, { width }]}
          >
            <Home home={home} />
            <Working adjustment={home.adjustment} />
          </Tappable>
        ))}
      </ScrollView>
    </>
  );
}

function Home({ home }: { home: Comparable }) {
  const styles = useStyles();
  const { t } = useTranslation('market');
  const words = useListingWords();
  const { distanceKm } = home;
  return (
    <View style={styles.part}>
      <View style={styles.top}>
        <View style={styles.price}>
          <AskingPrice listing={home} variant="heading" />
          {distanceKm !== null && (
            <Text variant="caption">
              {distanceKm === 0
                ? t('comparables.sameSpot')
                : t('comparables.away', { distance: distanceText(distanceKm, words.language) })}
            </Text>
          )}
        </View>
        {home.photos.length > 0 && (
          <View style={styles.photo}>
            <ListingPhoto path={home.photos[0]} thumbnail />
          </View>
        )}
      </View>
      <Text variant="small" weight="semibold" color="heading" numberOfLines={2}>
        {listingTitle(home, words.language)}
      </Text>
      {/* An address ends with its street and house, which are what tell neighbours apart. */}
      <Text variant="caption" numberOfLines={1}>
        {addressText(home, words).split(', ').slice(-2).join(', ')}
      </Text>
    </View>
  );
}

function Working({ adjustment: { parts, price, weightPct } }: { adjustment: Adjustment }) {
  const styles = useStyles();
  const { t } = useTranslation('market');
  const language = useLanguage();
  return (
    <View style={[styles.part, styles.working]}>
      {mainParts(parts).map(({ factor, pct }) => (
        <View key={factor} style={styles.line}>
          <Text variant="caption">{t(`comparables.factor.${factor}`)}</Text>
          <Text variant="caption" color="body" tabular>
            {signedPercentText(pct, language)}
          </Text>
        </View>
      ))}
      {parts.length === 0 && <Text variant="caption">{t('comparables.alike')}</Text>}
      <View style={[styles.line, styles.total]}>
        <Text variant="small" weight="semibold" color="heading">
          {t('comparables.adjusted')}
        </Text>
        <Text variant="small" weight="bold" color="link" tabular>
          {roughMoneyText(price, language)}
        </Text>
      </View>
      <Text variant="caption">
        {t('comparables.weight', {
          percent: percentText(weightPct < 1 ? weightPct : Math.round(weightPct), language),
        })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  heading: { marginTop: space.sm },
  scroller: { marginHorizontal: -space.md },
  cards: { gap: space.sm, paddingHorizontal: space.md },
  card: { borderRadius: corner.md, overflow: 'hidden', backgroundColor: colors.raised },
  top: { flexDirection: 'row', gap: space.sm, marginBottom: space.xs },
  price: { flex: 1 },
  photo: { width: 56, height: 42, borderRadius: corner.sm, overflow: 'hidden' },
  part: { marginHorizontal: 12, paddingVertical: 10 },
  working: { flexGrow: 1, borderTopWidth: 1, borderColor: colors.divider },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  total: { marginTop: 'auto', paddingTop: space.xs },
}));
