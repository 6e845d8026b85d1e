import {
  parseTypedAmount,
  priceText,
  propertyKindText,
  type ListingState,
  type OwnSummary,
} from '@kvartal/shared';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet, View } from 'react-native';
import { Badge, Card, IconButton, Tappable, Text, type Tone } from '@/components/ui';
import { space } from '@/constants';
import { ListingCard } from '@/features/listing';
import { useLanguage, useTranslation } from '@/locales';
import type { ListingDraft } from '@/stores/draft-schema';

/** A listing on the server, a draft on the device, or a listing with changes that are not yet sent. */
export type OwnEntry =
  { listing: OwnSummary; draft?: ListingDraft } | { listing?: undefined; draft: ListingDraft };

const STATE_TONES: Record<ListingState, Tone> = {
  draft: 'neutral',
  active: 'good',
  paused: 'warning',
  removed: 'neutral',
  hidden: 'bad',
};

function StateBadges({ listing, draft }: OwnEntry) {
  const { t } = useTranslation('myListings');
  const state = listing?.state ?? 'draft';
  return (
    <View style={styles.badges}>
      <Badge tone={STATE_TONES[state]} label={t(`state.${state}`)} />
      {draft && <Badge tone="accent" label={t(listing ? 'unsent' : 'onDevice')} />}
    </View>
  );
}

function DraftSummary({ draft: { values } }: { draft: ListingDraft }) {
  const { t } = useTranslation('myListings');
  const language = useLanguage();
  const price = parseTypedAmount(values.price);
  return (
    <>
      <Text variant="heading">
        {price ? priceText(price, values.dealType, language) : t('noPrice')}
      </Text>
      <Text variant="subheading">{propertyKindText(values.propertyType, language)}</Text>
      {values.address !== '' && <Text variant="small">{values.address}</Text>}
    </>
  );
}

export function OwnRow({ entry, onPress }: { entry: OwnEntry; onPress: () => void }) {
  const { t } = useTranslation('myListings');
  const menu = <IconButton icon={Ellipsis} label={t('manage')} onPress={onPress} />;
  const badges = <StateBadges {...entry} />;
  if (entry.listing)
    return <ListingCard listing={entry.listing} action={menu} footer={badges} onPress={onPress} />;
  return (
    <Card flush style={styles.draft}>
      <Tappable onPress={onPress} style={styles.summary}>
        <DraftSummary draft={entry.draft} />
        <View style={styles.below}>{badges}</View>
      </Tappable>
      <View style={styles.menu}>{menu}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  draft: { flexDirection: 'row' },
  summary: { flex: 1, gap: 2, padding: space.md, paddingRight: 0 },
  below: { marginTop: space.sm },
  menu: { padding: space.sm },
});
