import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useApiClient } from '@/lib/api/useApiClient';
import { useSyncEngine } from '@/lib/sync/contexts';

import { replaceLink, type LinkTarget } from './api';

/** The mutation stays pending until the device has the new token. */
export function useReplaceLink(target: LinkTarget): UseMutationResult<void, Error, void> {
  const apiClient = useApiClient();
  const { refreshTopics } = useSyncEngine();
  const topic = target.kind === 'store' ? 'store' : 'menus';

  return useMutation({
    mutationFn: () => replaceLink(apiClient, target),
    onSuccess: () => refreshTopics([topic]),
  });
}
