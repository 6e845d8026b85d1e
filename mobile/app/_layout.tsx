import { Stack } from 'expo-router';
import { ServerDataProvider } from '@/components/ServerDataProvider';
import { layOutScreen, STACK_PRESENTATION } from '@/components/ui';
import { AppFrame } from '@/components/ui/AppFrame';
import { AccountSync } from '@/features/account';
import { FavouritesSync } from '@/features/favourites';

export { CrashNotice as ErrorBoundary } from '@/components/ui';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };

export default function AppLayout() {
  return (
    <AppFrame>
      <ServerDataProvider>
        <Stack
          screenLayout={layOutScreen}
          screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
        >
          <Stack.Screen name="(tabs)" />
        </Stack>
        <AccountSync />
        <FavouritesSync />
      </ServerDataProvider>
    </AppFrame>
  );
}
