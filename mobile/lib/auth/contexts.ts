import type { Account } from '@chanjang/core';
import { createContext, use } from 'react';

import type { DataLayer } from './createDataLayer';

export const DataLayerContext = createContext<DataLayer | null>(null);

/** The account of the current member, or of the last one while that member's screens unmount. */
export const MemberAccountContext = createContext<Account | null>(null);

export function useDataLayer(): DataLayer {
  const dataLayer = use(DataLayerContext);
  if (!dataLayer) throw new Error('useDataLayer must be called below DataProvider.');
  return dataLayer;
}
