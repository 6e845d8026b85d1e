import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Suggestions, useSuggestions } from '@/components/places';
import { Chip, ChipGroup, Field, Text } from '@/components/ui';
import { space } from '@/constants';
import { api } from '@/services/api';
import { placesOf, toggled, withPlaces } from '../query/edits';
import { linkIn } from './draft';
import type { FilterForm } from './form';
import { LinkLookUp } from './LinkLookUp';

interface Props {
  form: FilterForm;
  /** The field is the whole sheet: it takes the focus, and says what else it can do. */
  alone: boolean;
  onListingFound: (id: string) => void;
}

const placeNames = (text: string, signal: AbortSignal) => api.placeNames(text, signal);

/** Any number of places as chips, with suggestions for the next. It also takes a portal's link. */
export function PlaceField({ form, alone, onListingFound }: Props) {
  const { t } = useTranslation('search');
  const { picked, typed, problems, pick, type } = form;
  const text = typed.place ?? '';
  const link = linkIn(text);
  const places = placesOf(picked);
  const lastComma = text.lastIndexOf(',');
  const suggested = useSuggestions('places', link ? '' : text.slice(lastComma + 1), placeNames);

  const add = (...names: string[]) => {
    pick(withPlaces({}, [...places, ...names]));
    type({ place: '' });
  };

  return (
    <View style={styles.stack}>
      <Field
        label={t('place.label')}
        labelHidden={alone}
        placeholder={t(places.length > 0 ? 'place.another' : 'place.placeholder')}
        icon={Search}
        autoFocus={alone}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="done"
        maxLength={2000}
        error={problems.place && t(`problems.${problems.place}`)}
        value={text}
        onChangeText={(place) => type({ place })}
        onSubmitEditing={() => link || add(text)}
      />
      {places.length > 0 && (
        <ChipGroup label={t('place.chosen')}>
          {places.map((name) => (
            <Chip
              key={name}
              removable
              label={name}
              onPress={() => pick(withPlaces({}, toggled(places, name)))}
            />
          ))}
        </ChipGroup>
      )}
      {link && <LinkLookUp link={link} onFound={onListingFound} />}
      <Suggestions
        suggested={suggested}
        describe={(place) => place}
        noMatch={t('place.asTyped')}
        onPick={({ name }) => add(text.slice(0, lastComma + 1), name)}
      />
      {alone && !text && <Text variant="caption">{t('place.hint')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.xs } });
