import type { AxiosInstance } from 'axios';

import { useDataLayer } from '@/lib/sync/contexts';

export function useApiClient(): AxiosInstance {
  return useDataLayer().apiClient;
}
