import type { Route, RouteLeg } from '@kvartal/shared';
import type { TFunction } from 'i18next';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
import TrainFront from 'lucide-react-native/icons/train-front';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { space, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import { IconLine } from '../IconLine';
import { dotted } from '../useListingWords';
import { LineDot } from './LineDot';

const ICONS = { walk: Footprints, wait: Clock, ride: TrainFront, change: ArrowLeftRight };

function legText({ kind, to, stops = 0 }: RouteLeg, isOnly: boolean, t: TFunction<'places'>) {
  if (!to) return t(kind === 'wait' ? 'leg.wait' : isOnly ? 'leg.walk' : 'leg.leave');
  const { name, line } = to;
  if (kind === 'ride') return dotted([line, t('leg.ride', { count: stops, name })]);
  return t(kind === 'change' ? 'leg.change' : 'leg.walkTo', { name });
}

/** The way to one place, leg by leg. */
export function RouteSteps({ name, route }: { name: string; route: Route | null }) {
  const styles = useStyles();
  const { t } = useTranslation('places');
  return (
    <View role="group" aria-label={name} testID="route" style={styles.route}>
      <View style={styles.row}>
        <Text weight="semibold" color="heading" style={styles.wide}>
          {name}
        </Text>
        {route && (
          <Text weight="bold" color="link" tabular testID="route-minutes">
            ~{t('minutes', { count: route.minutes })}
          </Text>
        )}
      </View>
      {!route && <Text variant="small">{t('location.noWay')}</Text>}
      {route?.legs.map((leg, at, legs) => (
        <View key={at} style={styles.row}>
          <View style={styles.wide}>
            <IconLine
              icon={ICONS[leg.kind]}
              mark={leg.kind === 'ride' && leg.to?.color && <LineDot color={leg.to.color} />}
              color={leg.kind === 'ride' ? 'heading' : 'secondary'}
            >
              {legText(leg, legs.length === 1, t)}
            </IconLine>
          </View>
          <Text variant="small" color="secondary" tabular>
            {t('minutes', { count: leg.minutes })}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  route: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
  row: { flexDirection: 'row', gap: space.sm },
  wide: { flex: 1 },
}));
