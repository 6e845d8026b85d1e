import { hasTrait, ownListingSchema, PROPERTY_KIND_RULES } from '@kvartal/shared';
import { useController, useWatch } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { FormField } from '@/components/form';
import { Select } from '@/components/ui';
import { space } from '@/constants';
import { useTranslation } from '@/locales';
import type { EditorControl } from './draft-values';
import { editedFactsOf } from './fact-values';
import { FactField, gridStyles } from './FactField';

const MAX_ROOMS = ownListingSchema.shape.rooms.unwrap().unwrap().maxValue ?? 0;

// A basement is floor −1, and the number pad of iOS has no minus.
const SIGNED_KEYPAD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export function PropertyFields({ control }: { control: EditorControl }) {
  const { t } = useTranslation('myListings');
  const [propertyType, dealType] = useWatch({ control, name: ['propertyType', 'dealType'] });
  const rooms = useController({ control, name: 'rooms' }).field;
  const { title, areaUnit } = PROPERTY_KIND_RULES[propertyType];
  const partOfAFlat = title === 'room' || title === 'share';
  const roomChoices = [
    { value: null, label: t('field.notStated') },
    ...Array.from({ length: MAX_ROOMS + 1 }, (_, value) => ({
      value,
      label: value === 0 ? t('field.studio') : String(value),
    })),
  ];
  const cell = { control, style: gridStyles.cell };
  return (
    <>
      <View style={styles.grid}>
        <FormField
          {...cell}
          name="areaM2"
          label={t(partOfAFlat ? `field.${title}Area` : 'field.area')}
          inputMode="decimal"
          unit={t(`unit.${areaUnit}`)}
        />
        {hasTrait(propertyType, 'rooms') && (
          <Select
            label={t(partOfAFlat ? 'field.roomsInFlat' : 'field.rooms')}
            options={roomChoices}
            value={rooms.value}
            onChange={rooms.onChange}
            style={gridStyles.cell}
          />
        )}
      </View>
      {hasTrait(propertyType, 'floor') && (
        <View style={styles.grid}>
          <FormField {...cell} name="floor" label={t('field.floor')} keyboardType={SIGNED_KEYPAD} />
          <FormField
            {...cell}
            name="floorsTotal"
            deps="floor"
            label={t('field.floorsTotal')}
            inputMode="numeric"
          />
        </View>
      )}
      {hasTrait(propertyType, 'land') && (
        <View style={styles.grid}>
          <FormField
            {...cell}
            name="landM2"
            label={t('field.land')}
            inputMode="decimal"
            unit={t('unit.sotka')}
          />
          <FormField {...cell} name="floorsTotal" label={t('field.storeys')} inputMode="numeric" />
        </View>
      )}
      <View style={styles.grid}>
        {editedFactsOf({ propertyType, dealType }).map((name) => (
          <FactField key={name} name={name} control={control} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, columnGap: 12 },
});
