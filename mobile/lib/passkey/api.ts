import type { Passkey, RegisterPasskeyRequest, SignInMethods } from '@chanjang/core';
import type { AxiosInstance } from 'axios';

import type { RegistrationOptions, SignInOptions } from '@/lib/services/createAuthenticator';

export async function fetchSignInMethods(apiClient: AxiosInstance): Promise<SignInMethods> {
  return (await apiClient.get<SignInMethods>('/auth/methods')).data;
}

export async function fetchSignInOptions(apiClient: AxiosInstance): Promise<SignInOptions> {
  return (await apiClient.post<SignInOptions>('/auth/passkey-options', {})).data;
}

export async function fetchRegistrationOptions(apiClient: AxiosInstance): Promise<RegistrationOptions> {
  return (await apiClient.post<RegistrationOptions>('/passkeys/options', {})).data;
}

export async function fetchPasskeys(apiClient: AxiosInstance): Promise<Passkey[]> {
  return (await apiClient.get<{ passkeys: Passkey[] }>('/passkeys')).data.passkeys;
}

export async function registerPasskey(apiClient: AxiosInstance, request: RegisterPasskeyRequest): Promise<void> {
  await apiClient.post('/passkeys', request);
}

export async function removePasskey(apiClient: AxiosInstance, passkeyId: string): Promise<void> {
  await apiClient.delete(`/passkeys/${passkeyId}`);
}
