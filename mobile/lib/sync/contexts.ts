import type { Account } from '@chanjang/core';
import { createContext, use } from 'react';

import type { DataLayer } from './createDataLayer';
import type { SyncEngine } from './openSyncEngine';

export const DataLayerContext = createContext<DataLayer | null>(null);

/** The session of the current member, or of the last one while that member's screens unmount. */
export const MemberSessionContext = createContext<{ account: Account | null; syncEngine: SyncEngine | null } | null>(
  null,
);

export function useDataLayer(): DataLayer {
  const dataLayer = use(DataLayerContext);
  if (!dataLayer) throw new Error('useDataLayer must be called below DataProvider.');
  return dataLayer;
}

export function useSyncEngine(): SyncEngine {
  const syncEngine = use(MemberSessionContext)?.syncEngine;
  if (!syncEngine) throw new Error('useSyncEngine must be called on a screen of the (app) group.');
  return syncEngine;
}
