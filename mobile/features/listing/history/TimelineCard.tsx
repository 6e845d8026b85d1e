import { dayText, moneyText, numberText, type ListingDetail } from '@kvartal/shared';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Card, Icon, Section, Text } from '@/components/ui';
import { corner, space, themedStyles, useAppTheme } from '@/constants';
import { Folded } from '../Folded';
import { dotted, useListingWords } from '../useListingWords';
import { kindOfChange, siteText } from './history-texts';
import { timelineEntries, type TimelineEntry } from './timeline-entries';

const MARKS = {
  published: { icon: Plus, ink: 'link', ground: 'accentTint' },
  republished: { icon: RotateCcw, ink: 'link', ground: 'accentTint' },
  removed: { icon: X, ink: 'secondary', ground: 'skeleton' },
  cut: { icon: ArrowDown, ink: 'good', ground: 'goodTint' },
  raised: { icon: ArrowUp, ink: 'bad', ground: 'badTint' },
  typo: { icon: TriangleAlert, ink: 'warning', ground: 'warningTint' },
} as const;

function markOf({ kind, change }: TimelineEntry) {
  if (kind !== 'priceChanged') return MARKS[kind];
  if (!change || change.likelyTypo) return MARKS.typo;
  return kindOfChange(change) === 'cut' ? MARKS.cut : MARKS.raised;
}

export function TimelineCard({ listing }: { listing: ListingDetail }) {
  const { t } = useListingWords();
  if (listing.publicationEvents.length === 0) return null;
  return (
    <Card>
      <Section title={t('timeline.title')}>
        <Folded rows={timelineEntries(listing)}>
          {(entries) => (
            <View role="list" aria-label={t('timeline.title')}>
              {entries.map((entry, index) => (
                <Entry key={entry.id} entry={entry} last={index === entries.length - 1} />
              ))}
            </View>
          )}
        </Folded>
      </Section>
    </Card>
  );
}

interface EntryProps {
  entry: TimelineEntry;
  last: boolean;
}

function Entry({ entry, last }: EntryProps) {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const words = useListingWords();
  const { t, language } = words;
  const { at, kind, sourceSite, change, wholeListing } = entry;
  const { icon, ink, ground } = markOf(entry);
  const site = wholeListing
    ? t('timeline.wholeListing')
    : change
      ? siteText(change, words)
      : sourceSite;
  return (
    <View accessible role="listitem" style={styles.entry}>
      <View style={styles.rail}>
        <View style={[styles.mark, { backgroundColor: colors[ground] }]}>
          <Icon icon={icon} color={ink} size={14} />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <View style={[styles.words, !last && styles.spaced]}>
        <Text variant="small" weight="semibold" color="heading">
          {t(`timeline.${kind}`)}
        </Text>
        {change && (
          <Text variant="small" tabular>
            {`${numberText(change.oldPrice ?? 0, language)} → ${moneyText(change.newPrice, language)}`}
          </Text>
        )}
        <Text variant="caption">
          {dotted([
            dayText(at, language),
            site,
            change?.likelyTypo && t(`history.cause.${kindOfChange(change)}`),
          ])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  entry: { flexDirection: 'row', gap: 12 },
  rail: { alignItems: 'center' },
  mark: { padding: 5, borderRadius: corner.full },
  line: { flex: 1, width: 2, backgroundColor: colors.divider },
  words: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: space.md },
}));
