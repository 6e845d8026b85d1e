import { Stack } from 'expo-router';
import { AppFrame } from '@/components/ui/AppFrame';
import { ServerDataProvider } from '@/components/ServerDataProvider';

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
      </ServerDataProvider>
    </AppFrame>
  );
}
