import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useState } from 'react';
import { AddressField } from '@/components/places';
import { Banner, Button, Sheet } from '@/components/ui';
import { useTranslation } from '@/locales';
import type { PointChoice } from './usePointChoice';

export function PointSheet({ choice }: { choice: PointChoice }) {
  const { t } = useTranslation('search');
  const { asking, device, dismiss, choose } = choice;
  const [address, setAddress] = useState('');
  const { status } = device;

  const clear = () => {
    setAddress('');
    device.forget();
  };
  return (
    <Sheet tall open={asking} title={t('point.title')} onClose={dismiss} onClosed={clear}>
      {status && status !== 'locating' && (
        <Banner tone="warning" icon={LocateOff} title={t(`point.${status}`)} />
      )}
      <AddressField
        autoFocus
        label={t('point.address')}
        placeholder={t('point.placeholder')}
        value={address}
        onChangeText={(text) => {
          device.cancel();
          setAddress(text);
        }}
        onPick={({ lat, lng, label }) => choose({ lat, lng, label })}
      />
      <Button
        small
        variant="secondary"
        icon={LocateFixed}
        title={t('point.useDevice')}
        loading={status === 'locating'}
        onPress={device.locate}
      />
    </Sheet>
  );
}
