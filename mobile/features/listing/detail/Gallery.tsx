import type { ListingSummary } from '@kvartal/shared';
import { useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui';
import { corner, space, themedStyles } from '@/constants';
import { useTranslation } from '@/locales';
import { ListingPhoto } from '../card/ListingPhoto';
import { Pager } from './Pager';

export const GALLERY_RATIO = 3 / 2;

export function Gallery({ photos, state }: Pick<ListingSummary, 'photos' | 'state'>) {
  const styles = useStyles();
  const { t } = useTranslation('listing');
  const [turnedTo, setTurnedTo] = useState(0);
  const total = photos.length;
  const page = Math.min(turnedTo, total - 1);
  if (total === 0) return null;
  return (
    <View style={styles.frame}>
      <Pager page={page} onPageChange={setTurnedTo}>
        {photos.map((path, index) => (
          <View key={index} style={styles.page}>
            {/* Only the neighbours load, to spare mobile data. */}
            {Math.abs(index - page) <= 1 && (
              <ListingPhoto
                path={path}
                ofHiddenListing={state === 'hidden'}
                label={t('photos.position', { number: index + 1, total })}
              />
            )}
          </View>
        ))}
      </Pager>
      {total > 1 && (
        <View aria-hidden style={styles.counter}>
          <Badge tone="plate" label={`${page + 1} / ${total}`} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    borderRadius: corner.card,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
    width: '100%',
    aspectRatio: GALLERY_RATIO,
  },
  page: { flex: 1 },
  counter: { position: 'absolute', right: space.sm, bottom: space.sm },
}));
