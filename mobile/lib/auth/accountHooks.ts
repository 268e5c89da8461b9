import type { CreateStoreRequest, ErrorCode, RedeemInviteRequest, VerifyCodeRequest } from '@chanjang/core';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/lib/api/errors';
import { showErrorToast } from '@/lib/api/showErrorToast';
import { useApiClient } from '@/lib/api/useApiClient';
import { useConfirm } from '@/lib/services/useConfirm';
import { showToast } from '@/lib/toast/showToast';

import { createStore, discardStore, redeemInvite, requestSignInCode, verifySignIn } from './api';
import { useDataLayer } from './contexts';

export function useRequestCode(): UseMutationResult<void, Error, string> {
  const apiClient = useApiClient();
  return useMutation({ mutationFn: (email) => requestSignInCode(apiClient, email) });
}

export function useSignInWithCode(): UseMutationResult<void, Error, VerifyCodeRequest> {
  const { apiClient, session } = useDataLayer();
  // A code is single use, so a retry after a failure of session.signIn reuses the token.
  const tokenRef = useRef<string>(null);

  return useMutation({
    mutationFn: async (request) => {
      tokenRef.current ??= await verifySignIn(apiClient, request);
      await session.signIn(tokenRef.current);
    },
  });
}

/** For the rejection of a request whose effect an earlier attempt or another device has already had. */
function ignoreErrorCode(code: ErrorCode): (error: unknown) => void {
  return (error) => {
    if (!(error instanceof ApiError && error.code === code)) throw error;
  };
}

export function useCreateStore(): UseMutationResult<void, Error, CreateStoreRequest> {
  const { apiClient, session } = useDataLayer();

  return useMutation({
    mutationFn: async (request) => {
      await createStore(apiClient, request).catch(ignoreErrorCode('already_member'));
      await session.refreshAccount();
    },
  });
}

export function useDiscardStore(): UseMutationResult<void, Error, string> {
  const { apiClient, session } = useDataLayer();

  return useMutation({
    mutationFn: async (storeId) => {
      await discardStore(apiClient, storeId).catch(ignoreErrorCode('store_required'));
      await session.refreshAccount();
    },
    onError: (error) => showErrorToast(error),
  });
}

export function useJoinStore(): UseMutationResult<void, Error, RedeemInviteRequest> {
  const { apiClient, session } = useDataLayer();

  return useMutation({
    mutationFn: async (request) => {
      await redeemInvite(apiClient, request);
      await session.refreshAccount();
    },
  });
}

/** The mutation takes the store name that an owner typed as confirmation. */
export function useDeleteAccount(): UseMutationResult<void, Error, string | undefined> {
  const { t } = useTranslation('account');
  const { session } = useDataLayer();

  return useMutation({
    mutationFn: (storeName) => session.deleteAccount(storeName),
    onSuccess: () => showToast(t('deletion.completed')),
  });
}

/** Returns a function that signs out, after a confirmation if mutations are pending. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation('auth');
  const requestConfirmation = useConfirm();
  const { session } = useDataLayer();

  return async () => {
    const pendingCount = session.store.getState().syncEngine?.queue.store.getState().pending.length ?? 0;
    const isConfirmed =
      pendingCount === 0 ||
      (await requestConfirmation({
        title: t('signOut.title', { count: pendingCount }),
        message: t('signOut.message'),
        confirmLabel: t('signOut.action'),
        isDestructive: true,
      }));
    if (isConfirmed) await session.signOut();
  };
}
