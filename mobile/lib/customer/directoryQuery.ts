import type { UseQueryOptions } from '@tanstack/react-query';

import type { CustomerDirectory } from './openCustomerDirectory';

/** The customers stay outside the query cache. This query schedules their refresh and reports its progress. */
export function buildDirectoryQuery(directory: CustomerDirectory): UseQueryOptions<{ lastAppliedSequence: number }> {
  return {
    queryKey: ['customerDirectory'],
    queryFn: directory.refreshCustomers,
    meta: { topics: ['customers'], isPrefetched: true },
  };
}
