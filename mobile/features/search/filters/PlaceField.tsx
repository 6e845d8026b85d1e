import { foldText, placePhrases } from '@kvartal/shared';
import Search from 'lucide-react-native/icons/search';
import { StyleSheet, View } from 'react-native';
import { Suggestions, useSuggestions } from '@/components/places';
import { Chip, ChipGroup, Field, Text } from '@/components/ui';
import { space } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { api } from '@/services/api';
import { factPlaceChips, placeChips, townOfPicked, withTypedPlaces } from '../query/chosen-places';
import { linkIn } from './draft';
import type { FilterForm } from './form';
import { LinkLookUp } from './LinkLookUp';
import { factSuggestions, withPicked, type PlaceSuggestion } from './place-suggestions';

interface Props {
  form: FilterForm;
  /** The field is the whole sheet: it takes the focus, and says what else it can do. */
  alone: boolean;
  onListingFound: (id: string) => void;
}

/** The gazetteer's best come before the highways and complexes. */
const LEADING = 3;

const placeNames = (text: string, signal: AbortSignal) => api.placeNames(text, signal);

/** Any number of places as chips, with suggestions for the next. It also takes a portal's link. */
export function PlaceField({ form, alone, onListingFound }: Props) {
  const { t } = useTranslation('search');
  const { picked, typed, problems, pick, type } = form;
  const text = typed.place ?? '';
  const link = linkIn(text);
  const places = [...placeChips(picked, useLanguage()), ...factPlaceChips(picked)];
  const phrases = link ? [] : placePhrases(text);
  const last = phrases.at(-1) ?? '';
  const fromServer = useSuggestions('places', last, placeNames);
  const { matches } = fromServer;
  const suggested = {
    ...fromServer,
    matches: [
      ...matches.slice(0, LEADING),
      ...factSuggestions(last, form),
      ...matches.slice(LEADING),
    ],
  };

  const addTyped = (typedText: string, more?: PlaceSuggestion) => {
    pick({ ...withTypedPlaces(picked, typedText), ...(more && withPicked(picked, more)) });
    type({ place: '' });
  };
  // In «Химки, Ленина» the town belongs to the street that is picked, and is no place of its own.
  const addPicked = (place: PlaceSuggestion) => {
    const town = foldText(townOfPicked(place.value) ?? '');
    addTyped(
      phrases
        .slice(0, -1)
        .filter((phrase) => foldText(phrase) !== town)
        .join(','),
      place,
    );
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
        onSubmitEditing={() => link || addTyped(text)}
      />
      {places.length > 0 && (
        <ChipGroup label={t('place.chosen')}>
          {places.map(({ id, label, removal }) => (
            <Chip key={id} removable label={label} onPress={() => pick(removal)} />
          ))}
        </ChipGroup>
      )}
      {link && <LinkLookUp link={link} onFound={onListingFound} />}
      <Suggestions<PlaceSuggestion>
        suggested={suggested}
        describe={(place) => ({ ...place, town: townOfPicked(place.value) })}
        noMatch={t('place.asTyped')}
        onPick={addPicked}
      />
      {alone && !text && <Text variant="caption">{t('place.hint')}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.xs } });
