import type { DateRange, Settlement } from '@chanjang/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/lib/api/useApiClient';

import { fetchSettlement } from './api';

const settlementKeys = { range: ({ from, to }: DateRange) => ['settlement', from, to] as const };

export function useSettlement(range: DateRange, isEnabled: boolean): UseQueryResult<Settlement> {
  const apiClient = useApiClient();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: settlementKeys.range(range),
    queryFn: () => fetchSettlement(apiClient, range),
    enabled: isEnabled && isFocused,
    // A top-up is a change to a customer.
    meta: { topics: ['orders', 'customers'] },
  });
}
