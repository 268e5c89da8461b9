import type { Sale } from '@chanjang/core';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';
import { isMutationOfMenu } from '@/lib/menu/menuMutations';
import { useDeleteSale } from '@/lib/sale/useDeleteSale';
import { useConfirm } from '@/lib/services/useConfirm';
import { useIsOnline, usePendingMutations } from '@/lib/sync/hooks';

type DeleteSaleRowProps = { sale: Sale };

export function DeleteSaleRow({ sale }: DeleteSaleRowProps): ReactElement {
  const { t } = useTranslation(['sales', 'common']);
  const isOnline = useIsOnline();
  const hasPendingChanges = usePendingMutations().some((mutation) => isMutationOfMenu(mutation, sale));
  const requestConfirmation = useConfirm();
  const { mutate: deleteSale, isPending } = useDeleteSale(sale.id, () => router.dismissTo('/sales'));

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmation', { title: sale.title }),
      message: t('deletion.consequence'),
      confirmLabel: t('common:action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteSale();
  }

  return (
    <ListRow
      icon={Trash}
      tone="danger"
      label={t('deletion.action')}
      hint={isOnline ? undefined : t('deletion.offline')}
      hasChevron={false}
      disabled={!isOnline || hasPendingChanges || isPending}
      onPress={confirmDeletion}
    />
  );
}
