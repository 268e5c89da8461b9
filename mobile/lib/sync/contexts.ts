import { createContext, use } from 'react';

import type { SyncEngine } from './openSyncEngine';

/** The engine of the current member, or of the last one while that member's screens unmount. */
export const SyncEngineContext = createContext<SyncEngine | null>(null);

export function useSyncEngine(): SyncEngine {
  const syncEngine = use(SyncEngineContext);
  if (!syncEngine) throw new Error('useSyncEngine must be called on a screen of the (app) group.');
  return syncEngine;
}
