import { isWithin, type GeoPoint } from '@kvartal/shared';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui';
import { corner, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import type { CanvasHandle } from './canvas-props';
import { MapCanvas } from './MapCanvas';
import { boundsAround, centreOf, CITY_BOUNDS } from './viewport';

interface Props {
  value: GeoPoint | null;
  /** Where to look while there is no pin. */
  nearby?: GeoPoint | null;
  onChange: (point: GeoPoint) => void;
}

const neighbourhoodOf = (point: GeoPoint) => boundsAround(point, 0.02, 0.02);

/** A small map on which a tap places the pin. The button does it without a pointer. */
export function PinPicker({ value, nearby, onChange }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('map');
  const canvas = useRef<CanvasHandle>(null);
  const focus = value ?? nearby;
  const [bounds, setBounds] = useState(focus ? neighbourhoodOf(focus) : CITY_BOUNDS);

  // Choosing another address moves the pin from outside, perhaps out of view.
  const bringIntoView = useEffectEvent((point: GeoPoint) => {
    if (!isWithin(point, bounds)) canvas.current?.show(neighbourhoodOf(point));
  });
  const { lat, lng } = focus ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) bringIntoView({ lat, lng });
  }, [lat, lng]);

  const pin = { key: 'placed', label: t('placedPin'), face: <View style={styles.pin} /> };
  return (
    <View style={styles.frame}>
      <MapCanvas
        ref={canvas}
        initialBounds={bounds}
        pins={value ? [{ ...pin, lat: value.lat, lng: value.lng }] : []}
        onSettle={(viewport) => setBounds(viewport.bounds)}
        onPress={onChange}
        toolbar={
          <Button
            small
            variant="ghost"
            title={t('placeAtCentre')}
            onPress={() => onChange(centreOf(bounds))}
            style={styles.place}
          />
        }
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    height: 352,
    overflow: 'hidden',
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
  },
  place: { flex: 1 },
  pin: {
    width: 24,
    height: 24,
    borderRadius: corner.full,
    borderWidth: 4,
    borderColor: colors.heading,
    backgroundColor: colors.accent,
  },
}));
