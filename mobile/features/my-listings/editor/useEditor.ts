import { router, useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useServerForm } from '@/components/form';
import { toast } from '@/components/ui';
import { UnreachableError } from '@/services/http-client';
import { changeDraft, latestOf, useDraftStore, type ListingDraft } from '@/stores/drafts';
import { draftValuesSchema } from './draft-values';
import { ensureOneHouse, sendDraft } from './send-draft';

type Outcome = 'published' | 'changed' | 'draftSent' | 'draftKept';

export function useEditor(draft: ListingDraft) {
  const { t } = useTranslation('myListings');
  const navigation = useNavigation();
  const { form, control, busy, failure, clearFailure, submitWith } = useServerForm(
    draftValuesSchema,
    draft.values,
  );
  const published = useDraftStore(({ drafts }) => latestOf(draft, drafts).published);
  const [intent, setIntent] = useState<'submit' | 'saveDraft'>('submit');

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The form changes its values in place, and the store needs a value of its own.
        callback: ({ values }) => changeDraft(draft, { values: structuredClone(values) }),
      }),
    [form, draft],
  );

  function finish(outcome: Outcome) {
    toast(t(`outcome.${outcome}`));
    // The user may have left while the photos were going up.
    if (navigation.isFocused()) router.dismissTo('/my-listings');
  }

  const submit = submitWith(async (fields) => {
    Keyboard.dismiss();
    if (fields.lat == null) await ensureOneHouse(fields.address);
    await sendDraft(draft, fields, !published);
    finish(published ? 'changed' : 'published');
  });

  // An unfinished draft, or one that cannot reach the server, stays on the device.
  const saveDraft = submitWith(
    async (fields) => {
      try {
        await sendDraft(draft, fields, false);
        finish('draftSent');
      } catch (error) {
        if (!(error instanceof UnreachableError)) throw error;
        finish('draftKept');
      }
    },
    () => {
      changeDraft(draft, {});
      finish('draftKept');
    },
  );

  const actions = { submit, saveDraft };
  function run(action: typeof intent) {
    setIntent(action);
    actions[action]();
  }

  return { form, control, published, failure, clearFailure, busy, intent, run };
}
