import type { Account } from '@chanjang/core';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionNotice } from '@/lib/auth/sessionNotice';
import type { SyncEngine } from '@/lib/sync/openSyncEngine';

export type SessionState = {
  /** 'failed' means that device storage could not be read. */
  status: 'restoring' | 'failed' | 'signedOut' | 'withoutStore' | 'member';
  account: Account | null;
  /** Set while status is 'member'. */
  syncEngine: SyncEngine | null;
  notice: SessionNotice | null;
};

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(): SessionStore {
  return createStore<SessionState>(() => ({ status: 'restoring', account: null, syncEngine: null, notice: null }));
}
