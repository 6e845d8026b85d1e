import { factNameKey, MAX_NAMES_IN_A_FILTER, type FactsWhere } from '@kvartal/shared';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';
import { Field } from '@/components/ui';
import { factLabel } from '@/locales/fact-texts';
import { useLanguage, useTranslation } from '@/locales';
import { Choices } from './Choices';
import type { FilterForm } from './form';

const MOST_CHIPS = 8;

interface Props {
  fact: FactsWhere<{ kind: 'name' }>;
  form: FilterForm;
}

/** The commonest names as chips, with a field that finds the others when there are many. */
export function NameChoices({ fact, form: { picked, pick, offered } }: Props) {
  const { t } = useTranslation('search');
  const label = factLabel(fact, useLanguage());
  const [text, setText] = useState('');
  const names = offered.valuesOf(fact);
  const known = useMemo(
    () => names.map(String).map((name) => ({ name, key: factNameKey(fact, name) })),
    [fact, names],
  );
  const typed = factNameKey(fact, text);
  const found = known.filter(({ key }) => key.includes(typed)).slice(0, MOST_CHIPS);
  const chosen = picked[fact] ?? [];
  const isSameAs = (name: string) => (other: string) =>
    factNameKey(fact, other) === factNameKey(fact, name);
  const isChosen = (name: string) => chosen.some(isSameAs(name));
  const shown = found.map(({ name }) => name);
  const searchable = known.length > MOST_CHIPS;
  if (!searchable) shown.sort();
  const toggle = (name: string) =>
    isChosen(name)
      ? chosen.filter((other) => !isSameAs(name)(other))
      : [...chosen, name].slice(-MAX_NAMES_IN_A_FILTER);
  return (
    <>
      {searchable && (
        <Field
          label={label}
          placeholder={t('filters.findName')}
          hint={found.length === 0 ? t('filters.noSuchName') : undefined}
          icon={Search}
          autoCorrect={false}
          autoComplete="off"
          maxLength={100}
          value={text}
          onChangeText={setText}
        />
      )}
      <Choices
        label={searchable ? t('filters.namesFound') : label}
        labelHidden={searchable}
        values={[...shown, ...chosen.filter((name) => !shown.some(isSameAs(name)))]}
        labelOf={String}
        isChosen={isChosen}
        onPress={(name) => pick({ [fact]: toggle(name) })}
      />
    </>
  );
}
