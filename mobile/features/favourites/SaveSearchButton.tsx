import { searchToSaveSchema, toQueryString, type CatalogueQuery } from '@kvartal/shared';
import Bookmark from 'lucide-react-native/icons/bookmark';
import { FormFailure, FormField, useServerForm } from '@/components/form';
import { ConfirmPrompt, IconButton, toast } from '@/components/ui';
import { useGatedDialog } from '@/features/account';
import { useTranslation } from '@/locales';
import { useSignedInUser } from '@/stores/session';
import { keepSearch, useSavedSearches } from './saved-searches';

const nameSchema = searchToSaveSchema.pick({ name: true });
const maxLength = nameSchema.shape.name.maxLength ?? undefined;

interface Props {
  query: CatalogueQuery;
  defaultName: string;
}

export function SaveSearchButton({ query, defaultName }: Props) {
  const { t } = useTranslation(['favourites', 'common']);
  const user = useSignedInUser();
  const { form, control, busy, failure, clearFailure, submitWith } = useServerForm(nameSchema, {
    name: '',
  });
  const dialog = useGatedDialog(busy);
  const { data: searches } = useSavedSearches();
  const saved = Boolean(
    user && searches?.some((search) => toQueryString(search.query) === toQueryString(query)),
  );

  const start = () => {
    if (saved) return toast(t('alreadySaved'));
    form.reset({ name: defaultName.slice(0, maxLength) });
    clearFailure();
    dialog.show();
  };
  const submit = submitWith(async ({ name }) => {
    await keepSearch({ name, query });
    dialog.hide();
    toast(t('searchSaved'));
  });
  return (
    <>
      <IconButton
        icon={Bookmark}
        label={t(saved ? 'searchSaved' : 'saveSearch')}
        filled={saved}
        color="link"
        onPress={start}
      />
      <ConfirmPrompt
        open={dialog.open}
        title={t('saveSearch')}
        message={t('saveSearchHint')}
        confirmTitle={t('common:save')}
        loading={busy}
        onConfirm={submit}
        onCancel={dialog.hide}
      >
        <FormField
          control={control}
          name="name"
          label={t('searchName')}
          maxLength={maxLength}
          onSubmitEditing={submit}
        />
        <FormFailure error={failure} />
      </ConfirmPrompt>
    </>
  );
}
