import type {
  Account,
  CreateStoreRequest,
  RedeemInviteRequest,
  VerifyCodeRequest,
  VerifyPasskeyRequest,
} from '@chanjang/core';
import type { AxiosInstance } from 'axios';

import { toBearerHeader } from '@/lib/api/createApiClient';

export async function requestSignInCode(apiClient: AxiosInstance, email: string): Promise<void> {
  await apiClient.post('/auth/request-code', { email });
}

/** Resolves to the session token. */
export async function verifySignIn(
  apiClient: AxiosInstance,
  request: VerifyCodeRequest | VerifyPasskeyRequest,
): Promise<string> {
  return (await apiClient.post<{ token: string }>('/auth/verify', request)).data.token;
}

export async function fetchAccount(apiClient: AxiosInstance, token: string): Promise<Account> {
  return (await apiClient.get<Account>('/me', { headers: { authorization: toBearerHeader(token) } })).data;
}

export async function revokeSession(apiClient: AxiosInstance, token: string): Promise<void> {
  await apiClient.delete('/auth/session', { headers: { authorization: toBearerHeader(token) } });
}

export async function createStore(apiClient: AxiosInstance, request: CreateStoreRequest): Promise<void> {
  await apiClient.post('/stores', request);
}

export async function discardStore(apiClient: AxiosInstance, storeId: string): Promise<void> {
  await apiClient.delete(`/stores/${storeId}`);
}

export async function redeemInvite(apiClient: AxiosInstance, request: RedeemInviteRequest): Promise<void> {
  await apiClient.post('/invites/redeem', request);
}

export async function deleteAccount(apiClient: AxiosInstance, storeName?: string): Promise<void> {
  await apiClient.delete('/me', { params: { storeName } });
}
