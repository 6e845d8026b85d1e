import { Stack } from 'expo-router';
import { ServerDataProvider } from '@/components/ServerDataProvider';
import { AppFrame } from '@/components/ui/AppFrame';
import { AccountSync } from '@/features/account';
import { FavouritesSync } from '@/features/favourites';

export { ErrorBoundary } from 'expo-router';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  return (
    <AppFrame>
      <ServerDataProvider>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="(tabs)" />
        </Stack>
        <AccountSync />
        <FavouritesSync />
      </ServerDataProvider>
    </AppFrame>
  );
}
