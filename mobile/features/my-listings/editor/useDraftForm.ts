import { changedFields } from '@kvartal/shared';
import { useEffect } from 'react';
import { useServerForm } from '@/components/form';
import type { ListingDraft } from '@/stores/draft-schema';
import { changeDraft, discardDrafts, storedStateOf, useDraftStore } from '@/stores/drafts';
import { hasEdits } from './draft-edits';
import { draftValuesSchema } from './draft-values';
import { catchUp, findListing } from './send-draft';

/** The editor's form and the draft on the device, each following the other. */
export function useDraftForm(draft: ListingDraft) {
  const serverForm = useServerForm(draftValuesSchema, draft.values);
  const { form } = serverForm;

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        // The form changes its values in place, and the store needs a value of its own.
        callback: ({ values }) => changeDraft(draft, { values: structuredClone(values) }),
      }),
    [form, draft],
  );

  const storedValues = useDraftStore(({ drafts }) => storedStateOf(draft, drafts)?.values);
  useEffect(() => {
    const values = storedStateOf(draft)?.values;
    if (!values) return;
    for (const name of changedFields(form.getValues(), values)) form.setValue(name, values[name]);
  }, [form, draft, storedValues]);

  useEffect(() => {
    // A draft that waited on the device opens at once, offline too, and the server's news follows.
    const opening = new AbortController();
    if (storedStateOf(draft)) {
      findListing(draft, opening.signal).then(
        (listing) =>
          listing && storedStateOf(draft)?.base === draft.base && catchUp(draft, listing),
        () => undefined,
      );
    }
    return () => {
      opening.abort();
      discardDrafts(
        (left) => left === storedStateOf(draft) && left.listingId !== null && !hasEdits(left),
      );
    };
  }, [draft]);

  return serverForm;
}
