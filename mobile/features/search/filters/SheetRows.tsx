import { View } from 'react-native';
import { useTranslation } from '@/locales';
import { roomsLabel } from '../query/constraints';
import { toggled } from '../query/edits';
import { Choices } from './Choices';
import { FactRow, FeaturesRow } from './FactRows';
import { FloorRow } from './FloorRow';
import type { FilterForm } from './form';
import { isFact, isFeature, type SheetRow } from './layout';
import { SwitchRow } from './SwitchRow';
import { TypedRangeRow } from './TypedRangeRow';

const ROOM_COUNTS = [0, 1, 2, 3, 4];

/** The rows in their order. The features share one, where the first of them stands. */
export function SheetRows({ rows, form }: { rows: SheetRow[]; form: FilterForm }) {
  const features = rows.filter(isFeature);
  return rows.map((row) => {
    if (!features.some((feature) => feature === row))
      return <Row key={row} row={row} form={form} />;
    return row === features[0] && <FeaturesRow key="features" facts={features} form={form} />;
  });
}

function Row({ row, form }: { row: SheetRow; form: FilterForm }) {
  const { t } = useTranslation('search');
  if (isFact(row)) return <FactRow fact={row} form={form} />;
  if (row === 'floor') {
    return (
      <View>
        <FloorRow form={form} />
        <SwitchRow name="notFirstOrLast" form={form} />
      </View>
    );
  }
  if (row !== 'rooms') return <TypedRangeRow range={row} form={form} />;
  const { rooms = [] } = form.picked;
  return (
    <Choices
      label={t('filters.rooms')}
      values={ROOM_COUNTS}
      labelOf={(count) => (count === 0 ? t('filters.studio') : roomsLabel(count))}
      isChosen={(count) => rooms.includes(count)}
      onPress={(count) => form.pick({ rooms: toggled(rooms, count) })}
    />
  );
}
