import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

/** For the reads that need the server. Their results stay in memory only. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The sync engine refetches failed queries.
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
