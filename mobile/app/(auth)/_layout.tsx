import { Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';

import { stackScreenOptions } from '@/components/shell/stackScreenOptions';
import { useSessionState } from '@/lib/auth/hooks';
import { useServices } from '@/lib/services/ServicesProvider';
import { logStorageError } from '@/lib/storage/keyValueStorage';

export default function AuthLayout(): ReactElement {
  const isSignedOut = useSessionState().status === 'signedOut';
  const { deleteCachedFiles } = useServices();

  // This layout mounts whenever the device has no member, however the session or the membership ended.
  useEffect(() => {
    deleteCachedFiles().catch(logStorageError);
  }, [deleteCachedFiles]);

  return (
    <Stack screenOptions={stackScreenOptions}>
      <Stack.Protected guard={isSignedOut}>
        <Stack.Screen name="sign-in" />
        <Stack.Screen name="verify-code" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedOut}>
        <Stack.Screen name="store-setup" />
      </Stack.Protected>
    </Stack>
  );
}
