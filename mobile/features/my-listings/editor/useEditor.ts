import { editableOf, isRefusal, type EditableListing } from '@kvartal/shared';
import { router, useNavigation } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { toast } from '@/components/ui';
import { useInterruptible } from '@/components/useInterruptible';
import { useTranslation } from '@/locales';
import { UnreachableError } from '@/services/http-client';
import type { ListingDraft } from '@/stores/draft-schema';
import { changeDraft, latestOf, useDraftStore } from '@/stores/drafts';
import { settled } from './draft-edits';
import { findListing, sendDraft, type SaveIntent } from './send-draft';
import { useDraftForm } from './useDraftForm';

type Outcome = 'published' | 'changed' | 'draftSent' | 'draftKept';

/** The fields that both devices changed, and the listing as the other one left it. */
export interface Clash {
  fields: string[];
  current: EditableListing;
}

export function useEditor(draft: ListingDraft) {
  const { t } = useTranslation('myListings');
  const navigation = useNavigation();
  const { form, control, busy, failure, clearFailure, submitWith } = useDraftForm(draft);
  const published = useDraftStore(({ drafts }) => latestOf(draft, drafts).published);
  const [intent, setIntent] = useState<SaveIntent>('publish');
  const [clash, setClash] = useState<Clash | null>(null);
  const sending = useInterruptible();

  function finish(outcome: Outcome) {
    toast(t(`outcome.${outcome}`));
    // The user may have left while the photos were going up.
    if (navigation.isFocused()) router.dismissTo('/my-listings');
  }

  async function send(wanted: SaveIntent, signal: AbortSignal) {
    try {
      const { state } = await sendDraft(draft, wanted, signal);
      finish(wanted === 'saveChanges' ? 'changed' : state === 'draft' ? 'draftSent' : 'published');
    } catch (error) {
      if (wanted === 'saveDraft' && error instanceof UnreachableError) return finish('draftKept');
      if (!isRefusal(error, 'changedElsewhere')) throw error;
      const listing = await findListing(draft, signal);
      if (listing)
        setClash({ fields: error.details.map(({ field }) => field), current: editableOf(listing) });
    }
  }

  function keepUnfinished() {
    changeDraft(draft, {});
    finish('draftKept');
  }

  function run(wanted: SaveIntent) {
    setIntent(wanted);
    setClash(null);
    Keyboard.dismiss();
    const onInvalid = wanted === 'saveDraft' ? keepUnfinished : undefined;
    submitWith(() => sending.run((signal) => send(wanted, signal)), onInvalid)();
  }

  function settle(side: 'mine' | 'theirs') {
    if (!clash) return;
    changeDraft(draft, settled(latestOf(draft), clash.current, clash.fields, side));
    setClash(null);
    if (side === 'mine') run(intent);
  }

  const { cancel, restart } = sending;
  return {
    form,
    control,
    published,
    failure,
    clearFailure,
    busy,
    intent,
    run,
    cancel,
    restart,
    clash,
    settle,
  };
}

export type Editor = ReturnType<typeof useEditor>;
