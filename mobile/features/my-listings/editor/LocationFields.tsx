import { isSameValue, type GeocodeMatch, type GeoPoint } from '@kvartal/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { PinPicker } from '@/components/map';
import { AddressField } from '@/components/places';
import { Banner, Button } from '@/components/ui';
import { useMessageText } from '@/components/useErrorText';
import { useTranslation } from '@/locales';
import type { EditorControl } from './draft-values';
import { isSamePlace, saysMore } from './pinned-address';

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
  const [nearby, setNearby] = useState<GeoPoint | null>(null);
  // The pin outlasts text that no longer fits it, so that typing the house back brings it back.
  const pinned = useRef<{ address: string; point: GeoPoint }>(null);

  function retype(text: string) {
    if (point && !isSameValue(point, pinned.current?.point)) pinned.current = { address, point };
    const pin = pinned.current;
    setAddress(text);
    setPoint(pin && isSamePlace(pin.address, text) ? pin.point : null);
  }

  function place(placed: GeoPoint, at = address) {
    pinned.current = { address: at, point: placed };
    setPoint(placed);
    onPlaced();
  }

  function pick({ label, lat, lng, precision }: GeocodeMatch) {
    const isHouse = precision === 'house';
    if (isHouse || !saysMore(address, label)) retype(label);
    // The middle of a street or a town is no pin. It only shows where to look.
    if (isHouse) place({ lat, lng }, label);
    else setNearby({ lat, lng });
    setMapOpen(!isHouse);
  }

  return (
    <>
      <AddressField
        ref={ref}
        label={t('field.address')}
        value={address}
        error={messageText(fieldState.error?.message)}
        onChangeText={retype}
        onPick={pick}
      />
      {mapOpen && <PinPicker value={point} nearby={nearby} onChange={(placed) => place(placed)} />}
      {point && (
        <Banner
          tone="good"
          icon={MapPinCheck}
          title={t('pin.placed')}
          action={mapOpen ? undefined : { title: t('pin.adjust'), onPress: openMap }}
        />
      )}
      {!point && mapOpen && <Banner icon={MapPin} title={t('pin.asked')} />}
      {!point && !mapOpen && (
        <Button title={t('pin.place')} icon={MapPin} variant="secondary" small onPress={openMap} />
      )}
    </>
  );
}
