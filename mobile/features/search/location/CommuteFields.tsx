import { MAX_COMMUTE_PLACES, type CommutePlace, type GeocodeMatch } from '@kvartal/shared';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AddressField, commutePlaceName } from '@/components/places';
import { Chip, ChipGroup, Field, IconButton, Labelled } from '@/components/ui';
import { space } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { MinuteChips } from './MinuteChips';

const USUAL_MINUTES = [20, 30, 40, 60];
const FIRST_MINUTES = 40;
const MAX_NAME_LENGTH = 100;

interface Props {
  places: CommutePlace[];
  onChange: (places: CommutePlace[]) => void;
  /** The fields are the whole sheet, which has their title and asks for a first address at once. */
  alone?: boolean;
}

/** Up to three workplaces, each with a name and the longest trip to it. */
export function CommuteFields({ places, onChange, alone }: Props) {
  const { t } = useTranslation(['places', 'common']);
  const language = useLanguage();
  const [address, setAddress] = useState(alone && places.length === 0 ? '' : undefined);

  const change = (at: number, edit: Partial<CommutePlace>) =>
    onChange(places.map((place, index) => (index === at ? { ...place, ...edit } : place)));
  const add = ({ lat, lng, label }: GeocodeMatch) => {
    const name = label.replace(/^(?:Москва|Московская область), /, '').slice(0, MAX_NAME_LENGTH);
    const place = { lat, lng, label: name, minutes: places.at(-1)?.minutes ?? FIRST_MINUTES };
    onChange([...places, place].slice(0, MAX_COMMUTE_PLACES));
    setAddress(undefined);
  };

  return (
    <Labelled
      label={alone ? undefined : t('commute.title')}
      hint={places.length > 0 ? t('commute.hint') : undefined}
    >
      {places.map((place, at) => {
        const name = commutePlaceName(place, at, language);
        const remove = () => onChange(places.filter((_, index) => index !== at));
        return (
          <View key={`${at} ${place.lat} ${place.lng}`} style={styles.place}>
            <Field
              labelHidden
              label={t('commute.name', { number: at + 1 })}
              placeholder={name}
              icon={Briefcase}
              maxLength={MAX_NAME_LENGTH}
              selectTextOnFocus
              returnKeyType="done"
              value={place.label ?? ''}
              onChangeText={(label) => change(at, { label })}
              accessory={
                <IconButton icon={X} label={t('common:removeNamed', { name })} onPress={remove} />
              }
            />
            <MinuteChips
              label={t('commute.within', { name })}
              usual={USUAL_MINUTES}
              value={place.minutes}
              onPress={(minutes) => change(at, { minutes })}
            />
          </View>
        );
      })}
      {address !== undefined && (
        <AddressField
          autoFocus
          labelHidden
          label={t('commute.address')}
          placeholder={t('commute.placeholder')}
          value={address}
          onChangeText={setAddress}
          onPick={add}
        />
      )}
      {address === undefined && places.length < MAX_COMMUTE_PLACES && (
        <ChipGroup>
          <Chip
            icon={Plus}
            label={t(places.length > 0 ? 'commute.addAnother' : 'commute.add')}
            onPress={() => setAddress('')}
          />
        </ChipGroup>
      )}
    </Labelled>
  );
}

const styles = StyleSheet.create({ place: { gap: space.xs, paddingBottom: space.xs } });
