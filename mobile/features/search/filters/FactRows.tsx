import {
  FACTS,
  factsFilteredOn,
  type FactsWhere,
  type FilteredFact,
  type RangeFact,
} from '@kvartal/shared';
import { StyleSheet, View } from 'react-native';
import { Toggle } from '@/components/ui';
import { space } from '@/constants';
import { factLabel, factValueText } from '@/locales/fact-texts';
import { useLanguage, useTranslation } from '@/locales';
import { toggled } from '../query/edits';
import { Choices } from './Choices';
import type { FilterForm } from './form';
import { NameChoices } from './NameChoices';
import { TypedRangeRow } from './TypedRangeRow';

type Flag = FactsWhere<{ kind: 'flag' }>;

interface Props<Name = FilteredFact> {
  fact: Name;
  form: FilterForm;
}

export function FactRow({ fact, form }: Props) {
  const { kind } = FACTS[fact];
  return (
    <View style={styles.row}>
      {kind === 'number' && <TypedRangeRow range={fact as RangeFact} form={form} />}
      {kind === 'flag' && <EitherWay fact={fact as Flag} form={form} />}
      {kind === 'choice' && <Options fact={fact as FactsWhere<{ kind: 'choice' }>} form={form} />}
      {kind === 'name' && <NameChoices fact={fact as FactsWhere<{ kind: 'name' }>} form={form} />}
      <UnstatedToggle fact={fact} form={form} />
    </View>
  );
}

/** The yes-or-no facts that people only ever ask to be so. A link may still have asked for a no. */
export function FeaturesRow({ facts, form }: { facts: FilteredFact[]; form: FilterForm }) {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const { picked, pick } = form;
  return (
    <View>
      <Choices
        label={t('filters.features')}
        values={facts as Flag[]}
        labelOf={(fact) => factValueText(fact, picked[fact] ?? true, language)}
        isChosen={(fact) => picked[fact] !== undefined}
        onPress={(fact) => pick({ [fact]: picked[fact] === undefined ? true : undefined })}
      />
      {facts.map((fact) => (
        <UnstatedToggle key={fact} fact={fact} form={form} />
      ))}
    </View>
  );
}

function EitherWay({ fact, form: { picked, pick, offered } }: Props<Flag>) {
  const language = useLanguage();
  const stated = offered.valuesOf(fact);
  const isOffered = (value: boolean) =>
    FACTS[fact].warning || stated.includes(value) || picked[fact] === value;
  return (
    <Choices
      label={factLabel(fact, language)}
      values={[false, true].filter(isOffered)}
      labelOf={(value) => factValueText(fact, value, language)}
      isChosen={(value) => picked[fact] === value}
      onPress={(value) => pick({ [fact]: picked[fact] === value ? undefined : value })}
    />
  );
}

function Options({ fact, form: { picked, pick, offered } }: Props<FactsWhere<{ kind: 'choice' }>>) {
  const language = useLanguage();
  const chosen: string[] = picked[fact] ?? [];
  const stated = offered.valuesOf(fact);
  return (
    <Choices
      label={factLabel(fact, language)}
      values={FACTS[fact].options.filter((one) => stated.includes(one) || chosen.includes(one))}
      labelOf={(option) => factValueText(fact, option, language)}
      isChosen={(option) => chosen.includes(option)}
      onPress={(option) => pick({ [fact]: toggled(chosen, option) })}
    />
  );
}

/** It appears with its filter and not with the count, so that no row moves under a finger. */
function UnstatedToggle({ fact, form }: Props) {
  const { t } = useTranslation('search');
  const name = factLabel(fact, useLanguage());
  const { orUnknown = [] } = form.picked;
  const row = FACTS[fact];
  if (!factsFilteredOn(form.meant).includes(fact) || (row.kind === 'flag' && row.warning))
    return null;
  const included = orUnknown.includes(fact);
  const count = form.unstated?.[fact];
  const hidden = count === 0 ? t('unstated.none') : t('unstated.hidden', { count: count ?? 0 });
  const counted = count === undefined ? t('unstated.uncounted') : hidden;
  return (
    <Toggle
      label={t('unstated.include', { name })}
      hint={included ? t('unstated.included') : counted}
      value={included}
      onChange={() => form.pick({ orUnknown: toggled(orUnknown, fact) })}
    />
  );
}

const styles = StyleSheet.create({ row: { gap: space.xs } });
