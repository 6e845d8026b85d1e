import { router, useLocalSearchParams } from 'expo-router';
import Heart from 'lucide-react-native/icons/heart';
import { StyleSheet } from 'react-native';
import { Button, Screen, Segmented } from '@/components/ui';
import { space } from '@/constants';
import { SignInInvitation } from '@/features/account';
import { useTranslation } from '@/locales';
import { useSignedInUser } from '@/stores/session';
import { FavouriteList } from './FavouriteList';
import { useSavedSearches } from './saved-searches';
import { SavedSearchList } from './SavedSearchList';

function SavedThings() {
  const { t } = useTranslation(['favourites', 'common']);
  const showsSearches = useLocalSearchParams().show === 'searches';
  const { data: searches = [] } = useSavedSearches();
  const hasNews = searches.some(({ newCount, cheaperCount }) => newCount + cheaperCount > 0);
  return (
    <>
      <Segmented
        label={t('common:tabs.favourites')}
        options={[
          { value: 'listings', label: t('listings') },
          { value: 'searches', label: t(hasNews ? 'searchesWithNews' : 'searchesTab') },
        ]}
        value={showsSearches ? 'searches' : 'listings'}
        onChange={(show) => router.setParams({ show })}
        style={styles.switch}
      />
      {showsSearches ? <SavedSearchList /> : <FavouriteList />}
    </>
  );
}

export function FavouritesScreen() {
  const { t } = useTranslation(['favourites', 'common']);
  return (
    <Screen title={t('common:tabs.favourites')} scroll={false}>
      {useSignedInUser() ? (
        <SavedThings />
      ) : (
        <SignInInvitation icon={Heart} title={t('empty')} message={t('guestHint')}>
          <Button
            title={t('toSearch')}
            variant="ghost"
            small
            onPress={() => router.navigate('/')}
          />
        </SignInInvitation>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  switch: { marginHorizontal: space.md, marginBottom: space.sm },
});
