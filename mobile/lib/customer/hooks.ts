import { applyCustomerMutations, resolveCustomer, selectUnappliedMutations, type Customer } from '@chanjang/core';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import { useMembership } from '@/lib/auth/hooks';
import { useSyncEngine } from '@/lib/sync/contexts';
import { useOverlayMutations } from '@/lib/sync/hooks';

import { buildDirectoryQuery } from './directoryQuery';
import { EMPTY_DIRECTORY } from './openCustomerDirectory';

type CustomerDirectoryResult = {
  /** Active customers with pending mutations applied, in no particular order. */
  customers: Customer[];
  /** Follows mergedIntoId. The result can be an anonymized or deleted customer. */
  findCustomer: (customerId: string | null | undefined) => Customer | undefined;
  isLoading: boolean;
  /** The error of the last refresh. `customers` still holds the device's copy. */
  error: Error | null;
  refetch: () => Promise<unknown>;
};

export function useCustomerDirectory(): CustomerDirectoryResult {
  const { store } = useMembership();
  const { directory } = useSyncEngine();
  const snapshot = useStore(directory.store, (state) => state.snapshot);
  const mutations = useOverlayMutations();
  const { error, refetch: refetchQuery } = useQuery(buildDirectoryQuery(directory));

  const customersById = useMemo(() => {
    const { customersById: serverCustomers, lastAppliedSequence } = snapshot ?? EMPTY_DIRECTORY;
    return applyCustomerMutations(serverCustomers, selectUnappliedMutations(mutations, lastAppliedSequence), store);
  }, [snapshot, mutations, store]);
  const customers = useMemo(
    () => [...customersById.values()].filter(({ status }) => status === 'active'),
    [customersById],
  );
  const findCustomer = useCallback<CustomerDirectoryResult['findCustomer']>(
    (customerId) => (customerId ? resolveCustomer(customersById, customerId) : undefined),
    [customersById],
  );
  const refetch = useCallback(() => refetchQuery({ cancelRefetch: false }), [refetchQuery]);

  return { customers, findCustomer, isLoading: !snapshot && !error, error, refetch };
}
