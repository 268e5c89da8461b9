import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { useDiscardStore } from '@/lib/auth/accountHooks';
import { useMembership } from '@/lib/auth/hooks';
import { useConfirm } from '@/lib/services/useConfirm';
import { useIsOnline, usePendingMutations } from '@/lib/sync/hooks';

export function DiscardStoreRow(): ReactElement {
  const { t } = useTranslation('account');
  const { store } = useMembership();
  const isOnline = useIsOnline();
  // The server can reject a store with orders only once it has them.
  const isSynced = usePendingMutations().length === 0;
  const requestConfirmation = useConfirm();
  const { mutate: discardStore, isPending } = useDiscardStore();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title', { storeName: store.name }),
      message: t('discard.message'),
      confirmLabel: t('discard.action'),
      isDestructive: true,
    });
    if (isConfirmed) discardStore(store.id);
  }

  return (
    <ListRow
      icon={Store}
      tone="warning"
      label={t('discard.action')}
      hint={t('discard.hint')}
      disabled={!isOnline || !isSynced || isPending}
      onPress={confirmDiscard}
    />
  );
}
