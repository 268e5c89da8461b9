import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/lib/api/useApiClient';

import { fetchStaff, type Staff } from './api';

export function useStaff(): UseQueryResult<Staff> {
  const apiClient = useApiClient();
  return useQuery({ queryKey: ['staff'], queryFn: () => fetchStaff(apiClient), meta: { topics: ['store'] } });
}
