import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PinPicker } from '@/components/map';
import { AddressField } from '@/components/places';
import { Banner, Button } from '@/components/ui';
import { useMessageText } from '@/components/useErrorText';
import type { EditorControl } from './draft-values';

interface Props {
  control: EditorControl;
  /** The address has a point now, so its error no longer holds. */
  onPlaced: () => void;
}

export function LocationFields({ control, onPlaced }: Props) {
  const { t } = useTranslation('myListings');
  const messageText = useMessageText();
  const {
    field: { ref, value: address, onChange: setAddress },
    fieldState,
  } = useController({ control, name: 'address' });
  const { value: point, onChange: setPoint } = useController({ control, name: 'point' }).field;
  const [mapOpen, setMapOpen] = useState(false);
  const openMap = () => setMapOpen(true);
  return (
    <>
      <AddressField
        ref={ref}
        label={t('field.address')}
        value={address}
        error={messageText(fieldState.error?.message)}
        onChangeText={(text) => {
          setAddress(text);
          setPoint(null);
        }}
        onPick={({ label, lat, lng, precision }) => {
          setAddress(label);
          setPoint({ lat, lng });
          // The middle of a street or a village is only a start.
          setMapOpen(precision !== 'house');
        }}
      />
      {mapOpen && (
        <PinPicker
          value={point}
          onChange={(placed) => {
            setPoint(placed);
            onPlaced();
          }}
        />
      )}
      {point && (
        <Banner
          tone="good"
          icon={MapPinCheck}
          title={t('pin.placed')}
          action={mapOpen ? undefined : { title: t('pin.adjust'), onPress: openMap }}
        />
      )}
      {!point && !mapOpen && (
        <Button title={t('pin.place')} icon={MapPin} variant="secondary" small onPress={openMap} />
      )}
    </>
  );
}
