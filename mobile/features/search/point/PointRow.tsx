import { numberText } from '@kvartal/shared';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Banner, Icon, IconButton, Select, Tappable, Text } from '@/components/ui';
import { corner, size, space, themedStyles } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { changeQuery, useCatalogueQuery } from '@/stores/query';
import { including, withoutPoint } from '../query/edits';
import type { PointChoice } from './usePointChoice';

const RADII_KM = [1, 2, 3, 5, 10, 20, 50];

/** Names the point that distances are measured from, and sets the radius around it. */
export function PointRow({ choice: { device, ask } }: { choice: PointChoice }) {
  const styles = useStyles();
  const { t } = useTranslation('search');
  const language = useLanguage();
  const query = useCatalogueQuery();
  const { near, filters } = query;
  if (!near) {
    return (
      device.status === 'locating' && <Banner icon={LocateFixed} title={t('point.locating')} />
    );
  }

  const name = near.label ?? t('point.unnamed');
  const radii = including(RADII_KM, filters.radiusKm).map((km) => ({
    value: km,
    label: t('point.km', { km: numberText(km, language, 2) }),
  }));
  return (
    <View style={styles.row}>
      <Tappable aria-label={t('point.change', { name })} onPress={ask} style={styles.point}>
        <Icon icon={MapPin} color="link" size={18} />
        <Text variant="small" color="heading" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
      </Tappable>
      <Select
        inline
        label={t('point.radius')}
        placeholder={t('point.radius')}
        options={[{ value: undefined, label: t('point.anyRadius') }, ...radii]}
        value={filters.radiusKm}
        onChange={(radiusKm) => changeQuery({ filters: { ...filters, radiusKm } })}
      />
      <IconButton
        icon={X}
        color="secondary"
        label={t('point.remove')}
        onPress={() => changeQuery(withoutPoint(query))}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: corner.md,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  point: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.touch,
    paddingHorizontal: 12,
  },
  name: { flex: 1 },
}));
