import { dayText, type StoredSearch } from '@kvartal/shared';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RefreshedList } from '@/components/RefreshedList';
import {
  Badge,
  Card,
  ConfirmPrompt,
  EmptyNotice,
  IconButton,
  Skeleton,
  Tappable,
  Text,
} from '@/components/ui';
import { useAction } from '@/components/useAction';
import { space } from '@/constants';
import { useLanguage, useTranslation } from '@/locales';
import { rerunSearch } from '@/stores/rerun';
import { dropSearch, markSearchOpened, useSavedSearches } from './saved-searches';

function SavedSearchRow({ search }: { search: StoredSearch }) {
  const { t } = useTranslation(['favourites', 'common']);
  const language = useLanguage();
  const [confirming, setConfirming] = useState(false);
  const opening = useAction(markSearchOpened);
  const deletion = useAction(dropSearch);
  const { id, name, newCount, cheaperCount, lastRunAt } = search;
  const news = [
    newCount > 0 && t('newMatches', { count: newCount }),
    cheaperCount > 0 && t('cheaper', { count: cheaperCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  const rerun = () => {
    rerunSearch(search);
    router.navigate('/');
    opening.mutate(id);
  };
  return (
    <Card flush style={styles.card}>
      <Tappable onPress={rerun} style={styles.body}>
        <Text variant="subheading">{name}</Text>
        <View style={styles.status}>
          <Badge tone={news ? 'good' : 'neutral'} label={news || t('noNewMatches')} />
          <Text variant="caption">{t('since', { day: dayText(lastRunAt, language) })}</Text>
        </View>
      </Tappable>
      <IconButton
        icon={Trash}
        color="secondary"
        label={t('deleteSearch', { name })}
        disabled={deletion.isPending}
        onPress={() => setConfirming(true)}
      />
      <ConfirmPrompt
        destructive
        open={confirming}
        title={t('deleteSearchTitle')}
        message={name}
        confirmTitle={t('common:delete')}
        onConfirm={() => {
          setConfirming(false);
          deletion.mutate(id);
        }}
        onCancel={() => setConfirming(false)}
      />
    </Card>
  );
}

export function SavedSearchList() {
  const { t } = useTranslation('favourites');
  const request = useSavedSearches();
  return (
    <RefreshedList
      request={request}
      rows={request.data ?? []}
      keyOf={({ id }) => id}
      renderRow={(search) => <SavedSearchRow search={search} />}
      skeleton={<Skeleton height={84} />}
      empty={
        <EmptyNotice
          icon={Bookmark}
          title={t('noSearches')}
          message={t('noSearchesHint')}
          action={{ title: t('toSearch'), onPress: () => router.navigate('/') }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingRight: space.xs },
  body: { flex: 1, gap: space.sm, padding: space.md, paddingRight: 0 },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
});
