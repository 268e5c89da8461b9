import { ORDER_STATUSES } from '@chanjang/core';
import { router, useLocalSearchParams } from 'expo-router';

import type { StatusFilter } from './orderList';

/** The filter is the route's `status` parameter, so another screen can link to one status. */
export function useStatusFilter(): [StatusFilter, (statusFilter: StatusFilter) => void] {
  const params = useLocalSearchParams();
  const statusFilter = ORDER_STATUSES.find((status) => status === params.status) ?? 'all';
  return [statusFilter, (status) => router.setParams({ status })];
}
