import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { stackScreenOptions } from '@/components/shell/stackScreenOptions';
import { ErrorState } from '@/components/ui';
import { useDataLayer } from '@/lib/auth/contexts';
import { useSessionState } from '@/lib/auth/hooks';

/** The root navigator. The routes that exist depend on the session, so no screen navigates after signing in or out. */
export function AuthGate(): ReactElement | null {
  const { t } = useTranslation('auth');
  const { session } = useDataLayer();
  const { status } = useSessionState();
  const isRestoring = status === 'restoring';

  useEffect(() => {
    if (!isRestoring) SplashScreen.hide();
  }, [isRestoring]);

  if (isRestoring) return null;
  if (status === 'failed') {
    return (
      <View className="flex-1 justify-center bg-background">
        <ErrorState title={t('restoreError.title')} message={t('restoreError.message')} onRetry={session.restore} />
      </View>
    );
  }

  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Protected guard={status === 'member'}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status !== 'member'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
