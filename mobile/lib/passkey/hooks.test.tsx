import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ApiClientContext } from '@/lib/api/useApiClient';
import { createQueryClient } from '@/lib/query/createQueryClient';
import { ServicesProvider } from '@/lib/services/ServicesProvider';

import { useCanUsePasskeys } from './hooks';

const OTHER_PLATFORM = Platform.OS === 'ios' ? 'android' : 'ios';

function getCanUsePasskeys({ isSupported, passkeyPlatforms }) {
  const queryClient = createQueryClient();
  queryClient.setQueryData(['signInMethods'], { passkeyPlatforms });
  const wrapper = ({ children }) => (
    <ServicesProvider services={{ authenticator: { isSupported: () => isSupported } }}>
      <ApiClientContext value={{}}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ApiClientContext>
    </ServicesProvider>
  );
  return renderHook(useCanUsePasskeys, { wrapper }).result.current;
}

it('offers passkeys when the device and the server support them', () => {
  expect(getCanUsePasskeys({ isSupported: true, passkeyPlatforms: [Platform.OS] })).toBe(true);
});

it('hides passkeys when the server is configured only for the other platform', () => {
  expect(getCanUsePasskeys({ isSupported: true, passkeyPlatforms: [OTHER_PLATFORM] })).toBe(false);
});

it('hides passkeys on a device that does not support them', () => {
  expect(getCanUsePasskeys({ isSupported: false, passkeyPlatforms: [Platform.OS] })).toBe(false);
});
