import { useController } from 'react-hook-form';
import { PhoneField } from '@/components/form';
import { Labelled, Segmented } from '@/components/ui';
import { useTranslation } from '@/locales';
import type { EditorControl } from './draft-values';

const SELLERS = ['owner', 'agency'] as const;

export function ContactFields({ control }: { control: EditorControl }) {
  const { t } = useTranslation(['myListings', 'common']);
  const seller = useController({ control, name: 'sellerType' }).field;
  return (
    <>
      <PhoneField
        control={control}
        name="contactPhone"
        label={t('field.phone')}
        hint={t('field.phoneHint')}
      />
      <Labelled label={t('field.seller')}>
        <Segmented
          label={t('field.seller')}
          options={SELLERS.map((value) => ({ value, label: t(`common:seller.${value}`) }))}
          value={seller.value}
          onChange={seller.onChange}
        />
      </Labelled>
    </>
  );
}
