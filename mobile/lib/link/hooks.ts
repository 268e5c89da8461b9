import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '@/lib/api/useApiClient';
import { invalidateTopics } from '@/lib/query/invalidateTopics';

import { replaceLink, type LinkTarget } from './api';

/** The mutation stays pending until the queries that hold the revoked token have been refetched. */
export function useReplaceLink(target: LinkTarget): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const queryClient = useQueryClient();
  const topic = target.kind === 'store' ? 'store' : 'menus';

  return useMutation({
    mutationFn: () => replaceLink(apiClient, target),
    onSuccess: () => invalidateTopics(queryClient, [topic]),
  });
}
