import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { SessionNoticeMessage } from '@/components/auth/SessionNoticeMessage';
import { PrintServiceProvider } from '@/components/printer/PrintServiceProvider';
import { stackScreenOptions } from '@/components/shell/stackScreenOptions';
import { SyncBanner } from '@/components/sync/SyncBanner';
import { ScreenBannerContext } from '@/components/ui';
import { useLiveAccount, useMembership } from '@/lib/auth/hooks';
import { useNewOrderAlerts } from '@/lib/order/useNewOrderAlerts';
import { useConflictToast } from '@/lib/pendingChanges/useConflictToast';
import { useForegroundSync } from '@/lib/sync/useForegroundSync';

export const unstable_settings = { anchor: '(tabs)' };

const banner = (
  <>
    <SyncBanner />
    <SessionNoticeMessage className="mx-4 mt-3" />
  </>
);

export default function AppLayout(): ReactElement {
  const { isOwner } = useMembership();
  useForegroundSync();
  useLiveAccount();
  useNewOrderAlerts();
  useConflictToast();

  return (
    <ScreenBannerContext value={banner}>
      <PrintServiceProvider>
        <Stack screenOptions={stackScreenOptions}>
          <Stack.Screen name="(tabs)" />
          <Stack.Protected guard={isOwner}>
            <Stack.Screen name="store-settings" />
            <Stack.Screen name="regions" />
            <Stack.Screen name="seller-details" />
            <Stack.Screen name="policy" />
            <Stack.Screen name="choose-dishes" />
            <Stack.Screen name="dishes/index" />
            <Stack.Screen name="dishes/new" />
            <Stack.Screen name="dishes/categories" />
            <Stack.Screen name="dishes/[id]/index" />
            <Stack.Screen name="dishes/[id]/merge" />
            <Stack.Screen name="notifications" />
            <Stack.Screen name="staff" />
            <Stack.Screen name="customers/import" />
          </Stack.Protected>
        </Stack>
      </PrintServiceProvider>
    </ScreenBannerContext>
  );
}
