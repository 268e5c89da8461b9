import { applyCustomerMutations, resolveCustomer, type Customer } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useMembership } from '@/lib/auth/hooks';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useUnappliedMutations } from '@/lib/sync/hooks';
import { useStoreWhileFocused } from '@/lib/sync/useStoreWhileFocused';

import { buildDirectoryQuery } from './directoryQuery';
import { EMPTY_DIRECTORY } from './openCustomerDirectory';

type CustomerDirectoryResult = {
  /** Active customers with pending mutations applied, in no particular order. */
  customers: Customer[];
  /** Anonymized customers to whom a cancellation or a late top-up has given a balance. */
  removedCreditors: Customer[];
  /** Follows mergedIntoId. The result can be an anonymized or deleted customer. */
  findCustomer: (customerId: string | null | undefined) => Customer | undefined;
  isLoading: boolean;
  /** The error of the last refresh. `customers` still holds the device's copy. */
  error: Error | null;
  refetch: () => Promise<unknown>;
};

/** True until the first download ends. Unlike useCustomerDirectory, it does no work when a customer changes. */
export function useIsDirectoryLoading(): boolean {
  const { directory } = useSyncEngine();
  const hasSnapshot = useStoreWhileFocused(directory.store, (state) => state.snapshot !== null);
  const { error } = useQuery(buildDirectoryQuery(directory));
  return !hasSnapshot && !error;
}

export function useCustomerDirectory(): CustomerDirectoryResult {
  const { store } = useMembership();
  const { directory } = useSyncEngine();
  const snapshot = useStoreWhileFocused(directory.store, (state) => state.snapshot);
  const { customersById: serverCustomers, lastAppliedSequence } = snapshot ?? EMPTY_DIRECTORY;
  const mutations = useUnappliedMutations(lastAppliedSequence);
  const isLoading = useIsDirectoryLoading();
  const { error, refetch: refetchQuery } = useQuery(buildDirectoryQuery(directory));

  const customersById = useMemo(
    () => applyCustomerMutations(serverCustomers, mutations, store),
    [serverCustomers, mutations, store],
  );
  const customers = useMemo(
    () => [...customersById.values()].filter(({ status }) => status === 'active'),
    [customersById],
  );
  const removedCreditors = useMemo(
    () => [...customersById.values()].filter(({ status, prepaidBalance }) => status !== 'active' && prepaidBalance > 0),
    [customersById],
  );
  const findCustomer = useCallback<CustomerDirectoryResult['findCustomer']>(
    (customerId) => (customerId ? resolveCustomer(customersById, customerId) : undefined),
    [customersById],
  );
  const refetch = useCallback(() => refetchQuery({ cancelRefetch: false }), [refetchQuery]);

  return { customers, removedCreditors, findCustomer, isLoading, error, refetch };
}
