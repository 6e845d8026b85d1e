import type { GeocodeMatch } from '@kvartal/shared';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants';
import { useTranslation } from '@/locales';
import { api } from '@/services/api';
import { Field, type TextFieldProps } from '../ui';
import { Suggestions } from './Suggestions';
import { useSuggestions } from './useSuggestions';

interface Props extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  onPick: (match: GeocodeMatch) => void;
}

const geocode = (text: string, signal: AbortSignal) => api.geocode(text, signal);

/** An address with the geocoder's suggestions below it. Enter takes the first, unless it is far. */
export function AddressField({ onPick, onChangeText, ...field }: Props) {
  const { t } = useTranslation();
  const [typing, setTyping] = useState(false);
  const suggested = useSuggestions('geocode', typing ? field.value : '', geocode);

  const pick = (match: GeocodeMatch | undefined) => {
    if (!match) return;
    setTyping(false);
    onPick(match);
  };
  return (
    <View style={styles.stack}>
      <Field
        icon={MapPin}
        autoCorrect={false}
        autoComplete="off"
        returnKeyType="search"
        maxLength={200}
        hint={
          !suggested.pending && suggested.matches[0]?.needsChoice ? t('places.choose') : undefined
        }
        {...field}
        onChangeText={(text) => {
          setTyping(true);
          onChangeText(text);
        }}
        onSubmitEditing={() =>
          void suggested.best().then((best) => best?.needsChoice || pick(best))
        }
      />
      <Suggestions
        suggested={suggested}
        describe={({ label, precision }) => ({ name: label, kind: precision })}
        noMatch={t('places.noMatch')}
        onPick={pick}
      />
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: space.xs } });
