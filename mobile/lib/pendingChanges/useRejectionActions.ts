import type { Mutation } from '@chanjang/core';
import { useTranslation } from 'react-i18next';

import { showErrorToast } from '@/lib/api/showErrorToast';
import { useConfirm } from '@/lib/services/useConfirm';
import { useSyncEngine } from '@/lib/sync/contexts';
import { listBlockedMutations } from '@/lib/sync/rejections';

type RejectionActions = {
  retryMutation: (mutation: Mutation) => Promise<void>;
  /** Asks first. An order takes its later changes with it; a customer, menu or sale leaves its orders in the list. */
  discardMutation: (mutation: Mutation, title: string) => Promise<void>;
};

export function useRejectionActions(): RejectionActions {
  const { t } = useTranslation(['sync', 'common']);
  const { queue } = useSyncEngine();
  const requestConfirmation = useConfirm();

  function retryMutation(mutation: Mutation): Promise<void> {
    return queue.retryMutation(mutation).catch(showErrorToast);
  }

  async function discardMutation(mutation: Mutation, title: string): Promise<void> {
    const { rejected } = queue.store.getState();
    const blockedMutations = mutation.type === 'createOrder' ? listBlockedMutations(mutation, rejected) : [];
    const count = blockedMutations.length;
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: count > 0 ? t('discard.messageWithBlocked', { title, count }) : t('discard.message', { title }),
      confirmLabel: t('common:action.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.removeMutations([mutation, ...blockedMutations]);
  }

  return { retryMutation, discardMutation };
}
