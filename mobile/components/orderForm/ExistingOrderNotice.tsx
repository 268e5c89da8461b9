import { formatOrderLines, formatOrderNumber, getOrderMenuId, isFinalStatus, type Order } from '@chanjang/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui';
import { openOrderDetail } from '@/lib/order/navigation';

type ExistingOrderNoticeProps = { order: Order; menuId: string; onAdd?: (order: Order) => void };

/** Offers to add to `order` if it is editable and on the menu with menuId, and otherwise to open it. */
export function ExistingOrderNotice({ order, menuId, onAdd }: ExistingOrderNoticeProps): ReactElement {
  const { t } = useTranslation('orderForm');
  const number = formatOrderNumber(order);
  const canAdd = onAdd && !isFinalStatus(order.status) && getOrderMenuId(order) === menuId;

  return (
    <Notice
      title={t('existingOrder.title', { number })}
      message={formatOrderLines(order.lines)}
      action={
        canAdd
          ? { label: t('existingOrder.add', { number }), onPress: () => onAdd(order) }
          : { label: t('existingOrder.open', { number }), onPress: () => openOrderDetail(order) }
      }
    />
  );
}
