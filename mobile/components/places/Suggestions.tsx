import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import LandPlot from 'lucide-react-native/icons/land-plot';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import Signpost from 'lucide-react-native/icons/signpost';
import TrainFront from 'lucide-react-native/icons/train-front';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants';
import { useTranslation } from '@/locales';
import { Banner, Icon, SlowNotice, Tappable, Text } from '../ui';
import type { Suggested } from './useSuggestions';

const MOST_SHOWN = 6;

const ICONS = {
  house: MapPin,
  complex: Building,
  street: Signpost,
  station: TrainFront,
  settlement: House,
  district: LandPlot,
  okrug: LandPlot,
  highway: Route,
};

interface Props<Match> {
  suggested: Suggested<Match>;
  describe: (match: Match) => { name: string; kind: keyof typeof ICONS; town?: string | null };
  noMatch: string;
  onPick: (match: Match) => void;
}

/** The rows under a place field, or the reason why there are none. */
export function Suggestions<Match>(props: Props<Match>) {
  const { wanted, pending, error, retry } = props.suggested;
  if (!wanted) return null;
  return (
    <>
      {pending && !error && <SlowNotice onRetry={retry} />}
      <Matches {...props} />
    </>
  );
}

function Matches<Match>({ suggested, describe, noMatch, onPick }: Props<Match>) {
  const { t } = useTranslation();
  const { matches, pending, error, retry } = suggested;
  if (error) {
    const action = { title: t('retry'), onPress: retry };
    return <Banner tone="warning" title={t('places.failed')} action={action} />;
  }
  if (matches.length === 0) {
    return (
      <Text role="status" variant="caption">
        {pending ? t('places.searching') : noMatch}
      </Text>
    );
  }
  return (
    <View role="group" aria-label={t('places.suggestions')}>
      {matches.slice(0, MOST_SHOWN).map((match, index) => {
        const { name, kind, town } = describe(match);
        return (
          <Tappable key={`${index} ${name}`} onPress={() => onPick(match)} style={styles.row}>
            <Icon icon={ICONS[kind]} color="link" />
            <View style={styles.text}>
              <Text color="heading">{name}</Text>
              <Text variant="caption">
                {[t(`places.kind.${kind}`), town].filter(Boolean).join(' · ')}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: size.touch,
    padding: space.xs,
  },
  text: { flex: 1 },
});
