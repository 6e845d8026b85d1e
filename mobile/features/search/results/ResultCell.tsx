import type { FactName } from '@kvartal/shared';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo } from 'react';
import { View } from 'react-native';
import { Banner, Icon, Text } from '@/components/ui';
import { space, themedStyles } from '@/constants';
import { FavouriteButton } from '@/features/favourites';
import { ListingCard } from '@/features/listing';
import { useTranslation } from '@/locales';
import { useListResults } from './results-context';
import type { ResultRow } from './rows';

export const CELL_ID = 'result-cell';

interface Props {
  row: ResultRow;
  showPlotM2: boolean;
  filteredOn: readonly FactName[];
}

export function ResultCell(props: Props) {
  const styles = useStyles();
  const { outdated, dimmed } = useListResults();
  return (
    <View testID={CELL_ID} aria-busy={outdated} style={[styles.cell, dimmed && styles.dimmed]}>
      <Row {...props} />
    </View>
  );
}

const Row = memo(function Row({ row, showPlotM2, filteredOn }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  if (row.kind === 'unplaced') {
    return (
      <View style={styles.divider}>
        <Icon icon={MapPinOff} size={16} />
        <Text role="heading" aria-level={2} variant="small" weight="semibold" color="secondary">
          {t('results.unplaced', { count: row.count })}
        </Text>
        <View style={styles.rule} />
      </View>
    );
  }
  return (
    <ListingCard
      listing={row.listing}
      showPlotM2={showPlotM2}
      filteredOn={filteredOn}
      action={<FavouriteButton listing={row.listing} />}
      footer={row.isNew && <Banner tone="good" icon={Sparkles} title={t('results.new')} />}
    />
  );
});

const useStyles = themedStyles((colors) => ({
  cell: { flexGrow: 1, padding: space.xs },
  dimmed: { opacity: 0.45 },
  divider: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
}));
