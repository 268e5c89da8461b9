import type { DepositChoices, DepositList, DepositStatus, DepositSummary } from '@chanjang/core';
import {
  useInfiniteQuery,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/lib/api/useApiClient';

import { fetchDepositChoices, fetchDeposits, fetchDepositSummary } from './api';

/** Suggestions depend on orders and customers as well. */
const MATCHING_TOPICS = ['deposits', 'orders', 'customers'] as const;

const depositKeys = {
  summary: () => ['deposits', 'summary'] as const,
  list: (status: DepositStatus) => ['deposits', 'list', status] as const,
  choices: (depositId: string, customerId?: string) => ['deposits', 'choices', depositId, customerId ?? null] as const,
};

export function useDepositSummary(): DepositSummary | undefined {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: depositKeys.summary(),
    queryFn: () => fetchDepositSummary(apiClient),
    enabled: useIsFocused(),
    meta: { topics: ['deposits'] },
  }).data;
}

export function useDeposits(status: DepositStatus): UseInfiniteQueryResult<InfiniteData<DepositList>> {
  const apiClient = useApiClient();
  return useInfiniteQuery({
    queryKey: depositKeys.list(status),
    queryFn: ({ pageParam }) => fetchDeposits(apiClient, { status, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    enabled: useIsFocused(),
    meta: { topics: MATCHING_TOPICS },
  });
}

/** Without customerId, the choices among the orders that have no customer. */
export function useDepositChoices(depositId: string, customerId?: string): UseQueryResult<DepositChoices> {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: depositKeys.choices(depositId, customerId),
    queryFn: () => fetchDepositChoices(apiClient, depositId, customerId),
    meta: { topics: MATCHING_TOPICS },
  });
}
