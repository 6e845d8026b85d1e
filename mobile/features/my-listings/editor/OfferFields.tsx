import {
  dealKindSchema,
  parseTypedAmount,
  priceText,
  propertyKindSchema,
  propertyKindText,
} from '@kvartal/shared';
import { useController, useWatch } from 'react-hook-form';
import { FormField } from '@/components/form';
import { Labelled, Segmented, Select, Text } from '@/components/ui';
import { useLanguage, useTranslation } from '@/locales';
import type { EditorControl } from './draft-values';

export function OfferFields({
  control,
  dealFixed,
}: {
  control: EditorControl;
  dealFixed: boolean;
}) {
  const { t } = useTranslation('myListings');
  const language = useLanguage();
  const deal = useController({ control, name: 'dealType' }).field;
  const kind = useController({ control, name: 'propertyType' }).field;
  const price = parseTypedAmount(useWatch({ control, name: 'price' }));
  return (
    <>
      <Labelled label={t('field.deal')} hint={dealFixed ? t('field.dealFixed') : undefined}>
        {dealFixed ? (
          <Text color="heading">{t(`deal.${deal.value}`)}</Text>
        ) : (
          <Segmented
            label={t('field.deal')}
            options={dealKindSchema.options.map((value) => ({ value, label: t(`deal.${value}`) }))}
            value={deal.value}
            onChange={deal.onChange}
          />
        )}
      </Labelled>
      <Select
        label={t('field.type')}
        options={propertyKindSchema.options.map((value) => ({
          value,
          label: propertyKindText(value, language),
        }))}
        value={kind.value}
        onChange={kind.onChange}
      />
      <FormField
        control={control}
        name="price"
        label={t(`field.price.${deal.value}`)}
        inputMode="numeric"
        unit={t('unit.roubles')}
        // Read back in groups, so that a missing zero is seen before it is published.
        hint={price ? priceText(price, deal.value, language) : undefined}
      />
    </>
  );
}
