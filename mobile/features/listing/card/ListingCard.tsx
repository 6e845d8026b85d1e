import { listingTitle, type FactName, type ListingSummary } from '@kvartal/shared';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Skeleton, Tappable, Text } from '@/components/ui';
import { corner, size, space, themedStyles } from '@/constants';
import { FactWarnings, FilteredFacts } from './CardFacts';
import { openListing } from '../queries';
import { useListingWords } from '../useListingWords';
import { AskingPrice } from './AskingPrice';
import { termsText } from './card-texts';
import { Findings } from './Findings';
import { ListingPhoto } from './ListingPhoto';
import { MarketBadges } from './MarketBadges';
import { Whereabouts } from './Whereabouts';

interface Props {
  listing: ListingSummary;
  /** A 44-point button for the top corner. */
  action?: ReactNode;
  /** Sits below the part that opens the listing, so it may hold buttons. */
  footer?: ReactNode;
  /** A thumbnail beside the price, in place of the wide photo. */
  compact?: boolean;
  showPlotM2?: boolean;
  /** The facts that the search asked for. */
  filteredOn?: readonly FactName[];
  /** Replaces opening the listing. */
  onPress?: (listing: ListingSummary) => void;
}

const PHOTO_RATIO = 16 / 9;

export const ListingCard = memo(function ListingCard(props: Props) {
  const { listing, action, footer, compact, showPlotM2, filteredOn, onPress = openListing } = props;
  const styles = useStyles();
  const words = useListingWords();
  const [cover] = listing.photos;
  const isHidden = listing.state === 'hidden';
  const terms = termsText(listing, words);
  const heading = (
    <>
      <Text variant="subheading" numberOfLines={3} testID="card-title">
        {listingTitle(listing, words.language, { showPlotM2 })}
      </Text>
      {terms !== '' && <Text variant="small">{terms}</Text>}
    </>
  );

  return (
    <Card flush testID="listing-card" style={styles.grow}>
      <Tappable role="link" onPress={() => onPress(listing)} style={styles.grow}>
        {compact ? (
          <View style={styles.compactTop}>
            <View style={styles.thumbnail}>
              <ListingPhoto path={cover} ofHiddenListing={isHidden} thumbnail />
            </View>
            <View style={styles.beside}>
              <View style={action ? styles.clearOfAction : undefined}>
                <AskingPrice listing={listing} variant="heading" testID="card-price" />
              </View>
              {heading}
            </View>
          </View>
        ) : (
          <View style={[styles.cover, cover ? styles.withPhoto : styles.withoutPhoto]}>
            {cover ? <ListingPhoto path={cover} ofHiddenListing={isHidden} /> : null}
            <View style={styles.plate}>
              <AskingPrice listing={listing} variant="title" color="onPlate" testID="card-price" />
            </View>
          </View>
        )}
        <View style={styles.body}>
          {!compact && heading}
          <FactWarnings listing={listing} />
          {filteredOn && <FilteredFacts listing={listing} filteredOn={filteredOn} />}
          <Whereabouts listing={listing} />
          <Findings listing={listing} withDiscount />
          <MarketBadges listing={listing} />
        </View>
      </Tappable>
      {action ? <View style={styles.action}>{action}</View> : null}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
});

export function ListingCardSkeleton({ compact }: Pick<Props, 'compact'>) {
  const styles = useStyles();
  return (
    <Card flush>
      {!compact && <Skeleton width="100%" aspectRatio={PHOTO_RATIO} borderRadius={0} />}
      <View style={styles.skeletonLines}>
        <Skeleton width="75%" height={18} />
        <Skeleton width="40%" height={14} />
        <Skeleton width="90%" height={14} />
        <Skeleton width="60%" height={22} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  grow: { flexGrow: 1 },
  cover: { justifyContent: 'flex-end', alignItems: 'flex-start' },
  withPhoto: { width: '100%', aspectRatio: PHOTO_RATIO },
  withoutPhoto: {
    minHeight: size.touch + space.md,
    paddingRight: size.touch,
    backgroundColor: colors.skeleton,
  },
  plate: {
    margin: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 6,
    borderRadius: corner.sm,
    backgroundColor: colors.plate,
  },
  compactTop: { flexDirection: 'row', gap: 12, padding: space.md, paddingBottom: 0 },
  thumbnail: { width: 88, height: 88, borderRadius: corner.sm, overflow: 'hidden' },
  beside: { flex: 1, gap: 2 },
  clearOfAction: { minHeight: size.touch - space.sm, paddingRight: size.touch - space.sm },
  body: { gap: space.xs, padding: space.md, paddingTop: 12 },
  action: { position: 'absolute', top: space.sm, right: space.sm },
  footer: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.md },
  skeletonLines: { gap: 10, padding: space.md },
}));
