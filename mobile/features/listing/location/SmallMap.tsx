import { greatCircleKm, type GeoPoint, type NearbyStation } from '@kvartal/shared';
import House from 'lucide-react-native/icons/house';
import { View } from 'react-native';
import { MapCanvas, type CanvasPin } from '@/components/map';
import { boundsAround } from '@/components/map/viewport';
import { Icon, Text } from '@/components/ui';
import { corner, space, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import { LineDot } from './LineDot';

interface Props {
  home: GeoPoint;
  isRough: boolean;
  stations: NearbyStation[];
}

const LEAST_DEGREES = { exact: 0.008, rough: 0.04 };
/** Leaves room for the names of the outermost stations. */
const MARGIN = { lat: 3, lng: 3.6 };

/** The home in the middle, with its nearest stations around it. */
export function SmallMap({ home, isRough, stations }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('places');
  const span = (axis: keyof GeoPoint) =>
    Math.max(
      LEAST_DEGREES[isRough ? 'rough' : 'exact'],
      ...stations.map((station) => Math.abs(station[axis] - home[axis]) * MARGIN[axis]),
    );

  const stationPins = stations.map((station): CanvasPin => {
    const { name, color, lat, lng } = station;
    const neighbour = stations
      .filter((other) => other !== station)
      .reduce<GeoPoint>(
        (a, b) => (greatCircleKm(station, b) < greatCircleKm(station, a) ? b : a),
        home,
      );
    const label = (
      <Text
        variant="caption"
        color="heading"
        weight="semibold"
        allowFontScaling={false}
        style={styles.name}
      >
        {name}
      </Text>
    );
    // A pin is centred on its point, and the name goes on the side away from the nearest other pin.
    const face = (
      <View style={[styles.station, lat > neighbour.lat && styles.upwards]}>
        <View style={styles.half} />
        <LineDot color={color} size={14} />
        <View style={styles.half}>{label}</View>
      </View>
    );
    return { key: name, label: name, lat, lng, face };
  });
  const homeFace = (
    <View style={styles.home}>
      {isRough ? (
        <Text weight="bold" color="onAccent" allowFontScaling={false}>
          ≈
        </Text>
      ) : (
        <Icon icon={House} color="onAccent" size={16} />
      )}
    </View>
  );
  return (
    <View style={styles.frame}>
      <MapCanvas
        still
        initialBounds={boundsAround(home, span('lat'), span('lng'))}
        pins={[...stationPins, { key: 'home', label: t('location.home'), face: homeFace, ...home }]}
        onSettle={() => undefined}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    height: 200,
    pointerEvents: 'none',
    overflow: 'hidden',
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  station: { alignItems: 'center' },
  upwards: { flexDirection: 'column-reverse' },
  half: { height: 22, justifyContent: 'center' },
  name: { paddingHorizontal: space.xs, borderRadius: corner.sm, backgroundColor: colors.card },
  home: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.full,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
}));
