import {
  FACTS,
  numberText,
  parseTypedAmount,
  shortAmountText,
  type ListingFilters,
} from '@kvartal/shared';
import { Chip, ChipGroup, Field } from '@/components/ui';
import { factWord } from '@/locales/fact-texts';
import { useLanguage, useTranslation } from '@/locales';
import { isMoney, isRangeFact, rangeWordsOf } from '../query/ranges';
import { fieldText, type TypedField, type TypedRange } from './draft';
import type { FilterForm } from './form';
import { RangeRow } from './RangeRow';

const SHORTHAND = /^\d{1,3}([.,]\d{1,2})?$/;

/** A kitchen is asked only for its least size, unless a link or a saved search has set its most. */
function endsOf(range: TypedRange, set: ListingFilters) {
  const asked = isRangeFact(range) ? FACTS[range].filter : 'range';
  return (['Min', 'Max'] as const).filter(
    (end) =>
      asked === 'range' || asked === end.toLowerCase() || set[`${range}${end}`] !== undefined,
  );
}

export function TypedRangeRow({ range, form }: { range: TypedRange; form: FilterForm }) {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const { query, typed, problems, type } = form;
  const { name, unit } = rangeWordsOf(range, query, language);
  const ends = endsOf(range, query.filters);
  const endLabels = ends.length > 1 ? (['min', 'max'] as const) : (['atLeast', 'atMost'] as const);
  const labelOf = (end: 'Min' | 'Max') =>
    t(`filters.${endLabels[end === 'Min' ? 0 : 1]}`, { name });
  // A lone field's "from" or "to" goes once it is filled in, so its heading says it.
  const heading = ends.length > 1 ? name : labelOf(ends[0]!);
  const zero = isRangeFact(range) && factWord(range, 'zero', language);
  const isZero = form.meant[`${range}Max`] === 0;

  /** Shows how "18 млн" was read. */
  const spellOut = (field: TypedField) => {
    const roubles = isMoney(range) ? parseTypedAmount(typed[field] ?? '') : null;
    if (roubles !== null) type({ [field]: numberText(roubles, language) });
  };

  return (
    <RangeRow
      label={unit ? `${heading}, ${unit}` : heading}
      ends={ends}
      beside={
        zero && (
          <Chip
            label={zero}
            selected={isZero}
            onPress={() => type({ [`${range}Max`]: isZero ? '' : '0' })}
          />
        )
      }
      problem={problems[range]}
      renderEnd={(end, invalid) => (
        <Field
          labelHidden
          label={labelOf(end)}
          placeholder={t(end === 'Min' ? 'filters.from' : 'filters.to')}
          inputMode="decimal"
          autoComplete="off"
          maxLength={24}
          invalid={invalid}
          value={fieldText(form, { range, field: `${range}${end}` }, query, language)}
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
