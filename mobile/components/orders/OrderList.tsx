import type { Order } from '@chanjang/core';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';

import { ListGap, usePullToRefresh } from '@/components/ui';
import { listContentStyle } from '@/constants/layout';
import { usePendingOrderIds, type ChangeOrderStatus } from '@/lib/order/hooks';

import { OrderCard } from './OrderCard';

type OrderListProps = {
  orders: Order[];
  emptyState: ReactElement;
  onChangeStatus: ChangeOrderStatus;
  onRefresh: () => Promise<unknown>;
};

export function OrderList({ orders, emptyState, onChangeStatus, onRefresh }: OrderListProps): ReactElement {
  const pendingOrderIds = usePendingOrderIds();
  const refreshProps = usePullToRefresh(onRefresh);

  return (
    <FlashList
      {...refreshProps}
      data={orders}
      keyExtractor={(order) => order.id}
      contentContainerStyle={listContentStyle}
      // By default a new first order is inserted above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      ItemSeparatorComponent={ListGap}
      ListEmptyComponent={emptyState}
      renderItem={({ item: order }) => (
        <OrderCard order={order} isPending={pendingOrderIds.has(order.id)} onChangeStatus={onChangeStatus} />
      )}
    />
  );
}
