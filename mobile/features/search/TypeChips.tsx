import { propertyKindSchema, propertyKindText, type PropertyKind } from '@kvartal/shared';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { Chip, ChipGroup, ChipRow, IconButton } from '@/components/ui';
import { size, space } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { changeQuery, currentQuery } from '@/stores/query';
import { withTypeToggled } from './query/edits';
import { useSentQuery } from './query/useSentQuery';

const TYPES = propertyKindSchema.options;

type Lefts = Partial<Record<PropertyKind, number>>;

interface ChipProps {
  type: PropertyKind;
  selected: boolean;
  setLefts: (change: (old: Lefts) => Lefts) => void;
}

const TypeChip = memo(function TypeChip({ type, selected, setLefts }: ChipProps) {
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setLefts((old) => ({ ...old, [type]: layout.x }))}
    >
      <Chip
        label={propertyKindText(type, useLanguage())}
        selected={selected}
        onPress={() => changeQuery(withTypeToggled(currentQuery(), type))}
      />
    </View>
  );
});

/** One line that scrolls, and unfolds to show every type at once. */
export function TypeChips() {
  const { t } = useTranslation('search');
  const { types } = useSentQuery();
  const { width } = useWindowDimensions();
  const row = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [lefts, setLefts] = useState<Lefts>({});
  const [unfolded, setUnfolded] = useState(false);
  const latest = types.at(-1);
  const left = latest && lefts[latest];

  // A type chosen by a link, a saved search or the last run may lie beyond the screen's edge.
  useEffect(() => {
    if (left === undefined || unfolded) return;
    const inView =
      left > scrolled.current - size.touch && left < scrolled.current + width - 2 * size.touch;
    if (!inView) row.current?.scrollTo({ x: left - width / 3, animated: false });
  }, [left, width, unfolded]);

  const chips = TYPES.map((type) => (
    <TypeChip key={type} type={type} selected={types.includes(type)} setLefts={setLefts} />
  ));
  const toggle = () => {
    scrolled.current = 0;
    setUnfolded(!unfolded);
  };
  return (
    <View style={styles.line}>
      <View style={[styles.chips, unfolded && styles.unfolded]}>
        {unfolded ? (
          <ChipGroup label={t('types')}>{chips}</ChipGroup>
        ) : (
          <ChipRow ref={row} label={t('types')} onScroll={(x) => (scrolled.current = x)}>
            {chips}
          </ChipRow>
        )}
      </View>
      <IconButton
        icon={unfolded ? ChevronUp : ChevronDown}
        label={t('allTypes')}
        aria-expanded={unfolded}
        onPress={toggle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', paddingRight: space.sm },
  chips: { flex: 1 },
  unfolded: { paddingLeft: space.md },
});
