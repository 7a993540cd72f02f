import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { AppShell } from '@/src/components/root/AppShell';

export { CrashScreen as ErrorBoundary } from '@/src/components/root/CrashScreen';

/** Puts the tabs under a modal that was opened by a link. */
export const unstable_settings = { anchor: '(tabs)' };

export default function StackLayout(): ReactElement {
  return (
    <AppShell>
      <Stack screenOptions={{ headerShown: false, presentation: 'modal' }}>
        <Stack.Screen name="(tabs)" options={{ presentation: 'card' }} />
      </Stack>
    </AppShell>
  );
}
