import type { AxiosInstance } from 'axios';
import { createContext, use } from 'react';

export const ApiClientContext = createContext<AxiosInstance | null>(null);

export function useApiClient(): AxiosInstance {
  const apiClient = use(ApiClientContext);
  if (!apiClient) throw new Error('useApiClient must be called below DataProvider.');
  return apiClient;
}
