import { FACTS, type FactName } from '@kvartal/shared';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField } from '@/components/form';
import { Select, Toggle } from '@/components/ui';
import { useLanguage, useTranslation } from '@/locales';
import { factLabel, factUnitText, factValueText, factWord } from '@/locales/fact-texts';
import type { EditorControl } from './draft-values';

interface Props {
  name: FactName;
  control: EditorControl;
}

/** One fact's field, as a cell of the editor's grid. */
export function FactField({ name, control }: Props) {
  const language = useLanguage();
  const fact = FACTS[name];
  if (fact.kind === 'flag' || fact.kind === 'choice')
    return <ChosenFact name={name} control={control} />;
  const isNumber = fact.kind === 'number';
  return (
    <FormField
      control={control}
      name={`facts.${name}`}
      label={factLabel(name, language)}
      hint={factWord(name, 'hint', language)}
      inputMode={isNumber ? 'decimal' : 'text'}
      unit={isNumber ? factUnitText(fact.unit, language) : undefined}
      style={isNumber ? gridStyles.cell : gridStyles.line}
    />
  );
}

function ChosenFact({ name, control }: Props) {
  const { t } = useTranslation(['myListings', 'listing']);
  const language = useLanguage();
  const { value = '', onChange } = useController({ control, name: `facts.${name}` }).field;
  const fact = FACTS[name];
  if (fact.kind === 'flag' && fact.warning) {
    return (
      <View style={gridStyles.line}>
        <Toggle
          label={factValueText(name, true, language)}
          hint={factWord(name, 'hint', language)}
          value={value === 'true'}
          onChange={(on) => onChange(on ? 'true' : '')}
        />
      </View>
    );
  }
  const options =
    fact.kind === 'choice'
      ? fact.options.map((one) => ({ value: one, label: factValueText(name, one, language) }))
      : [
          { value: 'true', label: t('listing:facts.yes') },
          { value: 'false', label: t('listing:facts.no') },
        ];
  return (
    <Select
      label={factLabel(name, language)}
      options={[{ value: '', label: t('field.notStated') }, ...options]}
      value={value}
      onChange={onChange}
      style={gridStyles.cell}
    />
  );
}

export const gridStyles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: '40%' },
  line: { flexBasis: '100%' },
});
