import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useDataLayer } from '@/lib/auth/contexts';
import { useSyncEngine } from '@/lib/sync/contexts';

import { replaceLink, type LinkTarget } from './api';

/** The mutation stays pending until the device has the new token. */
export function useReplaceLink(target: LinkTarget): UseMutationResult<void, Error, void> {
  const { apiClient, session } = useDataLayer();
  const { refreshTopics } = useSyncEngine();
  const topic = target.kind === 'store' ? 'store' : 'menus';

  return useMutation({
    mutationFn: async () => {
      const entity = await replaceLink(apiClient, target);
      if (!('kind' in entity)) await session.applyStore(entity);
    },
    onSuccess: () => refreshTopics([topic]),
  });
}
