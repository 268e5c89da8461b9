import type { Customer } from '@chanjang/core';
import { useMemo } from 'react';

import { useSyncEngine } from '@/lib/sync/contexts';
import { resolveCustomer } from '@/lib/sync/replica/entityTables';
import { useOfflineWindow, usePullStatus, useReplica } from '@/lib/sync/replicaHooks';

type CustomerLists = {
  /** Active customers with the queue applied, in no particular order. */
  customers: Customer[];
  /** Anonymized customers to whom a cancellation or a late top-up has given a balance. */
  anonymizedWithBalance: Customer[];
  /** Follows mergedIntoId. The result can be an anonymized or deleted customer. It changes with either list. */
  findCustomer: (customerId: string | null | undefined) => Customer | undefined;
};

type CustomerDirectoryResult = CustomerLists & {
  isLoading: boolean;
  /** Set while pulls fail. `customers` still holds the device's copy. */
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** Follows mergedIntoId. Unlike useCustomerDirectory, it does no work when another customer changes. */
export function useCustomer(customerId: string | null | undefined): Customer | undefined {
  return useReplica((replica) => resolveCustomer(replica, customerId));
}

/** True until the first pull ends. */
export function useIsDirectoryLoading(): boolean {
  const { error } = usePullStatus();
  return useOfflineWindow() === undefined && !error;
}

export function useCustomerDirectory(): CustomerDirectoryResult {
  const { replica } = useSyncEngine();
  const customers = useReplica((tables) => tables.customers.listBy('status', 'active'));
  const anonymizedCustomers = useReplica((tables) => tables.customers.listBy('status', 'anonymized'));
  const { error, refetch } = usePullStatus();
  const lists = useMemo<CustomerLists>(
    () => ({
      customers,
      anonymizedWithBalance: anonymizedCustomers.filter(({ prepaidBalance }) => prepaidBalance > 0),
      findCustomer: (customerId) => resolveCustomer(replica, customerId),
    }),
    [replica, customers, anonymizedCustomers],
  );

  return { ...lists, isLoading: useIsDirectoryLoading(), error, refetch };
}
