import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from '@/lib/api/useApiClient';

import { fetchStaff, type Staff } from './api';

const staffKeys = { list: () => ['staff'] as const };

export function useStaff(): UseQueryResult<Staff> {
  const apiClient = useApiClient();
  return useQuery({ queryKey: staffKeys.list(), queryFn: () => fetchStaff(apiClient), meta: { topics: ['store'] } });
}
