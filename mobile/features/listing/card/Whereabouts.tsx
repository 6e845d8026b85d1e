import { distanceText, plainStationName, type ListingSummary } from '@kvartal/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Signpost from 'lucide-react-native/icons/signpost';
import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet, View } from 'react-native';
import { IconLine } from '../IconLine';
import { CommuteLines } from '../location/CommuteLines';
import { StationLine } from '../location/StationLine';
import { useListingWords } from '../useListingWords';
import { addressText, settingText } from './card-texts';

interface Props {
  listing: ListingSummary;
  /** The whole address and the station, which a card shows beside its photo. */
  inFull?: boolean;
}

export function Whereabouts({ listing, inFull }: Props) {
  const words = useListingWords();
  const { metro, nearestStation, commuteMinutes, distanceKm, locationPrecision } = listing;
  // With no minutes to go by, the detail lists every station that the sources name.
  const isMeasured = typeof nearestStation?.walkMinutes === 'number';
  const named = inFull && !isMeasured && metro.length > 1 ? metro.map(plainStationName) : null;
  const station = inFull ? nearestStation : null;
  const setting = settingText(listing, words);
  return (
    <>
      <IconLine icon={MapPin} numberOfLines={inFull ? undefined : 2} selectable={inFull}>
        {addressText(listing, words)}
      </IconLine>
      {setting !== '' && (
        <IconLine icon={Signpost} numberOfLines={inFull ? undefined : 1}>
          {setting}
        </IconLine>
      )}
      {(station || named || distanceKm !== null) && (
        <View style={styles.row}>
          {named ? (
            <IconLine icon={TrainFront}>{named.join(', ')}</IconLine>
          ) : (
            station && <StationLine station={station} />
          )}
          {distanceKm !== null && (
            <IconLine icon={Navigation} color="link" weight="semibold" testID="card-distance">
              {(locationPrecision === 'house' ? '' : '≈\u00a0') +
                distanceText(distanceKm, words.language)}
            </IconLine>
          )}
        </View>
      )}
      {commuteMinutes && !inFull && <CommuteLines minutes={commuteMinutes} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
