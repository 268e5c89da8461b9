import type { Account, RevocationCause, Store } from '@chanjang/core';
import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import pLimit from 'p-limit';

import { logStorageError, throwStorageError } from '@/lib/storage/keyValueStorage';
import { openSyncEngine } from '@/lib/sync/openSyncEngine';
import type { Device } from '@/lib/sync/types';
import type { ConnectionStore } from '@/store/connectionStore';
import { createSessionStore, type SessionStore } from '@/store/sessionStore';

import { deleteAccount, fetchAccount } from './api';
import { createTokenRevoker } from './createTokenRevoker';
import {
  detectStorageLoss,
  keepOnlyUnsentMutations,
  recordMembership,
  removeAccountRows,
  removeEndedMemberships,
} from './membershipStorage';
import { keepsUnsentMutations, readNotice, writeNotice, type SessionNotice } from './sessionNotice';
import { clearSession, clearStoreData, readSession, writeAccount, writeToken } from './sessionStorage';

type SessionOptions = { apiClient: AxiosInstance; queryClient: QueryClient; connectionStore: ConnectionStore };

export type Session = {
  store: SessionStore;
  getToken: () => string | null;
  /** Continues the stored session. It needs no network once the account has been fetched. */
  restore: () => Promise<void>;
  signIn: (token: string) => Promise<void>;
  /** Fetches the account again. Call it after creating, joining or changing a store. */
  refreshAccount: () => Promise<void>;
  /** Applies the response to a change of the store, so that showing it needs no further request. */
  applyStore: (store: Store) => Promise<void>;
  /** Ends the session on the device at once, and on the server when it is reachable. */
  signOut: () => Promise<void>;
  /** Deletes the account on the server, then its data on the device. An owner must give storeName. */
  deleteAccount: (storeName?: string) => Promise<void>;
  /** Ends a session that the server has rejected. Without `cause` it has expired, and its mutations stay. */
  end: (cause?: RevocationCause) => Promise<void>;
  dismissNotice: () => Promise<void>;
  /** Stops all activity and leaves storage as it is. */
  close: () => Promise<void>;
};

