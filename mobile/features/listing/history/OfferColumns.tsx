import { dayText, moneyText, phoneText, type SourceOffer } from '@kvartal/shared';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Text } from '@/components/ui';
import { corner, space, themedStyles } from '@/constants';
import { ListingPhoto } from '../card/ListingPhoto';
import { openOriginal, originalLinkOf } from '../outside-actions';
import { dotted, useListingWords, type ListingWords } from '../useListingWords';
import { measuresText, sellerText } from './offer-texts';

/** What tells one home from another. A line on which the offers differ stands out. */
const COMPARED: ((offer: SourceOffer, words: ListingWords) => string)[] = [
  measuresText,
  ({ rooms }, { t }) =>
    rooms === null ? '' : rooms === 0 ? t('facts.studio') : t('sources.rooms', { rooms }),
  ({ address }) => address ?? '',
];

interface Props {
  offers: SourceOffer[];
  /** The button at the foot of an offer's column. */
  action: (offer: SourceOffer) => ReactNode;
}

/** A listing's offers side by side, each as its own site describes the home. */
export function OfferColumns({ offers, action }: Props) {
  const styles = useStyles();
  const words = useListingWords();
  const { t, language } = words;
  const lines = COMPARED.map((read) => {
    const texts = offers.map((offer) => read(offer, words));
    return { texts, differs: new Set(texts.filter(Boolean)).size > 1 };
  }).filter(({ texts }) => texts.some(Boolean));
  return (
    <View role="list" aria-label={t('sources.compared')} style={styles.columns}>
      {offers.map((offer, at) => {
        const link = originalLinkOf(offer);
        return (
          <View key={offer.id} role="listitem" style={styles.column}>
            <View style={styles.photo}>
              <ListingPhoto path={offer.photo ?? undefined} thumbnail />
            </View>
            <Text variant="subheading" numberOfLines={1}>
              {offer.sourceSite}
            </Text>
            <Text variant="small" weight="semibold" color="heading" tabular>
              {moneyText(offer.price, language)}
            </Text>
            {lines.map(({ texts, differs }, line) => (
              <Text
                key={line}
                variant="caption"
                color={differs ? 'warning' : 'body'}
                weight={differs ? 'semibold' : 'regular'}
              >
                {`${differs ? '≠ ' : ''}${texts[at] || '—'}`}
              </Text>
            ))}
            <Text variant="caption">{sellerText(offer, words)}</Text>
            {offer.phone !== null && <Text variant="caption">{phoneText(offer.phone)}</Text>}
            <Text variant="caption" style={styles.last}>
              {dotted([
                `${dayText(offer.firstSeenAt, language)} – ${dayText(offer.lastSeenAt, language)}`,
                !offer.active && t(offer.lapsed ? 'sources.lapsed' : 'sources.ended'),
              ])}
            </Text>
            {link !== null && (
              <Button
                small
                variant="ghost"
                icon={ExternalLink}
                title={t('sources.original')}
                aria-label={t('sources.openOn', { site: offer.sourceSite })}
                onPress={() => void openOriginal(link)}
              />
            )}
            {action(offer)}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  column: {
    flexGrow: 1,
    flexBasis: 130,
    gap: 2,
    padding: space.sm,
    borderRadius: corner.sm,
    backgroundColor: colors.raised,
  },
  photo: { height: 96, marginBottom: space.xs, borderRadius: corner.sm, overflow: 'hidden' },
  last: { flexGrow: 1 },
}));
