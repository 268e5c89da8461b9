import type { DateRange, Settlement } from '@chanjang/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';

import { useApiClient } from '@/lib/api/useApiClient';

import { fetchSettlement } from './api';

export function useSettlement(range: DateRange, isEnabled: boolean): UseQueryResult<Settlement> {
  const apiClient = useApiClient();
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: ['settlement', range.from, range.to],
    queryFn: () => fetchSettlement(apiClient, range),
    enabled: isEnabled && isFocused,
    // A top-up is a change to a customer.
    meta: { topics: ['orders', 'customers'] },
  });
}
