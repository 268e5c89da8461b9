import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';

import { stackScreenOptions } from '@/components/shell/stackScreenOptions';
import { UiProviders } from '@/components/shell/UiProviders';
import { useIsAppReady } from '@/components/shell/useIsAppReady';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactElement | null {
  const isReady = useIsAppReady();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <UiProviders>
      <StatusBar style="dark" />
      <Stack screenOptions={stackScreenOptions} />
    </UiProviders>
  );
}
