import { listingTitle, type FactName, type ListingSummary } from '@kvartal/shared';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, Skeleton, Tappable, Text } from '@/components/ui';
import { corner, size, space } from '@/constants';
import { StationLine } from '../location/StationLine';
import { openListing } from '../queries';
import { useListingWords } from '../useListingWords';
import { AskingPrice } from './AskingPrice';
import { termsText } from './card-texts';
import { FactWarnings, FilteredFacts } from './CardFacts';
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
  showPlotM2?: boolean;
  /** The facts that the search asked for. */
  filteredOn?: readonly FactName[];
  /** Replaces opening the listing. */
  onPress?: (listing: ListingSummary) => void;
}

const INSET = 10;
const PHOTO = { width: '29%', height: 84 } as const;

export const ListingCard = memo(function ListingCard(props: Props) {
  const { listing, action, footer, showPlotM2, filteredOn, onPress = openListing } = props;
  const words = useListingWords();
  // A path and not a flag, because a recycled card keeps its state.
  const [brokenPath, setBrokenPath] = useState<string>();
  const [cover] = listing.photos;
  const terms = termsText(listing, words);

  return (
    <Card flush testID="listing-card" style={styles.grow}>
      <Tappable role="link" onPress={() => onPress(listing)} style={styles.body}>
        <View style={styles.top}>
          {cover !== undefined && cover !== brokenPath && (
            <View testID="card-photo" style={styles.photo}>
              <ListingPhoto
                thumbnail
                path={cover}
                ofHiddenListing={listing.state === 'hidden'}
                onBroken={setBrokenPath}
              />
            </View>
          )}
          <View style={styles.beside}>
            <View style={action ? styles.clearOfAction : undefined}>
              <AskingPrice listing={listing} variant="heading" testID="card-price" />
            </View>
            {terms !== '' && (
              <Text variant="caption" style={action ? styles.clearOfAction : undefined}>
                {terms}
              </Text>
            )}
            <Text variant="small" weight="semibold" color="heading" testID="card-title">
              {listingTitle(listing, words.language, { showPlotM2 })}
            </Text>
            {listing.nearestStation && <StationLine station={listing.nearestStation} />}
          </View>
        </View>
        <Whereabouts listing={listing} />
        <FactWarnings listing={listing} />
        {filteredOn && <FilteredFacts listing={listing} filteredOn={filteredOn} />}
        <View style={styles.findings}>
          <Findings listing={listing} withDiscount />
        </View>
        <MarketBadges listing={listing} />
      </Tappable>
      {action ? <View style={styles.action}>{action}</View> : null}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Card>
  );
});

export function ListingCardSkeleton() {
  return (
    <Card flush style={styles.skeleton}>
      <View style={styles.top}>
        <Skeleton {...PHOTO} />
        <View style={styles.skeletonLines}>
          <Skeleton width="55%" height={22} />
          <Skeleton width="40%" height={14} />
          <Skeleton width="90%" height={14} />
        </View>
      </View>
      <Skeleton width="80%" height={14} />
      <Skeleton width="60%" height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  body: { flexGrow: 1, padding: INSET, paddingBottom: space.sm },
  top: { flexDirection: 'row', gap: INSET, marginBottom: space.xs },
  photo: {
    width: PHOTO.width,
    minHeight: PHOTO.height,
    borderRadius: corner.sm,
    overflow: 'hidden',
  },
  beside: { flex: 1 },
  clearOfAction: { marginRight: size.touch - 2 * INSET },
  findings: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
  action: { position: 'absolute', top: 0, right: 0 },
  footer: { gap: space.sm, paddingHorizontal: INSET, paddingBottom: INSET },
  skeleton: { gap: space.sm, padding: INSET },
  skeletonLines: { flex: 1, gap: INSET },
});
