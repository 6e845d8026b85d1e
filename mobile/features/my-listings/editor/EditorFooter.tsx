import { isRefusal, priceText, propertyKindText } from '@kvartal/shared';
import { StyleSheet, View } from 'react-native';
import { ClashNotice, FormFailure } from '@/components/form';
import { Button, SlowNotice } from '@/components/ui';
import { space } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { factLabel, factValueText } from '@/locales/fact-texts';
import type { ListingDraft } from '@/stores/draft-schema';
import { latestOf, useDraftStore } from '@/stores/drafts';
import { factNamed, formFieldOf, type EditedField } from './draft-edits';
import { pathOf } from './draft-photos';
import { toDraftValues } from './draft-values';
import type { SaveIntent } from './send-draft';
import type { Clash, Editor } from './useEditor';

const LABELS = {
  areaM2: 'area',
  landM2: 'land',
  rooms: 'rooms',
  floor: 'floor',
  floorsTotal: 'floorsTotal',
  address: 'address',
  description: 'description',
  contactPhone: 'phone',
} as const;

function ListingClash({
  clash: { fields, current },
  onChoose,
}: {
  clash: Clash;
  onChoose: Editor['settle'];
}) {
  const { t } = useTranslation(['myListings', 'common']);
  const language = useLanguage();
  const { dealType, propertyType, price, sellerType, facts } = current;

  function describe(field: string): [label: string, value: string] {
    const fact = factNamed(field);
    if (fact)
      return [
        factLabel(fact, language),
        facts[fact] === undefined ? '' : factValueText(fact, facts[fact], language),
      ];
    const name = formFieldOf(field as EditedField);
    if (name === 'price')
      return [t(`field.price.${dealType}`), priceText(price, dealType, language)];
    if (name === 'dealType') return [t('field.deal'), t(`deal.${dealType}`)];
    if (name === 'propertyType') return [t('field.type'), propertyKindText(propertyType, language)];
    if (name === 'sellerType') return [t('field.seller'), t(`common:seller.${sellerType}`)];
    if (name === 'point' || name === 'facts') return [t('group.location'), t('pin.moved')];
    return [t(`field.${LABELS[name]}`), String(toDraftValues(current)[name] ?? '')];
  }

  const theirs = [...new Map(fields.map(describe))].map(([label, value]) => ({ label, value }));
  return <ClashNotice theirs={theirs} onChoose={onChoose} />;
}

export function EditorFooter({ draft, editor }: { draft: ListingDraft; editor: Editor }) {
  const { t } = useTranslation(['myListings', 'common']);
  const { published, failure, busy, intent, run, clash } = editor;
  const uploaded = useDraftStore(
    ({ drafts }) => latestOf(draft, drafts).photos.filter(pathOf).length,
  );
  if (clash) return <ListingClash clash={clash} onChoose={editor.settle} />;

  const button = (action: SaveIntent) => ({
    title: t(action),
    disabled: busy,
    loading: busy && (published || intent === action),
    onPress: () => run(action),
    style: styles.button,
  });
  return (
    <>
      <FormFailure
        error={failure}
        onRetry={isRefusal(failure, 'noLongerDraft') ? undefined : () => run(intent)}
      />
      {/* Each photo that arrives is progress, so the wait starts anew. */}
      {busy && <SlowNotice key={uploaded} onRetry={editor.restart} />}
      {busy && <Button title={t('common:cancel')} variant="ghost" small onPress={editor.cancel} />}
      <View style={styles.buttons}>
        {!published && <Button variant="secondary" {...button('saveDraft')} />}
        <Button {...button(published ? 'saveChanges' : 'publish')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.sm },
});