/** Returns the session, which has an open SyncEngine exactly while its user is a member of a store. */
export function createSession(device: Device, options: SessionOptions): Session {
  const { apiClient, queryClient } = options;
  const store = createSessionStore();
  const tokenRevoker = createTokenRevoker(device, apiClient);
  let currentToken: string | null = null;
  // Responses can arrive out of order, and an older account must not replace a newer one.
  let lastVersion = 0;
  let appliedVersion = 0;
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

  async function setNotice(notice: SessionNotice | null): Promise<void> {
    store.setState({ notice });
    await writeNotice(device, notice).catch(logStorageError);
  }

  async function activateAccount(token: string, account: Account): Promise<void> {
    const previous = store.getState();
    const { member } = account;
    let { syncEngine } = previous;
    if (member?.id !== previous.account?.member?.id) {
      closeSyncEngine();
      if (member) await recordMembership(device, member).catch(logStorageError);
      const membership = member && account.store && { userId: member.userId, store: account.store };
      syncEngine = membership && (await openSyncEngine(device, { ...options, ...membership, token }));
    }

    const sharedAccount = replaceEqualDeep(previous.account, account);
    if (sharedAccount !== previous.account) await writeAccount(device, account).catch(logStorageError);
    currentToken = token;
    store.setState({ status: member ? 'member' : 'withoutStore', account: sharedAccount, syncEngine });
  }

  /** Only the server's account proves that a membership has ended; the stored one can be outdated. */
  async function activateFetchedAccount(token: string, account: Account): Promise<void> {
    const previousMember = store.getState().account?.member;
    if (previousMember && previousMember.id !== account.member?.id) {
      closeSyncEngine();
      await clearStoreData(device).catch(logStorageError);
    }
    const unsentCount = await removeEndedMemberships(device, account).catch(throwStorageError);
    if (unsentCount > 0) await setNotice({ reason: 'membership_ended', unsentCount });
    await activateAccount(token, account);
  }

  async function restoreNotice(): Promise<void> {
    if (await detectStorageLoss(device)) await setNotice({ reason: 'storage_lost', unsentCount: null });
    else store.setState({ notice: await readNotice(device) });
  }

  async function restoreAccount(): Promise<void> {
    const { token, account } = await readSession(device);
    if (token && account) return activateAccount(token, account);
    const fetchedAccount = token && (await fetchAccount(apiClient, token).catch(() => null));
    if (token && fetchedAccount) return activateFetchedAccount(token, fetchedAccount);
    resetState('signedOut');
  }

  async function restoreSession(): Promise<void> {
    void tokenRevoker.revokeTokens();
    try {
      await restoreNotice();
      await restoreAccount();
    } catch (error) {
      logStorageError(error);
      store.setState({ status: 'failed' });
    }
  }

  async function startSession(token: string): Promise<void> {
    const account = await fetchAccount(apiClient, token);
    await writeToken(device, token).catch(throwStorageError);
    await setNotice(null);
    await activateFetchedAccount(token, account);
  }

  async function refreshAccount(): Promise<void> {
    const token = currentToken;
    if (!token) return;
    lastVersion += 1;
    const version = lastVersion;
    const account = await fetchAccount(apiClient, token);
    await runTransition(async () => {
      if (token !== currentToken || version <= appliedVersion) return;
      appliedVersion = version;
      await activateFetchedAccount(token, account);
    });
  }

  async function applyStore(changedStore: Store): Promise<void> {
    const { account } = store.getState();
    if (!currentToken || account?.store?.id !== changedStore.id) return;
    appliedVersion = lastVersion;
    await activateAccount(currentToken, { ...account, store: changedStore });
  }

  /** Resolves to the number of the user's unsent mutations, whether they are kept or removed. */
  function applyRetentionRule(account: Account, reason: SessionNotice['reason']): Promise<number> {
    if (keepsUnsentMutations(reason)) return keepOnlyUnsentMutations(device, account);
    const isStoreDeleted = reason === 'store_deleted' || account.member?.role === 'owner';
    return removeAccountRows(device, account, { isStoreDeleted });
  }

  async function endSession(reason: SessionNotice['reason']): Promise<SessionNotice> {
    const { account } = store.getState();
    resetState('signedOut');
    // The token is removed last: if the app is killed before that, the next start receives the 401 again.
    const unsentCount = account && (await applyRetentionRule(account, reason).catch(logStorageError));
    await clearSession(device).catch(logStorageError);
    return { reason, unsentCount: unsentCount ?? null };
  }

  async function endRejectedSession(cause?: RevocationCause): Promise<void> {
    // Several requests can receive the same 401.
    if (currentToken) await setNotice(await endSession(cause ?? 'expired'));
  }

  async function revokeAndEndSession(): Promise<void> {
    if (currentToken) await tokenRevoker.addToken(currentToken).catch(logStorageError);
    const notice = await endSession('signed_out');
    if (notice.unsentCount) await setNotice(notice);
  }

  async function deleteAccountAndData(storeName?: string): Promise<void> {
    await deleteAccount(apiClient, storeName);
    await endSession('account_deleted');
    await setNotice(null);
  }

  async function closeSession(): Promise<void> {
    tokenRevoker.cancelRetry();
    resetState('restoring');
  }

  return {
    store,
    getToken: () => currentToken,
    restore: () => runTransition(restoreSession),
    signIn: (token) => runTransition(() => startSession(token)),
    refreshAccount,
    applyStore: (changedStore) => runTransition(() => applyStore(changedStore)),
    signOut: () => runTransition(revokeAndEndSession),
    deleteAccount: (storeName) => runTransition(() => deleteAccountAndData(storeName)),
    end: (cause) => runTransition(() => endRejectedSession(cause)),
    dismissNotice: () => setNotice(null),
    close: () => runTransition(closeSession),
  };
}
