import { filterFits, sellerKindSchema, type FilterName } from '@kvartal/shared';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ChipGroup, Labelled, Section, Toggle } from '@/components/ui';
import { roomsLabel } from '../query/constraints';
import { including, toggled } from '../query/edits';
import { FloorRow } from './FloorRow';
import type { FilterForm } from './form';
import { TypedRangeRow } from './TypedRangeRow';

const ROOM_COUNTS = [0, 1, 2, 3, 4];
const DAY_COUNTS = { publishedWithin: [1, 7, 30], minDaysOnMarket: [30, 60, 90] };

/** Every filter but the place, of those that fit the chosen types. */
export function FilterFields({ form }: { form: FilterForm }) {
  const { t } = useTranslation(['search', 'common']);
  const { picked, pick } = form;
  const { rooms = [], seller = [] } = picked;
  const fits = (name: FilterName) => filterFits(name, form.query);

  const toggle = (name: Flag, hint?: string) =>
    fits(name) && (
      <Toggle
        label={t(`filters.${name}`)}
        hint={hint}
        value={picked[name] ?? false}
        onChange={(on) => pick({ [name]: on })}
      />
    );

  const days = (name: keyof typeof DAY_COUNTS, label: string) => (
    <Choices
      label={label}
      values={including(DAY_COUNTS[name], picked[name])}
      labelOf={(count) => t('filters.days', { count })}
      isChosen={(count) => count === picked[name]}
      onPress={(count) => pick({ [name]: count === picked[name] ? undefined : count })}
    />
  );

  // Most searches are for flats, so land follows their filters where both fit.
  const hasFloor = fits('floorMin');
  const land = fits('landMin') && <TypedRangeRow range="land" form={form} />;

  return (
    <>
      <TypedRangeRow range="price" form={form} />
      {fits('rooms') && (
        <Choices
          label={t('filters.rooms')}
          values={ROOM_COUNTS}
          labelOf={(count) => (count === 0 ? t('filters.studio') : roomsLabel(count))}
          isChosen={(count) => rooms.includes(count)}
          onPress={(count) => pick({ rooms: toggled(rooms, count) })}
        />
      )}
      <TypedRangeRow range="area" form={form} />
      {!hasFloor && land}
      {hasFloor && <FloorRow form={form} />}
      <View>
        {toggle('notFirstOrLast')}
        {toggle('newbuildOnly')}
        {toggle('withPhotos')}
      </View>
      {hasFloor && land}
      <Choices
        label={t('filters.seller')}
        values={sellerKindSchema.options}
        labelOf={(kind) => t(`common:seller.${kind}`)}
        isChosen={(kind) => seller.includes(kind)}
        onPress={(kind) => pick({ seller: toggled(seller, kind) })}
      />
      {days('publishedWithin', t('filters.published'))}
      <Section title={t('filters.history')}>
        {toggle('priceCut', t('filters.priceCutHint'))}
        {toggle('cheaperElsewhere', t('filters.cheaperElsewhereHint'))}
        {days('minDaysOnMarket', t('filters.onMarket'))}
      </Section>
    </>
  );
}

type Flag = 'notFirstOrLast' | 'newbuildOnly' | 'withPhotos' | 'priceCut' | 'cheaperElsewhere';

interface ChoicesProps<Value> {
  label: string;
  values: readonly Value[];
  labelOf: (value: Value) => string;
  isChosen: (value: Value) => boolean;
  onPress: (value: Value) => void;
}

function Choices<Value extends string | number>(props: ChoicesProps<Value>) {
  const { label, values, labelOf, isChosen, onPress } = props;
  return (
    <Labelled label={label}>
      <ChipGroup label={label}>
        {values.map((value) => (
          <Chip
            key={value}
            label={labelOf(value)}
            selected={isChosen(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </ChipGroup>
    </Labelled>
  );
}
