import { propertyKindSchema, propertyKindText, type PropertyKind } from '@kvartal/shared';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View, type ScrollView } from 'react-native';
import { Chip, ChipRow } from '@/components/ui';
import { size } from '@/constants';
import { useLanguage } from '@/locales';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { sentQuery, withTypeToggled } from './query/edits';

const TYPES = propertyKindSchema.options;

export function TypeChips() {
  const { t } = useTranslation('search');
  const language = useLanguage();
  const query = useCatalogueQuery();
  const { types } = sentQuery(query);
  const { width } = useWindowDimensions();
  const row = useRef<ScrollView>(null);
  const scrolled = useRef(0);
  const [lefts, setLefts] = useState<Partial<Record<PropertyKind, number>>>({});
  const latest = types.at(-1);
  const left = latest && lefts[latest];

  // A type chosen by a link, a saved search or the last run may lie beyond the screen's edge.
  useEffect(() => {
    if (left === undefined) return;
    const inView =
      left > scrolled.current - size.touch && left < scrolled.current + width - size.touch;
    if (!inView) row.current?.scrollTo({ x: left - width / 3, animated: false });
  }, [left, width]);

  return (
    <ChipRow ref={row} label={t('types')} onScroll={(x) => (scrolled.current = x)}>
      {TYPES.map((type) => (
        <View
          key={type}
          onLayout={({ nativeEvent: { layout } }) =>
            setLefts((old) => ({ ...old, [type]: layout.x }))
          }
        >
          <Chip
            label={propertyKindText(type, language)}
            selected={types.includes(type)}
            onPress={() => changeQuery(withTypeToggled(query, type))}
          />
        </View>
      ))}
    </ChipRow>
  );
}
