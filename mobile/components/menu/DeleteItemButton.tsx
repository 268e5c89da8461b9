import type { Menu, MenuItem } from '@chanjang/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionLink, ErrorNotice, Notice } from '@/components/ui';
import { ApiError } from '@/lib/api/errors';
import { useSubmitMutation } from '@/lib/form/useSubmitMutation';
import { buildMenuMutation, buildSoldOutMutation } from '@/lib/menu/menuMutations';
import { useConfirm } from '@/lib/services/useConfirm';
import { useDispatchMutation } from '@/lib/sync/hooks';

type DeleteItemButtonProps = { menu: Menu; item: MenuItem; onDone: () => void };

/** Deletes `item` after a confirmation. For an item with orders, it offers to mark it sold out instead. */
export function DeleteItemButton({ menu, item, onDone }: DeleteItemButtonProps): ReactElement {
  const { t } = useTranslation(['menu', 'common']);
  const requestConfirmation = useConfirm();
  const dispatchMutation = useDispatchMutation();
  const { submitMutation, submitError } = useSubmitMutation();
  const [isRequested, setIsRequested] = useState(false);
  // orderedQty omits cancelled orders, which also make the server reject a deletion.
  const hasOrders = item.orderedQty > 0 || (submitError instanceof ApiError && submitError.code === 'item_has_orders');

  async function deleteItem(): Promise<void> {
    setIsRequested(true);
    if (hasOrders) return;
    const isConfirmed = await requestConfirmation({
      title: t('delete.confirmation', { name: item.name }),
      confirmLabel: t('common:action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await submitMutation(buildMenuMutation(menu, { deletedItemIds: [item.id] }), { onSaved: onDone });
  }

  function markSoldOut(): void {
    dispatchMutation(buildSoldOutMutation(item, true));
    onDone();
  }

  if (isRequested && hasOrders) {
    const action = item.soldOut ? undefined : { label: t('delete.markSoldOut'), onPress: markSoldOut };
    return <Notice tone="warning" message={t('delete.blocked')} action={action} />;
  }
  return (
    <>
      <ErrorNotice error={submitError} />
      <ActionLink
        color="danger"
        className="-my-2 self-center"
        action={{ label: t('delete.action'), icon: Trash, onPress: deleteItem }}
      />
    </>
  );
}
