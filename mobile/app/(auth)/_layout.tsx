import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { stackScreenOptions } from '@/components/shell/stackScreenOptions';
import { useSessionState } from '@/lib/auth/hooks';

export default function AuthLayout(): ReactElement {
  const isSignedOut = useSessionState().status === 'signedOut';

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
