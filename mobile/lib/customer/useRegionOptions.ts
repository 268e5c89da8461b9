import type { Customer } from '@chanjang/core';
import { useMemo } from 'react';

import { useMembership } from '@/lib/auth/hooks';

/** Returns the store's regions, then any others that an import gave to `customers`. */
export function useRegionOptions(customers: Customer[]): { value: string; label: string }[] {
  const { regions } = useMembership().store;
  return useMemo(() => {
    const allRegions = new Set([...regions, ...customers.flatMap(({ region }) => region ?? [])]);
    return [...allRegions].map((region) => ({ value: region, label: region }));
  }, [regions, customers]);
}
