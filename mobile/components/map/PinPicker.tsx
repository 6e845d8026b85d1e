import type { GeoPoint } from '@kvartal/shared';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { corner, themedStyles } from '@/constants';
import { MapCanvas } from './MapCanvas';
import { boundsAround, centreOf, CITY_BOUNDS } from './viewport';

interface Props {
  value: GeoPoint | null;
  onChange: (point: GeoPoint) => void;
  /** Where to open when there is no pin yet. */
  centre?: GeoPoint | null;
}

const NEIGHBOURHOOD_DEGREES = 0.02;

/** A small map on which a tap places the pin. The button does it without a pointer. */
export function PinPicker({ value, onChange, centre }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const start = value ?? centre;
  const [bounds, setBounds] = useState(
    start ? boundsAround(start, NEIGHBOURHOOD_DEGREES, NEIGHBOURHOOD_DEGREES) : CITY_BOUNDS,
  );
  const pin = { key: 'placed', label: t('placedPin'), face: <View style={styles.pin} /> };
  return (
    <View>
      <View style={styles.frame}>
        <MapCanvas
          initialBounds={bounds}
          pins={value ? [{ ...pin, lat: value.lat, lng: value.lng }] : []}
          onSettle={(viewport) => setBounds(viewport.bounds)}
          onPress={onChange}
        />
      </View>
      <Button
        small
        variant="ghost"
        title={t('placeAtCentre')}
        onPress={() => onChange(centreOf(bounds))}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    height: 300,
    overflow: 'hidden',
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  pin: {
    width: 24,
    height: 24,
    borderRadius: corner.full,
    borderWidth: 4,
    borderColor: colors.heading,
    backgroundColor: colors.accent,
  },
}));
