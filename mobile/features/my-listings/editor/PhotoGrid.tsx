import { MAX_PHOTOS } from '@kvartal/shared';
import { useMutation, useQuery } from '@tanstack/react-query';
import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { FormFailure } from '@/components/form';
import { Icon, ShiftGuard, Tappable, Text } from '@/components/ui';
import { useAction } from '@/components/useAction';
import { usePhotoSource } from '@/components/usePhotoSource';
import { corner, size, space, themedStyles, useAppTheme } from '@/constants';
import { useTranslation } from '@/locales';
import { shelvedPhotoUri } from '@/services/photo-shelf';
import type { DraftPhoto, ListingDraft } from '@/stores/draft-schema';
import { latestOf, useDraftStore } from '@/stores/drafts';
import { movePhotoEarlier, pathOf, pickPhotos, removePhoto, stagePhoto } from './draft-photos';

/** On a narrower screen, a tap on the middle of a third-width tile would land on Remove. */
const THREE_ACROSS_FROM = 375;

interface TileProps {
  draft: ListingDraft;
  photo: DraftPhoto;
  number: number;
  sending: boolean;
  onResent: () => void;
}

function PhotoTile({ draft, photo, number, sending, onResent }: TileProps) {
  const { t } = useTranslation(['myListings', 'common']);
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { id, url, failed } = photo;
  const { listingId } = draft;
  const shelved = useQuery({
    queryKey: ['shelved-photo', id],
    queryFn: () => shelvedPhotoUri(id),
    enabled: !url,
  });
  // The editor does not know whether a moderator has hidden the listing.
  const uploaded = usePhotoSource(url, true);
  const retry = useAction((target: string) => stagePhoto(draft, target, id).then(onResent));
  const uploading = !pathOf(photo) && (sending || retry.isPending);
  return (
    <View style={styles.tile}>
      <Image
        source={uploaded ?? shelved.data}
        accessibilityLabel={t('photos.photo', { number })}
        style={StyleSheet.absoluteFill}
      />
      {uploading && (
        <View style={styles.veil}>
          <ActivityIndicator aria-label={t('common:loading')} color={colors.onPlate} />
        </View>
      )}
      {!uploading && failed && listingId && (
        <Tappable
          aria-label={t('photos.retry', { number })}
          onPress={() => retry.mutate(listingId)}
          style={[styles.veil, styles.failed]}
        >
          <Icon icon={RotateCw} color="onPlate" />
          <Text variant="caption" weight="semibold" color="onPlate">
            {t('common:retry')}
          </Text>
        </Tappable>
      )}
      {!sending && number > 1 && (
        <Tappable
          aria-label={t('photos.moveEarlier', { number })}
          onPress={() => movePhotoEarlier(draft, number - 1)}
          style={styles.corner}
        >
          <View style={styles.disc}>
            <Icon icon={ChevronLeft} color="onPlate" size={16} />
          </View>
        </Tappable>
      )}
      {!sending && (
        <Tappable
          aria-label={t('photos.remove', { number })}
          onPress={() => removePhoto(draft, photo)}
          style={[styles.corner, styles.remove]}
        >
          <View style={styles.disc}>
            <Icon icon={X} color="onPlate" size={16} />
          </View>
        </Tappable>
      )}
    </View>
  );
}

export function PhotoGrid({
  draft: opened,
  sending,
  onResent,
}: Omit<TileProps, 'photo' | 'number'>) {
  const { t } = useTranslation('myListings');
  const styles = useStyles();
  const draft = useDraftStore(({ drafts }) => latestOf(opened, drafts));
  const picking = useMutation({ mutationFn: () => pickPhotos(draft) });
  const { photos } = draft;
  const cell = [styles.cell, useWindowDimensions().width < THREE_ACROSS_FROM && styles.wideCell];
  return (
    <>
      <ShiftGuard keys={photos.map(({ id }) => id)} style={styles.grid}>
        {photos.map((photo, index) => (
          <View key={photo.id} style={cell}>
            <PhotoTile
              draft={draft}
              photo={photo}
              number={index + 1}
              sending={sending}
              onResent={onResent}
            />
          </View>
        ))}
        {photos.length < MAX_PHOTOS && (
          <View style={cell}>
            <Tappable onPress={() => picking.mutate()} style={[styles.tile, styles.add]}>
              <Icon icon={ImagePlus} color="link" size={24} />
              <Text variant="caption" weight="semibold" color="link" centered>
                {t('photos.add')}
              </Text>
            </Tappable>
          </View>
        )}
      </ShiftGuard>
      <FormFailure error={picking.error} />
      {!sending && photos.some(({ failed }) => failed) && (
        <Text variant="caption" color="bad">
          {t('photos.failed')}
        </Text>
      )}
      <Text variant="caption">{t('photos.hint', { held: photos.length, most: MAX_PHOTOS })}</Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.33%', padding: space.xs },
  wideCell: { width: '50%' },
  tile: {
    aspectRatio: 1,
    borderRadius: corner.md,
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  add: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  veil: { ...StyleSheet.absoluteFill, justifyContent: 'center', backgroundColor: colors.plate },
  failed: {
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    padding: space.sm,
    borderRadius: corner.md,
    borderWidth: 2,
    borderColor: colors.bad,
  },
  remove: { right: 0, alignItems: 'flex-end' },
  corner: {
    position: 'absolute',
    top: 0,
    width: size.touch,
    height: size.touch,
    alignItems: 'flex-start',
    padding: space.xs,
  },
  disc: { padding: 6, borderRadius: corner.full, backgroundColor: colors.plate },
}));
