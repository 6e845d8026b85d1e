import { MAX_DESCRIPTION_LENGTH } from '@kvartal/shared';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormField } from '@/components/form';
import { Card, Screen, Section } from '@/components/ui';
import { space } from '@/constants';
import { useTranslation } from '@/locales';
import type { ListingDraft } from '@/stores/draft-schema';
import { ContactFields } from './ContactFields';
import type { EditorControl } from './draft-values';
import { EditorFooter } from './EditorFooter';
import { LocationFields } from './LocationFields';
import { OfferFields } from './OfferFields';
import { PhotoGrid } from './PhotoGrid';
import { PropertyFields } from './PropertyFields';
import { useEditor } from './useEditor';

function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Section title={title}>
      <Card style={styles.fields}>{children}</Card>
    </Section>
  );
}

function DescriptionField({ control }: { control: EditorControl }) {
  const { t } = useTranslation('myListings');
  const used = useWatch({ control, name: 'description' }).length;
  const hint = t('field.descriptionHint', { used, most: MAX_DESCRIPTION_LENGTH });
  return (
    <FormField
      multiline
      control={control}
      name="description"
      label={t('field.description')}
      hint={hint}
    />
  );
}

export function EditorForm({ draft }: { draft: ListingDraft }) {
  const { t } = useTranslation('myListings');
  const editor = useEditor(draft);
  const { form, control, published, clearFailure, busy } = editor;
  const footer = <EditorFooter draft={draft} editor={editor} />;
  return (
    <Screen back title={t(published ? 'editTitle' : 'newListing')} footer={footer}>
      <View style={[styles.groups, busy && styles.locked]}>
        <Group title={t('group.offer')}>
          <OfferFields control={control} dealFixed={published} />
        </Group>
        <Group title={t('group.property')}>
          <PropertyFields control={control} />
          <DescriptionField control={control} />
        </Group>
        <Group title={t('group.location')}>
          <LocationFields control={control} onPlaced={() => form.clearErrors('address')} />
        </Group>
        <Group title={t('group.photos')}>
          <PhotoGrid draft={draft} sending={busy} onResent={clearFailure} />
        </Group>
        <Group title={t('group.contact')}>
          <ContactFields control={control} />
        </Group>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.lg },
  fields: { gap: space.md },
  locked: { pointerEvents: 'none' },
});
