import { distanceText, type ListingSummary } from '@kvartal/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Signpost from 'lucide-react-native/icons/signpost';
import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet, View } from 'react-native';
import { useListingWords } from '../useListingWords';
import { addressText, settingText } from './card-texts';
import { IconLine } from './IconLine';

interface Props {
  listing: ListingSummary;
  /** The whole address and every station, where a card has three lines and the nearest. */
  inFull?: boolean;
}

export function Whereabouts({ listing, inFull }: Props) {
  const words = useListingWords();
  const { metro, distanceKm } = listing;
  const setting = settingText(listing, words);
  return (
    <>
      <IconLine icon={MapPin} numberOfLines={inFull ? undefined : 3} selectable={inFull}>
        {addressText(listing, words)}
      </IconLine>
      {setting !== '' && (
        <IconLine icon={Signpost} numberOfLines={inFull ? undefined : 1}>
          {setting}
        </IconLine>
      )}
      {(metro.length > 0 || distanceKm !== null) && (
        <View style={styles.row}>
          {metro.length > 0 && (
            <IconLine icon={TrainFront} numberOfLines={inFull ? undefined : 1}>
              {inFull ? metro.join(', ') : metro[0]}
            </IconLine>
          )}
          {distanceKm !== null && (
            <IconLine icon={Navigation} color="link" weight="semibold" testID="card-distance">
              {distanceText(distanceKm, words.language)}
            </IconLine>
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
