import type { ListingSummary } from '@kvartal/shared';
import Heart from 'lucide-react-native/icons/heart';
import { IconButton, toast } from '@/components/ui';
import { useErrorText } from '@/components/useErrorText';
import { useUndoToast } from '@/components/useUndoToast';
import { whenSignedIn } from '@/features/account';
import { useTranslation } from '@/locales';
import { useIsFavourite, wishFavourite } from './favourites';

interface Props {
  listing: Pick<ListingSummary, 'id'>;
}

export function FavouriteButton({ listing: { id } }: Props) {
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
      color={saved ? 'link' : undefined}
      onPress={() => whenSignedIn(toggle)}
    />
  );
}
