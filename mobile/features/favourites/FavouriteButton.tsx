import type { ListingSummary } from '@kvartal/shared';
import Heart from 'lucide-react-native/icons/heart';
import { useTranslation } from 'react-i18next';
import { IconButton, toast } from '@/components/ui';
import { useErrorText } from '@/components/useErrorText';
import { useUndoToast } from '@/components/useUndoToast';
import { whenSignedIn } from '@/features/account';
import { useIsFavourite, wishFavourite } from './favourites';

interface Props {
  listing: Pick<ListingSummary, 'id'>;
  /** It lies on a photo unless told otherwise. */
  ground?: 'plate' | 'none';
}

export function FavouriteButton({ listing: { id }, ground = 'plate' }: Props) {
  const { t } = useTranslation('favourites');
  const errorText = useErrorText();
  const saved = useIsFavourite(id);
  const undoToast = useUndoToast();
  const toggle = () => {
    wishFavourite(id, !saved).catch((error) => toast(errorText(error)));
    if (saved) undoToast(t('removed'), () => wishFavourite(id, true));
  };
  return (
    <IconButton
      icon={Heart}
      label={t(saved ? 'remove' : 'add')}
      filled={saved}
      color={saved && ground !== 'plate' ? 'link' : undefined}
      ground={ground === 'none' ? undefined : ground}
      onPress={() => whenSignedIn(toggle)}
    />
  );
}
