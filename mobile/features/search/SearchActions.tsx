import type { CatalogueQuery } from '@kvartal/shared';
import { router } from 'expo-router';
import MapIcon from 'lucide-react-native/icons/map';
import { memo, type ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { size } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { searchName } from './query/constraints';
import { useSentQuery } from './query/useSentQuery';

export interface SearchActionsProps {
  SaveButton: ComponentType<{ query: CatalogueQuery; defaultName: string }>;
}

/** What can be done with the whole search. It keeps the room of a Save button that is on its way. */
export const SearchActions = memo(function SearchActions({ SaveButton }: SearchActionsProps) {
  const { t } = useTranslation();
  const sent = useSentQuery();
  return (
    <View style={styles.actions}>
      <SaveButton query={sent} defaultName={searchName(sent, useLanguage())} />
      <IconButton icon={MapIcon} color="link" label={t('tabs.map')} onPress={openMap} />
    </View>
  );
});

const openMap = () => router.navigate('/map');

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', justifyContent: 'flex-end', width: 2 * size.touch },
});
