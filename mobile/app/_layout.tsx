import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { AuthGate } from '@/components/auth/AuthGate';
import { UiProviders } from '@/components/shell/UiProviders';
import { useIsAppReady } from '@/components/shell/useIsAppReady';
import { DataProvider } from '@/components/sync/DataProvider';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement {
  const isReady = useIsAppReady();

  return (
    <DataProvider>
      {isReady && (
        <UiProviders>
          <StatusBar style="dark" />
          <AuthGate />
        </UiProviders>
      )}
    </DataProvider>
  );
}
