import { numberText, parseTypedAmount, shortAmountText } from '@kvartal/shared';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup, Field } from '@/components/ui';
import { useLanguage } from '@/locales';
import { fieldText, unitOf, type TypedField, type TypedRange } from './draft';
import type { FilterForm } from './form';
import { RangeRow } from './RangeRow';

const SHORTHAND = /^\d{1,3}([.,]\d{1,2})?$/;

export function TypedRangeRow({ range, form }: { range: TypedRange; form: FilterForm }) {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const { query, typed, problems, type } = form;
  const name = t(`filters.${range}`);
  const priceUnit = query.dealType === 'rent' ? t('filters.perMonth') : '₽';
  const unit = range === 'price' ? priceUnit : t(`filters.${unitOf(range, query.types)}`);

  /** Shows how "18 млн" was read. */
  const spellOut = (field: TypedField) => {
    const roubles = range === 'price' ? parseTypedAmount(typed[field] ?? '') : null;
    if (roubles !== null) type({ [field]: numberText(roubles, language) });
  };

  return (
    <RangeRow
      label={`${name}, ${unit}`}
      problem={problems[range]}
      renderEnd={(end, invalid) => (
        <Field
          labelHidden
          label={t(end === 'Min' ? 'filters.min' : 'filters.max', { name })}
          placeholder={t(end === 'Min' ? 'filters.from' : 'filters.to')}
          inputMode="decimal"
          autoComplete="off"
          maxLength={24}
          invalid={invalid}
          value={fieldText(form, { range, field: `${range}${end}` }, query.types, language)}
          onChangeText={(text) => type({ [`${range}${end}`]: text })}
          onBlur={() => spellOut(`${range}${end}`)}
        />
      )}
    >
      {range === 'price' && <PriceCompletions form={form} />}
    </RangeRow>
  );
}

/** A number pad has no letters, so "18" is offered as 18 million, or as 18 thousand for a rent. */
function PriceCompletions({ form: { query, typed, type } }: { form: FilterForm }) {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const chips = (['priceMin', 'priceMax'] as const).flatMap((field) => {
    const text = typed[field]?.trim() ?? '';
    const scale = query.dealType === 'rent' ? 'k' : 'm';
    const roubles = SHORTHAND.test(text) && parseTypedAmount(text + scale);
    if (!roubles) return [];
    const value = `${shortAmountText(roubles, language)} ₽`;
    return (
      <Chip
        key={field}
        label={t(field === 'priceMin' ? 'chips.from' : 'chips.upTo', { value }) + '?'}
        onPress={() => type({ [field]: numberText(roubles, language) })}
      />
    );
  });
  return chips.length > 0 ? <ChipGroup>{chips}</ChipGroup> : null;
}
