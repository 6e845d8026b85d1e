import { ownerMovesFrom } from '@kvartal/shared';
import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import Undo from 'lucide-react-native/icons/undo-2';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { ActionRow } from '@/components/ActionRow';
import { ConfirmPrompt, Sheet, toast } from '@/components/ui';
import { useErrorText } from '@/components/useErrorText';
import { openListing } from '@/features/listing';
import { useTranslation } from '@/locales';
import { discardDrafts } from '@/stores/drafts';
import { deleteOwnListing, moveOwnListing } from './own-listings';
import type { OwnEntry } from './OwnRow';

const MOVE_ICONS = { pause: Pause, resume: Play };

interface Props {
  entry: OwnEntry;
  open: boolean;
  onClose: () => void;
}

export function OwnActions({ entry: { listing, draft }, open, onClose }: Props) {
  const { t } = useTranslation(['myListings', 'common']);
  const [confirming, setConfirming] = useState<'delete' | 'discard'>('delete');
  const [asking, setAsking] = useState(false);
  const chosen = useRef<(() => void) | null>(null);
  const errorText = useErrorText();
  // One menu serves every row, so a slow call for one must not hold up the next.
  const mutate = (work: () => Promise<void>) =>
    void work().catch((error) => toast(errorText(error)));

  /** What was chosen runs once the sheet is gone, since it may open a screen or a dialog. */
  const choose = (action: () => void) => {
    chosen.current = action;
    onClose();
  };
  const runChosen = () => {
    chosen.current?.();
    chosen.current = null;
  };
  const ask = (question: typeof confirming) => {
    setConfirming(question);
    choose(() => setAsking(true));
  };
  const confirm = () => {
    setAsking(false);
    if (listing && confirming === 'delete') {
      mutate(() => deleteOwnListing(listing).then(() => toast(t('outcome.deleted'))));
    } else discardDrafts(({ id }) => id === draft?.id);
  };
  const edit = () =>
    router.push({
      pathname: '/editor',
      params:
        draft && !draft.listingId
          ? { draft: draft.id }
          : { listing: listing?.id ?? draft?.listingId },
    });

  // A draft is published from the editor, where a missing pin or photo can be put right.
  const move = listing && ownerMovesFrom(listing.state).find((name) => name !== 'publish');
  return (
    <>
      <Sheet open={open} title={t('manage')} onClose={onClose} onClosed={runChosen}>
        <View>
          {listing?.state !== 'hidden' && (
            <ActionRow icon={Pencil} title={t('edit')} onPress={() => choose(edit)} />
          )}
          {listing && (
            <ActionRow
              icon={Eye}
              title={t('view')}
              onPress={() => choose(() => openListing(listing))}
            />
          )}
          {move && (
            <ActionRow
              icon={MOVE_ICONS[move]}
              title={t(move)}
              onPress={() =>
                choose(() =>
                  mutate(() =>
                    moveOwnListing(listing.id, move).then(() => toast(t(`outcome.${move}`))),
                  ),
                )
              }
            />
          )}
          {draft && (listing ?? draft.listingId) && (
            <ActionRow icon={Undo} title={t('discard')} onPress={() => ask('discard')} />
          )}
          {(listing ?? !draft.listingId) && (
            <ActionRow
              destructive
              icon={Trash}
              title={t('common:delete')}
              onPress={() => ask('delete')}
            />
          )}
        </View>
      </Sheet>
      <ConfirmPrompt
        destructive
        open={asking}
        title={t(`confirm.${confirming}.title`)}
        message={t(`confirm.${confirming}.message`)}
        confirmTitle={t(confirming === 'delete' ? 'common:delete' : 'discard')}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
