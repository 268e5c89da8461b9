import type { Passkey } from '@chanjang/core';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { Platform } from 'react-native';

import { useApiClient } from '@/lib/api/useApiClient';
import { verifySignIn } from '@/lib/auth/api';
import { useDataLayer } from '@/lib/auth/contexts';
import { useServices } from '@/lib/services/ServicesProvider';

import {
  fetchPasskeys,
  fetchRegistrationOptions,
  fetchSignInMethods,
  fetchSignInOptions,
  registerPasskey,
  removePasskey,
} from './api';

const PASSKEYS_QUERY_KEY = ['passkeys'];
const RETRY_INTERVAL_MS = 5000;

/** True when the device supports passkeys and the server is configured for its platform. */
export function useCanUsePasskeys(): boolean {
  const apiClient = useApiClient();
  const isSupported = useServices().authenticator.isSupported();
  const { data: methods } = useQuery({
    queryKey: ['signInMethods'],
    queryFn: () => fetchSignInMethods(apiClient),
    enabled: isSupported,
    // Live updates, which refetch failed queries, do not run before sign-in.
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS,
  });

  const isConfigured = methods?.passkeyPlatforms.some((platform) => platform === Platform.OS) ?? false;
  return isSupported && isConfigured;
}

export function usePasskeys(): UseQueryResult<Passkey[]> {
  const apiClient = useApiClient();
  return useQuery({ queryKey: PASSKEYS_QUERY_KEY, queryFn: () => fetchPasskeys(apiClient) });
}

export function useRegisterPasskey(): UseMutationResult<void, Error, void> {
  const { apiClient, queryClient } = useDataLayer();
  const { authenticator } = useServices();

  return useMutation({
    mutationFn: async () => {
      const credential = await authenticator.createCredential(await fetchRegistrationOptions(apiClient));
      if (credential) await registerPasskey(apiClient, { name: authenticator.deviceName, credential });
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY }),
  });
}

export function useRemovePasskey(): UseMutationResult<void, Error, string> {
  const { apiClient, queryClient } = useDataLayer();

  return useMutation({
    mutationFn: (passkeyId) => removePasskey(apiClient, passkeyId),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PASSKEYS_QUERY_KEY }),
  });
}

export function useSignInWithPasskey(): UseMutationResult<void, Error, void> {
  const { apiClient, session } = useDataLayer();
  const { authenticator } = useServices();

  return useMutation({
    mutationFn: async () => {
      const credential = await authenticator.getCredential(await fetchSignInOptions(apiClient));
      if (credential) await session.signIn(await verifySignIn(apiClient, { credential }));
    },
  });
}
