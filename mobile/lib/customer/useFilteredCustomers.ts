import { searchCustomers, sortCustomers, type Customer, type CustomerSort } from '@chanjang/core';
import { useDeferredValue, useMemo } from 'react';

export type CustomerFilter = { search: string; region: string | null; sort: CustomerSort };

/** Sorts once, so that a keystroke only filters. */
export function useFilteredCustomers(customers: Customer[], { search, region, sort }: CustomerFilter): Customer[] {
  const query = useDeferredValue(search.trim());
  const sortedCustomers = useMemo(() => sortCustomers(customers, sort), [customers, sort]);

  return useMemo(() => {
    const regionCustomers = sortedCustomers.filter((customer) => region === null || customer.region === region);
    if (query === '') return regionCustomers;
    const matches = new Set(searchCustomers(regionCustomers, query));
    return regionCustomers.filter((customer) => matches.has(customer));
  }, [sortedCustomers, region, query]);
}
