import type { Account } from '@chanjang/core';
import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';

import { logStorageError, throwStorageError } from '@/lib/storage/keyValueStorage';
import { openSyncEngine } from '@/lib/sync/openSyncEngine';
import type { Device } from '@/lib/sync/types';
import type { ConnectionStore } from '@/store/connectionStore';
import { createSessionStore, type SessionStore } from '@/store/sessionStore';

import { deleteAccount, fetchAccount, revokeSession } from './api';
import { clearAccountData, clearSession, readSession, writeAccount, writeToken } from './sessionStorage';

type SessionOptions = { apiClient: AxiosInstance; queryClient: QueryClient; connectionStore: ConnectionStore };

export type Session = {
  store: SessionStore;
  getToken: () => string | null;
  /** Continues the stored session. It needs no network once the account has been fetched. */
  restore: () => Promise<void>;
  signIn: (token: string) => Promise<void>;
  /** Fetches the account again. Call it after creating, joining or changing a store. */
  refreshAccount: () => Promise<void>;
  /** Ends the session on the device and, if it is reachable, on the server. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then its data on the device. An owner must give storeName. */
  deleteAccount: (storeName?: string) => Promise<void>;
  /** Ends the session on the device only. */
  end: () => Promise<void>;
  /** Stops all activity and leaves storage as it is. */
  close: () => Promise<void>;
};

/** Returns the session, which has an open SyncEngine exactly while its user is a member of a store. */
export function createSession(device: Device, options: SessionOptions): Session {
  const { apiClient, queryClient } = options;
  const store = createSessionStore();
  let currentToken: string | null = null;
  // Transitions run one at a time, so that a 401 cannot interleave with a sign-in.
  const runTransition = pLimit(1);

  function closeSyncEngine(): void {
    store.getState().syncEngine?.close();
    queryClient.clear();
  }

  function resetState(status: 'restoring' | 'signedOut'): void {
    currentToken = null;
    closeSyncEngine();
    store.setState({ status, account: null, syncEngine: null });
  }

  async function activateAccount(token: string, account: Account): Promise<void> {
    const previous = store.getState();
    const { member } = account;
    let { syncEngine } = previous;
    if (member?.id !== previous.account?.member?.id) {
      closeSyncEngine();
      const membership = member && account.store && { userId: member.userId, store: account.store };
      syncEngine = membership && (await openSyncEngine(device, { ...options, ...membership, token }));
    }

    const sharedAccount = replaceEqualDeep(previous.account, account);
    if (sharedAccount !== previous.account) await writeAccount(device, account).catch(logStorageError);
    currentToken = token;
    store.setState({ status: member ? 'member' : 'withoutStore', account: sharedAccount, syncEngine });
  }

  async function restoreSession(): Promise<void> {
    try {
      const { token, account: storedAccount } = await readSession(device);
      const account = token && (storedAccount ?? (await fetchAccount(apiClient, token).catch(() => null)));
      if (token && account) await activateAccount(token, account);
      else resetState('signedOut');
    } catch (error) {
      logStorageError(error);
      store.setState({ status: 'failed' });
    }
  }

  async function startSession(token: string): Promise<void> {
    const account = await fetchAccount(apiClient, token);
    await writeToken(device, token).catch(throwStorageError);
    await activateAccount(token, account);
  }

  async function refreshAccount(): Promise<void> {
    const token = currentToken;
    if (!token) return;
    const account = await fetchAccount(apiClient, token);
    await runTransition(async () => {
      if (token === currentToken) await activateAccount(token, account);
    });
  }

  async function endSession(): Promise<void> {
    resetState('signedOut');
    await clearSession(device).catch(logStorageError);
  }

  async function revokeAndEndSession(): Promise<void> {
    // Signing out must work offline. A token that was not revoked expires on the server.
    if (currentToken) revokeSession(apiClient, currentToken).catch(() => undefined);
    await endSession();
  }

  async function deleteAccountAndData(storeName?: string): Promise<void> {
    const { account } = store.getState();
    await deleteAccount(apiClient, storeName);
    await endSession();
    if (account) await clearAccountData(device, account).catch(logStorageError);
  }

  return {
    store,
    getToken: () => currentToken,
    restore: () => runTransition(restoreSession),
    signIn: (token) => runTransition(() => startSession(token)),
    refreshAccount,
    signOut: () => runTransition(revokeAndEndSession),
    deleteAccount: (storeName) => runTransition(() => deleteAccountAndData(storeName)),
    end: () => runTransition(endSession),
    close: () => runTransition(async () => resetState('restoring')),
  };
}
